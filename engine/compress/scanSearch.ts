import { getTargetRange, type SizeLimit } from '@/domain/compressGoal';
import { A4_SIZE_PT } from '@/domain/geometry';
import { searchSize } from '@/domain/sizeSearch';

import type { JobControl } from '../jobContext';
import { type Raster, type RasterEncoding, type RasterPlan, sumBy } from './rasterPlan';
import { createSearchSettings, FINE_PRINT_SETTINGS, type RasterSetting } from './rasterSettings';
import {
  ANALYSIS_DPI,
  mayBeScan,
  prepareRaster,
  type ScalableRaster,
  type SizedEncoding,
} from './scalableRaster';

/** In bits for each source pixel. With this budget, any JPEG setting keeps the print. */
const UNANALYSED_BITS_PER_PIXEL = 1.6;
/** With this budget, a JPEG at the source's resolution is closer to it than the layers are. */
const AMPLE_BITS_PER_PIXEL = 0.9;
/** Below this budget for each A4 area of raster, JPEG blurs print. */
const MIN_JPEG_BYTES_PER_A4 = 90_000;
/** JPEG is sharp from this many times the bytes of the floor. */
const SHARP_JPEG_FLOOR_RATIO = 8;
/** From this many it is readable, and better if the best layers leave part of the budget unused. */
const READABLE_JPEG_FLOOR_RATIO = 3;
const FINE_PRINT_JPEG_FACTOR = 1.7;
const MIN_BUDGET_USE = 0.87;
/** Three A4 pages. A batch's analyses are in memory together, at about 1.5 bytes a pixel. */
const MAX_BATCH_PIXEL_COUNT = 27_000_000;
/** Neighbouring details are closer in size than the width of the search's target range. */
const DETAILS = Array.from({ length: 61 }, (_, index) => index / 60);
/** The part of a batch's time that decoding and analysis take. */
const PREPARATION_PROGRESS = 0.7;

/** The PDF, or where JPEG alone is better, the settings to search. */
export type ScanOutcome = { bytes: Uint8Array } | { jpegSettings: RasterSetting[] };

interface Result extends SizedEncoding {
  detail: number;
}

/**
 * Fits the plan's rasters into `limit` with scans as mixed raster content. The PDF is the smallest
 * readable one if none fits.
 *
 * Rasters are analysed once, a batch at a time, so time is linear and memory is bounded. A batch
 * gets its area's share of the bytes left. Its rasters all get one detail, and so share the bytes
 * by their content.
 */
export async function searchScanPlan(
  plan: RasterPlan,
  limit: SizeLimit,
  control: JobControl,
): Promise<ScanOutcome> {
  const { rasters } = plan;
  const { maxBytes } = getTargetRange(limit);
  const bytesPerA4 = (maxBytes - plan.fixedBytes) / sumBy(rasters, getA4Area);
  const bitsPerPixel = (8 * (maxBytes - plan.fixedBytes)) / sumBy(rasters, countPixels);
  if (!rasters.some(mayBeScan) || bitsPerPixel >= UNANALYSED_BITS_PER_PIXEL)
    return planJpegSearch([]);

  let remainingBytes = maxBytes - (await plan.buildPdf(rasters.map(createEmptyEncoding))).length;
  const results: Result[] = [];
  for (const batch of splitIntoBatches(rasters)) {
    const scalables: ScalableRaster[] = [];
    for (const raster of batch) {
      const doneCount = results.length + PREPARATION_PROGRESS * scalables.length;
      control.reportProgress({ stage: 'compressing', fraction: doneCount / rasters.length });
      await control.yieldControl();
      scalables.push(await prepareRaster(raster));
    }
    const share = sumBy(batch, getA4Area) / sumBy(rasters.slice(results.length), getA4Area);
    const budgetBytes = remainingBytes * share;
    const estimateBytes = (detail: number) =>
      sumBy(scalables, (item) => item.estimateBytes(detail));
    const floorRatio = budgetBytes / estimateBytes(0);
    // The first batch decides for the file, so that no work is done twice on a long one.
    const isFirst = results.length === 0;
    const hasFinePrint = scalables.some(({ isFinePrint }) => isFinePrint);
    const readableRatio = READABLE_JPEG_FLOOR_RATIO * (hasFinePrint ? FINE_PRINT_JPEG_FACTOR : 1);
    const allowsJpeg = bytesPerA4 >= MIN_JPEG_BYTES_PER_A4 && floorRatio >= readableRatio;
    const isJpegBetterThan = (layerBytes: number) =>
      !scalables.some(({ isScan }) => isScan) ||
      bitsPerPixel >= AMPLE_BITS_PER_PIXEL ||
      (allowsJpeg &&
        (floorRatio >= SHARP_JPEG_FLOOR_RATIO || layerBytes < MIN_BUDGET_USE * budgetBytes));
    if (isFirst && isJpegBetterThan(estimateBytes(1))) return planJpegSearch(scalables);

    const chosen = await encodeBatch(scalables, budgetBytes, control);
    scalables.forEach((scalable) => scalable.release?.());
    if (isFirst && isJpegBetterThan(sumSizes(chosen))) return planJpegSearch(scalables);
    results.push(...chosen);
    remainingBytes -= sumSizes(chosen);
  }
  return { bytes: await buildWithin(plan, results, maxBytes, control) };
}

