import { PDFArray, type PDFContext, PDFDict, type PDFObject, PDFRef, PDFStream } from 'pdf-lib';

function getChildren(context: PDFContext, object: PDFObject): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) return [context.lookup(object)];
  if (object instanceof PDFStream) return [object.dict];
  if (object instanceof PDFDict) return object.values();
  if (object instanceof PDFArray) return object.asArray();
  return [];
}

/** Every object that the trailer leads to: references, their targets, and direct objects. */
export function findReachableObjects(context: PDFContext): Set<PDFObject> {
  const { Root, Info, ID } = context.trailerInfo;
  const objects = new Set([Root, Info, ID].filter((object) => object !== undefined));
  // A Set's iterator also visits the values that are added during the loop.
  for (const object of objects) {
    for (const child of getChildren(context, object)) {
      if (child) objects.add(child);
    }
  }
  return objects;
}

export function findReachableDicts(context: PDFContext): PDFDict[] {
  return [...findReachableObjects(context)].filter((object) => object instanceof PDFDict);
}

export function findReachableEntries(context: PDFContext): [PDFRef, PDFObject][] {
  const reachable = findReachableObjects(context);
  return context.enumerateIndirectObjects().filter(([ref]) => reachable.has(ref));
}
