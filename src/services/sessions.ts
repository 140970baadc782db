import type { Page } from '@liftlane/core/api/fields';
import type { Invoice } from '@liftlane/core/api/invoices';
import type { ActiveSession, Session } from '@liftlane/core/api/parking';
import { isInProgress } from '@liftlane/core/stay';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ApiState } from '../redux/savedReplies';
import { api, BY_CURSOR, type Cursor, pageRequest } from './api';

interface CurrentStay {
  session: Session | null;
  /** Add it to the phone's clock to get the server's. */
  clockSkewMs: number;
}

export const sessions = api.injectEndpoints({
  endpoints: build => ({
    activeSession: build.query<CurrentStay, void>({
      query: () => '/sessions/active',
      transformResponse: ({ session, serverTime }: ActiveSession) => ({
        session,
        clockSkewMs: Date.parse(serverTime) - Date.now(),
      }),
      providesTags: ['ActiveSession'],
    }),
    session: build.query<Session, string>({
      query: id => `/sessions/${id}`,
      providesTags: ['History'],
    }),
    history: build.infiniteQuery<Page<Session>, void, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => pageRequest('/sessions', pageParam),
      providesTags: ['History'],
    }),
    invoice: build.query<Invoice, string>({
      query: id => `/invoices/${id}`,
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const {
  useActiveSessionQuery,
  useSessionQuery,
  useHistoryInfiniteQuery,
  useInvoiceQuery,
} = sessions;

/** Shows what a scan or the socket has just said about a stay, without asking the server again. */
export function noteSession(
  session: Session,
): ThunkAction<void, { api: ApiState }, unknown, UnknownAction> {
  return (dispatch, getState) => {
    const { upsertQueryEntries } = sessions.util;
    dispatch(
      upsertQueryEntries([
        { endpointName: 'session', arg: session.id, value: session },
      ]),
    );

    const { session: current, clockSkewMs = 0 } =
      sessions.endpoints.activeSession.select()(getState()).data ?? {};
    // News of an older stay, such as its refund, says nothing about the current one.
    if (
      !current ||
      current.id === session.id ||
      current.startedAt < session.startedAt
    ) {
      const value = {
        session: isInProgress(session) ? session : null,
        clockSkewMs,
      };
      dispatch(
        upsertQueryEntries([
          { endpointName: 'activeSession', arg: undefined, value },
        ]),
      );
    }
  };
}
