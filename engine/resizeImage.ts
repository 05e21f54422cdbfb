import type { Size } from '@/domain/geometry';

import { createRgbaImage, RGBA_CHANNEL_COUNT, type RgbaImage } from './rgbaImage';

/** The part of source pixel `index` that lies in the interval `start` to `end`. */
function getCoverage(index: number, start: number, end: number): number {
  return Math.min(index + 1, end) - Math.max(index, start);
}

/** Sets `row` to the mean of the source rows in the interval `top` to `bottom`. */
function averageRows(source: RgbaImage, top: number, bottom: number, row: Float32Array): void {
  const { data } = source;
  row.fill(0);
  for (let y = Math.floor(top); y < bottom && y < source.height; y++) {
    const weight = getCoverage(y, top, bottom) / (bottom - top);
    const rowOffset = y * row.length;
    for (let offset = 0; offset < row.length; offset += RGBA_CHANNEL_COUNT) {
      row[offset] += data[rowOffset + offset] * weight;
      row[offset + 1] += data[rowOffset + offset + 1] * weight;
      row[offset + 2] += data[rowOffset + offset + 2] * weight;
    }
  }
}

/** Writes row `y` of `target`: each pixel is the mean of the columns of `row` that it covers. */
function averageColumns(row: Float32Array, target: RgbaImage, y: number): void {
  const { data, width } = target;
  const sourceWidth = row.length / RGBA_CHANNEL_COUNT;
  const ratio = sourceWidth / width;
  for (let x = 0; x < width; x++) {
    const left = x * ratio;
    const right = left + ratio;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let column = Math.floor(left); column < right && column < sourceWidth; column++) {
      const weight = getCoverage(column, left, right);
      red += row[column * RGBA_CHANNEL_COUNT] * weight;
      green += row[column * RGBA_CHANNEL_COUNT + 1] * weight;
      blue += row[column * RGBA_CHANNEL_COUNT + 2] * weight;
    }
    const offset = (y * width + x) * RGBA_CHANNEL_COUNT;
    data[offset] = red / ratio;
    data[offset + 1] = green / ratio;
    data[offset + 2] = blue / ratio;
    data[offset + 3] = 255;
  }
}

/** Resizes an opaque image by area averaging. Returns `source` itself if it has that size. */
export function resizeImage(source: RgbaImage, size: Size): RgbaImage {
  if (size.width === source.width && size.height === source.height) return source;
  const target = createRgbaImage(size);
  const row = new Float32Array(source.width * RGBA_CHANNEL_COUNT);
  const ratio = source.height / size.height;
  for (let y = 0; y < size.height; y++) {
    averageRows(source, y * ratio, (y + 1) * ratio, row);
    averageColumns(row, target, y);
  }
  return target;
}
