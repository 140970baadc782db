import { z } from 'zod';
import { MINUTES_PER_DAY, minutesBetween } from '../duration';

const MAX_PERIOD_DAYS = 366;

const dateSchema = z.iso
  .date('Choose a date')
  .refine(date => date >= '1970', 'Choose a later date');

/** Calendar days in the garage's timezone, both ends included. */
export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The period cannot end before it starts',
  })
  .refine(
    ({ from, to }) =>
      minutesBetween(new Date(from), new Date(to)) <
      MAX_PERIOD_DAYS * MINUTES_PER_DAY,
    {
      path: ['to'],
      error: 'Choose a period of a year at most',
    },
  );
export type Period = z.infer<typeof periodSchema>;

/** One for each currency that the garage took in the period. */
export const takingsSchema = z.object({
  currency: z.string(),
  invoiceCount: z.number(),
  invoicedCents: z.number(),
  refundedCents: z.number(),
  netCents: z.number(),
  /** The tax within `netCents`. */
  taxCents: z.number(),
  /** Every day of the period, in order. */
  days: z.array(z.object({ date: z.string(), netCents: z.number() })),
});
export type Takings = z.infer<typeof takingsSchema>;
