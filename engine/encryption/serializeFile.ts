import { PDFCrossRefStream, PDFHeader, PDFName, PDFNumber, PDFTrailer } from 'pdf-lib';
import type { PDFDict, PDFObject, PDFRef } from 'pdf-lib';

import { concatBytes } from '@/domain/bytes';

export type Entry = [PDFRef, PDFObject];

/** The position of an object inside an object stream. */
export interface PackedLocation {
  streamRef: PDFRef;
  index: number;
}

/**
 * Writes `entries` as they are, then a cross-reference stream (ISO 32000-2, 7.5.8). pdf-lib's writer
 * builds its object streams while it writes, which leaves no step at which to encrypt them.
 */
export function serializeFile(
  entries: Entry[],
  packedLocations: Map<PDFRef, PackedLocation>,
  trailer: PDFDict,
): Uint8Array {
  const locations = new Map<PDFRef, PackedLocation | number>(packedLocations);
  const chunks = [serializeObject(PDFHeader.forVersion(1, 7), '', '\n')];
  let offset = chunks[0].length;
  for (const entry of entries) {
    const chunk = serializeEntry(entry);
    locations.set(entry[0], offset);
    chunks.push(chunk);
    offset += chunk.length;
  }

  const xrefRef = trailer.context.nextRef();
  locations.set(xrefRef, offset);
  trailer.set(PDFName.of('Size'), PDFNumber.of(xrefRef.objectNumber + 1));
  const xref = PDFCrossRefStream.create(trailer);
  const sortedLocations = [...locations].sort(([a], [b]) => a.objectNumber - b.objectNumber);
  for (const [ref, location] of sortedLocations) {
    if (typeof location === 'number') xref.addUncompressedEntry(ref, location);
    else xref.addCompressedEntry(ref, location.streamRef, location.index);
  }
  const footer = serializeObject(PDFTrailer.forLastCrossRefSectionOffset(offset), '', '\n');
  return concatBytes([...chunks, serializeEntry([xrefRef, xref]), footer]);
}

function serializeEntry([ref, object]: Entry): Uint8Array {
  return serializeObject(object, `${ref.objectNumber} ${ref.generationNumber} obj\n`, '\nendobj\n');
}

/** `prefix` and `suffix` are ASCII. */
function serializeObject(
  value: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>,
  prefix: string,
  suffix: string,
): Uint8Array {
  const encoder = new TextEncoder();
  const bytes = new Uint8Array(prefix.length + value.sizeInBytes() + suffix.length);
  bytes.set(encoder.encode(prefix));
  value.copyBytesInto(bytes, prefix.length);
  bytes.set(encoder.encode(suffix), bytes.length - suffix.length);
  return bytes;
}
