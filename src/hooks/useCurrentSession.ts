import type { Session } from '@liftlane/core/api/parking';
import { sessions } from '../services/sessions';

/** The stay in progress, which `LiveData` keeps current. */
export function useCurrentSession(): Session | null {
  return sessions.endpoints.activeSession.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ session: data?.session ?? null }),
  }).session;
}
