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

/** Nearest by road first, or by name without a position. */
export async function findGarages(
  { catalog, router }: Context,
  query: GarageQuery,
): Promise<Page<FoundGarage>> {
  const entries = await catalog.read();
  const words = searchKey(query.q ?? '').split(/[\s,]+/);
  const routeTo = routesFrom(router, query);
  const after = query.cursor ? rankIn(query.cursor) : '';

  const remaining = [...entries.values()]
    .filter(({ nameKey, cityKey }) =>
      words.every(word => nameKey.includes(word) || cityKey.includes(word)),
    )
    .map(({ garage, nameKey }) => {
      const route = routeTo(garage);
      // A rank is text that sorts in list order, so it also serves as the cursor.
      const order = route ? String(route.meters).padStart(9, '0') : nameKey;
      return { garage, route, rank: `${order}\n${garage.id}` };
    })
    .filter(({ rank }) => rank > after)
    .sort((a, b) => (a.rank < b.rank ? -1 : 1));

  const items = remaining.slice(0, query.limit);
  const last = items.at(-1);
  const hasMore = last && remaining.length > items.length;
  return {
    items,
    nextCursor: hasMore ? Buffer.from(last.rank).toString('base64url') : null,
  };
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

function rankIn(cursor: string): string {
  const rank = Buffer.from(cursor, 'base64url').toString();
  if (!/\n[\da-f-]{36}$/.test(rank)) {
    throw invalidField('cursor', 'Use the nextCursor of the page before');
  }
  return rank;
}
