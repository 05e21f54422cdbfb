import { decodePDFRawStream, PDFName, PDFRawStream } from 'pdf-lib';

import { deleteKeys, getList } from './dictValues';

/** The names in the stream's /Filter entry, in decoding order. */
export function getFilterNames(stream: PDFRawStream): string[] {
  return getList(stream.dict, 'Filter').map((name) =>
    name instanceof PDFName ? name.decodeText() : '',
  );
}

/** Applies the first `filterCount` filters, without predictors; null if one of them fails. */
export function decodeStream(stream: PDFRawStream, filterCount = Infinity): Uint8Array | null {
  const dict = stream.dict.context.obj({
    Filter: getFilterNames(stream).slice(0, filterCount),
    DecodeParms: getList(stream.dict, 'DecodeParms'),
  });
  try {
    return decodePDFRawStream(PDFRawStream.of(dict, stream.contents)).decode();
  } catch {
    return null;
  }
}

/** A copy of `stream` that holds `contents`, encoded with `filterName` alone. */
export function replaceContents(
  stream: PDFRawStream,
  contents: Uint8Array,
  filterName: string,
): PDFRawStream {
  const dict = stream.dict.clone();
  deleteKeys(dict, ['DecodeParms', 'DL']);
  dict.set(PDFName.of('Filter'), PDFName.of(filterName));
  return PDFRawStream.of(dict, contents);
}
