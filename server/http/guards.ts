import { type Caller, findCaller } from '../accounts/tokens';
import type { Context } from '../context';
import type { Api } from './api';
import { ApiError } from './ApiError';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireSignIn`. */
    caller: Caller;
  }
}

export function limitByAddress(api: Api, { throttles }: Context): void {
  api.addHook('onRequest', request =>
    throttles.visitorRequests.spend(request.ip),
  );
}

export function requireSignIn(api: Api, { db, throttles }: Context): void {
  api.decorateRequest('caller');
  api.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  api.addHook('onRequest', async request => {
    const accessToken =
      request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const caller = accessToken && (await findCaller(db, accessToken));
    if (!caller) {
      throw new ApiError('unauthorized');
    }
    await throttles.userRequests.spend(caller.id);
    request.caller = caller;
  });
}

export function requireOperator(api: Api): void {
  api.addHook('onRequest', async request => {
    if (request.caller.role !== 'operator') {
      throw new ApiError('forbidden');
    }
  });
}
