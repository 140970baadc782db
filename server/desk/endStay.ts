import type { StayEnding } from '@liftlane/core/api/desk';
import { isInProgress } from '@liftlane/core/stay';
import type { Context } from '../context';
import { ApiError, invalidField } from '../http/ApiError';
import {
  beginAttempt,
  type ClaimedAttempt,
  markPaid,
} from '../parking/attempts';
import { lockAndEditStay, type StayEdit } from '../parking/editStay';
import { chargeFor } from '../parking/price';
import { completeAttempt, settleStay } from '../parking/settlement';
import { getStay, NEVER_ENTERED } from '../parking/stays';
import type { Stay } from '../parking/tables';
import { announce } from '../parking/views';
import { listCards } from '../payments/cards';
import { deletionIfExpired } from '../vehicles/rentals';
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

  const claimed = await lockAndEditStay(db, stayId, async edit => {
    const { stay } = edit;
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
      return markLeft(edit, closing);
    }
    return ending.resolution === 'waive'
      ? waive(edit, closing)
      : bill(context, edit, closing);
  });

  if (claimed) {
    await completeAttempt(context, claimed);
  } else {
    announce(context, await getStay(db, stayId), desk.garage);
  }
}

async function markLeft(
  edit: StayEdit,
  { desk, stay, reason, now }: Closing,
): Promise<undefined> {
  await logDeed(edit.db, desk, {
    action: 'mark_left',
    reason,
    at: now,
    sessionId: stay.id,
  });
  edit.change({ leftAt: now });
}

async function waive(edit: StayEdit, closing: Closing): Promise<undefined> {
  const { desk, stay, reason, now } = closing;
  await logDeed(edit.db, desk, {
    action: 'waive_stay',
    reason,
    at: now,
    sessionId: stay.id,
  });
  if (stay.status === 'pending_entry') {
    edit.change(NEVER_ENTERED);
    return;
  }
  edit.change({
    status: 'closed_manual',
    amountCents: 0,
    endedAt: statedEnd(closing),
    leftAt: stay.leftAt ?? now,
  });
  edit.include(deletionIfExpired(stay.vehicleId, now));
}

async function bill(
  context: Context,
  edit: StayEdit,
  closing: Closing,
): Promise<ClaimedAttempt | undefined> {
  const { desk, reason, now } = closing;
  const endedAt = statedEnd(closing);
  const stay = edit.change({
    endedAt,
    leftAt: closing.stay.leftAt ?? now,
  });
  const quote = chargeFor(context, stay.tariff, stay.startedAt, endedAt);
  await logDeed(edit.db, desk, {
    action: 'charge_stay',
    reason,
    at: now,
    sessionId: stay.id,
    amountCents: quote.totalCents,
    currency: quote.currency,
  });

  if (quote.totalCents === 0) {
    markPaid(context, edit, { garage: desk.garage, quote });
    return undefined;
  }
  const card = (await listCards(edit.db, stay.userId)).find(
    ({ isDefault }) => isDefault,
  );
  if (!card) {
    edit.change({
      status: 'payment_failed',
      amountCents: quote.totalCents,
    });
    return undefined;
  }
  return beginAttempt(context, edit, { quote, card });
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
