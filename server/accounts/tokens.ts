import { hash, randomBytes } from 'node:crypto';
import type { Tokens, User } from '@liftlane/core/api/accounts';
import { addMinutes, MINUTES_PER_DAY } from '@liftlane/core/duration';
import type { Database } from '../database/connect';

const ACCESS_TOKEN_MINUTES = 15;
const REFRESH_TOKEN_MINUTES = 90 * MINUTES_PER_DAY;

/** The signed-in user behind a request or a socket. */
export interface Caller {
  id: string;
  role: User['role'];
  signInId: string;
  tokenExpiresAt: Date;
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function refreshTokenCutoff(): Date {
  return addMinutes(new Date(), -REFRESH_TOKEN_MINUTES);
}

/** Tokens are random and looked up on each use, so ending a sign-in takes effect at once on every server. */
export async function issueTokens(
  db: Database,
  signInId: string,
  parentHash: string | null,
): Promise<Tokens> {
  const accessToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokenPairs')
    .values({
      signInId,
      parentHash,
      accessHash: hashToken(accessToken),
      refreshHash: hashToken(refreshToken),
      issuedAt: new Date(),
    })
    .execute();
  return { accessToken, refreshToken };
}

export async function findCaller(
  db: Database,
  accessToken: string,
): Promise<Caller | undefined> {
  const found = await db
    .selectFrom('tokenPairs')
    .innerJoin('signIns', 'signIns.id', 'signInId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'role', 'signInId', 'issuedAt'])
    .where('accessHash', '=', hashToken(accessToken))
    .executeTakeFirst();
  if (!found) {
    return undefined;
  }
  const { issuedAt, ...caller } = found;
  const tokenExpiresAt = addMinutes(issuedAt, ACCESS_TOKEN_MINUTES);
  return tokenExpiresAt > new Date()
    ? { ...caller, tokenExpiresAt }
    : undefined;
}

export async function purgeExpiredTokens(db: Database): Promise<void> {
  await db
    .deleteFrom('tokenPairs')
    .where('issuedAt', '<', refreshTokenCutoff())
    .execute();
  await db
    .deleteFrom('signIns')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('tokenPairs')
            .select('signInId')
            .whereRef('signInId', '=', 'signIns.id'),
        ),
      ),
    )
    .execute();
}
