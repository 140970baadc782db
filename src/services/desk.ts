import type {
  DeskQuery,
  DeskStay,
  DeskStayDetail,
  LogEntry,
  ManualOpening,
  RefundRequest,
  StayEnding,
} from '@liftlane/core/api/desk';
import type { Page } from '@liftlane/core/api/fields';
import type { Period, Takings } from '@liftlane/core/api/takings';
import { api, BY_CURSOR, type Cursor, itemsOf, pageRequest } from './api';

const providesTags = ['Desk'] as const;
const invalidatesTags = ['Desk', 'OperatedGarages'] as const;

export const {
  useDeskStaysInfiniteQuery,
  useDeskStayQuery,
  useDeskLogInfiniteQuery,
  useTakingsQuery,
  useOpenByHandMutation,
  useEndStayMutation,
  useRefundMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    deskStays: build.infiniteQuery<
      Page<DeskStay>,
      { garageId: string } & Partial<DeskQuery>,
      Cursor
    >({
      // It is polled, and must not shrink under an operator who has scrolled.
      infiniteQueryOptions: { ...BY_CURSOR, refetchCachedPages: true },
      query: ({ queryArg: { garageId, ...params }, pageParam }) =>
        pageRequest(`/admin/garages/${garageId}/sessions`, pageParam, params),
      providesTags,
    }),
    deskStay: build.query<DeskStayDetail, string>({
      query: id => `/admin/sessions/${id}`,
      providesTags,
    }),
    deskLog: build.infiniteQuery<Page<LogEntry>, string, Cursor>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg: garageId, pageParam }) =>
        pageRequest(`/admin/garages/${garageId}/log`, pageParam),
      providesTags,
    }),
    takings: build.query<Takings[], { garageId: string } & Period>({
      query: ({ garageId, ...params }) => ({
        url: `/admin/garages/${garageId}/takings`,
        params,
      }),
      transformResponse: itemsOf<Takings>,
      providesTags,
    }),
    openByHand: build.mutation<null, { gateId: string } & ManualOpening>({
      query: ({ gateId, ...body }) => ({
        url: `/admin/gates/${gateId}/open`,
        method: 'POST',
        body,
      }),
      invalidatesTags,
    }),
    endStay: build.mutation<DeskStayDetail, { id: string } & StayEnding>({
      query: ({ id, ...body }) => ({
        url: `/admin/sessions/${id}/end`,
        method: 'POST',
        body,
      }),
      invalidatesTags,
    }),
    refund: build.mutation<
      DeskStayDetail,
      { invoiceId: string } & RefundRequest
    >({
      query: ({ invoiceId, ...body }) => ({
        url: `/admin/invoices/${invoiceId}/refunds`,
        method: 'POST',
        body,
      }),
      invalidatesTags,
    }),
  }),
});
