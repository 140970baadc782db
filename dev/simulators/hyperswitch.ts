import formbody from '@fastify/formbody';
import Fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { ApiError } from './hyperswitchErrors';
import {
  paymentReply,
  Processor,
  type ChargeBody,
  type Ledger,
  type RefundBody,
} from './hyperswitchProcessor';
import { Vault } from './hyperswitchVault';

export type Operation =
  | 'setupMethod'
  | 'listMethods'
  | 'removeMethod'
  | 'charge'
  | 'findCharge'
  | 'cancel'
  | 'refund'
  | 'findRefund';

export type Fault =
  | 'never_arrives'
  | 'lose_reply'
  | 'error_before_work'
  | 'error_after_work'
  // These three touch only a new charge or refund.
  | 'decline'
  | 'processing'
  | { status: string };

export interface HyperswitchSimulator {
  baseUrl: string;
  apiKey: string;
  profileId: string;
  ledger: Ledger;
  /** Asked once for each API request. `id` is its payment's, refund's, customer's or card's. */
  pickFault?: (operation: Operation, id: string) => Fault | undefined;
  /** How long a `processing` charge or refund takes to succeed. */
  processingMs: number;
  /** How long a request without a reply hangs before its connection is cut. */
  silenceMs: number;
  close(): Promise<void>;
}

interface Route {
  Params: { id: string };
  Querystring: { force_sync?: string };
  Body: ChargeBody &
    RefundBody & { payment_link?: boolean; return_url: string };
}
type Request = FastifyRequest<Route>;

const CARD_PAGE = `<!doctype html><html lang="en"><title>Add a card</title>
<form method="post"><label>Card number <input name="cardNumber"></label><button>Save</button></form>`;

/** Serves the part of Hyperswitch's v1 API that Liftlane calls, on a free loopback port. */
export async function startHyperswitch(): Promise<HyperswitchSimulator> {
  const app = Fastify({ forceCloseConnections: true });
  const vault = new Vault();
  const processor = new Processor(vault);
  const simulator: HyperswitchSimulator = {
    baseUrl: '',
    apiKey: 'snd_simulated_key',
    profileId: 'pro_simulated',
    ledger: processor.ledger,
    processingMs: 2_000,
    silenceMs: 60_000,
    close: () => app.close(),
  };

  function perform(
    operation: Operation,
    request: Request,
    fault?: Fault,
  ): object {
    const { body, params, query } = request;
    // Without force_sync, Hyperswitch repeats what it last heard from the processor.
    const waitMs = query.force_sync ? simulator.processingMs : Infinity;
    switch (operation) {
      case 'setupMethod':
        return createLink(body);
      case 'listMethods':
        return vault.list(params.id);
      case 'removeMethod':
        return vault.remove(params.id);
      case 'charge':
        return processor.charge(body, forcedStatus(fault, 'processing'));
      case 'findCharge':
        return processor.findCharge(params.id, waitMs);
      case 'cancel':
        return processor.cancel(params.id);
      case 'refund':
        return processor.refund(body, forcedStatus(fault, 'pending'));
      case 'findRefund':
        return processor.findRefund(params.id, waitMs);
    }
  }

  function createLink(body: Route['Body']): object {
    const paymentId = vault.createLink(body.customer.id, body.return_url);
    const payment = { paymentId, amountCents: 0, currency: body.currency };
    const link = `${simulator.baseUrl}/payment_link/${paymentId}`;
    return {
      ...paymentReply(payment, 'requires_payment_method'),
      payment_link: { link, payment_link_id: paymentId },
    };
  }

  function answer(
    operation: Operation,
    request: Request,
    reply: FastifyReply,
  ): void {
    if (request.headers['api-key'] !== simulator.apiKey) {
      throw new ApiError(401, 'IR_01', 'Invalid API key');
    }
    const { params, body } = request;
    const id =
      params.id ?? body.refund_id ?? body.payment_id ?? body.customer.id;
    const fault = simulator.pickFault?.(operation, id);
    if (fault === 'never_arrives' || fault === 'lose_reply') {
      // Nothing more is sent on a hijacked reply, not even an error.
      reply.hijack();
      setTimeout(() => reply.raw.destroy(), simulator.silenceMs).unref();
    }
    const doesWork = fault !== 'never_arrives' && fault !== 'error_before_work';
    const result = doesWork ? perform(operation, request, fault) : null;
    if (fault === 'error_before_work' || fault === 'error_after_work') {
      throw new ApiError(500, 'HE_00', 'Something went wrong');
    }
    reply.send(result);
  }

  const serve =
    (operation: Operation) => (request: Request, reply: FastifyReply) =>
      answer(operation, request, reply);

  app.post<Route>('/payments', (request, reply) => {
    const operation = request.body.payment_link ? 'setupMethod' : 'charge';
    answer(operation, request, reply);
  });
  app.get('/payments/:id', serve('findCharge'));
  app.post('/payments/:id/cancel', serve('cancel'));
  app.post('/refunds', serve('refund'));
  app.get('/refunds/:id', serve('findRefund'));
  app.get('/customers/:id/payment_methods', serve('listMethods'));
  app.delete('/payment_methods/:id', serve('removeMethod'));
  app.setErrorHandler<ApiError>(
    ({ statusCode = 500, code, message }, _request, reply) =>
      reply
        .code(statusCode)
        .send({ error: { type: 'invalid_request', code, message } }),
  );
  serveCardPage(app, vault);

  simulator.baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  return simulator;
}

function serveCardPage(app: FastifyInstance, vault: Vault): void {
  app.register(formbody);
  app.get('/payment_link/:id', (_request, reply) =>
    reply.type('text/html').send(CARD_PAGE),
  );
  app.post<{ Params: { id: string }; Body: { cardNumber: string } }>(
    '/payment_link/:id',
    ({ params, body }, reply) =>
      reply.redirect(vault.save(params.id, body.cardNumber), 303),
  );
}

function forcedStatus(
  fault: Fault | undefined,
  whileProcessing: string,
): string | undefined {
  if (typeof fault === 'object') {
    return fault.status;
  }
  if (fault === 'processing') {
    return whileProcessing;
  }
  return fault === 'decline' ? 'failed' : undefined;
}
