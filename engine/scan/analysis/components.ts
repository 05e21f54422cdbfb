import type { Rect } from '@/domain/geometry';

import { allocateIntegers, recycleBuffers } from '../../bufferPool';
import type { Plane } from '../plane';

/** An 8-connected set of samples, with its bounding box. */
export interface Component extends Rect {
  area: number;
  /** The start index and the exclusive end index of each horizontal run, alternately. */
  runs: Int32Array;
}

/** Finds the components of the samples that are at least `threshold`, which is positive. */
export function findComponents(plane: Plane, threshold: number): Component[] {
  const { starts, ends, parents } = linkRuns(plane, threshold);
  // All the components' runs share one array, grouped by root. A root is its component's first run.
  const lengths = allocateIntegers(starts.length);
  for (let run = 0; run < starts.length; run++)
    lengths[(parents[run] = findRoot(parents, run))] += 2;
  const allRuns = allocateIntegers(2 * starts.length);
  const writeOffsets = allocateIntegers(starts.length);
  const groups: Int32Array[] = [];
  for (let run = 0, offset = 0; run < starts.length; run++) {
    const root = parents[run];
    if (root === run) {
      writeOffsets[root] = offset;
      groups.push(allRuns.subarray(offset, (offset += lengths[root])));
    }
    allRuns[writeOffsets[root]++] = starts[run];
    allRuns[writeOffsets[root]++] = ends[run];
  }
  return groups.map((runs) => createComponent(runs, plane.width));
}

function createComponent(runs: Int32Array, planeWidth: number): Component {
  let left = planeWidth;
  let right = 0;
  let area = 0;
  for (let run = 0; run < runs.length; run += 2) {
    const x = runs[run] % planeWidth;
    const length = runs[run + 1] - runs[run];
    left = Math.min(left, x);
    right = Math.max(right, x + length);
    area += length;
  }
  const top = Math.floor(runs[0] / planeWidth);
  const bottom = Math.floor(runs[runs.length - 2] / planeWidth) + 1;
  return { x: left, y: top, width: right - left, height: bottom - top, area, runs };
}

export function visitComponent({ runs }: Component, visit: (index: number) => void): void {
  for (let run = 0; run < runs.length; run += 2) {
    for (let index = runs[run]; index < runs[run + 1]; index++) visit(index);
  }
}

/** Lists the runs, and joins those that touch in a union-find forest. */
function linkRuns({ width, height, data }: Plane, threshold: number) {
  let starts: Int32Array = new Int32Array();
  let ends = starts;
  let parents = starts;
  let runCount = 0;
  const words = new DataView(data.buffer, data.byteOffset, data.length);
  let upperRun = 0;
  for (let y = 0; y < height; y++) {
    if (starts.length < runCount + width)
      [starts, ends, parents] = [starts, ends, parents].map((array) => growArray(array, width));
    const firstRunOfRow = runCount;
    const rowEnd = (y + 1) * width;
    for (let index = y * width; index < rowEnd; index++) {
      while (index + 4 < rowEnd && words.getInt32(index) === 0) index += 4;
      if (data[index] < threshold) continue;
      const start = index;
      while (index < rowEnd && data[index] >= threshold) index++;
      const run = runCount++;
      starts[run] = start;
      ends[run] = index;
      parents[run] = run;
      while (upperRun < firstRunOfRow && ends[upperRun] + width < start) upperRun++;
      for (let other = upperRun; other < firstRunOfRow && starts[other] + width <= index; other++) {
        const firstRoot = findRoot(parents, other);
        const secondRoot = findRoot(parents, run);
        parents[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
      }
    }
    upperRun = firstRunOfRow;
  }
  return { starts: starts.subarray(0, runCount), ends, parents };
}

function growArray(array: Int32Array, minGrowth: number): Int32Array {
  const grown = allocateIntegers(2 * array.length + minGrowth);
  grown.set(array);
  recycleBuffers(array);
  return grown;
}

function findRoot(parents: Int32Array, run: number): number {
  let root = run;
  while (parents[root] !== root) root = parents[root] = parents[parents[root]];
  return root;
}
