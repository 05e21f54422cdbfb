import { clamp, fitInside, type Rect, type Size } from './geometry';

// Rectangles are in points of the displayed page. A preview scales them to its own size.

export interface WatermarkStyle {
  /** 0 to 1, where 1 is the largest size that fits on the page at this angle. */
  scale: number;
  /** 0 to 1. */
  opacity: number;
  /** Clockwise, like the `rotate` transform of a view. */
  angleDegrees: number;
}

export const DEFAULT_WATERMARK_STYLE: WatermarkStyle = {
  scale: 0.8,
  opacity: 0.3,
  angleDegrees: -45,
};

const WATERMARK_MAX_PAGE_FRACTION = 0.94;

/** The part of the page that a new signature is fitted into: the lower right. */
const SIGNATURE_AREA_FRACTIONS: Rect = { x: 0.6, y: 0.76, width: 0.3, height: 0.12 };
const SIGNATURE_MIN_WIDTH_FRACTION = 0.05;

/** The watermark's rectangle, centred on the page, before its rotation about that centre. */
export function getWatermarkRect(
  pageSize: Size,
  imageSize: Size,
  { scale, angleDegrees }: Pick<WatermarkStyle, 'scale' | 'angleDegrees'>,
): Rect {
  const angle = (angleDegrees * Math.PI) / 180;
  const cosine = Math.abs(Math.cos(angle));
  const sine = Math.abs(Math.sin(angle));
  const fitScale = Math.min(
    pageSize.width / (imageSize.width * cosine + imageSize.height * sine),
    pageSize.height / (imageSize.width * sine + imageSize.height * cosine),
  );
  const pointsPerPixel = fitScale * WATERMARK_MAX_PAGE_FRACTION * scale;
  const width = imageSize.width * pointsPerPixel;
  const height = imageSize.height * pointsPerPixel;
  return { x: (pageSize.width - width) / 2, y: (pageSize.height - height) / 2, width, height };
}

export function getInitialSignatureRect(pageSize: Size, imageSize: Size): Rect {
  return fitInside(imageSize, {
    x: SIGNATURE_AREA_FRACTIONS.x * pageSize.width,
    y: SIGNATURE_AREA_FRACTIONS.y * pageSize.height,
    width: SIGNATURE_AREA_FRACTIONS.width * pageSize.width,
    height: SIGNATURE_AREA_FRACTIONS.height * pageSize.height,
  });
}

/** Scales `rect` about its centre and moves it. The result keeps its shape and is on the page. */
export function transformSignatureRect(
  rect: Rect,
  gesture: { scale: number; deltaX: number; deltaY: number },
  pageSize: Size,
): Rect {
  'worklet';
  const scale = clamp(
    gesture.scale,
    (pageSize.width * SIGNATURE_MIN_WIDTH_FRACTION) / rect.width,
    Math.min(pageSize.width / rect.width, pageSize.height / rect.height),
  );
  const width = rect.width * scale;
  const height = rect.height * scale;
  return {
    x: clamp(rect.x + (rect.width - width) / 2 + gesture.deltaX, 0, pageSize.width - width),
    y: clamp(rect.y + (rect.height - height) / 2 + gesture.deltaY, 0, pageSize.height - height),
    width,
    height,
  };
}
