import { recycleBuffers, withScratchBuffers } from '../../bufferPool';
import type { RgbaImage } from '../../rgbaImage';
import { createColourSource, type ColourSource } from '../layers/colourSource';
import { BLANK_CELL, EDGE_CELL, SOLID_CELL, type InkSource } from '../layers/resampleInk';
import { findCellMaxima, mapPlane, type Plane } from '../plane';
import { separateColours, type SeparatedColours } from './colours';
import { compareWithSource } from './compareWithSource';
import { findComponents } from './components';
import { removeDust } from './dust';
import { extractForeground, INK_COVERAGE, type Foreground } from './foreground';
import { findGlyphs } from './glyphs';
import { findLegibilityFloor, type LegibilityFloor } from './legibilityFloor';
import { cutPatch, eraseUnderPatches, findPatchArea, findPatchRects, type Patch } from './patches';
import { samplePage, type SampledPage } from './samplePage';
import { findSolidRegions } from './solidRegions';

/** Documents measure up to 0.3 and photographs from 0.55. */
const MAX_MISSED_SHARE = 0.4;
/** An image whose patches cover more of it than this is a picture with some writing. */
const MAX_PATCH_SHARE = 0.5;
/** The squared error, in one cell, that a further pixel of the paper layer must remove. */
const PAPER_ERROR_PER_PIXEL = 500;
/** The same in one block for the ink layer. A block has 4 cells, but a wrong ink shows more. */
const INK_ERROR_PER_PIXEL = 100;

/** Everything that the layers need, at any level of detail. It holds no reference to the source. */
export interface ScanAnalysis extends InkSource, LegibilityFloor {
  dpi: number;
  /** The area of the edge cells, which predicts the mask's size. */
  edgeAreaMm2: number;
  paper: ColourSource;
  ink: ColourSource;
  patches: Patch[];
}

/** Separates a scanned page into ink, paper and patches. Null where one JPEG is better. */
export function analyzeScan(image: RgbaImage, dpi: number): ScanAnalysis | null {
  return withScratchBuffers(
    () => separateLayers(image, dpi),
    (scan) => (scan ? listArrays(scan) : []),
  );
}

/** Recycles the buffers of `scan`, which is then unusable. */
export function releaseScan(scan: ScanAnalysis): void {
  recycleBuffers(...listArrays(scan));
}

function listArrays({ coverage, cellKinds, paper, ink, patches }: ScanAnalysis) {
  const images = [
    coverage,
    cellKinds,
    ...paper.pyramid,
    ...ink.pyramid,
    ...patches.map(({ image }) => image),
  ];
  return images.map(({ data }) => data);
}

function separateLayers(image: RgbaImage, dpi: number): ScanAnalysis | null {
  const page = samplePage(image, dpi);
  const regions = findSolidRegions(page);
  const foreground = extractForeground(page, regions);
  const { coverage } = foreground;
  const components = removeDust(page, foreground, findComponents(coverage, INK_COVERAGE));
  let colours = separateColours(page, foreground, components, regions.fillPaper);

  const grain = findCellMaxima(foreground.grain, 2);
  const ignored = mapPlane(regions.surroundings, (value, block) => value | grain.data[block]);
  const { missedArea, missedShare } = compareWithSource(page, colours, ignored);
  const patchArea = findPatchArea(regions.pictureArea, missedArea, page.cellsPerMm / 2);
  const rects = findPatchRects(page, patchArea);
  const patchPixelCount = rects.reduce((sum, { width, height }) => sum + width * height, 0);
  if (missedShare > MAX_MISSED_SHARE) return null;
  if (patchPixelCount > MAX_PATCH_SHARE * coverage.data.length) return null;

  const glyphs = findGlyphs(components, page.cellsPerMm * page.cellPx);
  if (rects.length > 0) {
    eraseUnderPatches(page, foreground, patchArea, components, glyphs, regions.paperLevel);
    colours = separateColours(page, foreground, components, regions.fillPaper);
  }
  const patches = rects.map((rect) => cutPatch(rect, page, foreground, colours));
  const { nearInk, paper, ink } = colours;
  const cellKinds = classifyCells(page, foreground, colours);
  return {
    dpi,
    ...findLegibilityFloor(page, glyphs, nearInk),
    coverage,
    cellPx: page.cellPx,
    cellKinds,
    edgeAreaMm2: countCells(cellKinds, EDGE_CELL) / page.cellsPerMm ** 2,
    paper: createColourSource(paper, PAPER_ERROR_PER_PIXEL),
    ink: createColourSource(ink, INK_ERROR_PER_PIXEL),
    patches,
  };
}

function countCells({ data }: Plane, kind: number): number {
  let count = 0;
  for (let cell = 0; cell < data.length; cell++) count += Number(data[cell] === kind);
  return count;
}

function classifyCells(
  { cellPx }: SampledPage,
  { cellCoverage }: Foreground,
  { nearInk, inkAreas: { width, data: areas } }: SeparatedColours,
): Plane {
  const isFull = (cell: number) => areas[cell] === cellPx * cellPx;
  return mapPlane(nearInk, (isNear, cell) => {
    if (!isNear || cellCoverage.data[cell] === 0) return BLANK_CELL;
    const isSolid =
      isFull(cell) &&
      isFull(cell - 1) &&
      isFull(cell + 1) &&
      isFull(cell - width) &&
      isFull(cell + width);
    return isSolid ? SOLID_CELL : EDGE_CELL;
  });
}
