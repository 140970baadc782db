export interface TaxRule {
  taxPercent: number;
  taxIncluded: boolean;
}

export interface Totals {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

// A rate has up to three decimals, so in thousandths of a percent it is a whole number.
const HUNDRED_PERCENT = 100_000;

/** `cents × part ÷ whole`, rounded half up, in integers throughout. */
export function shareOf(cents: number, part: number, whole: number): number {
  const doubled = 2n * BigInt(cents) * BigInt(part);
  return Number((doubled + BigInt(whole)) / (2n * BigInt(whole)));
}

export function applyTax(priceCents: number, rule: TaxRule): Totals {
  const rate = Math.round(rule.taxPercent * 1000);
  if (rule.taxIncluded) {
    const taxCents = shareOf(priceCents, rate, HUNDRED_PERCENT + rate);
    return {
      subtotalCents: priceCents - taxCents,
      taxCents,
      totalCents: priceCents,
    };
  }
  const taxCents = shareOf(priceCents, rate, HUNDRED_PERCENT);
  return {
    subtotalCents: priceCents,
    taxCents,
    totalCents: priceCents + taxCents,
  };
}
