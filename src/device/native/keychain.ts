import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Device } from '../Device';

const service = 'com.liftlane.app.tokens';

export const keychain: Device['keychain'] = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? JSON.parse(entry.password) : null;
  },

  async write(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      // A refresh can finish after the phone locks, and tokens must not follow a backup to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
