import { PDFArray, PDFName, PDFNumber, type PDFPageLeaf } from 'pdf-lib';

import { rotateSize, type Rotation, type Size } from '@/domain/geometry';

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** What viewers assume for a page without a valid MediaBox. */
const LETTER_BOX: Box = { left: 0, bottom: 0, right: 612, top: 792 };

function getInheritedEntry(page: PDFPageLeaf, key: PDFName) {
  return page.context.lookup(page.getInheritableAttribute(key));
}

export function getPageRotation(page: PDFPageLeaf): Rotation {
  const value = getInheritedEntry(page, PDFName.Rotate);
  const quarterTurns = value instanceof PDFNumber ? Math.trunc(value.asNumber() / 90) % 4 : 0;
  return (((quarterTurns + 4) % 4) * 90) as Rotation;
}

/**
 * The page as a viewer shows it: its size, and the matrix that maps display space (origin at the
 * displayed bottom-left corner, y upward) to the page's user space.
 */
export function getDisplaySpace(page: PDFPageLeaf): { size: Size; matrix: Matrix } {
  const { left, bottom, right, top } = getVisibleBox(page);
  const rotation = getPageRotation(page);
  const matrices: Record<Rotation, Matrix> = {
    0: [1, 0, 0, 1, left, bottom],
    90: [0, 1, -1, 0, right, bottom],
    180: [-1, 0, 0, -1, right, top],
    270: [0, -1, 1, 0, left, top],
  };
  const size = rotateSize({ width: right - left, height: top - bottom }, rotation);
  return { size, matrix: matrices[rotation] };
}

/** The CropBox, clipped to the MediaBox (ISO 32000-1, 14.11.2). */
function getVisibleBox(page: PDFPageLeaf): Box {
  const media = readBox(page, PDFName.MediaBox) ?? LETTER_BOX;
  const crop = readBox(page, PDFName.CropBox) ?? media;
  const visible = {
    left: Math.max(media.left, crop.left),
    bottom: Math.max(media.bottom, crop.bottom),
    right: Math.min(media.right, crop.right),
    top: Math.min(media.top, crop.top),
  };
  return hasArea(visible) ? visible : media;
}

/** A box may be given by any two opposite corners. */
function readBox(page: PDFPageLeaf, key: PDFName): Box | undefined {
  const array = getInheritedEntry(page, key);
  if (!(array instanceof PDFArray)) return undefined;
  const [x1, y1, x2, y2] = [0, 1, 2, 3].map((index) => {
    const value = array.lookup(index);
    return value instanceof PDFNumber ? value.asNumber() : NaN;
  });
  const box = {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
  return hasArea(box) ? box : undefined;
}

function hasArea(box: Box): boolean {
  return box.right > box.left && box.top > box.bottom;
}
