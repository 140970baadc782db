import {
  createListenerMiddleware,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { api } from '../services/api';
import type { Services } from '../services/Services';
import { selectIsOffline } from './connectionSlice';
import type { SavedReply } from './savedReplies';
import { signedOut } from './signInSlice';

/** What follows by itself from a restart, a returning connection and a sign-out. */
export function createReactions({ device, tokens }: Services): Middleware {
  const { middleware, startListening } =
    createListenerMiddleware<Parameters<typeof selectIsOffline>[0]>();

  startListening({
    type: REHYDRATE,
    effect({ payload }: UnknownAction, { dispatch }) {
      const saved = payload as { api?: SavedReply[] } | undefined;
      // Endpoints are injected, so this `api` has no types for their names.
      dispatch(api.util.upsertQueryEntries((saved?.api ?? []) as never[]));
    },
  });

  startListening({
    predicate: (_action, state, before) =>
      selectIsOffline(before) && !selectIsOffline(state),
    effect(_action, { dispatch }) {
      dispatch(api.internalActions.onOnline());
    },
  });

  startListening({
    actionCreator: signedOut,
    async effect(_action, { dispatch }) {
      dispatch(api.util.resetApiState());
      await Promise.all([tokens.clear(), device.files.clearCache()]);
    },
  });

  return middleware;
}
