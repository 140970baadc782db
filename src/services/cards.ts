import type {
  CardSetup,
  PaymentMethod,
} from '@liftlane/core/api/paymentMethods';
import { api, itemsOf } from './api';

export const {
  useCardsQuery,
  useStartCardSetupMutation,
  useMakeDefaultCardMutation,
  useRemoveCardMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    cards: build.query<PaymentMethod[], void>({
      query: () => '/payment-methods',
      transformResponse: itemsOf<PaymentMethod>,
      providesTags: ['Cards'],
    }),
    startCardSetup: build.mutation<CardSetup, void>({
      query: () => ({
        url: '/payment-methods/setup',
        method: 'POST',
        body: {},
      }),
    }),
    makeDefaultCard: build.mutation<PaymentMethod, string>({
      query: id => ({
        url: `/payment-methods/${id}`,
        method: 'PATCH',
        body: { isDefault: true },
      }),
      invalidatesTags: ['Cards'],
    }),
    removeCard: build.mutation<null, string>({
      query: id => ({ url: `/payment-methods/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Cards', 'ActiveSession'],
    }),
  }),
});
