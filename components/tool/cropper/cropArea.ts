import { useEffect, type ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Crop } from '@/domain/crop';
import type { Rect, Size } from '@/domain/geometry';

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

/** Follows `rect`, and holds the value of a gesture on the UI thread until `commitRect`. */
export function useLiveRect(rect: Rect, onChange: (rect: Rect) => void) {
  const liveRect = useSharedValue(rect);
  useEffect(() => liveRect.set(rect), [liveRect, rect]);
  function commitRect() {
    'worklet';
    scheduleOnRN(onChange, liveRect.get());
  }
  return { liveRect, commitRect };
}
