import type { Rect, Size } from '@/domain/geometry';

/** Where a preview shows a page. */
export interface PageViewport {
  /** In points. */
  pageSize: Size;
  /** The page's rectangle in the preview, in dp. */
  frame: Rect;
  dpPerPt: number;
}

/** The style that lays a view over `rect`, which is in points of the page. */
export function getOverlayStyle(rect: Rect, { frame, dpPerPt }: PageViewport) {
  'worklet';
  return {
    position: 'absolute',
    left: frame.x + rect.x * dpPerPt,
    top: frame.y + rect.y * dpPerPt,
    width: rect.width * dpPerPt,
    height: rect.height * dpPerPt,
  } as const;
}
