import { Platform } from 'react-native';
import type { AppSettings } from '../Device';

type BuildSettings = Omit<AppSettings, 'apiUrl'> & { apiUrl?: string };

/** Only a debug build can lack an address: babel.config.js stops a release build that has none. */
export function completeSettings(settings: BuildSettings): AppSettings {
  // 10.0.2.2 is the Android emulator's name for the computer that it runs on.
  const devHost = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  const apiUrl = settings.apiUrl ?? `http://${devHost}:4000`;
  return { ...settings, apiUrl: apiUrl.replace(/\/+$/, '') };
}
