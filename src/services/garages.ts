import type { Page, Position } from '@liftlane/core/api/fields';
import type {
  GarageListing,
  GarageQuery,
  RoutedGarage,
} from '@liftlane/core/api/garages';
import type { Quote } from '@liftlane/core/api/pricing';
import { api, BY_CURSOR, type Cursor, pageRequest } from './api';

export const { useGaragesInfiniteQuery, useGarageQuery, useQuoteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      garages: build.infiniteQuery<
        Page<GarageListing>,
        Partial<GarageQuery>,
        Cursor
      >({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ queryArg, pageParam }) =>
          pageRequest('/garages', pageParam, queryArg),
        providesTags: ['Garages'],
      }),
      garage: build.query<RoutedGarage, { id: string } & Partial<Position>>({
        query: ({ id, ...params }) => ({ url: `/garages/${id}`, params }),
        providesTags: ['Garages'],
      }),
      quote: build.query<Quote, { garageId: string; from: string; to: string }>(
        {
          query: ({ garageId, ...params }) => ({
            url: `/garages/${garageId}/quote`,
            params,
          }),
        },
      ),
    }),
  });
