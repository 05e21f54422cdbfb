import { MM_PER_INCH } from '@/domain/geometry';

import type { Plane } from '../plane';
import type { Glyph } from './glyphs';
import type { SampledPage } from './samplePage';

/** With fewer mask pixels across a lower-case letter, digits begin to read differently. */
const MIN_GLYPH_HEIGHT_PX = 8;
/** Small print sets the floor once it has this share of the text. */
const SMALL_PRINT_SHARE = 0.07;
const MAX_ROW_WEIGHT = 8;
const MIN_FLOOR_DPI = 100;
const MAX_FLOOR_DPI = 240;
/** Rounding edges to mask pixels changes the weight of strokes. This keeps it near 27 dB. */
const DPI_PER_EDGE_LEVEL = 1.25;
const MAX_WEIGHT_DPI = 166;
const REFERENCE_CELLS_PER_MM = 75 / MM_PER_INCH;

export interface LegibilityFloor {
  /** The lowest mask resolution that keeps the page's smallest print; 0 without print. */
  glyphDpi: number;
  /** The lowest mask resolution that also keeps the weight of the strokes. */
  minMaskDpi: number;
}

export function findLegibilityFloor(
  page: SampledPage,
  glyphs: Glyph[],
  nearInk: Plane,
): LegibilityFloor {
  const dpi = page.cellPx * page.cellsPerMm * MM_PER_INCH;
  const glyphDpi = (MIN_GLYPH_HEIGHT_PX * dpi) / findSmallPrintHeightPx(glyphs);
  const weightDpi = Math.min(
    MAX_WEIGHT_DPI,
    MIN_FLOOR_DPI + DPI_PER_EDGE_LEVEL * measureEdgeStrength(page, nearInk),
  );
  return { glyphDpi, minMaskDpi: Math.min(MAX_FLOOR_DPI, Math.max(glyphDpi, weightDpi)) };
}

/** The RMS gradient of the ink's edges over the whole page, in levels per 75 DPI cell. */
function measureEdgeStrength({ cellMeans, cellsPerMm }: SampledPage, nearInk: Plane): number {
  const { width, data } = cellMeans;
  let energy = 0;
  for (let cell = 0; cell < data.length - width; cell++) {
    if (nearInk.data[cell] === 0) continue;
    const across = data[cell + 1] - data[cell];
    const down = data[cell + width] - data[cell];
    energy += across * across + down * down;
  }
  return Math.sqrt((energy / data.length) * (cellsPerMm / REFERENCE_CELLS_PER_MM));
}

/** Infinity on a page without glyphs. */
function findSmallPrintHeightPx(glyphs: Glyph[]): number {
  // Weighting by the ink along the line keeps specks of grain from counting as small print.
  const getWeight = ({ component, heightPx, row }: Glyph) =>
    (component.area / heightPx) * Math.min(row.length, MAX_ROW_WEIGHT);
  let remaining = SMALL_PRINT_SHARE * glyphs.reduce((sum, glyph) => sum + getWeight(glyph), 0);
  const sorted = [...glyphs].sort((first, second) => first.heightPx - second.heightPx);
  return sorted.find((glyph) => (remaining -= getWeight(glyph)) < 0)?.heightPx ?? Infinity;
}
