import type {
  CheckIn,
  EntryScan,
  ScanPreview,
} from '@liftlane/core/api/parking';
import { plateSearchKey } from '@liftlane/core/plate';
import { isDebt, isOpen } from '@liftlane/core/stay';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import type { Transaction } from '../database/connect';
import { openingAt, tariffAt } from '../garages/schedule';
import { readGateCode, type ScannedGate } from '../gates/gateCode';
import { requireVehicleInLane } from '../gates/lane';
import { ApiError } from '../http/ApiError';
import { listCards, syncCards } from '../payments/cards';
import { getVehicle } from '../vehicles/vehicles';
import {
  type Command,
  gateFault,
  newCommand,
  recordAnswer,
  sendCommand,
} from './commands';
import { inFlight, isInFlight, joinInFlight } from './inFlight';
import {
  closeIfUnanswered,
  findNewestStay,
  lockNewestStay,
  updateStay,
} from './stays';
import type { Stay } from './tables';
import { showSession, showVisitedGarage } from './views';

interface Arrival extends ScannedGate {
  userId: string;
  vehicleId: string;
}

export async function previewEntry(
  context: Context,
  userId: string,
  scanned: ScannedGate,
): Promise<ScanPreview> {
  await checkEntrance(context, userId, scanned);
  const { gate, garage } = scanned;
  return {
    direction: 'entry',
    gateName: gate.name,
    garage: showVisitedGarage(context, garage),
    rates: garage.rates,
  };
}

export async function enter(
  context: Context,
  userId: string,
  { payload, vehicleId }: EntryScan,
): Promise<CheckIn> {
  const scanned = await readGateCode(context.db, payload);
  await checkEntrance(context, userId, scanned);
  if (!vehicleId) {
    throw new ApiError('vehicle_required');
  }
  // A card saved a moment ago may not be in our copy yet.
  if ((await listCards(context.db, userId)).length === 0) {
    await syncCards(context, userId);
  }
  const stay = await openEntrance(context, { ...scanned, userId, vehicleId });
  return { session: showSession(context, stay, scanned.garage) };
}

async function checkEntrance(
  context: Context,
  userId: string,
  { gate, garage }: ScannedGate,
): Promise<void> {
  if (gate.direction !== 'entry') {
    throw new ApiError(
      'wrong_direction',
      'This is an exit code. Scan the code at the entrance',
    );
  }
  if (!garage.active) {
    throw new ApiError('not_participating_gate');
  }
  refuseIfOpen(await findNewestStay(context.db, userId));
  if (!openingAt(garage, context.clock.now()).openNow) {
    throw new ApiError('garage_closed');
  }
  await requireVehicleInLane(context, gate);
}

function refuseIfOpen(stay: Stay | undefined): void {
  if (stay && isOpen(stay)) {
    throw new ApiError(
      'session_already_open',
      isDebt(stay) ? 'Pay for your last stay before you park again' : undefined,
    );
  }
}

async function openEntrance(context: Context, arrival: Arrival): Promise<Stay> {
  const { db } = context;
  const { waiting, command } = await db
    .transaction()
    .execute(trx => beginEntry(context, trx, arrival));
  const stay = command
    ? await recordAnswer(
        context,
        waiting,
        command,
        await sendCommand(context, command),
      )
    : await joinInFlight(db, waiting);

  if (stay.garageId !== arrival.garage.id) {
    // We waited for another garage's gate, and this one has yet to be asked.
    return openEntrance(context, arrival);
  }
  if (stay.status !== 'active') {
    throw await gateFault(db, waiting.inFlightId);
  }
  return stay;
}

/** Gives no command when one is already in flight. */
async function beginEntry(
  { clock, timeouts }: Context,
  trx: Transaction,
  arrival: Arrival,
): Promise<{ waiting: Stay; command?: Command }> {
  await lockUser(trx, arrival.userId);
  const newest = await lockNewestStay(trx, arrival.userId);
  refuseIfOpen(newest);
  if (newest?.status === 'pending_entry' && isInFlight(newest)) {
    return { waiting: newest };
  }

  const stay = await writeEntry(trx, arrival, newest, clock.now());
  const { command, record } = newCommand(arrival, stay.id, stay.startedAt);
  await record(trx).execute();
  return {
    waiting: await updateStay(trx, stay, inFlight(command.id, timeouts.gateMs)),
    command,
  };
}

/** Freezes the plate and the rates. A retry at the same garage reuses its session. */
async function writeEntry(
  trx: Transaction,
  { userId, vehicleId, gate, garage }: Arrival,
  newest: Stay | undefined,
  now: Date,
): Promise<Stay> {
  const { plate } = await getVehicle(trx, userId, vehicleId);
  if ((await listCards(trx, userId)).length === 0) {
    throw new ApiError('payment_method_required');
  }
  await trx
    .updateTable('vehicles')
    .set({ lastUsedAt: now })
    .where('id', '=', vehicleId)
    .execute();

  const entry = {
    vehicleId,
    plate,
    plateKey: plateSearchKey(plate),
    entryGateId: gate.id,
    tariff: tariffAt(garage, now),
    startedAt: now,
  };
  if (newest?.status === 'pending_entry' && newest.garageId === garage.id) {
    return updateStay(trx, newest, {
      ...entry,
      priceHeldAt: null,
      exitScannedAt: null,
    });
  }
  await closeIfUnanswered(trx, newest);
  return trx
    .insertInto('sessions')
    .values({ ...entry, userId, garageId: garage.id, status: 'pending_entry' })
    .returningAll()
    .executeTakeFirstOrThrow();
}
