import { PATTERN_COUNT, PATTERN_PIXELS, type PatternMap } from './contextPatterns';

/** The pixels that may take either value, because the source is close to the threshold there. */
export interface AmbiguousPixels {
  indices: Int32Array;
  /** For each index, the distortion of a 0 minus the distortion of a 1, in units of coded bits. */
  biases: Float32Array;
}

/** A pixel whose flip would cost more than this is settled, and later passes skip it. */
const SETTLED_BITS = 5;
/** The count that each pattern starts with, in the estimate of its probability. */
const PRIOR_COUNT = 0.4;
/** What the adaptive coder spends on the first pixel of a context, and on learning it. */
const NEW_CONTEXT_BITS = 3;

/**
 * Gives each ambiguous pixel the value with the lowest distortion plus coded size. A pixel is part
 * of its own pattern and of the patterns that it predicts, so all of those count. Edges become
 * regular instead of noisy, and no other pixel changes.
 */
export function optimizePatterns(
  { patterns, counts, stride }: PatternMap,
  { indices, biases }: AmbiguousPixels,
  passCount: number,
): void {
  // The pixel at `index` is bit `n` of the pattern at `index + offsets[n]`.
  const offsets = Int32Array.from(PATTERN_PIXELS, ([x, y]) => -(y * stride + x));
  const isSettled = new Uint8Array(indices.length);
  for (let pass = 0; pass < passCount; pass++) {
    const { presentBits, addedBits } = estimatePatternBits(counts);
    for (let candidate = 0; candidate < indices.length; candidate++) {
      if (isSettled[candidate]) continue;
      const index = indices[candidate];
      let flipCost = patterns[index] & 1 ? biases[candidate] : -biases[candidate];
      for (let bit = 0; bit < offsets.length; bit++) {
        const pattern = patterns[index + offsets[bit]];
        flipCost += addedBits[pattern ^ (1 << bit)] - presentBits[pattern];
      }
      if (flipCost > SETTLED_BITS) isSettled[candidate] = 1;
      if (flipCost >= 0) continue;
      for (let bit = 0; bit < offsets.length; bit++) {
        counts[patterns[index + offsets[bit]]]--;
        counts[(patterns[index + offsets[bit]] ^= 1 << bit)]++;
      }
    }
  }
}

/** By pattern: the coded size of one of its occurrences, and of one more. */
function estimatePatternBits(counts: Int32Array) {
  const estimateBits = (count: number, otherCount: number) =>
    count + otherCount === 0
      ? NEW_CONTEXT_BITS
      : Math.log2((count + otherCount + 2 * PRIOR_COUNT) / (count + PRIOR_COUNT));
  const presentBits = new Float32Array(PATTERN_COUNT);
  const addedBits = new Float32Array(PATTERN_COUNT);
  for (let pattern = 0; pattern < PATTERN_COUNT; pattern++) {
    presentBits[pattern] = estimateBits(Math.max(0, counts[pattern] - 1), counts[pattern ^ 1]);
    addedBits[pattern] = estimateBits(counts[pattern], counts[pattern ^ 1]);
  }
  return { presentBits, addedBits };
}
