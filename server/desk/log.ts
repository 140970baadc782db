import type { LogEntry } from '@liftlane/core/api/desk';
import type { Page, PageQuery } from '@liftlane/core/api/fields';
import type { Database } from '../database/connect';
import { newestFirst } from '../database/paging';
import type { GarageRow } from '../garages/tables';
import { utcOffsetAt } from '../garages/timezone';

/** An operator at one of their own garages. */
export interface Desk {
  operatorId: string;
  garage: GarageRow;
}

interface Deed {
  action: LogEntry['action'];
  reason: string;
  at: Date;
  gateId?: string;
  sessionId?: string;
  amountCents?: number;
  currency?: string;
}

/** Call it in the transaction that begins the action, so that no action goes unlogged. */
export async function logDeed(
  db: Database,
  { operatorId, garage }: Desk,
  deed: Deed,
): Promise<void> {
  await db
    .insertInto('deskLog')
    .values({ ...deed, operatorId, garageId: garage.id })
    .execute();
}

export async function listLog(
  db: Database,
  garage: GarageRow,
  query: PageQuery,
): Promise<Page<LogEntry>> {
  const entries = db
    .selectFrom('deskLog')
    .innerJoin('users', 'users.id', 'operatorId')
    .leftJoin('gates', 'gates.id', 'gateId')
    .leftJoin('sessions', 'sessions.id', 'sessionId')
    .selectAll('deskLog')
    .select(['users.name as operatorName', 'gates.name as gateName', 'plate'])
    .where('deskLog.garageId', '=', garage.id);
  const page = await newestFirst(entries, 'deskLog', query);
  return {
    ...page,
    items: page.items.map(entry => ({
      ...entry,
      at: entry.at.toISOString(),
      utcOffsetMinutes: utcOffsetAt(entry.at, garage.timezone),
    })),
  };
}
