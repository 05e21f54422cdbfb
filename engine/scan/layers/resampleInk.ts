import { clamp } from '@/domain/geometry';

import { allocateBytes } from '../../bufferPool';
import { FULL_COVERAGE } from '../analysis/foreground';
import type { Bitmap } from '../jbig2/contextPatterns';
import type { Plane } from '../plane';

/** The Gaussians of the filter, in pixels of the source or of the target, whichever are larger. */
const NARROW_SIGMA = 0.42;
const WIDE_SIGMA = 1.2;
const FILTER_WIDTH = 3;

export const BLANK_CELL = 0;
export const EDGE_CELL = 1;
/** All ink, as its neighbours are. */
export const SOLID_CELL = 2;

export interface InkSource {
  coverage: Plane;
  cellPx: number;
  /** By cell: BLANK_CELL, EDGE_CELL or SOLID_CELL. Only edge cells are filtered. */
  cellKinds: Plane;
}

export interface ResampledInk {
  /** The coverage, indexed as the bitmap's bits are. */
  levels: Uint8ClampedArray;
  /** The start index and the exclusive end index of each span that is not blank, alternately. */
  spans: number[];
}

interface Filter {
  tapCount: number;
  /** By target pixel: the first source pixel, and `tapCount` weights. */
  starts: Int32Array;
  weights: Float32Array;
}

/** Resamples the coverage to the size of `target`, with an unsharp mask of `sharpening`. */
export function resampleInk(
  { coverage, cellPx, cellKinds }: InkSource,
  target: Bitmap,
  sharpening: number,
): ResampledInk {
  const columns = createFilter(coverage.width, target.width, sharpening);
  const rows = createFilter(coverage.height, target.height, sharpening);
  const targetPxPerCell = (cellPx * target.width) / coverage.width;
  const firstColumns = Int32Array.from({ length: cellKinds.width + 1 }, (_, cellX) =>
    Math.min(target.width, Math.round(cellX * targetPxPerCell)),
  );
  const levels = new Uint8ClampedArray(
    allocateBytes(target.bits.length).buffer,
    0,
    target.bits.length,
  );
  const spans: number[] = [];
  const filteredRow = new Float32Array(coverage.width);
  for (let y = 0; y < target.height; y++) {
    const cellY = Math.floor(((y + 0.5) * coverage.height) / target.height / cellPx);
    const kinds = cellKinds.data.subarray(cellY * cellKinds.width, (cellY + 1) * cellKinds.width);
    const row = levels.subarray(y * target.stride);
    for (let cellX = 0; cellX < kinds.length;) {
      const kind = kinds[cellX];
      const left = firstColumns[cellX];
      while (cellX < kinds.length && kinds[cellX] === kind) cellX++;
      const right = firstColumns[cellX];
      if (kind === BLANK_CELL || right === left) continue;
      spans.push(y * target.stride + left, y * target.stride + right);
      if (kind === SOLID_CELL) {
        row.fill(FULL_COVERAGE, left, right);
      } else {
        const sourceRight = columns.starts[right - 1] + columns.tapCount;
        filterVertically(coverage, rows, y, columns.starts[left], sourceRight, filteredRow);
        filterHorizontally(filteredRow, columns, left, right, row);
      }
    }
  }
  return { levels, spans };
}

function filterVertically(
  { width, data }: Plane,
  { tapCount, starts, weights }: Filter,
  y: number,
  left: number,
  right: number,
  output: Float32Array,
): void {
  const firstWeight = y * tapCount;
  const firstRow = starts[y] * width;
  for (let x = left; x < right; x++) {
    let sum = 0;
    for (let tap = 0, index = firstRow + x; tap < tapCount; tap++, index += width) {
      sum += data[index] * weights[firstWeight + tap];
    }
    output[x] = sum;
  }
}

function filterHorizontally(
  row: Float32Array,
  { tapCount, starts, weights }: Filter,
  left: number,
  right: number,
  output: Uint8ClampedArray,
): void {
  for (let x = left; x < right; x++) {
    let sum = 0;
    for (let tap = 0, start = starts[x]; tap < tapCount; tap++) {
      sum += row[start + tap] * weights[x * tapCount + tap];
    }
    output[x] = sum;
  }
}

function createFilter(sourceLength: number, targetLength: number, sharpening: number): Filter {
  const ratio = sourceLength / targetLength;
  const unit = Math.max(1, ratio);
  const tapCount = Math.min(sourceLength, Math.round(FILTER_WIDTH * unit));
  const starts = new Int32Array(targetLength);
  const weights = new Float32Array(targetLength * tapCount);
  for (let target = 0; target < targetLength; target++) {
    const centre = (target + 0.5) * ratio - 0.5;
    const start = clamp(Math.round(centre - (tapCount - 1) / 2), 0, sourceLength - tapCount);
    const addGaussian = (sigma: number, totalWeight: number) => {
      const getValue = (tap: number) =>
        Math.exp(-0.5 * ((start + tap - centre) / (sigma * unit)) ** 2);
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) sum += getValue(tap);
      for (let tap = 0; tap < tapCount; tap++) {
        weights[target * tapCount + tap] += (totalWeight * getValue(tap)) / sum;
      }
    };
    starts[target] = start;
    addGaussian(NARROW_SIGMA, 1 + sharpening);
    addGaussian(WIDE_SIGMA, -sharpening);
  }
  return { tapCount, starts, weights };
}
