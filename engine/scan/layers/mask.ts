import type { Size } from '@/domain/geometry';

import { allocateFloats, allocateIntegers, withScratchBuffers } from '../../bufferPool';
import { FULL_COVERAGE, INK_COVERAGE } from '../analysis/foreground';
import { encodeJbig2 } from '../jbig2/encodeJbig2';
import { optimizePatterns, type AmbiguousPixels } from '../jbig2/optimizePatterns';
import { computePatterns, createBitmap, type Bitmap } from '../jbig2/contextPatterns';
import { resampleInk, type InkSource, type ResampledInk } from './resampleInk';

/** The part of its prominence that a hairline gains, and that the gap between strokes loses. */
const PROMINENCE_GAIN = 0.8;
/** What it costs to break a hairline or to close a gap, beyond `MaskSettings.bitsPerCoverage`. */
const BITS_PER_PROMINENCE = 80;
/** Outside these limits a pixel is certainly paper, or certainly ink. */
const MAX_PAPER_COVERAGE = 0.1 * FULL_COVERAGE;
const MIN_SOLID_COVERAGE = 0.88 * FULL_COVERAGE;

export interface MaskSettings {
  size: Size;
  /** The strength of the unsharp mask. */
  sharpening: number;
  /** The distance in mask pixels from a stroke's centre to the paper beside it. */
  reachPx: number;
  /** A pixel may take the wrong value only this close to the threshold, as a part of full. */
  tolerance: number;
  /** The bits that a wrong pixel must save, for each unit of its distance from the threshold. */
  bitsPerCoverage: number;
  passCount: number;
}

/** Thresholds the ink's coverage at `settings.size`, and returns it as a JBIG2 stream. */
export function encodeMask(source: InkSource, settings: MaskSettings): Uint8Array {
  return withScratchBuffers(() => {
    const bitmap = createBitmap(settings.size);
    const ink = resampleInk(source, bitmap, settings.sharpening);
    const ambiguous = thresholdInk(ink, bitmap, settings);
    const patternMap = computePatterns(bitmap);
    optimizePatterns(patternMap, ambiguous, settings.passCount);
    return encodeJbig2(patternMap);
  });
}

/** Sets the ink's pixels in the bitmap, and returns those that could take either value. */
function thresholdInk(
  { levels, spans }: ResampledInk,
  { bits, stride }: Bitmap,
  { reachPx, tolerance, bitsPerCoverage }: MaskSettings,
): AmbiguousPixels {
  const capacity = spans.reduce((sum, index, position) => sum + (position % 2 ? index : -index), 0);
  const indices = allocateIntegers(capacity);
  const biases = allocateFloats(capacity);
  let count = 0;
  for (let span = 0; span < spans.length; span += 2) {
    for (let index = spans[span]; index < spans[span + 1]; index++) {
      const level = levels[index];
      if (level >= MIN_SOLID_COVERAGE) bits[index] = 1;
      if (level >= MIN_SOLID_COVERAGE || level <= MAX_PAPER_COVERAGE) continue;
      const across = measureProminence(levels, index, 1, reachPx);
      const down = measureProminence(levels, index, stride, reachPx);
      const prominence = (Math.max(across, down, 0) + Math.min(across, down, 0)) / FULL_COVERAGE;
      const margin = (level - INK_COVERAGE) / FULL_COVERAGE + PROMINENCE_GAIN * prominence;
      bits[index] = Number(margin >= 0);
      if (Math.abs(margin) >= tolerance) continue;
      indices[count] = index;
      biases[count++] = margin * (bitsPerCoverage + BITS_PER_PROMINENCE * Math.abs(prominence));
    }
  }
  return { indices: indices.subarray(0, count), biases: biases.subarray(0, count) };
}

/**
 * Along the axis of `step`: how far a local maximum rises above both its sides, the negative of
 * how far a local minimum falls below them, or else 0. A threshold alone would lose both.
 */
function measureProminence(
  levels: Uint8ClampedArray,
  index: number,
  step: number,
  reachPx: number,
) {
  if (index < reachPx * step) return 0;
  const level = levels[index];
  const rise = level - levels[index - step];
  const fall = level - levels[index + step];
  // On a plateau of two pixels, only the second counts.
  if (fall === 0 || (rise !== 0 && (rise ^ fall) < 0)) return 0;
  const isMaximum = fall > 0;
  let before = 0;
  let after = 0;
  for (let offset = step; offset <= reachPx * step; offset += step) {
    const first = levels[index - offset];
    const second = levels[index + offset];
    before = Math.max(before, isMaximum ? level - first : first - level);
    after = Math.max(after, isMaximum ? level - second : second - level);
  }
  return isMaximum ? Math.min(before, after) : 0 - Math.min(before, after);
}
