import { zlibSync } from 'fflate';
import { PDFDict, type PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

import { concatBytes } from '@/domain/bytes';
import { stripJpegMetadata } from '@/domain/jpegEdits';
import { MARKER, MARKER_PREFIX } from '@/domain/jpegSegments';

import { deleteKeys, getList, getName } from '../document/dictValues';
import { findReachableEntries } from '../document/objectGraph';
import { decodeStream, getFilterNames, replaceContents } from '../document/streamFilters';
import type { JobControl } from '../jobContext';
import { mergeDuplicates } from './mergeDuplicates';

/** FLEVEL, the top two bits of a zlib header's second byte, for the default level (RFC 1950). */
const ZLIB_DEFAULT_FLEVEL = 2;
const YIELD_INTERVAL_BYTES = 1_000_000;

/** Null if `jpeg` is malformed. Viewers accept a JPEG that lacks its end marker, so one is added. */
function stripEmbeddedJpeg(jpeg: Uint8Array): Uint8Array | null {
  try {
    return stripJpegMetadata(concatBytes([jpeg, Uint8Array.of(MARKER_PREFIX, MARKER.endOfImage)]));
  } catch {
    return null;
  }
}

/** Removes EXIF, which may hold a location, and any ASCII layer around the JPEG. */
function cleanJpegStream(stream: PDFRawStream, filterNames: string[]): PDFRawStream {
  const jpegIndex = filterNames.length - 1;
  const jpeg = jpegIndex === 0 ? stream.contents : decodeStream(stream, jpegIndex);
  const strippedJpeg = jpeg && stripEmbeddedJpeg(jpeg);
  if (!strippedJpeg) return stream;
  // A Flate layer is worth keeping: it compresses the blank areas of a scan.
  const hasAsciiLayer = filterNames.some((name) => name.startsWith('ASCII'));
  if (strippedJpeg.length === jpeg.length && !hasAsciiLayer) return stream;

  const cleaned = replaceContents(stream, strippedJpeg, 'DCTDecode');
  const parameters = getList(stream.dict, 'DecodeParms')[jpegIndex];
  if (parameters instanceof PDFDict) cleaned.dict.set(PDFName.of('DecodeParms'), parameters);
  return cleaned;
}

function deflateStream(stream: PDFRawStream, filterNames: string[]): PDFRawStream {
  const isWellCompressed =
    filterNames.join() === 'FlateDecode' && stream.contents[1] >> 6 >= ZLIB_DEFAULT_FLEVEL;
  const hasParameters = getList(stream.dict, 'DecodeParms').some((item) => item instanceof PDFDict);
  if (isWellCompressed || hasParameters) return stream;

  const decoded = decodeStream(stream);
  if (!decoded) return stream;
  const deflated = replaceContents(stream, zlibSync(decoded), 'FlateDecode');
  return deflated.sizeInBytes() < stream.sizeInBytes() ? deflated : stream;
}

function optimizeStream(stream: PDFRawStream): PDFRawStream {
  // An image's XMP packet repeats its EXIF.
  if (getName(stream.dict, 'Subtype') === 'Image') deleteKeys(stream.dict, ['Metadata']);
  const filterNames = getFilterNames(stream);
  return filterNames.at(-1) === 'DCTDecode'
    ? cleanJpegStream(stream, filterNames)
    : deflateStream(stream, filterNames);
}

/** Shrinks `pdf` in place without changing what it shows. `savePdf` drops what this unlinks. */
export async function optimizeLosslessly(pdf: PDFDocument, control: JobControl): Promise<void> {
  // Page thumbnails, and the private data of the program that wrote the file.
  for (const { node } of pdf.getPages()) deleteKeys(node, ['Thumb', 'PieceInfo']);

  let bytesSinceYield = 0;
  for (const [ref, object] of findReachableEntries(pdf.context)) {
    if (!(object instanceof PDFRawStream)) continue;
    pdf.context.assign(ref, optimizeStream(object));
    bytesSinceYield += object.contents.length;
    if (bytesSinceYield >= YIELD_INTERVAL_BYTES) {
      bytesSinceYield = 0;
      await control.yieldControl();
    }
  }
  mergeDuplicates(pdf.context);
}
