import { AppError } from '@/domain/errors';

import { loadPdf } from '../document/loadPdf';
import { removeSignatures } from '../document/removeSignatures';
import { savePdf } from '../document/savePdf';
import type { JobContext } from '../jobContext';
import { isDocumentSigned, withDocument, type PdfiumDocument } from '../pdfium/document';
import { getPdfium } from '../pdfium/runtime';
import { saveDecrypted, saveDocument } from '../pdfium/save';
import type { JobParams } from '../protocol';
import type { PdfInput } from '../protocol/documentJobs';
import type { WrittenPdf } from '../protocol/editJobs';

/** Print, modify, copy, annotate, fill, extract, assemble, print in full quality. */
const ALL_PERMISSIONS = 0xf3c;

/** Rewrites the input with `save`, without its digital signatures. */
async function rewritePdf(
  { input, outputUri }: { input: PdfInput; outputUri: string },
  context: JobContext,
  save: (document: PdfiumDocument) => Uint8Array,
): Promise<WrittenPdf> {
  context.reportProgress({ stage: 'reading', fraction: 0 });
  let bytes = await context.readFile(input.uri);
  let password = input.password;
  if (await withDocument(bytes, password, isDocumentSigned)) {
    const pdf = await loadPdf(bytes, password);
    removeSignatures(pdf);
    bytes = await savePdf(pdf);
    password = undefined;
  }
  context.reportProgress({ stage: 'writing', fraction: 0.5 });
  await context.yieldControl();
  const output = await withDocument(bytes, password, save);
  await context.writeFile(outputUri, output);
  return { sizeBytes: output.length };
}

export function lockPdf(params: JobParams<'lockPdf'>, context: JobContext) {
  const { password } = params;
  return rewritePdf(params, context, (document) => {
    const ownerPassword = password.normalize('NFKC');
    if (
      !getPdfium().EPDF_SetEncryption(document.handle, password, ownerPassword, ALL_PERMISSIONS)
    ) {
      throw new AppError('corruptFile', 'EPDF_SetEncryption failed');
    }
    return saveDocument(document);
  });
}

export function unlockPdf(params: JobParams<'unlockPdf'>, context: JobContext) {
  return rewritePdf(params, context, saveDecrypted);
}
