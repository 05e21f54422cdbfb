import { shrinkAndInpaint } from '../layers/inpaint';
import { closePlane } from '../morphology';
import {
  createPlane,
  findPercentile,
  getGridSize,
  interpolateCells,
  mapPlane,
  type Plane,
} from '../plane';
import type { SeparatedColours } from './colours';
import { findComponents, visitComponent } from './components';
import { getBrightness, type SampledPage } from './samplePage';
import { measureTileDetail } from './tiles';

/** The colour layers are compared at their coarsest useful resolution: pixels of this many cells. */
const LAYER_PIXEL_CELLS = 8;
/** A tile is missed when its error has this share of the source's detail. */
const MIN_MISSED_SHARE = 0.5;
/** Dark print stays legible with a larger error, which a scanner app's sharpening causes. */
const MIN_MISSED_PRINT_SHARE = 0.8;
const MIN_PRINT_GRADIENT = 20;
/** Levels per cell. A weaker error is noise, or print that shows through from the back. */
const MIN_MISSED_GRADIENT = 5;
/** On a dirty or grainy page, missed detail must also stand out from the typical error. */
const TYPICAL_ERROR_PERCENTILE = 0.75;
const TYPICAL_ERROR_MARGIN = 2;
/** Fewer missed tiles in one group are a speck. */
const MIN_GROUP_TILE_COUNT = 5;
/** Closes the inside of a stamp's ring. */
const GROUP_GAP_RADIUS_TILES = 3;

/** A doubtful tile joins a group of missed tiles, but cannot form one. */
const DOUBTFUL = 1;
const MISSED = 2;

export interface Comparison {
  /** By block of 2 × 2 cells: 1 where the mask and smooth colours lose detail, as in a stamp. */
  missedArea: Plane;
  /** The part of the source's detail, by energy, that they lose on the whole page. */
  missedShare: number;
}

/** Paints the page from its mask and smooth colours, and compares that with the source by tile. */
export function compareWithSource(
  page: SampledPage,
  colours: SeparatedColours,
  ignoredBlocks: Plane,
): Comparison {
  const source = measureTileDetail(page.cellMeans, page.cellsPerMm);
  const error = measureTileDetail(computeHalfError(page, colours), page.cellsPerMm);
  const errors = error.gradients.map((gradient) => 2 * gradient);
  const typicalError = findPercentile(errors, TYPICAL_ERROR_PERCENTILE);
  const minError = Math.max(MIN_MISSED_GRADIENT, TYPICAL_ERROR_MARGIN * typicalError);
  const missed = mapPlane(createPlane(source), (_, tile) => {
    const gradient = source.gradients[tile];
    if (errors[tile] <= Math.max(minError, MIN_MISSED_SHARE * gradient)) return 0;
    const mayBePrint =
      gradient > MIN_PRINT_GRADIENT && errors[tile] < MIN_MISSED_PRINT_SHARE * gradient;
    return mayBePrint ? DOUBTFUL : MISSED;
  });

  const getTile = (block: number) =>
    Math.floor((2 * Math.floor(block / ignoredBlocks.width)) / source.tileCells) * source.width +
    Math.floor((2 * (block % ignoredBlocks.width)) / source.tileCells);
  ignoredBlocks.data.forEach((isIgnored, block) => {
    if (isIgnored) missed.data[getTile(block)] = 0;
  });
  const groups = keepGroups(missed);
  const sumSquares = (values: Float32Array) => values.reduce((sum, value) => sum + value ** 2, 0);
  return {
    missedArea: mapPlane(ignoredBlocks, (_, block) => groups.data[getTile(block)]),
    missedShare: sumSquares(errors) / (sumSquares(source.gradients) || 1),
  };
}

/** By cell: 128 plus half of the difference in brightness, which then fits a byte. */
function computeHalfError({ cellMeans, cellPx }: SampledPage, colours: SeparatedColours): Plane {
  const size = getGridSize(cellMeans, LAYER_PIXEL_CELLS);
  const [paper, ink] = [colours.smoothPaper, colours.ink].map((layer) => {
    const { data } = shrinkAndInpaint(layer, size);
    const brightness = mapPlane(createPlane(size), (_, index) =>
      getBrightness(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]),
    );
    return interpolateCells(brightness, LAYER_PIXEL_CELLS, cellMeans).data;
  });
  return mapPlane(cellMeans, (brightness, cell) => {
    const inkShare = colours.inkAreas.data[cell] / (cellPx * cellPx);
    return 128 + (brightness - paper[cell] - (ink[cell] - paper[cell]) * inkShare) / 2;
  });
}

/** Drops specks, and groups that reach the image's edge, which are the edge of the sheet. */
function keepGroups(missed: Plane): Plane {
  const groups = createPlane(missed);
  for (const group of findComponents(missed, 1)) {
    const { x, y, width, height } = group;
    let missedCount = 0;
    visitComponent(group, (tile) => (missedCount += Number(missed.data[tile] === MISSED)));
    const isInside = x > 0 && y > 0 && x + width < missed.width && y + height < missed.height;
    if (isInside && missedCount >= MIN_GROUP_TILE_COUNT) {
      visitComponent(group, (tile) => (groups.data[tile] = 1));
    }
  }
  return closePlane(groups, GROUP_GAP_RADIUS_TILES);
}
