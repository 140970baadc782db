import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export interface Mosquitto {
  /** What a server takes as `MQTT_URL`. */
  serverUrl: string;
  relayUrl(controllerId: string): string;
  /** Kills the broker. */
  stop(): Promise<void>;
  /** Brings the broker back on the same port, killing it first if it runs. */
  restart(): Promise<void>;
  /** Stops the broker for good and deletes its files. */
  close(): Promise<void>;
}

const SERVER_USER = 'liftlane';
const PASSWORD = 'simulated-broker-password';
const ACL_FILE = fileURLToPath(
  new URL('../../server/gates/shelly/mosquitto.acl', import.meta.url),
);

/** Runs a real broker on loopback, with production's permissions and an account for each relay. */
export async function startMosquitto(
  controllerIds: string[],
): Promise<Mosquitto> {
  const folder = await mkdtemp(join(tmpdir(), 'liftlane-mosquitto-'));
  const port = await findFreePort();
  const configFile = await writeConfig(folder, port, [
    SERVER_USER,
    ...controllerIds,
  ]);
  let broker = await launch(configFile);

  const urlFor = (user: string): string =>
    `mqtt://${user}:${PASSWORD}@127.0.0.1:${port}`;

  async function stop(): Promise<void> {
    if (broker.kill('SIGKILL')) {
      await once(broker, 'exit');
    }
  }

  return {
    serverUrl: urlFor(SERVER_USER),
    relayUrl: urlFor,
    stop,
    async restart() {
      await stop();
      broker = await launch(configFile);
    },
    async close() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function writeConfig(
  folder: string,
  port: number,
  users: string[],
): Promise<string> {
  const passwordFile = join(folder, 'passwords');
  const accounts = users.map(user => `${user}:${PASSWORD}\n`);
  await writeFile(passwordFile, accounts, { mode: 0o600 });
  await promisify(execFile)('mosquitto_passwd', ['-U', passwordFile]);

  const configFile = join(folder, 'mosquitto.conf');
  const settings = [
    // Started by root, Mosquitto would become a user that cannot read these files.
    `user ${userInfo().username}`,
    `listener ${port} 127.0.0.1`,
    `password_file ${passwordFile}`,
    `acl_file ${ACL_FILE}`,
    'set_tcp_nodelay true',
    'connection_messages false',
  ];
  await writeFile(configFile, `${settings.join('\n')}\n`);
  return configFile;
}

function launch(configFile: string): Promise<ChildProcess> {
  const broker = spawn('mosquitto', ['-c', configFile], {
    // Debian installs it outside an ordinary user's PATH.
    env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  return new Promise((resolve, reject) => {
    let output = '';
    broker.stderr.on('data', chunk => {
      output += chunk;
      if (/mosquitto version \S+ running/.test(output)) {
        resolve(broker);
      }
    });
    broker.on('error', reject);
    broker.on('close', () => reject(new Error(`Mosquitto quit:\n${output}`)));
  });
}
