import type { InfiniteData } from '@reduxjs/toolkit/query';
import type { api } from '../services/api';

export type ApiState = ReturnType<typeof api.reducer>;

/** The stored form of a reply. It leaves out RTK Query's own bookkeeping, which a new version may change. */
export interface SavedReply {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

/** How many of each query's newest replies outlive a restart. */
const REPLIES_KEPT = {
  me: 1,
  activeSession: 1,
  vehicles: 1,
  cards: 1,
  history: 1,
  garages: 3,
  garage: 10,
  invoice: 20,
};
const PAGES_KEPT = 5;

export function pickSavedReplies({ queries }: ApiState): SavedReply[] {
  const newestFirst = Object.values(queries)
    .filter(query => query !== undefined)
    .filter(query => query.data !== undefined)
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));

  return Object.entries(REPLIES_KEPT).flatMap(([endpointName, count]) =>
    newestFirst
      .filter(query => query.endpointName === endpointName)
      .slice(0, count)
      .map(query => ({
        endpointName,
        arg: query.originalArgs,
        value: firstPages(query.data as object),
      })),
  );
}

function firstPages(reply: object | InfiniteData<unknown, unknown>): object {
  return 'pages' in reply
    ? {
        pages: reply.pages.slice(0, PAGES_KEPT),
        pageParams: reply.pageParams.slice(0, PAGES_KEPT),
      }
    : reply;
}
