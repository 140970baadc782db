import { z } from 'zod';
import { MINUTES_PER_DAY } from '../duration';
import { requiredLine, timestampSchema } from './fields';
import { clockTimeSchema, weekdaySchema } from './hours';

export const MAX_TIERS = 200;
export const MAX_SPECIALS = 20;

const priceSchema = z
  .int('Enter a price')
  .min(0, 'A price cannot be negative')
  .max(100_000_000, 'That price is too high');

const tierSchema = z.object({
  upToMinutes: z
    .int('Enter a length from 1 minute to a year')
    .min(1)
    .max(366 * MINUTES_PER_DAY),
  priceCents: priceSchema,
});
export type Tier = z.infer<typeof tierSchema>;

/** A flat price for entering between two local times and leaving by the next `leaveBy`. */
const specialSchema = z.object({
  name: requiredLine(60, 'Name the special'),
  weekdays: z.array(weekdaySchema).min(1, 'Choose at least one day').max(7),
  enterFrom: clockTimeSchema,
  enterUntil: clockTimeSchema,
  leaveBy: clockTimeSchema,
  priceCents: priceSchema,
});
export type Special = z.infer<typeof specialSchema>;

/** A garage's rate card, with its tiers in order of length. */
export const ratesSchema = z.object({
  currency: z.string(),
  tiers: z.array(tierSchema),
  dailyMaxCents: z.number(),
  taxPercent: z.number(),
  taxIncluded: z.boolean(),
  specials: z.array(specialSchema),
});
export type Rates = z.infer<typeof ratesSchema>;

export const ratesInputSchema = z.object({
  currency: z
    .string('Enter a currency code like USD')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  tiers: z
    .array(tierSchema)
    .min(1, 'Add at least one rate')
    .max(MAX_TIERS, `Use at most ${MAX_TIERS} rates`)
    .refine(
      tiers =>
        new Set(tiers.map(tier => tier.upToMinutes)).size === tiers.length,
      'Two rates have the same length',
    )
    .overwrite(tiers =>
      [...tiers].sort((a, b) => a.upToMinutes - b.upToMinutes),
    ),
  dailyMaxCents: priceSchema,
  taxPercent: z
    .number('Enter a tax rate from 0 to 100')
    .min(0)
    .max(100)
    .multipleOf(0.001, 'Use at most three decimals'),
  taxIncluded: z.boolean().default(false),
  specials: z
    .array(specialSchema)
    .max(MAX_SPECIALS, `Use at most ${MAX_SPECIALS} specials`)
    .default([]),
});

/** The rate card as it applies to one stay: only the specials that its entry time earns, each with a deadline. */
export const tariffSchema = ratesSchema.extend({
  specials: z.array(
    z.object({
      name: z.string(),
      priceCents: z.number(),
      leaveBy: timestampSchema,
    }),
  ),
});
export type Tariff = z.infer<typeof tariffSchema>;

const quoteLineSchema = z.object({
  label: z.string(),
  amountCents: z.number(),
});
export type QuoteLine = z.infer<typeof quoteLineSchema>;

export const quoteSchema = z.object({
  minutes: z.number(),
  /** They add up to the total where tax is included, and to the subtotal otherwise. */
  lines: z.array(quoteLineSchema),
  subtotalCents: z.number(),
  taxCents: z.number(),
  totalCents: z.number(),
  currency: z.string(),
  taxPercent: z.number(),
  taxIncluded: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;
