import { BYTES_PER_KB, getTargetRange, type CompressLevel, type SizeLimit } from './compressGoal';
import type { Size } from './geometry';

export interface JpegSetting {
  /** 1 to 100. */
  quality: number;
  /** Of the working size's width and height. */
  scale: number;
}

export const JPEG_LEVELS: Record<CompressLevel, { maxPixelCount: number; quality: number }> = {
  low: { maxPixelCount: 8_000_000, quality: 80 },
  medium: { maxPixelCount: 3_000_000, quality: 65 },
  high: { maxPixelCount: 1_200_000, quality: 50 },
};

const MIN_QUALITY = 30;
const TOP_QUALITY = 95;
const MAX_QUALITY = 100;
const CONVERSION_QUALITY = 75;
/** Steps of 0.9, then the floor of 0.5; smallest first. */
const REDUCED_SCALES = [0.5, ...[6, 5, 4, 3, 2, 1].map((stepCount) => 0.9 ** stepCount)];
/** One scale step changes the size by more than the search's tolerance; this quality is halfway. */
const HALF_STEP_QUALITY = 34;

const WORKING_BITS_PER_PIXEL = 0.45;
/** A JPEG input shows how compressible it is: it keeps this part of its bytes near quality 50. */
const RECOMPRESSION_RATIO = 0.6;
const MIN_WORKING_BITS_PER_PIXEL = 0.2;
const MAX_WORKING_PIXEL_COUNT = 16_000_000;
/** Android decodes at a power-of-two fraction and then scales. This bounds that first bitmap. */
const MAX_SAMPLED_PIXEL_COUNT = 25_000_000;

const HEADER_BYTES = 700;
const BITS_PER_PIXEL_AT_QUALITY_50 = 0.65;
/** Size falls with the quantization step, and with the scale, by these exponents. */
const QUANTIZATION_EXPONENT = -0.6;
const SCALE_EXPONENT = 1.65;

export const FIXED_SIZE_SETTINGS = createSettings(MIN_QUALITY, TOP_QUALITY);
export const SCALABLE_SETTINGS: JpegSetting[] = [
  { scale: REDUCED_SCALES[0], quality: MIN_QUALITY },
  ...REDUCED_SCALES.slice(1).flatMap((scale) => [
    { scale, quality: MIN_QUALITY },
    { scale, quality: HALF_STEP_QUALITY },
  ]),
  ...FIXED_SIZE_SETTINGS,
];
export const SETTINGS_FOR_MINIMUM = createSettings(TOP_QUALITY + 1, MAX_QUALITY);

/** The size of a typical photo of `size` pixels at `setting`. */
export function estimateJpegBytes(size: Size, { quality, scale }: JpegSetting): number {
  // libjpeg's factor for its quantization tables. No step is below 1, so it levels off near 100.
  const quantization = (quality < 50 ? 50 / quality : 2 - quality / 50) + 0.025;
  const bitsPerPixel = BITS_PER_PIXEL_AT_QUALITY_50 * quantization ** QUANTIZATION_EXPONENT;
  return HEADER_BYTES + (size.width * size.height * scale ** SCALE_EXPONENT * bitsPerPixel) / 8;
}

/** The size at which the search starts. `jpegBytes` is the size of the input, if it is a JPEG. */
export function getWorkingSize(size: Size, limit: SizeLimit, jpegBytes = Infinity): Size {
  const inputBitsPerPixel = (jpegBytes * 8) / (size.width * size.height);
  const bitsPerPixel = Math.max(
    MIN_WORKING_BITS_PER_PIXEL,
    Math.min(WORKING_BITS_PER_PIXEL, inputBitsPerPixel * RECOMPRESSION_RATIO),
  );
  const budgetPixelCount = (getTargetRange(limit).maxBytes * 8) / bitsPerPixel;

  let sampledPixelCount = size.width * size.height;
  while (sampledPixelCount > MAX_SAMPLED_PIXEL_COUNT) sampledPixelCount /= 4;
  return limitPixelCount(
    size,
    Math.min(budgetPixelCount, sampledPixelCount, MAX_WORKING_PIXEL_COUNT),
  );
}

/**
 * Lowers the maximum of `limit` so that converting a JPEG that already fits does not enlarge it,
 * unless its size would cost visible quality or the limit has a minimum.
 */
export function capLimitAtInput(limit: SizeLimit, size: Size, jpegBytes: number): SizeLimit {
  if (limit.minKB) return limit;
  const neededBytes = estimateJpegBytes(size, { quality: CONVERSION_QUALITY, scale: 1 });
  return { maxKB: Math.min(limit.maxKB, Math.max(jpegBytes, neededBytes) / BYTES_PER_KB) };
}

/** Never enlarges. */
export function limitPixelCount(size: Size, maxPixelCount: number): Size {
  return scalePixelSize(size, Math.min(1, Math.sqrt(maxPixelCount / (size.width * size.height))));
}

export function scalePixelSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

function createSettings(minQuality: number, maxQuality: number): JpegSetting[] {
  return Array.from({ length: maxQuality - minQuality + 1 }, (_, index) => ({
    quality: minQuality + index,
    scale: 1,
  }));
}
