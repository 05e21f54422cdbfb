import { AppError } from '@/domain/errors';

import { openDocument, type PdfiumDocument } from './document';
import { getPdfium, viewHeap, withBuffer } from './runtime';

/** Writes the whole document, with the encryption that is currently set on it. */
export function saveDocument({ handle }: PdfiumDocument): Uint8Array {
  const api = getPdfium();
  const writer = api.PDFiumExt_OpenFileWriter();
  try {
    if (!api.PDFiumExt_SaveAsCopy(handle, writer)) {
      throw new AppError('corruptFile', 'PDFiumExt_SaveAsCopy failed');
    }
    const byteCount = api.PDFiumExt_GetFileWriterSize(writer);
    return withBuffer(byteCount, (pointer) => {
      api.PDFiumExt_GetFileWriterData(writer, pointer, byteCount);
      return viewHeap(pointer, byteCount).slice();
    });
  } finally {
    api.PDFiumExt_CloseFileWriter(writer);
  }
}

/** Writes the whole document with no encryption. */
export function saveDecrypted(document: PdfiumDocument): Uint8Array {
  if (!document.isEncrypted) return saveDocument(document);
  if (!getPdfium().EPDF_RemoveEncryption(document.handle)) {
    throw new AppError('corruptFile', 'EPDF_RemoveEncryption failed');
  }
  // The first copy keeps the input's cross-reference stream, and through it the password hashes.
  const decrypted = openDocument(saveDocument(document));
  try {
    return saveDocument(decrypted);
  } finally {
    decrypted.close();
  }
}
