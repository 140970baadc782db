import { beforeAll, describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../server/http/throttles';
import { actorsAt, httpClient, PASSWORD, RATES } from '../support/client';
import { listen } from '../support/socket';
import { refusalCode } from '../support/useServer';
import { holdAcknowledgement, through, useDeployment } from './useDeployment';

const deployment = useDeployment();
let first, second;

beforeAll(async () => {
  [first, second] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});

const sessionOn = async (server, driver) =>
  (await through(server, driver).get('/sessions/active')).session;

const onBoth = (user, path, body) =>
  Promise.all(
    [first, second].map(server =>
      through(server, user).send('POST', path, body),
    ),
  );

it('both serve after migrating an empty database at the same time', async () => {
  const user = await actorsAt(first.url).newUser();
  expect((await through(second, user).get('/me')).id).toBe(user.id);
});

describe('a double tap that reaches both', () => {
  it('lifts the entry arm once', async () => {
    const { garage, driver } = await deployment.arriving(first);
    await onBoth(driver, '/scan/entry', {
      payload: garage.entry.payload,
      vehicleId: driver.vehicle.id,
    });
    expect(garage.entry.relay.openings).toHaveLength(1);
  });

  it('pays and leaves once', async () => {
    const { garage, driver, session } = await deployment.parked(first);
    const [one, other] = await onBoth(driver, '/scan/exit', {
      payload: garage.exit.payload,
    });
    expect(one.body.invoice.id).toBe(other.body.invoice.id);
    expect(deployment.chargesFor(session)).toEqual([550]);
    expect(garage.exit.relay.openings).toHaveLength(1);
  });
});

describe('a socket on the other server', () => {
  it('hears of a scan', async () => {
    const { garage, driver } = await deployment.arriving(first);
    const { events } = await listen(second.url, driver.accessToken);
    await driver.enter(garage);
    await expect
      .poll(() => events)
      .toContainEqual(
        expect.objectContaining({ name: 'session:update', status: 'active' }),
      );
  });

  it('ends at sign-out', async () => {
    const user = await actorsAt(first.url).newUser();
    const { socket } = await listen(second.url, user.accessToken);
    await user.post('/auth/logout', { refreshToken: user.refreshToken });
    await expect.poll(() => socket.connected).toBe(false);
  });
});

it('refuses a token as soon as the other server has signed it out', async () => {
  const user = await actorsAt(first.url).newUser();
  await through(second, user).get('/me');
  await user.post('/auth/logout', { refreshToken: user.refreshToken });
  expect(await refusalCode(through(second, user).get('/me'))).toBe(
    'unauthorized',
  );
});

it('counts wrong passwords across both', async () => {
  const { email } = await actorsAt(first.url).newUser();
  const signIn = (server, password) =>
    refusalCode(
      httpClient(server.url).post('/auth/login', { email, password }),
    );
  for (let guess = 0; guess < RATE_LIMITS.wrongPasswordsPerAddress; guess++) {
    await signIn(guess % 2 ? first : second, 'not my password');
  }
  expect(await signIn(first, PASSWORD)).toBe('too_many_requests');
});

it('counts a day’s reset codes across both', async () => {
  const ask = server =>
    httpClient(server.url).post('/auth/forgot-password', {
      email: 'ana@example.com',
    });
  for (const server of [first, second]) {
    for (let code = 0; code < RATE_LIMITS.codesPerHour; code++) {
      await ask(server);
    }
    // An hour passes.
    await deployment.db.query('update throttles set expire = expire - 3600000');
  }
  expect(await refusalCode(ask(first))).toBe('too_many_requests');
});

describe('an edit on the other server', () => {
  let garage, phone;
  const preview = () =>
    phone.post('/scan/preview', { payload: garage.entry.payload });
  const edit = change =>
    garage.operator.patch(`/admin/garages/${garage.id}`, change);

  beforeAll(async () => {
    garage = await deployment.newGarage(first);
    phone = await actorsAt(second.url).newUser();
  });

  it('shows in the list at once', async () => {
    await phone.get('/garages?q=Renamed');
    await edit({ name: 'Renamed Deck' });
    expect((await phone.get('/garages?q=Renamed')).items).toMatchObject([
      { id: garage.id },
    ]);
  });

  it('sets the rates at the gate at once', async () => {
    await preview();
    await edit({ rates: { ...RATES, dailyMaxCents: 4200 } });
    expect((await preview()).rates.dailyMaxCents).toBe(4200);
  });

  it('shuts a deactivated gate at once', async () => {
    await preview();
    await garage.operator.patch(`/admin/gates/${garage.entry.id}`, {
      active: false,
    });
    expect(await refusalCode(preview())).toBe('not_participating_gate');
  });
});

describe('an entry’s acknowledgement starts the stay', () => {
  const expectStayToStart = driver =>
    expect
      .poll(() => sessionOn(second, driver), { interval: 100 })
      .toMatchObject({ status: 'active' });

  it('when it comes after the scan has timed out', async () => {
    const { garage, driver } = await deployment.arriving(first);
    holdAcknowledgement(garage.entry.relay);
    expect(await refusalCode(driver.enter(garage))).toBe('gate_no_ack');
    garage.entry.relay.resume();
    await expectStayToStart(driver);
  });

  it('when the server that asked has been killed', async () => {
    const doomed = await deployment.startServer();
    const { garage, driver } = await deployment.arriving(doomed);
    const killed = holdAcknowledgement(garage.entry.relay).then(() =>
      doomed.stop('SIGKILL'),
    );
    await expect(driver.enter(garage)).rejects.toThrow('fetch failed');
    await killed;
    garage.entry.relay.resume();
    await expectStayToStart(driver);
  });
});
