import { BYTES_PER_KB, getTargetRange, type CompressLevel, type SizeLimit } from './compressGoal';
import type { Size } from './geometry';

export interface JpegSetting {
  /** 1 to 100. */
  quality: number;
  /** Of the decoded image's width and height. */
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
/** Half of a 0.9 step, which changes the size by more than the 15% that a result may leave unused. */
const SCALE_STEP = Math.sqrt(0.9);
const MIN_SCALE = 0.5;
/** Qualities up to this one fill the gap between two scale steps. */
const MAX_REDUCED_QUALITY = 33;

/** The working size gives each pixel this much of the limit. At MIN_SCALE it is four times that. */
const WORKING_BITS_PER_PIXEL = 0.45;
/** An image is not reduced to a working size that is this close to its own. */
const MAX_WORKING_SCALE = 0.8;
/** Above this quality a plain image, such as a sparse page, gains more from pixels. */
const GROWTH_QUALITY = 50;
/** The decode leaves room for that growth. */
const DECODE_BITS_PER_PIXEL = 0.25;
const MAX_DECODE_PIXEL_COUNT = 16_000_000;
/** Android decodes at a power-of-two fraction and then scales. This bounds that first bitmap. */
const MAX_SAMPLED_PIXEL_COUNT = 25_000_000;

const HEADER_BYTES = 700;
const BITS_PER_PIXEL_AT_QUALITY_50 = 0.65;
/** Size falls with the quantization step, and with the scale, by these exponents. */
const QUANTIZATION_EXPONENT = -0.6;
const SCALE_EXPONENT = 1.65;

export const FIXED_SIZE_SETTINGS = createSettings(MIN_QUALITY, TOP_QUALITY);
export const SETTINGS_FOR_MINIMUM = createSettings(TOP_QUALITY + 1, MAX_QUALITY);

/** The size of a typical photo of `size` pixels at `setting`. */
export function estimateJpegBytes(size: Size, { quality, scale }: JpegSetting): number {
  // libjpeg's factor for its quantization tables. No step is below 1, so it levels off near 100.
  const quantization = (quality < 50 ? 50 / quality : 2 - quality / 50) + 0.025;
  const bitsPerPixel = BITS_PER_PIXEL_AT_QUALITY_50 * quantization ** QUANTIZATION_EXPONENT;
  return HEADER_BYTES + (size.width * size.height * scale ** SCALE_EXPONENT * bitsPerPixel) / 8;
}

/** The largest pixel size that the search can use within `limit`. Never enlarges. */
export function getDecodeSize(size: Size, limit: SizeLimit): Size {
  let sampledPixelCount = size.width * size.height;
  while (sampledPixelCount > MAX_SAMPLED_PIXEL_COUNT) sampledPixelCount /= 4;
  const budgetPixelCount = getBudgetBits(limit) / DECODE_BITS_PER_PIXEL;
  return limitPixelCount(
    size,
    Math.min(budgetPixelCount, sampledPixelCount, MAX_DECODE_PIXEL_COUNT),
  );
}

/**
 * The settings for an image of `size`, smallest output first: scale steps from half of the working
 * size, quality 30 to 50 at the working size, growth to `size`, then quality up to 95.
 */
export function createScalableSettings(size: Size, limit: SizeLimit): JpegSetting[] {
  const budgetPixelCount = getBudgetBits(limit) / WORKING_BITS_PER_PIXEL;
  const budgetScale = Math.min(1, Math.sqrt(budgetPixelCount / (size.width * size.height)));
  const workingScale = budgetScale > MAX_WORKING_SCALE ? 1 : budgetScale;
  const minScale = budgetScale * MIN_SCALE;
  const reducedScales = listScalesBetween(minScale, workingScale);
  const grownScales = listScalesBetween(workingScale, 1);
  return [
    { scale: minScale, quality: MIN_QUALITY },
    ...reducedScales.flatMap((scale) => createSettings(MIN_QUALITY, MAX_REDUCED_QUALITY, scale)),
    ...createSettings(MIN_QUALITY, GROWTH_QUALITY - 1, workingScale),
    ...grownScales.map((scale) => ({ scale, quality: GROWTH_QUALITY })),
    ...createSettings(GROWTH_QUALITY, TOP_QUALITY),
  ];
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

function getBudgetBits(limit: SizeLimit): number {
  return getTargetRange(limit).maxBytes * 8;
}

/** The steps down from `maxScale`, without either bound, in ascending order. */
function listScalesBetween(minScale: number, maxScale: number): number[] {
  const scales: number[] = [];
  for (let scale = maxScale * SCALE_STEP; scale > minScale; scale *= SCALE_STEP)
    scales.unshift(scale);
  return scales;
}

function createSettings(minQuality: number, maxQuality: number, scale = 1): JpegSetting[] {
  return Array.from({ length: maxQuality - minQuality + 1 }, (_, index) => ({
    quality: minQuality + index,
    scale,
  }));
}
