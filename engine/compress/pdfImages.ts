import { PDFArray, PDFBool, type PDFDocument, PDFRawStream, type PDFRef } from 'pdf-lib';

import { A4_SIZE_PT, fitInside, type Size } from '@/domain/geometry';

import { getName, getNumber, getStream, getValue } from '../document/dictValues';
import { findReachableEntries } from '../document/objectGraph';
import type { JobControl } from '../jobContext';
import { findImagePlacements } from './imagePlacements';
import { getReadingSize } from './readingSize';

export interface PdfImage {
  ref: PDFRef;
  stream: PDFRawStream;
  sizePx: Size;
  /** The largest size at which it is displayed, along its own axes. */
  displayedSizePt: Size;
  /** Empty for an image that only a pattern or an annotation draws. */
  pageIndexes: number[];
}

/** False where the pixels are a mask, or transparency depends on their exact values or count. */
function isReplaceable({ dict }: PDFRawStream): boolean {
  return (
    getValue(dict, 'ImageMask') !== PDFBool.True &&
    !(getValue(dict, 'Mask') instanceof PDFArray) &&
    !getNumber(dict, 'SMaskInData') &&
    !getValue(getStream(dict, 'SMask')?.dict, 'Matte')
  );
}

function findImages(pdf: PDFDocument): Map<PDFRawStream, PdfImage> {
  const images = new Map<PDFRawStream, PdfImage>();
  const masks: (PDFRawStream | undefined)[] = [];
  for (const [ref, stream] of findReachableEntries(pdf.context)) {
    if (!(stream instanceof PDFRawStream) || getName(stream.dict, 'Subtype') !== 'Image') continue;
    masks.push(getStream(stream.dict, 'SMask'), getStream(stream.dict, 'Mask'));
    const width = getNumber(stream.dict, 'Width') ?? 0;
    const height = getNumber(stream.dict, 'Height') ?? 0;
    if (width < 1 || height < 1 || !isReplaceable(stream)) continue;
    const sizePx = { width, height };
    const displayedSizePt = fitInside(sizePx, A4_SIZE_PT);
    images.set(stream, { ref, stream, sizePx, displayedSizePt, pageIndexes: [] });
  }
  for (const mask of masks) if (mask) images.delete(mask);
  return images;
}

function addPlacement(image: PdfImage, pageIndex: number, sizePt: Size): void {
  const previous = image.pageIndexes.length > 0 ? image.displayedSizePt : sizePt;
  image.displayedSizePt = {
    width: Math.max(previous.width, sizePt.width),
    height: Math.max(previous.height, sizePt.height),
  };
  if (image.pageIndexes.at(-1) !== pageIndex) image.pageIndexes.push(pageIndex);
}

/**
 * The images whose pixels may be replaced, of any bit depth and filter. One that no page's
 * content draws is taken to fill an A4 page.
 */
export async function listPdfImages(
  pdf: PDFDocument,
  pageSizes: Size[],
  control: JobControl,
): Promise<PdfImage[]> {
  const images = findImages(pdf);
  if (images.size === 0) return [];
  for (const [pageIndex, page] of pdf.getPages().entries()) {
    for (const { stream, sizePt } of findImagePlacements(page)) {
      const image = images.get(stream);
      if (image) addPlacement(image, pageIndex, getReadingSize(sizePt, pageSizes[pageIndex]));
    }
    await control.yieldControl();
  }
  return [...images.values()];
}
