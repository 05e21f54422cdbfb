import { POINTS_PER_INCH, type Size } from '@/domain/geometry';

/** The height of US Legal paper. */
const MAX_PAPER_SIDE_PT = 14 * POINTS_PER_INCH;

/**
 * Converts lengths on a page to lengths as they are read. Many apps write a photo as a page of
 * one point per pixel, a metre high, on which even 72 DPI is the full resolution.
 */
export function getReadingSize(sizePt: Size, pageSizePt: Size): Size {
  const scale = Math.min(1, MAX_PAPER_SIDE_PT / Math.max(pageSizePt.width, pageSizePt.height));
  return { width: sizePt.width * scale, height: sizePt.height * scale };
}
