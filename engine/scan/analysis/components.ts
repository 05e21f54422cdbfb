import type { Rect } from '@/domain/geometry';

import type { Plane } from '../plane';

/** An 8-connected set of samples, with its bounding box. */
export interface Component extends Rect {
  area: number;
  /** The start index and the exclusive end index of each horizontal run, alternately. */
  runs: number[];
}

/** Finds the components of the samples that are at least `threshold`. */
export function findComponents(plane: Plane, threshold: number): Component[] {
  const { starts, ends, parents } = linkRuns(plane, threshold);
  const components: Component[] = [];
  const componentIndices = new Int32Array(starts.length);
  for (let run = 0; run < starts.length; run++) {
    const y = Math.floor(starts[run] / plane.width);
    const x = starts[run] - y * plane.width;
    const length = ends[run] - starts[run];
    // A root is the first run of its component.
    const root = findRoot(parents, run);
    if (root === run) {
      componentIndices[run] = components.length;
      components.push({ x, y, width: length, height: 1, area: 0, runs: [] });
    }
    const component = components[componentIndices[root]];
    const right = Math.max(component.x + component.width, x + length);
    component.x = Math.min(component.x, x);
    component.width = right - component.x;
    component.height = y + 1 - component.y;
    component.area += length;
    component.runs.push(starts[run], ends[run]);
  }
  return components;
}

export function visitComponent({ runs }: Component, visit: (index: number) => void): void {
  for (let run = 0; run < runs.length; run += 2) {
    for (let index = runs[run]; index < runs[run + 1]; index++) visit(index);
  }
}

/** Lists the runs, and joins those that touch in a union-find forest. */
function linkRuns({ width, height, data }: Plane, threshold: number) {
  const starts: number[] = [];
  const ends: number[] = [];
  const parents: number[] = [];
  let upperRun = 0;
  for (let y = 0; y < height; y++) {
    const firstRunOfRow = starts.length;
    const rowEnd = (y + 1) * width;
    for (let index = y * width; index < rowEnd; index++) {
      if (data[index] < threshold) continue;
      const start = index;
      while (index < rowEnd && data[index] >= threshold) index++;
      const run = starts.length;
      starts.push(start);
      ends.push(index);
      parents.push(run);
      while (upperRun < firstRunOfRow && ends[upperRun] + width < start) upperRun++;
      for (let other = upperRun; other < firstRunOfRow && starts[other] + width <= index; other++) {
        const firstRoot = findRoot(parents, other);
        const secondRoot = findRoot(parents, run);
        parents[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
      }
    }
    upperRun = firstRunOfRow;
  }
  return { starts, ends, parents };
}

function findRoot(parents: number[], run: number): number {
  let root = run;
  while (parents[root] !== root) root = parents[root] = parents[parents[root]];
  return root;
}
