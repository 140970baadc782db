import type { Credentials } from '@liftlane/core/api/accounts';
import type { Context } from '../context';
import { ApiError, invalidField } from '../http/ApiError';
import type { Throttle } from '../http/throttles';
import type { UserRow } from './tables';
import { findUserByEmail, getUser } from './users';

type GuessLimit = [throttle: Throttle, key: string];

/** The tight limit is on an email from one address, so neither a stranger nor a shared network locks a driver out. */
export async function checkCredentials(
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<UserRow> {
  const { db, throttles } = context;
  const user = await findUserByEmail(db, email);
  const matches = await guess(context, password, user, [
    [throttles.wrongPasswordsFromAddress, `${email} ${address}`],
    [throttles.wrongPasswordsForAccount, email],
  ]);
  if (!user || !matches) {
    throw new ApiError('invalid_credentials');
  }
  return user;
}

/** Asks a signed-in user for their password again. Wrong answers count apart from sign-ins. */
export async function confirmPassword(
  context: Context,
  userId: string,
  field: string,
  password: string,
): Promise<UserRow> {
  const user = await getUser(context.db, userId);
  if (
    !(await guess(context, password, user, [
      [context.throttles.wrongPasswordsFromAddress, userId],
    ]))
  ) {
    throw invalidField(field, 'That is not your password');
  }
  return user;
}

async function guess(
  { runSlowTask }: Context,
  password: string,
  user: UserRow | undefined,
  limits: GuessLimit[],
): Promise<boolean> {
  // With the hash in the key, a new password starts a new count.
  const onEachLimit = (action: keyof Throttle): Promise<unknown> =>
    Promise.all(
      limits.map(([throttle, key]) =>
        throttle[action](`${key} ${user?.passwordHash}`),
      ),
    );

  await onEachLimit('check');
  const matches = await runSlowTask(
    'matchesPassword',
    password,
    user?.passwordHash,
  );
  // Guesses sent all at once pass the first check together, so a right one is checked again.
  await onEachLimit(matches ? 'check' : 'spend');
  return matches;
}
