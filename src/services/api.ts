import type { List, Page } from '@liftlane/core/api/fields';
import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import type { Failure } from './failure';
import { sendRequest } from './sendRequest';

const baseQuery: BaseQueryFn<string | FetchArgs, unknown, Failure> =
  sendRequest;

/** Each resource's file adds its endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Me',
    'Vehicles',
    'Cards',
    'ActiveSession',
    'History',
    'Garages',
    'OperatedGarages',
    'Gates',
    'Team',
    'Desk',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export type Cursor = string | null;

export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
  // A refresh loads the first page alone, however far the list has been scrolled.
  refetchCachedPages: false,
};

export function pageRequest(
  url: string,
  cursor: Cursor,
  params: object = {},
): FetchArgs {
  return { url, params: { ...params, cursor: cursor ?? undefined } };
}

export function itemsOf<Item>({ items }: List<Item>): Item[] {
  return items;
}
