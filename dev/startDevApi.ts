import { fileURLToPath } from 'node:url';
import { TIMEOUTS } from '../server/context';
import { createLogger } from '../server/http/logger';
import { startRouter } from '../server/routing/startRouter';
import { readSettings, settingsSchema } from '../server/settings';
import { startSlowWorkers } from '../server/slowWork/startSlowWorkers';
import { buildDevServer, DEV_RATE_LIMITS } from './buildDevServer';
import { DATABASE_URL, ensureDatabase } from './database';
import { writeDemoRoads } from './demo/city/roadData';
import { DEMO_LOGINS } from './demo/logins';
import { seedOnce } from './demo/seed';

export const CACHE_DIR = fileURLToPath(new URL('../.cache', import.meta.url));

/** Returns the API's address. It runs until the process ends, and a failure to start ends that with one message. */
export async function startDevApi(): Promise<URL> {
  const settings = readSettings(
    settingsSchema
      .pick({ HOST: true, PORT: true, ROAD_DATA: true })
      .partial({ ROAD_DATA: true }),
  );
  try {
    await ensureDatabase(DATABASE_URL);
    const slowWorkers = startSlowWorkers();
    const roadData = settings.ROAD_DATA ?? (await writeDemoRoads(CACHE_DIR));
    const server = await buildDevServer({
      databaseUrl: DATABASE_URL,
      router: await startRouter({
        roadData,
        cacheDir: CACHE_DIR,
        log: createLogger('info'),
      }),
      runSlowTask: slowWorkers.run,
      timeouts: TIMEOUTS,
      rateLimits: DEV_RATE_LIMITS,
      log: createLogger('warn'),
    });
    await seedOnce(server);
    const url = new URL(
      await server.api.listen({ host: settings.HOST, port: settings.PORT }),
    );
    url.hostname = settings.HOST;
    return url;
  } catch (error) {
    console.error(`\n${(error as Error).message}\n`);
    process.exit(1);
  }
}

export function printWelcome(api: URL, previewUrl?: string): void {
  const { drivers, operators } = DEMO_LOGINS;
  const lines = [
    previewUrl && `App preview   ${previewUrl}`,
    `API           ${api.origin} (reference at /docs, gate codes at /dev/codes)`,
    `Drivers       ${drivers[0].email} (ready to park), ${drivers[1].email} (new)`,
    `Operators     ${operators.map(({ email }) => email).join(', ')}`,
    `Password      ${drivers[0].password}`,
    'Phone app     npm run ios, or npm run android, in another terminal (see docs/phone.md)',
  ];
  console.log(
    [
      '\nLiftlane is running. Ctrl-C stops it.\n',
      ...lines.filter(Boolean),
      '',
    ].join('\n  '),
  );
}
