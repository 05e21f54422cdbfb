import type { Size } from '@/domain/geometry';

import { getGridSize, type Plane } from '../plane';

/** About one letter of body text. */
const TILE_MM = 2.7;

export interface TileDetail extends Size {
  tileCells: number;
  /** By tile, in levels per cell. */
  gradients: Float32Array;
}

/**
 * Measures the RMS gradient in each tile's flattest direction, from the smaller eigenvalue of the
 * structure tensor. Writing and pictures have edges in two directions. Ruled lines, security waves
 * and the edge of a shadow have them in one, and measure as blank. Cells in `ignored` do not count.
 */
export function measureTileDetail(cells: Plane, cellsPerMm: number, ignored?: Plane): TileDetail {
  const { width, height, data } = cells;
  const tileCells = Math.max(2, Math.round(TILE_MM * cellsPerMm));
  const size = getGridSize(cells, tileCells);
  const gradients = new Float32Array(size.width * size.height);
  for (let tile = 0; tile < gradients.length; tile++) {
    const left = (tile % size.width) * tileCells;
    const top = Math.floor(tile / size.width) * tileCells;
    const right = Math.min(left + tileCells, width - 1);
    let xx = 0;
    let yy = 0;
    let xy = 0;
    for (let y = top; y < Math.min(top + tileCells, height - 1); y++) {
      for (let index = y * width + left; index < y * width + right; index++) {
        if (ignored && ignored.data[index]) continue;
        // The two diagonal differences; the eigenvalues do not depend on the axes.
        const falling = data[index + width + 1] - data[index];
        const rising = data[index + 1] - data[index + width];
        xx += falling * falling;
        yy += rising * rising;
        xy += falling * rising;
      }
    }
    const eigenvalue = (xx + yy) / 2 - Math.hypot((xx - yy) / 2, xy);
    gradients[tile] = Math.sqrt(Math.max(0, eigenvalue) / 2) / tileCells;
  }
  return { ...size, tileCells, gradients };
}
