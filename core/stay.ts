export const SESSION_STATUSES = [
  'pending_entry',
  'active',
  'pending_payment',
  'paid',
  'payment_failed',
  'closed_manual',
] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

/** An open session has begun and is not yet paid for or waived. */
const OPEN_STATUSES: SessionStatus[] = [
  'active',
  'pending_payment',
  'payment_failed',
];

/** Paying and leaving are separate facts, so where a stay stands takes both. */
interface Progress {
  status: SessionStatus;
  leftAt: Date | string | null;
}

export function isOpen({ status }: Progress): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Paid, but no exit has opened yet. */
export function isFreeToLeave({ status, leftAt }: Progress): boolean {
  return status === 'paid' && leftAt === null;
}

/** The car is out, but the stay is not paid for. */
export function isDebt(session: Progress): boolean {
  return isOpen(session) && session.leftAt !== null;
}

/** The driver still has something to do: get in, pay, or get out. */
export function isInProgress(session: Progress): boolean {
  return (
    session.status === 'pending_entry' ||
    isOpen(session) ||
    isFreeToLeave(session)
  );
}
