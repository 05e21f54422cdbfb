import type { Size } from '@/domain/geometry';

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
