import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import type { Device, PermissionName, PermissionState } from '../Device';

function systemPermissions(name: PermissionName): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return name === 'camera' ? [IOS.CAMERA] : [IOS.LOCATION_WHEN_IN_USE];
  }
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

/** The best answer counts, since an approximate position is enough to sort garages. */
function toState(answers: Record<string, PermissionStatus>): PermissionState {
  const statuses = Object.values(answers);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'askable' : 'blocked';
}

export function createPermissions(): Device['permissions'] {
  // Android admits that a permission is blocked only in answer to a request, never to a check.
  const knownBlocked = new Set<PermissionName>();

  return {
    async check(name) {
      const state = toState(await checkMultiple(systemPermissions(name)));
      return state === 'askable' && knownBlocked.has(name) ? 'blocked' : state;
    },

    async request(name) {
      const state = toState(await requestMultiple(systemPermissions(name)));
      if (state === 'blocked') {
        knownBlocked.add(name);
      }
      return state;
    },

    async openSettings() {
      // The user may come back having chosen "Ask every time".
      knownBlocked.clear();
      await openSettings();
    },
  };
}
