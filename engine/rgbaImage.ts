import type { Size } from '@/domain/geometry';

import { allocateBytes } from './bufferPool';

export const RGBA_CHANNEL_COUNT = 4;

/** 8-bit RGBA pixels in row-major order, top row first, with no row padding. */
export interface RgbaImage extends Size {
  data: Uint8ClampedArray;
}

export function createRgbaImage({ width, height }: Size): RgbaImage {
  const { buffer, length } = allocateBytes(width * height * RGBA_CHANNEL_COUNT);
  return { width, height, data: new Uint8ClampedArray(buffer, 0, length) };
}

/** One little-endian word for each pixel: red in the lowest byte, alpha in the highest. */
export function viewPixels({ data, width, height }: RgbaImage): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}
