import { Linking, Platform } from 'react-native';
import {
  fill,
  fireEvent,
  fromNativeView,
  moveAppTo,
  openApp,
  screen,
  see,
  tap,
  waitFor,
} from './support/phone';
import { useServerProcess } from './support/useServerProcess';

const server = useServerProcess({ hasDemoRoads: true });
const listedNames = () =>
  screen.queryAllByTestId('garage-name').map(name => name.props.children);
const BY_NAME = ['Across the River', 'Café Court', 'Wells Corner'];
const BY_ROAD = ['Wells Corner', 'Café Court', 'Across the River'];

let driver;
beforeAll(async () => {
  // The first is nearest in a straight line, but the bridge is far away.
  await server.newGarage({
    name: 'Across the River',
    lat: 41.8892,
    lon: -87.6312,
    hours: [],
  });
  await server.newGarage({ name: 'Café Court', lat: 41.8808, lon: -87.6312 });
  await server.newGarage({ name: 'Wells Corner', lat: 41.8845, lon: -87.6338 });
  driver = await server.newDriver();
  await waitFor(async () => {
    const { items } = await driver.get('/garages?lat=41.8866&lon=-87.6303');
    expect(items.map(({ route }) => route.estimated)).toEqual([
      false,
      false,
      false,
    ]);
  });
});

test('sorts garages by driving distance, each with whether it is open', async () => {
  await openApp(server, driver);

  await waitFor(() => expect(listedNames()).toEqual(BY_ROAD));
  expect(
    screen.getAllByText(/^(Open now|Closed)$/).map(pill => pill.props.children),
  ).toEqual(['Open now', 'Open now', 'Closed']);
});

test('sorts by name under a settings banner when location is denied', async () => {
  const { device } = await openApp(server, driver, {
    granted: { location: 'blocked' },
  });

  await tap('Open Settings');

  await waitFor(() => expect(listedNames()).toEqual(BY_NAME));
  expect(device.permissions.openSettings).toHaveBeenCalled();
});

test('sorts by distance once location is granted in Settings', async () => {
  const { device } = await openApp(server, driver, {
    granted: { location: 'blocked' },
  });
  await see(/Location is off/);

  moveAppTo('background');
  device.permissionStates.location = 'granted';
  moveAppTo('active');

  await waitFor(() => expect(listedNames()).toEqual(BY_ROAD));
});

test('shows the list while the fix is still on its way', async () => {
  await openApp(server, driver, { locate: () => new Promise(() => {}) });

  await waitFor(() => expect(listedNames()).toEqual(BY_NAME));
});

test('finds a garage whatever the case and accents', async () => {
  await openApp(server, driver);

  await fill({ 'Search by name or city': ' CAFE' });

  await waitFor(() => expect(listedNames()).toEqual(['Café Court']));
});

test('leaves the map alone while the driver types', async () => {
  const { device } = await openApp(server, driver);
  await waitFor(() => expect(listedNames()).toEqual(BY_ROAD));
  device.Map.mockClear();

  for (const typed of ['w', 'we', 'wel']) {
    fireEvent.changeText(
      screen.getByLabelText('Search by name or city'),
      typed,
    );
  }

  expect(device.Map).not.toHaveBeenCalled();
});

test('prices the chosen stay, with tax, at every garage', async () => {
  await openApp(server, driver);

  await tap('2 h', 'radio');

  expect(await screen.findAllByText('$9.90 total for 2 h')).toHaveLength(3);
});

test('puts a tapped pin’s garage first', async () => {
  await openApp(server, driver);
  await waitFor(() => expect(listedNames()).toEqual(BY_ROAD));

  await fromNativeView(
    'map',
    'onPinPress',
    screen.getByTestId('map').props.pins[2].id,
  );

  expect(listedNames()[0]).toBe('Across the River');
});

test('hands Directions to this platform’s maps app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue();
  await openApp(server, driver, { Map: null });

  await tap('Wells Corner');
  await tap('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=41.8845,-87.6338&dirflg=d',
      android: 'geo:41.8845,-87.6338?q=41.8845,-87.6338',
    }),
  );
});
