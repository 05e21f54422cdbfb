import { estimateCellBackground } from '../background';
import { dilatePlane, erodePlane, openPlane } from '../morphology';
import { createPlane, findPercentile, mapPlane, type Plane } from '../plane';
import { locateBlock, type SampledPage } from './samplePage';
import { MAX_STROKE_MM, type SolidRegions } from './solidRegions';
import { measureTileDetail } from './tiles';

/** The coverage of a pixel as dark as the ink around it. A stroke's core can exceed it. */
export const FULL_COVERAGE = 160;
export const INK_COVERAGE = FULL_COVERAGE / 2;

/** A pixel is compared with the darkest ink within this distance. */
const INK_RADIUS_MM = 1;
/** The least contrast that counts as full coverage, as a fraction of the paper and in levels. */
const STRONG_CONTRAST = { ratio: 0.3, levels: 45 };
const FAINT_CONTRAST = { ratio: 0.08, levels: 18 };
/** A cell is blank when the ink around it, or the cell itself, is below this part of full. */
const MIN_INK_SHARE = 0.7;
const MIN_CELL_SHARE = 0.12;

/** Texture, such as noise or a halftone screen, leaves no flat cell within this distance. */
const TEXTURE_RADIUS_MM = 1.3;
/** Ink has this many times the range of the texture that it lies on. */
const TEXTURE_MARGIN = 1.3;
/** Pixels are smoothed where the texture's range exceeds this share of the ink's contrast. */
const MAX_SHARP_TEXTURE_SHARE = 0.25;
/** Texture whose range is this share of the paper's brightness is coarse grain. */
const MIN_GRAIN_SHARE = 0.25;

/** Faint writing has this many times the detail of the page's blank tiles. */
const NOISE_MARGIN = 2;
const BLANK_PERCENTILE = 0.3;
/** Levels per cell. Print that shows through from the back is blurred, and stays below this. */
const MIN_FAINT_GRADIENT = 3;
/** On anything darker than this part of the page's paper, faint marks are taken for wood grain. */
const MIN_FAINT_PAPER_TONE = 0.3;

export interface Foreground {
  /** By pixel: 0 for paper, FULL_COVERAGE for ink. */
  coverage: Plane;
  /** By cell: the highest coverage. */
  cellCoverage: Plane;
  /** By cell: 1 within INK_RADIUS_MM of ink that is not faint. */
  nearStrongInk: Plane;
  /** By cell: 1 on coarse grain, such as a photocopied tint. */
  grain: Plane;
  /** By cell: the paper's brightness. */
  paper: Plane;
}

/** Measures how much of each pixel is ink, independently of the lighting and the ink's colour. */
export function extractForeground(page: SampledPage, regions: SolidRegions): Foreground {
  const { cellPx, cellsPerMm, cellMinima, cellRanges } = page;
  const paper = estimatePaper(page, regions.fillPaper);
  const contrast = mapPlane(paper, (level, index) => Math.max(0, level - cellMinima.data[index]));
  const inkContrast = dilatePlane(contrast, Math.round(INK_RADIUS_MM * cellsPerMm));
  const texture = openPlane(cellRanges, Math.round(TEXTURE_RADIUS_MM * cellsPerMm));
  const nearStrongInk = mapPlane(inkContrast, (value, index) =>
    Number(
      value >= Math.max(STRONG_CONTRAST.levels, STRONG_CONTRAST.ratio * paper.data[index]) ||
        paper.data[index] < MIN_FAINT_PAPER_TONE * regions.paperLevel,
    ),
  );
  const isNearFaintWriting = findFaintWriting(page, nearStrongInk);

  const coverage = createPlane(page.pixels);
  const cellCoverage = createPlane(paper);
  const grain = createPlane(paper);
  for (let cellY = 0, index = 0; cellY < paper.height; cellY++) {
    for (let cellX = 0; cellX < paper.width; cellX++, index++) {
      if (inkContrast.data[index] < MIN_INK_SHARE * FAINT_CONTRAST.levels) continue;
      const level = paper.data[index];
      const minimum = isNearFaintWriting(cellX, cellY) ? FAINT_CONTRAST : STRONG_CONTRAST;
      const textureContrast = Math.min(TEXTURE_MARGIN * texture.data[index], level);
      const minContrast = Math.max(minimum.levels, minimum.ratio * level, textureContrast);
      if (inkContrast.data[index] < MIN_INK_SHARE * minContrast) continue;
      const fullContrast = Math.max(inkContrast.data[index], minContrast);
      if (contrast.data[index] < MIN_CELL_SHARE * fullContrast) continue;
      const isSmoothed = cellPx > 2 && texture.data[index] > MAX_SHARP_TEXTURE_SHARE * fullContrast;
      grain.data[index] = Number(
        texture.data[index] > MIN_GRAIN_SHARE * level &&
          regions.fillPaper.data[locateBlock(page, index)] === 0,
      );
      const scale = FULL_COVERAGE / fullContrast;
      cellCoverage.data[index] = coverCell(page, coverage, cellX, cellY, level, scale, isSmoothed);
    }
  }
  return { coverage, cellCoverage, nearStrongInk, grain, paper };
}

