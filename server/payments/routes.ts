import { idParamsSchema, listOf } from '@liftlane/core/api/fields';
import {
  cardSetupSchema,
  paymentMethodChangeSchema,
  paymentMethodSchema,
} from '@liftlane/core/api/paymentMethods';
import type { Context } from '../context';
import { type Api, originOf } from '../http/api';
import { ApiError } from '../http/ApiError';
import { HTML, webPage } from '../http/webPage';
import { removeCard } from './cardRemoval';
import { chooseDefaultCard, listCards, pickCard, syncCards } from './cards';

const RETURN_PATH = '/auth/card-return';

export function paymentMethodRoutes(api: Api, context: Context): void {
  const { db, payments, timeouts } = context;

  api.post(
    '/payment-methods/setup',
    {
      schema: {
        summary: 'Start saving a card on the provider’s hosted page',
        response: { 200: cardSetupSchema },
      },
    },
    async request => {
      const returnUrl = originOf(request) + RETURN_PATH;
      try {
        const url = await payments.setupMethod(
          { customerId: request.caller.id, returnUrl },
          AbortSignal.timeout(timeouts.paymentMs),
        );
        return { url, returnUrl };
      } catch (err) {
        request.log.warn({ err }, 'could not start a card setup');
        throw new ApiError('payments_unavailable');
      }
    },
  );

  api.get(
    '/payment-methods',
    {
      schema: {
        summary: 'The driver’s cards, in step with the provider',
        response: { 200: listOf(paymentMethodSchema) },
      },
    },
    async ({ caller }) => ({ items: await syncCards(context, caller.id) }),
  );

  api.patch(
    '/payment-methods/:id',
    {
      schema: {
        summary: 'Make a card the default',
        params: idParamsSchema,
        body: paymentMethodChangeSchema,
        response: { 200: paymentMethodSchema },
      },
    },
    async ({ caller, params, body }) => {
      if (body.isDefault) {
        await chooseDefaultCard(db, caller.id, params.id);
      }
      return pickCard(await listCards(db, caller.id), params.id);
    },
  );

  api.delete(
    '/payment-methods/:id',
    { schema: { summary: 'Remove a card', params: idParamsSchema } },
    async ({ caller, params }, reply) => {
      await removeCard(db, caller.id, params.id);
      return reply.status(204).send();
    },
  );
}

/** The app closes its web view on this address, so the page is seen only in a browser. */
export function cardReturnRoute(api: Api): void {
  api.get(RETURN_PATH, { schema: { hide: true } }, (_request, reply) =>
    reply
      .type(HTML)
      .send(
        webPage(
          'Back to the app',
          '<p>You can close this page and return to Liftlane.</p>',
        ),
      ),
  );
}
