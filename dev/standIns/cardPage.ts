import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { HTML, webPage } from '../../server/http/webPage';
import type { FakePayments } from './payments';

interface CardRequest {
  Params: { id: string };
  Body?: { cardNumber?: unknown };
}

/** The fake provider's hosted page. */
export function cardPageRoutes(
  server: FastifyInstance,
  payments: FakePayments,
): void {
  server.register(async page => {
    page.register(formBody);
    page.route<CardRequest>({
      method: ['GET', 'POST'],
      url: '/dev/card-page/:id',
      // The default policy would upgrade the form to HTTPS, which a phone on the dev network cannot reach.
      helmet: { contentSecurityPolicy: false },
      handler({ method, params, body }, reply) {
        reply.type(HTML);
        const setup = payments.setups.get(params.id);
        if (!setup) {
          return reply
            .status(404)
            .send(
              webPage(
                'This page has expired',
                '<p>Go back and add the card again.</p>',
              ),
            );
        }
        if (method !== 'POST') {
          return reply.send(cardForm(''));
        }
        const cardNumber = String(body?.cardNumber).replace(/[\s-]/g, '');
        if (!/^\d{13,19}$/.test(cardNumber)) {
          return reply
            .status(400)
            .send(cardForm('Enter the whole card number'));
        }
        payments.setups.delete(params.id);
        payments.saveCard(setup.customerId, cardNumber);
        return reply.redirect(setup.returnUrl, 303);
      },
    });
  });
}

function cardForm(problem: string): string {
  return webPage(
    'Test payment page',
    `<p>No money moves here. 4242 4242 4242 4242 is approved, and 4000 0000 0000 0002 is declined at the exit.</p>
    <form method="post">
      <label>Card number <input name="cardNumber" inputmode="numeric" autocomplete="off" required></label>
      <p role="alert">${problem}</p>
      <button>Save card</button>
    </form>`,
  );
}
