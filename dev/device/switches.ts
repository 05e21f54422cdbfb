import { create } from 'zustand';

import type { AdMode } from '../ads/createFakeAdService';

const SWITCHES_STORAGE_KEY = 'preview.switches';

export interface Switches {
  /** `none` passes no AdService, as the release does. Changing to or from it needs a restart. */
  ads: AdMode | 'none';
  isOffline: boolean;
  isCameraDenied: boolean;
  isStorageDenied: boolean;
  isCameraUnavailable: boolean;
  isScannerUnavailable: boolean;
  isBarcodeScannerUnavailable: boolean;
  isOcrFailing: boolean;
  isWhatsAppMissing: boolean;
  isBrowserMissing: boolean;
  isStorageFull: boolean;
}

const DEFAULT_SWITCHES: Switches = {
  ads: 'completed',
  isOffline: false,
  isCameraDenied: false,
  isStorageDenied: false,
  isCameraUnavailable: false,
  isScannerUnavailable: false,
  isBarcodeScannerUnavailable: false,
  isOcrFailing: false,
  isWhatsAppMissing: false,
  isBrowserMissing: false,
  isStorageFull: false,
};

export const useSwitches = create<Switches>(() => ({
  ...DEFAULT_SWITCHES,
  ...JSON.parse(sessionStorage.getItem(SWITCHES_STORAGE_KEY) ?? '{}'),
}));

export const getSwitches = useSwitches.getState;

/** Switches outlive a restart of the app, and reset in a new tab. */
export function setSwitches(changes: Partial<Switches>): void {
  useSwitches.setState(changes);
  sessionStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(getSwitches()));
}
