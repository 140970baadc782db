import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { quoteSchema } from './pricing';

export const sellerSchema = z.object({
  name: z.string(),
  address: z.string(),
  taxId: z.string().nullable(),
});
export type Seller = z.infer<typeof sellerSchema>;

/** A refund. Its amounts are positive. */
export const creditNoteSchema = z.object({
  id: idSchema,
  number: z.string(),
  subtotalCents: z.number(),
  taxCents: z.number(),
  totalCents: z.number(),
  issuedAt: timestampSchema,
  issuedOn: z.string(),
});
export type CreditNote = z.infer<typeof creditNoteSchema>;

export const invoiceSchema = quoteSchema.extend({
  id: idSchema,
  sessionId: idSchema,
  number: z.string(),
  issuedAt: timestampSchema,
  /** The day of `issuedAt` in the garage's timezone. */
  issuedOn: z.string(),
  timezone: z.string(),
  seller: sellerSchema,
  garageName: z.string(),
  driverName: z.string(),
  plate: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** The garage's offset at each time. They differ when the clocks changed during the stay. */
  utcOffsetMinutes: z.object({ startedAt: z.number(), endedAt: z.number() }),
  /** Both are null when there was nothing to charge. */
  cardLabel: z.string().nullable(),
  providerTxnId: z.string().nullable(),
  creditNotes: z.array(creditNoteSchema),
});
export type Invoice = z.infer<typeof invoiceSchema>;
