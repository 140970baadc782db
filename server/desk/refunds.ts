import type { RefundRequest } from '@liftlane/core/api/desk';
import type { Invoice } from '@liftlane/core/api/invoices';
import { formatMoney } from '@liftlane/core/money';
import { shareOf } from '@liftlane/core/tax';
import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import { getGarage } from '../garages/garages';
import { ApiError, invalidField } from '../http/ApiError';
import { bookEntry } from '../invoices/bookEntry';
import { getInvoice } from '../invoices/invoices';
import { lockStay, updateStay } from '../parking/stays';
import { announce } from '../parking/views';
import { type Desk, logDeed } from './log';
import type { RefundRow } from './tables';

export async function refundInvoice(
  context: Context,
  desk: Desk,
  invoice: Invoice,
  request: RefundRequest,
): Promise<void> {
  const refund = await context.db
    .transaction()
    .execute(trx => beginRefund(context, trx, { desk, invoice, request }));
  const status =
    refund.status === 'unknown'
      ? await completeRefund(context, refund)
      : refund.status;
  if (status !== 'approved') {
    throw new ApiError(
      status === 'declined' ? 'refund_declined' : 'refund_pending',
    );
  }
}

export async function settleUnknownRefunds(context: Context): Promise<void> {
  const refunds = await context.db
    .selectFrom('refunds')
    .selectAll()
    .where('status', '=', 'unknown')
    .execute();
  await Promise.all(refunds.map(refund => completeRefund(context, refund)));
}

async function beginRefund(
  { clock }: Context,
  trx: Transaction,
  {
    desk,
    invoice,
    request,
  }: { desk: Desk; invoice: Invoice; request: RefundRequest },
): Promise<RefundRow> {
  const { requestId, amountCents, reason } = request;
  const { currency, providerTxnId } = invoice;
  const stay = await lockStay(trx, invoice.sessionId);
  const earlier = await trx
    .selectFrom('refunds')
    .selectAll()
    .where('invoiceId', '=', invoice.id)
    .execute();

  const repeated = earlier.find(refund => refund.requestId === requestId);
  if (repeated && repeated.amountCents !== amountCents) {
    throw invalidField(
      'amountCents',
      `This refund was already sent, for ${formatMoney(repeated.amountCents, currency)}`,
    );
  }
  if (repeated) {
    return repeated;
  }
  if (earlier.some(refund => refund.status === 'unknown')) {
    throw new ApiError('refund_pending');
  }
  const refundable = invoice.totalCents - stay.refundedCents;
  if (!providerTxnId || amountCents > refundable) {
    throw invalidField(
      'amountCents',
      `At most ${formatMoney(refundable, currency)} is left to refund`,
    );
  }

  await logDeed(trx, desk, {
    action: 'refund',
    reason,
    at: clock.now(),
    sessionId: stay.id,
    amountCents,
    currency,
  });
  return trx
    .insertInto('refunds')
    .values({
      invoiceId: invoice.id,
      requestId,
      amountCents,
      currency,
      providerTxnId,
      status: 'unknown',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Safe to run twice at once: the provider refunds an id once, and only one caller gets to record it. */
async function completeRefund(
  context: Context,
  refund: RefundRow,
): Promise<RefundRow['status']> {
  const status = await sendRefund(context, refund);
  if (status === 'declined') {
    await context.db
      .updateTable('refunds')
      .set({ status })
      .where('id', '=', refund.id)
      .where('status', '=', 'unknown')
      .execute();
  } else if (status === 'approved') {
    await issueCreditNote(context, refund);
  }
  return status;
}

async function sendRefund(
  { payments, timeouts, log }: Context,
  refund: RefundRow,
): Promise<RefundRow['status']> {
  const { id: refundId, providerTxnId, amountCents, currency } = refund;
  try {
    const outcome = await payments.refund(
      { refundId, providerTxnId, amountCents, currency },
      AbortSignal.timeout(timeouts.paymentMs),
    );
    return outcome.status;
  } catch (err) {
    log.warn({ err, refundId }, 'the outcome of a refund is unknown');
    return 'unknown';
  }
}

async function issueCreditNote(
  context: Context,
  { id, invoiceId, amountCents, currency }: RefundRow,
): Promise<void> {
  const invoice = await getInvoice(context.db, invoiceId);
  const credited = await context.db.transaction().execute(async trx => {
    const stay = await lockStay(trx, invoice.sessionId);
    const { numUpdatedRows } = await trx
      .updateTable('refunds')
      .set({ status: 'approved' })
      .where('id', '=', id)
      .where('status', '<>', 'approved')
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      return undefined;
    }

    // Rounding the running total, not each refund, makes the parts add up to the invoice's tax.
    const taxWithin = (cents: number): number =>
      shareOf(invoice.taxCents, cents, invoice.totalCents);
    const refundedCents = stay.refundedCents + amountCents;
    const taxCents = taxWithin(refundedCents) - taxWithin(stay.refundedCents);
    const garage = await getGarage(trx, stay.garageId);
    await trx
      .insertInto('creditNotes')
      .values({
        id,
        invoiceId,
        ...bookEntry(garage, context.clock.now()),
        currency,
        subtotalCents: amountCents - taxCents,
        taxCents,
        totalCents: amountCents,
      })
      .execute();
    return { garage, stay: await updateStay(trx, stay, { refundedCents }) };
  });
  if (credited) {
    announce(context, credited.stay, credited.garage);
  }
}
