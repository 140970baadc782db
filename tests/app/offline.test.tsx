import {
  moveAppTo,
  openApp,
  openTab,
  scan,
  screen,
  see,
  signIn,
  tap,
  waitFor,
} from './support/phone';
import { useServerProcess } from './support/useServerProcess';

const server = useServerProcess();
const savedText = device => [...device.stored.values()].join();

/** Parked for 95 minutes by the server's clock, which runs well ahead of this phone's. */
async function openParked(phone = {}) {
  const stay = await server.parked();
  const app = await openApp(server, stay.driver, phone);
  await waitFor(() =>
    expect(savedText(app.device)).toMatch(/activeSession.*history/),
  );
  return { ...stay, ...app };
}

test('shows the cached session, its elapsed time and "Offline" after a restart', async () => {
  const { network, restart } = await openParked();

  network.goDown();
  await restart();

  await waitFor(() =>
    expect(screen.getByTestId('session-card')).toHaveTextContent(
      /1:3[45]:\d\d.*Offline.*\+1 312 555 0142/,
    ),
  );
});

test('keeps History through a restart with no network', async () => {
  const { network, restart } = await openParked();
  network.goDown();
  await restart();

  await openTab('History');

  expect(
    await screen.findByRole('button', { name: 'Harbor Deck' }),
  ).toBeVisible();
});

test('stops scanning while offline, and starts again by itself', async () => {
  const { network } = await openParked();
  await openTab('Scan');
  network.goDown();
  await see('Connect to the internet to open the gate');
  expect(screen.queryByTestId('camera')).toBeNull();

  network.isUp = true;

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('scans from a cold start while every other request hangs', async () => {
  const { network, restart, garage } = await openParked();
  network.fate = call => call !== 'POST /scan/preview' && 'stall';
  await restart();
  await screen.findByTestId('session-card');

  await scan(garage.exit);

  expect(await see('Pay $9.90 and leave')).toBeVisible();
});

test('shows the next person nothing of the last', async () => {
  const { network } = await openParked();
  await openTab('Profile');
  await tap('Sign out');
  await tap('Sign out');
  network.fate = call => call.startsWith('GET') && 'stall';

  await signIn(await server.newUser());

  expect(screen.queryByText(/ABC123/)).toBeNull();
});

test('wipes the keychain and the cache on sign-out', async () => {
  const { device } = await openParked();

  await openTab('Profile');
  await tap('Sign out');
  await tap('Sign out');

  await waitFor(() =>
    expect(savedText(device)).not.toMatch(/ABC123|Dana|41\.88/),
  );
  expect(await device.keychain.read()).toBeNull();
});

describe('an expired access token', () => {
  async function restartWithExpiredToken(refreshFate?) {
    const app = await openParked();
    const { accessToken } = await app.device.keychain.read();
    app.network.fate = (call, { authorization = '' }) =>
      call === 'POST /auth/refresh'
        ? refreshFate
        : authorization.endsWith(accessToken) && 'spoil_token';
    await app.restart();
    return app;
  }

  test('is refreshed once for all the requests that it fails', async () => {
    const { network, garage } = await restartWithExpiredToken();

    await scan(garage.exit);

    await see('Payment summary');
    expect(network.count('POST /auth/refresh')).toBe(1);
  });

  test('leaves the driver signed in when the refresh is lost', async () => {
    const { network } = await restartWithExpiredToken('lose_request');

    await waitFor(() =>
      expect(network.count('POST /auth/refresh')).toBeGreaterThan(1),
    );

    expect(screen.getByTestId('session-card')).toBeVisible();
  });

  test('signs the driver out when the server refuses the refresh', async () => {
    const { device } = await openParked();

    await server.visitor.post('/auth/logout', await device.keychain.read());

    expect(await see('Create an account')).toBeVisible();
  });
});

describe('the camera', () => {
  test.each([
    ['in the background', () => moveAppTo('background')],
    ['on another tab', () => openTab('History')],
  ])('is off %s', async (_where, leave) => {
    await openParked();
    await openTab('Scan');
    await screen.findByTestId('camera');

    await leave();

    expect(
      screen.queryByTestId('camera', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('gives way to the session and a way to Settings when denied', async () => {
    await openParked({ granted: { camera: 'blocked' } });

    await openTab('Scan');

    await see('Open Settings');
    expect(screen.getByTestId('session-card')).toBeVisible();
  });
});
