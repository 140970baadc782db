import { readdirSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { builtFile, ServerProcess } from '../../dev/simulation/ServerProcess';
import { APP_SETTING_NAMES } from '../../env.config';
import { settingsSchema } from '../../server/settings';
import { listen } from '../support/socket';
import { holdAcknowledgement, useDeployment } from './useDeployment';

const deployment = useDeployment();
const example = parseEnv(readFileSync('.env.example', 'utf8'));

async function failedStart(settings) {
  const server = new ServerProcess(settings);
  deployment.servers.push(server);
  await expect(server.ready).rejects.toThrow();
  expect(await server.exitCode).toBe(1);
  return server.output;
}

const settingsNamedIn = output =>
  output.slice(1).map(line => line.trim().split(' ')[0]);

it('builds from the server and core alone', () => {
  const sources = readdirSync(builtFile(''))
    .filter(name => name.endsWith('.map'))
    .flatMap(name => JSON.parse(readFileSync(builtFile(name), 'utf8')).sources);
  expect(sources).toContain('../main.ts');
  // A package that the server does not declare would be bundled, and so show up here.
  expect(
    sources.filter(path => /^\.\.\/\.\.\/(?!core\/)|node_modules/.test(path)),
  ).toEqual([]);
});

describe('starting', () => {
  it.each([
    ['no settings', {}],
    ['.env.example', example],
  ])('names every missing setting, given %s', async (_, settings) => {
    expect(settingsNamedIn(await failedStart(settings))).toEqual([
      'DATABASE_URL',
      'ROAD_DATA',
      'MQTT_URL',
      'HYPERSWITCH_URL',
      'HYPERSWITCH_API_KEY',
      'HYPERSWITCH_PROFILE_ID',
      'SMTP_URL',
      'MAIL_FROM',
    ]);
  });

  it('names every wrong setting, but not its value', async () => {
    const wrong = {
      ROAD_DATA: '/hush.osm',
      MQTT_URL: 'ftp://liftlane:hush@127.0.0.1',
      HYPERSWITCH_API_KEY: 'hush hush',
      MINIMUM_CHARGES: 'hush',
      PORT: 'hush',
      TRUSTED_PROXIES: 'hush',
    };
    const output = await failedStart({ ...deployment.settings, ...wrong });
    expect(settingsNamedIn(output)).toEqual(Object.keys(wrong));
    expect(output.join()).not.toContain('hush');
  });

  it('logs why it cannot use its database', async () => {
    const { settings } = deployment;
    const output = await failedStart({
      ...settings,
      DATABASE_URL: settings.DATABASE_URL.replace('scratch', 'missing'),
    });
    expect(JSON.parse(output.at(-1))).toMatchObject({
      msg: 'could not start',
      err: { code: '3D000' },
    });
  });

  it('has every setting in .env.example', () => {
    expect(Object.keys(example).sort()).toEqual(
      [
        ...Object.keys(settingsSchema.shape),
        ...APP_SETTING_NAMES,
        'CHROMIUM',
      ].sort(),
    );
  });
});

describe('stopping', () => {
  it('lets a scan in flight finish', async () => {
    const server = await deployment.startServer();
    const { garage, driver } = await deployment.parked(server);
    const lifted = holdAcknowledgement(garage.exit.relay);
    const scan = driver.exit(garage);
    await lifted;

    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => server.output.join()).toContain('shutting down');
    garage.exit.relay.resume();

    expect((await scan).session.leftAt).not.toBeNull();
    expect(await exitCode).toBe(0);
  });

  it('does not wait for a phone that keeps its socket open', async () => {
    const server = await deployment.startServer();
    const { driver } = await deployment.parked(server);
    await listen(server.url, driver.accessToken);
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
