import type { SignedIn, Tokens } from '@liftlane/core/api/accounts';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { ApiError } from '../http/ApiError';
import type { UserRow } from './tables';
import { hashToken, issueTokens, refreshTokenCutoff } from './tokens';
import { lockUser, showUser } from './users';

export async function startSignIn(
  { db }: Context,
  user: UserRow,
): Promise<SignedIn> {
  const tokens = await db.transaction().execute(async trx => {
    // The password may have been changed while the old one was being checked.
    if ((await lockUser(trx, user.id)).passwordHash !== user.passwordHash) {
      throw new ApiError('invalid_credentials');
    }
    const signIn = await trx
      .insertInto('signIns')
      .values({ userId: user.id })
      .returning('id')
      .executeTakeFirstOrThrow();
    return issueTokens(trx, signIn.id, null);
  });
  return { ...tokens, user: await showUser(db, user) };
}

/**
 * A refresh token works until a token made from it has been used, so a phone whose reply got lost can ask again.
 * Any other use means that two parties hold the sign-in, and ends it.
 */
export async function refreshSignIn(
  context: Context,
  refreshToken: string,
): Promise<Tokens> {
  const presented = hashToken(refreshToken);
  const tokens = await context.db.transaction().execute(async trx => {
    const signIn = await trx
      .selectFrom('signIns')
      .innerJoin('tokenPairs', 'signInId', 'signIns.id')
      .select(['id', 'lastRefreshHash', 'parentHash'])
      .where('refreshHash', '=', presented)
      .where('issuedAt', '>', refreshTokenCutoff())
      .forUpdate('signIns')
      .executeTakeFirst();
    if (
      !signIn ||
      ![presented, signIn.parentHash].includes(signIn.lastRefreshHash)
    ) {
      return undefined;
    }
    await context.throttles.userRequests.spend(signIn.id);
    await trx
      .updateTable('signIns')
      .set({ lastRefreshHash: presented })
      .where('id', '=', signIn.id)
      .execute();
    return issueTokens(trx, signIn.id, presented);
  });
  if (!tokens) {
    await endSignIn(context, refreshToken);
    throw new ApiError('unauthorized');
  }
  return tokens;
}

export async function endSignIn(
  { db, sockets }: Context,
  refreshToken: string,
): Promise<void> {
  const owner = db
    .selectFrom('tokenPairs')
    .select('signInId')
    .where('refreshHash', '=', hashToken(refreshToken));
  const ended = await db
    .deleteFrom('signIns')
    .where('id', '=', owner)
    .returning('id')
    .executeTakeFirst();
  if (ended) {
    sockets.disconnect(ended.id);
  }
}

/** Returns the ids that it ended, whose sockets the caller disconnects once its transaction commits. */
export async function endSignInsOf(
  db: Database,
  userId: string,
  keepId: string | null = null,
): Promise<string[]> {
  const ended = await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keepId)
    .returning('id')
    .execute();
  return ended.map(({ id }) => id);
}

/** The phone stays signed in, but has to trade its refresh token for new tokens. */
export async function endAccessTokens(
  db: Database,
  signInId: string,
): Promise<void> {
  await db
    .updateTable('tokenPairs')
    // No token hashes to a UUID.
    .set({ accessHash: sql`gen_random_uuid()` })
    .where('signInId', '=', signInId)
    .execute();
}
