import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { DEMO_GARAGES } from '../../dev/demo/city/garages';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { actorsAt, PASSWORD } from '../support/client';
import { refusalCode } from '../support/useServer';
import { useDeployment } from './useDeployment';

const deployment = useDeployment();
let server, visitor, newUser;

beforeAll(async () => {
  server = await deployment.startServer({ LOG_LEVEL: 'debug' });
  ({ visitor, newUser } = actorsAt(server.url));
});

async function emailedCode(user) {
  await expect.poll(() => deployment.mailTo(user)).toHaveLength(1);
  return /^Subject: (\d{6})/m.exec(deployment.mailTo(user)[0])[1];
}

it('is healthy once it is ready', async () => {
  expect(await visitor.get('/health')).toEqual({ status: 'ok' });
});

it('lets a driver in, charges them and lets them out', async () => {
  const { garage, driver, session } = await deployment.parked(server);
  await driver.exit(garage);
  expect(deployment.chargesFor(session)).toEqual([550]);
  expect(garage.entry.relay.openings).toHaveLength(1);
  expect(garage.exit.relay.openings).toHaveLength(1);
});

it('routes over the road data', async () => {
  const { id, operator } = await deployment.newGarage(server);
  const [here, there] = DEMO_GARAGES;
  await operator.patch(`/admin/garages/${id}`, there);
  await expect
    .poll(
      () => operator.get(`/garages/${id}?lat=${here.lat}&lon=${here.lon}`),
      { interval: 100 },
    )
    .toMatchObject({ route: { estimated: false } });
});

describe('its worker processes', () => {
  it('print a sign', async () => {
    const { entry, operator } = await deployment.newGarage(server);
    const sign = await operator.get(`/admin/gates/${entry.id}/sign.pdf`);
    expect(sign.toString('latin1', 0, 5)).toBe('%PDF-');
  });

  it('resize a photo', async () => {
    const { id, operator } = await deployment.newGarage(server);
    const create = {
      width: 2000,
      height: 1000,
      channels: 3,
      background: 'red',
    };
    const form = new FormData();
    form.set('photo', new Blob([await sharp({ create }).png().toBuffer()]));
    const { photos } = await operator.post(`/admin/garages/${id}/photos`, form);
    const stored = await (await fetch(photos[0])).arrayBuffer();
    expect(await sharp(stored).metadata()).toMatchObject({ width: 1600 });
  });
});

describe('mail', () => {
  it('carries a code that resets the password', async () => {
    const { email } = await newUser();
    await visitor.post('/auth/forgot-password', { email });
    const { user } = await visitor.post('/auth/reset-password', {
      email,
      code: await emailedCode({ email }),
      password: 'purple ladder over river',
    });
    expect(user.email).toBe(email);
  });

  it('carries a receipt with its invoice', async () => {
    const { garage, driver } = await deployment.parked(server);
    await driver.post('/me/email/code', {});
    await driver.post('/me/email/confirm', { code: await emailedCode(driver) });
    await driver.exit(garage);
    await expect.poll(() => deployment.mailTo(driver)).toHaveLength(2);
    const receipt = deployment.mailTo(driver)[1];
    expect(receipt).toContain('From: Liftlane <receipts@example.com>');
    expect(receipt).toContain(btoa('%PDF-1'));
  });
});

describe('metrics', () => {
  it('count the gates’ answers', async () => {
    await deployment.parked(server);
    const reply = await fetch(`${server.metricsUrl}/metrics`);
    expect(await reply.text()).toMatch(
      /^liftlane_gate_commands_total\{answer="acked"\} [1-9]/m,
    );
  });

  it('are not on the public port', async () => {
    expect(await refusalCode(visitor.get('/metrics'))).toBe('not_found');
  });
});

describe('the OpenAPI page', () => {
  it.each(['/docs', '/docs/static/swagger-ui-bundle.js'])(
    'serves %s',
    async path => {
      expect((await visitor.send('GET', path)).status).toBe(200);
    },
  );

  it('lists the API and no dev call', async () => {
    const paths = Object.keys((await visitor.get('/docs/json')).paths);
    expect(paths).toContain('/scan/exit');
    expect(paths.filter(path => path.startsWith('/dev'))).toEqual([]);
  });
});

it('has no dev calls', async () => {
  expect(await refusalCode(visitor.get('/dev/logins'))).toBe('not_found');
});

it('has no test logins', async () => {
  expect(
    await refusalCode(visitor.post('/auth/login', DEMO_LOGINS.operators[0])),
  ).toBe('invalid_credentials');
});

it('tells browsers to keep to HTTPS for a year', async () => {
  const { headers } = await visitor.request('GET', '/auth/delete-account');
  expect(headers.get('strict-transport-security')).toContain(
    'max-age=31536000',
  );
});

it('links to HTTPS when its proxy was reached that way', async () => {
  const { accessToken } = await newUser();
  const reply = await fetch(`${server.url}/payment-methods/setup`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'x-forwarded-proto': 'https',
      'x-forwarded-host': 'api.example.com',
    },
  });
  expect((await reply.json()).returnUrl).toBe(
    'https://api.example.com/auth/card-return',
  );
});

describe('make-operator', () => {
  it('promotes a user who is signed in', async () => {
    const user = await newUser();
    await user.get('/me');
    await deployment.makeOperator(user.email.toUpperCase());
    expect(await user.get('/admin/garages')).toMatchObject({ items: [] });
  });

  it('fails for an email that nobody has', async () => {
    await expect(
      deployment.makeOperator('nobody@example.com'),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Register in the app first'),
    });
  });
});

describe('the log', () => {
  let driver, garage;

  beforeAll(async () => {
    ({ driver, garage } = await deployment.parked(server));
    await driver.exit(garage);
    await driver.get(`/garages/${garage.id}?lat=41.8765432&lon=-87.6123456`);
    await vi.waitUntil(
      () => server.output.join().includes(`"/garages/${garage.id}`),
      20_000,
    );
  });

  it('is one JSON object a line', () => {
    for (const line of server.output) {
      expect(JSON.parse(line)).toHaveProperty('level');
    }
  });

  it('holds no secret, email or position', () => {
    const { MQTT_URL, SMTP_URL, HYPERSWITCH_API_KEY } = deployment.settings;
    const log = server.output.join('\n');
    const secrets = [
      new URL(MQTT_URL).password,
      new URL(SMTP_URL).password,
      HYPERSWITCH_API_KEY,
      'postgres://',
      PASSWORD,
      '$argon2',
      driver.accessToken,
      driver.refreshToken,
      driver.email,
      garage.exit.payload,
      '41.8765432',
      '87.6123456',
    ];
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });
});
