import { z } from 'zod';
import { SESSION_STATUSES } from '../stay';
import { idSchema, timestampSchema } from './fields';
import { openingSchema } from './hours';
import { invoiceSchema } from './invoices';
import { quoteSchema, ratesSchema, tariffSchema } from './pricing';

/** What a driver at a gate needs of a garage. It travels with the session, so the phone has it offline. */
const visitedGarageSchema = openingSchema.extend({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  city: z.string(),
  helpPhone: z.string(),
});
export type VisitedGarage = z.infer<typeof visitedGarageSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  vehicleId: idSchema,
  garageId: idSchema,
  entryGateId: idSchema,
  exitGateId: idSchema.nullable(),
  status: z.enum(SESSION_STATUSES),
  /** True while a server is waiting for the payment provider or a gate, so the status is about to change. */
  inFlight: z.boolean(),
  /** When the entry gate acknowledged. Until it does, when it was last told to open. */
  startedAt: timestampSchema,
  /** When the meter stopped. */
  endedAt: timestampSchema.nullable(),
  /** When an exit opened, or an operator ended the stay. */
  leftAt: timestampSchema.nullable(),
  /** The total with tax, once the meter has stopped. */
  amountCents: z.number().nullable(),
  refundedCents: z.number(),
  currency: z.string(),
  invoiceId: idSchema.nullable(),
  plate: z.string(),
  tariff: tariffSchema,
  /** The garage's offset at `startedAt`. */
  utcOffsetMinutes: z.number(),
  garage: visitedGarageSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const activeSessionSchema = z.object({
  serverTime: timestampSchema,
  session: sessionSchema.nullable(),
});
export type ActiveSession = z.infer<typeof activeSessionSchema>;

// The longest text that a QR code can hold.
export const scanSchema = z.object({ payload: z.string().max(7089) });

export const scanPreviewSchema = z.discriminatedUnion('direction', [
  z.object({
    direction: z.literal('entry'),
    gateName: z.string(),
    garage: visitedGarageSchema,
    rates: ratesSchema,
  }),
  z.object({
    direction: z.literal('exit'),
    gateName: z.string(),
    garage: visitedGarageSchema,
    /** While it is `pending_entry`, the quote runs from the last entry command. Once `paid`, the quote is what was paid. */
    session: sessionSchema,
    quote: quoteSchema,
  }),
]);
export type ScanPreview = z.infer<typeof scanPreviewSchema>;

export const entryScanSchema = scanSchema.extend({
  vehicleId: idSchema.nullish(),
});
export type EntryScan = z.infer<typeof entryScanSchema>;

export const paymentChoiceSchema = z.object({
  /** The default card when left out. */
  paymentMethodId: idSchema.optional(),
  /** The total that the driver saw. Nothing is charged if it is no longer the price. */
  expectedTotalCents: z.int().min(0).optional(),
});
export type PaymentChoice = z.infer<typeof paymentChoiceSchema>;

export const exitScanSchema = scanSchema.extend(paymentChoiceSchema.shape);
export type ExitScan = z.infer<typeof exitScanSchema>;

export const checkInSchema = z.object({ session: sessionSchema });
export type CheckIn = z.infer<typeof checkInSchema>;

export const receiptSchema = z.object({
  session: sessionSchema,
  invoice: invoiceSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export interface GateAck {
  commandId: string;
  gateId: string;
  sessionId: string;
}

/** What the server sends on the socket, to the session's driver alone. */
export interface SocketEvents {
  'session:update': (session: Session) => void;
  'gate:ack': (ack: GateAck) => void;
}
