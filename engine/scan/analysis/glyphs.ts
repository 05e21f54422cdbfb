import type { Rect } from '@/domain/geometry';

import type { Component } from './components';

const MIN_GLYPH_MM = 0.7;
const MAX_GLYPH_MM = 15;
/** The limits below are multiples of a glyph's height. Joined Devanagari words are wide. */
const MAX_GLYPH_WIDTH = 12;
const MAX_GAP = 1.2;
const MAX_HEIGHT_RATIO = 1.9;
const MAX_MISALIGNMENT = 0.15;
const MIN_ROW_LENGTH = 3;

export interface Glyph {
  component: Component;
  /** The extent across the line of text, which is the width on a page that lies on its side. */
  heightPx: number;
  /** Shared by the glyphs of one row. Short rows also occur by chance, in pictures and grain. */
  row: { length: number };
}

/** Finds the components that stand in a row with others of their size, as writing does. */
export function findGlyphs(components: Component[], pxPerMm: number): Glyph[] {
  const transpose = ({ x, y, width, height }: Rect) => ({
    x: y,
    y: x,
    width: height,
    height: width,
  });
  const upright = findAlignedGlyphs(components, (box) => box, pxPerMm);
  const sideways = findAlignedGlyphs(components, transpose, pxPerMm);
  return upright.length >= sideways.length ? upright : sideways;
}

function findAlignedGlyphs(
  components: Component[],
  orient: (box: Rect) => Rect,
  pxPerMm: number,
): Glyph[] {
  const candidates = components
    .map((component) => ({ component, box: orient(component), row: { length: 1 } }))
    .filter(({ box }) => box.height >= MIN_GLYPH_MM * pxPerMm)
    .filter(({ box }) => box.height <= MAX_GLYPH_MM * pxPerMm)
    .filter(({ box }) => box.width <= MAX_GLYPH_WIDTH * box.height)
    .sort((first, second) => first.box.x - second.box.x);
  // Sweeping from the left, each pixel row remembers the last candidate that crossed it.
  const lastByY: (typeof candidates)[number][] = [];
  for (const candidate of candidates) {
    const { y, height } = candidate.box;
    const previous = lastByY[y + (height >> 1)];
    if (previous && areNeighbours(previous.box, candidate.box)) {
      candidate.row = previous.row;
      candidate.row.length++;
    }
    for (let lineY = y; lineY < y + height; lineY++) lastByY[lineY] = candidate;
  }
  return candidates
    .filter(({ row }) => row.length >= MIN_ROW_LENGTH)
    .map(({ component, box, row }) => ({ component, heightPx: box.height, row }));
}

function areNeighbours(left: Rect, right: Rect): boolean {
  const height = Math.max(left.height, right.height);
  const topOffset = Math.abs(left.y - right.y);
  const bottomOffset = Math.abs(left.y + left.height - right.y - right.height);
  return (
    right.x - left.x - left.width <= MAX_GAP * height &&
    height <= MAX_HEIGHT_RATIO * Math.min(left.height, right.height) &&
    Math.min(topOffset, bottomOffset) <= MAX_MISALIGNMENT * height
  );
}
