import type { Session } from '@liftlane/core/api/parking';
import type { Quote } from '@liftlane/core/api/pricing';
import { quoteStay, waiveBelowMinimum } from '@liftlane/core/fee';

/** The bill for a stay whose meter an operator has stopped. */
export function quoteDebt({
  tariff,
  startedAt,
  endedAt,
  amountCents,
}: Session): Quote {
  const quote = quoteStay(
    tariff,
    new Date(startedAt),
    new Date(endedAt ?? startedAt),
  );
  // Only the server knows the processor's minimum, and an amount of zero says that it applied.
  return amountCents === 0 ? waiveBelowMinimum(quote, Infinity) : quote;
}
