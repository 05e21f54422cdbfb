import { POINTS_PER_INCH, convertMmToPt } from '@/domain/geometry';

import { recycleBuffers } from '../bufferPool';
import { estimateScanBytes } from '../jpeg/estimateScanBytes';
import { resizeImage } from '../resizeImage';
import type { RgbaImage } from '../rgbaImage';
import { analyzeScan, releaseScan, type ScanAnalysis } from '../scan/analysis/analyzeScan';
import { LayerEncoder } from '../scan/layers/encodeLayers';
import { encodeRaster, type Raster, type RasterEncoding, sumBy } from './rasterPlan';
import { createSearchSettings } from './rasterSettings';

/** The resolution at which a page is rendered for analysis, and to which a finer scan is reduced. */
export const ANALYSIS_DPI = 300;
/** Up to this resolution, reducing a scan takes longer than analysing its extra pixels. */
const MAX_UNREDUCED_DPI = 400;
const MIN_SCAN_DPI = 90;
/** The short side of an ID card is 54 mm. */
const MIN_SCAN_SIDE_PT = convertMmToPt(45);
/** A patch's dictionary and drawing operators, and the digits that the other dictionaries gain. */
const PATCH_OVERHEAD_BYTES = 240;
const LAYERS_OVERHEAD_BYTES = 30;
/** A mask sharpens what it samples, so JPEG needs more pixels for the same letter. */
const JPEG_DPI_PER_MASK_DPI = 1.4;
/** Print is fine if it needs more than this, or more than its scan has. */
const FINE_PRINT_DPI = 230;
/** The settings of a picture beside scans. The last one matches the scans' best. */
const PICTURE_SETTINGS = createSearchSettings().filter(({ dpi }) => dpi <= 200);

export interface SizedEncoding {
  /** Null keeps the raster's current form. */
  encoding: RasterEncoding | null;
  sizeBytes: number;
}

/** A raster that is ready to be encoded at any detail, from 0, the smallest readable, to 1. */
export interface ScalableRaster {
  isScan: boolean;
  /** The resolution that its smallest print would need in a JPEG, or 0. */
  smallPrintDpi: number;
  isFinePrint: boolean;
  estimateBytes(detail: number): number;
  encode(detail: number): Promise<SizedEncoding>;
  /** Call it after the last `encode`. */
  release?(): void;
}

/** True if the raster's geometry is that of a scanned page or card. */
export function mayBeScan({ allowsLayers, sizePt, getSizePx }: Raster): boolean {
  return (
    allowsLayers &&
    Math.min(sizePt.width, sizePt.height) >= MIN_SCAN_SIDE_PT &&
    getSizePx(ANALYSIS_DPI).width >= (sizePt.width / POINTS_PER_INCH) * MIN_SCAN_DPI
  );
}

/** Decodes and analyses the raster once. It becomes layers if it is a scan, and else a JPEG. */
export async function prepareRaster(raster: Raster): Promise<ScalableRaster> {
  const pixels = await raster.getPixels(raster.getSizePx(ANALYSIS_DPI));
  const scan = pixels && mayBeScan(raster) ? analyzeRaster(raster, pixels) : null;
  if (!pixels || !scan) return preparePicture(raster, pixels);
  if (!raster.isCached) recycleBuffers(pixels.data);
  return prepareScan(raster, scan);
}

function analyzeRaster({ sizePt, getSizePx }: Raster, pixels: RgbaImage): ScanAnalysis | null {
  const getDpi = ({ width, height }: RgbaImage) =>
    POINTS_PER_INCH * Math.sqrt((width * height) / (sizePt.width * sizePt.height));
  const isTooFine = getDpi(pixels) > MAX_UNREDUCED_DPI;
  const image = isTooFine ? resizeImage(pixels, getSizePx(ANALYSIS_DPI)) : pixels;
  return analyzeScan(image, getDpi(image));
}

function prepareScan(raster: Raster, scan: ScanAnalysis): ScalableRaster {
  const smallPrintDpi = JPEG_DPI_PER_MASK_DPI * scan.glyphDpi;
  const encoder = new LayerEncoder(scan);
  const overheadBytes = LAYERS_OVERHEAD_BYTES + PATCH_OVERHEAD_BYTES * scan.patches.length;
  return {
    isScan: true,
    release: () => releaseScan(scan),
    smallPrintDpi,
    isFinePrint: smallPrintDpi > Math.min(scan.dpi, FINE_PRINT_DPI),
    estimateBytes: (detail) =>
      Math.min(raster.currentBytes, overheadBytes + encoder.estimateBytes(detail)),
    async encode(detail) {
      const layers = await encoder.encode(detail);
      const streams = [layers.mask, layers.paper, layers.ink, ...layers.patches];
      return keepSmaller(
        raster,
        layers,
        overheadBytes + sumBy(streams, ({ bytes }) => bytes.length),
      );
    },
  };
}

function preparePicture(raster: Raster, pixels: RgbaImage | null): ScalableRaster {
  const getSetting = (detail: number) =>
    PICTURE_SETTINGS[Math.round(detail * (PICTURE_SETTINGS.length - 1))];
  const estimateTypicalBytes = (detail: number) =>
    estimateScanBytes(raster.getSizePx(getSetting(detail).dpi), getSetting(detail).quality);
  const reduced = pixels && resizeImage(pixels, raster.getSizePx(getSetting(1).dpi));
  const reducedRaster = { ...raster, getPixels: async () => reduced };
  let calibration = 1;
  return {
    isScan: false,
    smallPrintDpi: 0,
    isFinePrint: false,
    estimateBytes: (detail) =>
      Math.min(raster.currentBytes, calibration * estimateTypicalBytes(detail)),
    async encode(detail) {
      const encoded = await encodeRaster(reducedRaster, getSetting(detail));
      const sizeBytes = encoded?.jpeg.length ?? Infinity;
      calibration = sizeBytes / estimateTypicalBytes(detail);
      return keepSmaller(raster, encoded, sizeBytes);
    },
  };
}

function keepSmaller(
  { currentBytes }: Raster,
  encoding: RasterEncoding | null,
  sizeBytes: number,
): SizedEncoding {
  return sizeBytes < currentBytes
    ? { encoding, sizeBytes }
    : { encoding: null, sizeBytes: currentBytes };
}
