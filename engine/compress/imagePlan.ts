import { type PDFDocument, PDFRawStream } from 'pdf-lib';

import { clamp, POINTS_PER_INCH, type Size } from '@/domain/geometry';

import { deleteKeys, getValue } from '../document/dictValues';
import { savePdf } from '../document/savePdf';
import { MAX_RENDER_PIXEL_COUNT } from '../pdfium/render';
import type { RgbaImage } from '../rgbaImage';
import { createLayersForm } from '../scan/layers/layersForm';
import { decodePdfImage } from './decodePdfImage';
import type { PdfImage } from './pdfImages';
import {
  type EncodedRaster,
  getImageEntries,
  type Raster,
  type RasterEncoding,
  type RasterPlan,
  sumBy,
} from './rasterPlan';

/** A smaller image saves little, and is often a QR code or a logo that must stay sharp. */
const MIN_IMAGE_BYTES = 3000;
/** One camera photo. A file with more is decoded again for each pass, to bound its memory. */
const MAX_CACHED_PIXEL_COUNT = MAX_RENDER_PIXEL_COUNT;
const MAX_JPEG_SIDE_PX = 65_500;

function getSizeAtDpi({ sizePx, displayedSizePt }: PdfImage, dpi: number): Size {
  const convertLength = (lengthPt: number, maxPx: number) =>
    clamp(Math.round((lengthPt / POINTS_PER_INCH) * dpi), 1, Math.min(maxPx, MAX_JPEG_SIDE_PX));
  return {
    width: convertLength(displayedSizePt.width, sizePx.width),
    height: convertLength(displayedSizePt.height, sizePx.height),
  };
}

function createCachingDecoder() {
  const cache = new Map<PdfImage, RgbaImage>();
  return async (image: PdfImage) => {
    const cached = cache.get(image);
    if (cached) return cached;
    const pixels = await decodePdfImage(image);
    if (pixels) cache.set(image, pixels);
    return pixels;
  };
}

/** Keeps the image's other entries, such as its mask, layer and structure parent. */
function createJpegStream({ stream }: PdfImage, encoded: EncodedRaster): PDFRawStream {
  const dict = stream.dict.clone();
  deleteKeys(dict, ['Decode', 'DecodeParms', 'DL', 'Alternates']);
  for (const [key, value] of dict.context.obj(getImageEntries(encoded)).entries()) {
    dict.set(key, value);
  }
  return PDFRawStream.of(dict, encoded.jpeg);
}

function createStream(image: PdfImage, encoding: RasterEncoding | null): PDFRawStream {
  if (!encoding) return image.stream;
  if ('jpeg' in encoding) return createJpegStream(image, encoding);
  return createLayersForm(image.stream.dict.context, encoding);
}

/** A form XObject can replace an image that a page draws, unless these entries apply to it. */
function allowsLayers({ stream, pageIndexes }: PdfImage): boolean {
  const imageOnlyKeys = ['Mask', 'SMask', 'OC'];
  return pageIndexes.length > 0 && !imageOnlyKeys.some((key) => getValue(stream.dict, key));
}

/** Re-encodes `allImages` in place. `currentBytes` is the size of `pdf` when saved as it is. */
export function createImagePlan(
  pdf: PDFDocument,
  allImages: PdfImage[],
  currentBytes: number,
): RasterPlan {
  const images = allImages.filter(({ stream }) => stream.contents.length >= MIN_IMAGE_BYTES);
  const pixelCount = sumBy(images, ({ sizePx }) =>
    Math.min(sizePx.width * sizePx.height, MAX_RENDER_PIXEL_COUNT),
  );
  const isCached = pixelCount <= MAX_CACHED_PIXEL_COUNT;
  const decodeImage = isCached ? createCachingDecoder() : decodePdfImage;
  const rasters = images.map((image): Raster => ({
    currentBytes: image.stream.contents.length,
    sizePt: image.displayedSizePt,
    allowsLayers: allowsLayers(image),
    getSizePx: (dpi) => getSizeAtDpi(image, dpi),
    isCached,
    getPixels: () => decodeImage(image),
  }));

  return {
    rasters,
    fixedBytes: rasters.reduce((bytes, raster) => bytes - raster.currentBytes, currentBytes),
    buildPdf(encodedImages) {
      images.forEach((image, index) => {
        const encoded = encodedImages[index];
        pdf.context.assign(image.ref, createStream(image, encoded));
      });
      return savePdf(pdf);
    },
  };
}
