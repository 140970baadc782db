import {
  MAX_VEHICLES,
  type Vehicle,
  type VehicleInput,
} from '@liftlane/core/api/vehicles';
import { isOpen } from '@liftlane/core/stay';
import type { VehicleRow } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { ApiError, notFound } from '../http/ApiError';
import { closeIfUnanswered, lockNewestStay } from '../parking/stays';
import { NOT_A_RENTAL, rentalTerms } from './rentals';

/** The last used comes first, then the newest. */
export function listVehicles(
  db: Database,
  userId: string,
): Promise<VehicleRow[]> {
  return db
    .selectFrom('vehicles')
    .selectAll()
    .where('userId', '=', userId)
    .where('deletedAt', 'is', null)
    .orderBy('lastUsedAt', order => order.desc().nullsLast())
    .orderBy('seq', 'desc')
    .execute();
}

export async function getVehicle(
  db: Database,
  userId: string,
  id: string,
): Promise<VehicleRow> {
  const vehicle = (await listVehicles(db, userId)).find(own => own.id === id);
  if (!vehicle) {
    throw notFound();
  }
  return vehicle;
}

export function addVehicle(
  { db, clock }: Context,
  userId: string,
  input: VehicleInput,
): Promise<VehicleRow> {
  return db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    if ((await listVehicles(trx, userId)).length >= MAX_VEHICLES) {
      throw new ApiError(
        'invalid_input',
        `An account holds at most ${MAX_VEHICLES} vehicles`,
      );
    }
    return trx
      .insertInto('vehicles')
      .values({
        ...input,
        ...rentalTerms(NOT_A_RENTAL, input, clock.now()),
        userId,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function changeVehicle(
  { db, clock }: Context,
  vehicle: VehicleRow,
  change: Partial<VehicleInput>,
): Promise<VehicleRow> {
  return db
    .updateTable('vehicles')
    .set({ ...change, ...rentalTerms(vehicle, change, clock.now()) })
    .where('id', '=', vehicle.id)
    .where('deletedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
}

export function removeVehicle(
  { db, clock }: Context,
  { id, userId }: VehicleRow,
): Promise<void> {
  return db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    const stay = await lockNewestStay(trx, userId);
    if (stay?.vehicleId === id) {
      if (isOpen(stay)) {
        throw new ApiError(
          'session_open',
          'Finish this vehicle’s stay before you delete it',
        );
      }
      await closeIfUnanswered(trx, stay);
    }
    await trx
      .updateTable('vehicles')
      .set({ deletedAt: clock.now() })
      .where('id', '=', id)
      .execute();
  });
}

export function showVehicle(vehicle: VehicleRow): Vehicle {
  return {
    ...vehicle,
    rentalEndsAt: vehicle.rentalEndsAt?.toISOString() ?? null,
    lastUsedAt: vehicle.lastUsedAt?.toISOString() ?? null,
  };
}
