import { ParseSpeeds, PDFDocument } from 'pdf-lib';

import { AppError } from '@/domain/errors';

import { type PdfiumDocument, withDocument } from '../pdfium/document';
import { getPdfium } from '../pdfium/runtime';
import { saveDecrypted } from '../pdfium/save';

/** Null if pdf-lib rejects the syntax, or reads a page count other than `pageCount`. */
async function parsePdf(bytes: Uint8Array, pageCount: number): Promise<PDFDocument | null> {
  try {
    const pdf = await PDFDocument.load(bytes, {
      // Any other speed waits on setTimeout, which a hidden page throttles.
      parseSpeed: ParseSpeeds.Fastest,
      throwOnInvalidObject: true,
      updateMetadata: false,
    });
    return pdf.getPageCount() === pageCount ? pdf : null;
  } catch {
    return null;
  }
}

/** As `loadPdf`, for `bytes` that are already open in PDFium as `document`. */
export async function loadOpenPdf(
  bytes: Uint8Array,
  document: PdfiumDocument,
): Promise<PDFDocument> {
  const { handle, isEncrypted, pageCount } = document;
  const isPlain = !isEncrypted && getPdfium().FPDF_DocumentHasValidCrossReferenceTable(handle);
  const pdf =
    (isPlain ? await parsePdf(bytes, pageCount) : null) ??
    (await parsePdf(saveDecrypted(document), pageCount));
  if (!pdf) throw new AppError('corruptFile', 'pdf-lib cannot parse the PDF');
  return pdf;
}

/**
 * Loads a PDF for editing. pdf-lib neither decrypts nor repairs, so PDFium first rewrites a file
 * that needs either. Throws as `openDocument` does.
 */
export function loadPdf(bytes: Uint8Array, password?: string): Promise<PDFDocument> {
  return withDocument(bytes, password, (document) => loadOpenPdf(bytes, document));
}
