import type { Size } from '@/domain/geometry';

import { encodeJpeg } from '../jpeg/encodeJpeg';
import { resizeImage } from '../resizeImage';
import { RGBA_CHANNEL_COUNT, type RgbaImage } from '../rgbaImage';
import type { ScanLayers } from '../scan/layers/encodeLayers';
import type { RasterSetting } from './rasterSettings';
import { resizeSample } from './resizeSample';

/** An image or a page that can be written as a JPEG at any resolution. */
export interface Raster {
  /** The size of the form that it has now. A JPEG replaces it only if the JPEG is smaller. */
  currentBytes: number;
  /** The size at which it is read. */
  sizePt: Size;
  /** False where only an image can stand, so that the scan encoder's layers cannot. */
  allowsLayers: boolean;
  getSizePx(dpi: number): Size;
  /** At `sizePx` or any larger size. Null if it cannot be decoded. */
  getPixels(sizePx: Size): Promise<RgbaImage | null>;
  /** True if `getPixels` keeps its result for the next call. Otherwise the caller owns it. */
  isCached: boolean;
}

export interface EncodedRaster extends Size {
  jpeg: Uint8Array;
  isGray: boolean;
}

export type RasterEncoding = EncodedRaster | ScanLayers;

/** A way to rebuild a PDF from encoded rasters. */
export interface RasterPlan {
  rasters: Raster[];
  /** The expected size of everything in the file but the rasters. */
  fixedBytes: number;
  /** `encoded` has one entry for each raster; null keeps its current form. */
  buildPdf(encoded: (RasterEncoding | null)[]): Promise<Uint8Array>;
}

/** The largest difference between channels that is not visible as colour. */
const GRAY_TOLERANCE = 4;

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function isGrayImage({ data }: RgbaImage): boolean {
  for (let offset = 0; offset < data.length; offset += RGBA_CHANNEL_COUNT) {
    const green = data[offset + 1];
    if (Math.abs(data[offset] - green) > GRAY_TOLERANCE) return false;
    if (Math.abs(data[offset + 2] - green) > GRAY_TOLERANCE) return false;
  }
  return true;
}

async function encodePixels(
  pixels: RgbaImage,
  { quality, isFlat }: RasterSetting,
): Promise<EncodedRaster> {
  const isGray = isGrayImage(pixels);
  const jpeg = await encodeJpeg(pixels, { quality, isFlat, chroma: isGray ? 'gray' : '4:2:0' });
  return { jpeg, isGray, width: pixels.width, height: pixels.height };
}

export async function encodeRaster(
  raster: Raster,
  setting: RasterSetting,
): Promise<EncodedRaster | null> {
  const sizePx = raster.getSizePx(setting.dpi);
  const pixels = await raster.getPixels(sizePx);
  return pixels && encodePixels(resizeImage(pixels, sizePx), setting);
}

/** Predicts the size of `encodeRaster` from a sample of its pixels. */
export async function sampleRasterBytes(raster: Raster, setting: RasterSetting): Promise<number> {
  const sizePx = raster.getSizePx(setting.dpi);
  const pixels = await raster.getPixels(sizePx);
  if (!pixels) return raster.currentBytes;

  const sample = resizeSample(pixels, sizePx);
  const { jpeg } = await encodePixels(sample, setting);
  return (jpeg.length * sizePx.width) / sample.width;
}

/** The entries of an image XObject's dictionary that describe `encoded`. */
export function getImageEntries({ width, height, isGray }: EncodedRaster) {
  return {
    Type: 'XObject',
    Subtype: 'Image',
    Filter: 'DCTDecode',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ColorSpace: isGray ? 'DeviceGray' : 'DeviceRGB',
  };
}
