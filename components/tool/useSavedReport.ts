import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { losslessRouteKeys } from '@/stores/losslessRoutes';
import { savedRouteKeys } from '@/stores/savedRoutes';

/** Calls `onSaved` when this route's results are saved, or a later tool saves all their pages. */
export function useSavedReport(isSaved: boolean, onSaved?: () => void): void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const reportSaved = useEffectEvent(() => onSaved?.());
  // Inside `beforeRemove`, `navigation.getState()` no longer has the routes being removed.
  const routes = useNavigationState((state) => state.routes);
  const laterRoutes = routes.slice(routes.findIndex((route) => route.key === key) + 1);
  const isChainLossless = useEffectEvent(() =>
    laterRoutes.every((route) => losslessRouteKeys.has(route.key)),
  );

  useEffect(() => {
    if (!isSaved) {
      // Only createFinishAction resets the stack, and only after a save.
      return navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type === 'RESET' && isChainLossless()) reportSaved();
      });
    }
    reportSaved();
    savedRouteKeys.add(key);
    return () => void savedRouteKeys.delete(key);
  }, [isSaved, key, navigation]);
}
