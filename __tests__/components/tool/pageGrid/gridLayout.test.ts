import {
  findNearestIndex,
  getDisplayIndex,
  getGridLayout,
  getTileOrigin,
  isNearViewport,
} from '@/components/tool/pageGrid/gridLayout';

const createLayout = (itemCount: number) =>
  getGridLayout(328, { columnCount: 2, itemCount }, () => 270);
const listIndexes = (count: number) => Array.from({ length: count }, (_, index) => index);

test('findNearestIndex returns the index of each tile origin', () => {
  const layout = createLayout(5);
  const indexes = listIndexes(5);
  expect(indexes.map((index) => findNearestIndex(getTileOrigin(index, layout), layout))).toEqual(
    indexes,
  );
});

test('findNearestIndex limits a point outside the grid to the first and last tile', () => {
  const layout = createLayout(5);
  expect(findNearestIndex({ x: -999, y: -999 }, layout)).toBe(0);
  expect(findNearestIndex({ x: 999, y: 9999 }, layout)).toBe(4);
});

test.each([
  [{ fromIndex: 1, toIndex: 3 }, [0, 3, 1, 2, 4]],
  [{ fromIndex: 3, toIndex: 1 }, [0, 2, 3, 1, 4]],
])('getDisplayIndex shifts the tiles that %j passes', (move, expected) => {
  expect(listIndexes(5).map((index) => getDisplayIndex(index, move))).toEqual(expected);
});

test('isNearViewport accepts five rows of a 600-item grid', () => {
  const viewport = { firstVisibleRow: 100, viewportHeight: 500 };
  const layout = createLayout(600);
  expect(listIndexes(600).filter((index) => isNearViewport(index, viewport, layout))).toEqual([
    198, 199, 200, 201, 202, 203, 204, 205, 206, 207,
  ]);
});
