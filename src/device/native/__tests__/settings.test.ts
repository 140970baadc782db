import { Platform } from 'react-native';
import { completeSettings } from '../settings';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'http://localhost:4000'],
  ['android', 'http://10.0.2.2:4000'],
])('finds the dev server from %s when no address is set', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(completeSettings({ version: '1.0.0' }).apiUrl).toBe(expected);
});

test("drops the address's trailing slash", () => {
  const settings = completeSettings({
    version: '1.0.0',
    apiUrl: 'https://api.example.com/',
  });

  expect(settings.apiUrl).toBe('https://api.example.com');
});
