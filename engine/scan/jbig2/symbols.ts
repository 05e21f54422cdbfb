import type { Size } from '@/domain/geometry';

/** Blank columns and rows after the image, so that the template needs no bounds check. */
const PADDING_PX = 4;

/** A 1-bit image. Pixel (x, y) is `bits[y * stride + x]`, and the padding is 0. */
export interface Bitmap extends Size {
  stride: number;
  bits: Uint8Array;
}

/**
 * For each pixel of a bitmap, its symbol: the pixel in bit 0, and above it the 13 pixels that are
 * its context in generic region template 1 (ITU-T T.88, figure 4).
 */
export interface SymbolMap extends Size {
  stride: number;
  symbols: Uint16Array;
}

/** The template's movable pixel, at its nominal position, for which decoders have a fast path. */
export const ADAPTIVE_PIXEL = { x: 3, y: -1 };

/** The offset of the pixel in each bit of a symbol. */
// prettier-ignore
export const SYMBOL_PIXELS = [
  [0, 0], [-1, 0], [-2, 0], [-3, 0],
  [3, -1], [2, -1], [1, -1], [0, -1], [-1, -1], [-2, -1],
  [2, -2], [1, -2], [0, -2], [-1, -2],
];
export const SYMBOL_COUNT = 2 ** SYMBOL_PIXELS.length;

/** The bits of a symbol that a step to the right keeps: all but the first of each row. */
const SHIFTED_BITS = 0b1110_111110_1110;

export function createBitmap({ width, height }: Size): Bitmap {
  const stride = width + PADDING_PX;
  return { width, height, stride, bits: new Uint8Array(stride * (height + PADDING_PX)) };
}

export function computeSymbols({ width, height, stride, bits }: Bitmap): SymbolMap {
  const symbols = new Uint16Array(bits.length);
  const words = new DataView(bits.buffer);
  const upperOffset = stride - 3;
  const topOffset = 2 * stride - 2;
  const end = (height + 2) * stride;
  let symbol = 0;
  for (let index = 0; index < end; index++) {
    if (symbol === 0 && index >= topOffset) {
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
    symbol = ((symbol << 1) & SHIFTED_BITS) | bits[index] | (upper << 4) | (top << 10);
    symbols[index] = symbol;
  }
  return { width, height, stride, symbols };
}

/** The index after the run of equal symbols that starts at `start`, at most `end`. */
export function findRunEnd(symbols: Uint16Array, start: number, end: number): number {
  const symbol = symbols[start];
  let index = start + 1;
  if (symbol === 0) {
    while (
      index + 4 <= end &&
      (symbols[index] | symbols[index + 1] | symbols[index + 2] | symbols[index + 3]) === 0
    )
      index += 4;
  }
  while (index < end && symbols[index] === symbol) index++;
  return index;
}
