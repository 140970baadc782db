import type { User } from '@liftlane/core/api/accounts';
import type { Updateable } from 'kysely';
import type { Database, Transaction } from '../database/connect';
import { ApiError } from '../http/ApiError';
import type { AccountTables, UserRow } from './tables';

const accountGone = (): ApiError => new ApiError('unauthorized');

export function getUser(db: Database, id: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

export function findUserByEmail(
  db: Database,
  email: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** Makes a user's check-ins, deletions and card changes take turns. Take it before any lock on a stay. */
export function lockUser(trx: Transaction, id: string): Promise<UserRow> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(accountGone);
}

export function updateUser(
  db: Database,
  id: string,
  change: Updateable<AccountTables['users']>,
): Promise<UserRow> {
  return (
    db
      .updateTable('users')
      // With the id among them, a change of no fields is still a valid statement.
      .set({ ...change, id })
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(accountGone)
  );
}

export async function showUser(db: Database, user: UserRow): Promise<User> {
  const { id, name, email, emailConfirmed, phone, role } = user;
  const defaultCard = await db
    .selectFrom('paymentMethods')
    .select('id')
    .where('userId', '=', id)
    .where('isDefault', '=', true)
    .executeTakeFirst();
  return {
    id,
    authUid: id,
    name,
    email,
    emailConfirmed,
    phone,
    role,
    defaultPaymentMethodId: defaultCard?.id ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

/** False when nobody has registered with that email. */
export async function makeOperator(
  db: Database,
  email: string,
): Promise<boolean> {
  const user = await findUserByEmail(db, email);
  if (user) {
    await updateUser(db, user.id, { role: 'operator' });
  }
  return user !== undefined;
}
