import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { getTileOrigin, type GridLayout, type Point } from './gridLayout';

const MOVE_DURATION_MS = 180;
const DRAG_SCALE = 1.04;

interface TileFrameProps {
  index: number;
  layout: GridLayout;
  isHighlighted: boolean;
  /** While set, the tile follows it instead of resting at `index`. */
  dragOrigin?: SharedValue<Point>;
  children: ReactNode;
}

/** Positions one tile of the grid, and slides it when its `index` changes. */
export function TileFrame({ index, layout, isHighlighted, dragOrigin, children }: TileFrameProps) {
  const styles = useStyles();
  const { x, y } = getTileOrigin(index, layout);
  const origin = useSharedValue({ x, y });
  const isDragged = dragOrigin !== undefined;

  useEffect(() => {
    if (dragOrigin) return () => origin.set(dragOrigin.get());
    origin.set(withTiming({ x, y }, { duration: MOVE_DURATION_MS }));
    return undefined;
  }, [dragOrigin, origin, x, y]);

  const positionStyle = useAnimatedStyle(() => {
    const point = (dragOrigin ?? origin).get();
    const scale = isDragged ? DRAG_SCALE : 1;
    return { transform: [{ translateX: point.x }, { translateY: point.y }, { scale }] };
  });

  const size = { width: layout.tileWidth, height: layout.tileHeight };
  return (
    <Animated.View style={[styles.tile, size, isDragged && styles.dragged, positionStyle]}>
      {children}
      <View
        pointerEvents="none"
        style={[StyleSheet.absoluteFill, styles.border, isHighlighted && styles.highlighted]}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    position: 'absolute',
    borderRadius: RADII.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  dragged: { zIndex: 1 },
  border: { borderRadius: RADII.control, borderWidth: 1, borderColor: colors.border },
  highlighted: { borderWidth: 3, borderColor: colors.primary },
}));
