import closeWithGrace from 'close-with-grace';
import { buildServer } from './buildServer';
import { TIMEOUTS } from './context';
import { connectShellyGates } from './gates/shelly/connectShellyGates';
import { createLogger } from './http/logger';
import { serveMetrics } from './http/metrics';
import { RATE_LIMITS } from './http/throttles';
import { createSmtpMailer } from './mail/smtpMailer';
import { createHyperswitchGateway } from './payments/hyperswitch/createHyperswitchGateway';
import { startRouter } from './routing/startRouter';
import { readSettings, settingsSchema } from './settings';
import { startSlowWorkers } from './slowWork/startSlowWorkers';

// Longer than the slowest scan: a sensor, a charge and a gate that each use up their time.
const SHUTDOWN_MS = 30_000;

const settings = readSettings(settingsSchema);
const log = createLogger(settings.LOG_LEVEL);

const slowWorkers = startSlowWorkers();

async function failToStart(err: Error): Promise<void> {
  log.fatal({ err }, 'could not start');
  await slowWorkers.close();
  process.exit(1);
}
process.on('uncaughtException', failToStart);

const router = await startRouter({
  roadData: settings.ROAD_DATA,
  cacheDir: settings.CACHE_DIR,
  log,
});
const gates = await connectShellyGates({ brokerUrl: settings.MQTT_URL, log });
const payments = createHyperswitchGateway({
  baseUrl: settings.HYPERSWITCH_URL,
  apiKey: settings.HYPERSWITCH_API_KEY,
  profileId: settings.HYPERSWITCH_PROFILE_ID,
  minimumCharges: settings.MINIMUM_CHARGES,
  log,
});

const { api, context } = await buildServer({
  databaseUrl: settings.DATABASE_URL,
  payments,
  gates,
  router,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  runSlowTask: slowWorkers.run,
  clock: { now: () => new Date() },
  timeouts: TIMEOUTS,
  rateLimits: RATE_LIMITS,
  trustedProxies: settings.TRUSTED_PROXIES,
  log,
});

const metricsServer = await serveMetrics(context.metrics, {
  host: settings.METRICS_HOST,
  port: settings.METRICS_PORT,
});
await api.listen({ host: settings.HOST, port: settings.PORT });

process.off('uncaughtException', failToStart);
closeWithGrace({ delay: SHUTDOWN_MS, logger: log }, async ({ err, signal }) => {
  log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
  // Otherwise the connection of a scan in flight would be kept alive after its reply, and hold us up.
  api.server.keepAliveTimeout = 1;
  await api.close();
  await Promise.all([
    metricsServer.close(),
    gates.close(),
    router.close(),
    slowWorkers.close(),
  ]);
});
log.info(
  { url: api.listeningOrigin, metricsUrl: metricsServer.listeningOrigin },
  'ready',
);
