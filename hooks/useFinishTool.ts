import { CommonActions } from '@react-navigation/native';

import { interruptedRouteKeys } from '@/stores/interruptedRoutes';

import { useAppNavigation } from './useAppNavigation';

/**
 * Returns the action of a tool's Done button. It closes every screen above the tabs, above a form
 * kit, or above the screen that a shared file interrupted, which may hold unsaved work.
 */
export function useFinishTool(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.dispatch((state) => {
      const returnIndex = state.routes.findLastIndex(
        ({ key, name }) => name === 'kit' || interruptedRouteKeys.has(key),
      );
      const index = Math.max(0, returnIndex);
      return CommonActions.reset({ ...state, index, routes: state.routes.slice(0, index + 1) });
    });
}
