import { API_ERRORS, type ErrorCode } from '@liftlane/core/api/errors';
import type { Session } from '@liftlane/core/api/parking';
import { isOpen, type SessionStatus } from '@liftlane/core/stay';
import type { Passage } from '../../navigation/routes';
import type { Failure } from '../../services/failure';

export type Progress =
  | {
      step: 'paying' | 'opening' | 'reconnecting' | 'through';
      failure?: undefined;
    }
  | { step: 'stopped'; failure: Failure };

export interface Evidence {
  /** The stay in progress, as last heard of by any means. */
  session: Session | null;
  /** How our own request ended. Left out while it is under way. */
  reply?: Failure | 'accepted';
  /** Whether the server has been asked about the stay since the request failed. */
  isSessionNewer: boolean;
}

/** After these, the request may or may not have taken effect. */
const UNCERTAIN: Failure['code'][] = ['unreachable', 'server_error'];

/** The refusal that we would have been sent, going by the status that the request left behind. */
const MISSED_REFUSALS: Record<
  Passage['direction'],
  Partial<Record<SessionStatus, ErrorCode>>
> = {
  entry: { pending_entry: 'gate_no_ack' },
  exit: {
    payment_failed: 'payment_declined',
    pending_payment: 'payment_timeout',
    paid: 'gate_no_ack',
  },
};

/** The stay itself has the last word, since a reply can be lost and a gate can answer late. */
export function progressOf(
  passage: Passage,
  { session, reply, isSessionNewer }: Evidence,
): Progress {
  if (reply === 'accepted' || isThrough(passage, session)) {
    return { step: 'through' };
  }
  if (reply && !UNCERTAIN.includes(reply.code)) {
    return { step: 'stopped', failure: reply };
  }
  if (reply && !isSessionNewer) {
    return { step: 'reconnecting' };
  }
  if (!reply || session?.inFlight) {
    const isPaying = passage.direction === 'exit' && session?.status !== 'paid';
    return { step: isPaying ? 'paying' : 'opening' };
  }
  const code = session && MISSED_REFUSALS[passage.direction][session.status];
  return {
    step: 'stopped',
    failure: code ? { code, message: API_ERRORS[code][1] } : reply,
  };
}

function isThrough(passage: Passage, session: Session | null): boolean {
  if (passage.direction === 'exit') {
    return session?.id !== passage.sessionId;
  }
  return (
    session?.garageId === passage.garage.id &&
    isOpen(session) &&
    session.leftAt === null
  );
}
