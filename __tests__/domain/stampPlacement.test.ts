import {
  getInitialSignatureRect,
  getWatermarkRect,
  transformSignatureRect,
} from '@/domain/stampPlacement';

const PAGE_SIZE = { width: 400, height: 600 };
const IMAGE_SIZE = { width: 1000, height: 200 };

describe('getWatermarkRect', () => {
  it('centres the image and keeps its aspect ratio', () => {
    const rect = getWatermarkRect(PAGE_SIZE, IMAGE_SIZE, { scale: 0.5, angleDegrees: -45 });
    expect(rect.x + rect.width / 2).toBeCloseTo(200);
    expect(rect.y + rect.height / 2).toBeCloseTo(300);
    expect(rect.width / rect.height).toBeCloseTo(5);
  });

  it.each([
    [0, 376],
    [90, 564],
    [-45, 443],
  ])('at full scale and %d degrees is %d points wide', (angleDegrees, width) => {
    const rect = getWatermarkRect(PAGE_SIZE, IMAGE_SIZE, { scale: 1, angleDegrees });
    expect(Math.round(rect.width)).toBe(width);
  });
});

it('getInitialSignatureRect is in the lower right of the page', () => {
  expect(getInitialSignatureRect(PAGE_SIZE, IMAGE_SIZE)).toEqual({
    x: 240,
    y: 480,
    width: 120,
    height: 24,
  });
});

describe('transformSignatureRect', () => {
  const rect = { x: 100, y: 100, width: 100, height: 50 };
  const transform = (gesture: object) =>
    transformSignatureRect(rect, { scale: 1, deltaX: 0, deltaY: 0, ...gesture }, PAGE_SIZE);

  it('scales about the centre', () => {
    expect(transform({ scale: 2 })).toEqual({ x: 50, y: 75, width: 200, height: 100 });
  });

  it('stops at the edges of the page', () => {
    expect(transform({ deltaX: -500, deltaY: 900 })).toMatchObject({ x: 0, y: 550 });
  });

  it.each([
    [100, 400],
    [0, 20],
  ])('limits a scale of %d to a width of %d', (scale, width) => {
    expect(transform({ scale })).toMatchObject({ width, height: width / 2 });
  });
});
