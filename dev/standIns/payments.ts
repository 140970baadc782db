import { randomUUID } from 'node:crypto';
import { aborted } from 'node:util';
import type {
  Charge,
  PaymentGateway,
  PaymentOutcome,
  Refund,
  SavedMethod,
} from '../../server/payments/PaymentGateway';
import type { PaymentMode } from './modes';

interface CardSetup {
  customerId: string;
  returnUrl: string;
}

export const APPROVED_CARD = '4242424242424242';
/** Saves like any other, and then every charge on it is declined. */
const DECLINED_CARD = '4000000000000002';

function txnIdOf(id: string): string {
  return `txn_${id.replaceAll('-', '').slice(0, 20)}`;
}

export class FakePayments implements PaymentGateway {
  mode: PaymentMode = 'approve';
  minimumCents = 0;
  /** The money really taken and given back, oldest first. */
  readonly charges: Charge[] = [];
  readonly refunds: Refund[] = [];
  readonly setups = new Map<string, CardSetup>();
  private readonly cards = new Map<string, SavedMethod[]>();
  private readonly outcomes = new Map<string, PaymentOutcome>();

  minimumChargeCents(): number {
    return this.minimumCents;
  }

  async setupMethod(setup: CardSetup): Promise<string> {
    const id = randomUUID();
    this.setups.set(id, setup);
    return new URL(`/dev/card-page/${id}`, setup.returnUrl).href;
  }

  saveCard(customerId: string, cardNumber: string): void {
    const brand = cardNumber.startsWith('4') ? 'Visa' : 'Mastercard';
    const kind = cardNumber === DECLINED_CARD ? 'declined' : 'card';
    this.keepCard(customerId, {
      providerRef: `${kind}_${randomUUID()}`,
      label: `${brand} •••• ${cardNumber.slice(-4)}`,
    });
  }

  keepCard(customerId: string, card: SavedMethod): void {
    this.cards.set(customerId, [...(this.cards.get(customerId) ?? []), card]);
  }

  async listMethods(customerId: string): Promise<SavedMethod[]> {
    return this.cards.get(customerId) ?? [];
  }

  async removeMethod(providerRef: string): Promise<void> {
    for (const [customerId, cards] of this.cards) {
      this.cards.set(
        customerId,
        cards.filter(card => card.providerRef !== providerRef),
      );
    }
  }

  async charge(charge: Charge, signal: AbortSignal): Promise<PaymentOutcome> {
    const { attemptId, customerId, providerRef } = charge;
    const isSaved = (await this.listMethods(customerId)).some(
      card => card.providerRef === providerRef,
    );
    const isGood = isSaved && !providerRef.startsWith('declined');
    return this.transact(
      attemptId,
      signal,
      isGood ? () => this.charges.push(charge) : undefined,
    );
  }

  refund(refund: Refund, signal: AbortSignal): Promise<PaymentOutcome> {
    const isCovered =
      refund.amountCents <= this.centsLeft(refund.providerTxnId);
    return this.transact(
      refund.refundId,
      signal,
      isCovered ? () => this.refunds.push(refund) : undefined,
    );
  }

  async findCharge(
    attemptId: string,
    signal: AbortSignal,
  ): Promise<PaymentOutcome | null> {
    return this.mode === 'lose_reply'
      ? this.neverAnswer(signal)
      : (this.outcomes.get(attemptId) ?? null);
  }

  /** A charge from before a restart is forgotten, so any refund of it goes through. */
  private centsLeft(providerTxnId: string): number {
    const charge = this.charges.find(
      ({ attemptId }) => txnIdOf(attemptId) === providerTxnId,
    );
    return this.refunds
      .filter(refund => refund.providerTxnId === providerTxnId)
      .reduce(
        (left, refund) => left - refund.amountCents,
        charge?.amountCents ?? Infinity,
      );
  }

  /** Decides each id once. With no way to move the money, it declines. */
  private async transact(
    id: string,
    signal: AbortSignal,
    moveMoney?: () => void,
  ): Promise<PaymentOutcome> {
    signal.throwIfAborted();
    if (this.mode === 'timeout') {
      return this.neverAnswer(signal);
    }
    let outcome = this.outcomes.get(id);
    if (!outcome) {
      outcome = { status: 'declined' };
      if (moveMoney && this.mode !== 'decline') {
        moveMoney();
        outcome = {
          status: 'approved',
          providerTxnId: txnIdOf(id),
        };
      }
      this.outcomes.set(id, outcome);
    }
    return this.mode === 'lose_reply' ? this.neverAnswer(signal) : outcome;
  }

  private async neverAnswer(signal: AbortSignal): Promise<never> {
    await aborted(signal, this);
    throw signal.reason;
  }
}
