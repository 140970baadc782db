import type { Transaction } from '../database/connect';
import type { GarageRow } from '../garages/tables';
import { wallClockAt } from '../garages/timezone';
import type { BookEntry, DocumentKind } from './tables';

const PREFIXES: Record<DocumentKind, string> = {
  invoice: 'LL',
  credit_note: 'CN',
};

/** Takes the garage's next number. Its other exits wait for this transaction, so keep the rest of it short. */
export async function nextBookEntry(
  trx: Transaction,
  garage: GarageRow,
  kind: DocumentKind,
  issuedAt: Date,
): Promise<BookEntry> {
  const { lastSerial: serial } = await trx
    .insertInto('documentCounters')
    .values({ garageId: garage.id, kind, lastSerial: 1 })
    .onConflict(conflict =>
      conflict.columns(['garageId', 'kind']).doUpdateSet(row => ({
        lastSerial: row('documentCounters.lastSerial', '+', 1),
      })),
    )
    .returning('lastSerial')
    .executeTakeFirstOrThrow();
  return {
    garageId: garage.id,
    serial,
    number: `${PREFIXES[kind]}${garage.seq}-${String(serial).padStart(6, '0')}`,
    issuedAt,
    issuedOn: wallClockAt(issuedAt, garage.timezone).format('YYYY-MM-DD'),
  };
}
