import type { Logger } from 'pino';
import { z } from 'zod';
import type { PaymentGateway, PaymentOutcome } from '../PaymentGateway';
import {
  HyperswitchError,
  nullIfMissing,
  type HyperswitchApi,
} from './HyperswitchApi';
import { PAYMENT_STATUSES, REFUND_STATUSES, UNRECOGNISED } from './statuses';

/** A payment or a refund, under the id that we gave it. */
interface Transaction {
  collection: 'payments' | 'refunds';
  id: string;
}

const STATUSES = { payments: PAYMENT_STATUSES, refunds: REFUND_STATUSES };

const statusSchema = z
  .object({ status: z.string() })
  .transform(reply => reply.status);

export function transactions(
  api: HyperswitchApi,
  { profileId, log }: { profileId: string; log: Logger },
): Pick<PaymentGateway, 'charge' | 'findCharge' | 'refund'> {
  function create(
    transaction: Transaction,
    body: object,
    signal: AbortSignal,
  ): Promise<PaymentOutcome> {
    const path = `/${transaction.collection}`;
    return api.send({ method: 'POST', path, body }, statusSchema, signal).then(
      status => settle(transaction, status, signal),
      error => recover(transaction, error, signal),
    );
  }

  /**
   * No error is a verdict. Hyperswitch checks the card and the refundable amount before it
   * notices a duplicate id, and it can also fail after it has stored the payment.
   */
  async function recover(
    transaction: Transaction,
    error: unknown,
    signal: AbortSignal,
  ): Promise<PaymentOutcome> {
    if (!(error instanceof HyperswitchError)) {
      throw error;
    }
    const outcome = await find(transaction, signal);
    if (error.isRefusal) {
      log.warn({ ...transaction, err: error }, 'Hyperswitch refused a request');
      return outcome ?? { status: 'declined' };
    }
    if (!outcome) {
      throw error;
    }
    return outcome;
  }

  async function find(
    transaction: Transaction,
    signal: AbortSignal,
  ): Promise<PaymentOutcome | null> {
    // force_sync asks the processor, and waits for a payment that is still being created.
    const path = `/${transaction.collection}/${transaction.id}?force_sync=true`;
    const status = await api
      .send({ method: 'GET', path }, statusSchema, signal)
      .catch(nullIfMissing);
    return status === null ? null : settle(transaction, status, signal);
  }

  async function settle(
    transaction: Transaction,
    reportedStatus: string,
    signal: AbortSignal,
  ): Promise<PaymentOutcome> {
    const meanings = STATUSES[transaction.collection];
    const status = meanings[reportedStatus]?.mustCancel
      ? await cancelPayment(transaction.id, signal)
      : reportedStatus;
    const { outcome, needsPerson } = meanings[status] ?? UNRECOGNISED;
    if (needsPerson) {
      log.warn({ ...transaction, status }, 'Needs review in Hyperswitch');
    }
    return outcome === 'approved'
      ? { status: outcome, providerTxnId: transaction.id }
      : { status: outcome };
  }

  function cancelPayment(id: string, signal: AbortSignal): Promise<string> {
    const path = `/payments/${id}/cancel`;
    const body = { cancellation_reason: 'abandoned' };
    return api.send({ method: 'POST', path, body }, statusSchema, signal);
  }

  return {
    charge(charge, signal) {
      const id = charge.attemptId;
      const body = {
        payment_id: id,
        merchant_order_reference_id: charge.sessionId,
        amount: charge.amountCents,
        currency: charge.currency,
        description: 'Parking',
        profile_id: profileId,
        customer: { id: charge.customerId },
        recurring_details: {
          type: 'payment_method_id',
          data: charge.providerRef,
        },
        off_session: true,
        confirm: true,
        capture_method: 'automatic',
        authentication_type: 'no_three_ds',
      };
      return create({ collection: 'payments', id }, body, signal);
    },

    findCharge: (id, signal) => find({ collection: 'payments', id }, signal),

    refund({ refundId: id, providerTxnId, amountCents }, signal) {
      const body = {
        refund_id: id,
        payment_id: providerTxnId,
        amount: amountCents,
        refund_type: 'instant',
      };
      return create({ collection: 'refunds', id }, body, signal);
    },
  };
}
