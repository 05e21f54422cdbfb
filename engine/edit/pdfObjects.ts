import { PDFArray, PDFDict, PDFHexString, PDFName, PDFRef, PDFString } from 'pdf-lib';
import type { PDFObject } from 'pdf-lib';

import { getDict, getValue } from '../document/dictValues';

/** The elements of the array at `key`, with references left unresolved. */
export function getElements(dict: PDFDict | undefined, key: string): PDFObject[] {
  const value = getValue(dict, key);
  return value instanceof PDFArray ? value.asArray() : [];
}

export function decodeText(value: PDFObject | undefined): string | undefined {
  const isText =
    value instanceof PDFString || value instanceof PDFHexString || value instanceof PDFName;
  return isText ? value.decodeText() : undefined;
}

export interface IndirectDict {
  ref: PDFRef;
  dict: PDFDict;
}

/** The dictionaries in the array at `key`. A direct one is made indirect, in the array too. */
export function getIndirectDicts(owner: PDFDict | undefined, key: string): IndirectDict[] {
  const array = getValue(owner, key);
  if (!owner || !(array instanceof PDFArray)) return [];
  return array.asArray().flatMap((element, index) => {
    const dict = array.lookup(index);
    if (!(dict instanceof PDFDict)) return [];
    const ref = element instanceof PDFRef ? element : owner.context.register(dict);
    array.set(index, ref);
    return [{ ref, dict }];
  });
}

/** `node` and its chain of /Parent dictionaries, nearest first. Stops at a cycle. */
export function listAncestry(node: IndirectDict): IndirectDict[] {
  const ancestry = [node];
  for (const { dict: child } of ancestry) {
    const ref = child.get(PDFName.Parent);
    const dict = getDict(child, 'Parent');
    if (ref instanceof PDFRef && dict && !ancestry.some((other) => other.ref === ref)) {
      ancestry.push({ ref, dict });
    }
  }
  return ancestry;
}

/** The entries of a name tree (ISO 32000-1, 7.9.6), with values left unresolved. */
export function readNameTree(root: PDFDict | undefined): Map<string, PDFObject> {
  const entries = new Map<string, PDFObject>();
  const nodes = new Set(root ? [root] : []);
  for (const node of nodes) {
    const pairs = getElements(node, 'Names');
    for (let index = 0; index + 1 < pairs.length; index += 2) {
      const name = decodeText(node.context.lookup(pairs[index]));
      if (name !== undefined) entries.set(name, pairs[index + 1]);
    }
    for (const kid of getIndirectDicts(node, 'Kids')) nodes.add(kid.dict);
  }
  return entries;
}
