import type { Quote, QuoteLine, Tariff } from './api/pricing';
import { formatDuration, MINUTES_PER_DAY, minutesBetween } from './duration';
import { applyTax } from './tax';

/** Prices a stay. The phone's running estimate, every quote and the charge itself all come from here. */
export function quoteStay(tariff: Tariff, from: Date, to: Date): Quote {
  const minutes = minutesBetween(from, to);
  let lines = meteredLines(tariff, minutes);
  for (const flatRate of flatRates(tariff, minutes, to)) {
    if (flatRate.amountCents < sumOf(lines)) {
      lines = [flatRate];
    }
  }
  const { currency, taxPercent, taxIncluded } = tariff;
  return {
    minutes,
    lines,
    ...applyTax(sumOf(lines), tariff),
    currency,
    taxPercent,
    taxIncluded,
  };
}

/** Card processors refuse tiny amounts, and a refusal would keep the gate shut. */
export function waiveBelowMinimum(quote: Quote, minimumCents: number): Quote {
  if (quote.totalCents === 0 || quote.totalCents >= minimumCents) {
    return quote;
  }
  const waiver = {
    label: 'Small amount waived',
    amountCents: -sumOf(quote.lines),
  };
  return { ...quote, lines: [...quote.lines, waiver], ...applyTax(0, quote) };
}

function meteredLines(tariff: Tariff, minutes: number): QuoteLine[] {
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  if (days === 0) {
    return [partOfDayLine(tariff, minutes)];
  }
  const fullDays = {
    label: `${formatDuration(days * MINUTES_PER_DAY)} at the daily maximum`,
    amountCents: days * tariff.dailyMaxCents,
  };
  const remainder = minutes % MINUTES_PER_DAY;
  return remainder === 0
    ? [fullDays]
    : [fullDays, partOfDayLine(tariff, remainder)];
}

function partOfDayLine(tariff: Tariff, minutes: number): QuoteLine {
  const tier = tariff.tiers.find(({ upToMinutes }) => upToMinutes >= minutes);
  if (tier && tier.priceCents <= tariff.dailyMaxCents) {
    return tierLine(tier);
  }
  return { label: 'Daily maximum', amountCents: tariff.dailyMaxCents };
}

/** Single prices that cover the whole stay: tiers longer than a day, and specials. */
function flatRates(
  tariff: Tariff,
  minutes: number,
  leavesAt: Date,
): QuoteLine[] {
  const longTiers = tariff.tiers
    .filter(
      ({ upToMinutes }) =>
        upToMinutes > MINUTES_PER_DAY && upToMinutes >= minutes,
    )
    .map(tierLine);
  const specials = tariff.specials
    .filter(({ leaveBy }) => leavesAt <= new Date(leaveBy))
    .map(({ name, priceCents }) => ({ label: name, amountCents: priceCents }));
  return [...longTiers, ...specials];
}

function tierLine(tier: Tariff['tiers'][number]): QuoteLine {
  return {
    label: `Up to ${formatDuration(tier.upToMinutes)}`,
    amountCents: tier.priceCents,
  };
}

function sumOf(lines: QuoteLine[]): number {
  return lines.reduce((sum, line) => sum + line.amountCents, 0);
}
