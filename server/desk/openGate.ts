import type { ManualOpening } from '@liftlane/core/api/desk';
import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import type { GateRow } from '../garages/tables';
import { notFound } from '../http/ApiError';
import {
  answerTo,
  gateFault,
  newCommand,
  recordAnswer,
  sendCommand,
} from '../parking/commands';
import { chargedUntil, chargeFor } from '../parking/price';
import { getStay, lockStay, updateStay } from '../parking/stays';
import type { Stay } from '../parking/tables';
import { type Desk, logDeed } from './log';

/** Never asks or waits for the payment provider, so it works whatever that is doing. */
export async function openByHand(
  context: Context,
  desk: Desk,
  gate: GateRow,
  { reason, sessionId }: ManualOpening,
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const { command, record } = newCommand(
    { gate, garage: desk.garage },
    sessionId ?? null,
    now,
  );
  await db.transaction().execute(async trx => {
    if (sessionId) {
      const stay = await lockStay(trx, sessionId);
      if (stay.garageId !== gate.garageId) {
        throw notFound();
      }
      if (gate.direction === 'exit') {
        await stopMeter(context, trx, stay);
      }
    }
    await logDeed(trx, desk, {
      action: 'open_gate',
      reason,
      at: now,
      gateId: gate.id,
      sessionId,
    });
    await record(trx).execute();
  });

  const answer = await sendCommand(context, command);
  if (sessionId) {
    await recordAnswer(context, await getStay(db, sessionId), command, answer);
  } else if (answer !== 'silent') {
    await answerTo(command.id, answer)(db).execute();
  }
  if (answer !== 'acked') {
    throw await gateFault(db, command.id);
  }
}

async function stopMeter(
  context: Context,
  trx: Transaction,
  stay: Stay,
): Promise<void> {
  if (stay.endedAt || stay.status === 'closed_manual') {
    return;
  }
  const endedAt = chargedUntil(stay, context.clock.now());
  await updateStay(trx, stay, {
    endedAt,
    amountCents: chargeFor(context, stay.tariff, stay.startedAt, endedAt)
      .totalCents,
    // A car that is being let out did get in.
    status: stay.status === 'pending_entry' ? 'active' : stay.status,
  });
}
