import type { LogEntry } from '@liftlane/core/api/desk';
import type { Generated, Selectable } from 'kysely';
import type { PaymentOutcome } from '../payments/PaymentGateway';

export interface DeskTables {
  refunds: {
    id: Generated<string>;
    invoiceId: string;
    requestId: string;
    status: PaymentOutcome['status'];
    amountCents: number;
    currency: string;
    providerTxnId: string;
  };
  deskLog: {
    id: Generated<string>;
    seq: Generated<number>;
    garageId: string;
    operatorId: string;
    action: LogEntry['action'];
    reason: string;
    at: Date;
    gateId: string | null;
    sessionId: string | null;
    amountCents: number | null;
    currency: string | null;
  };
}

export type RefundRow = Selectable<DeskTables['refunds']>;
