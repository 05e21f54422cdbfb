import { getCropRegion, getSourcePageSize, type Crop } from '@/domain/crop';
import { throwIfAborted } from '@/domain/errors';
import { buildFileName, splitFileName } from '@/domain/fileNames';
import { JPEG_MIME, type ImageSource, type Source } from '@/domain/files';
import type { Size } from '@/domain/geometry';
import { createId } from '@/services/createId';
import type { DecodedImage } from '@/services/images';

import { createJobUri, type OperationContext } from '../context';
import { withImage } from '../image/withImage';
import { MAX_PAGE_SIDE_PX } from '../pdf/prepareImage';
import { renderPreview } from '../renderPreview';

/** Keeps every pixel of a 12 MP photo, and bounds a bitmap at 64 MB. */
const MAX_DECODE_SIDE_PX = 4096;
/** The result is encoded again later, so this generation must lose almost nothing. */
const CROP_QUALITY = 95;

export interface CropRequest {
  source: Source;
  /** Ignored for an image. */
  pageIndex?: number;
  crop: Crop;
}

/** Decodes the cropped region with about `longSidePx` on its long side, if the source has them. */
export async function decodeCrop(
  { source, pageIndex = 0, crop }: CropRequest,
  longSidePx: number,
  context: OperationContext,
): Promise<DecodedImage> {
  const { files, images } = context.services;
  throwIfAborted(context.signal);
  const pageSize = getSourcePageSize(source, pageIndex);
  const scale = longSidePx / getLongSide(getCropRegion(crop, pageSize));
  const maxSidePx = Math.min(MAX_DECODE_SIDE_PX, Math.ceil(getLongSide(pageSize) * scale));
  const bounds = { width: maxSidePx, height: maxSidePx };
  const applyCrop = (image: DecodedImage) =>
    image.transform({ rotation: crop.rotation, crop: getCropRegion(crop, image) });

  if (source.kind === 'image') return withImage(images.decode(source, bounds), applyCrop);
  const { uri } = await renderPreview(source, { pageIndex, maxSidePx }, context);
  const page = await images
    .decode({ uri, format: 'jpeg' }, bounds)
    .finally(() => files.remove(uri));
  return withImage(Promise.resolve(page), applyCrop);
}

/**
 * Writes the cropped region of an image or a PDF page as an upright JPEG without metadata, at the
 * source's resolution up to `maxSidePx` (by default the long side of A4 at 300 DPI).
 */
export function cropSource(
  { maxSidePx = MAX_PAGE_SIDE_PX, ...request }: CropRequest & { maxSidePx?: number },
  context: OperationContext,
): Promise<ImageSource> {
  const { files } = context.services;
  return withImage(decodeCrop(request, maxSidePx, context), async (image) => {
    throwIfAborted(context.signal);
    const uri = createJobUri(context, 'jpg');
    await files.move(await image.encodeJpeg(CROP_QUALITY), uri);
    return {
      kind: 'image',
      format: 'jpeg',
      id: createId(),
      uri,
      name: buildFileName(splitFileName(request.source.name).stem, JPEG_MIME),
      sizeBytes: await files.getSize(uri),
      width: image.width,
      height: image.height,
    };
  });
}

function getLongSide({ width, height }: Size): number {
  return Math.max(width, height);
}
