import type { Context } from '../context';
import { getGarage } from '../garages/garages';
import {
  type ClaimedAttempt,
  recordOutcome,
  resumeAttempt,
  sendAttempt,
} from './attempts';
import { editStay, lockAndEditStay } from './editStay';
import { isInFlight, joinInFlight } from './inFlight';
import { getStay } from './stays';
import type { Stay } from './tables';
import { announce } from './views';

/** Sends an attempt and records its outcome, with nobody at a gate: nothing opens. */
export async function completeAttempt(
  context: Context,
  claimed: ClaimedAttempt,
): Promise<Stay> {
  const garage = await getGarage(context.db, claimed.stay.garageId);
  const outcome = await sendAttempt(context, claimed);
  const stay = await editStay(context.db, claimed.stay, edit =>
    recordOutcome(context, edit, {
      attempt: claimed.attempt,
      garage,
      outcome,
    }),
  );
  announce(context, stay, garage);
  return stay;
}

/** Tries to learn the outcome of the stay's unknown attempt, if it has one. */
export async function settleStay(
  context: Context,
  stayId: string,
): Promise<Stay> {
  const { db } = context;
  const claimed = await lockAndEditStay(db, stayId, async edit =>
    edit.stay.status === 'pending_payment' && !isInFlight(edit.stay)
      ? resumeAttempt(context, edit)
      : undefined,
  );
  return claimed
    ? completeAttempt(context, claimed)
    : joinInFlight(db, await getStay(db, stayId));
}

/** Covers timeouts that no driver came back to, and whatever a crashed server left behind. */
export async function settleUnknownAttempts(context: Context): Promise<void> {
  const stays = await context.db
    .selectFrom('sessions')
    .select('id')
    .where('status', '=', 'pending_payment')
    .execute();
  await Promise.all(stays.map(({ id }) => settleStay(context, id)));
}
