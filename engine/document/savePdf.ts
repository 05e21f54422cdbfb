import { PDFContext, type PDFDocument, PDFRawStream, PDFStreamWriter } from 'pdf-lib';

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

function copyReachableObjects(pdf: PDFDocument): PDFContext {
  const context = PDFContext.create();
  context.trailerInfo = pdf.context.trailerInfo;
  context.largestObjectNumber = pdf.context.largestObjectNumber;
  for (const [ref, object] of findReachableEntries(pdf.context)) context.assign(ref, object);
  return context;
}

/** Serializes the objects that are reachable from the trailer. `pdf` keeps the others. */
export async function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  await pdf.flush();
  return serializeContext(copyReachableObjects(pdf));
}

/** The size of `savePdf`, less a few bytes for each stream, without a copy of the streams. */
export async function estimateSavedBytes(pdf: PDFDocument): Promise<number> {
  const context = copyReachableObjects(pdf);
  let streamBytes = 0;
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFRawStream)) continue;
    streamBytes += object.contents.length;
    context.assign(ref, PDFRawStream.of(object.dict.clone(), new Uint8Array()));
  }
  return streamBytes + (await serializeContext(context)).length;
}
