import type { Rect } from '@/domain/geometry';

import { estimateCellBackground } from '../background';
import { closePlane, dilatePlane, erodePlane, openPlane } from '../morphology';
import { createPlane, findPercentile, mapPlane, type Plane } from '../plane';
import { findComponents, visitComponent, type Component } from './components';
import { halvePlane, type SampledPage } from './samplePage';

/** Dark features up to this width are strokes; wider ones are solid regions. */
export const MAX_STROKE_MM = 3.5;
/** The paper around a solid region is found across this distance, which spans an ID photo. */
const MAX_SOLID_MM = 55;
const MIN_PICTURE_MM = 8;
/** Gaps up to twice these radii belong to a region: the light text of a band, a highlight. */
const INK_GAP_RADIUS_MM = 4;
const PICTURE_GAP_RADIUS_MM = 6;
const PAPER_PERCENTILE = 0.9;

// A tone is a brightness as a fraction of the surrounding paper.
const MAX_SOLID_TONE = 0.8;
const MAX_BAND_TONE = 0.6;
const MAX_SURROUNDINGS_TONE = 0.6;
/** The change across two blocks at the edge of a sheet. */
const MIN_STEP_TONE = 0.08;
const MAX_LINE_ART_TONE = 0.42;
const MIN_MIDTONE = 0.3;
const TONE_TOLERANCE = 0.15;
/** Neighbouring blocks or cells that differ by less are flat. */
const FLAT_TOLERANCE = 0.05;
/** Darker detail with less contrast than this, in levels, is grain. */
const MIN_DETAIL_LEVELS = 26;

// Shares of a region's area.
const MAX_DARKER_SHARE = 0.001;
const MAX_OTHER_TONE_SHARE = 0.15;
const MIN_LIGHT_TEXT_SHARE = 0.05;
const MIN_SHARP_OUTLINE_SHARE = 0.7;
const MIN_SHADING_FLAT_SHARE = 0.5;
const MIN_PICTURE_SLOPE_SHARE = 0.25;
/** A region that runs along this share of an image edge is the table under the document. */
const MIN_SURROUNDINGS_SPAN = 0.6;
/** Such a region is a picture only if it covers this share of the image. */
const MIN_FULL_BLEED_SHARE = 0.2;

/** Planes on a grid of blocks, each 2 × 2 cells. */
export interface SolidRegions {
  /** Where a region is ink (a dark band, a bold stroke, a QR code): the paper around it. Else 0. */
  fillPaper: Plane;
  /** 1 in photographs. */
  pictureArea: Plane;
  /** 1 on the dark table around a photographed page. */
  surroundings: Plane;
  /** The brightness of the page's well-lit paper. */
  paperLevel: number;
}

interface BlockGrid {
  blocksPerMm: number;
  means: Plane;
  minima: Plane;
  /** The brightness without dark strokes. */
  upper: Plane;
  /** The brightness without light strokes. */
  lower: Plane;
  paper: Plane;
}

/** Classifies the dark areas that are too wide for strokes as ink, pictures or shaded paper. */
export function findSolidRegions(page: SampledPage): SolidRegions {
  const grid = createBlockGrid(page);
  const { blocksPerMm, upper, paper } = grid;
  const paperLevel = findPercentile(upper.data, PAPER_PERCENTILE);
  const surroundings = findSurroundings(grid, paperLevel);
  const inkPaper = createPlane(paper);
  const pictureArea = createPlane(paper);
  let candidates = mapPlane(dilatePlane(surroundings, 1), (value) => 1 - value);
  // Shading is the paper of what lies on it, such as a portrait on a tinted card: look again.
  for (let depth = 0; depth < 2; depth++) {
    const solid = findSolidBlocks(grid, candidates);
    const interior = erodePlane(solid, 2);
    candidates = createPlane(paper);
    for (const region of findComponents(solid, 1)) {
      if (region.area < (MAX_STROKE_MM * blocksPerMm) ** 2) continue;
      const kind = classifyRegion(region, grid, interior);
      const tone = findTone(region, upper, paper);
      visitComponent(region, (index) => {
        if (kind === 'ink') inkPaper.data[index] = paper.data[index];
        else if (kind === 'picture') pictureArea.data[index] = 1;
        else {
          candidates.data[index] = 1;
          paper.data[index] *= tone;
        }
      });
    }
  }
  const fillPaper = mapPlane(
    dilatePlane(closePlane(inkPaper, Math.round(INK_GAP_RADIUS_MM * blocksPerMm)), 1),
    (level, index) => (surroundings.data[index] ? paperLevel : level),
  );
  return {
    fillPaper,
    pictureArea: closePlane(pictureArea, Math.round(PICTURE_GAP_RADIUS_MM * blocksPerMm)),
    surroundings,
    paperLevel,
  };
}

function findSolidBlocks({ minima, upper, lower, paper }: BlockGrid, candidates: Plane): Plane {
  const darkestNearby = erodePlane(minima, 2);
  return mapPlane(candidates, (isCandidate, index) => {
    const maxLevel = MAX_SOLID_TONE * paper.data[index];
    // Light text makes `upper` bright. Unlike dark text, it has nothing darker than `lower` near it.
    const isUnderLightText =
      lower.data[index] < maxLevel &&
      lower.data[index] - darkestNearby.data[index] < FLAT_TOLERANCE * paper.data[index];
    return Number(isCandidate && (upper.data[index] < maxLevel || isUnderLightText));
  });
}

