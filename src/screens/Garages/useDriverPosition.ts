import type { Position } from '@liftlane/core/api/fields';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../../device/DeviceContext';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { usePermission } from '../../hooks/usePermission';
import {
  positionFound,
  positionLost,
  selectPosition,
} from '../../redux/positionSlice';

interface DriverPosition {
  position?: Position;
  isDenied: boolean;
  locate: () => void;
}

/** Takes a new fix each time the screen is shown. Nothing waits for it. */
export function useDriverPosition(): DriverPosition {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  const { state, isDenied } = usePermission('location');

  const locate = useCallback(() => {
    if (state === 'granted') {
      device.locate().then(
        fix => dispatch(positionFound(fix)),
        () => dispatch(positionLost()),
      );
    } else if (state) {
      dispatch(positionLost());
    }
  }, [device, dispatch, state]);

  useEffect(() => {
    if (isOnScreen) {
      locate();
    }
  }, [isOnScreen, locate]);

  return { position: useSelector(selectPosition), isDenied, locate };
}
