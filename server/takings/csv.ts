import type { Period } from '@liftlane/core/api/takings';
import { toDecimalText } from '@liftlane/core/money';
import type { Totals } from '@liftlane/core/tax';
import { stringify } from 'csv-stringify/sync';
import { type AliasableExpression, sql } from 'kysely';
import type { Database } from '../database/connect';
import type { DocumentKind } from '../invoices/tables';

interface Document extends Totals {
  serial: number;
  number: string;
  issuedOn: string;
  invoiceNumber: string;
  driverName: string;
  plate: string;
  currency: string;
  providerTxnId: string | null;
}

const HEADINGS = [
  'Type',
  'Number',
  'Date',
  'Invoice',
  'Driver',
  'Plate',
  'Subtotal',
  'Tax',
  'Total',
  'Currency',
  'Transaction',
];
const ROWS_PER_QUERY = 500;

/** Invoices, then credit notes with negative amounts. Read in batches, so a slow download holds no connection and little memory. */
export async function* takingsCsv(
  db: Database,
  garageId: string,
  period: Period,
): AsyncGenerator<string> {
  // The byte order mark tells Excel that the file is UTF-8.
  yield stringify([HEADINGS], { bom: true });
  for (const kind of ['invoice', 'credit_note'] as const) {
    let after: Pick<Document, 'issuedOn' | 'serial'> | undefined = {
      issuedOn: period.from,
      serial: 0,
    };
    while (after) {
      const batch: Document[] = await db
        .selectFrom(documentsOf(db, kind).as('documents'))
        .selectAll()
        .where('garageId', '=', garageId)
        .where(
          sql<boolean>`(issued_on, serial) > (${after.issuedOn}, ${after.serial})`,
        )
        .where('issuedOn', '<=', period.to)
        .orderBy('issuedOn')
        .orderBy('serial')
        .limit(ROWS_PER_QUERY)
        .execute();
      yield stringify(batch.map(document => toCells(kind, document)));
      after = batch[ROWS_PER_QUERY - 1];
    }
  }
}

function documentsOf(
  db: Database,
  kind: DocumentKind,
): AliasableExpression<Document & { garageId: string }> {
  const fromInvoice = [
    'invoices.number as invoiceNumber',
    'driverName',
    'plate',
    'providerTxnId',
  ] as const;
  if (kind === 'credit_note') {
    return db
      .selectFrom('creditNotes')
      .innerJoin('invoices', 'invoices.id', 'invoiceId')
      .selectAll('creditNotes')
      .select(fromInvoice);
  }
  return db
    .selectFrom('invoices')
    .select(['garageId', 'serial', 'number', 'issuedOn', 'currency'])
    .select(['subtotalCents', 'taxCents', 'totalCents'])
    .select(fromInvoice);
}

function toCells(kind: DocumentKind, document: Document): (string | null)[] {
  const amount = (cents: number): string =>
    toDecimalText(kind === 'invoice' ? cents : -cents, document.currency);
  return [
    kind === 'invoice' ? 'Invoice' : 'Credit note',
    document.number,
    document.issuedOn,
    document.invoiceNumber,
    asText(document.driverName),
    asText(document.plate),
    amount(document.subtotalCents),
    amount(document.taxCents),
    amount(document.totalCents),
    document.currency,
    document.providerTxnId,
  ];
}

/**
 * An apostrophe keeps a spreadsheet from running text as a formula, or reading a plate like 007 or 1E5 as a number.
 * csv-stringify's own escaping would also turn the negative amounts into text.
 */
function asText(typed: string): string {
  return /^[=+\-@＝＋－＠]|^\d+(E\d+)?$/i.test(typed) ? `'${typed}` : typed;
}
