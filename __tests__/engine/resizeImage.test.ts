import { resizeImage, resizeRowSpans } from '@/engine/resizeImage';
import type { RgbaImage } from '@/engine/rgbaImage';

function createImage(width: number, pixels: number[][]): RgbaImage {
  const data = Uint8ClampedArray.from(pixels.flatMap((pixel) => [...pixel, 255]));
  return { width, height: pixels.length / width, data };
}

const createGray = (width: number, values: number[]) =>
  createImage(
    width,
    values.map((value) => [value, value, value]),
  );

test('resizeImage averages each channel separately', () => {
  const source = createImage(2, [
    [200, 0, 20],
    [100, 50, 0],
  ]);
  expect(resizeImage(source, { width: 1, height: 1 })).toEqual(createImage(1, [[150, 25, 10]]));
});

test('resizeImage weights a source pixel by the part that a target pixel covers', () => {
  const resized = resizeImage(createGray(1, [0, 90, 0]), { width: 1, height: 2 });
  expect(resized).toEqual(createGray(1, [30, 30]));
});

test('resizeImage keeps white exact at an uneven ratio', () => {
  const resized = resizeImage(createGray(37, Array(37 * 23).fill(255)), { width: 11, height: 7 });
  expect(resized).toEqual(createGray(11, Array(11 * 7).fill(255)));
});

test('resizeRowSpans returns the requested span of each row', () => {
  const source = createGray(4, [10, 10, 20, 20, 30, 30, 40, 40]);
  const spans = resizeRowSpans(source, { width: 2, height: 2 }, 1, (y) => y);
  expect(spans).toEqual(createGray(1, [10, 40]));
});
