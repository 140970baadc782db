import { View } from 'react-native';

/** A native view that a test finds by its id, to fire its events. */
const nativeView = testID =>
  jest.fn(props => <View testID={testID} {...props} />);

export function createTestDevice({ granted = {}, ...overrides } = {}) {
  const stored = new Map();
  const permissionStates = {
    camera: 'granted',
    location: 'granted',
    ...granted,
  };
  let tokens = null;

  return {
    stored,
    permissionStates,
    Scanner: nativeView('camera'),
    Map: nativeView('map'),
    HostedPage: nativeView('hosted-page'),
    PdfView: nativeView('pdf'),
    DateTimePicker: nativeView('picker'),
    keychain: {
      read: async () => tokens,
      write: async given => void (tokens = given),
      clear: async () => void (tokens = null),
    },
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async key => void stored.delete(key),
    },
    permissions: {
      check: async name => permissionStates[name],
      request: jest.fn(async name => permissionStates[name]),
      openSettings: jest.fn(),
    },
    files: {
      cache: async (name, content) => ({
        name,
        uri: `file:///${name}`,
        mimeType: content.type,
        text: await content.text(),
      }),
      clearCache: jest.fn(),
      share: jest.fn(async () => {}),
      save: jest.fn(async () => true),
    },
    region: { country: 'US', timezone: 'America/Chicago' },
    onNetworkChange: () => () => {},
    locate: async () => ({ lat: 41.8866, lon: -87.6303 }),
    pickPhotos: async () => [],
    ...overrides,
  };
}
