import type { StayEnding } from '@liftlane/core/api/desk';
import { isInProgress } from '@liftlane/core/stay';
import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import { ApiError, invalidField } from '../http/ApiError';
import {
  beginAttempt,
  type ClaimedAttempt,
  markPaid,
} from '../parking/attempts';
import { chargeFor } from '../parking/price';
import { completeAttempt, settleStay } from '../parking/settlement';
import {
  closeIfUnanswered,
  getStay,
  lockStay,
  updateStay,
} from '../parking/stays';
import type { Stay } from '../parking/tables';
import { announce } from '../parking/views';
import { listCards } from '../payments/cards';
import { deleteIfExpired } from '../vehicles/rentals';
import { type Desk, logDeed } from './log';

interface Closing extends StayEnding {
  desk: Desk;
  stay: Stay;
  now: Date;
}

/** Bills or waives a stay, and opens nothing. One that turns out to be paid is only marked as left. */
export async function endStay(
  context: Context,
  desk: Desk,
  stayId: string,
  ending: StayEnding,
): Promise<void> {
  const { db, clock } = context;
  await settleStay(context, stayId);

  const claimed = await db.transaction().execute(async trx => {
    const stay = await lockStay(trx, stayId);
    const closing = { ...ending, desk, stay, now: clock.now() };
    if (stay.status === 'pending_payment') {
      throw new ApiError(
        'payment_timeout',
        'The driver’s payment has no answer yet. You can open the gate now and end the stay later',
      );
    }
    if (!isInProgress(stay)) {
      return undefined;
    }
    if (stay.status === 'paid') {
      return markLeft(trx, closing);
    }
    return ending.resolution === 'waive'
      ? waive(trx, closing)
      : bill(context, trx, closing);
  });

  if (claimed) {
    await completeAttempt(context, claimed);
  } else {
    announce(context, await getStay(db, stayId), desk.garage);
  }
}

async function markLeft(
  trx: Transaction,
  { desk, stay, reason, now }: Closing,
): Promise<undefined> {
  await logDeed(trx, desk, {
    action: 'mark_left',
    reason,
    at: now,
    sessionId: stay.id,
  });
  await updateStay(trx, stay, { leftAt: now });
}

async function waive(trx: Transaction, closing: Closing): Promise<undefined> {
  const { desk, stay, reason, now } = closing;
  await logDeed(trx, desk, {
    action: 'waive_stay',
    reason,
    at: now,
    sessionId: stay.id,
  });
  if (stay.status === 'pending_entry') {
    await closeIfUnanswered(trx, stay);
    return;
  }
  await updateStay(trx, stay, {
    status: 'closed_manual',
    amountCents: 0,
    endedAt: statedEnd(closing),
    leftAt: stay.leftAt ?? now,
  });
  await deleteIfExpired(trx, stay.vehicleId, now);
}

async function bill(
  context: Context,
  trx: Transaction,
  closing: Closing,
): Promise<ClaimedAttempt | undefined> {
  const { desk, reason, now } = closing;
  const endedAt = statedEnd(closing);
  const stay = await updateStay(trx, closing.stay, {
    endedAt,
    leftAt: closing.stay.leftAt ?? now,
  });
  const quote = chargeFor(context, stay.tariff, stay.startedAt, endedAt);
  await logDeed(trx, desk, {
    action: 'charge_stay',
    reason,
    at: now,
    sessionId: stay.id,
    amountCents: quote.totalCents,
    currency: quote.currency,
  });

  if (quote.totalCents === 0) {
    await markPaid(context, trx, { stay, garage: desk.garage, quote });
    return undefined;
  }
  const card = (await listCards(trx, stay.userId)).find(
    ({ isDefault }) => isDefault,
  );
  if (!card) {
    await updateStay(trx, stay, {
      status: 'payment_failed',
      amountCents: quote.totalCents,
    });
    return undefined;
  }
  return beginAttempt(context, trx, stay, { quote, card });
}

function statedEnd({ stay, endedAt, now }: Closing): Date {
  if (!endedAt) {
    return stay.endedAt ?? now;
  }
  const stated = new Date(endedAt);
  if (stay.leftAt && stated.getTime() !== stay.endedAt?.getTime()) {
    throw invalidField('endedAt', 'This car has left, so its time is fixed');
  }
  if (stated < stay.startedAt || stated > now) {
    throw invalidField('endedAt', 'Choose a time between the entry and now');
  }
  return stated;
}
