import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { Passage } from './routes';

/**
 * Drops the screens that led to the gate, so Back cannot return to the button that paid.
 * The fixed key makes a double tap open one screen.
 */
export function goToGate(
  params: Passage,
): (state: NavigationState) => NavigationAction {
  return state =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [
        ...state.routes.slice(0, 1),
        { key: 'gate', name: 'GateOpening', params },
      ],
    });
}
