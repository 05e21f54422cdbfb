import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { clamp } from '@/domain/geometry';

const COLUMN_COUNT = 2;
const GAP = SPACING.md;
const THUMBNAIL_ASPECT_RATIO = 0.7;
/** Rows that stay mounted above and below the viewport. */
const OVERSCAN_ROW_COUNT = 1;

export interface GridLayout {
  tileWidth: number;
  tileHeight: number;
  thumbnailHeight: number;
  rowHeight: number;
  height: number;
  pageCount: number;
}

export interface Point {
  x: number;
  y: number;
}

export function getGridLayout(width: number, pageCount: number, hasButtons: boolean): GridLayout {
  const tileWidth = (width - GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  const thumbnailHeight = Math.round(tileWidth / THUMBNAIL_ASPECT_RATIO);
  const tileHeight = thumbnailHeight + (hasButtons ? MIN_TOUCH_SIZE : 0);
  const rowHeight = tileHeight + GAP;
  const height = Math.max(0, Math.ceil(pageCount / COLUMN_COUNT) * rowHeight - GAP);
  return { tileWidth, tileHeight, thumbnailHeight, rowHeight, height, pageCount };
}

export function getTileOrigin(index: number, layout: GridLayout): Point {
  'worklet';
  return {
    x: (index % COLUMN_COUNT) * (layout.tileWidth + GAP),
    y: Math.floor(index / COLUMN_COUNT) * layout.rowHeight,
  };
}

/** The index of the tile whose origin is nearest to `point`. */
export function findNearestIndex(point: Point, layout: GridLayout): number {
  'worklet';
  const column = clamp(Math.round(point.x / (layout.tileWidth + GAP)), 0, COLUMN_COUNT - 1);
  const lastRow = Math.ceil(layout.pageCount / COLUMN_COUNT) - 1;
  const row = clamp(Math.round(point.y / layout.rowHeight), 0, lastRow);
  return Math.min(row * COLUMN_COUNT + column, layout.pageCount - 1);
}

/** Whether the tile at `index` is in or next to a viewport that starts in `firstVisibleRow`. */
export function isNearViewport(
  index: number,
  { firstVisibleRow, viewportHeight }: { firstVisibleRow: number; viewportHeight: number },
  layout: GridLayout,
): boolean {
  const row = Math.floor(index / COLUMN_COUNT);
  const lastVisibleRow = firstVisibleRow + Math.ceil(viewportHeight / layout.rowHeight);
  return row >= firstVisibleRow - OVERSCAN_ROW_COUNT && row <= lastVisibleRow + OVERSCAN_ROW_COUNT;
}

export interface PageMove {
  fromIndex: number;
  toIndex: number;
}

/** Where the tile at `index` is drawn while `move` is being dragged. */
export function getDisplayIndex(index: number, move: PageMove | undefined): number {
  if (!move) return index;
  if (index === move.fromIndex) return move.toIndex;
  if (index > move.fromIndex && index <= move.toIndex) return index - 1;
  if (index < move.fromIndex && index >= move.toIndex) return index + 1;
  return index;
}
