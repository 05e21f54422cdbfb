import type { TFunction } from 'i18next';

const MS_PER_MINUTE = 60_000;

/** `nowMs` can lag behind a new file, so a later time counts as today. */
export function isToday(createdAt: string, nowMs: number): boolean {
  return Date.parse(createdAt) >= new Date(nowMs).setHours(0, 0, 0, 0);
}

export function getMonthName(t: TFunction, monthIndex: number): string {
  return t('library.months').split(',')[monthIndex];
}

/** "2 min ago" or "1 h ago" today, "4 Jan" this year, and "4 Jan 2026" before. */
export function describeAge(t: TFunction, createdAt: string, nowMs: number): string {
  const date = new Date(createdAt);
  if (!isToday(createdAt, nowMs)) {
    const day = `${date.getDate()} ${getMonthName(t, date.getMonth())}`;
    const year = date.getFullYear();
    return year === new Date(nowMs).getFullYear() ? day : `${day} ${year}`;
  }
  const minutes = Math.floor((nowMs - date.getTime()) / MS_PER_MINUTE);
  if (minutes < 1) return t('library.justNow');
  if (minutes < 60) return t('library.minutesAgo', { minutes });
  return t('library.hoursAgo', { hours: Math.floor(minutes / 60) });
}
