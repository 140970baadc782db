import type { Context, ServerParts } from './context';
import { createPool, openDatabase } from './database/connect';
import { migrate } from './database/migrate';
import { createCatalog, watchCatalog } from './garages/catalog';
import { type Api, createApi } from './http/api';
import { createMetrics } from './http/metrics';
import { createThrottles } from './http/throttles';
import { startJobs } from './jobs/startJobs';
import { listenForUnawaitedAcks } from './parking/commands';
import { attachSockets } from './realtime/sockets';
import { addRoutes } from './routes';

export interface Server {
  /** Not listening yet. Closing it lets requests in flight finish, and then stops everything else. */
  api: Api;
  context: Context;
}

const REQUEST_CONNECTIONS = 10;

export async function buildServer(parts: ServerParts): Promise<Server> {
  await migrate(parts);

  const pool = createPool(parts, REQUEST_CONNECTIONS);
  const db = openDatabase(pool);
  const metrics = createMetrics();
  const api = await createApi(parts, metrics);
  const context: Context = {
    ...parts,
    db,
    metrics,
    catalog: createCatalog(db, parts.router),
    sockets: attachSockets(api, db, parts),
    throttles: createThrottles(pool, parts.rateLimits),
  };

  addRoutes(api, context);
  listenForUnawaitedAcks(context);
  const jobs = await startJobs(context);
  const stopWatching = watchCatalog(context.catalog, parts.log);

  api.addHook('onClose', async () => {
    stopWatching();
    await jobs.stop();
    await db.destroy();
  });
  return { api, context };
}
