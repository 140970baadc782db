import * as matchers from '@testing-library/react-native/matchers';
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../../App';
import { PASSWORD } from '../../support/client';
import { startNetwork } from './network';
import { createTestDevice } from './testDevice';

export { fireEvent, screen, waitFor };

expect.extend({ ...matchers });
configure({ asyncUtilTimeout: 30_000 });
// A real server answers when it likes, so most updates come outside act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

let network;
afterEach(async () => {
  await cleanupAsync();
  network?.close();
  AppState.currentState = 'active';
});

export const see = async text => (await screen.findAllByText(text)).at(-1);
export const seeNo = text =>
  waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

/** The last match is the one on top, when a sheet is open. */
export async function tap(name, role = 'button') {
  fireEvent.press(
    (await screen.findAllByRole(role, { name, disabled: false })).at(-1),
  );
}

export const openTab = name => tap(name, 'tab');

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  }
}

/** Calls back from one of the device's native views. */
export async function fromNativeView(testID, callback, ...values) {
  const { props } = await screen.findByTestId(testID);
  act(() => void props[callback](...values));
}

export async function scan({ payload }) {
  await openTab('Scan');
  await fromNativeView('camera', 'onCode', payload);
}

export async function submitCard(cardNumber) {
  const { props } = await screen.findByTestId('hosted-page');
  const reply = await fetch(props.url, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber }),
    redirect: 'manual',
  });
  await fromNativeView(
    'hosted-page',
    'shouldLoad',
    reply.headers.get('location'),
  );
}

export function moveAppTo(state) {
  AppState.currentState = state;
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener(state)),
  );
}

export async function signIn({ email }, password = PASSWORD) {
  await tap('Sign in');
  await fill({ Email: email, Password: password });
  await tap('Sign in');
  await see('How long will you stay?');
}

/** Starts the app on a new phone, and signs `user` in if there is one. */
export async function openApp(
  server,
  user?,
  { isOnline = true, carriesSockets = true, ...deviceOverrides } = {},
) {
  network = Object.assign(await startNetwork(server.url), {
    isUp: isOnline,
    carriesSockets,
  });
  const device = createTestDevice(deviceOverrides);
  const launch = () =>
    render(
      <SafeAreaProvider initialMetrics={METRICS}>
        <App
          device={device}
          settings={{ apiUrl: network.url, version: '1.2.3' }}
        />
      </SafeAreaProvider>,
    );

  launch();
  if (user) {
    await signIn(user);
  }
  return {
    device,
    network,
    async restart() {
      screen.unmount();
      // The old app's store lives on, and must not reach the server.
      network.close();
      await network.open();
      launch();
    },
  };
}
