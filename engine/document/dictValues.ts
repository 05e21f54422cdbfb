import { PDFArray, PDFDict, PDFName, PDFNumber, type PDFObject, PDFRawStream } from 'pdf-lib';

// pdf-lib's typed lookups throw on a value of another type, which real files often hold.
// These return undefined instead.

export function getValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
}

export function getDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFDict ? value : undefined;
}

export function getName(dict: PDFDict | undefined, key: string): string | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFName ? value.decodeText() : undefined;
}

export function getNumber(dict: PDFDict | undefined, key: string): number | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function getStream(dict: PDFDict | undefined, key: string): PDFRawStream | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFRawStream ? value : undefined;
}

/** The resolved elements of an array, or a single value as a list of one. */
export function getList(dict: PDFDict | undefined, key: string): (PDFObject | undefined)[] {
  const value = getValue(dict, key);
  if (value instanceof PDFArray) return value.asArray().map((_, index) => value.lookup(index));
  return value ? [value] : [];
}

export function deleteKeys(dict: PDFDict | undefined, keys: string[]): void {
  for (const key of keys) dict?.delete(PDFName.of(key));
}
