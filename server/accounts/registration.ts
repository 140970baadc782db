import type { Registration } from '@liftlane/core/api/accounts';
import { API_ERRORS } from '@liftlane/core/api/errors';
import type { Context } from '../context';
import { ApiError } from '../http/ApiError';
import { hashNewPassword } from './passwords';
import { toE164 } from './phone';
import type { UserRow } from './tables';

export async function register(
  context: Context,
  form: Registration,
): Promise<UserRow> {
  const { name, email } = form;
  const phone = toE164('phone', form.phone, form.phoneRegion);
  const passwordHash = await hashNewPassword(context, form.password, [
    name,
    email,
  ]);
  const [, taken] = API_ERRORS.email_taken;
  return context.db
    .insertInto('users')
    .values({
      name,
      email,
      phone,
      passwordHash,
      createdAt: context.clock.now(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('email_taken', taken, { email: taken }),
    );
}
