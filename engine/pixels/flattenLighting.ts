import { clamp } from '@/domain/geometry';

import { createRgbaImage, RGBA_CHANNEL_COUNT, type RgbaImage } from '../rgbaImage';
import { estimateCellBackground } from '../scan/background';
import { averageCells, createPlane, interpolateCells, type Plane } from '../scan/plane';

const COLOR_CHANNEL_COUNT = 3;
/** Along the long side: fine enough to follow the edge of a hand's shadow. */
const CELL_COUNT = 160;
/** A darker background, such as a table beside the paper, would have its noise magnified. */
const MIN_PAPER_LEVEL = 80;

/**
 * Divides each channel by the paper's brightness around it, which removes shadows and the
 * light's colour. A dark feature up to `maxStrokePx` wide counts as ink.
 */
export function flattenLighting(image: RgbaImage, maxStrokePx: number): RgbaImage {
  const result = createRgbaImage(image);
  result.data.fill(255);
  const plane = createPlane(image);
  for (let channel = 0; channel < COLOR_CHANNEL_COUNT; channel++) {
    for (let index = 0; index < plane.data.length; index++) {
      plane.data[index] = image.data[index * RGBA_CHANNEL_COUNT + channel];
    }
    const paper = estimatePaper(plane, maxStrokePx).data;
    for (let index = 0; index < paper.length; index++) {
      const darkness = (paper[index] - plane.data[index]) / Math.max(MIN_PAPER_LEVEL, paper[index]);
      result.data[index * RGBA_CHANNEL_COUNT + channel] = 255 * (1 - darkness);
    }
  }
  return result;
}

/** Repeats the edge cells outward first. Otherwise paper that darkens toward an edge is ink. */
function estimatePaper(plane: Plane, maxStrokePx: number): Plane {
  const cellPx = Math.ceil(Math.max(plane.width, plane.height) / CELL_COUNT);
  const maxStrokeCells = Math.ceil(maxStrokePx / cellPx);
  const cells = addMargin(averageCells(plane, cellPx), maxStrokeCells);
  const paperCells = addMargin(estimateCellBackground(cells, maxStrokeCells), -maxStrokeCells);
  return interpolateCells(paperCells, cellPx, plane);
}

/** Extends each side by `margin` copies of its edge. A negative margin trims. */
function addMargin({ width, height, data }: Plane, margin: number): Plane {
  const result = createPlane({ width: width + 2 * margin, height: height + 2 * margin });
  for (let y = 0, index = 0; y < result.height; y++) {
    const rowOffset = clamp(y - margin, 0, height - 1) * width;
    for (let x = 0; x < result.width; x++) {
      result.data[index++] = data[rowOffset + clamp(x - margin, 0, width - 1)];
    }
  }
  return result;
}
