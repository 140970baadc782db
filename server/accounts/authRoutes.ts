import {
  credentialsSchema,
  passwordResetSchema,
  refreshRequestSchema,
  registrationSchema,
  resetRequestSchema,
  signedInSchema,
  tokensSchema,
} from '@liftlane/core/api/accounts';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { checkCredentials } from './credentials';
import { requestCode } from './emailedCodes';
import { resetPassword } from './passwords';
import { register } from './registration';
import { endSignIn, refreshSignIn, startSignIn } from './signIns';

export function authRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/register',
    {
      schema: {
        summary: 'Create a driver’s account',
        body: registrationSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body }) => startSignIn(context, await register(context, body)),
  );

  api.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in',
        body: credentialsSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body, ip }) =>
      startSignIn(context, await checkCredentials(context, body, ip)),
  );

  api.post(
    '/auth/forgot-password',
    {
      schema: {
        summary: 'Email a reset code, if the address has an account',
        body: resetRequestSchema,
      },
    },
    async ({ body }, reply) => {
      await requestCode(context, body.email, 'reset_password');
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/reset-password',
    {
      schema: {
        summary: 'Set a new password with the emailed code, and sign in',
        body: passwordResetSchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body }) =>
      startSignIn(context, await resetPassword(context, body)),
  );
}

/** These are not limited by address, so nobody on the same network can lock out a signed-in driver. */
export function tokenRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: tokensSchema },
      },
    },
    ({ body }) => refreshSignIn(context, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'Sign this device out', body: refreshRequestSchema } },
    async ({ body }, reply) => {
      await endSignIn(context, body.refreshToken);
      return reply.status(204).send();
    },
  );
}
