import type { SizeLimit } from '@/domain/compressGoal';
import { throwIfAborted } from '@/domain/errors';
import { JPEG_MIME, type ResultFile } from '@/domain/files';
import type { Size } from '@/domain/geometry';
import { padJpeg, setJpegDpi } from '@/domain/jpegEdits';
import {
  createScalableSettings,
  estimateJpegBytes,
  FIXED_SIZE_SETTINGS,
  getDecodeSize,
  scalePixelSize,
  SETTINGS_FOR_MINIMUM,
  type JpegSetting,
} from '@/domain/jpegSettings';
import { searchSize } from '@/domain/sizeSearch';
import type { DecodedImage } from '@/services/images';

import { createJobUri, type OperationContext } from '../context';
import { withImage } from './withImage';

/** The search's length is unknown, so each encode completes this part of the remaining progress. */
const PROGRESS_PER_ENCODE = 0.4;

/** A JPEG in the job directory. With a `name` it is a ResultFile. */
export type JpegFile = Omit<ResultFile, 'name'> & Size;

/** A JPEG in memory. */
export interface JpegData extends Size {
  bytes: Uint8Array;
  sizeBytes: number;
  /** Added when the file is written, to reach a minimum size. */
  paddingBytes?: number;
}

export interface LimitOptions {
  limit: SizeLimit;
  /** False keeps the exact pixel size and searches only the quality. */
  canScale: boolean;
  /** The density of the image as given. A scaled result keeps the same printed size. */
  dpi?: number;
}

/** Writes the best JPEG within `limit`, or the smallest if none fits. `image` is not released. */
export async function encodeImageToLimit(
  image: DecodedImage,
  options: LimitOptions,
  context: OperationContext,
): Promise<JpegFile> {
  const size = options.canScale ? getDecodeSize(image, options.limit) : image;
  const jpeg = await withSize(image, size, options.dpi, (boundedImage, dpi) =>
    searchJpeg(boundedImage, { ...options, dpi }, context),
  );
  return writeJpeg(jpeg, context);
}

/** Writes one JPEG at `quality`, 1 to 100. `image` is not released. */
export async function encodeImageAtQuality(
  image: DecodedImage,
  options: { quality: number; dpi?: number },
  context: OperationContext,
): Promise<JpegFile> {
  return writeJpeg(await encodeJpeg(image, options, context), context);
}

/** Runs the size search on an image that is no larger than its `getDecodeSize`. */
export async function searchJpeg(
  image: DecodedImage,
  { limit, canScale, dpi }: LimitOptions,
  context: OperationContext,
): Promise<JpegData> {
  let encodeCount = 0;
  const { output, paddingBytes } = await searchSize({
    limit,
    settings: canScale ? createScalableSettings(image, limit) : FIXED_SIZE_SETTINGS,
    settingsForMinimum: SETTINGS_FOR_MINIMUM,
    estimateBytes: (setting: JpegSetting) => estimateJpegBytes(image, setting),
    encode: ({ quality, scale }) => {
      const fraction = 1 - (1 - PROGRESS_PER_ENCODE) ** encodeCount++;
      context.onProgress({ stage: 'compressing', fraction });
      return withSize(image, scalePixelSize(image, scale), dpi, (scaledImage, scaledDpi) =>
        encodeJpeg(scaledImage, { quality, dpi: scaledDpi }, context),
      );
    },
  });
  return { ...output, paddingBytes };
}

export async function encodeJpeg(
  image: DecodedImage,
  { quality, dpi }: { quality: number; dpi?: number },
  { services: { files }, signal }: OperationContext,
): Promise<JpegData> {
  throwIfAborted(signal);
  const uri = await image.encodeJpeg(quality);
  const encoded = await files.readBytes(uri).finally(() => files.remove(uri));
  const bytes = dpi === undefined ? encoded : setJpegDpi(encoded, dpi);
  return { bytes, sizeBytes: bytes.length, width: image.width, height: image.height };
}

export async function writeJpeg(jpeg: JpegData, context: OperationContext): Promise<JpegFile> {
  throwIfAborted(context.signal);
  const bytes = jpeg.paddingBytes ? padJpeg(jpeg.bytes, jpeg.paddingBytes) : jpeg.bytes;
  const uri = createJobUri(context, 'jpg');
  await context.services.files.writeBytes(uri, bytes);
  return {
    uri,
    mime: JPEG_MIME,
    sizeBytes: bytes.length,
    pageCount: 1,
    width: jpeg.width,
    height: jpeg.height,
    notices: jpeg.paddingBytes ? ['padded'] : [],
  };
}

/** Runs `action` on `image` at `size`, with the DPI that keeps its printed size. */
function withSize<Result>(
  image: DecodedImage,
  { width, height }: Size,
  dpi: number | undefined,
  action: (resizedImage: DecodedImage, resizedDpi?: number) => Promise<Result>,
): Promise<Result> {
  if (width === image.width && height === image.height) return action(image, dpi);
  return withImage(image.transform({ resize: { width, height } }), (resizedImage) =>
    action(resizedImage, dpi && (dpi * width) / image.width),
  );
}
