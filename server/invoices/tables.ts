import type { Seller } from '@liftlane/core/api/invoices';
import type { QuoteLine } from '@liftlane/core/api/pricing';
import type { Totals } from '@liftlane/core/tax';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export type DocumentKind = 'invoice' | 'credit_note';

/** Where a document stands in its garage's books. */
export interface BookEntry {
  garageId: string;
  serial: Generated<number>;
  number: Generated<string>;
  issuedAt: Date;
  issuedOn: string;
}

export interface InvoiceTables {
  invoices: BookEntry &
    Totals & {
      id: string;
      sessionId: string;
      timezone: string;
      seller: Seller;
      garageName: string;
      driverName: string;
      plate: string;
      startedAt: Date;
      endedAt: Date;
      lines: JSONColumnType<QuoteLine[]>;
      currency: string;
      taxPercent: number;
      taxIncluded: boolean;
      cardLabel: string | null;
      providerTxnId: string | null;
    };
  creditNotes: BookEntry &
    Totals & { id: string; invoiceId: string; currency: string };
  dailyTakings: {
    garageId: string;
    day: string;
    currency: string;
    kind: DocumentKind;
    documents: number;
    totalCents: number;
    taxCents: number;
  };
}

export type InvoiceRow = Selectable<InvoiceTables['invoices']>;
export type CreditNoteRow = Selectable<InvoiceTables['creditNotes']>;
