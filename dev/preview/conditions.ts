import type { PermissionName, PermissionState } from '../../src/device/Device';

/** The phone's surroundings. The controls set them, and the phone in its frame reads them. */
export interface Conditions extends Record<PermissionName, PermissionState> {
  network: 'up' | 'down';
  position: string;
}

const DEFAULTS: Conditions = {
  camera: 'granted',
  location: 'granted',
  network: 'up',
  position: 'Downtown',
};

export function readCondition<Name extends keyof Conditions>(
  name: Name,
): Conditions[Name] {
  return (localStorage.getItem(name) ?? DEFAULTS[name]) as Conditions[Name];
}

/** Carries the text of a code that is held up to the camera. */
export function openCameraChannel(): BroadcastChannel {
  return new BroadcastChannel('camera');
}
