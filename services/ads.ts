import type { ComponentType } from 'react';

export interface AdBanner {
  /** In dp. */
  height: number;
  View: ComponentType;
}

export interface AdService {
  isOnline(): Promise<boolean>;
  loadBanner(): Promise<AdBanner>;
  showRewarded(): Promise<'completed' | 'dismissed'>;
}
