import type { Session } from '@liftlane/core/api/parking';
import type { Quote } from '@liftlane/core/api/pricing';
import { MS_PER_MINUTE } from '@liftlane/core/duration';
import { quoteStay } from '@liftlane/core/fee';
import { useServerTime } from './useServerTime';

/** What the stay costs so far, worked out anew as each of its minutes begins. */
export function useRunningQuote({
  tariff,
  startedAt,
  endedAt,
}: Pick<Session, 'tariff' | 'startedAt' | 'endedAt'>): Quote {
  const minuteBeganMs = useServerTime(MS_PER_MINUTE, Date.parse(startedAt));
  return quoteStay(
    tariff,
    new Date(startedAt),
    new Date(endedAt ?? minuteBeganMs + 1),
  );
}
