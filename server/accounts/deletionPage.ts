import formBody from '@fastify/formbody';
import { credentialsSchema } from '@liftlane/core/api/accounts';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/ApiError';
import { HTML, webPage } from '../http/webPage';
import { checkCredentials } from './credentials';
import { deleteAccount } from './deletion';

const PATH = '/auth/delete-account';

/** Deletion for someone who no longer has the app, which Google Play requires. */
export function deletionPageRoutes(api: Api, context: Context): void {
  api.register(formBody);

  api.get(PATH, { schema: { hide: true } }, (_request, reply) =>
    reply.type(HTML).send(deletionForm('')),
  );

  api.post(
    PATH,
    { schema: { hide: true, body: credentialsSchema }, attachValidation: true },
    async (request, reply) => {
      reply.type(HTML);
      try {
        if (request.validationError) {
          throw new ApiError('invalid_credentials');
        }
        const user = await checkCredentials(context, request.body, request.ip);
        await deleteAccount(context, user.id);
        return webPage(
          'Your account is deleted',
          '<p>Thank you for parking with us.</p>',
        );
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        return reply.status(error.status).send(deletionForm(error.message));
      }
    },
  );
}

function deletionForm(problem: string): string {
  return webPage(
    'Delete your account',
    `<p>This removes your name, email, phone number, plates and cards, and cannot be undone.
      Invoices are kept for 7 years, without your name.</p>
    <form method="post">
      <label>Email <input name="email" type="email" autocomplete="username" required></label>
      <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
      <p role="alert">${problem}</p>
      <button>Delete my account</button>
    </form>`,
  );
}
