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
  const tapCount = Math.min(sourceLength, Number.isInteger(ratio) ? ratio : Math.ceil(ratio) + 1);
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

/** Sets `row`, from `startX` up to `endX`, to the mean of the source rows under target row `y`. */
function averageRows(
  source: Int32Array,
  kernel: Kernel,
  y: number,
  row: Int32Array,
  startX: number,
  endX: number,
): void {
  const { tapCount, firstIndexes, weights } = kernel;
  const stride = row.length;
  const offset = firstIndexes[y] * stride;
  for (let x = startX; x < endX; x++) {
    row[x] = averagePixels(source, offset + x, stride, weights, y * tapCount, tapCount);
  }
}

/** Fills `targetRow` with the target columns that start at `startX`. */
function averageColumns(
  row: Int32Array,
  kernel: Kernel,
  startX: number,
  targetRow: Int32Array,
): void {
  const { tapCount, firstIndexes, weights } = kernel;
  for (let x = startX; x < startX + targetRow.length; x++) {
    targetRow[x - startX] = averagePixels(row, firstIndexes[x], 1, weights, x * tapCount, tapCount);
  }
}

/** From each row `y` of `source` resized to `size`, the `width` pixels from `getStartX(y)` on. */
export function resizeRowSpans(
  source: RgbaImage,
  size: Size,
  width: number,
  getStartX: (y: number) => number,
): RgbaImage {
  const target = createRgbaImage({ width, height: size.height });
  const sourcePixels = viewPixels(source);
  const targetPixels = viewPixels(target);
  const rowKernel = createKernel(source.height, size.height);
  const columnKernel = createKernel(source.width, size.width);
  const { firstIndexes, tapCount } = columnKernel;
  const row = new Int32Array(source.width);
  for (let y = 0; y < size.height; y++) {
    const startX = getStartX(y);
    const sourceEndX = firstIndexes[startX + width - 1] + tapCount;
    averageRows(sourcePixels, rowKernel, y, row, firstIndexes[startX], sourceEndX);
    averageColumns(row, columnKernel, startX, targetPixels.subarray(y * width, (y + 1) * width));
  }
  return target;
}

/** Resizes an opaque image by area averaging. Returns `source` itself if it has that size. */
export function resizeImage(source: RgbaImage, size: Size): RgbaImage {
  if (size.width === source.width && size.height === source.height) return source;
  return resizeRowSpans(source, size, size.width, () => 0);
}
