import type { Tier } from '@liftlane/core/api/pricing';
import { MINUTES_PER_DAY } from '@liftlane/core/duration';

/** Carries the tiers on in steps, from the longest within a day, until the daily maximum or the day's end takes over. */
export function fillTiers(
  tiers: Tier[],
  step: Tier,
  dailyMaxCents: number,
): Tier[] {
  const sorted = [...tiers].sort((a, b) => a.upToMinutes - b.upToMinutes);
  const filled = sorted.filter(tier => tier.upToMinutes <= MINUTES_PER_DAY);
  const longerThanADay = sorted.slice(filled.length);

  let { upToMinutes, priceCents } = filled.at(-1) ?? {
    upToMinutes: 0,
    priceCents: 0,
  };
  while (
    upToMinutes < MINUTES_PER_DAY &&
    priceCents + step.priceCents < dailyMaxCents
  ) {
    upToMinutes = Math.min(upToMinutes + step.upToMinutes, MINUTES_PER_DAY);
    priceCents += step.priceCents;
    filled.push({ upToMinutes, priceCents });
  }
  return [...filled, ...longerThanADay];
}
