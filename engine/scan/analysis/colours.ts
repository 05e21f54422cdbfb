import { allocateFloats } from '../../bufferPool';
import { createRgbaImage } from '../../rgbaImage';
import { halveWeightedImage } from '../layers/colourSource';
import { shrinkAndInpaint, type WeightedImage } from '../layers/inpaint';
import { dilatePlane } from '../morphology';
import { createPlane, getGridSize, type Plane } from '../plane';
import type { Component } from './components';
import { FULL_COVERAGE, type Foreground } from './foreground';
import { locateBlock, type SampledPage } from './samplePage';

/** Next to ink, a pixel with this coverage is the stroke's blurred edge, and not paper. */
export const EDGE_COVERAGE = FULL_COVERAGE / 4;
/** The side, in cells, of a pixel of `SeparatedColours.smoothPaper`. */
const SMOOTH_PAPER_CELLS = 4;
const MIN_LIGHT_TEXT_SHARE = 0.25;
const LIGHT_TEXT_WEIGHT = 128;

export interface SeparatedColours {
  /** By cell: the number of ink pixels. */
  inkAreas: Plane;
  /** By cell: not 0 in and next to ink. */
  nearInk: Plane;
  /** By cell: the page's colours, with holes where ink hides the paper. */
  paper: WeightedImage;
  smoothPaper: WeightedImage;
  /** By block of 2 × 2 cells: the ink's colour, weighted by its area. */
  ink: WeightedImage;
}

/** Splits the page's colours between the paper and the ink of `components`. */
export function separateColours(
  page: SampledPage,
  foreground: Foreground,
  components: Component[],
  fillPaper: Plane,
): SeparatedColours {
  const inkAreas = countInkPixels(page, foreground.coverage, components);
  const nearInk = dilatePlane(inkAreas, 1);
  const paper = createRgbaImage(page.cellColours);
  paper.data.set(page.cellColours.data);
  for (let cell = 0; cell < nearInk.data.length; cell++) {
    const isInk = nearInk.data[cell] > 0 && foreground.cellCoverage.data[cell] > EDGE_COVERAGE;
    paper.data[cell * 4 + 3] = isInk ? 0 : 255;
  }
  sampleLightText(page, paper, inkAreas, fillPaper);
  const smoothPaper = shrinkAndInpaint(
    halveWeightedImage(paper).half,
    getGridSize(paper, SMOOTH_PAPER_CELLS),
  );
  const ink = solveInkColours(page, paper, smoothPaper, inkAreas);
  return { inkAreas, nearInk, paper, smoothPaper, ink };
}

function countInkPixels(page: SampledPage, coverage: Plane, components: Component[]): Plane {
  const { cellPx } = page;
  const inkAreas = createPlane(page.cellMeans);
  for (const { runs } of components) {
    for (let run = 0; run < runs.length; run += 2) {
      const y = Math.floor(runs[run] / coverage.width);
      const rowStart = y * coverage.width;
      const firstCell = Math.floor(y / cellPx) * inkAreas.width;
      for (let index = runs[run]; index < runs[run + 1]; index++) {
        // A patch may have erased part of the component.
        if (coverage.data[index]) inkAreas.data[firstCell + (((index - rowStart) / cellPx) | 0)]++;
      }
    }
  }
  return inkAreas;
}

/** Light text on a dark band is too thin to fill a cell: take each cell's brightest pixel. */
function sampleLightText(
  page: SampledPage,
  paper: WeightedImage,
  inkAreas: Plane,
  fillPaper: Plane,
) {
  const { cellPx, pixels, source } = page;
  for (let cell = 0; cell < inkAreas.data.length; cell++) {
    const paperShare = 1 - inkAreas.data[cell] / (cellPx * cellPx);
    if (paper.data[cell * 4 + 3] > 0 || paperShare < MIN_LIGHT_TEXT_SHARE) continue;
    if (fillPaper.data[locateBlock(page, cell)] === 0) continue;
    const corner =
      (Math.floor(cell / inkAreas.width) * pixels.width + (cell % inkAreas.width)) * cellPx;
    let brightest = corner;
    for (let y = 0; y < cellPx; y++) {
      for (let index = corner + y * pixels.width, x = 0; x < cellPx; x++, index++) {
        if (pixels.data[index] > pixels.data[brightest]) brightest = index;
      }
    }
    paper.data.set(source.data.subarray(brightest * 4, brightest * 4 + 3), cell * 4);
    paper.data[cell * 4 + 3] = LIGHT_TEXT_WEIGHT * paperShare;
  }
}

/** The colour that, painted through the mask over the paper, gives each block its mean colour. */
function solveInkColours(
  { cellColours, cellPx }: SampledPage,
  paper: WeightedImage,
  smoothPaper: WeightedImage,
  inkAreas: Plane,
): WeightedImage {
  const ink = createRgbaImage(getGridSize(paper, 2));
  const sums = allocateFloats(ink.data.length);
  for (let y = 0, cell = 0; y < paper.height; y++) {
    const smoothRow = Math.floor(y / SMOOTH_PAPER_CELLS) * smoothPaper.width;
    for (let x = 0; x < paper.width; x++, cell++) {
      if (paper.data[cell * 4 + 3] === 255) continue;
      const block = ((y >> 1) * ink.width + (x >> 1)) * 4;
      const smooth = (smoothRow + Math.floor(x / SMOOTH_PAPER_CELLS)) * 4;
      const inkShare = inkAreas.data[cell] / (cellPx * cellPx);
      for (let channel = 0; channel < 3; channel++) {
        sums[block + channel] +=
          cellColours.data[cell * 4 + channel] -
          smoothPaper.data[smooth + channel] * (1 - inkShare);
      }
      sums[block + 3] += inkShare;
    }
  }
  for (let block = 0; block < sums.length; block += 4) {
    const inkShare = sums[block + 3];
    if (inkShare === 0) continue;
    for (let channel = 0; channel < 3; channel++) {
      ink.data[block + channel] = sums[block + channel] / inkShare;
    }
    ink.data[block + 3] = (255 * inkShare) / 4;
  }
  return ink;
}
