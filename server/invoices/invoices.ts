import type { Invoice } from '@liftlane/core/api/invoices';
import { minutesBetween } from '@liftlane/core/duration';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { utcOffsetAt } from '../garages/timezone';
import { notFound } from '../http/ApiError';
import type { CreditNoteRow, InvoiceRow } from './tables';

const IS_REFUNDED = sql<boolean>`exists (select from credit_notes where invoice_id = invoices.id)`;

export async function getInvoice(db: Database, id: string): Promise<Invoice> {
  const { isRefunded, ...invoice } = await db
    .selectFrom('invoices')
    .selectAll()
    .select(IS_REFUNDED.as('isRefunded'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return showInvoice(invoice, isRefunded ? await listCreditNotes(db, id) : []);
}

function listCreditNotes(
  db: Database,
  invoiceId: string,
): Promise<CreditNoteRow[]> {
  return db
    .selectFrom('creditNotes')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .orderBy('serial')
    .execute();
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
