import type { Rect, Size } from './geometry';

export const MAX_STRIP_NAME_LENGTH = 40;
export const MAX_STRIP_DATE_LENGTH = 24;

/** Of the photo's height. */
const LINE_HEIGHT_FRACTION = 0.075;
const PADDING_FRACTION = 0.01;
/** Of the photo's width. */
const SIDE_MARGIN_FRACTION = 0.02;

/** The text under a portrait. Either field can be blank. */
export interface PhotoStrip {
  name: string;
  date: string;
}

export function getStripLines({ name, date }: PhotoStrip): string[] {
  return [name.trim(), date.trim()].filter(Boolean);
}

/** The part of the photo's height that the strip covers. */
export function getStripFraction(lineCount: number): number {
  return lineCount === 0 ? 0 : lineCount * LINE_HEIGHT_FRACTION + 2 * PADDING_FRACTION;
}

/** The strip covers the bottom of the photo, so the photo keeps its pixels and its shape. */
export function getStripLayout({ width, height }: Size, lineCount: number) {
  const y = Math.round(height * (1 - getStripFraction(lineCount)));
  const lineBoxes = Array.from({ length: lineCount }, (_, index): Rect => {
    return {
      x: width * SIDE_MARGIN_FRACTION,
      y: y + height * (PADDING_FRACTION + index * LINE_HEIGHT_FRACTION),
      width: width * (1 - 2 * SIDE_MARGIN_FRACTION),
      height: height * LINE_HEIGHT_FRACTION,
    };
  });
  return { box: { x: 0, y, width, height: height - y }, lineBoxes };
}

/** DD/MM/YYYY, as Indian forms write a date. */
export function formatStripDate(date: Date): string {
  const parts = [date.getDate(), date.getMonth() + 1, date.getFullYear()];
  return parts.map((part) => String(part).padStart(2, '0')).join('/');
}
