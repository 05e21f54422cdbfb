import type { Size } from '@/domain/geometry';

import { allocateBytes } from '../../bufferPool';

/** Blank columns and rows after the image, so that the template needs no bounds check. */
const PADDING_PX = 4;

/** A 1-bit image. Pixel (x, y) is `bits[y * stride + x]`, and the padding is 0. */
export interface Bitmap extends Size {
  stride: number;
  bits: Uint8Array;
}

/**
 * For each pixel of a bitmap, its context pattern: the pixel in bit 0, and above it the 13 pixels that are
 * its context in generic region template 1 (ITU-T T.88, figure 4).
 */
export interface PatternMap extends Size {
  stride: number;
  patterns: Uint16Array;
  /** The number of occurrences of each pattern. */
  counts: Int32Array;
}

/** The template's movable pixel, at its nominal position, for which decoders have a fast path. */
export const ADAPTIVE_PIXEL = { x: 3, y: -1 };

/** The offset of the pixel in each bit of a pattern. */
// prettier-ignore
export const PATTERN_PIXELS = [
  [0, 0], [-1, 0], [-2, 0], [-3, 0],
  [3, -1], [2, -1], [1, -1], [0, -1], [-1, -1], [-2, -1],
  [2, -2], [1, -2], [0, -2], [-1, -2],
];
export const PATTERN_COUNT = 2 ** PATTERN_PIXELS.length;

/** The bits of a pattern that a step to the right keeps: all but the first of each row. */
const SHIFTED_BITS = 0b1110_111110_1110;

export function createBitmap({ width, height }: Size): Bitmap {
  const stride = width + PADDING_PX;
  return { width, height, stride, bits: allocateBytes(stride * (height + PADDING_PX)) };
}

export function computePatterns({ width, height, stride, bits }: Bitmap): PatternMap {
  const patterns = new Uint16Array(allocateBytes(2 * bits.length).buffer, 0, bits.length);
  const counts = new Int32Array(PATTERN_COUNT);
  const words = new DataView(bits.buffer);
  const upperOffset = stride - 3;
  const topOffset = 2 * stride - 2;
  const end = (height + 2) * stride;
  let pattern = 0;
  for (let index = 0; index < end; index++) {
    if (pattern === 0 && index >= topOffset) {
      // Blank paper, four pixels at a time.
      while (
        index < end &&
        (words.getInt32(index) |
          words.getInt32(index - upperOffset) |
          words.getInt32(index - topOffset)) ===
          0
      )
        index += 4;
    }
    const upper = index >= upperOffset ? bits[index - upperOffset] : 0;
    const top = index >= topOffset ? bits[index - topOffset] : 0;
    pattern = ((pattern << 1) & SHIFTED_BITS) | bits[index] | (upper << 4) | (top << 10);
    patterns[index] = pattern;
    counts[pattern]++;
  }
  counts[0] += patterns.length - counts.reduce((sum, count) => sum + count);
  return { width, height, stride, patterns, counts };
}