function estimatePaper({ cellMeans, cellsPerMm }: SampledPage, fillPaper: Plane): Plane {
  // The erosion gives a cell on the edge of a shadow the darker side, so the edge is not ink.
  const paper = erodePlane(estimateCellBackground(cellMeans, MAX_STROKE_MM * cellsPerMm), 1);
  for (let y = 0, index = 0; y < paper.height; y++) {
    for (let x = 0; x < paper.width; x++, index++) {
      const level = fillPaper.data[(y >> 1) * fillPaper.width + (x >> 1)];
      if (level > paper.data[index]) paper.data[index] = level;
    }
  }
  return paper;
}

/** Returns a test for the cells in and next to anything faint that is shaped like writing. */
function findFaintWriting({ cellMeans, cellsPerMm }: SampledPage, nearStrongInk: Plane) {
  const detail = measureTileDetail(cellMeans, cellsPerMm, nearStrongInk);
  const { gradients, tileCells, width } = detail;
  const measured = gradients.filter((gradient) => gradient > 0);
  const noise = findPercentile(measured, BLANK_PERCENTILE);
  // Where the paper is pure white, the only measured tiles are the writing itself.
  const isPaperClean = measured.length < BLANK_PERCENTILE * gradients.length;
  const threshold = Math.max(MIN_FAINT_GRADIENT, isPaperClean ? 0 : NOISE_MARGIN * noise);
  const writing = mapPlane(createPlane(detail), (_, tile) => Number(gradients[tile] > threshold));
  const { data } = dilatePlane(writing, 1);
  return (cellX: number, cellY: number) =>
    data[((cellY / tileCells) | 0) * width + ((cellX / tileCells) | 0)] === 1;
}

/** Writes the coverage of one cell's pixels, and returns the highest. */
function coverCell(
  { pixels, cellPx }: SampledPage,
  coverage: Plane,
  cellX: number,
  cellY: number,
  paperLevel: number,
  scale: number,
  isSmoothed: boolean,
): number {
  const right = Math.min((cellX + 1) * cellPx, pixels.width);
  const bottom = Math.min((cellY + 1) * cellPx, pixels.height);
  let highest = 0;
  for (let y = cellY * cellPx; y < bottom; y++) {
    for (let x = cellX * cellPx; x < right; x++) {
      const index = y * pixels.width + x;
      const brightness = isSmoothed ? averageAround(pixels, x, y) : pixels.data[index];
      const value = Math.min(255, Math.max(0, ((paperLevel - brightness) * scale) | 0));
      coverage.data[index] = value;
      highest = Math.max(highest, value);
    }
  }
  return highest;
}

/** The mean of the 3 × 3 pixels around (x, y). */
function averageAround({ width, height, data }: Plane, x: number, y: number): number {
  const centre = y * width + x;
  if (x === 0 || y === 0 || x === width - 1 || y === height - 1) return data[centre];
  let sum = 0;
  for (let index = centre - width; index <= centre + width; index += width) {
    sum += data[index - 1] + data[index] + data[index + 1];
  }
  return (sum / 9) | 0;
}
