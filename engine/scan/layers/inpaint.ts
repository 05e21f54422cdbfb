import type { Size } from '@/domain/geometry';

import { createRgbaImage, type RgbaImage } from '../../rgbaImage';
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
  const image = createRgbaImage(size);
  image.data.set(fillHoles(sumByArea(source, size)).data);
  return image;
}

function sumByArea({ width, height, data }: WeightedImage, size: Size): ColourSums {
  const sums = new Float32Array(size.width * size.height * 4);
  const row = new Float32Array(width * 4);
  const rowRatio = height / size.height;
  const columnRatio = width / size.width;
  for (let y = 0; y < size.height; y++) {
    row.fill(0);
    const top = y * rowRatio;
    const bottom = Math.min(height, top + rowRatio);
    for (let sourceY = Math.floor(top); sourceY < bottom; sourceY++) {
      const share = Math.min(sourceY + 1, bottom) - Math.max(sourceY, top);
      for (
        let offset = 0, input = sourceY * row.length;
        offset < row.length;
        offset += 4, input += 4
      ) {
        const weight = data[input + 3] * share;
        row[offset] += data[input] * weight;
        row[offset + 1] += data[input + 1] * weight;
        row[offset + 2] += data[input + 2] * weight;
        row[offset + 3] += weight;
      }
    }
    for (let x = 0, output = y * size.width * 4; x < size.width; x++, output += 4) {
      const left = x * columnRatio;
      const right = Math.min(width, left + columnRatio);
      for (let sourceX = Math.floor(left); sourceX < right; sourceX++) {
        const share = Math.min(sourceX + 1, right) - Math.max(sourceX, left);
        for (let channel = 0; channel < 4; channel++) {
          sums[output + channel] += row[sourceX * 4 + channel] * share;
        }
      }
    }
  }
  return { width: size.width, height: size.height, data: sums };
}

/** Turns the sums into colours, in place. */
function fillHoles(sums: ColourSums): ColourSums {
  const { width, height, data } = sums;
  const coarse = width * height > 1 ? fillHoles(halveSums(sums)) : null;
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const missingWeight = coarse ? Math.max(0, TRUSTED_WEIGHT - data[offset + 3]) : 0;
      const scale = 1 / (data[offset + 3] + missingWeight || 1);
      for (let channel = 0; channel < 3; channel++) {
        const fill = coarse && missingWeight > 0 ? interpolate(coarse, x, y, channel) : 0;
        data[offset + channel] = (data[offset + channel] + fill * missingWeight) * scale;
      }
      data[offset + 3] = 255;
    }
  }
  return sums;
}

function halveSums({ width, height, data }: ColourSums): ColourSums {
  const size = getGridSize({ width, height }, 2);
  const sums = new Float32Array(size.width * size.height * 4);
  for (let y = 0, input = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const output = ((y >> 1) * size.width + (x >> 1)) * 4;
      for (let channel = 0; channel < 4; channel++) sums[output + channel] += data[input++];
    }
  }
  return { width: size.width, height: size.height, data: sums };
}

/** The bilinear value of `coarse` at pixel (x, y) of the image twice its size. */
function interpolate({ width, height, data }: ColourSums, x: number, y: number, channel: number) {
  const nearX = x >> 1;
  const farX = Math.min(width - 1, Math.max(0, x & 1 ? nearX + 1 : nearX - 1));
  const nearRow = (y >> 1) * width;
  const farRow = Math.min(height - 1, Math.max(0, y & 1 ? (y >> 1) + 1 : (y >> 1) - 1)) * width;
  const nearest = data[(nearRow + nearX) * 4 + channel];
  const sides = data[(nearRow + farX) * 4 + channel] + data[(farRow + nearX) * 4 + channel];
  return (9 * nearest + 3 * sides + data[(farRow + farX) * 4 + channel]) / 16;
}
