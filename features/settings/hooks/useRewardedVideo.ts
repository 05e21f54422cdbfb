import { t } from 'i18next';
import { create } from 'zustand';

import { dismissSnackbar, showErrorSnackbar, showSnackbar } from '@/components/ui/Snackbar';
import { watchRewardedVideo } from '@/operations/watchRewardedVideo';
import type { AdService } from '@/services/ads';

/** A request outlives the screen, so reopening Settings must not start a second one. */
const useRequestStore = create(() => ({ isPending: false }));

export function useRewardedVideo(ads: AdService) {
  const isPending = useRequestStore((state) => state.isPending);

  async function watchVideo() {
    if (useRequestStore.getState().isPending) return;
    useRequestStore.setState({ isPending: true });
    dismissSnackbar();
    await watchRewardedVideo(ads).then(
      (outcome) => showSnackbar({ message: t(`ads.outcome.${outcome}`) }),
      showErrorSnackbar,
    );
    useRequestStore.setState({ isPending: false });
  }

  return { isPending, watchVideo };
}
