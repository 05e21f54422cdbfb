import type { Size } from '@/domain/geometry';

import { allocateBytes } from '../bufferPool';

const MAX_PERCENTILE_SAMPLES = 4096;

/** One 8-bit sample per pixel, in rows from the top. */
export interface Plane extends Size {
  data: Uint8Array;
}

export function createPlane({ width, height }: Size): Plane {
  return { width, height, data: allocateBytes(width * height) };
}

export function mapPlane(plane: Plane, map: (value: number, index: number) => number): Plane {
  const result = createPlane(plane);
  for (let index = 0; index < plane.data.length; index++) {
    result.data[index] = map(plane.data[index], index);
  }
  return result;
}

/** The size of the grid of `cellPx` × `cellPx` cells that covers `size`. */
export function getGridSize({ width, height }: Size, cellPx: number): Size {
  return { width: Math.ceil(width / cellPx), height: Math.ceil(height / cellPx) };
}

/** The mean of each `cellPx` × `cellPx` cell. Cells at the right and bottom edges may be smaller. */
export function averageCells(plane: Plane, cellPx: number): Plane {
  const { width, height, data } = plane;
  const grid = createPlane(getGridSize(plane, cellPx));
  const columnSums = new Uint32Array(width);
  for (let cellY = 0; cellY < grid.height; cellY++) {
    const top = cellY * cellPx;
    const rowCount = Math.min(cellPx, height - top);
    columnSums.fill(0);
    for (let y = top; y < top + rowCount; y++) {
      for (let x = 0, index = y * width; x < width; x++) columnSums[x] += data[index++];
    }
    for (let cellX = 0; cellX < grid.width; cellX++) {
      const left = cellX * cellPx;
      const columnCount = Math.min(cellPx, width - left);
      let sum = 0;
      for (let x = left; x < left + columnCount; x++) sum += columnSums[x];
      grid.data[cellY * grid.width + cellX] = sum / (rowCount * columnCount) + 0.5;
    }
  }
  return grid;
}

/** The maximum of each `cellPx` × `cellPx` cell. */
export function findCellMaxima(plane: Plane, cellPx: number): Plane {
  const { width, height, data } = plane;
  const grid = createPlane(getGridSize(plane, cellPx));
  for (let y = 0; y < height; y++) {
    let cellIndex = Math.floor(y / cellPx) * grid.width;
    for (let left = 0; left < width; left += cellPx, cellIndex++) {
      const end = y * width + Math.min(width, left + cellPx);
      let maximum = grid.data[cellIndex];
      for (let index = y * width + left; index < end; index++) {
        if (data[index] > maximum) maximum = data[index];
      }
      grid.data[cellIndex] = maximum;
    }
  }
  return grid;
}

/** Bilinear interpolation of a grid of `cellPx` × `cellPx` cells back to the `size` that it covers. */
export function interpolateCells(grid: Plane, cellPx: number, size: Size): Plane {
  const plane = createPlane(size);
  const locate = (position: number, cellCount: number) =>
    Math.min(cellCount - 1, Math.max(0, (position + 0.5) / cellPx - 0.5));
  const columns = Float32Array.from({ length: size.width }, (_, x) => locate(x, grid.width));
  const row = new Float32Array(grid.width + 1);
  for (let y = 0; y < size.height; y++) {
    const gridY = locate(y, grid.height);
    const upper = Math.floor(gridY) * grid.width;
    const lower = Math.ceil(gridY) * grid.width;
    const weight = gridY % 1;
    for (let x = 0; x < grid.width; x++) {
      row[x] = grid.data[upper + x] + (grid.data[lower + x] - grid.data[upper + x]) * weight;
    }
    for (let x = 0, index = y * size.width; x < size.width; x++) {
      const left = columns[x] | 0;
      plane.data[index++] = row[left] + (row[left + 1] - row[left]) * (columns[x] - left) + 0.5;
    }
  }
  return plane;
}

/** The value that `fraction` of `values` lie below, or 0 when there are none. */
export function findPercentile(values: ArrayLike<number>, fraction: number): number {
  const step = Math.ceil(values.length / MAX_PERCENTILE_SAMPLES) | 1;
  const length = Math.ceil(values.length / step);
  const samples = Float32Array.from({ length }, (_, index) => values[index * step]);
  return samples.sort()[Math.floor(fraction * (length - 1))] ?? 0;
}
