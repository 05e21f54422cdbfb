import { PDFContext, type PDFDocument, PDFStreamWriter } from 'pdf-lib';

import { findReachableEntries } from './objectGraph';

/** Larger object streams than pdf-lib's default of 50 compress better. */
const OBJECTS_PER_STREAM = 500;

/** Serializes every object of `context`, with object streams. */
export function serializeContext(context: PDFContext): Promise<Uint8Array> {
  // A finite value waits on setTimeout, which a hidden page throttles.
  const objectsPerTick = Infinity;
  const writer = PDFStreamWriter.forContext(context, objectsPerTick, true, OBJECTS_PER_STREAM);
  return writer.serializeToBuffer();
}

/** Serializes the objects that are reachable from the trailer. `pdf` keeps the others. */
export async function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  await pdf.flush();
  const context = PDFContext.create();
  context.trailerInfo = pdf.context.trailerInfo;
  context.largestObjectNumber = pdf.context.largestObjectNumber;
  for (const [ref, object] of findReachableEntries(pdf.context)) context.assign(ref, object);
  return serializeContext(context);
}
