import type { Rect } from '@/domain/geometry';

import { createRgbaImage, type RgbaImage } from '../../rgbaImage';
import type { WeightedImage } from '../layers/inpaint';
import { dilatePlane, erodePlane } from '../morphology';
import { mapPlane, type Plane } from '../plane';
import { EDGE_COVERAGE, type SeparatedColours } from './colours';
import { findComponents, visitComponent, type Component } from './components';
import type { Foreground } from './foreground';
import type { Glyph } from './glyphs';
import { locateBlock, locateCell, type SampledPage } from './samplePage';

/** A picture that covers this share of its bounding box is a rectangle with light parts. */
const MIN_RECTANGLE_SHARE = 0.55;
/** The mask misses only parts of a stamp, so a region of its size and density takes its whole box. */
const STAMP_SIDE_MM = { min: 15, max: 60 };
const MIN_STAMP_SHARE = 0.3;
/** Black writing has no channel above the first part of the page's paper, and lies on the second. */
const MAX_BLACK_TONE = 0.45;
const MIN_PAPER_TONE = 0.78;
/** The mean horizontal run of a letter is shorter than this; that of hair or a collar is not. */
const MAX_WRITING_RUN_MM = 1.3;
/** A row of glyphs is print over a patch if it is this long, or if it runs out of the patch. */
const MIN_PRINT_ROW_LENGTH = 12;
/** This close to a stamp, pieces of a security pattern pass for faint writing. */
const FRINGE_MM = 5;
const MAX_LINE_WIDTH_MM = 0.3;

/** In a patch area: a picture or a stamp. Other missed detail is 1. */
const PICTURE_BLOCK = 2;

/** A part of the page that stays a JPEG, such as a portrait or a stamp. */
export interface Patch {
  /** In source pixels. */
  rect: Rect;
  /** With holes where the mask paints ink over it. */
  image: WeightedImage;
}

/** Joins two planes of blocks: the pictures, and the detail that the mask misses. */
export function findPatchArea(pictureArea: Plane, missedArea: Plane, blocksPerMm: number): Plane {
  const area = mapPlane(pictureArea, (value, block) =>
    value ? PICTURE_BLOCK : missedArea.data[block],
  );
  const isRectangle = ({ width, height, area: blockCount }: Component) =>
    blockCount >= MIN_RECTANGLE_SHARE * width * height;
  const isStamp = ({ width, height, area: blockCount }: Component) =>
    Math.min(width, height) >= STAMP_SIDE_MM.min * blocksPerMm &&
    Math.max(width, height) <= STAMP_SIDE_MM.max * blocksPerMm &&
    blockCount >= MIN_STAMP_SHARE * width * height;
  const boxes = [
    ...findComponents(pictureArea, 1).filter(isRectangle),
    ...findComponents(missedArea, 1).filter(isStamp),
  ];
  for (const { x, y, width, height } of boxes) {
    for (let row = y; row < y + height; row++) {
      area.data.fill(PICTURE_BLOCK, row * area.width + x, row * area.width + x + width);
    }
  }
  return dilatePlane(area, 1);
}

/** Erases the ink in `patchArea`, apart from print, and the faint lines around it. */
export function eraseUnderPatches(
  page: SampledPage,
  { coverage, nearStrongInk, paper }: Foreground,
  patchArea: Plane,
  components: Component[],
  glyphs: Glyph[],
  paperLevel: number,
): void {
  const fringe = dilatePlane(patchArea, Math.round((FRINGE_MM * page.cellsPerMm) / 2));
  const innerArea = erodePlane(patchArea, 1);
  const pxPerMm = page.cellsPerMm * page.cellPx;
  const getBlock = (index: number) => locateBlock(page, locateCell(page, index));
  const isInPatch = (index: number) => patchArea.data[getBlock(index)] > 0;
  const printRows = new Set(
    glyphs
      .filter(
        ({ component, row }) =>
          row.length >= MIN_PRINT_ROW_LENGTH || !component.runs.some(isInPatch),
      )
      .map(({ row }) => row),
  );
  const print = new Set(
    glyphs.filter(({ row }) => printRows.has(row)).map((glyph) => glyph.component),
  );
  const isBlackWriting = (component: Component) =>
    !component.runs.some((index) => patchArea.data[getBlock(index)] === PICTURE_BLOCK) &&
    paper.data[locateCell(page, component.runs[0])] > MIN_PAPER_TONE * paperLevel &&
    component.area / (component.runs.length / 2) < MAX_WRITING_RUN_MM * pxPerMm &&
    measureBrightestChannel(page.source, component) < MAX_BLACK_TONE * paperLevel;
  for (const component of components) {
    const isNearPatch = component.runs.some((index) => fringe.data[getBlock(index)]);
    if (!isNearPatch || print.has(component) || isBlackWriting(component)) continue;
    const isFaint = nearStrongInk.data[locateCell(page, component.runs[0])] === 0;
    const lengthPx = Math.hypot(component.width, component.height);
    const isFaintLine = isFaint && component.area < lengthPx * MAX_LINE_WIDTH_MM * pxPerMm;
    // A band overlaps the patch's border, so that no paper shows between the two.
    const erased = lengthPx > STAMP_SIDE_MM.max * pxPerMm ? innerArea : patchArea;
    visitComponent(component, (index) => {
      if (isFaintLine || erased.data[getBlock(index)]) coverage.data[index] = 0;
    });
  }
}

/** The mean, over the component's pixels, of the brightest channel. */
function measureBrightestChannel({ data }: RgbaImage, component: Component): number {
  let sum = 0;
  visitComponent(component, (index) => {
    sum += Math.max(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]);
  });
  return sum / component.area;
}

/** The bounding boxes, in source pixels, of the regions of `patchArea`. */
export function findPatchRects({ cellPx, pixels }: SampledPage, patchArea: Plane): Rect[] {
  const blockPx = 2 * cellPx;
  return findComponents(patchArea, 1).map((region) => {
    const x = region.x * blockPx;
    const y = region.y * blockPx;
    const width = Math.min(region.width * blockPx, pixels.width - x);
    return { x, y, width, height: Math.min(region.height * blockPx, pixels.height - y) };
  });
}

/** Copies `rect` from the source, and makes the paper under it a hole, which costs no bytes. */
export function cutPatch(
  rect: Rect,
  { cellPx, source }: SampledPage,
  { coverage, cellCoverage }: Foreground,
  { nearInk, paper }: SeparatedColours,
): Patch {
  const image = createRgbaImage(rect);
  const marginPx = 2 * cellPx;
  for (let y = 0; y < rect.height; y++) {
    const start = (rect.y + y) * source.width + rect.x;
    image.data.set(source.data.subarray(start * 4, (start + rect.width) * 4), y * rect.width * 4);
    const firstCell = Math.floor((rect.y + y) / cellPx) * nearInk.width;
    const isInnerRow = y >= marginPx && y < rect.height - marginPx;
    for (let x = 0; x < rect.width; x++) {
      const cell = firstCell + Math.floor((rect.x + x) / cellPx);
      const isInk = nearInk.data[cell] > 0 && coverage.data[start + x] > EDGE_COVERAGE / 2;
      image.data[(y * rect.width + x) * 4 + 3] = isInk ? 0 : 255;
      const isInner = isInnerRow && x >= marginPx && x < rect.width - marginPx;
      if (isInner || cellCoverage.data[cell] > EDGE_COVERAGE) paper.data[cell * 4 + 3] = 0;
    }
  }
  return { rect, image };
}
