import type { Source } from './files';
import {
  addRotation,
  clamp,
  fitInside,
  rotateSize,
  type Rect,
  type Rotation,
  type Size,
} from './geometry';

/** `rect` is in fractions (0 to 1) of the image after `rotation`, and always lies inside it. */
export interface Crop {
  rotation: Rotation;
  rect: Rect;
}

/** The edges of a rectangle that one drag moves. */
export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

export const FULL_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };
export const FULL_CROP: Crop = { rotation: 0, rect: FULL_RECT };

/** Enough to frame a 3 cm signature in a photo of a whole A4 page. */
const MAX_ZOOM = 12;
const MIN_FREE_SIDE = 0.05;
/** A crop around content is this much larger than the content. */
const CONTENT_MARGIN_FACTOR = 1.15;

/** Pixels for an image, points for a PDF page. */
export function getSourcePageSize(source: Source, pageIndex: number): Size {
  const { width, height } = source.kind === 'pdf' ? source.pageSizes[pageIndex] : source;
  return { width, height };
}

/** The largest centred crop. Without `aspectRatio` it is the whole image. */
export function createCrop(imageSize: Size, aspectRatio?: number, rotation: Rotation = 0): Crop {
  if (aspectRatio === undefined) return { rotation, rect: FULL_RECT };
  const { width, height } = rotateSize(imageSize, rotation);
  const normalizedShape = { width: aspectRatio / width, height: 1 / height };
  return { rotation, rect: moveRect(fitInside(normalizedShape, FULL_RECT), 0, 0) };
}

/** A crop centred on `content`, which is in fractions of the image, and as close to it as fits. */
export function createCropAround(content: Rect, imageSize: Size, aspectRatio?: number): Crop {
  const largest = createCrop(imageSize, aspectRatio).rect;
  const [scaleX, scaleY] = [content.width / largest.width, content.height / largest.height].map(
    (scale) => clamp(scale * CONTENT_MARGIN_FACTOR, 1 / MAX_ZOOM, 1),
  );
  const isLocked = aspectRatio !== undefined;
  const width = largest.width * (isLocked ? Math.max(scaleX, scaleY) : scaleX);
  const height = largest.height * (isLocked ? Math.max(scaleX, scaleY) : scaleY);
  const deltaX = (content.width - width) / 2;
  const deltaY = (content.height - height) / 2;
  return { rotation: 0, rect: moveRect({ ...content, width, height }, deltaX, deltaY) };
}

/** Whether some crop of `aspectRatio` holds all of `content`. */
export function canCropHold(content: Rect, imageSize: Size, aspectRatio?: number): boolean {
  const { width, height } = createCrop(imageSize, aspectRatio).rect;
  return content.width <= width && content.height <= height;
}

/** Turns the image clockwise. A free crop keeps its content; a locked one cannot, so it resets. */
export function rotateCrop({ rotation, rect }: Crop, imageSize: Size, aspectRatio?: number): Crop {
  const nextRotation = addRotation(rotation, 90);
  if (aspectRatio !== undefined) return createCrop(imageSize, aspectRatio, nextRotation);
  return {
    rotation: nextRotation,
    rect: { x: 1 - rect.y - rect.height, y: rect.x, width: rect.height, height: rect.width },
  };
}

/** The crop in the units of `imageSize`, which is the size before rotation. */
export function getCropRegion({ rotation, rect }: Crop, imageSize: Size): Rect {
  const { width, height } = rotateSize(imageSize, rotation);
  return {
    x: rect.x * width,
    y: rect.y * height,
    width: rect.width * width,
    height: rect.height * height,
  };
}

export function moveRect(rect: Rect, deltaX: number, deltaY: number): Rect {
  'worklet';
  const width = Math.min(1, rect.width);
  const height = Math.min(1, rect.height);
  return {
    x: clamp(rect.x + deltaX, 0, 1 - width),
    y: clamp(rect.y + deltaY, 0, 1 - height),
    width,
    height,
  };
}

/**
 * Magnifies by `factor` and keeps the aspect ratio. The point at the fractions `focusX` and
 * `focusY` of `rect` stays fixed unless an edge of the image prevents it.
 */
export function zoomRect(rect: Rect, factor: number, focusX: number, focusY: number): Rect {
  'worklet';
  const longSide = Math.max(rect.width, rect.height);
  const scale = clamp(longSide / factor, 1 / MAX_ZOOM, 1) / longSide;
  const width = rect.width * scale;
  const height = rect.height * scale;
  return moveRect(
    { x: rect.x, y: rect.y, width, height },
    (rect.width - width) * focusX,
    (rect.height - height) * focusY,
  );
}

/** Moves one corner and keeps the opposite one. */
export function moveCorner(rect: Rect, corner: Corner, deltaX: number, deltaY: number): Rect {
  'worklet';
  let left = rect.x;
  let top = rect.y;
  let right = rect.x + rect.width;
  let bottom = rect.y + rect.height;
  if (corner.isLeft) left = clamp(left + deltaX, 0, Math.max(0, right - MIN_FREE_SIDE));
  else right = clamp(right + deltaX, left + MIN_FREE_SIDE, 1);
  if (corner.isTop) top = clamp(top + deltaY, 0, Math.max(0, bottom - MIN_FREE_SIDE));
  else bottom = clamp(bottom + deltaY, top + MIN_FREE_SIDE, 1);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
