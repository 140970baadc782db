import { TIMEOUTS } from '../../server/context';
import { APPROVED_CARD } from '../support/client';
import {
  fill,
  fromNativeView,
  openApp,
  scan,
  screen,
  see,
  submitCard,
  tap,
} from './support/phone';
import { useServerProcess } from './support/useServerProcess';

const server = useServerProcess({ timeouts: TIMEOUTS });
let garage;
beforeEach(async () => {
  garage = await server.newGarage();
});

async function checkIn() {
  await scan(garage.entry);
  await tap('Continue');
  await tap('Open the gate');
}

test('asks a new account for a vehicle, and starts no session', async () => {
  const user = await server.newUser();
  await openApp(server, user);

  await scan(garage.entry);

  await see('Add a vehicle to check in');
  expect((await user.get('/sessions/active')).session).toBeNull();
});

test('starts the timer once the gate acknowledges', async () => {
  const driver = await server.newDriver();
  await openApp(server, driver);

  await checkIn();

  expect(await screen.findByTestId('session-card')).toHaveTextContent(
    /Harbor Deck.*ABC123.*0:00:\d\d/,
  );
  expect(await driver.activeSession()).toMatchObject({ status: 'active' });
});

test('points to the intercom when the gate never acknowledges', async () => {
  const driver = await server.newDriver();
  await garage.entry.set({ mode: 'silent' });
  await openApp(server, driver);

  await checkIn();

  await see('Gate opening…');
  await see('Gate did not respond – press the help intercom');
  expect(await driver.activeSession()).toMatchObject({
    status: 'pending_entry',
  });
});

test('refuses a code with a tampered signature', async () => {
  await openApp(server, await server.newDriver());

  await scan({ payload: `${garage.entry.payload.slice(0, -6)}AAAAAA` });

  expect(await see('This code is not a participating gate')).toBeVisible();
});

test('opens on a retry after the gate failed', async () => {
  await garage.entry.set({ mode: 'fail' });
  await openApp(server, await server.newDriver());
  await checkIn();
  await see(/The gate could not open/);

  await garage.entry.set({ mode: 'ack' });
  await tap('Try again');

  await screen.findByTestId('session-card');
  expect(await garage.entry.openings()).toBe(1);
});

test('finishes by polling when the socket is down and the gate answers late', async () => {
  await garage.entry.set({ mode: 'late' });
  await openApp(server, await server.newDriver(), { carriesSockets: false });

  await checkIn();

  expect(await screen.findByTestId('session-card')).toHaveTextContent(/Parked/);
});

test('lets a new driver add a vehicle and a card without scanning again', async () => {
  await openApp(server, await server.newUser());
  await scan(garage.entry);

  await tap('Add a vehicle');
  await fill({ Plate: 'b-mw 12.34', Region: 'Berlin' });
  await tap('Save');
  await tap('Continue');
  await tap('Add a card');
  await submitCard(APPROVED_CARD);
  await tap('Open the gate');

  expect(await screen.findByTestId('session-card')).toHaveTextContent(
    /BMW1234/,
  );
});

test('preselects the vehicle that was used last', async () => {
  const { driver } = await server.finished();
  await driver.post('/vehicles', { plate: 'NEWER1', region: 'IL' });
  await openApp(server, driver);

  await scan(garage.entry);

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    /ABC123/,
  );
});

test('makes one request for thirty camera callbacks', async () => {
  const { network } = await openApp(server, await server.newDriver());
  await scan({ payload: 'not ours' });

  for (let frame = 1; frame < 30; frame++) {
    await fromNativeView('camera', 'onCode', 'not ours');
  }

  await see('This code is not a participating gate');
  expect(network.count('POST /scan/preview')).toBe(1);
});

test('gives the exit hint for an entry code during a stay', async () => {
  const stay = await server.parked();
  await openApp(server, stay.driver);

  await scan(stay.garage.entry);

  expect(await see(/Scan the code at the exit to leave/)).toBeVisible();
});
