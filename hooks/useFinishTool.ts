import { CommonActions, type NavigationState } from '@react-navigation/native';

import { interruptedRouteKeys } from '@/stores/interruptedRoutes';

import { useAppNavigation } from './useAppNavigation';

/**
 * The index of the route that a finished tool returns to: the tabs, a form kit, or the screen that
 * a shared file interrupted, which may hold unsaved work.
 */
export function findReturnIndex({ routes }: NavigationState): number {
  const index = routes.findLastIndex(
    ({ key, name }) => name === 'kit' || interruptedRouteKeys.has(key),
  );
  return Math.max(0, index);
}

export function createFinishAction(state: NavigationState) {
  const index = findReturnIndex(state);
  return CommonActions.reset({ ...state, index, routes: state.routes.slice(0, index + 1) });
}

/** Returns the action of a tool's Done button. */
export function useFinishTool(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.dispatch(createFinishAction);
}
