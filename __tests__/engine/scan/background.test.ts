import { estimateCellBackground } from '@/engine/scan/background';
import { createPlane, type Plane } from '@/engine/scan/plane';

const SIZE = { width: 203, height: 101 };
const MAX_STROKE_CELLS = 30;

function drawPlane(getSample: (x: number) => number): Plane {
  const plane = createPlane(SIZE);
  return { ...plane, data: plane.data.map((_, index) => getSample(index % SIZE.width)) };
}

const getSampleAt = (plane: Plane, x: number) => plane.data[50 * plane.width + x];

test('estimateCellBackground replaces a stroke with the unevenly lit paper around it', () => {
  const plane = drawPlane((x) => (x >= 95 && x < 105 ? 20 : 150 + x / 4));
  expect(
    Math.abs(getSampleAt(estimateCellBackground(plane, MAX_STROKE_CELLS), 100) - 175),
  ).toBeLessThan(4);
});

test('estimateCellBackground keeps a shadow wider than maxStrokeCells', () => {
  const plane = drawPlane((x) => (x >= 60 && x < 140 ? 90 : 220));
  expect(getSampleAt(estimateCellBackground(plane, MAX_STROKE_CELLS), 100)).toBe(90);
});

test('estimateCellBackground returns blank paper unchanged up to its edges', () => {
  const plane = drawPlane(() => 200);
  expect(estimateCellBackground(plane, MAX_STROKE_CELLS)).toEqual(plane);
});
