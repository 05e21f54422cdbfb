import { BYTES_PER_KB, getPaddingBytes, getTargetRange, type SizeLimit } from './compressGoal';
import { clamp } from './geometry';

/** The search stops at the first fit that uses this part of the limit. */
const MIN_BUDGET_USE = 0.85;

/** After this many encodes the size estimate is treated as unreliable, and the search bisects. */
const MAX_ESTIMATED_ENCODE_COUNT = 4;

interface Sized {
  sizeBytes: number;
}

export interface SizeSearch<Setting, Output extends Sized> {
  limit: SizeLimit;
  /** Not empty. Ordered from the smallest readable output to top quality. */
  settings: readonly Setting[];
  /** Settings above top quality, in the same order. Used only to reach `limit.minKB`. */
  settingsForMinimum?: readonly Setting[];
  /**
   * The expected output size in bytes: positive, and increasing along the settings. It selects
   * the first setting; later ones need only its ratios, since measured sizes calibrate it.
   * It is read again before each encode, so it may learn from the earlier ones.
   */
  estimateBytes(setting: Setting): number;
  /** Called at most once for each setting. A rejection ends the search. */
  encode(setting: Setting): Promise<Output>;
}

export interface SizeSearchResult<Setting, Output> {
  setting: Setting;
  /** The best output within the target range's maximum; if there is none, the smallest. */
  output: Output;
  /** The bytes that the caller must add inside the format to reach `limit.minKB`. */
  paddingBytes: number;
}

interface Attempt<Output> {
  index: number;
  output: Output;
}

/** True when a file of `sizeBytes` needs neither compression nor padding. */
export function isInTargetRange(sizeBytes: number, limit: SizeLimit): boolean {
  const { minBytes, maxBytes } = getTargetRange(limit);
  return sizeBytes >= minBytes && sizeBytes <= maxBytes;
}

/**
 * Finds a setting whose output is in the target range of `limit` and uses its budget. It is a
 * binary search whose first probes are interpolated, and it holds at most two outputs between
 * encodes. The caller keeps the input instead when that is in range, or smaller than an output
 * that is over the limit.
 */
export async function searchSize<Setting, Output extends Sized>(
  search: SizeSearch<Setting, Output>,
): Promise<SizeSearchResult<Setting, Output>> {
  const { minBytes, maxBytes } = getTargetRange(search.limit);
  const enoughBytes = Math.max(minBytes, search.limit.maxKB * BYTES_PER_KB * MIN_BUDGET_USE);
  const goalBytes = (enoughBytes + maxBytes) / 2;
  const settings = [...search.settings, ...(search.settingsForMinimum ?? [])];
  const topQualityIndex = search.settings.length - 1;

  let fitting: Attempt<Output> | undefined;
  let oversized: Attempt<Output> | undefined;
  let lowIndex = 0;
  let highIndex = topQualityIndex;

  for (let encodeCount = 0; lowIndex <= highIndex; encodeCount++) {
    const estimates = settings.map((setting) => search.estimateBytes(setting));
    const index =
      encodeCount < MAX_ESTIMATED_ENCODE_COUNT
        ? clamp(estimateIndex(estimates, goalBytes, fitting, oversized), lowIndex, highIndex)
        : Math.floor((lowIndex + highIndex) / 2);
    const output = await search.encode(settings[index]);

    if (output.sizeBytes > maxBytes) {
      oversized = { index, output };
      highIndex = index - 1;
      continue;
    }
    fitting = { index, output };
    lowIndex = index + 1;
    if (output.sizeBytes >= (index < topQualityIndex ? enoughBytes : minBytes)) break;
    if (index === topQualityIndex) highIndex = settings.length - 1;
  }

  const best = fitting ?? oversized;
  if (!best) throw new RangeError('settings is empty');
  return {
    setting: settings[best.index],
    output: best.output,
    paddingBytes: getPaddingBytes(best.output.sizeBytes, search.limit),
  };
}

/** Returns the index whose estimate, calibrated by the attempts, is nearest to `goalBytes`. */
function estimateIndex(
  estimates: number[],
  goalBytes: number,
  fitting?: Attempt<Sized>,
  oversized?: Attempt<Sized>,
): number {
  const reference = fitting ?? oversized;
  if (!reference) return findNearestIndex(estimates, goalBytes);

  // Two attempts also calibrate the slope, on a log-log scale.
  const exponent =
    fitting && oversized
      ? Math.log(estimates[oversized.index] / estimates[fitting.index]) /
        Math.log(oversized.output.sizeBytes / fitting.output.sizeBytes)
      : 1;
  const sizeRatio = goalBytes / reference.output.sizeBytes;
  return findNearestIndex(estimates, estimates[reference.index] * sizeRatio ** exponent);
}

function findNearestIndex(values: number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}
