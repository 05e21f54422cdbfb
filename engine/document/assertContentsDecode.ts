import { Unzlib } from 'fflate';
import { PDFDict, PDFName, PDFNull, PDFRawStream } from 'pdf-lib';
import type { PDFDocument, PDFObject, PDFPageLeaf } from 'pdf-lib';

import { createView } from '@/domain/bytes';
import { AppError } from '@/domain/errors';
import { readJpegHeader } from '@/domain/jpegHeader';
import { MARKER, MARKER_PREFIX } from '@/domain/jpegSegments';

import { parseContentOperations } from '../compress/contentOperations';
import { listContentStreams, readContent } from '../edit/contentStreams';
import { getDict, getStream } from './dictValues';
import { getFilterNames } from './streamFilters';

const ADLER_MODULUS = 65_521;
/** The checksum, and an end of line that some writers count as data. */
const ZLIB_TAIL_BYTES = 6;
/** A page with longer content holds more than a scan and its caption, so it is not parsed. */
const MAX_SCAN_CONTENT_BYTES = 512;

/** ISO 32000-1, table A.1, and the keywords that can be operands. */
const OPERATORS = new Set(
  `b B b* B* BDC BI BMC BT BX c cm CS cs d d0 d1 Do DP EI EMC ET EX f F f* G g gs h i ID j J K k l m M
  MP n q Q re RG rg ri s S SC sc SCN scn sh T* Tc Td TD Tf Tj TJ TL Tm Tr Ts Tw Tz v w W W* y ' "
  true false null`.split(/\s+/),
);

/** The Adler-32 of the inflated data (RFC 1950), or undefined if `bytes` do not inflate. */
function inflateToChecksum(bytes: Uint8Array): number | undefined {
  let [low, high] = [1, 0];
  const addChunk = (chunk: Uint8Array) => {
    for (let index = 0; index < chunk.length; index++) {
      low = (low + chunk[index]) % ADLER_MODULUS;
      high = (high + low) % ADLER_MODULUS;
    }
  };
  try {
    new Unzlib(addChunk).push(bytes);
    return high * 2 ** 16 + low;
  } catch {
    return undefined;
  }
}

function endsWithChecksum(bytes: Uint8Array, checksum: number): boolean {
  const tail = createView(bytes.subarray(-ZLIB_TAIL_BYTES));
  return [0, 1, 2].some(
    (offset) => offset + 4 <= tail.byteLength && tail.getUint32(offset) === checksum,
  );
}

/** Some writers omit the final block or miscompute the checksum, so the operators then decide. */
function isContentDamaged(stream: PDFObject | undefined): boolean {
  if (!(stream instanceof PDFRawStream)) return stream !== PDFNull;
  if (getFilterNames(stream)[0] !== 'FlateDecode' || stream.contents.length === 0) return false;
  const checksum = inflateToChecksum(stream.contents);
  if (checksum === undefined) return true;
  if (endsWithChecksum(stream.contents, checksum)) return false;
  const operations = [...parseContentOperations(readContent([stream]) ?? '')];
  return operations.some(({ operator }) => !OPERATORS.has(operator));
}

function isXObjectDamaged(stream: PDFRawStream | undefined): boolean {
  if (!stream) return true;
  if (getFilterNames(stream)[0] !== 'DCTDecode') return false;
  // Viewers accept an embedded JPEG that lacks its end marker.
  const jpeg = new Uint8Array(stream.contents.length + 2);
  jpeg.set(stream.contents);
  jpeg.set([MARKER_PREFIX, MARKER.endOfImage], stream.contents.length);
  try {
    readJpegHeader(jpeg);
    return false;
  } catch {
    return true;
  }
}

/** A damaged scan is a reason to refuse a file, with or without a caption. A damaged logo is not. */
function drawsOnlyDamagedImages(page: PDFPageLeaf, streams: (PDFObject | undefined)[]): boolean {
  const contentBytes = streams.reduce(
    (sum, stream) => sum + (stream instanceof PDFRawStream ? stream.contents.length : 0),
    0,
  );
  if (contentBytes > MAX_SCAN_CONTENT_BYTES) return false;

  const resources = page.context.lookup(page.getInheritableAttribute(PDFName.Resources));
  const xObjects = getDict(resources instanceof PDFDict ? resources : undefined, 'XObject');
  const drawnNames: string[] = [];
  for (const { operator, operands } of parseContentOperations(readContent(streams) ?? '')) {
    if (operator === 'Do' && operands.length > 0) drawnNames.push(operands[0].slice(1));
  }
  return (
    drawnNames.length > 0 && drawnNames.every((name) => isXObjectDamaged(getStream(xObjects, name)))
  );
}

/** Throws corruptFile for a page that viewers would draw blank or cut short, without an error. */
export function assertContentsDecode(pdf: PDFDocument, pageIndexes = pdf.getPageIndices()): void {
  const checkedIndexes = new Set(pageIndexes);
  for (const [pageIndex, { node }] of pdf.getPages().entries()) {
    if (!checkedIndexes.has(pageIndex)) continue;
    const streams = listContentStreams(node).map((stream) => pdf.context.lookup(stream));
    if (streams.some(isContentDamaged) || drawsOnlyDamagedImages(node, streams)) {
      throw new AppError('corruptFile', `the content of pageIndex ${pageIndex} does not decode`);
    }
  }
}
