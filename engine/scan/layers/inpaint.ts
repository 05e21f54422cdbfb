import type { Size } from '@/domain/geometry';

import { allocateFloats, recycleBuffers } from '../../bufferPool';
import { createRgbaImage, type RgbaImage, viewPixels } from '../../rgbaImage';
import { getGridSize } from '../plane';

/** An image whose alpha is the weight of each colour. A pixel of weight 0 is a hole. */
export type WeightedImage = RgbaImage;

/** By pixel: red, green and blue multiplied by the weight, then the weight. */
interface ColourSums extends Size {
  data: Float32Array;
}

/** A pixel with this total weight, of 255 for one whole source pixel, keeps its own colour. */
const TRUSTED_WEIGHT = 16;

/**
 * Reduces `source` to `size` and fills its holes by push-pull: each hole takes the colour of a
 * coarser copy. The fill is smooth, so JPEG spends almost nothing on it.
 */
export function shrinkAndInpaint(source: WeightedImage, size: Size): RgbaImage {
  return fillHoles(sumByArea(source, size));
}

function sumByArea(source: WeightedImage, size: Size): ColourSums {
  const { width, height } = source;
  const words = viewPixels(source);
  const sums = allocateFloats(size.width * size.height * 4);
  const rowRatio = height / size.height;
  const columnRatio = width / size.width;
  for (let y = 0, output = 0; y < size.height; y++) {
    const top = y * rowRatio;
    const bottom = Math.min(height, top + rowRatio);
    for (let x = 0; x < size.width; x++, output += 4) {
      const left = x * columnRatio;
      const right = Math.min(width, left + columnRatio);
      let red = 0;
      let green = 0;
      let blue = 0;
      let weightSum = 0;
      for (let row = top | 0; row < bottom; row++) {
        const rowShare = (row + 1 < bottom ? row + 1 : bottom) - (row > top ? row : top);
        for (let column = left | 0; column < right; column++) {
          const share = (column + 1 < right ? column + 1 : right) - (column > left ? column : left);
          const word = words[row * width + column];
          const weight = (word >>> 24) * share * rowShare;
          red += (word & 0xff) * weight;
          green += ((word >> 8) & 0xff) * weight;
          blue += ((word >> 16) & 0xff) * weight;
          weightSum += weight;
        }
      }
      sums[output] = red;
      sums[output + 1] = green;
      sums[output + 2] = blue;
      sums[output + 3] = weightSum;
    }
  }
  return { width: size.width, height: size.height, data: sums };
}

function fillHoles(sums: ColourSums): RgbaImage {
  const { width, height, data } = sums;
  const image = createRgbaImage(sums);
  const colours = image.data;
  const coarse = width * height > 1 ? fillHoles(halveSums(sums)) : null;
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const weight = data[offset + 3];
      const fillWeight = coarse && weight < TRUSTED_WEIGHT ? TRUSTED_WEIGHT - weight : 0;
      const fill = coarse && fillWeight > 0 ? interpolate(coarse, x, y) : 0;
      const scale = 1 / (weight + fillWeight || 1);
      colours[offset] = (data[offset] + (fill & 0xff) * fillWeight) * scale;
      colours[offset + 1] = (data[offset + 1] + ((fill >> 8) & 0xff) * fillWeight) * scale;
      colours[offset + 2] = (data[offset + 2] + ((fill >> 16) & 0xff) * fillWeight) * scale;
      colours[offset + 3] = 255;
    }
  }
  recycleBuffers(data);
  if (coarse) recycleBuffers(coarse.data);
  return image;
}

function halveSums({ width, height, data }: ColourSums): ColourSums {
  const size = getGridSize({ width, height }, 2);
  const sums = allocateFloats(size.width * size.height * 4);
  for (let y = 0, input = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const output = ((y >> 1) * size.width + (x >> 1)) * 4;
      sums[output] += data[input++];
      sums[output + 1] += data[input++];
      sums[output + 2] += data[input++];
      sums[output + 3] += data[input++];
    }
  }
  return { width: size.width, height: size.height, data: sums };
}

/** The bilinear colour of `coarse`, as a word, at pixel (x, y) of the image twice its size. */
function interpolate({ width, height, data }: RgbaImage, x: number, y: number): number {
  const nearX = (x >> 1) * 4;
  const farX = Math.min(width - 1, Math.max(0, (x >> 1) + (x & 1 ? 1 : -1))) * 4;
  const nearRow = (y >> 1) * width * 4;
  const farRow = Math.min(height - 1, Math.max(0, (y >> 1) + (y & 1 ? 1 : -1))) * width * 4;
  let word = 0;
  for (let channel = 0; channel < 3; channel++) {
    const sides = data[nearRow + farX + channel] + data[farRow + nearX + channel];
    const sum = 9 * data[nearRow + nearX + channel] + 3 * sides + data[farRow + farX + channel];
    word |= ((sum + 8) >> 4) << (8 * channel);
  }
  return word;
}
