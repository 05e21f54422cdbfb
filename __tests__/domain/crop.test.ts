import fc from 'fast-check';

import {
  canCropHold,
  createCrop,
  createCropAround,
  getCropRegion,
  moveCorner,
  moveRect,
  rotateCrop,
  zoomRect,
} from '@/domain/crop';
import type { Rect } from '@/domain/geometry';

const IMAGE_SIZE = { width: 4000, height: 3000 };
const ROUNDING_ERROR = 1e-9;

const createNumbers = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const deltas = createNumbers(-2, 2);

function expectInsideImage({ x, y, width, height }: Rect) {
  expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
  expect(Math.min(width, height)).toBeGreaterThan(0);
  expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + ROUNDING_ERROR);
}

test('createCrop centres the largest crop of an aspect ratio', () => {
  const region = getCropRegion(createCrop(IMAGE_SIZE, 1), IMAGE_SIZE);

  expect(Object.values(region).map(Math.round)).toEqual([500, 0, 3000, 3000]);
});

test('a locked crop keeps its shape and stays inside the image through any gestures', () => {
  const gestures = fc.array(fc.tuple(deltas, deltas, createNumbers(0.05, 20)));
  fc.assert(
    fc.property(createNumbers(0.0125, 80), gestures, (aspectRatio, steps) => {
      let { rect } = createCrop(IMAGE_SIZE, aspectRatio);
      for (const [x, y, factor] of steps) rect = zoomRect(moveRect(rect, x, y), factor, y, x);

      expectInsideImage(rect);
      const { width, height } = getCropRegion({ rotation: 0, rect }, IMAGE_SIZE);
      expect(width / height).toBeCloseTo(aspectRatio);
    }),
  );
});

test('a free crop stays inside the image through any corner drags', () => {
  const corners = fc.record({ isLeft: fc.boolean(), isTop: fc.boolean() });
  fc.assert(
    fc.property(fc.array(fc.tuple(corners, deltas, deltas)), (steps) => {
      let { rect } = createCrop(IMAGE_SIZE);
      for (const [corner, x, y] of steps) rect = moveCorner(rect, corner, x, y);

      expectInsideImage(rect);
    }),
  );
});

test('rotateCrop keeps the content of a free crop', () => {
  const topLeftRect = { x: 0, y: 0, width: 0.5, height: 0.25 };

  expect(rotateCrop({ rotation: 0, rect: topLeftRect }, IMAGE_SIZE)).toEqual({
    rotation: 90,
    rect: { x: 0.75, y: 0, width: 0.25, height: 0.5 },
  });
});

test('createCropAround frames the content with a margin', () => {
  const content = { x: 0.5, y: 0.5, width: 0.2, height: 0.1 };
  const region = getCropRegion(createCropAround(content, IMAGE_SIZE, 2), IMAGE_SIZE);

  expect(Object.values(region).map(Math.round)).toEqual([1940, 1420, 920, 460]);
});

test('canCropHold is false for content that is taller than the widest crop', () => {
  expect(canCropHold({ x: 0, y: 0, width: 0.5, height: 0.9 }, IMAGE_SIZE, 2)).toBe(false);
});
