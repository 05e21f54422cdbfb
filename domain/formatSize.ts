import { BYTES_PER_KB } from './compressGoal';
import { KB_PER_MB } from './sizeLimit';

const MAX_DECIMAL_COUNT = 3;

/**
 * Formats a file size as "48 KB" or "2.2 MB". It rounds up, so a file that is over a limit never
 * reads as within it. With `limitKB`, a file that fits never reads as above that limit either.
 */
export function formatSize(sizeBytes: number, limitKB = Infinity): string {
  const sizeKB = sizeBytes / BYTES_PER_KB;
  const roundedKB = Math.ceil(sizeKB);
  const isMB = roundedKB >= KB_PER_MB;
  const roundedMB = Math.ceil((sizeKB * 10) / KB_PER_MB) / 10;

  const displayedKB = isMB ? roundedMB * KB_PER_MB : roundedKB;
  if (sizeKB <= limitKB && displayedKB > limitKB) {
    return isMB
      ? `${Math.floor((sizeKB * 100) / KB_PER_MB) / 100} MB`
      : `${Math.floor(sizeKB * 10) / 10} KB`;
  }
  return isMB ? `${roundedMB} MB` : `${roundedKB} KB`;
}

/** Formats a limit without rounding it: "50 KB", "1.5 MB", "1500 KB". The space does not break. */
export function formatLimit(limitKB: number): string {
  const limitMB = limitKB / KB_PER_MB;
  const isMB = limitMB >= 1 && roundDecimals(limitMB) === limitMB;
  return isMB ? `${limitMB}\u00A0MB` : `${roundDecimals(limitKB)}\u00A0KB`;
}

function roundDecimals(value: number): number {
  return Number(value.toFixed(MAX_DECIMAL_COUNT));
}
