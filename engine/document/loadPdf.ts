import { ParseSpeeds, PDFDict, PDFDocument, PDFName } from 'pdf-lib';

import { AppError } from '@/domain/errors';

import { type PdfiumDocument, withDocument } from '../pdfium/document';
import { getPdfium } from '../pdfium/runtime';
import { saveDecrypted } from '../pdfium/save';
import { findReachableObjects } from './objectGraph';

/** pdf-lib slices each stream out of the file. As with a Node Buffer, a slice of this is a view. */
function shareSlices(bytes: Uint8Array): Uint8Array {
  return Object.assign(bytes.subarray(), { slice: bytes.subarray });
}

/** Null if pdf-lib rejects the syntax, or reads a page count other than `pageCount`. */
async function parsePdf(bytes: Uint8Array, pageCount: number): Promise<PDFDocument | null> {
  try {
    const pdf = await PDFDocument.load(shareSlices(bytes), {
      // Any other speed waits on setTimeout, which a hidden page throttles.
      parseSpeed: ParseSpeeds.Fastest,
      throwOnInvalidObject: true,
      updateMetadata: false,
    });
    // Throws for a /Parent that is not a dictionary or that forms a cycle, as any edit would.
    for (const { node } of pdf.getPages()) node.ascend(() => undefined);
    return pdf.getPageCount() === pageCount ? pdf : null;
  } catch {
    return null;
  }
}

/** pdf-lib does not decode a lower-case escape: it would write the name /A#e9 as /A#23e9. */
function hasMisreadName(pdf: PDFDocument): boolean {
  return [...findReachableObjects(pdf.context)]
    .flatMap((object) => (object instanceof PDFDict ? object.keys() : [object]))
    .some((object) => object instanceof PDFName && /#23[\da-f]{2}/i.test(object.asString()));
}

/** As `loadPdf`, for `bytes` that are already open in PDFium as `document`. */
export async function loadOpenPdf(
  bytes: Uint8Array,
  document: PdfiumDocument,
): Promise<PDFDocument> {
  const { handle, isEncrypted, pageCount } = document;
  const isPlain = !isEncrypted && getPdfium().FPDF_DocumentHasValidCrossReferenceTable(handle);
  const plainPdf = isPlain ? await parsePdf(bytes, pageCount) : null;
  if (plainPdf && !hasMisreadName(plainPdf)) return plainPdf;

  const pdf = await parsePdf(saveDecrypted(document), pageCount);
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
