import { PDFArray, PDFName, PDFRawStream } from 'pdf-lib';
import type { PDFDict, PDFObject } from 'pdf-lib';

import { parseContentOperations } from '../compress/contentOperations';
import { getDict, getValue } from '../document/dictValues';
import { decodeStream } from '../document/streamFilters';
import { getElements } from './pdfObjects';

const CHUNK_BYTES = 8192;
const NAME_TOKEN = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g;

/** A page's content streams, with references left unresolved. */
export function listContentStreams(page: PDFDict): PDFObject[] {
  const contents = page.get(PDFName.Contents);
  if (getValue(page, 'Contents') instanceof PDFArray) return getElements(page, 'Contents');
  return contents ? [contents] : [];
}

/** The operators of `streams`, one character a byte; undefined if a stream cannot be decoded. */
export function readContent(streams: (PDFObject | undefined)[]): string | undefined {
  let content = '';
  for (const stream of streams) {
    if (!(stream instanceof PDFRawStream)) continue;
    const hasPredictor = getValue(getDict(stream.dict, 'DecodeParms'), 'Predictor') !== undefined;
    const bytes = hasPredictor ? null : decodeStream(stream);
    if (!bytes) return undefined;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
      content += Reflect.apply(String.fromCharCode, null, chunk);
    }
    content += '\n';
  }
  return content;
}

/** A superset of the names that `content` uses: text in a string may read as a name too. */
export function listNames(content: string): PDFName[] {
  return [...new Set(content.match(NAME_TOKEN))].map((token) => PDFName.of(token.slice(1)));
}

/** The lowest and the final depth of the graphics state stack. Both are 0 in valid content. */
export function measureStateDepth(content: string): { minDepth: number; endDepth: number } {
  let minDepth = 0;
  let depth = 0;
  for (const { operator } of parseContentOperations(content)) {
    if (operator === 'q') depth += 1;
    if (operator === 'Q') depth -= 1;
    minDepth = Math.min(minDepth, depth);
  }
  return { minDepth, endDepth: depth };
}
