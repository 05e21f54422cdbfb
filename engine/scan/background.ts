import { closePlane } from './morphology';
import type { Plane } from './plane';

/**
 * The paper's brightness in each cell of a grid of mean brightness, as if it had no ink on it.
 * Dark features up to `maxStrokeCells` wide count as ink; wider ones, such as shadows, as paper.
 */
export function estimateCellBackground(cells: Plane, maxStrokeCells: number): Plane {
  return closePlane(cells, Math.ceil(maxStrokeCells / 2));
}
