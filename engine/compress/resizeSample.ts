import type { Size } from '@/domain/geometry';

import { resizeImage, resizeRowSpans } from '../resizeImage';
import type { RgbaImage } from '../rgbaImage';

/** The side of a 4:2:0 JPEG block. A sample made of whole blocks is coded as the image is. */
const BLOCK_SIDE_PX = 16;
const SPANS_PER_ROW = 8;
/** An image with narrower spans is small enough to be encoded whole. */
const MIN_SPAN_BLOCK_COUNT = 3;
/** Its multiples, modulo 1, spread evenly and never repeat with the period of the text lines. */
const GOLDEN_RATIO = 1.618034;

/** A narrow image with one span from each row of blocks of `source` resized to `size`. */
export function resizeSample(source: RgbaImage, size: Size): RgbaImage {
  const blockCount = Math.floor(size.width / BLOCK_SIDE_PX);
  const spanBlockCount = Math.floor(blockCount / SPANS_PER_ROW);
  if (spanBlockCount < MIN_SPAN_BLOCK_COUNT) return resizeImage(source, size);

  const blocksBetweenSpans = (blockCount - spanBlockCount) / (SPANS_PER_ROW - 1);
  return resizeRowSpans(source, size, spanBlockCount * BLOCK_SIDE_PX, (y) => {
    const blockRow = Math.floor(y / BLOCK_SIDE_PX);
    const spanIndex = Math.floor(((blockRow * GOLDEN_RATIO) % 1) * SPANS_PER_ROW);
    return Math.round(spanIndex * blocksBetweenSpans) * BLOCK_SIDE_PX;
  });
}
