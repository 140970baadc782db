import type { Quote } from '@liftlane/core/api/pricing';
import type { Write } from '../database/connect';
import type { GarageRow } from '../garages/tables';
import type { Stay } from '../parking/tables';
import { bookEntry } from './bookEntry';

export interface Sale {
  garage: GarageRow;
  quote: Quote;
  /** Left out when the total is zero. */
  charge?: { cardLabel: string; providerTxnId: string };
}

/**
 * Copies in everything that the invoice shows, so that no later edit changes it.
 * The schema's triggers number it, add it to the day's takings and queue the emailed receipt.
 */
export function invoiceFor(
  stay: Stay,
  { garage, quote, charge }: Sale,
  {
    invoiceId,
    endedAt,
    paidAt,
  }: { invoiceId: string; endedAt: Date; paidAt: Date },
): Write {
  return db =>
    db.insertInto('invoices').values({
      id: invoiceId,
      ...bookEntry(garage, paidAt),
      sessionId: stay.id,
      timezone: garage.timezone,
      seller: {
        name: garage.sellerName || garage.name,
        address: garage.sellerAddress || `${garage.address}, ${garage.city}`,
        taxId: garage.sellerTaxId || null,
      },
      garageName: garage.name,
      driverName: db
        .selectFrom('users')
        .select('name')
        .where('id', '=', stay.userId),
      plate: stay.plate,
      startedAt: stay.startedAt,
      endedAt,
      lines: JSON.stringify(quote.lines),
      subtotalCents: quote.subtotalCents,
      taxCents: quote.taxCents,
      totalCents: quote.totalCents,
      currency: quote.currency,
      taxPercent: quote.taxPercent,
      taxIncluded: quote.taxIncluded,
      ...charge,
    });
}
