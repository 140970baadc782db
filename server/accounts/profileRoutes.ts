import {
  accountDeletionSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  profileChangeSchema,
  userSchema,
} from '@liftlane/core/api/accounts';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { confirmPassword } from './credentials';
import { deleteAccount } from './deletion';
import { redeemCode, requestCode } from './emailedCodes';
import { changePassword } from './passwords';
import { toE164 } from './phone';
import { getUser, showUser, updateUser } from './users';

export function profileRoutes(api: Api, context: Context): void {
  const { db } = context;
  const response = { 200: userSchema };

  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response } },
    async ({ caller }) => showUser(db, await getUser(db, caller.id)),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change name or phone',
        body: profileChangeSchema,
        response,
      },
    },
    async ({ caller, body }) => {
      const phone = body.phone && toE164('phone', body.phone, body.phoneRegion);
      return showUser(
        db,
        await updateUser(db, caller.id, { name: body.name, phone }),
      );
    },
  );

  api.delete(
    '/me',
    { schema: { summary: 'Delete the account', body: accountDeletionSchema } },
    async ({ caller, body }, reply) => {
      await confirmPassword(context, caller.id, 'password', body.password);
      await deleteAccount(context, caller.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and sign other devices out',
        body: passwordChangeSchema,
      },
    },
    async ({ caller, body }, reply) => {
      await changePassword(context, caller, body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/email/code',
    { schema: { summary: 'Email a code that confirms the address' } },
    async ({ caller }, reply) => {
      const { email } = await getUser(db, caller.id);
      await requestCode(context, email, 'confirm_email');
      return reply.status(204).send();
    },
  );

  api.post(
    '/me/email/confirm',
    {
      schema: {
        summary: 'Confirm the address, to get receipts by email',
        body: emailConfirmationSchema,
        response,
      },
    },
    async ({ caller, body }) => {
      const { email } = await getUser(db, caller.id);
      await redeemCode(context, email, 'confirm_email', body.code);
      return showUser(
        db,
        await updateUser(db, caller.id, { emailConfirmed: true }),
      );
    },
  );
}
