import { randomUUID } from 'node:crypto';
import type { Quote } from '@liftlane/core/api/pricing';
import type { CardRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Database, Transaction } from '../database/connect';
import type { GarageRow } from '../garages/tables';
import { issueInvoice, type Sale } from '../invoices/issue';
import type { PaymentOutcome } from '../payments/PaymentGateway';
import { deleteIfExpired } from '../vehicles/rentals';
import { inFlight, NOTHING_IN_FLIGHT } from './inFlight';
import { chargedUntil } from './price';
import { lockStay, updateStay } from './stays';
import type { Attempt, Stay } from './tables';

/** An attempt that is committed, and that this server has claimed the right to send. */
export interface ClaimedAttempt {
  stay: Stay;
  attempt: Attempt;
  wasSentBefore: boolean;
}

export function getUnknownAttempt(db: Database, stay: Stay): Promise<Attempt> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('sessionId', '=', stay.id)
    .where('status', '=', 'unknown')
    .executeTakeFirstOrThrow();
}

export async function beginAttempt(
  { timeouts }: Context,
  trx: Transaction,
  stay: Stay,
  { quote, card }: { quote: Quote; card: CardRow },
): Promise<ClaimedAttempt> {
  const attempt: Attempt = {
    id: randomUUID(),
    sessionId: stay.id,
    status: 'unknown',
    quote,
    providerRef: card.providerRef,
    cardLabel: card.label,
  };
  await trx.insertInto('paymentAttempts').values(attempt).execute();
  const paying = await updateStay(trx, stay, {
    status: 'pending_payment',
    amountCents: quote.totalCents,
    ...inFlight(attempt.id, timeouts.paymentMs),
  });
  return { stay: paying, attempt, wasSentBefore: false };
}

export async function resumeAttempt(
  { timeouts }: Context,
  trx: Transaction,
  stay: Stay,
): Promise<ClaimedAttempt> {
  const attempt = await getUnknownAttempt(trx, stay);
  return {
    stay: await updateStay(trx, stay, inFlight(attempt.id, timeouts.paymentMs)),
    attempt,
    wasSentBefore: true,
  };
}

/** Call it outside any transaction. Whatever goes wrong, the money may have moved, so the outcome is unknown. */
export async function sendAttempt(
  { payments, timeouts, metrics, log }: Context,
  { stay, attempt, wasSentBefore }: ClaimedAttempt,
): Promise<PaymentOutcome> {
  const signal = AbortSignal.timeout(timeouts.paymentMs);
  const charge = {
    attemptId: attempt.id,
    sessionId: stay.id,
    customerId: stay.userId,
    providerRef: attempt.providerRef,
    amountCents: attempt.quote.totalCents,
    currency: attempt.quote.currency,
  };
  let outcome: PaymentOutcome = { status: 'unknown' };
  try {
    const earlier = wasSentBefore
      ? await payments.findCharge(attempt.id, signal)
      : null;
    outcome = earlier ?? (await payments.charge(charge, signal));
  } catch (err) {
    log.warn(
      { err, attemptId: attempt.id },
      'the outcome of a charge is unknown',
    );
  }
  metrics.chargeOutcomes.inc({ outcome: outcome.status });
  return outcome;
}

export async function recordOutcome(
  context: Context,
  trx: Transaction,
  {
    attempt,
    garage,
    outcome,
  }: { attempt: Attempt; garage: GarageRow; outcome: PaymentOutcome },
): Promise<Stay> {
  const stay = await lockStay(trx, attempt.sessionId);
  const { numUpdatedRows } = await trx
    .updateTable('paymentAttempts')
    .set({ status: outcome.status })
    .where('id', '=', attempt.id)
    .where('status', '=', 'unknown')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) {
    // This server stalled, and another has settled the attempt.
    return stay;
  }
  switch (outcome.status) {
    case 'unknown':
      return updateStay(trx, stay, NOTHING_IN_FLIGHT);
    case 'declined':
      return updateStay(trx, stay, {
        ...NOTHING_IN_FLIGHT,
        status: 'payment_failed',
      });
    case 'approved':
      return markPaid(context, trx, {
        stay,
        garage,
        quote: attempt.quote,
        charge: {
          cardLabel: attempt.cardLabel,
          providerTxnId: outcome.providerTxnId,
        },
      });
  }
}

export async function markPaid(
  { clock }: Context,
  trx: Transaction,
  sale: Sale,
): Promise<Stay> {
  const { stay, quote } = sale;
  const paidAt = clock.now();
  const endedAt = chargedUntil(stay, paidAt);
  if (stay.rentalExpired) {
    await deleteIfExpired(trx, stay.vehicleId, paidAt);
  }
  const invoiceId = await issueInvoice(trx, sale, {
    endedAt,
    issuedAt: paidAt,
  });
  return updateStay(trx, stay, {
    ...NOTHING_IN_FLIGHT,
    status: 'paid',
    endedAt,
    paidAt,
    invoiceId,
    amountCents: quote.totalCents,
  });
}
