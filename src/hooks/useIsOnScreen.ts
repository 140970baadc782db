import { useIsFocused } from '@react-navigation/native';
import { useIsInFront } from './useIsInFront';

/** True while the user can see this screen. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  return useIsInFront() && isFocused;
}
