import encode from '@jsquash/jpeg/encode';

import type { RgbaImage } from '../rgbaImage';

export { init as initJpegEncoder } from '@jsquash/jpeg/encode';

/** Values of libjpeg's J_COLOR_SPACE. */
const JCS_GRAYSCALE = 1;
const JCS_YCBCR = 3;
/** Indexes of mozjpeg's quantization tables. */
const FLAT_TABLE = 1;
const DEFAULT_TABLE = 3;

export interface JpegOptions {
  /** 1 to 100. */
  quality: number;
  /** `gray` writes one component. The default is `4:2:0`. */
  chroma?: '4:2:0' | '4:4:4' | 'gray';
  /** Quantizes every frequency alike. That keeps hairlines, but a quality costs more bytes. */
  isFlat?: boolean;
}

/** Encodes a baseline JPEG with no metadata. Alpha is ignored. */
export async function encodeJpeg(
  image: RgbaImage,
  { quality, chroma = '4:2:0', isFlat }: JpegOptions,
): Promise<Uint8Array> {
  const buffer = await encode(image, {
    quality,
    // mozjpeg writes a baseline file only when both of these are set.
    baseline: true,
    progressive: false,
    color_space: chroma === 'gray' ? JCS_GRAYSCALE : JCS_YCBCR,
    quant_table: isFlat ? FLAT_TABLE : DEFAULT_TABLE,
    auto_subsample: false,
    chroma_subsample: chroma === '4:2:0' ? 2 : 1,
  });
  return new Uint8Array(buffer);
}
