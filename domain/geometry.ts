export interface Size {
  width: number;
  height: number;
}

/** A rectangle whose origin is its top-left corner; y grows downward. */
export interface Rect extends Size {
  x: number;
  y: number;
}

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export const POINTS_PER_INCH = 72;
export const MM_PER_INCH = 25.4;
export const A4_SIZE_PT: Size = { width: convertMmToPt(210), height: convertMmToPt(297) };

export function convertMmToPt(lengthMm: number): number {
  return (lengthMm / MM_PER_INCH) * POINTS_PER_INCH;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function addRotation(rotation: Rotation, delta: Rotation): Rotation {
  return ((rotation + delta) % 360) as Rotation;
}

export function rotateSize(size: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** The largest rectangle with the aspect ratio of `content`, centred in `bounds`. */
export function fitInside(content: Size, bounds: Size & Partial<Rect>): Rect {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: (bounds.x ?? 0) + (bounds.width - width) / 2,
    y: (bounds.y ?? 0) + (bounds.height - height) / 2,
    width,
    height,
  };
}
