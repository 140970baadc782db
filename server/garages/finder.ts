import type { Page, Position } from '@liftlane/core/api/fields';
import type { GarageQuery, Route } from '@liftlane/core/api/garages';
import type { Context } from '../context';
import { invalidField, notFound } from '../http/ApiError';
import type { Router } from '../routing/Router';
import { searchKey } from './searchKey';
import type { GarageRow } from './tables';

export interface FoundGarage {
  garage: GarageRow;
  route: Route | null;
}

/** A garage's place in the list. A cursor is the rank of the last one shown. */
interface Rank {
  meters: number;
  sortKey: string;
}

const BEFORE_ALL: Rank = { meters: 0, sortKey: '' };

/** Nearest by road first, or by name without a position. */
export async function findGarages(
  { catalog, router }: Context,
  query: GarageQuery,
): Promise<Page<FoundGarage>> {
  const entries = await catalog.read();
  const words = searchKey(query.q ?? '').match(/[^\s,]+/g) ?? [];
  const routeTo = routesFrom(router, query);
  const after = query.cursor ? rankIn(query.cursor) : BEFORE_ALL;

  const remaining = [...entries.values()]
    .filter(({ searchText }) => words.every(word => searchText.includes(word)))
    .map(({ garage, sortKey }) => {
      const route = routeTo(garage);
      return { garage, route, meters: route?.meters ?? 0, sortKey };
    })
    .filter(rank => compareRanks(rank, after) > 0)
    .sort(compareRanks);

  const items = remaining.slice(0, query.limit);
  const last = items.at(-1);
  const hasMore = last && remaining.length > items.length;
  return { items, nextCursor: hasMore ? cursorFor(last) : null };
}

export async function getListedGarage(
  { catalog }: Context,
  id: string,
): Promise<GarageRow> {
  const entry = (await catalog.read()).get(id);
  if (!entry) {
    throw notFound();
  }
  return entry.garage;
}

export function routesFrom(
  router: Router,
  { lat, lon }: Partial<Position>,
): (garage: Position) => Route | null {
  return lat === undefined || lon === undefined
    ? () => null
    : router.from({ lat, lon });
}

function compareRanks(a: Rank, b: Rank): number {
  return (
    a.meters - b.meters ||
    Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey)
  );
}

function cursorFor({ meters, sortKey }: Rank): string {
  return Buffer.from(`${meters} ${sortKey}`).toString('base64url');
}

function rankIn(cursor: string): Rank {
  const text = Buffer.from(cursor, 'base64url').toString();
  const [, meters, sortKey] = /^(\d+) (.*\n[\da-f-]{36})$/s.exec(text) ?? [];
  if (!sortKey) {
    throw invalidField('cursor', 'Use the nextCursor of the page before');
  }
  return { meters: Number(meters), sortKey };
}
