import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { savedRouteKeys } from '@/stores/savedRoutes';

/** Calls `onSaved` when this route's results are saved, or when a later tool of its chain finishes. */
export function useSavedReport(isSaved: boolean, onSaved?: () => void): void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const reportSaved = useEffectEvent(() => onSaved?.());

  useEffect(() => {
    if (!isSaved) {
      // Only createFinishAction resets the stack, and only after a save.
      return navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type === 'RESET') reportSaved();
      });
    }
    reportSaved();
    savedRouteKeys.add(key);
    return () => void savedRouteKeys.delete(key);
  }, [isSaved, key, navigation]);
}
