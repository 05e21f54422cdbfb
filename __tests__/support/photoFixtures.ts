import sharp from 'sharp';

import type { Size } from '@/domain/geometry';

import { drawPhoto, getMeanDifference, toBytes } from './imageFixtures';

export const PAPER_SIZE: Size = { width: 800, height: 400 };

/** By EXIF orientation: the clockwise turn, then the mirroring, that the camera stored. */
const STORED_TRANSFORMS = [
  { angle: 0, isMirrored: false },
  { angle: 0, isMirrored: true },
  { angle: 180, isMirrored: false },
  { angle: 180, isMirrored: true },
  { angle: 90, isMirrored: true },
  { angle: 270, isMirrored: false },
  { angle: 270, isMirrored: true },
  { angle: 90, isMirrored: false },
];

/** A JPEG that displays as the same picture for every `orientation` from 1 to 8. */
export async function createOrientedJpeg(orientation: number): Promise<Uint8Array> {
  const { angle, isMirrored } = STORED_TRANSFORMS[orientation - 1];
  const rotated = await drawPhoto().rotate(angle).png().toBuffer();
  return toBytes(
    sharp(rotated).flop(isMirrored).jpeg({ quality: 95 }).withMetadata({ orientation }),
  );
}

/** The mean difference of two pictures of one size, 0 to 255. */
export async function measureDifference(first: Uint8Array, second: Uint8Array): Promise<number> {
  const [expected, actual] = await Promise.all(
    [first, second].map((bytes) => sharp(bytes).raw().toBuffer()),
  );
  return getMeanDifference(expected, actual);
}

/** A JPEG of SVG `marks` on grainy, yellowish paper, whose right third lies in a shadow. */
export async function createInkJpeg(marks: string): Promise<Uint8Array> {
  const { width, height } = PAPER_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shadow">
      <stop offset="0.62" stop-opacity="0"/><stop offset="0.7" stop-opacity="0.45"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#CFC8B8"/>${marks}
    <rect width="100%" height="100%" fill="url(#shadow)"/>
  </svg>`;
  const pixels = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  let seed = 1;
  const grainyPixels = pixels.map((value) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return value + (seed % 9);
  });
  return toBytes(
    sharp(grainyPixels, { raw: { width, height, channels: 3 } }).jpeg({ quality: 92 }),
  );
}
