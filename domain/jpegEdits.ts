import { concatBytes, createView } from './bytes';
import { clamp } from './geometry';
import { JFIF_UNIT, parseJpegHeader } from './jpegHeader';
import {
  isAppSegment,
  MARKER,
  MARKER_PREFIX,
  SEGMENT_HEADER_BYTES,
  splitJpeg,
  type JpegSegment,
} from './jpegSegments';

const MAX_UINT16 = 0xffff;
const MAX_COMMENT_SEGMENT_BYTES = 60_000;
const SPACE = 0x20;
/** "JFIF", a terminator and version 1.01. */
const JFIF_PREFIX = [0x4a, 0x46, 0x49, 0x46, 0, 1, 1];

/**
 * Removes everything that can hold a location: EXIF, XMP, IPTC, MPF, comments, unknown application
 * segments and trailing data such as a motion photo's video. Pixels, colour and DPI are kept, but
 * EXIF orientation is not, so `jpeg` must be stored upright.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const segments = splitJpeg(jpeg);
  const hasSegment = (type: Parameters<typeof isAppSegment>[1]) =>
    segments.some((segment) => isAppSegment(segment, type));
  const kept = segments.filter(isNeededForDisplay);

  // Portals expect JFIF where EXIF was. It would override the colour transform of an Adobe segment.
  const needsJfif = hasSegment('exif') && !hasSegment('jfif') && !hasSegment('adobe');
  return joinJpeg(needsJfif ? [createJfifSegment(parseJpegHeader(segments).dpi), ...kept] : kept);
}

/** Replaces the JFIF segment of an encoder's YCbCr or greyscale output. */
export function setJpegDpi(jpeg: Uint8Array, dpi: number): Uint8Array {
  const segments = splitJpeg(jpeg).filter((segment) => !isAppSegment(segment, 'jfif'));
  return joinJpeg([createJfifSegment(dpi), ...segments]);
}

/** Adds `paddingBytes` in comment segments. A segment needs 4 bytes, so 1 to 3 become 4. */
export function padJpeg(jpeg: Uint8Array, paddingBytes: number): Uint8Array {
  const commentCount = Math.ceil(paddingBytes / MAX_COMMENT_SEGMENT_BYTES);
  const comments = Array.from({ length: commentCount }, (_, index) => {
    const segmentBytes = Math.floor((paddingBytes + index) / commentCount);
    const payloadBytes = Math.max(0, segmentBytes - SEGMENT_HEADER_BYTES);
    return createSegment(MARKER.comment, new Uint8Array(payloadBytes).fill(SPACE));
  });

  // After the frame header, so that a portal that reads only the first bytes finds the pixel size.
  const segments = splitJpeg(jpeg);
  const scanIndex = segments.findIndex(({ marker }) => marker === MARKER.startOfScan);
  return joinJpeg([...segments.slice(0, scanIndex), ...comments, ...segments.slice(scanIndex)]);
}

function isNeededForDisplay(segment: JpegSegment): boolean {
  return (
    segment.marker < MARKER.app0 ||
    isAppSegment(segment, 'jfif') ||
    isAppSegment(segment, 'icc') ||
    isAppSegment(segment, 'adobe')
  );
}

function createJfifSegment(dpi?: number): JpegSegment {
  const unit = dpi === undefined ? JFIF_UNIT.none : JFIF_UNIT.inch;
  const density = clamp(Math.round(dpi ?? 1), 1, MAX_UINT16);
  const densityBytes = [density >> 8, density & 0xff];
  const thumbnailSize = [0, 0];
  return createSegment(
    MARKER.app0,
    Uint8Array.of(...JFIF_PREFIX, unit, ...densityBytes, ...densityBytes, ...thumbnailSize),
  );
}

function createSegment(marker: number, payload: Uint8Array): JpegSegment {
  const bytes = concatBytes([Uint8Array.of(MARKER_PREFIX, marker, 0, 0), payload]);
  createView(bytes).setUint16(2, bytes.length - 2);
  return { marker, bytes };
}

function joinJpeg(segments: JpegSegment[]): Uint8Array {
  return concatBytes([
    Uint8Array.of(MARKER_PREFIX, MARKER.startOfImage),
    ...segments.map((segment) => segment.bytes),
    Uint8Array.of(MARKER_PREFIX, MARKER.endOfImage),
  ]);
}
