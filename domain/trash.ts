export const TRASH_RETENTION_DAYS = 7;

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Days until a deleted file is purged, rounded up. 0 means that it has expired. */
export function getDaysLeft(deletedAt: string, nowMs: number): number {
  const elapsedDays = Math.max(0, nowMs - Date.parse(deletedAt)) / MS_PER_DAY;
  return Math.max(0, Math.ceil(TRASH_RETENTION_DAYS - elapsedDays));
}
