import { buildServer, type Server } from '../server/buildServer';
import type { ServerParts } from '../server/context';
import { RATE_LIMITS, type RateLimits } from '../server/http/throttles';
import { codeRoutes } from './codesPage';
import { controlRoutes } from './controlRoutes';
import { cardPageRoutes } from './standIns/cardPage';
import {
  createStandIns,
  restoreStandIns,
  type StandIns,
} from './standIns/standIns';

export type DevServer = Server & StandIns;

const UNLIMITED = 1_000_000_000;

/** Only wrong passwords are throttled. */
export const DEV_RATE_LIMITS: RateLimits = {
  ...RATE_LIMITS,
  userRequestsPerMinute: UNLIMITED,
  visitorRequestsPerMinute: UNLIMITED,
  codesPerHour: UNLIMITED,
};

/** The real server, with stand-ins handed in and the `/dev` calls added. */
export async function buildDevServer(
  parts: Omit<ServerParts, keyof StandIns | 'trustedProxies'>,
): Promise<DevServer> {
  const standIns = createStandIns(parts.timeouts);
  const server = await buildServer({
    ...parts,
    ...standIns,
    trustedProxies: [],
  });
  await restoreStandIns(standIns, server.context.db);
  controlRoutes(server, standIns);
  codeRoutes(server);
  cardPageRoutes(server.api, standIns.payments);
  return { ...server, ...standIns };
}
