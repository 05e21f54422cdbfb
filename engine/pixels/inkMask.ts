import { clamp, type Rect, type Size } from '@/domain/geometry';

import { RGBA_CHANNEL_COUNT, type RgbaImage } from '../rgbaImage';
import { createPlane, type Plane } from '../scan/plane';
import { findPercentile } from './histogram';

/** Even a tight crop of a thumb print has this much bare paper. */
const PAPER_FRACTION = 0.35;
/** Paper grain stays below this multiple of the paper's typical darkness, plus the margin. */
const GRAIN_FACTOR = 2;
const GRAIN_MARGIN = 7;
const MAX_FAINT_THRESHOLD = 36;
/** Ink that is this much darker than the faint threshold is certain. */
const CERTAIN_INK_MARGIN = 28;

/** 0 for white to 255, by the darkest channel, so that coloured ink counts in full. */
export function measureDarkness(image: RgbaImage): Plane {
  const plane = createPlane(image);
  const { data } = image;
  for (let index = 0; index < plane.data.length; index++) {
    const offset = index * RGBA_CHANNEL_COUNT;
    plane.data[index] = 255 - Math.min(data[offset], data[offset + 1], data[offset + 2]);
  }
  return plane;
}

/**
 * Returns 1 for each ink pixel of an evenly lit image. A faint pixel is ink only when it connects
 * to certain ink (hysteresis), which keeps the tail of a stroke and drops paper grain.
 */
export function findInkMask(image: RgbaImage): Uint8Array {
  const { width, height, data: darkness } = blurPlane(measureDarkness(image));
  const faintThreshold = Math.min(
    MAX_FAINT_THRESHOLD,
    GRAIN_FACTOR * findPercentile(darkness, PAPER_FRACTION) + GRAIN_MARGIN,
  );

  const mask = new Uint8Array(darkness.length);
  const stack = new Int32Array(darkness.length);
  let stackSize = 0;
  const markInk = (index: number, threshold: number) => {
    if (mask[index] || darkness[index] < threshold) return;
    mask[index] = 1;
    stack[stackSize++] = index;
  };
  for (let index = 0; index < mask.length; index++) {
    markInk(index, faintThreshold + CERTAIN_INK_MARGIN);
  }
  while (stackSize > 0) {
    const index = stack[--stackSize];
    const x = index % width;
    if (x > 0) markInk(index - 1, faintThreshold);
    if (x < width - 1) markInk(index + 1, faintThreshold);
    if (index >= width) markInk(index - width, faintThreshold);
    if (index < width * (height - 1)) markInk(index + width, faintThreshold);
  }
  return mask;
}

/** The box around the set pixels, in fractions of the mask's size. Null when none is set. */
export function findMaskRect(mask: Uint8Array, { width, height }: Size): Rect | null {
  const firstIndex = mask.indexOf(1);
  if (firstIndex < 0) return null;
  const top = Math.floor(firstIndex / width);
  const bottom = Math.floor(mask.lastIndexOf(1) / width) + 1;
  let left = width;
  let right = 0;
  for (let y = top; y < bottom; y++) {
    const row = mask.subarray(y * width, (y + 1) * width);
    if (!row.includes(1)) continue;
    left = Math.min(left, row.indexOf(1));
    right = Math.max(right, row.lastIndexOf(1) + 1);
  }
  return {
    x: left / width,
    y: top / height,
    width: (right - left) / width,
    height: (bottom - top) / height,
  };
}

/** The mean of each 3 × 3 block. It lowers grain far more than it lowers a line. */
function blurPlane(plane: Plane): Plane {
  const { width, height, data } = plane;
  const result = createPlane(plane);
  const columnSums = new Uint16Array(width + 2);
  for (let y = 0; y < height; y++) {
    const [above, row, below] = [y - 1, y, y + 1].map((rowY) => clamp(rowY, 0, height - 1) * width);
    for (let x = 0; x < width; x++) {
      columnSums[x + 1] = data[above + x] + data[row + x] + data[below + x];
    }
    columnSums[0] = columnSums[1];
    columnSums[width + 1] = columnSums[width];
    for (let x = 0; x < width; x++) {
      result.data[row + x] = (columnSums[x] + columnSums[x + 1] + columnSums[x + 2]) / 9;
    }
  }
  return result;
}
