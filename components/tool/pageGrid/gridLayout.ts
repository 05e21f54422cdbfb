import { SPACING } from '@/constants/theme';
import { clamp } from '@/domain/geometry';

const GAP = SPACING.md;
/** Rows that stay mounted above and below the viewport. */
const OVERSCAN_ROW_COUNT = 1;

export interface GridLayout {
  columnCount: number;
  itemCount: number;
  tileWidth: number;
  tileHeight: number;
  rowHeight: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function getGridLayout(
  width: number,
  { columnCount, itemCount }: Pick<GridLayout, 'columnCount' | 'itemCount'>,
  getTileHeight: (tileWidth: number) => number,
): GridLayout {
  const tileWidth = Math.max(0, (width - GAP * (columnCount - 1)) / columnCount);
  const tileHeight = getTileHeight(tileWidth);
  const rowHeight = tileHeight + GAP;
  const height = Math.max(0, Math.ceil(itemCount / columnCount) * rowHeight - GAP);
  return { columnCount, itemCount, tileWidth, tileHeight, rowHeight, height };
}

export function getTileOrigin(index: number, layout: GridLayout): Point {
  'worklet';
  return {
    x: (index % layout.columnCount) * (layout.tileWidth + GAP),
    y: Math.floor(index / layout.columnCount) * layout.rowHeight,
  };
}

/** The index of the tile whose origin is nearest to `point`. */
export function findNearestIndex(point: Point, layout: GridLayout): number {
  'worklet';
  const column = clamp(Math.round(point.x / (layout.tileWidth + GAP)), 0, layout.columnCount - 1);
  const lastRow = Math.ceil(layout.itemCount / layout.columnCount) - 1;
  const row = clamp(Math.round(point.y / layout.rowHeight), 0, lastRow);
  return Math.min(row * layout.columnCount + column, layout.itemCount - 1);
}

/** Whether the tile at `index` is in or next to a viewport that starts in `firstVisibleRow`. */
export function isNearViewport(
  index: number,
  { firstVisibleRow, viewportHeight }: { firstVisibleRow: number; viewportHeight: number },
  layout: GridLayout,
): boolean {
  const row = Math.floor(index / layout.columnCount);
  const lastVisibleRow = firstVisibleRow + Math.ceil(viewportHeight / layout.rowHeight);
  return row >= firstVisibleRow - OVERSCAN_ROW_COUNT && row <= lastVisibleRow + OVERSCAN_ROW_COUNT;
}

export interface TileMove {
  fromIndex: number;
  toIndex: number;
}

/** Where the tile at `index` is drawn while `move` is being dragged. */
export function getDisplayIndex(index: number, move: TileMove | undefined): number {
  if (!move) return index;
  if (index === move.fromIndex) return move.toIndex;
  if (index > move.fromIndex && index <= move.toIndex) return index - 1;
  if (index < move.fromIndex && index >= move.toIndex) return index + 1;
  return index;
}
