import type {
  PasswordChange,
  PasswordReset,
} from '@liftlane/core/api/accounts';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';
import { confirmPassword } from './credentials';
import { redeemCode } from './emailedCodes';
import { endAccessTokens, endSignInsOf } from './signIns';
import type { UserRow } from './tables';
import type { Caller } from './tokens';
import { updateUser } from './users';

export async function hashNewPassword(
  { runSlowTask }: Context,
  password: string,
  ownWords: string[],
): Promise<string> {
  const weakness = await runSlowTask('findWeakness', password, ownWords);
  if (weakness) {
    throw new ApiError('weak_password', weakness, { password: weakness });
  }
  return runSlowTask('hashPassword', password);
}

export async function changePassword(
  context: Context,
  caller: Caller,
  change: PasswordChange,
): Promise<void> {
  const user = await confirmPassword(
    context,
    caller.id,
    'currentPassword',
    change.currentPassword,
  );
  const passwordHash = await hashNewPassword(context, change.password, [
    user.name,
    user.email,
  ]);
  await replacePassword(context, user.id, passwordHash, caller.signInId);
}

export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
): Promise<UserRow> {
  // Judged first, so that a weak choice does not use up the code.
  const passwordHash = await hashNewPassword(context, password, [email]);
  const userId = await redeemCode(context, email, 'reset_password', code);
  return replacePassword(context, userId, passwordHash, null);
}

async function replacePassword(
  { db, sockets }: Context,
  userId: string,
  passwordHash: string,
  keepSignInId: string | null,
): Promise<UserRow> {
  const { user, signInIds } = await db.transaction().execute(async trx => {
    const changed = await updateUser(trx, userId, { passwordHash });
    const ended = await endSignInsOf(trx, userId, keepSignInId);
    if (!keepSignInId) {
      return { user: changed, signInIds: ended };
    }
    await endAccessTokens(trx, keepSignInId);
    return { user: changed, signInIds: [...ended, keepSignInId] };
  });
  signInIds.forEach(sockets.disconnect);
  return user;
}
