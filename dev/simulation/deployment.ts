import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type pg from 'pg';
import { createPool } from '../../server/database/connect';
import { createLogger } from '../../server/http/logger';
import { createScratchDatabase } from '../database';
import { writeDemoRoads } from '../demo/city/roadData';
import {
  type HyperswitchSimulator,
  startHyperswitch,
} from '../simulators/hyperswitch';
import { startMosquitto } from '../simulators/mosquitto';
import { ShellyRelay } from '../simulators/shellyRelay';
import { type SmtpInbox, startSmtpInbox } from '../simulators/smtp';
import { builtFile, ServerProcess, type Settings } from './ServerProcess';

export interface Deployment {
  settings: Settings;
  db: pg.Pool;
  hyperswitch: HyperswitchSimulator;
  inbox: SmtpInbox;
  /** Every server that was started, those that have ended too. */
  servers: ServerProcess[];
  relays: ShellyRelay[];
  startServer(changedSettings?: Settings): Promise<ServerProcess>;
  /** Brings one more relay online. */
  addRelay(): Promise<ShellyRelay>;
  /** Runs the compiled command, and returns what it printed. */
  makeOperator(email: string): Promise<string>;
  /** Cuts every connection that the servers have to the database. */
  dropConnections(): Promise<void>;
  close(): Promise<void>;
}

/** What production servers need around them, on loopback: an empty database, a broker, a provider and a mail server. */
export async function startDeployment(maxRelays: number): Promise<Deployment> {
  const database = await createScratchDatabase();
  // One connection, so that `dropConnections` can tell it from the servers'.
  const db = createPool(
    { databaseUrl: database.url, log: createLogger('error') },
    1,
  );
  const relayId = (index: number): string => `relay-${index + 1}`;
  const broker = await startMosquitto(
    Array.from({ length: maxRelays }, (_, index) => relayId(index)),
  );
  const hyperswitch = await startHyperswitch();
  const inbox = await startSmtpInbox();
  const cacheDir = await mkdtemp(join(tmpdir(), 'liftlane-cache-'));

  const settings = {
    DATABASE_URL: database.url,
    ROAD_DATA: await writeDemoRoads(cacheDir),
    CACHE_DIR: cacheDir,
    MQTT_URL: broker.serverUrl,
    HYPERSWITCH_URL: hyperswitch.baseUrl,
    HYPERSWITCH_API_KEY: hyperswitch.apiKey,
    HYPERSWITCH_PROFILE_ID: hyperswitch.profileId,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Liftlane <receipts@example.com>',
    PORT: '0',
    METRICS_PORT: '0',
  };
  const servers: ServerProcess[] = [];
  const relays: ShellyRelay[] = [];

  return {
    settings,
    db,
    hyperswitch,
    inbox,
    servers,
    relays,

    async startServer(changedSettings) {
      const server = new ServerProcess({ ...settings, ...changedSettings });
      servers.push(server);
      await server.ready;
      return server;
    },

    async addRelay() {
      const id = relayId(relays.length);
      const relay = new ShellyRelay(id, broker.relayUrl(id));
      relays.push(relay);
      await relay.goOnline();
      return relay;
    },

    async makeOperator(email) {
      const { stdout } = await promisify(execFile)(
        process.execPath,
        [builtFile('makeOperator.js'), email],
        { env: { DATABASE_URL: database.url } },
      );
      return stdout;
    },

    async dropConnections() {
      await db.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
    },

    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await Promise.all(relays.map(relay => relay.goOffline()));
      await Promise.all([
        broker.close(),
        hyperswitch.close(),
        inbox.close(),
        db.end().then(database.drop),
        rm(cacheDir, { recursive: true }),
      ]);
    },
  };
}
