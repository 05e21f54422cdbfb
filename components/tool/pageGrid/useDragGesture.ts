import { usePanGesture } from 'react-native-gesture-handler';

import type { GridDrag } from './useGridDrag';

/** The pan that drags the tile at `index`. */
export function useDragGesture(
  { startDrag, updateDrag, endDrag }: GridDrag,
  index: number,
  activation: { activateAfterLongPress?: number; minDistance?: number },
) {
  return usePanGesture({
    activateAfterLongPress: activation.activateAfterLongPress,
    minDistance: activation.minDistance,
    maxPointers: 1,
    onActivate: () => {
      'worklet';
      startDrag(index);
    },
    onUpdate: (event) => {
      'worklet';
      updateDrag(index, event.translationX, event.translationY);
    },
    onDeactivate: (event) => {
      'worklet';
      endDrag(index, event.canceled);
    },
  });
}
