import { ParseSpeeds, PDFDocument } from 'pdf-lib';

import { serializeContext } from '../document/savePdf';

/** More than the syntax and cross-reference entry of one stream. */
const STREAM_OVERHEAD_BYTES = 300;
const LINE_FEED = 0x0a;

async function addUnreferencedStream(bytes: Uint8Array, byteCount: number): Promise<Uint8Array> {
  const options = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };
  const { context } = await PDFDocument.load(bytes, options);
  context.register(context.stream(new Uint8Array(byteCount)));
  return serializeContext(context);
}

/**
 * Grows the output of `savePdf` to exactly `sizeBytes`. An unreferenced stream adds most of the
 * bytes. Line feeds after %%EOF add the rest, since the cross-reference stream's size varies.
 */
export async function padPdf(bytes: Uint8Array, sizeBytes: number): Promise<Uint8Array> {
  const streamBytes = sizeBytes - bytes.length - STREAM_OVERHEAD_BYTES;
  const padded = new Uint8Array(sizeBytes).fill(LINE_FEED);
  padded.set(streamBytes > 0 ? await addUnreferencedStream(bytes, streamBytes) : bytes);
  return padded;
}