/** `scalables` are the plan's first rasters, as far as they were analysed. */
function planJpegSearch(scalables: ScalableRaster[]): ScanOutcome {
  const isFinePrint = scalables.length > 0 && scalables.every((scalable) => scalable.isFinePrint);
  const smallPrintDpi = Math.max(0, ...scalables.map((scalable) => scalable.smallPrintDpi));
  return { jpegSettings: isFinePrint ? FINE_PRINT_SETTINGS : createSearchSettings(smallPrintDpi) };
}

function sumSizes(encodings: SizedEncoding[]): number {
  return sumBy(encodings, ({ sizeBytes }) => sizeBytes);
}

function countPixels(raster: Raster): number {
  const { width, height } = raster.getSizePx(ANALYSIS_DPI);
  return width * height;
}

function getA4Area({ sizePt }: Raster): number {
  // An image may be drawn with a zero matrix.
  return Math.max(1, sizePt.width * sizePt.height) / (A4_SIZE_PT.width * A4_SIZE_PT.height);
}

/** A PDF built from these measures everything in the file but the rasters' data. */
function createEmptyEncoding(raster: Raster): RasterEncoding {
  const size = raster.getSizePx(ANALYSIS_DPI);
  const layer = { ...size, bytes: new Uint8Array() };
  return mayBeScan(raster)
    ? { paper: layer, ink: layer, mask: layer, patches: [] }
    : { ...size, jpeg: layer.bytes, isGray: false };
}

function splitIntoBatches(rasters: Raster[]): Raster[][] {
  const batches: Raster[][] = [];
  let pixelCount = Infinity;
  for (const raster of rasters) {
    pixelCount += countPixels(raster);
    if (pixelCount > MAX_BATCH_PIXEL_COUNT) {
      batches.push([]);
      pixelCount = countPixels(raster);
    }
    batches[batches.length - 1].push(raster);
  }
  return batches;
}

/** The best encodings within `budgetBytes`, or else the floors. */
async function encodeBatch(
  scalables: ScalableRaster[],
  budgetBytes: number,
  control: JobControl,
): Promise<Result[]> {
  const { output } = await searchSize({
    limit: { maxKB: Math.max(1, budgetBytes) / 1000 },
    settings: DETAILS,
    estimateBytes: (detail) => sumBy(scalables, (scalable) => scalable.estimateBytes(detail)),
    async encode(detail) {
      const encodings: Result[] = [];
      for (const scalable of scalables) {
        await control.yieldControl();
        encodings.push({ ...(await scalable.encode(detail)), detail });
      }
      return { encodings, sizeBytes: sumSizes(encodings) };
    },
  });
  return output.encodings;
}

/** A late batch may need more than its share for its floor. Earlier rasters then drop to theirs. */
async function buildWithin(
  plan: RasterPlan,
  results: Result[],
  maxBytes: number,
  control: JobControl,
) {
  for (;;) {
    const bytes = await plan.buildPdf(results.map(({ encoding }) => encoding));
    let excessBytes = bytes.length - maxBytes;
    if (excessBytes <= 0 || results.every(({ detail }) => detail === 0)) return bytes;
    for (const [index, { detail, sizeBytes }] of results.entries()) {
      if (detail === 0 || excessBytes <= 0) continue;
      await control.yieldControl();
      const floor = await (await prepareRaster(plan.rasters[index])).encode(0);
      results[index] = { ...floor, detail: 0 };
      excessBytes -= sizeBytes - floor.sizeBytes;
    }
  }
}
