import { createView, readAscii } from './bytes';
import { AppError } from './errors';

/** ITU-T T.81, table B.1. */
export const MARKER = {
  baselineFrame: 0xc0,
  huffmanTables: 0xc4,
  restart0: 0xd0,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTables: 0xdb,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app14: 0xee,
  comment: 0xfe,
} as const;

export const MARKER_PREFIX = 0xff;
/** The marker and the length field. */
export const SEGMENT_HEADER_BYTES = 4;
const MARKER_BYTES = 2;

/** The application segments that the app reads, by marker and payload prefix. */
const APP_SEGMENTS = {
  jfif: { marker: MARKER.app0, prefix: 'JFIF\0' },
  exif: { marker: MARKER.app1, prefix: 'Exif\0' },
  icc: { marker: MARKER.app2, prefix: 'ICC_PROFILE\0' },
  adobe: { marker: MARKER.app14, prefix: 'Adobe' },
};

export interface JpegSegment {
  marker: number;
  /** The whole segment. A scan includes its entropy-coded data. */
  bytes: Uint8Array;
}

/**
 * Returns views of the segments between the start and end markers of the first image, which
 * excludes trailing data. Throws `corruptFile` when `jpeg` is truncated.
 */
export function splitJpeg(jpeg: Uint8Array): JpegSegment[] {
  const view = createView(jpeg);
  const segments: JpegSegment[] = [];
  let start = findMarker(jpeg, MARKER_BYTES);
  while (jpeg[start + 1] !== MARKER.endOfImage) {
    if (start + SEGMENT_HEADER_BYTES > jpeg.length) throw createTruncationError(jpeg);
    const marker = jpeg[start + 1];
    const payloadEnd = start + MARKER_BYTES + view.getUint16(start + MARKER_BYTES);
    const nextStart = findMarker(jpeg, payloadEnd);
    const end = marker === MARKER.startOfScan ? nextStart : payloadEnd;
    segments.push({ marker, bytes: jpeg.subarray(start, end) });
    start = nextStart;
  }
  return segments;
}

export function getPayload(segment: JpegSegment): Uint8Array {
  return segment.bytes.subarray(SEGMENT_HEADER_BYTES);
}

export function isAppSegment(segment: JpegSegment, type: keyof typeof APP_SEGMENTS): boolean {
  const { marker, prefix } = APP_SEGMENTS[type];
  return segment.marker === marker && readAscii(getPayload(segment), 0, prefix.length) === prefix;
}

/** Skips stuffed zeros, fill bytes and restart markers, which occur inside a scan. */
function findMarker(jpeg: Uint8Array, fromOffset: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, fromOffset);
  while (offset !== -1 && offset + 1 < jpeg.length) {
    const code = jpeg[offset + 1];
    const hasNoSegment = code >= MARKER.restart0 && code <= MARKER.startOfImage;
    if (code >= MARKER.baselineFrame && code !== MARKER_PREFIX && !hasNoSegment) return offset;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw createTruncationError(jpeg);
}

function createTruncationError(jpeg: Uint8Array): AppError {
  return new AppError('corruptFile', `JPEG of ${jpeg.length} bytes has no end-of-image marker`);
}
