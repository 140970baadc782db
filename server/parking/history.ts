import type { Page, PageQuery } from '@liftlane/core/api/fields';
import type { Session } from '@liftlane/core/api/parking';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newestFirst } from '../database/paging';
import { showSession } from './views';

export async function listHistory(
  context: Context,
  userId: string,
  query: PageQuery,
): Promise<Page<Session>> {
  const { db } = context;
  const stays = db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    // Entries that no gate answered are not history.
    .where('status', '<>', 'pending_entry')
    .where(sql<boolean>`(in_progress or left_at is not null)`);
  const page = await newestFirst(stays, 'sessions', query);

  const garageIds = page.items.map(stay => stay.garageId);
  const garages = await db
    .selectFrom('garages')
    .selectAll()
    .where(sql<boolean>`id = any(${garageIds})`)
    .execute();
  const items = page.items.flatMap(stay =>
    garages
      .filter(garage => garage.id === stay.garageId)
      .map(garage => showSession(context, stay, garage)),
  );
  return { ...page, items };
}
