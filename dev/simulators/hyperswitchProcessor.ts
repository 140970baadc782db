import { ApiError, findRecord, refuseDuplicate } from './hyperswitchErrors';
import type { Vault } from './hyperswitchVault';

export interface LedgerEntry {
  paymentId: string;
  customerId: string;
  sessionId: string;
  amountCents: number;
  currency: string;
}

/** The money that really moved, oldest first, whatever the replies said. */
export interface Ledger {
  charges: LedgerEntry[];
  refunds: (LedgerEntry & { refundId: string })[];
}

export interface ChargeBody {
  payment_id: string;
  merchant_order_reference_id: string;
  amount: number;
  currency: string;
  customer: { id: string };
  recurring_details: { data: string };
  confirm?: boolean;
  off_session?: boolean;
}

export interface RefundBody {
  refund_id: string;
  payment_id: string;
  amount: number;
}

interface Transaction {
  entry: LedgerEntry;
  status: string;
  createdAt: number;
}

// While these last, the processor has moved the money and Hyperswitch has yet to hear.
const IN_PROGRESS = ['processing', 'pending'];
const MOVES_MONEY = ['succeeded', ...IN_PROGRESS];
const CANNOT_BE_CANCELLED = [
  'succeeded',
  'failed',
  'cancelled',
  'processing',
  'requires_merchant_action',
  'review',
];

/** The simulated Hyperswitch's payments and refunds. Its checks run in the order of the real ones. */
export class Processor {
  readonly ledger: Ledger = { charges: [], refunds: [] };
  private readonly payments = new Map<
    string,
    Transaction & { refundedCents: number }
  >();
  private readonly refunds = new Map<string, Transaction>();

  constructor(private readonly vault: Vault) {}

  charge(body: ChargeBody, forcedStatus?: string): object {
    if (!body.confirm || !body.off_session) {
      throw new ApiError(400, 'IR_16', 'confirm and off_session must be true');
    }
    const isApproved = this.vault.approves(
      body.recurring_details.data,
      body.customer.id,
    );
    refuseDuplicate(this.payments, body.payment_id);
    const entry = {
      paymentId: body.payment_id,
      customerId: body.customer.id,
      sessionId: body.merchant_order_reference_id,
      amountCents: body.amount,
      currency: body.currency,
    };
    const status = isApproved ? (forcedStatus ?? 'succeeded') : 'failed';
    const payment = { entry, status, createdAt: Date.now(), refundedCents: 0 };
    this.payments.set(body.payment_id, payment);
    if (MOVES_MONEY.includes(status)) {
      this.ledger.charges.push(entry);
    }
    return paymentReply(entry, status);
  }

  findCharge(paymentId: string, processingMs: number): object {
    const payment = findRecord(this.payments, paymentId);
    finishIfDue(payment, processingMs);
    return paymentReply(payment.entry, payment.status);
  }

  cancel(paymentId: string): object {
    const payment = findRecord(this.payments, paymentId);
    if (CANNOT_BE_CANCELLED.includes(payment.status)) {
      throw new ApiError(400, 'IR_16', `Cannot cancel: ${payment.status}`);
    }
    payment.status = 'cancelled';
    return paymentReply(payment.entry, payment.status);
  }

  refund(body: RefundBody, status = 'succeeded'): object {
    const payment = findRecord(this.payments, body.payment_id);
    if (payment.status !== 'succeeded') {
      throw new ApiError(400, 'IR_14', `Cannot refund: ${payment.status}`);
    }
    if (payment.refundedCents + body.amount > payment.entry.amountCents) {
      throw new ApiError(400, 'IR_13', 'The refund exceeds what was captured');
    }
    refuseDuplicate(this.refunds, body.refund_id);
    const entry = { ...payment.entry, amountCents: body.amount };
    const refund = { entry, status, createdAt: Date.now() };
    this.refunds.set(body.refund_id, refund);
    if (MOVES_MONEY.includes(status)) {
      payment.refundedCents += body.amount;
      this.ledger.refunds.push({ ...entry, refundId: body.refund_id });
    }
    return refundReply(body.refund_id, refund);
  }

  findRefund(refundId: string, processingMs: number): object {
    const refund = findRecord(this.refunds, refundId);
    finishIfDue(refund, processingMs);
    return refundReply(refundId, refund);
  }
}

function finishIfDue(transaction: Transaction, processingMs: number): void {
  const isDue = Date.now() >= transaction.createdAt + processingMs;
  if (isDue && IN_PROGRESS.includes(transaction.status)) {
    transaction.status = 'succeeded';
  }
}

export function paymentReply(
  payment: Pick<LedgerEntry, 'paymentId' | 'amountCents' | 'currency'>,
  status: string,
): object {
  return {
    payment_id: payment.paymentId,
    merchant_id: 'simulated',
    processor_merchant_id: 'simulated',
    status,
    amount: payment.amountCents,
    net_amount: payment.amountCents,
    amount_capturable: 0,
    currency: payment.currency,
    payment_method: 'card',
    attempt_count: 1,
  };
}

function refundReply(refundId: string, { entry, status }: Transaction): object {
  return {
    refund_id: refundId,
    payment_id: entry.paymentId,
    amount: entry.amountCents,
    currency: entry.currency,
    status,
    connector: 'simulated',
  };
}
