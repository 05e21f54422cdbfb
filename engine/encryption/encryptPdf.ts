import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFObjectStream,
  PDFRawStream,
  PDFRef,
  PDFStream,
  PDFString,
} from 'pdf-lib';
import type { PDFContext, PDFDocument, PDFObject } from 'pdf-lib';

import { findReachableEntries } from '../document/objectGraph';
import { BLOCK_BYTES, encryptData, getRandomBytes, importKey } from './aes';
import { createEncryptDict, KEY_BYTES, toHexString } from './securityHandler';
import { serializeFile, type Entry, type PackedLocation } from './serializeFile';

const OBJECTS_PER_STREAM = 500;

/**
 * Serializes `pdf` with AES-256. PDFium can encrypt too, but it derives the file key from the clock,
 * so its files could be opened without the password.
 */
export async function encryptPdf(pdf: PDFDocument, password: string): Promise<Uint8Array> {
  const { context, catalog } = pdf;
  // Declares revision 6 in a PDF 1.7 file.
  const extension = { BaseVersion: '1.7', ExtensionLevel: 8 };
  catalog.set(PDFName.of('Extensions'), context.obj({ ADBE: extension }));
  await pdf.flush();

  const fileKey = getRandomBytes(KEY_BYTES);
  const key = await importKey(fileKey);
  const { topLevelEntries, packedLocations } = packObjects(context);
  const [encryptionDict, ...objects] = await Promise.all([
    createEncryptDict(context, fileKey, password),
    ...topLevelEntries.map(([, object]) => encryptObject(object, key)),
  ]);
  const encryptRef = context.nextRef();
  const entries = topLevelEntries.map(([ref], index): Entry => [ref, objects[index]]);

  const id = toHexString(getRandomBytes(BLOCK_BYTES));
  const { Root, Info } = context.trailerInfo;
  const trailer = context.obj({
    Root,
    // A trailer is not encrypted, so it must not hold the title directly.
    Info: Info instanceof PDFRef ? Info : undefined,
    Encrypt: encryptRef,
    ID: [id, id],
  });
  return serializeFile([...entries, [encryptRef, encryptionDict]], packedLocations, trailer);
}

/** Moves objects into object streams, where they are encrypted with the stream (7.6.2). */
function packObjects(context: PDFContext) {
  const topLevelEntries: Entry[] = [];
  const packableEntries: Entry[] = [];
  for (const [ref, object] of findReachableEntries(context)) {
    const isPackable = !(object instanceof PDFStream) && ref.generationNumber === 0;
    (isPackable ? packableEntries : topLevelEntries).push([ref, object]);
  }

  const packedLocations = new Map<PDFRef, PackedLocation>();
  for (let start = 0; start < packableEntries.length; start += OBJECTS_PER_STREAM) {
    const group = packableEntries.slice(start, start + OBJECTS_PER_STREAM);
    const streamRef = context.nextRef();
    group.forEach(([ref], index) => packedLocations.set(ref, { streamRef, index }));
    topLevelEntries.push([streamRef, PDFObjectStream.withContextAndObjects(context, group)]);
  }
  return { topLevelEntries, packedLocations };
}

/** Returns a copy of `object` with its stream data and every string encrypted. */
async function encryptObject(object: PDFObject, key: CryptoKey): Promise<PDFObject> {
  if (object instanceof PDFString || object instanceof PDFHexString) {
    return toHexString(await encryptData(key, object.asBytes()));
  }
  if (object instanceof PDFStream) {
    const contents = await encryptData(key, object.getContents());
    return PDFRawStream.of(await encryptDict(object.dict, key), contents);
  }
  if (object instanceof PDFArray) {
    const copy = object.clone();
    for (const [index, element] of object.asArray().entries()) {
      copy.set(index, await encryptObject(element, key));
    }
    return copy;
  }
  return object instanceof PDFDict ? encryptDict(object, key) : object;
}

async function encryptDict(dict: PDFDict, key: CryptoKey): Promise<PDFDict> {
  const copy = dict.clone();
  for (const [name, value] of dict.entries()) copy.set(name, await encryptObject(value, key));
  return copy;
}
