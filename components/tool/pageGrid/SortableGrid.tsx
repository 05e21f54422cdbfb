import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useScrollOffset,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Column } from '@/components/ui/Layout';
import { dismissSnackbar } from '@/components/ui/Snackbar';
import { SPACING } from '@/constants/theme';
import type { Size } from '@/domain/geometry';

import { getTileOrigin, isNearViewport, type GridLayout } from './gridLayout';
import { useGridDrag, type GridDrag } from './useGridDrag';

export interface GridTile<Item> {
  item: Item;
  index: number;
  layout: GridLayout;
  drag: GridDrag;
}

export interface GridContent {
  /** The index of the item that the grid opens at. */
  initialIndex?: number;
  /** Scrolls with the grid, above it. */
  header?: ReactNode;
  /** Scrolls with the grid, below it. */
  footer?: ReactNode;
}

interface SortableGridProps<Item> extends GridContent {
  items: Item[];
  getLayout(width: number): GridLayout;
  /** Returns a TileFrame, or a component that renders one, with the item's `key`. */
  renderTile(tile: GridTile<Item>): ReactNode;
  onMove(item: Item, toIndex: number): void;
}

/**
 * The body of a Screen with a footer and `isScrollable={false}`. Only the rows near the viewport
 * are mounted, so memory does not grow with the item count.
 */
export function SortableGrid<Item>(props: SortableGridProps<Item>) {
  const { items, getLayout, renderTile, onMove, initialIndex = 0, header, footer } = props;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const [viewport, setViewport] = useState<Size>();
  const [gridTop, setGridTop] = useState(0);
  const [firstVisibleRow, setFirstVisibleRow] = useState(0);
  const viewportHeight = viewport?.height ?? 0;
  const layout = getLayout(viewport ? viewport.width - 2 * SPACING.lg : 0);
  const drag = useGridDrag(
    layout,
    { scrollRef, scrollOffset, height: viewportHeight, gridTop },
    ({ fromIndex, toIndex }) => onMove(items[fromIndex], toIndex),
  );

  useAnimatedReaction(
    () => Math.floor((scrollOffset.get() - gridTop) / layout.rowHeight),
    (row, previousRow) => {
      if (row !== previousRow) scheduleOnRN(setFirstVisibleRow, row);
    },
  );

  const [hasSize, setHasSize] = useState(false);
  const scrollToInitialIndex = useEffectEvent(() => {
    const { y } = getTileOrigin(initialIndex, layout);
    if (y > 0) scrollRef.current?.scrollTo({ y: gridTop + y - SPACING.md, animated: false });
  });
  useEffect(() => {
    if (hasSize) scrollToInitialIndex();
  }, [hasSize]);

  // An Undo after the grid has closed would change items that a job has already read.
  useEffect(() => dismissSnackbar, []);

  const isMounted = (index: number) =>
    index === drag.move?.fromIndex ||
    isNearViewport(index, { firstVisibleRow, viewportHeight }, layout);
  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="sortable-grid"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      <Column
        gap="md"
        style={styles.header}
        onLayout={({ nativeEvent }) => setGridTop(nativeEvent.layout.height)}
      >
        {header}
      </Column>
      {viewport && (
        <View style={{ height: layout.height }} onLayout={() => setHasSize(true)}>
          {items.map(
            (item, index) => isMounted(index) && renderTile({ item, index, layout, drag }),
          )}
        </View>
      )}
      <Column gap="md" style={styles.footer}>
        {footer}
      </Column>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  header: { paddingVertical: SPACING.md },
  footer: { flexGrow: 1, paddingVertical: SPACING.md },
});
