import sharp, { type Sharp } from 'sharp';

import type { Size } from '@/domain/geometry';

export const GPS_MARKER_TEXT = 'Test location';

export interface PhotoOptions extends Partial<Size> {
  quality?: number;
  /** The EXIF value, 1 to 8. `width` and `height` are as stored. */
  orientation?: number;
  isProgressive?: boolean;
  /** Adds EXIF GPS tags that contain GPS_MARKER_TEXT. */
  hasLocation?: boolean;
}

/** Deterministic, photo-like pixels: waves with grain, and a red block in the top-left corner. */
export function drawPhoto({ width = 1200, height = 900 }: Partial<Size> = {}): Sharp {
  const pixels = Buffer.alloc(width * height * 3);
  let seed = 1;
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 3) {
      seed = (seed * 48_271) % 2_147_483_647;
      const shade = 110 + 60 * Math.sin(x / 23 + Math.sin(y / 31) * 3) + (seed % 24);
      const isCorner = x < width / 4 && y < height / 4;
      pixels[offset] = isCorner ? 255 : shade * 0.6;
      pixels[offset + 1] = isCorner ? 0 : shade;
      pixels[offset + 2] = isCorner ? 0 : 60 + (y * 150) / height;
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function createPhotoJpeg(options: PhotoOptions = {}): Promise<Uint8Array> {
  const { quality = 90, orientation, isProgressive = false, hasLocation } = options;
  const photo = drawPhoto(options).jpeg({ quality, progressive: isProgressive });
  if (orientation) photo.withMetadata({ orientation });
  if (hasLocation) {
    photo.withExif({ IFD3: { GPSLatitude: '28/1 36/1 0/1', GPSMapDatum: GPS_MARKER_TEXT } });
  }
  return toBytes(photo);
}

/** Transparent black, with an opaque blue block in the top-left corner. */
export function createTransparentPng({ width = 200, height = 100 }: Partial<Size> = {}) {
  const blockSize = { width: Math.round(width / 4), height: Math.round(height / 4) };
  return toBytes(
    sharp({ create: { ...blockSize, channels: 4, background: 'blue' } })
      .extend({
        right: width - blockSize.width,
        bottom: height - blockSize.height,
        background: { r: 0, g: 0, b: 0, alpha: 0 },
      })
      .png(),
  );
}

export async function toBytes(image: Sharp): Promise<Uint8Array> {
  return new Uint8Array(await image.toBuffer());
}

/** Decodes `bytes` as stored, without EXIF orientation, and returns red, green and blue. */
export async function readPixel(bytes: Uint8Array, x: number, y: number): Promise<number[]> {
  const pixel = await sharp(Buffer.from(bytes))
    .extract({ left: x, top: y, width: 1, height: 1 })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return [...pixel.subarray(0, 3)];
}

export function readImageMetadata(bytes: Uint8Array) {
  return sharp(Buffer.from(bytes)).metadata();
}

/** The mean absolute difference of two equally long runs of channel values, 0 to 255. */
export function getMeanDifference(first: ArrayLike<number>, second: ArrayLike<number>): number {
  let total = 0;
  for (let index = 0; index < first.length; index++)
    total += Math.abs(first[index] - second[index]);
  return total / first.length;
}
