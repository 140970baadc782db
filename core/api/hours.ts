import { z } from 'zod';
import { timestampSchema } from './fields';

/** 0 is Sunday. */
export const weekdaySchema = z.int('Choose a day of the week').min(0).max(6);

export const clockTimeSchema = z
  .string('Enter a time like 07:30')
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/** `closes` at or before `opens` runs past midnight. A day with no row is closed. */
export const hoursRowSchema = z.object({
  weekday: weekdaySchema,
  opens: clockTimeSchema,
  closes: clockTimeSchema,
  is24h: z.boolean(),
});
export type HoursRow = z.infer<typeof hoursRowSchema>;

const hoursRowInputSchema = hoursRowSchema
  .partial({ opens: true, closes: true, is24h: true })
  .refine(
    row => row.is24h || (row.opens && row.closes),
    'Give an opening and a closing time',
  )
  .transform(
    ({
      weekday,
      opens = '00:00',
      closes = '24:00',
      is24h = false,
    }): HoursRow => ({ weekday, opens, closes, is24h }),
  );

export const hoursInputSchema = z
  .array(hoursRowInputSchema)
  .max(42, 'Use at most 42 intervals a week');

/** Worked out by the server in the garage's timezone, which a phone cannot do. */
export const openingSchema = z.object({
  openNow: z.boolean(),
  /** Null while closed, and for a garage that never closes. */
  closesAt: timestampSchema.nullable(),
  /** Null while open, and for a garage that never opens. */
  opensAt: timestampSchema.nullable(),
  utcOffsetMinutes: z.number(),
});
export type Opening = z.infer<typeof openingSchema>;
