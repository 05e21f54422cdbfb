import type { Source } from './files';
import { A4_SIZE_PT, fitInside, rotateSize, type Rect, type Rotation, type Size } from './geometry';

/** One page of a document being put together. An image is its own page, with `pageIndex` 0. */
export interface SourcePage {
  source: Source;
  pageIndex: number;
  /** Added to the orientation that the source displays in. */
  rotation: Rotation;
}

export const IMAGE_PAGE_SIZES = ['a4', 'fitted'] as const;
export type ImagePageSize = (typeof IMAGE_PAGE_SIZES)[number];

/** The pages of `source` at `pageIndexes`, or all of them. */
export function listSourcePages(source: Source, pageIndexes?: number[]): SourcePage[] {
  const allIndexes = source.kind === 'pdf' ? source.pageSizes.map((_, index) => index) : [0];
  return (pageIndexes ?? allIndexes).map((pageIndex) => ({ source, pageIndex, rotation: 0 }));
}

/**
 * The page for an image, in points. An A4 page takes the image's orientation. A fitted page has
 * the image's aspect ratio within A4, so that it matches the other pages in a viewer.
 */
export function getImagePageLayout(
  imageSize: Size,
  pageSize: ImagePageSize,
): { size: Size; rect: Rect } {
  const a4Size = rotateSize(A4_SIZE_PT, imageSize.width > imageSize.height ? 90 : 0);
  const rect = fitInside(imageSize, a4Size);
  if (pageSize === 'a4') return { size: a4Size, rect };
  const size = { width: rect.width, height: rect.height };
  return { size, rect: { x: 0, y: 0, ...size } };
}

/** Each source of `pages` once. */
export function listPageSources(pages: SourcePage[]): Source[] {
  return [...new Map(pages.map(({ source }) => [source.id, source])).values()];
}
