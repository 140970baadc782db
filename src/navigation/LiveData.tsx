import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../device/DeviceContext';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useIsInFront } from '../hooks/useIsInFront';
import { selectIsOffline } from '../redux/connectionSlice';
import { api } from '../services/api';
import { useCardsQuery } from '../services/cards';
import {
  useActiveSessionQuery,
  useHistoryInfiniteQuery,
} from '../services/sessions';
import { openSocket } from '../services/socket';
import { useVehiclesQuery } from '../services/vehicles';

const OFFLINE_CHECK_MS = 3000;

/** Keeps loaded and current what a driver needs at a gate or offline. It draws nothing. */
export function LiveData(): null {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const isInFront = useIsInFront();
  const isOffline = useSelector(selectIsOffline);

  const { refetch } = useActiveSessionQuery(undefined, {
    pollingInterval: isOffline && isInFront ? OFFLINE_CHECK_MS : 0,
  });
  useVehiclesQuery();
  useCardsQuery();
  useHistoryInfiniteQuery();

  useEffect(() => device.onNetworkChange(refetch), [device, refetch]);

  useEffect(() => {
    if (isInFront) {
      dispatch(api.internalActions.onFocus());
      return dispatch(openSocket());
    }
  }, [dispatch, isInFront]);

  return null;
}
