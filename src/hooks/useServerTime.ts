import { useSyncExternalStore } from 'react';
import { sessions } from '../services/sessions';

// Several times a second, so that the timer never skips one.
const CHECK_MS = 250;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  return () => clearInterval(timer);
}

/** The server's time in milliseconds, rounded down to whole steps from `originMs`. Its caller renders once a step. */
export function useServerTime(stepMs: number, originMs = 0): number {
  const { clockSkewMs } = sessions.endpoints.activeSession.useQueryState(
    undefined,
    {
      selectFromResult: ({ data }) => ({ clockSkewMs: data?.clockSkewMs ?? 0 }),
    },
  );
  return useSyncExternalStore(subscribe, () => {
    const steps = Math.floor((Date.now() + clockSkewMs - originMs) / stepMs);
    return originMs + Math.max(0, steps) * stepMs;
  });
}
