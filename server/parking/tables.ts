import type { Quote, Tariff } from '@liftlane/core/api/pricing';
import type { SessionStatus } from '@liftlane/core/stay';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { PaymentOutcome } from '../payments/PaymentGateway';

export interface ParkingTables {
  sessions: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    vehicleId: string;
    garageId: string;
    entryGateId: string;
    exitGateId: string | null;
    status: SessionStatus;
    plate: string;
    plateKey: string;
    tariff: Tariff;
    startedAt: Date;
    endedAt: Date | null;
    paidAt: Date | null;
    leftAt: Date | null;
    amountCents: number | null;
    refundedCents: Generated<number>;
    invoiceId: string | null;
    exitPayload: string | null;
    exitScannedAt: Date | null;
    priceHeldAt: Date | null;
    inFlightId: string | null;
    inFlightUntil: Date | null;
    version: Generated<number>;
    rentalExpired: Generated<boolean>;
    inProgress: GeneratedAlways<boolean>;
  };
  paymentAttempts: {
    id: string;
    sessionId: string;
    status: PaymentOutcome['status'];
    quote: Quote;
    providerRef: string;
    cardLabel: string;
  };
  gateCommands: {
    id: string;
    gateId: string;
    sessionId: string | null;
    status: Generated<'sent' | 'acked' | 'failed'>;
    sentAt: Date;
  };
}

/** A session's row. `Session` is what the API shows of it. */
export type Stay = Omit<Selectable<ParkingTables['sessions']>, 'inProgress'>;
export type StayChange = Partial<Stay>;
export type Attempt = Selectable<ParkingTables['paymentAttempts']>;
