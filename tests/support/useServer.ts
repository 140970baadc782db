import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from './testServer';

/** Gives a Vitest file a server for all its tests. */
export function useServer(parts = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(parts));
  });
  afterEach(() => {
    Object.assign(server.payments, { mode: 'approve', minimumCents: 0 });
  });
  afterAll(() => server.stop());
  return server;
}

/** The error that a call was refused with. */
export function refusal(call) {
  return call.then(
    reply =>
      Promise.reject(
        new Error(`Expected a refusal, but got ${JSON.stringify(reply)}`),
      ),
    ({ status, code, message, fields }) => ({ status, code, message, fields }),
  );
}

export async function refusalCode(call) {
  return (await refusal(call)).code;
}
