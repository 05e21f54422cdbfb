import type { TFunction } from 'i18next';

import type { IconName } from '@/constants/icons';
import type { SizeLimit } from '@/domain/compressGoal';
import { formatLimit } from '@/domain/formatSize';
import type { PhotoRule, PhotoSize, PhotoSubject } from '@/domain/photoRule';

export const SUBJECT_ICONS: Record<PhotoSubject, IconName> = {
  portrait: 'account-box-outline',
  signature: 'signature-freehand',
  thumb: 'fingerprint',
  declaration: 'text-box-edit-outline',
  other: 'image-outline',
};

export function describeSize(t: TFunction, size: PhotoSize): string[] {
  switch (size.kind) {
    case 'exact':
      return [t('photo.rule.pixels', { width: size.width, height: size.height })];
    case 'ratio':
      return [t('photo.rule.minPixels', { width: size.minWidth, height: size.minHeight })];
    case 'any':
      return [];
  }
}

/** "20 KB to 50 KB" or "Under 50 KB". */
export function describeLimit(t: TFunction, { minKB, maxKB }: SizeLimit): string {
  const maximum = formatLimit(maxKB);
  return minKB
    ? t('result.range', { minimum: formatLimit(minKB), maximum })
    : t('photo.rule.under', { maximum });
}

/** Short phrases for the pixels, if the rule has any, and for the KB range. */
export function describeRule(t: TFunction, { size, limit }: PhotoRule): string[] {
  return [...describeSize(t, size), describeLimit(t, limit)];
}
