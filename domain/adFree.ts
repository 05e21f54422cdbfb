const MINUTE_MS = 60_000;
const AD_FREE_DURATION_MS = 24 * 60 * MINUTE_MS;

/** The `adFreeUntil` that a video completed at `nowMs` grants. */
export function getAdFreeUntil(nowMs: number): string {
  return new Date(nowMs + AD_FREE_DURATION_MS).toISOString();
}

/** The remaining minutes, rounded up, so that the result is 0 only once `adFreeUntil` has passed. */
export function getAdFreeMinutes(adFreeUntil: string | undefined, nowMs: number): number {
  if (adFreeUntil === undefined) return 0;
  return Math.max(0, Math.ceil((Date.parse(adFreeUntil) - nowMs) / MINUTE_MS));
}
