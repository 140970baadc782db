import { randomUUID } from 'node:crypto';
import type { Quote } from '@liftlane/core/api/pricing';
import { getUser } from '../accounts/users';
import type { Transaction } from '../database/connect';
import type { GarageRow } from '../garages/tables';
import { enqueue } from '../jobs/enqueue';
import type { Stay } from '../parking/tables';
import { nextBookEntry } from './numbering';

export interface Sale {
  stay: Stay;
  garage: GarageRow;
  quote: Quote;
  /** Left out when the total is zero. */
  charge?: { cardLabel: string; providerTxnId: string };
}

/** Copies in everything that the invoice shows, so that no later edit changes it. Returns its id. */
export async function issueInvoice(
  trx: Transaction,
  { stay, garage, quote, charge }: Sale,
  { endedAt, issuedAt }: { endedAt: Date; issuedAt: Date },
): Promise<string> {
  const id = randomUUID();
  const driver = await getUser(trx, stay.userId);
  if (driver.emailConfirmed) {
    await enqueue(trx, 'email-receipt', { invoiceId: id, userId: driver.id });
  }
  await trx
    .insertInto('invoices')
    .values({
      id,
      ...(await nextBookEntry(trx, garage, 'invoice', issuedAt)),
      sessionId: stay.id,
      timezone: garage.timezone,
      seller: {
        name: garage.sellerName || garage.name,
        address: garage.sellerAddress || `${garage.address}, ${garage.city}`,
        taxId: garage.sellerTaxId || null,
      },
      garageName: garage.name,
      driverName: driver.name,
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
    })
    .execute();
  return id;
}
