import { randomUUID } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';

import { AppError } from '@/domain/errors';
import { rotateSize } from '@/domain/geometry';
import { clampCrop } from '@/domain/imageTransform';
import { joinUri, type FileService } from '@/services/files';
import type { DecodedImage, ImageService } from '@/services/images';

export interface TestImageService extends ImageService {
  counts: {
    decode: number;
    /** Images that were decoded or transformed, and are not yet released. */
    unreleased: number;
  };
  /** The quality of each encode, in call order. */
  encodedQualities: number[];
}

/** Decodes and encodes with sharp, whose default JPEG settings match Android's libjpeg-turbo. */
export function createTestImageService(files: FileService): TestImageService {
  const counts = { decode: 0, unreleased: 0 };
  const encodedQualities: number[] = [];

  async function renderImage(pipeline: Sharp): Promise<DecodedImage> {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    let isReleased = false;
    const openPixels = () => {
      if (isReleased) throw new Error('image is released');
      return sharp(data, { raw: { width, height, channels } });
    };
    counts.unreleased++;

    return {
      width,
      height,
      transform({ rotation = 0, crop, resize }) {
        const next = openPixels().rotate(rotation);
        if (crop) {
          const { x, y, ...size } = clampCrop(crop, rotateSize({ width, height }, rotation));
          next.extract({ left: x, top: y, ...size });
        }
        if (resize) {
          next.resize(Math.round(resize.width), Math.round(resize.height), { fit: 'fill' });
        }
        return renderImage(next);
      },
      async encodeJpeg(quality) {
        encodedQualities.push(quality);
        const uri = joinUri(files.cacheDirectory, 'encoded', `${randomUUID()}.jpg`);
        await files.writeBytes(uri, await openPixels().jpeg({ quality }).toBuffer());
        return uri;
      },
      release() {
        if (!isReleased) counts.unreleased--;
        isReleased = true;
      },
    };
  }

  return {
    counts,
    encodedQualities,
    async decode({ uri, format }, bounds) {
      counts.decode++;
      const pipeline = sharp(Buffer.from(await files.readBytes(uri)), { failOn: 'error' })
        .autoOrient()
        .resize(Math.round(bounds.width), Math.round(bounds.height), {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .flatten({ background: 'white' })
        .toColourspace('srgb');
      return renderImage(pipeline).catch((cause: unknown) => {
        const code = format === 'heic' ? 'heicUnsupported' : 'corruptFile';
        throw new AppError(code, `${format} decode failed`, { cause });
      });
    },
  };
}
