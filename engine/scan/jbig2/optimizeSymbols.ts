import { SYMBOL_COUNT, SYMBOL_PIXELS, type SymbolMap } from './symbols';

/** The pixels that may take either value, because the source is close to the threshold there. */
export interface AmbiguousPixels {
  indices: Int32Array;
  /** For each index, the distortion of a 0 minus the distortion of a 1, in units of coded bits. */
  biases: Float32Array;
}

/** A pixel whose flip would cost more than this is settled, and later passes skip it. */
const SETTLED_BITS = 5;
/** The count that each symbol starts with, in the estimate of its probability. */
const PRIOR_COUNT = 0.4;
/** What the adaptive coder spends on the first pixel of a context, and on learning it. */
const NEW_CONTEXT_BITS = 3;

/**
 * Gives each ambiguous pixel the value with the lowest distortion plus coded size. A pixel is part
 * of its own symbol and of the symbols that it predicts, so all of those count. Edges become
 * regular instead of noisy, and no other pixel changes.
 */
export function optimizeSymbols(
  { symbols, counts, stride }: SymbolMap,
  { indices, biases }: AmbiguousPixels,
  passCount: number,
): void {
  // The pixel at `index` is bit `n` of the symbol at `index + offsets[n]`.
  const offsets = Int32Array.from(SYMBOL_PIXELS, ([x, y]) => -(y * stride + x));
  const isSettled = new Uint8Array(indices.length);
  for (let pass = 0; pass < passCount; pass++) {
    const { presentBits, addedBits } = estimateSymbolBits(counts);
    for (let candidate = 0; candidate < indices.length; candidate++) {
      if (isSettled[candidate]) continue;
      const index = indices[candidate];
      let flipCost = symbols[index] & 1 ? biases[candidate] : -biases[candidate];
      for (let bit = 0; bit < offsets.length; bit++) {
        const symbol = symbols[index + offsets[bit]];
        flipCost += addedBits[symbol ^ (1 << bit)] - presentBits[symbol];
      }
      if (flipCost > SETTLED_BITS) isSettled[candidate] = 1;
      if (flipCost >= 0) continue;
      for (let bit = 0; bit < offsets.length; bit++) {
        counts[symbols[index + offsets[bit]]]--;
        counts[(symbols[index + offsets[bit]] ^= 1 << bit)]++;
      }
    }
  }
}

/** By symbol: the coded size of one of its occurrences, and of one more. */
function estimateSymbolBits(counts: Int32Array) {
  const estimateBits = (count: number, otherCount: number) =>
    count + otherCount === 0
      ? NEW_CONTEXT_BITS
      : Math.log2((count + otherCount + 2 * PRIOR_COUNT) / (count + PRIOR_COUNT));
  const presentBits = new Float32Array(SYMBOL_COUNT);
  const addedBits = new Float32Array(SYMBOL_COUNT);
  for (let symbol = 0; symbol < SYMBOL_COUNT; symbol++) {
    presentBits[symbol] = estimateBits(Math.max(0, counts[symbol] - 1), counts[symbol ^ 1]);
    addedBits[symbol] = estimateBits(counts[symbol], counts[symbol ^ 1]);
  }
  return { presentBits, addedBits };
}
