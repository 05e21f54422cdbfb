import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFName,
  type PDFObject,
  PDFRawStream,
  type PDFRef,
} from 'pdf-lib';

import { getName } from '../document/dictValues';
import { findReachableEntries, findReachableObjects } from '../document/objectGraph';

/** Dictionaries that have no identity, unlike a page, an annotation or a layer. */
const SHAREABLE_TYPES = ['Font', 'FontDescriptor', 'Encoding', 'ExtGState'];

/** The number of bytes at the middle of a stream that its key includes. */
const KEY_SAMPLE_BYTES = 32;

/** Equal objects have equal keys. Undefined for an object that must not be shared. */
function getObjectKey(object: PDFObject): string | undefined {
  if (object instanceof PDFRawStream) {
    // Replaces an indirect /Length with its value.
    object.updateDict();
    const middle = Math.floor(object.contents.length / 2);
    return `${object.dict} stream ${object.contents.subarray(middle, middle + KEY_SAMPLE_BYTES)}`;
  }
  const isColorSpace = object instanceof PDFArray && object.get(0) instanceof PDFName;
  const isShareableDict =
    object instanceof PDFDict && SHAREABLE_TYPES.includes(getName(object, 'Type') ?? '');
  return isColorSpace || isShareableDict ? object.toString() : undefined;
}

function haveEqualContents(first: PDFObject, second: PDFObject): boolean {
  if (!(first instanceof PDFRawStream && second instanceof PDFRawStream)) return true;
  return first.contents.every((byte, index) => byte === second.contents[index]);
}

/** Maps the reference of each duplicate to the reference of the first equal object. */
function findDuplicates(context: PDFContext): Map<PDFObject, PDFRef> {
  const originalsByKey = new Map<string, [PDFRef, PDFObject][]>();
  const replacements = new Map<PDFObject, PDFRef>();
  for (const [ref, object] of findReachableEntries(context)) {
    const key = getObjectKey(object);
    if (key === undefined) continue;
    const candidates = originalsByKey.get(key) ?? [];
    const original = candidates.find(([, candidate]) => haveEqualContents(candidate, object));
    if (original) replacements.set(ref, original[0]);
    else originalsByKey.set(key, [...candidates, [ref, object]]);
  }
  return replacements;
}

function replaceReferences(context: PDFContext, replacements: Map<PDFObject, PDFRef>): void {
  for (const object of findReachableObjects(context)) {
    if (object instanceof PDFDict) {
      for (const [key, value] of object.entries())
        object.set(key, replacements.get(value) ?? value);
    } else if (object instanceof PDFArray) {
      object
        .asArray()
        .forEach((value, index) => object.set(index, replacements.get(value) ?? value));
    }
  }
}

/** Repeats, because merging two colour profiles makes the images that use them equal. */
export function mergeDuplicates(context: PDFContext): void {
  const replacements = findDuplicates(context);
  if (replacements.size === 0) return;
  replaceReferences(context, replacements);
  mergeDuplicates(context);
}
