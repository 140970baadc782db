import { type SelectQueryBuilder, sql, type UpdateQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../database/connect';
import type { Tables } from '../database/tables';
import { notFound } from '../http/ApiError';
import type { Stay, StayChange } from './tables';

export function getStay(db: Database, id: string): Promise<Stay> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export async function getOwnStay(
  db: Database,
  userId: string,
  id: string,
): Promise<Stay> {
  const stay = await getStay(db, id);
  if (stay.userId !== userId) {
    throw notFound();
  }
  return stay;
}

export function findNewestStay(
  db: Database,
  userId: string,
): Promise<Stay | undefined> {
  return newestStay(db, userId).selectAll().executeTakeFirst();
}

function newestStay(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'sessions', object> {
  return db
    .selectFrom('sessions')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(sql.lit(1));
}

/** Every change to a stay, its attempts or its refunds is made under this lock, or as a `StayEdit`. */
export function lockStay(trx: Transaction, id: string): Promise<Stay> {
  return locking(trx).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function lockNewestStay(
  trx: Transaction,
  userId: string,
): Promise<Stay | undefined> {
  return locking(trx)
    .where('id', '=', newestStay(trx, userId).select('id'))
    .executeTakeFirst();
}

/** A lock takes a new version, so an edit that was decided before it, say on a card since removed, is refused. */
function locking(
  trx: Transaction,
): UpdateQueryBuilder<Tables, 'sessions', 'sessions', Stay> {
  return trx
    .updateTable('sessions')
    .set(row => ({ version: row('version', '+', 1) }))
    .returningAll();
}

/** For a stay that the transaction has locked. */
export function updateStay(
  trx: Transaction,
  { id }: Stay,
  change: StayChange,
): Promise<Stay> {
  return trx
    .updateTable('sessions')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** With no `leftAt`, it stays out of History. */
export const NEVER_ENTERED: StayChange = {
  status: 'closed_manual',
  amountCents: 0,
};

/** An entry that no gate answered gives way to whatever the driver does next. */
export async function closeIfUnanswered(
  trx: Transaction,
  stay: Stay | undefined,
): Promise<void> {
  if (stay?.status === 'pending_entry') {
    await updateStay(trx, stay, NEVER_ENTERED);
  }
}
