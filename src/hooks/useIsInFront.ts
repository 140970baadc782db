import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A system prompt over the app leaves it in front. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background',
  );
}
