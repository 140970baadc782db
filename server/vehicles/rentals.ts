import type { VehicleInput } from '@liftlane/core/api/vehicles';
import { isOpen } from '@liftlane/core/stay';
import { type RawBuilder, sql } from 'kysely';
import type { VehicleRow } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import type { Context } from '../context';
import type { Write } from '../database/connect';
import { invalidField } from '../http/ApiError';
import { lockNewestStay, updateStay } from '../parking/stays';

type RentalTerms = Pick<VehicleRow, 'isRental' | 'rentalEndsAt' | 'autoDelete'>;

export const NOT_A_RENTAL: RentalTerms = {
  isRental: false,
  rentalEndsAt: null,
  autoDelete: false,
};

export function rentalTerms(
  current: RentalTerms,
  change: Partial<VehicleInput>,
  now: Date,
): RentalTerms {
  const {
    isRental = current.isRental,
    autoDelete = current.autoDelete,
    rentalEndsAt: end = current.rentalEndsAt,
  } = change;
  if (!isRental) {
    return NOT_A_RENTAL;
  }
  if (!end) {
    throw invalidField('rentalEndsAt', 'Choose when the rental ends');
  }
  const rentalEndsAt = new Date(end);
  // An end that has since passed must not block an edit to something else.
  const isNewEnd = rentalEndsAt.getTime() !== current.rentalEndsAt?.getTime();
  if (isNewEnd && rentalEndsAt <= now) {
    throw invalidField('rentalEndsAt', 'The rental must end in the future');
  }
  return { isRental, rentalEndsAt, autoDelete };
}

export async function expireRentals({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const expired = await db
    .selectFrom('vehicles')
    .select(['id', 'userId'])
    .where(isExpired(now))
    .execute();
  for (const vehicle of expired) {
    await db.transaction().execute(async trx => {
      await lockUser(trx, vehicle.userId);
      const stay = await lockNewestStay(trx, vehicle.userId);
      if (stay?.vehicleId === vehicle.id && isOpen(stay)) {
        // Whatever settles the stay deletes the vehicle.
        await updateStay(trx, stay, { rentalExpired: true });
      } else {
        await deletionIfExpired(vehicle.id, now)(trx).execute();
      }
    });
  }
}

/** Checks again, because the driver may have extended the rental meanwhile. */
export function deletionIfExpired(vehicleId: string, now: Date): Write {
  return db =>
    db
      .updateTable('vehicles')
      .set({ deletedAt: now })
      .where('id', '=', vehicleId)
      .where(isExpired(now));
}

function isExpired(now: Date): RawBuilder<boolean> {
  return sql`auto_delete and deleted_at is null and rental_ends_at <= ${now}`;
}
