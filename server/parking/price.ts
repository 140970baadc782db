import type { Quote, Tariff } from '@liftlane/core/api/pricing';
import { addMinutes } from '@liftlane/core/duration';
import { quoteStay, waiveBelowMinimum } from '@liftlane/core/fee';
import type { Context } from '../context';
import type { Stay } from './tables';

const SCAN_MINUTES = 5;

/** An exit scan holds its price, and can be retried, for this long. */
export function isFresh(scannedAt: Date | null, now: Date): boolean {
  return scannedAt !== null && now < addMinutes(scannedAt, SCAN_MINUTES);
}

/** The moment that the stay is charged up to: a stopped meter, a held price, or else now. */
export function chargedUntil(stay: Stay, now: Date): Date {
  // A charge whose outcome is unknown keeps its price for as long as that takes.
  const isHeld =
    stay.status === 'pending_payment' || isFresh(stay.priceHeldAt, now);
  return stay.endedAt ?? (isHeld ? stay.priceHeldAt : null) ?? now;
}

export function chargeFor(
  { payments }: Context,
  tariff: Tariff,
  from: Date,
  to: Date,
): Quote {
  return waiveBelowMinimum(
    quoteStay(tariff, from, to),
    payments.minimumChargeCents(tariff.currency),
  );
}
