import { clamp, MM_PER_INCH } from '@/domain/geometry';

import type { ScanAnalysis } from '../analysis/analyzeScan';
import { interpolate, scaleSize, type Range } from './interpolate';
import type { MaskSettings } from './mask';

/** The mask is what is read, so it becomes sharp at this detail, well before the colours do. */
const SHARP_MASK_DETAIL = 0.45;
/** A sharp mask has this many times the floor's resolution, within the range. */
const SHARP_MASK_FACTOR = 1.6;
const SHARP_MASK_DPI: Range = [220, 300];
const SHARPENING: Range = [0.15, 0.5];
const TOLERANCE: Range = [0.45, 0.35];
const BITS_PER_COVERAGE: Range = [3, 7];
const PASS_COUNT = 3;
const STROKE_REACH_MM = 0.35;

/** With bytes to spare, the mask follows the source's edges exactly. */
const EXACT_MASK_DETAIL = 0.8;
const EXACT_MASK = { dpi: 300, sharpening: 0.6, tolerance: 0, bitsPerCoverage: 0, passCount: 0 };

/** Typical bits for each mm² of edge cells and each DPI, and the same for the exact mask. */
const BITS_PER_EDGE_MM2_DPI: Range = [0.11, 0.135];
const EXACT_BITS_PER_EDGE_MM2_DPI = 0.175;
const MASK_HEADER_BYTES = 64;

/** Within about 30%. */
export function estimateMaskBytes(scan: ScanAnalysis, detail: number): number {
  const maskDpi = (scan.dpi * planMask(scan, detail).size.width) / scan.coverage.width;
  const bits =
    detail >= EXACT_MASK_DETAIL
      ? EXACT_BITS_PER_EDGE_MM2_DPI
      : interpolate(BITS_PER_EDGE_MM2_DPI, getMaskDetail(detail) / SHARP_MASK_DETAIL);
  return MASK_HEADER_BYTES + (bits * scan.edgeAreaMm2 * maskDpi) / 8;
}

/** The lowest detail that has the same mask as `detail`. */
export function getMaskDetail(detail: number): number {
  return detail >= EXACT_MASK_DETAIL ? EXACT_MASK_DETAIL : Math.min(detail, SHARP_MASK_DETAIL);
}

export function planMask(
  { coverage, dpi, minMaskDpi }: ScanAnalysis,
  detail: number,
): MaskSettings {
  const fraction = Math.min(1, detail / SHARP_MASK_DETAIL);
  const sharpDpi = clamp(SHARP_MASK_FACTOR * minMaskDpi, ...SHARP_MASK_DPI);
  const { dpi: maskDpi, ...settings } =
    detail >= EXACT_MASK_DETAIL
      ? EXACT_MASK
      : {
          dpi: interpolate([minMaskDpi, sharpDpi], fraction),
          sharpening: interpolate(SHARPENING, fraction),
          tolerance: interpolate(TOLERANCE, fraction),
          bitsPerCoverage: interpolate(BITS_PER_COVERAGE, fraction),
          passCount: PASS_COUNT,
        };
  return {
    ...settings,
    size: scaleSize(coverage, maskDpi / dpi),
    reachPx: Math.max(2, Math.round((STROKE_REACH_MM * maskDpi) / MM_PER_INCH)),
  };
}
