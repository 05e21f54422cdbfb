import { clamp, type Rect, type Size } from './geometry';

/** Rounds `crop` to whole pixels inside `imageSize`, at least 1 x 1. */
export function clampCrop(crop: Rect, imageSize: Size): Rect {
  const x = clamp(Math.round(crop.x), 0, imageSize.width - 1);
  const y = clamp(Math.round(crop.y), 0, imageSize.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(crop.x + crop.width) - x, 1, imageSize.width - x),
    height: clamp(Math.round(crop.y + crop.height) - y, 1, imageSize.height - y),
  };
}

/**
 * Returns the sizes that lead from `start` to `target`, rounded to whole pixels. No step reduces a
 * side by more than half, because a larger bilinear step skips pixels and breaks thin strokes.
 */
export function getResizeSteps(start: Size, target: Size): Size[] {
  const width = Math.max(1, Math.round(target.width));
  const height = Math.max(1, Math.round(target.height));
  const steps: Size[] = [];
  let size = start;
  while (size.width !== width || size.height !== height) {
    size = {
      width: Math.max(width, Math.ceil(size.width / 2)),
      height: Math.max(height, Math.ceil(size.height / 2)),
    };
    steps.push(size);
  }
  return steps;
}
