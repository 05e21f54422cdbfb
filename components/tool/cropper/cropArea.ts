import { useEffect, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Crop } from '@/domain/crop';
import { fitInside, type Rect, type Size } from '@/domain/geometry';

/** What the locked and the free crop area have in common. */
export interface CropAreaProps {
  imageUri: string;
  /** Before rotation. */
  imageSize: Size;
  crop: Crop;
  /** The part of the cropper that the frame may occupy, in dp. */
  bounds: Rect;
  onChange(rect: Rect): void;
  /** Drawn inside the frame. */
  children?: ReactNode;
}

/** `fitInside` in whole dp, so that no seam shows between the image, the outline and the shade. */
export function fitInsideRounded(content: Size, bounds: Rect): Rect {
  const { x, y, width, height } = fitInside(content, bounds);
  return { x: Math.round(x), y: Math.round(y), width: Math.ceil(width), height: Math.ceil(height) };
}

/** Follows `rect`, and holds the value of a gesture on the UI thread until `commitRect`. */
export function useLiveRect(rect: Rect, onChange: (rect: Rect) => void) {
  const liveRect = useSharedValue(rect);
  // By value, so that a render with an equal rectangle does not interrupt a gesture.
  const { x, y, width, height } = rect;
  useEffect(() => liveRect.set({ x, y, width, height }), [liveRect, x, y, width, height]);
  function commitRect() {
    'worklet';
    scheduleOnRN(onChange, liveRect.get());
  }
  return { liveRect, commitRect };
}
