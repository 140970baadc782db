import type {
  CheckIn,
  EntryScan,
  ExitScan,
  PaymentChoice,
  Receipt,
  ScanPreview,
} from '@liftlane/core/api/parking';
import { api } from './api';
import { noteSession, sessions } from './sessions';

export type GateRequest =
  | { url: '/scan/entry'; body: EntryScan }
  | { url: '/scan/exit'; body: ExitScan }
  | { url: `/sessions/${string}/retry-payment`; body: PaymentChoice };

export const { usePreviewScanMutation, usePassGateMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      previewScan: build.mutation<ScanPreview, string>({
        query: payload => ({
          url: '/scan/preview',
          method: 'POST',
          body: { payload },
        }),
        async onQueryStarted(_payload, { dispatch, queryFulfilled }) {
          const reply = await queryFulfilled.catch(() => undefined);
          if (reply?.data.direction === 'exit') {
            dispatch(noteSession(reply.data.session));
          }
        },
        // A refusal may mean that this phone's idea of the stay is out of date.
        invalidatesTags: preview => (preview ? [] : ['ActiveSession']),
      }),
      passGate: build.mutation<CheckIn & Partial<Receipt>, GateRequest>({
        query: request => ({ ...request, method: 'POST' }),
        async onQueryStarted(_request, { dispatch, queryFulfilled }) {
          const reply = await queryFulfilled.catch(() => undefined);
          const { session, invoice } = reply?.data ?? {};
          if (invoice) {
            dispatch(
              sessions.util.upsertQueryEntries([
                { endpointName: 'invoice', arg: invoice.id, value: invoice },
              ]),
            );
          }
          if (session) {
            dispatch(noteSession(session));
          }
        },
        invalidatesTags: ['ActiveSession', 'History', 'Vehicles'],
      }),
    }),
  });
