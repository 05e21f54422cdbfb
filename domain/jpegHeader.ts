import { createView, readAscii } from './bytes';
import { AppError } from './errors';
import type { Size } from './geometry';
import { getPayload, isAppSegment, MARKER, splitJpeg, type JpegSegment } from './jpegSegments';
import { assertValidTables } from './jpegTables';

const FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
const MIN_FRAME_PAYLOAD_BYTES = 6;
const MIN_JFIF_PAYLOAD_BYTES = 12;
const CM_PER_INCH = 2.54;
export const JFIF_UNIT = { none: 0, inch: 1, centimetre: 2 } as const;

const EXIF_PREFIX_BYTES = 6;
const IFD_ENTRY_BYTES = 12;
const EXIF_TAG = { orientation: 0x0112, xResolution: 0x011a, resolutionUnit: 0x0128 } as const;
const EXIF_CENTIMETRE_UNIT = 3;
const UPRIGHT_ORIENTATION = 1;
const FIRST_TRANSPOSED_ORIENTATION = 5;
const LAST_ORIENTATION = 8;

/** `width` and `height` are as stored, before `orientation`. */
export interface JpegHeader extends Size {
  /** False for progressive, arithmetic and 12-bit coding. */
  isBaseline: boolean;
  /** 1 is greyscale, 3 is colour and 4 is CMYK. */
  componentCount: number;
  /** The EXIF value, 1 to 8. */
  orientation: number;
  dpi?: number;
}

/** Throws `corruptFile` when `jpeg` is truncated, holds no image or has damaged tables. */
export function readJpegHeader(jpeg: Uint8Array): JpegHeader {
  return parseJpegHeader(splitJpeg(jpeg));
}

export function parseJpegHeader(segments: JpegSegment[]): JpegHeader {
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  const hasScan = segments.some(({ marker }) => marker === MARKER.startOfScan);
  if (!frame || !hasScan || getPayload(frame).length < MIN_FRAME_PAYLOAD_BYTES) {
    throw new AppError('corruptFile', 'JPEG has no frame header or no scan');
  }
  assertValidTables(segments, frame);
  const view = createView(getPayload(frame));
  const exif = readExif(segments.find((segment) => isAppSegment(segment, 'exif')));
  return {
    height: view.getUint16(1),
    width: view.getUint16(3),
    componentCount: view.getUint8(5),
    isBaseline: frame.marker === MARKER.baselineFrame,
    orientation: exif.orientation,
    dpi: readJfifDpi(segments.find((segment) => isAppSegment(segment, 'jfif'))) ?? exif.dpi,
  };
}

export function getUprightSize({ width, height, orientation }: JpegHeader): Size {
  return orientation >= FIRST_TRANSPOSED_ORIENTATION
    ? { width: height, height: width }
    : { width, height };
}

/** True when any portal or PDF reader shows the pixels correctly without EXIF. */
export function isPlainJpeg(header: JpegHeader): boolean {
  return (
    header.isBaseline &&
    header.orientation === UPRIGHT_ORIENTATION &&
    (header.componentCount === 1 || header.componentCount === 3)
  );
}

function readJfifDpi(segment?: JpegSegment): number | undefined {
  if (!segment || getPayload(segment).length < MIN_JFIF_PAYLOAD_BYTES) return undefined;
  const view = createView(getPayload(segment));
  const unit = view.getUint8(7);
  if (unit === JFIF_UNIT.none) return undefined;
  return convertToDpi(view.getUint16(8), unit === JFIF_UNIT.centimetre);
}

function readExif(segment?: JpegSegment): Pick<JpegHeader, 'orientation' | 'dpi'> {
  let orientation = UPRIGHT_ORIENTATION;
  let resolution = 0;
  let isPerCentimetre = false;
  if (!segment) return { orientation };

  const tiff = getPayload(segment).subarray(EXIF_PREFIX_BYTES);
  const view = createView(tiff);
  const isLittleEndian = readAscii(tiff, 0, 2) === 'II';
  // Editors leave offsets that point outside the segment; such a field reads as 0.
  const readUint16 = (offset: number) =>
    offset + 2 <= tiff.length ? view.getUint16(offset, isLittleEndian) : 0;
  const readUint32 = (offset: number) =>
    offset + 4 <= tiff.length ? view.getUint32(offset, isLittleEndian) : 0;

  // TIFF 6.0, section 2: an entry count, then entries of tag, type, count and value.
  const directoryOffset = readUint32(4);
  for (let index = 0; index < readUint16(directoryOffset); index++) {
    const entryOffset = directoryOffset + 2 + index * IFD_ENTRY_BYTES;
    const tag = readUint16(entryOffset);
    const value = readUint16(entryOffset + 8);
    if (tag === EXIF_TAG.orientation && value >= UPRIGHT_ORIENTATION && value <= LAST_ORIENTATION) {
      orientation = value;
    } else if (tag === EXIF_TAG.xResolution) {
      const rationalOffset = readUint32(entryOffset + 8);
      resolution = readUint32(rationalOffset) / readUint32(rationalOffset + 4);
    } else if (tag === EXIF_TAG.resolutionUnit) {
      isPerCentimetre = value === EXIF_CENTIMETRE_UNIT;
    }
  }
  return { orientation, dpi: convertToDpi(resolution, isPerCentimetre) };
}

function convertToDpi(density: number, isPerCentimetre: boolean): number | undefined {
  const dpi = Math.round(isPerCentimetre ? density * CM_PER_INCH : density);
  return Number.isFinite(dpi) && dpi > 0 ? dpi : undefined;
}
