import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createPermissions } from '../permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

async function blockCameraAsAndroidDoes() {
  const permissions = createPermissions();
  jest.mocked(requestMultiple).mockResolvedValue({ camera: 'blocked' });
  jest.mocked(checkMultiple).mockResolvedValue({ camera: 'denied' });
  await permissions.request('camera');
  return permissions;
}

test('takes an approximate position as granted', async () => {
  jest
    .mocked(requestMultiple)
    .mockResolvedValue({ fine: 'blocked', coarse: 'granted' });

  expect(await createPermissions().request('location')).toBe('granted');
});

test('remembers a block that a later check does not report', async () => {
  const permissions = await blockCameraAsAndroidDoes();

  expect(await permissions.check('camera')).toBe('blocked');
});

test('sees a blocked permission that was granted later', async () => {
  const permissions = await blockCameraAsAndroidDoes();

  jest.mocked(checkMultiple).mockResolvedValue({ camera: 'granted' });

  expect(await permissions.check('camera')).toBe('granted');
});

test('can ask again after a visit to Settings', async () => {
  const permissions = await blockCameraAsAndroidDoes();

  await permissions.openSettings();

  expect(await permissions.check('camera')).toBe('askable');
});
