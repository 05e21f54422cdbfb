import { Unzlib } from 'fflate';
import { type PDFDocument, PDFRawStream } from 'pdf-lib';

import { AppError } from '@/domain/errors';

import { getList } from './dictValues';
import { getFilterNames } from './streamFilters';

/** Accepts data that lacks its final block or checksum, as viewers do. */
function canInflate(bytes: Uint8Array): boolean {
  try {
    new Unzlib(() => undefined).push(bytes);
    return true;
  } catch {
    return false;
  }
}

/** Throws corruptFile if a page's content is damaged. PDFium would draw that page blank. */
export function assertContentsDecode(pdf: PDFDocument): void {
  for (const [pageIndex, { node }] of pdf.getPages().entries()) {
    for (const stream of getList(node, 'Contents')) {
      const isFlate = stream instanceof PDFRawStream && getFilterNames(stream)[0] === 'FlateDecode';
      if (isFlate && !canInflate(stream.contents)) {
        throw new AppError('corruptFile', `the content of pageIndex ${pageIndex} does not inflate`);
      }
    }
  }
}
