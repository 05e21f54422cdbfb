import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { KitStatus } from '@/domain/kitStatus';
import { useTheme } from '@/hooks/useTheme';

const DIAMETER = 64;
const STROKE_WIDTH = 7;
const DURATION_MS = 600;

interface HalfArcProps {
  /** 0 for the right half of the ring, 1 for the left. */
  halfIndex: number;
  fraction: SharedValue<number>;
  color: string;
}

/** Half a ring that rotates into a window over one half of the circle. */
function HalfArc({ halfIndex, fraction, color }: HalfArcProps) {
  const rotation = useAnimatedStyle(() => {
    const halfFraction = Math.min(1, Math.max(0, fraction.get() * 2 - halfIndex));
    return { transform: [{ rotate: `${halfFraction * 180}deg` }] };
  });
  return (
    <View style={[styles.layer, { transform: [{ rotate: `${halfIndex * 180}deg` }] }]}>
      <View style={[styles.window, { left: DIAMETER / 2 }]}>
        <Animated.View style={[styles.layer, { left: -DIAMETER / 2 }, rotation]}>
          <View style={styles.window}>
            <View style={[styles.layer, styles.ring, { borderColor: color }]} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

/** Decorative: the text beside it gives the same count. */
export function ProgressRing({ status: { readyCount, slotStates } }: { status: KitStatus }) {
  const { colors } = useTheme();
  const targetFraction = readyCount / Math.max(1, slotStates.length);
  const fraction = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    fraction.set(withTiming(targetFraction, { duration: DURATION_MS, easing }));
  }, [fraction, targetFraction]);
  const color = targetFraction === 1 ? colors.success : colors.primary;
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.layer, styles.ring, { borderColor: colors.border }]} />
      {readyCount > 0 &&
        [0, 1].map((index) => (
          <HalfArc key={index} halfIndex={index} fraction={fraction} color={color} />
        ))}
      <Text variant={slotStates.length < 10 ? 'title' : 'tag'} maxFontSizeMultiplier={1.2}>
        {`${readyCount}/${slotStates.length}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', top: 0, left: 0, width: DIAMETER, height: DIAMETER },
  ring: { borderRadius: DIAMETER / 2, borderWidth: STROKE_WIDTH },
  window: { position: 'absolute', width: DIAMETER / 2, height: DIAMETER, overflow: 'hidden' },
});
