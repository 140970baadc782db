import type { Invoice } from '@liftlane/core/api/invoices';
import { minutesBetween } from '@liftlane/core/duration';
import type { Database } from '../database/connect';
import { utcOffsetAt } from '../garages/timezone';
import { notFound } from '../http/ApiError';
import type { CreditNoteRow, InvoiceRow } from './tables';

export async function getInvoice(db: Database, id: string): Promise<Invoice> {
  const invoice = await db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const creditNotes = await db
    .selectFrom('creditNotes')
    .selectAll()
    .where('invoiceId', '=', id)
    .orderBy('serial')
    .execute();
  return showInvoice(invoice, creditNotes);
}

function showInvoice(
  invoice: InvoiceRow,
  creditNotes: CreditNoteRow[],
): Invoice {
  const { startedAt, endedAt, issuedAt, timezone } = invoice;
  return {
    ...invoice,
    minutes: minutesBetween(startedAt, endedAt),
    startedAt: startedAt.toISOString(),
    endedAt: endedAt.toISOString(),
    issuedAt: issuedAt.toISOString(),
    utcOffsetMinutes: {
      startedAt: utcOffsetAt(startedAt, timezone),
      endedAt: utcOffsetAt(endedAt, timezone),
    },
    creditNotes: creditNotes.map(note => ({
      ...note,
      issuedAt: note.issuedAt.toISOString(),
    })),
  };
}

export function invoiceFilename(invoice: Invoice): string {
  return `liftlane-invoice-${invoice.number}.pdf`;
}
