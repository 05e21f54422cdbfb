import { MM_PER_INCH } from '@/domain/geometry';

import { createRgbaImage, type RgbaImage, viewPixels } from '../../rgbaImage';
import { createPlane, getGridSize, type Plane } from '../plane';

/** From this resolution on, 2 × 2 pixels can be averaged without losing a stroke. */
const MIN_HALVED_DPI = 215;

/**
 * The source by pixel, and by cell of about 0.35 mm. A cell has 2 × 2 samples, which are less noisy
 * than pixels. Brightness is the mean of luma and the darkest channel, so that coloured ink
 * is dark.
 */
export interface SampledPage {
  cellPx: number;
  cellsPerMm: number;
  source: RgbaImage;
  pixels: Plane;
  cellMeans: Plane;
  /** The darkest sample of each cell. */
  cellMinima: Plane;
  /** The difference between the brightest and the darkest pixel of each cell. */
  cellRanges: Plane;
  cellColours: RgbaImage;
}

export function samplePage(image: RgbaImage, dpi: number): SampledPage {
  const cellPx = dpi >= MIN_HALVED_DPI ? 4 : 2;
  const { pixels, cellColours, cellRanges } = readCells(image, cellPx);
  const samples = cellPx === 4 ? halvePlane(pixels).means : pixels;
  const { means: cellMeans, minima: cellMinima } = halvePlane(samples);
  const cellsPerMm = dpi / MM_PER_INCH / cellPx;
  return {
    cellPx,
    cellsPerMm,
    source: image,
    pixels,
    cellMeans,
    cellMinima,
    cellRanges,
    cellColours,
  };
}

/** The index of the cell that holds the pixel at `pixelIndex`. */
export function locateCell({ pixels, cellMeans, cellPx }: SampledPage, pixelIndex: number): number {
  const y = (pixelIndex / pixels.width) | 0;
  return ((y / cellPx) | 0) * cellMeans.width + (((pixelIndex - y * pixels.width) / cellPx) | 0);
}

/** The index of the block, of 2 × 2 cells, that holds the cell at `cellIndex`. */
export function locateBlock({ cellMeans: { width } }: SampledPage, cellIndex: number): number {
  const y = (cellIndex / width) | 0;
  return (y >> 1) * ((width + 1) >> 1) + ((cellIndex - y * width) >> 1);
}

export function getBrightness(red: number, green: number, blue: number): number {
  const darkest = getMinimum(getMinimum(red, green), blue);
  return (77 * red + 150 * green + 29 * blue + 256 * darkest) >> 9;
}

/** The only pass over the RGBA pixels. Minima and maxima are branch-free, for speed on noise. */
function readCells(image: RgbaImage, cellPx: number) {
  const { width, height } = image;
  const words = viewPixels(image);
  const pixels = createPlane(image);
  const cellRanges = createPlane(getGridSize(image, cellPx));
  const cellColours = createRgbaImage(cellRanges);
  const brightnesses = pixels.data;
  const colours = cellColours.data;
  let cellIndex = 0;
  for (let top = 0; top < height; top += cellPx) {
    const rowCount = Math.min(cellPx, height - top);
    for (let left = 0; left < width; left += cellPx, cellIndex++) {
      const columnCount = Math.min(cellPx, width - left);
      // Red in the low 16 bits and blue in the high.
      let redBlueSums = 0;
      let greenSum = 0;
      let minimum = 255;
      let maximum = 0;
      for (let y = top; y < top + rowCount; y++) {
        for (let index = y * width + left, end = index + columnCount; index < end; index++) {
          const word = words[index];
          const green = (word >> 8) & 0xff;
          const brightness = getBrightness(word & 0xff, green, (word >> 16) & 0xff);
          brightnesses[index] = brightness;
          minimum = getMinimum(minimum, brightness);
          maximum = getMaximum(maximum, brightness);
          redBlueSums = (redBlueSums + (word & 0xff00ff)) | 0;
          greenSum += green;
        }
      }
      const weight = 1 / (rowCount * columnCount);
      colours[cellIndex * 4] = (redBlueSums & 0xffff) * weight;
      colours[cellIndex * 4 + 1] = greenSum * weight;
      colours[cellIndex * 4 + 2] = (redBlueSums >> 16) * weight;
      cellRanges.data[cellIndex] = maximum - minimum;
    }
  }
  return { pixels, cellColours, cellRanges };
}

/** The mean and the minimum of each 2 × 2 block. */
export function halvePlane(plane: Plane): { means: Plane; minima: Plane } {
  const { width, height, data } = plane;
  const means = createPlane(getGridSize(plane, 2));
  const minima = createPlane(means);
  let blockIndex = 0;
  for (let y = 0; y < height; y += 2) {
    const upper = y * width;
    const lower = Math.min(y + 1, height - 1) * width;
    for (let left = 0; left < width; left += 2, blockIndex++) {
      const right = left + 1 < width ? left + 1 : left;
      const a = data[upper + left];
      const b = data[upper + right];
      const c = data[lower + left];
      const d = data[lower + right];
      means.data[blockIndex] = (a + b + c + d + 2) >> 2;
      minima.data[blockIndex] = getMinimum(getMinimum(a, b), getMinimum(c, d));
    }
  }
  return { means, minima };
}

// Branch-free, because noise makes a comparison of neighbouring samples unpredictable.
function getMinimum(first: number, second: number): number {
  const difference = first - second;
  return second + (difference & (difference >> 31));
}

function getMaximum(first: number, second: number): number {
  return first + second - getMinimum(first, second);
}
