import { BYTES_PER_KB, type SizeLimit } from '@/domain/compressGoal';
import type { ImageSource } from '@/domain/files';
import { fitInside, type Size } from '@/domain/geometry';
import { stripJpegMetadata } from '@/domain/jpegEdits';
import { isPlainJpeg, readJpegHeader } from '@/domain/jpegHeader';
import { estimateJpegBytes, scalePixelSize } from '@/domain/jpegSettings';
import type { DecodedImage } from '@/services/images';

import type { OperationContext } from '../context';
import {
  encodeImageAtQuality,
  encodeImageToLimit,
  encodeJpeg,
  writeJpeg,
  type JpegFile,
} from '../image/encodeImage';
import { withImage } from '../image/withImage';

/** The long side of A4 at 300 DPI. */
export const MAX_PAGE_SIDE_PX = 3508;
export const PAGE_BOUNDS_PX = { width: MAX_PAGE_SIDE_PX, height: MAX_PAGE_SIDE_PX };
export const PAGE_QUALITY = 88;

/** The most that one page's image may take, and so the most that is read into memory. */
export const MAX_PAGE_IMAGE_BYTES = 10 * 1024 * 1024;

/** The allowance for a grainy photo, which takes more bytes than the typical one. */
const GRAIN_FACTOR = 1.4;

export interface ImageBounds {
  maxBytes: number;
  /** A JPEG with a longer side is re-encoded. */
  maxUnchangedSidePx: number;
}

/** PAGE_BOUNDS_PX, reduced until most photos fit `maxBytes` at their first encode. */
function getBoundsPx(imageSize: Size, maxBytes: number): Size {
  const pageSize = fitInside(imageSize, PAGE_BOUNDS_PX);
  const estimatedBytes = estimateJpegBytes(pageSize, { quality: PAGE_QUALITY, scale: 1 });
  return scalePixelSize(
    PAGE_BOUNDS_PX,
    Math.min(1, Math.sqrt(maxBytes / (estimatedBytes * GRAIN_FACTOR))),
  );
}

/**
 * Writes `source` as an upright RGB or greyscale JPEG without transparency or metadata. A JPEG that
 * is already upright and within `bounds` keeps its pixels.
 */
export async function prepareImage(
  source: ImageSource,
  { maxBytes, maxUnchangedSidePx }: ImageBounds,
  context: OperationContext,
): Promise<JpegFile> {
  const { width, height } = source;
  const isWithinBounds =
    source.sizeBytes <= maxBytes && Math.max(width, height) <= maxUnchangedSidePx;
  if (source.format === 'jpeg' && isWithinBounds) {
    const original = await context.services.files.readBytes(source.uri);
    if (isPlainJpeg(readJpegHeader(original))) {
      const bytes = stripJpegMetadata(original);
      return writeJpeg({ bytes, sizeBytes: bytes.length, width, height }, context);
    }
  }

  return withImage(
    context.services.images.decode(source, getBoundsPx(source, maxBytes)),
    async (image) => {
      const jpeg = await encodeJpeg(image, { quality: PAGE_QUALITY }, context);
      if (jpeg.sizeBytes <= maxBytes) return writeJpeg(jpeg, context);
      const limit = { maxKB: maxBytes / BYTES_PER_KB };
      return encodeImageToLimit(image, { limit, canScale: true }, context);
    },
  );
}

/** Writes a page's JPEG within `limit`, or at PAGE_QUALITY without one. `image` is not released. */
export function encodePageImage(
  image: DecodedImage,
  { limit, dpi }: { limit?: SizeLimit; dpi?: number },
  context: OperationContext,
): Promise<JpegFile> {
  return limit
    ? encodeImageToLimit(image, { limit, canScale: true, dpi }, context)
    : encodeImageAtQuality(image, { quality: PAGE_QUALITY, dpi }, context);
}
