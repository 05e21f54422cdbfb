import { useEffect, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/domain/geometry';

import { findNearestIndex, getTileOrigin, type GridLayout, type TileMove } from './gridLayout';

/** The scroll speed, in dp per ms, when a dragged tile is wholly outside the viewport. */
const MAX_SCROLL_SPEED = 2.5;

export interface GridViewport {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  height: number;
  /** The offset of the first row in the scrolled content. */
  gridTop: number;
}

export type GridDrag = ReturnType<typeof useGridDrag>;

/** Follows one dragged tile on the UI thread, and scrolls while it crosses the viewport's edge. */
export function useGridDrag(
  layout: GridLayout,
  { scrollRef, scrollOffset, height, gridTop }: GridViewport,
  onDrop: (move: TileMove) => void,
) {
  const [move, setMove] = useState<TileMove>();
  const active = useSharedValue<(TileMove & { startOffset: number }) | undefined>(undefined);
  const translation = useSharedValue({ x: 0, y: 0 });
  /** The origin of the dragged tile in the grid. */
  const origin = useSharedValue({ x: 0, y: 0 });

  function followFinger() {
    'worklet';
    const drag = active.get();
    if (!drag) return;
    const start = getTileOrigin(drag.fromIndex, layout);
    const { x, y } = translation.get();
    const point = { x: start.x + x, y: start.y + y + scrollOffset.get() - drag.startOffset };
    origin.set(point);
    const toIndex = findNearestIndex(point, layout);
    if (toIndex === drag.toIndex) return;
    active.set({ ...drag, toIndex });
    scheduleOnRN(setMove, { fromIndex: drag.fromIndex, toIndex });
  }

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    if (!active.get()) return;
    followFinger();
    const visibleTop = scrollOffset.get() - gridTop;
    const top = origin.get().y - visibleTop;
    const isMovingDown = translation.get().y > 0;
    const overflow = isMovingDown
      ? Math.max(0, top + layout.tileHeight - height)
      : Math.min(0, top);
    const hasRowsLeft = isMovingDown ? visibleTop + height < layout.height : visibleTop > 0;
    if (overflow === 0 || !hasRowsLeft) return;
    const speed = clamp(overflow / layout.tileHeight, -1, 1) * MAX_SCROLL_SPEED;
    scrollTo(scrollRef, 0, scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0), false);
  }, false);

  const isDragging = move !== undefined;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  function finishMove(finishedMove: TileMove, isCancelled: boolean) {
    setMove(undefined);
    if (!isCancelled) onDrop(finishedMove);
  }

  return {
    move,
    origin,
    /** Ignored while another tile is being dragged, as are that gesture's later calls. */
    startDrag(index: number) {
      'worklet';
      if (active.get()) return;
      const startMove = { fromIndex: index, toIndex: index };
      active.set({ ...startMove, startOffset: scrollOffset.get() });
      translation.set({ x: 0, y: 0 });
      followFinger();
      scheduleOnRN(setMove, startMove);
    },
    updateDrag(index: number, x: number, y: number) {
      'worklet';
      if (active.get()?.fromIndex !== index) return;
      translation.set({ x, y });
      followFinger();
    },
    endDrag(index: number, isCancelled: boolean) {
      'worklet';
      const drag = active.get();
      if (drag?.fromIndex !== index) return;
      active.set(undefined);
      scheduleOnRN(finishMove, { fromIndex: index, toIndex: drag.toIndex }, isCancelled);
    },
  };
}
