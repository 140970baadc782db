import type { Page, PageQuery } from '@liftlane/core/api/fields';
import { type SelectQueryBuilder, sql } from 'kysely';
import { invalidField } from '../http/ApiError';

/** One page of a query, newest first. The cursor is a `seq`, so rows added meanwhile shift nothing. */
export async function newestFirst<
  Tables,
  Table extends keyof Tables,
  Row extends { seq: number },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  table: Table & string,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  if (cursor && !/^\d{1,15}$/.test(cursor)) {
    throw invalidField('cursor', 'Use the nextCursor of the page before');
  }
  const seq = sql.ref<number>(`${table}.seq`);
  const remaining = cursor ? query.where(seq, '<', Number(cursor)) : query;
  const rows: Row[] = await remaining
    .orderBy(seq, 'desc')
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return {
    items,
    nextCursor: rows.length > limit ? String(items.at(-1)?.seq) : null,
  };
}
