import type { PaymentOutcome } from '../PaymentGateway';

export interface StatusMeaning {
  outcome: PaymentOutcome['status'];
  /** It waits for a step that we never take, yet could still move money until it is cancelled. */
  mustCancel?: true;
  /** Somebody should look at it in Hyperswitch. */
  needsPerson?: true;
}

export const UNRECOGNISED: StatusMeaning = {
  outcome: 'unknown',
  needsPerson: true,
};

export const PAYMENT_STATUSES: Record<string, StatusMeaning> = {
  succeeded: { outcome: 'approved' },
  // We never capture in part. If somebody did, the driver has paid and must not pay again.
  partially_captured: { outcome: 'approved', needsPerson: true },
  partially_captured_and_capturable: { outcome: 'approved', needsPerson: true },

  failed: { outcome: 'declined' },
  cancelled: { outcome: 'declined' },
  cancelled_post_capture: { outcome: 'declined' },
  expired: { outcome: 'declined' },

  requires_customer_action: { outcome: 'unknown', mustCancel: true },
  requires_payment_method: { outcome: 'unknown', mustCancel: true },
  requires_confirmation: { outcome: 'unknown', mustCancel: true },
  requires_capture: { outcome: 'unknown', mustCancel: true },
  partially_authorized_and_requires_capture: {
    outcome: 'unknown',
    mustCancel: true,
  },

  processing: { outcome: 'unknown' },
  partially_captured_and_processing: { outcome: 'unknown' },

  requires_merchant_action: { outcome: 'unknown', needsPerson: true },
  conflicted: { outcome: 'unknown', needsPerson: true },
  review: { outcome: 'unknown', needsPerson: true },
};

export const REFUND_STATUSES: Record<string, StatusMeaning> = {
  succeeded: { outcome: 'approved' },
  failed: { outcome: 'declined' },
  pending: { outcome: 'unknown' },
  review: { outcome: 'unknown', needsPerson: true },
};
