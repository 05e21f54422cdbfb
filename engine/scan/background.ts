import { closePlane } from './morphology';
import { averageCells, interpolateCells, type Plane } from './plane';

/** Cells across the widest stroke: enough to follow a shadow, few enough to average out noise. */
const CELLS_PER_STROKE = 10;

/**
 * The paper's brightness in each cell of a grid of mean brightness, as if it had no ink on it.
 * Dark features up to `maxStrokeCells` wide count as ink; wider ones, such as shadows, as paper.
 */
export function estimateCellBackground(cells: Plane, maxStrokeCells: number): Plane {
  return closePlane(cells, Math.ceil(maxStrokeCells / 2));
}

/** `estimateCellBackground` for every pixel of a luma or single-channel plane. */
export function estimateBackground(plane: Plane, maxStrokePx: number): Plane {
  const cellPx = Math.max(1, Math.round(maxStrokePx / CELLS_PER_STROKE));
  const cells = estimateCellBackground(averageCells(plane, cellPx), maxStrokePx / cellPx);
  return interpolateCells(cells, cellPx, plane);
}
