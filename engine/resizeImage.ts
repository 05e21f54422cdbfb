import type { Size } from '@/domain/geometry';

import { createRgbaImage, type RgbaImage, viewPixels } from './rgbaImage';

// Red and blue are 16 bits apart in a pixel, so one multiplication by a weight scales both.
const RED_BLUE_MASK = 0x00ff00ff;
const GREEN_MASK = 0x0000ff00;
const OPAQUE_ALPHA = 0xff000000;
const WEIGHT_BITS = 8;
const RED_BLUE_ROUNDING = 0x00800080;
const GREEN_ROUNDING = 0x00008000;

/** For each target pixel on one axis, the source pixels that it covers. */
interface Kernel {
  tapCount: number;
  firstIndexes: Int32Array;
  /** `tapCount` weights for each target pixel. They add up to 2 ** WEIGHT_BITS. */
  weights: Int32Array;
}

function createKernel(sourceLength: number, targetLength: number): Kernel {
  const ratio = sourceLength / targetLength;
  const tapCount = Math.min(sourceLength, Math.ceil(ratio) + 1);
  const firstIndexes = new Int32Array(targetLength);
  const weights = new Int32Array(targetLength * tapCount);
  for (let index = 0; index < targetLength; index++) {
    const start = index * ratio;
    const firstIndex = Math.min(Math.floor(start), sourceLength - tapCount);
    firstIndexes[index] = firstIndex;
    // Rounding the running total keeps the sum of the weights exact.
    let previousTotal = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const coverage = Math.max(0, Math.min(1, (firstIndex + tap + 1 - start) / ratio));
      const total = Math.round(coverage * 2 ** WEIGHT_BITS);
      weights[index * tapCount + tap] = total - previousTotal;
      previousTotal = total;
    }
  }
  return { tapCount, firstIndexes, weights };
}

/** The weighted mean of `tapCount` pixels that start at `offset` and lie `stride` apart. */
function averagePixels(
  pixels: Int32Array,
  offset: number,
  stride: number,
  weights: Int32Array,
  weightOffset: number,
  tapCount: number,
): number {
  let redBlue = RED_BLUE_ROUNDING;
  let green = GREEN_ROUNDING;
  for (let tap = 0; tap < tapCount; tap++) {
    const pixel = pixels[offset + tap * stride];
    const weight = weights[weightOffset + tap];
    redBlue = (redBlue + Math.imul(pixel & RED_BLUE_MASK, weight)) | 0;
    green = (green + Math.imul(pixel & GREEN_MASK, weight)) | 0;
  }
  return (
    ((redBlue >>> WEIGHT_BITS) & RED_BLUE_MASK) |
    ((green >>> WEIGHT_BITS) & GREEN_MASK) |
    OPAQUE_ALPHA
  );
}

function averageRows(source: Int32Array, kernel: Kernel, y: number, row: Int32Array): void {
  const { tapCount, firstIndexes, weights } = kernel;
  const offset = firstIndexes[y] * row.length;
  for (let x = 0; x < row.length; x++) {
    row[x] = averagePixels(source, offset + x, row.length, weights, y * tapCount, tapCount);
  }
}

function averageColumns(row: Int32Array, kernel: Kernel, targetRow: Int32Array): void {
  const { tapCount, firstIndexes, weights } = kernel;
  for (let x = 0; x < targetRow.length; x++) {
    targetRow[x] = averagePixels(row, firstIndexes[x], 1, weights, x * tapCount, tapCount);
  }
}

/** The rows `rowIndexes` of `source` resized to `size`, joined into one image. */
export function resizeRows(source: RgbaImage, size: Size, rowIndexes: number[]): RgbaImage {
  const { width } = size;
  const target = createRgbaImage({ width, height: rowIndexes.length });
  const sourcePixels = viewPixels(source);
  const targetPixels = viewPixels(target);
  const rowKernel = createKernel(source.height, size.height);
  const columnKernel = createKernel(source.width, width);
  const row = new Int32Array(source.width);
  rowIndexes.forEach((y, index) => {
    averageRows(sourcePixels, rowKernel, y, row);
    averageColumns(row, columnKernel, targetPixels.subarray(index * width, (index + 1) * width));
  });
  return target;
}

/** Resizes an opaque image by area averaging. Returns `source` itself if it has that size. */
export function resizeImage(source: RgbaImage, size: Size): RgbaImage {
  if (size.width === source.width && size.height === source.height) return source;
  return resizeRows(source, size, [...Array(size.height).keys()]);
}
