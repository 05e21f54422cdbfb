import type { PDFDocument } from 'pdf-lib';

import { assertContentsDecode } from '../document/assertContentsDecode';
import { loadPdf } from '../document/loadPdf';
import { removeSignatures } from '../document/removeSignatures';
import type { JobContext } from '../jobContext';
import type { PdfInput } from '../protocol/documentJobs';
import type { WrittenPdf } from '../protocol/editJobs';

/** Loads the input without its encryption and signatures, and writes what `serialize` returns. */
export async function rewritePdf(
  { input, outputUri }: { input: PdfInput; outputUri: string },
  context: JobContext,
  serialize: (pdf: PDFDocument) => Promise<Uint8Array>,
): Promise<WrittenPdf> {
  context.reportProgress({ stage: 'reading', fraction: 0 });
  const pdf = await loadPdf(await context.readFile(input.uri), input.password);
  assertContentsDecode(pdf);
  removeSignatures(pdf);
  await context.yieldControl();
  const bytes = await serialize(pdf);
  context.reportProgress({ stage: 'writing', fraction: 1 });
  await context.yieldControl();
  await context.writeFile(outputUri, bytes);
  return { sizeBytes: bytes.length };
}
