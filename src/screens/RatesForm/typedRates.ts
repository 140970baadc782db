import {
  type Rates,
  ratesInputSchema,
  type Tier,
} from '@liftlane/core/api/pricing';
import { formatDuration } from '@liftlane/core/duration';
import { toDecimalText } from '@liftlane/core/money';
import {
  typedClockTime,
  typedDuration,
  typedPercent,
  typedPrice,
} from '@liftlane/core/typed';
import { z } from 'zod';

export type TypedTier = Record<keyof Tier, string>;

/** The rate card as it stands in the form: the API's fields, as text. */
export interface TypedRates {
  currency: string;
  tiers: TypedTier[];
  dailyMaxCents: string;
  taxPercent: string;
  taxIncluded: boolean;
  specials: (Omit<Rates['specials'][number], 'priceCents'> & {
    priceCents: string;
  })[];
}

export const BLANK_TIER: TypedTier = { upToMinutes: '', priceCents: '' };

export function currencyCode(typed: string): string {
  return typed.trim().toUpperCase();
}

export function typedTier(currency: string): z.ZodType<Tier, TypedTier> {
  return z
    .object({ upToMinutes: typedDuration, priceCents: typedPrice(currency) })
    .pipe(ratesInputSchema.shape.tiers.element);
}

/** How a price reads depends on the currency, which is part of the same form. */
export const typedRatesSchema: z.ZodType<Rates, TypedRates> = z
  .custom<TypedRates>()
  .transform((typed, context): z.input<typeof ratesInputSchema> => {
    const currency = currencyCode(typed.currency);
    const price = typedPrice(currency);
    const special = z.object({
      name: z.string(),
      weekdays: z.array(z.number()),
      enterFrom: typedClockTime,
      enterUntil: typedClockTime,
      leaveBy: typedClockTime,
      priceCents: price,
    });
    const { data, error } = z
      .object({
        tiers: z.array(typedTier(currency)),
        dailyMaxCents: price,
        taxPercent: typedPercent,
        specials: z.array(special),
      })
      .safeParse(typed);
    error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
    return data ? { ...typed, ...data } : z.NEVER;
  })
  .pipe(ratesInputSchema);

export function toTypedTier(
  { upToMinutes, priceCents }: Tier,
  currency: string,
): TypedTier {
  return {
    upToMinutes: formatDuration(upToMinutes),
    priceCents: toDecimalText(priceCents, currency),
  };
}

export function toTypedRates(rates: Rates): TypedRates {
  const { currency } = rates;
  return {
    ...rates,
    tiers: rates.tiers.map(tier => toTypedTier(tier, currency)),
    dailyMaxCents: toDecimalText(rates.dailyMaxCents, currency),
    taxPercent: String(rates.taxPercent),
    specials: rates.specials.map(special => ({
      ...special,
      priceCents: toDecimalText(special.priceCents, currency),
    })),
  };
}
