import type {
  Attention,
  DeskQuery,
  DeskStay,
  DeskStayDetail,
} from '@liftlane/core/api/desk';
import type { Page } from '@liftlane/core/api/fields';
import { addMinutes, MINUTES_PER_DAY } from '@liftlane/core/duration';
import { plateSearchKey } from '@liftlane/core/plate';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../context';
import { newestFirst } from '../database/paging';
import type { Tables } from '../database/tables';
import type { GarageRow } from '../garages/tables';
import { getInvoice } from '../invoices/invoices';
import type { Stay } from '../parking/tables';
import { showTimes } from '../parking/views';

// Leaves out the tariff, which is most of a row.
const LISTED_COLUMNS = [
  'seq',
  'garageId',
  'status',
  'plate',
  'startedAt',
  'endedAt',
  'leftAt',
  'amountCents',
  'refundedCents',
] as const;

type DeskRow = Pick<Stay, 'id' | (typeof LISTED_COLUMNS)[number]> & {
  currency: string;
  driverName: string;
  attention: Attention | null;
};

const MINUTES_TO_LEAVE = 15;
const LONG_STAY_MINUTES = 3 * MINUTES_PER_DAY;

const IS_PARKED = sql<boolean>`in_progress and left_at is null and status <> 'pending_entry'`;
const IS_PAST = sql<boolean>`not in_progress and left_at is not null`;

/** Why a stay needs an operator, or null. One with a call in flight is about to sort itself out. */
function attention(now: Date): RawBuilder<Attention | null> {
  return sql`case
    when not in_progress or in_flight_until > ${new Date()} then null
    when status = 'payment_failed' then 'declined'
    when status = 'pending_payment' then 'payment_unknown'
    when status = 'pending_entry' then 'entry_unanswered'
    when status = 'paid' and paid_at <= ${addMinutes(now, -MINUTES_TO_LEAVE)} then 'paid_not_left'
    when status = 'active' and ended_at is not null then 'left_unpaid'
    when status = 'active' and started_at <= ${addMinutes(now, -LONG_STAY_MINUTES)} then 'long_stay'
  end`;
}

export function countStays(
  { db, clock }: Context,
  garageIds: string[],
): Promise<{ garageId: string; parked: number; needAttention: number }[]> {
  return db
    .selectFrom('sessions')
    .select(({ fn }) => [
      'garageId',
      fn.countAll<number>().filterWhere(IS_PARKED).as('parked'),
      fn.count<number>(attention(clock.now())).as('needAttention'),
    ])
    .where(sql<boolean>`in_progress and garage_id = any(${garageIds})`)
    .groupBy('garageId')
    .execute();
}

export async function listDeskStays(
  context: Context,
  garage: GarageRow,
  query: DeskQuery,
): Promise<Page<DeskStay>> {
  const views = {
    parked: IS_PARKED,
    attention: sql<boolean>`in_progress and ${attention(context.clock.now())} is not null`,
    past: IS_PAST,
  };
  let stays = deskRows(context, garage).where(views[query.view]);

  const plateKey = plateSearchKey(query.plate ?? '');
  if (plateKey) {
    // Past stays have no bound, so they are found through an index.
    stays =
      query.view === 'past'
        ? stays.where('plateKey', '=', plateKey)
        : stays.where(sql<boolean>`strpos(plate_key, ${plateKey}) > 0`);
  }
  const page = await newestFirst(stays, 'sessions', query);
  return { ...page, items: page.items.map(row => showDeskStay(row, garage)) };
}

export async function getDeskStay(
  context: Context,
  garage: GarageRow,
  stayId: string,
): Promise<DeskStayDetail> {
  const { db } = context;
  const row = await deskRows(context, garage)
    .select(['tariff', 'invoiceId'])
    .where('sessions.id', '=', stayId)
    .executeTakeFirstOrThrow();
  const unknownRefund = await db
    .selectFrom('refunds')
    .select('id')
    .where('invoiceId', '=', row.invoiceId)
    .where('status', '=', 'unknown')
    .executeTakeFirst();
  return {
    ...showDeskStay(row, garage),
    tariff: row.tariff,
    invoice: row.invoiceId ? await getInvoice(db, row.invoiceId) : null,
    refundPending: unknownRefund !== undefined,
  };
}

function deskRows(
  { db, clock }: Context,
  garage: GarageRow,
): SelectQueryBuilder<Tables, 'sessions' | 'users', DeskRow> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select([
      'sessions.id',
      ...LISTED_COLUMNS,
      sql<string>`tariff ->> 'currency'`.as('currency'),
      'users.name as driverName',
      attention(clock.now()).as('attention'),
    ])
    .where('garageId', '=', garage.id);
}

function showDeskStay(row: DeskRow, garage: GarageRow): DeskStay {
  return { ...row, ...showTimes(row, garage) };
}
