export interface SavedMethod {
  providerRef: string;
  /** Fit to show a driver, such as "Visa •••• 4242". */
  label: string;
}

export interface Charge {
  /** The idempotency key: however often a charge is sent, one id takes money at most once. */
  attemptId: string;
  sessionId: string;
  customerId: string;
  providerRef: string;
  amountCents: number;
  currency: string;
}

export interface Refund {
  /** The idempotency key: sending a refund again only reports how it went. */
  refundId: string;
  providerTxnId: string;
  amountCents: number;
  currency: string;
}

/** `declined` is a promise that no money moved, and that none ever will under this id. */
export type PaymentOutcome =
  | { status: 'approved'; providerTxnId: string }
  | { status: 'declined' }
  | { status: 'unknown' };

/**
 * The payment provider. Every call gives up when its signal aborts.
 * A call that rejects may still have taken effect.
 */
export interface PaymentGateway {
  /** The smallest total that the provider will charge. */
  minimumChargeCents(currency: string): number;

  /** Returns the address of a hosted page that saves a card and then goes to `returnUrl`. */
  setupMethod(
    setup: { customerId: string; returnUrl: string },
    signal: AbortSignal,
  ): Promise<string>;

  /** Oldest first. Empty for a customer that the provider has never seen. */
  listMethods(customerId: string, signal: AbortSignal): Promise<SavedMethod[]>;

  /** Succeeds for a method that is already gone. */
  removeMethod(providerRef: string, signal: AbortSignal): Promise<void>;

  charge(charge: Charge, signal: AbortSignal): Promise<PaymentOutcome>;

  /** Null when the provider has never seen the attempt. */
  findCharge(
    attemptId: string,
    signal: AbortSignal,
  ): Promise<PaymentOutcome | null>;

  refund(refund: Refund, signal: AbortSignal): Promise<PaymentOutcome>;
}
