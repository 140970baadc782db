import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  line,
  pageQuerySchema,
  requiredLine,
  timestampSchema,
} from './fields';
import { invoiceSchema } from './invoices';
import { sessionSchema } from './parking';

export const MAX_PLATE_SEARCH_LENGTH = 30;

const attentionSchema = z.enum([
  'declined',
  'payment_unknown',
  'paid_not_left',
  'entry_unanswered',
  'left_unpaid',
  'long_stay',
]);
export type Attention = z.infer<typeof attentionSchema>;

export const deskStaySchema = sessionSchema
  .pick({
    id: true,
    garageId: true,
    status: true,
    plate: true,
    startedAt: true,
    endedAt: true,
    leftAt: true,
    amountCents: true,
    refundedCents: true,
    currency: true,
    utcOffsetMinutes: true,
  })
  .extend({ driverName: z.string(), attention: attentionSchema.nullable() });
export type DeskStay = z.infer<typeof deskStaySchema>;

export const deskStayDetailSchema = deskStaySchema.extend({
  tariff: sessionSchema.shape.tariff,
  invoice: invoiceSchema.nullable(),
  refundPending: z.boolean(),
});
export type DeskStayDetail = z.infer<typeof deskStayDetailSchema>;

export const deskQuerySchema = pageQuerySchema.extend({
  view: z.enum(['parked', 'attention', 'past']).default('parked'),
  /** Any part of a plate. Past stays are found by the whole plate. */
  plate: line(MAX_PLATE_SEARCH_LENGTH).optional(),
});
export type DeskQuery = z.infer<typeof deskQuerySchema>;

const reasonSchema = requiredLine(200, 'Say why, for the log');

export const manualOpeningSchema = z.object({
  reason: reasonSchema,
  /** The stay that is being let in or out. */
  sessionId: idSchema.optional(),
});
export type ManualOpening = z.infer<typeof manualOpeningSchema>;

export const stayEndingSchema = z.object({
  resolution: z.enum(['charge', 'waive']),
  /** When left out: when the meter stopped, or else now. */
  endedAt: instantSchema.optional(),
  reason: reasonSchema,
});
export type StayEnding = z.infer<typeof stayEndingSchema>;

export const refundRequestSchema = z.object({
  /** Chosen by the caller. Repeating a request with the same one refunds nothing more. */
  requestId: requiredLine(64, 'Give the refund a request id'),
  amountCents: z.int('Enter an amount above zero').min(1),
  reason: reasonSchema,
});
export type RefundRequest = z.infer<typeof refundRequestSchema>;

export const logEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    'open_gate',
    'charge_stay',
    'waive_stay',
    'mark_left',
    'refund',
  ]),
  operatorName: z.string(),
  reason: z.string(),
  at: timestampSchema,
  utcOffsetMinutes: z.number(),
  gateName: z.string().nullable(),
  plate: z.string().nullable(),
  amountCents: z.number().nullable(),
  currency: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
