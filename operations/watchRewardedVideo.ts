import { getAdFreeUntil } from '@/domain/adFree';
import type { AdService } from '@/services/ads';
import { updateSettings } from '@/stores/settings';

/** `showRewarded` settles when the video closes, so this covers its load and its playback. */
export const REWARDED_TIMEOUT_MS = 120_000;

export type RewardOutcome = 'completed' | 'dismissed' | 'refused' | 'timeout' | 'offline';

async function playVideo(ads: AdService): Promise<RewardOutcome> {
  try {
    return (await ads.isOnline()) ? await ads.showRewarded() : 'offline';
  } catch {
    return 'refused';
  }
}

/** Only `completed` sets `adFreeUntil`. Rejects when that write fails. */
export async function watchRewardedVideo(ads: AdService): Promise<RewardOutcome> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<RewardOutcome>((resolve) => {
    timer = setTimeout(() => resolve('timeout'), REWARDED_TIMEOUT_MS);
  });
  const outcome = await Promise.race([playVideo(ads), timeout]);
  clearTimeout(timer);
  if (outcome === 'completed') await updateSettings({ adFreeUntil: getAdFreeUntil(Date.now()) });
  return outcome;
}
