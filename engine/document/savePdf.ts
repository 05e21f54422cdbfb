import type { PDFDocument } from 'pdf-lib';

/** Serializes with object streams, and leaves pages and form appearances as they are. */
export function savePdf(pdf: PDFDocument): Promise<Uint8Array> {
  return pdf.save({
    addDefaultPage: false,
    updateFieldAppearances: false,
    // A finite value waits on setTimeout, which a hidden page throttles.
    objectsPerTick: Infinity,
  });
}
