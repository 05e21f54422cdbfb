import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { AppError } from '@/domain/errors';
import type { ImageFormat } from '@/domain/files';
import { rotateSize, type Size } from '@/domain/geometry';
import { clampCrop, getResizeSteps } from '@/domain/imageTransform';
import { createId } from '@/services/createId';
import { joinUri, type FileService } from '@/services/files';
import type { DecodedImage, ImageService, ImageTransform } from '@/services/images';

import { flattenOnWhite } from './imagesFlatten';

const FORMATS_WITH_ALPHA: ImageFormat[] = ['png', 'webp'];
/** The end-of-image marker of a JPEG, and the checksum of a PNG's last chunk. */
const FILE_TRAILERS = {
  [SaveFormat.JPEG]: [0xff, 0xd9],
  [SaveFormat.PNG]: [0xae, 0x42, 0x60, 0x82],
};

interface SaveOptions {
  format: keyof typeof FILE_TRAILERS;
  compress?: number;
}

export function createImageService(files: FileService): ImageService {
  return {
    async decode({ uri, format }, bounds) {
      const image = await loadImage(uri, bounds).catch(async (cause: unknown) => {
        if (!(await files.exists(uri))) throw new AppError('missingFile', `${uri} does not exist`);
        const code = format === 'heic' ? 'heicUnsupported' : 'corruptFile';
        throw new AppError(code, `${format} decode failed`, { cause });
      });
      const hasAlpha = FORMATS_WITH_ALPHA.includes(format);
      return wrapImage(hasAlpha ? await removeAlpha(image, files) : image, files);
    },
  };
}

/** The decoder applies EXIF orientation, and subsamples so that it never holds the full image. */
function loadImage(uri: string, bounds: Size): Promise<ImageRef> {
  const maxWidth = Math.max(1, Math.round(bounds.width));
  const maxHeight = Math.max(1, Math.round(bounds.height));
  return renderImage(ImageManipulator.manipulate(uri, { maxWidth, maxHeight }));
}

/** The JPEG encoder turns transparent pixels black. Releases `image`. */
async function removeAlpha(image: ImageRef, files: FileService): Promise<ImageRef> {
  const size = { width: image.width, height: image.height };
  const pngUri = await saveImage(image, { format: SaveFormat.PNG }, files).finally(() =>
    image.release(),
  );
  const opaqueUri = joinUri(files.cacheDirectory, `${createId()}.jpg`);
  try {
    await files.writeBytes(opaqueUri, flattenOnWhite(await files.readBytes(pngUri)));
    return await loadImage(opaqueUri, size);
  } finally {
    await Promise.all([files.remove(pngUri), files.remove(opaqueUri)]);
  }
}

function wrapImage(image: ImageRef, files: FileService): DecodedImage {
  return {
    width: image.width,
    height: image.height,
    transform: async (transform) => wrapImage(await transformImage(image, transform), files),
    encodeJpeg(quality) {
      // Android truncates compress * 100 and browsers round it; an offset of 0.25 suits both.
      const compress = Math.min(1, (Math.round(quality) + 0.25) / 100);
      return saveImage(image, { format: SaveFormat.JPEG, compress }, files);
    },
    release: () => image.release(),
  };
}

function transformImage(image: ImageRef, { rotation = 0, crop, resize }: ImageTransform) {
  const context = ImageManipulator.manipulate(image);
  if (rotation !== 0) context.rotate(rotation);

  const rotatedSize = rotateSize({ width: image.width, height: image.height }, rotation);
  const region = crop && clampCrop(crop, rotatedSize);
  if (region) {
    const { x: originX, y: originY, width, height } = region;
    context.crop({ originX, originY, width, height });
  }

  const steps = resize ? getResizeSteps(region ?? rotatedSize, resize) : [];
  for (const step of steps) context.resize(step);
  return renderImage(context);
}

function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

async function saveImage(image: ImageRef, options: SaveOptions, files: FileService) {
  const { uri } = await image.saveAsync(options).catch((cause: unknown) => {
    const isStorageFull = /ENOSPC|No space left/.test(String(cause));
    throw new AppError(isStorageFull ? 'storageFull' : 'unexpected', 'saveAsync failed', { cause });
  });

  // The library ignores a failed Bitmap.compress, which leaves a truncated file on full storage.
  const trailer = FILE_TRAILERS[options.format];
  const offset = Math.max(0, (await files.getSize(uri)) - trailer.length);
  const tail = await files.readBytes(uri, { offset, length: trailer.length });
  if (trailer.every((byte, index) => byte === tail[index])) return uri;
  await files.remove(uri);
  throw new AppError('storageFull', `saveAsync wrote a truncated ${options.format}`);
}
