import { addRotation } from './geometry';
import type { SourcePage } from './sourcePages';

/** Identifies a page in a list, whatever its position and rotation. */
export function getPageKey({ source, pageIndex }: SourcePage): string {
  return `${source.id}:${pageIndex}`;
}

export function removePage(pages: SourcePage[], page: SourcePage): SourcePage[] {
  return pages.filter((other) => getPageKey(other) !== getPageKey(page));
}

/** Inserts `page` at `index`, or moves it there if `pages` already holds it. */
export function insertPage(pages: SourcePage[], page: SourcePage, index: number): SourcePage[] {
  const others = removePage(pages, page);
  return [...others.slice(0, index), page, ...others.slice(index)];
}

export function replacePage(pages: SourcePage[], page: SourcePage, replacement: SourcePage) {
  return pages.map((other) => (getPageKey(other) === getPageKey(page) ? replacement : other));
}

export function rotatePageClockwise(pages: SourcePage[], page: SourcePage): SourcePage[] {
  return pages.map((other) =>
    getPageKey(other) === getPageKey(page)
      ? { ...other, rotation: addRotation(other.rotation, 90) }
      : other,
  );
}
