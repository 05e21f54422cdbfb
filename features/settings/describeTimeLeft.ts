import type { TFunction } from 'i18next';

const MINUTES_PER_HOUR = 60;

/** "24 h left", "23 h 5 min left" or "5 min left". */
export function describeTimeLeft(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return t('ads.adFree.minutesLeft', { minutes });
  if (minutes === 0) return t('ads.adFree.hoursLeft', { hours });
  return t('ads.adFree.hoursAndMinutesLeft', { hours, minutes });
}
