import { PDFName, PDFNumber, type PDFDict, type PDFDocument, type PDFRef } from 'pdf-lib';

import { getDict, getValue } from '../../document/dictValues';
import type { DestinationResolver, LinkTarget } from './destinations';
import type { DocumentPart } from './documentPart';

export interface Bookmark {
  dict: PDFDict;
  target: LinkTarget;
  children: Bookmark[];
}

interface OutputBookmark {
  dict: PDFDict;
  isOpen: boolean;
  children: OutputBookmark[];
}

const COPIED_KEYS = ['Title', 'Dest', 'A', 'C', 'F'].map(PDFName.of);

export function readBookmarks(
  parent: PDFDict | undefined,
  destinations: DestinationResolver,
  visitedItems = new Set<PDFDict>(),
): Bookmark[] {
  const bookmarks: Bookmark[] = [];
  let dict = getDict(parent, 'First');
  while (dict && !visitedItems.has(dict)) {
    visitedItems.add(dict);
    const target = destinations.resolveLink(dict);
    bookmarks.push({ dict, target, children: readBookmarks(dict, destinations, visitedItems) });
    dict = getDict(dict, 'Next');
  }
  return bookmarks;
}

/** Writes the bookmarks of each part in turn (ISO 32000-1, 12.3.3). */
export function writeBookmarks(output: PDFDocument, parts: DocumentPart[]): void {
  const bookmarks = parts.flatMap((part) => copyBookmarks(part.source.bookmarks, part, output));
  if (bookmarks.length === 0) return;
  const root = {
    dict: output.context.obj({ Type: 'Outlines' }),
    isOpen: true,
    children: bookmarks,
  };
  const rootRef = output.context.register(root.dict);
  linkChildren(root, rootRef);
  output.catalog.set(PDFName.of('Outlines'), rootRef);
}

/** A bookmark of a page that was left out is replaced by those of its children that remain. */
function copyBookmarks(
  bookmarks: Bookmark[],
  part: DocumentPart,
  output: PDFDocument,
): OutputBookmark[] {
  return bookmarks.flatMap((bookmark) => {
    const children = copyBookmarks(bookmark.children, part, output);
    const isEmptyHeading =
      !bookmark.target && bookmark.children.length > 0 && children.length === 0;
    if (isEmptyHeading || !part.hasTarget(bookmark.target)) return children;

    const dict = output.context.obj({});
    part.copyMissingEntries(bookmark.dict, dict, COPIED_KEYS);
    const count = getValue(bookmark.dict, 'Count');
    return [{ dict, isOpen: count instanceof PDFNumber && count.asNumber() > 0, children }];
  });
}

/** Returns the number of descendants that are visible below `parent`. */
function linkChildren({ dict, isOpen, children }: OutputBookmark, parentRef: PDFRef): number {
  if (children.length === 0) return 0;
  const refs = children.map((child) => dict.context.register(child.dict));
  let descendantCount = children.length;
  children.forEach((child, index) => {
    child.dict.set(PDFName.Parent, parentRef);
    if (index > 0) child.dict.set(PDFName.of('Prev'), refs[index - 1]);
    if (index + 1 < refs.length) child.dict.set(PDFName.of('Next'), refs[index + 1]);
    descendantCount += linkChildren(child, refs[index]);
  });
  dict.set(PDFName.of('First'), refs[0]);
  dict.set(PDFName.of('Last'), refs[refs.length - 1]);
  dict.set(PDFName.of('Count'), PDFNumber.of(isOpen ? descendantCount : -descendantCount));
  return isOpen ? descendantCount : 0;
}
