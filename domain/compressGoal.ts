export const BYTES_PER_KB = 1024;

/** Some portals count a KB as 1,000 bytes. */
const BYTES_PER_DECIMAL_KB = 1000;

/** A portal may require a size strictly above its minimum. */
const PADDING_MARGIN_BYTES = 256;

export interface SizeLimit {
  maxKB: number;
  minKB?: number;
}

export const COMPRESS_LEVELS = ['low', 'medium', 'high'] as const;
export type CompressLevel = (typeof COMPRESS_LEVELS)[number];

export type CompressGoal =
  { mode: 'target'; limit: SizeLimit } | { mode: 'level'; level: CompressLevel };

export type FitStatus = { status: 'fits' } | { status: 'over'; overByKB: number };

export interface ByteRange {
  minBytes: number;
  maxBytes: number;
}

export function getFitStatus(resultBytes: number, maxKB: number): FitStatus {
  const excessBytes = resultBytes - maxKB * BYTES_PER_KB;
  if (excessBytes <= 0) return { status: 'fits' };
  return { status: 'over', overByKB: Math.ceil(excessBytes / BYTES_PER_KB) };
}

export function isOverLimit(sizeBytes: number, limit: SizeLimit | undefined): boolean {
  return limit !== undefined && getFitStatus(sizeBytes, limit.maxKB).status === 'over';
}

/** Whether `sizeBytes` meets both ends of `limit`, at 1,024 bytes per KB. */
export function isWithinLimit(sizeBytes: number, limit: SizeLimit): boolean {
  return !isOverLimit(sizeBytes, limit) && sizeBytes >= getTargetRange(limit).minBytes;
}

export function getGoalLimit(goal: CompressGoal): SizeLimit | undefined {
  return goal.mode === 'target' ? goal.limit : undefined;
}

/** The sizes that pass `limit` at both 1,000 and 1,024 bytes per KB, if any; else at 1,024. */
export function getTargetRange({ maxKB, minKB = 0 }: SizeLimit): ByteRange {
  const minBytes = Math.ceil(minKB * BYTES_PER_KB);
  const decimalMaxBytes = Math.floor(maxKB * BYTES_PER_DECIMAL_KB);
  const maxBytes = decimalMaxBytes >= minBytes ? decimalMaxBytes : Math.floor(maxKB * BYTES_PER_KB);
  return { minBytes, maxBytes };
}

/** The bytes to add to a file of `sizeBytes` so that it reaches the minimum of `limit`. */
export function getPaddingBytes(sizeBytes: number, limit: SizeLimit | undefined): number {
  if (!limit) return 0;
  const { minBytes, maxBytes } = getTargetRange(limit);
  if (sizeBytes >= minBytes) return 0;
  return Math.min(maxBytes, minBytes + PADDING_MARGIN_BYTES) - sizeBytes;
}
