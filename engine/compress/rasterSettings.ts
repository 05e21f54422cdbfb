import type { CompressLevel } from '@/domain/compressGoal';
import type { Size } from '@/domain/geometry';

export interface RasterSetting {
  dpi: number;
  /** JPEG quality, 1 to 100. */
  quality: number;
}

export const LEVEL_SETTINGS: Record<CompressLevel, RasterSetting> = {
  low: { dpi: 200, quality: 75 },
  medium: { dpi: 150, quality: 60 },
  high: { dpi: 100, quality: 45 },
};

/**
 * The path of the search, from the smallest readable result to top quality. Print stays readable
 * longer at a low quality than at a low resolution, so the resolution rises first, to 150 DPI.
 */
const SEARCH_PATH: RasterSetting[] = [
  { dpi: 72, quality: 30 },
  { dpi: 110, quality: 32 },
  { dpi: 150, quality: 40 },
  { dpi: 150, quality: 70 },
  { dpi: 200, quality: 75 },
  { dpi: 300, quality: 85 },
  { dpi: 300, quality: 95 },
];

/** Keeps neighbouring settings closer in size than the width of the search's target range. */
const STEPS_PER_SEGMENT = 20;

function interpolateSegment(start: RasterSetting, end: RasterSetting): RasterSetting[] {
  const stepCount = start.dpi === end.dpi ? end.quality - start.quality : STEPS_PER_SEGMENT;
  return Array.from({ length: stepCount }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return {
      dpi: start.dpi + (end.dpi - start.dpi) * fraction,
      quality: Math.round(start.quality + (end.quality - start.quality) * fraction),
    };
  });
}

export const SEARCH_SETTINGS: RasterSetting[] = SEARCH_PATH.flatMap((setting, index) =>
  index === 0 ? [setting] : interpolateSegment(SEARCH_PATH[index - 1], setting),
);

export const SETTINGS_FOR_MINIMUM = interpolateSegment(SEARCH_PATH[SEARCH_PATH.length - 1], {
  dpi: 300,
  quality: 100,
});

/** A fit to scanned pages: bytes grow with this power of the pixel count and of the precision. */
const SIZE_EXPONENT = 0.75;
const SIZE_FACTOR = 65;
/** Quantization steps cannot fall below 1, so the size stays finite at quality 100. */
const MIN_QUANTIZATION_PERCENT = 4;

/** The size of a typical scanned page as a JPEG. Measured sizes calibrate it for each file. */
export function estimateScanBytes({ width, height }: Size, quality: number): number {
  // libjpeg's scaling of its quantization tables.
  const quantizationPercent = quality < 50 ? 5000 / quality : 200 - 2 * quality;
  const precision = 1 / (quantizationPercent + MIN_QUANTIZATION_PERCENT);
  return SIZE_FACTOR * (width * height * precision) ** SIZE_EXPONENT;
}
