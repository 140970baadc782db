import type { Session } from '@liftlane/core/api/parking';
import { isDebt, isFreeToLeave } from '@liftlane/core/stay';

export type StayFacts = Pick<
  Session,
  'status' | 'endedAt' | 'leftAt' | 'amountCents' | 'refundedCents'
>;
export type Standing =
  Session['status'] | 'debt' | 'free_to_leave' | 'refunded' | 'part_refunded';

/** Where a stay stands, in the one word that a person would use. */
export function stayStanding(stay: StayFacts): Standing {
  if (isFreeToLeave(stay)) {
    return 'free_to_leave';
  }
  if (isDebt(stay) && stay.status !== 'pending_payment') {
    return 'debt';
  }
  if (stay.refundedCents > 0) {
    return stay.refundedCents === stay.amountCents
      ? 'refunded'
      : 'part_refunded';
  }
  return stay.status;
}

/** Null while the price can still rise. A declined stay that is still parked is priced anew at its next scan. */
export function fixedAmount({
  status,
  endedAt,
  amountCents,
}: StayFacts): number | null {
  return endedAt !== null || status === 'pending_payment' ? amountCents : null;
}
