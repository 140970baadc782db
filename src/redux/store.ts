import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createTransform,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import type { AppParts } from '../device/DeviceContext';
import { api } from '../services/api';
import type { Services } from '../services/Services';
import { TokenKeeper } from '../services/TokenKeeper';
import { connectionSlice } from './connectionSlice';
import { positionSlice } from './positionSlice';
import { createReactions } from './reactions';
import { pickSavedReplies } from './savedReplies';
import { signInSlice } from './signInSlice';

/** Raise it, and add a tested `migrate`, whenever the shape of anything saved changes. */
const CACHE_VERSION = 1;

const rootReducer = combineSlices(
  signInSlice,
  connectionSlice,
  positionSlice,
  api,
);

type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  AppState,
  Services,
  UnknownAction
>;

export function createAppStore({ device, settings }: AppParts): {
  store: Store;
  persistor: Persistor;
} {
  const services: Services = {
    device,
    apiUrl: settings.apiUrl,
    tokens: new TokenKeeper(device.keychain),
  };

  const reducer = persistReducer<AppState>(
    {
      key: 'liftlane',
      version: CACHE_VERSION,
      storage: device.storage,
      // By default a slow read is given up on, and the empty state is then saved over the cache.
      timeout: 0,
      whitelist: [signInSlice.name, positionSlice.name, api.reducerPath],
      transforms: [
        createTransform(pickSavedReplies, null, {
          whitelist: [api.reducerPath],
        }),
      ],
      // The saved replies go back in through RTK Query: see reactions.ts.
      stateReconciler: (saved: AppState, current: AppState) => ({
        ...current,
        ...saved,
        api: current.api,
      }),
    },
    rootReducer,
  );

  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      // Actions carry photos and redux-persist's callbacks, which cannot be serialised.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(createReactions(services), api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
