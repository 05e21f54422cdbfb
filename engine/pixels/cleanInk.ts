import { clamp, fitInside, type Size } from '@/domain/geometry';
import type { InkSubject } from '@/domain/photoRule';

import { resizeImage } from '../resizeImage';
import { createRgbaImage, RGBA_CHANNEL_COUNT, viewPixels, type RgbaImage } from '../rgbaImage';
import { flattenLighting } from './flattenLighting';
import { findPercentile } from './histogram';
import { findInkMask, findMaskRect, measureDarkness } from './inkMask';

interface InkProfile {
  /** The widest ink, as a part of the picture's short side. Anything wider is a shadow. */
  maxStrokeFraction: number;
  /** The part of the ink that stays lighter than TARGET_DARKNESS. */
  lighterFraction: number;
  maxGain: number;
}

/** A thumb print is one wide mark, and its ridges merge if it is darkened much. */
const INK_PROFILES: Record<InkSubject, InkProfile> = {
  signature: { maxStrokeFraction: 0.12, lighterFraction: 0.85, maxGain: 4 },
  declaration: { maxStrokeFraction: 0.08, lighterFraction: 0.85, maxGain: 4 },
  thumb: { maxStrokeFraction: 0.9, lighterFraction: 0.98, maxGain: 1.6 },
};

const TARGET_DARKNESS = 230;
/** A lighter pixel is the anti-aliased edge of a stroke. */
const MIN_INK_DARKNESS = 24;
const WHITE_PIXEL = -1;
/** Rounding makes a crop differ this much from the shape that it was made for. */
const MAX_STRETCH_FRACTION = 0.02;

/** Returns the ink of `image` on white, at `size`, and where the ink was. */
export function cleanInk(image: RgbaImage, subject: InkSubject, size: Size) {
  const profile = INK_PROFILES[subject];
  const maxStrokePx = profile.maxStrokeFraction * Math.min(image.width, image.height);
  const flattened = flattenLighting(image, maxStrokePx);
  const mask = findInkMask(flattened);
  const pixels = viewPixels(flattened);
  for (let index = 0; index < mask.length; index++) {
    if (!mask[index]) pixels[index] = WHITE_PIXEL;
  }

  // Reducing turns a thin stroke grey, so the ink is darkened afterwards.
  const resized = resizeImage(flattened, getContentSize(image, size));
  darkenInk(resized, profile);
  return { image: centerOnWhite(resized, size), inkRect: findMaskRect(mask, image) };
}

function getContentSize(imageSize: Size, size: Size): Size {
  const { width, height } = fitInside(imageSize, size);
  if (width * height >= (1 - MAX_STRETCH_FRACTION) * size.width * size.height) return size;
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** One gain for every channel's distance from white, which keeps the ink's hue. */
function darkenInk(image: RgbaImage, { lighterFraction, maxGain }: InkProfile): void {
  const darkness = findPercentile(measureDarkness(image).data, lighterFraction, MIN_INK_DARKNESS);
  const gain = clamp(TARGET_DARKNESS / darkness, 1, maxGain);
  const { data } = image;
  for (let offset = 0; offset < data.length; offset++) {
    data[offset] = 255 - (255 - data[offset]) * gain;
  }
}

function centerOnWhite(image: RgbaImage, size: Size): RgbaImage {
  const result = createRgbaImage(size);
  result.data.fill(255);
  const left = Math.floor((size.width - image.width) / 2);
  const top = Math.floor((size.height - image.height) / 2);
  const rowBytes = image.width * RGBA_CHANNEL_COUNT;
  for (let y = 0; y < image.height; y++) {
    const row = image.data.subarray(y * rowBytes, (y + 1) * rowBytes);
    result.data.set(row, ((top + y) * size.width + left) * RGBA_CHANNEL_COUNT);
  }
  return result;
}
