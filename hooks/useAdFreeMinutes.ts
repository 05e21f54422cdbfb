import { useSyncExternalStore } from 'react';

import { getAdFreeMinutes } from '@/domain/adFree';
import { useSettingsStore } from '@/stores/settings';

const CLOCK_INTERVAL_MS = 15_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The remaining ad-free minutes. Renders again only when that number changes. */
export function useAdFreeMinutes(): number {
  const adFreeUntil = useSettingsStore((state) => state.settings.adFreeUntil);
  return useSyncExternalStore(subscribeToClock, () => getAdFreeMinutes(adFreeUntil, Date.now()));
}
