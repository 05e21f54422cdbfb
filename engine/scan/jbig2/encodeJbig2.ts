import { MqEncoder } from './mqEncoder';
import { ADAPTIVE_PIXEL, PATTERN_COUNT, type PatternMap } from './contextPatterns';

// Segment types, from ITU-T T.88, 7.3.
const PAGE_INFORMATION = 48;
const IMMEDIATE_GENERIC_REGION = 38;
const PAGE_NUMBER = 1;
const TEMPLATE_1_FLAGS = 1 << 1;

/**
 * Encodes the bitmap, losslessly, as the data of a JBIG2Decode stream. The filter returns a set
 * bit as the sample 0, which a PDF image mask paints.
 *
 * The whole bitmap is one generic region. A symbol dictionary could swap similar digits.
 */
export function encodeJbig2(bitmap: PatternMap): Uint8Array {
  const size = [...encodeUint32(bitmap.width), ...encodeUint32(bitmap.height)];
  const zeros = (count: number) => new Array<number>(count).fill(0);
  // 7.4.8: the size, then no resolution (8 bytes), default flags (1) and no stripes (2).
  const page = [...size, ...zeros(11)];
  // 7.4.6: the size, the origin (8 bytes), the OR operator (1), flags, the adaptive pixel.
  const region = [...size, ...zeros(9), TEMPLATE_1_FLAGS, ADAPTIVE_PIXEL.x, ADAPTIVE_PIXEL.y];
  const pixels = encodePixels(bitmap);
  const headers = [
    ...createSegmentHeader(0, PAGE_INFORMATION, page.length),
    ...page,
    ...createSegmentHeader(1, IMMEDIATE_GENERIC_REGION, region.length + pixels.length),
    ...region,
  ];
  const stream = new Uint8Array(headers.length + pixels.length);
  stream.set(headers);
  stream.set(pixels, headers.length);
  return stream;
}

function encodePixels({ width, height, stride, patterns }: PatternMap): Uint8Array {
  const encoder = new MqEncoder(PATTERN_COUNT / 2);
  for (let y = 0; y < height; y++) {
    const rowEnd = y * stride + width;
    for (let start = y * stride; start < rowEnd;) {
      const end = findRunEnd(patterns, start, rowEnd);
      encoder.encodeRun(patterns[start] >> 1, patterns[start] & 1, end - start);
      start = end;
    }
  }
  return encoder.finish();
}

/** The index after the run of equal patterns that starts at `start`, at most `end`. */
function findRunEnd(patterns: Uint16Array, start: number, end: number): number {
  const pattern = patterns[start];
  let index = start + 1;
  if (pattern === 0) {
    while (
      index + 4 <= end &&
      (patterns[index] | patterns[index + 1] | patterns[index + 2] | patterns[index + 3]) === 0
    )
      index += 4;
  }
  while (index < end && patterns[index] === pattern) index++;
  return index;
}

function createSegmentHeader(segmentNumber: number, type: number, dataLength: number): number[] {
  const referredSegmentCount = 0;
  return [
    ...encodeUint32(segmentNumber),
    type,
    referredSegmentCount,
    PAGE_NUMBER,
    ...encodeUint32(dataLength),
  ];
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}
