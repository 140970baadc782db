import type { Database, Transaction } from '../database/connect';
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
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Every change to a stay, its attempts or its refunds is made under this lock. */
export function lockStay(trx: Transaction, id: string): Promise<Stay> {
  return trx
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function lockNewestStay(
  trx: Transaction,
  userId: string,
): Promise<Stay | undefined> {
  return trx
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updateStay(
  trx: Transaction,
  { id }: Stay,
  change: StayChange,
): Promise<Stay> {
  return trx
    .updateTable('sessions')
    .set({ ...change, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** An entry that no gate answered gives way to whatever the driver does next. With no `leftAt`, it stays out of History. */
export async function closeIfUnanswered(
  trx: Transaction,
  stay: Stay | undefined,
): Promise<void> {
  if (stay?.status === 'pending_entry') {
    await updateStay(trx, stay, { status: 'closed_manual', amountCents: 0 });
  }
}
