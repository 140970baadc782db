import { randomUUID } from 'node:crypto';
import type { Quote } from '@liftlane/core/api/pricing';
import type { CardRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { GarageRow } from '../garages/tables';
import { invoiceFor, type Sale } from '../invoices/issue';
import type { PaymentOutcome } from '../payments/PaymentGateway';
import { deletionIfExpired } from '../vehicles/rentals';
import type { StayEdit } from './editStay';
import { inFlight, NOTHING_IN_FLIGHT } from './inFlight';
import { chargedUntil } from './price';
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

export function beginAttempt(
  { timeouts }: Context,
  edit: StayEdit,
  { quote, card }: { quote: Quote; card: CardRow },
): ClaimedAttempt {
  const attempt: Attempt = {
    id: randomUUID(),
    sessionId: edit.stay.id,
    status: 'unknown',
    quote,
    providerRef: card.providerRef,
    cardLabel: card.label,
  };
  edit.include(db => db.insertInto('paymentAttempts').values(attempt));
  const stay = edit.change({
    status: 'pending_payment',
    amountCents: quote.totalCents,
    ...inFlight(attempt.id, timeouts.paymentMs),
  });
  return { stay, attempt, wasSentBefore: false };
}

export async function resumeAttempt(
  { timeouts }: Context,
  edit: StayEdit,
): Promise<ClaimedAttempt> {
  const attempt = await getUnknownAttempt(edit.db, edit.stay);
  const stay = edit.change(inFlight(attempt.id, timeouts.paymentMs));
  return { stay, attempt, wasSentBefore: true };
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
  edit: StayEdit,
  {
    attempt,
    garage,
    outcome,
  }: { attempt: Attempt; garage: GarageRow; outcome: PaymentOutcome },
): Promise<Stay> {
  if (await isSettled(edit, attempt)) {
    return edit.stay;
  }
  edit.include(db =>
    db
      .updateTable('paymentAttempts')
      .set({ status: outcome.status })
      .where('id', '=', attempt.id),
  );
  switch (outcome.status) {
    case 'unknown':
      return edit.change(NOTHING_IN_FLIGHT);
    case 'declined':
      return edit.change({ ...NOTHING_IN_FLIGHT, status: 'payment_failed' });
    case 'approved':
      return markPaid(context, edit, {
        garage,
        quote: attempt.quote,
        charge: {
          cardLabel: attempt.cardLabel,
          providerTxnId: outcome.providerTxnId,
        },
      });
  }
}

/** True when this server stalled, and another has recorded the outcome meanwhile. */
async function isSettled(
  { db, stay }: StayEdit,
  { id }: Attempt,
): Promise<boolean> {
  if (stay.inFlightId === id) {
    return false;
  }
  const { status } = await db
    .selectFrom('paymentAttempts')
    .select('status')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return status !== 'unknown';
}

export function markPaid({ clock }: Context, edit: StayEdit, sale: Sale): Stay {
  const { stay } = edit;
  const paidAt = clock.now();
  const payment = {
    invoiceId: randomUUID(),
    paidAt,
    endedAt: chargedUntil(stay, paidAt),
  };
  edit.include(invoiceFor(stay, sale, payment));
  if (stay.rentalExpired) {
    edit.include(deletionIfExpired(stay.vehicleId, paidAt));
  }
  return edit.change({
    ...NOTHING_IN_FLIGHT,
    ...payment,
    status: 'paid',
    amountCents: sale.quote.totalCents,
  });
}
