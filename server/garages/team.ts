import type { TeamMember } from '@liftlane/core/api/garages';
import type { SelectQueryBuilder } from 'kysely';
import { findUserByEmail } from '../accounts/users';
import type { Database, Transaction } from '../database/connect';
import type { Tables } from '../database/tables';
import { ApiError, invalidField, notFound } from '../http/ApiError';
import { lockGarage } from './garages';
import type { GarageRow } from './tables';

export function operatedGarages(
  db: Database,
  operatorId: string,
): SelectQueryBuilder<Tables, 'garages', GarageRow> {
  const own = db
    .selectFrom('garageOperators')
    .select('garageId')
    .where('userId', '=', operatorId);
  return db.selectFrom('garages').selectAll().where('id', 'in', own);
}

/** The one check behind every admin call: someone else's garage does not exist. */
export function getOperatedGarage(
  db: Database,
  operatorId: string,
  garageId: string,
): Promise<GarageRow> {
  return operatedGarages(db, operatorId)
    .where('id', '=', garageId)
    .executeTakeFirstOrThrow(notFound);
}

export function listTeam(
  db: Database,
  garageId: string,
): Promise<TeamMember[]> {
  return db
    .selectFrom('users')
    .innerJoin('garageOperators', 'userId', 'id')
    .select(['id', 'name', 'email'])
    .where('garageId', '=', garageId)
    .orderBy('name')
    .execute();
}

export async function addToTeam(
  db: Database,
  garageId: string,
  email: string,
): Promise<void> {
  const user = await findUserByEmail(db, email);
  if (user?.role !== 'operator') {
    throw invalidField('email', 'No operator has that email');
  }
  await db
    .insertInto('garageOperators')
    .values({ garageId, userId: user.id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function removeFromTeam(
  db: Database,
  garageId: string,
  userId: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    if ((await leaveTeam(trx, garageId, userId)) === 0) {
      throw new ApiError('last_operator');
    }
  });
}

/** An account that is being deleted may leave a garage with nobody, but only an empty one that takes no cars. */
export async function leaveAllTeams(
  trx: Transaction,
  userId: string,
): Promise<void> {
  for (const garage of await operatedGarages(trx, userId)
    .orderBy('seq')
    .execute()) {
    const operatorsLeft = await leaveTeam(trx, garage.id, userId);
    if (
      operatorsLeft === 0 &&
      (garage.active || (await hasStaysInProgress(trx, garage.id)))
    ) {
      throw new ApiError(
        'last_operator',
        'You are the only operator of a garage. Add another one, or deactivate it and end its stays',
      );
    }
  }
}

/** Returns how many operators remain. */
async function leaveTeam(
  trx: Transaction,
  garageId: string,
  userId: string,
): Promise<number> {
  await lockGarage(trx, garageId);
  await trx
    .deleteFrom('garageOperators')
    .where('garageId', '=', garageId)
    .where('userId', '=', userId)
    .execute();
  return (await listTeam(trx, garageId)).length;
}

async function hasStaysInProgress(
  db: Database,
  garageId: string,
): Promise<boolean> {
  const stay = await db
    .selectFrom('sessions')
    .select('id')
    .where('garageId', '=', garageId)
    .where(({ ref }) => ref('inProgress'))
    .limit(1)
    .executeTakeFirst();
  return stay !== undefined;
}
