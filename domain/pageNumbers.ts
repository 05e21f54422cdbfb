import { A4_SIZE_PT, type Rect, type Size } from './geometry';

export const PAGE_NUMBER_POSITIONS = [
  'topLeft',
  'topCenter',
  'topRight',
  'bottomLeft',
  'bottomCenter',
  'bottomRight',
] as const;
export type PageNumberPosition = (typeof PAGE_NUMBER_POSITIONS)[number];

export const PAGE_NUMBER_FORMATS = ['number', 'numberOfTotal', 'page', 'pageOfTotal'] as const;
export type PageNumberFormat = (typeof PAGE_NUMBER_FORMATS)[number];

export interface PageNumberOptions {
  position: PageNumberPosition;
  format: PageNumberFormat;
  /** The number printed on the first page. */
  firstNumber: number;
}

export const DEFAULT_PAGE_NUMBER_OPTIONS: PageNumberOptions = {
  position: 'bottomCenter',
  format: 'number',
  firstNumber: 1,
};

/** One line of text, aligned in `rect`. Lengths are in points of the displayed page. */
export interface PageNumberLayout {
  rect: Rect;
  textAlign: 'left' | 'center' | 'right';
  fontSize: number;
}

/** A white rectangle behind the black text keeps it readable on a dark photo. */
export const PAGE_NUMBER_BACKING_OPACITY = 0.8;

const A4_FONT_SIZE_PT = 11;
const A4_SIDE_MARGIN_PT = 36;
const A4_EDGE_MARGIN_PT = 20;
const LINE_HEIGHT_EM = 1.2;

/** The total is the last printed number, so that no page reads "12 / 10". */
export function formatPageNumber(
  pageIndex: number,
  pageCount: number,
  { format, firstNumber }: Pick<PageNumberOptions, 'format' | 'firstNumber'>,
): string {
  const number = firstNumber + pageIndex;
  const lastNumber = firstNumber + pageCount - 1;
  return {
    number: `${number}`,
    numberOfTotal: `${number} / ${lastNumber}`,
    page: `Page ${number}`,
    pageOfTotal: `Page ${number} of ${lastNumber}`,
  }[format];
}

/** Scales with the page, since a scanner may declare a page several times the size of A4. */
export function getPageNumberLayout(
  pageSize: Size,
  position: PageNumberPosition,
): PageNumberLayout {
  const scale = Math.min(pageSize.width, pageSize.height) / A4_SIZE_PT.width;
  const fontSize = A4_FONT_SIZE_PT * scale;
  const height = fontSize * LINE_HEIGHT_EM;
  const x = A4_SIDE_MARGIN_PT * scale;
  const edgeMargin = A4_EDGE_MARGIN_PT * scale;
  const y = position.startsWith('top') ? edgeMargin : pageSize.height - edgeMargin - height;
  return {
    rect: { x, y, width: pageSize.width - 2 * x, height },
    textAlign: getTextAlign(position),
    fontSize,
  };
}

function getTextAlign(position: PageNumberPosition): PageNumberLayout['textAlign'] {
  if (position.endsWith('Left')) return 'left';
  return position.endsWith('Right') ? 'right' : 'center';
}
