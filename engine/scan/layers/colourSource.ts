import { createRgbaImage, viewPixels } from '../../rgbaImage';
import { getGridSize } from '../plane';
import type { WeightedImage } from './inpaint';

/** The coarsest layer has an eighth of the resolution: 9 DPI for paper, and 5 DPI for ink. */
const HALVING_COUNT = 3;

/** The colours of the paper or of the ink, ready for any resolution. */
export interface ColourSource {
  /** Each image has half the resolution of the one before. */
  pyramid: WeightedImage[];
  /** The first image keeps its colours when it is reduced by up to this factor. */
  maxDivisor: number;
}

/**
 * `maxDivisor` has the least squared error, summed over the pixels of `image`, plus
 * `errorPerPixel` for each pixel that remains. A page with three inks so keeps more than one with
 * a single ink.
 */
export function createColourSource(image: WeightedImage, errorPerPixel: number): ColourSource {
  const pyramid = [image];
  let best = { maxDivisor: 2, cost: Infinity };
  let error = 0;
  for (let level = 1; level <= HALVING_COUNT; level++) {
    const { half, squaredError } = halveWeightedImage(pyramid[level - 1]);
    pyramid.push(half);
    error += squaredError * 4 ** (level - 1);
    const cost = error + errorPerPixel * half.width * half.height;
    if (cost < best.cost) best = { maxDivisor: 2 ** level, cost };
  }
  return { pyramid, maxDivisor: best.maxDivisor };
}

/** The weighted mean of each 2 × 2 block, and the squared error per channel that this causes. */
export function halveWeightedImage(image: WeightedImage) {
  const { width, height } = image;
  const words = viewPixels(image);
  const half = createRgbaImage(getGridSize(image, 2));
  let squaredError = 0;
  for (let top = 0, output = 0; top < height; top += 2) {
    for (let left = 0; left < width; left += 2, output += 4) {
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      let squareSum = 0;
      let weightSum = 0;
      for (let corner = 0; corner < 4; corner++) {
        const y = Math.min(top + (corner >> 1), height - 1);
        const word = words[y * width + Math.min(left + (corner & 1), width - 1)];
        const red = word & 0xff;
        const green = (word >> 8) & 0xff;
        const blue = (word >> 16) & 0xff;
        const weight = word >>> 24;
        redSum += weight * red;
        greenSum += weight * green;
        blueSum += weight * blue;
        squareSum += weight * (red * red + green * green + blue * blue);
        weightSum += weight;
      }
      if (weightSum === 0) continue;
      const red = redSum / weightSum;
      const green = greenSum / weightSum;
      const blue = blueSum / weightSum;
      half.data[output] = red;
      half.data[output + 1] = green;
      half.data[output + 2] = blue;
      half.data[output + 3] = (weightSum + 3) >> 2;
      squaredError += squareSum - (red * redSum + green * greenSum + blue * blueSum);
    }
  }
  return { half, squaredError: squaredError / (3 * 255) };
}
