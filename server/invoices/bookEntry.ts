import type { GarageRow } from '../garages/tables';
import { wallClockAt } from '../garages/timezone';
import type { BookEntry } from './tables';

/** Dates a document in its garage's books. The database gives it the next number as it is inserted. */
export function bookEntry(
  garage: GarageRow,
  issuedAt: Date,
): Omit<BookEntry, 'serial' | 'number'> {
  return {
    garageId: garage.id,
    issuedAt,
    issuedOn: wallClockAt(issuedAt, garage.timezone).format('YYYY-MM-DD'),
  };
}
