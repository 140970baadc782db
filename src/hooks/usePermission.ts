import { useEffect, useRef, useState } from 'react';
import type { PermissionName, PermissionState } from '../device/Device';
import { useDevice } from '../device/DeviceContext';
import { useIsOnScreen } from './useIsOnScreen';

interface Permission {
  /** Undefined until the phone has answered. */
  state?: PermissionState;
  isDenied: boolean;
  ask: () => Promise<void>;
}

/** Asks when the screen is first shown, and looks again whenever it comes back, say from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useDevice();
  const isOnScreen = useIsOnScreen();
  const [state, setState] = useState<PermissionState>();
  const hasAsked = useRef(false);

  useEffect(() => {
    if (isOnScreen) {
      const answer = hasAsked.current
        ? permissions.check(name)
        : permissions.request(name);
      hasAsked.current = true;
      answer.then(setState);
    }
  }, [isOnScreen, name, permissions]);

  return {
    state,
    isDenied: state === 'askable' || state === 'blocked',
    ask: () => permissions.request(name).then(setState),
  };
}
