import type { Rect, Size } from '@/domain/geometry';
import { getInitialSignatureRect, transformSignatureRect } from '@/domain/stampPlacement';

/** A signature's position and size, independent of the page's size and of the drawing's shape. */
export interface SignatureAnchor {
  /** Fractions of the page's width and height. */
  centerX: number;
  centerY: number;
  /** The signature's longer side, as a fraction of the page's shorter side. */
  length: number;
}

export function getSignatureAnchor(rect: Rect, pageSize: Size): SignatureAnchor {
  return {
    centerX: (rect.x + rect.width / 2) / pageSize.width,
    centerY: (rect.y + rect.height / 2) / pageSize.height,
    length: Math.max(rect.width, rect.height) / Math.min(pageSize.width, pageSize.height),
  };
}

/** The result is on the page and has the shape of `imageSize`. No `anchor` gives the default. */
export function getSignatureRect(
  anchor: SignatureAnchor | undefined,
  pageSize: Size,
  imageSize: Size,
): Rect {
  if (!anchor) return getInitialSignatureRect(pageSize, imageSize);
  const lengthPt = anchor.length * Math.min(pageSize.width, pageSize.height);
  const gesture = {
    scale: lengthPt / Math.max(imageSize.width, imageSize.height),
    deltaX: anchor.centerX * pageSize.width,
    deltaY: anchor.centerY * pageSize.height,
  };
  const { width, height } = imageSize;
  const centeredOnOrigin = { x: -width / 2, y: -height / 2, width, height };
  return transformSignatureRect(centeredOnOrigin, gesture, pageSize);
}
