import { useIsOnScreen } from './useIsOnScreen';

const POLL_MS = 5000;

/** Query options that keep an operator's screen live while it is in view. */
export function useLivePolling(): { pollingInterval: number } {
  return { pollingInterval: useIsOnScreen() ? POLL_MS : 0 };
}
