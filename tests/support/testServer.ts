import { buildDevServer, DEV_RATE_LIMITS } from '../../dev/buildDevServer';
import { createScratchDatabase } from '../../dev/database';
import { createLogger } from '../../server/http/logger';
import { estimateRoute } from '../../server/routing/estimate';
import { slowTasks } from '../../server/slowWork/tasks';
import { actorsAt } from './client';

const straightLines = {
  setDestinations() {},
  from: origin => destination => estimateRoute(origin, destination),
  async close() {},
};

/** The real server on a database of its own, with stand-ins and short timeouts. */
export async function startTestServer(parts = {}) {
  const database = await createScratchDatabase();
  const server = await buildDevServer({
    databaseUrl: database.url,
    router: straightLines,
    runSlowTask: async (name, ...input) => slowTasks[name](...input),
    timeouts: { gateMs: 400, paymentMs: 400, sensorMs: 100 },
    rateLimits: DEV_RATE_LIMITS,
    log: createLogger('error'),
    ...parts,
  });
  const url = await server.api.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...server,
    ...actorsAt(url),
    chargesFor: session =>
      server.payments.charges
        .filter(charge => charge.sessionId === session.id)
        .map(charge => charge.amountCents),
    async stop() {
      await server.api.close();
      await server.context.router.close();
      await database.drop();
    },
  };
}