function createBlockGrid(page: SampledPage): BlockGrid {
  const blocksPerMm = page.cellsPerMm / 2;
  const { means, minima } = halvePlane(page.cellMeans);
  const upper = estimateCellBackground(means, MAX_STROKE_MM * blocksPerMm);
  const lower = openPlane(means, Math.ceil((MAX_STROKE_MM / 2) * blocksPerMm));
  const paper = dilatePlane(upper, Math.round((MAX_SOLID_MM / 2) * blocksPerMm));
  return { blocksPerMm, means, minima, upper, lower, paper };
}

/**
 * Marks the dark table around a photographed page: a smooth region along the image's edge that
 * ends at a sharp step. As ink, it gives the page a crisp edge for a few bytes. A hard shadow looks
 * the same, so any part with darker detail on it is left out.
 */
function findSurroundings({ blocksPerMm, upper, minima }: BlockGrid, paperLevel: number): Plane {
  const steps = mapPlane(upper, (_, index) =>
    Number(measureSlope(upper, index) > MIN_STEP_TONE * paperLevel),
  );
  const dark = mapPlane(upper, (level, index) =>
    Number(level < MAX_SURROUNDINGS_TONE * paperLevel && !steps.data[index]),
  );
  const darkInterior = erodePlane(dark, 1);
  const nearStep = dilatePlane(steps, 1);
  const detail = mapPlane(upper, (level, index) =>
    Number(darkInterior.data[index] && level - minima.data[index] > MIN_DETAIL_LEVELS),
  );
  const nearDetail = dilatePlane(detail, Math.round(MAX_STROKE_MM * blocksPerMm));
  const surroundings = createPlane(upper);
  for (const region of findComponents(dark, 1).filter((box) => runsAlongEdge(box, upper))) {
    const outlineShare = measureShare(region, (index) => !darkInterior.data[index]);
    const stepShare = measureShare(region, (index) => nearStep.data[index] === 1);
    if (stepShare < MIN_SHARP_OUTLINE_SHARE * outlineShare) continue;
    visitComponent(region, (index) => (surroundings.data[index] = 1 - nearDetail.data[index]));
  }
  return dilatePlane(surroundings, 2);
}

function measureShare(region: Component, predicate: (index: number) => boolean): number {
  let count = 0;
  visitComponent(region, (index) => (count += Number(predicate(index))));
  return count / region.area;
}

function classifyRegion(region: Component, grid: BlockGrid, interior: Plane) {
  const { blocksPerMm, means, minima, upper, lower, paper } = grid;
  const getTone = (plane: Plane, index: number) => plane.data[index] / paper.data[index];
  const getShare = (predicate: (index: number) => boolean) => measureShare(region, predicate);
  const isFlat = (index: number) => getTone(means, index) - getTone(minima, index) < FLAT_TOLERANCE;
  const baseTone = findTone(region, lower, paper);
  const darkerShare = getShare((index) => {
    const contrast = baseTone * paper.data[index] - minima.data[index];
    return (
      interior.data[index] === 1 &&
      contrast > Math.max(MIN_DETAIL_LEVELS, TONE_TOLERANCE * paper.data[index])
    );
  });
  const lighterShare = getShare((index) => getTone(lower, index) > baseTone + TONE_TOLERANCE);
  const midtoneShare = getShare((index) => isFlat(index) && getTone(means, index) > MIN_MIDTONE);
  const slopeShare =
    getShare(
      (index) =>
        interior.data[index] === 1 &&
        measureSlope(upper, index) > FLAT_TOLERANCE * paper.data[index],
    ) / getShare((index) => interior.data[index] === 1);

  const hasDarkerDetail = darkerShare > MAX_DARKER_SHARE;
  const lightTextShare = getShare((index) => getTone(upper, index) > baseTone + TONE_TOLERANCE);
  const isBand =
    (baseTone < MAX_BAND_TONE || lightTextShare > MIN_LIGHT_TEXT_SHARE) &&
    !hasDarkerDetail &&
    lighterShare < MAX_OTHER_TONE_SHARE;
  const isLineArt =
    baseTone < MAX_LINE_ART_TONE &&
    midtoneShare < MAX_OTHER_TONE_SHARE &&
    !(hasDarkerDetail && getShare(isFlat) > MIN_SHADING_FLAT_SHARE);
  if (isLineArt) return 'ink';
  const isThin = region.area < MIN_FULL_BLEED_SHARE * paper.data.length;
  if (runsAlongEdge(region, paper) && (isThin || isBand)) return 'shading';
  if (isBand) return 'ink';
  const isLarge = Math.min(region.width, region.height) >= MIN_PICTURE_MM * blocksPerMm;
  return isLarge && slopeShare > MIN_PICTURE_SLOPE_SHARE ? 'picture' : 'shading';
}

function findTone(region: Component, plane: Plane, paper: Plane, percentile = 0.5): number {
  const tones: number[] = [];
  visitComponent(region, (index) => tones.push(plane.data[index] / paper.data[index]));
  return findPercentile(tones, percentile);
}

function measureSlope({ width, data }: Plane, index: number): number {
  const horizontal = Math.abs(data[index + 1] - data[index - 1]) || 0;
  return Math.max(horizontal, Math.abs(data[index + width] - data[index - width]) || 0);
}

function runsAlongEdge({ x, y, width, height }: Rect, grid: Plane): boolean {
  const touchesSide = x === 0 || x + width === grid.width;
  const touchesTopOrBottom = y === 0 || y + height === grid.height;
  return (
    (touchesSide && height > MIN_SURROUNDINGS_SPAN * grid.height) ||
    (touchesTopOrBottom && width > MIN_SURROUNDINGS_SPAN * grid.width)
  );
}
