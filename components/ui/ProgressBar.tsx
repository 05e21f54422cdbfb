import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADII, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  tone?: Tone;
  durationMs?: number;
}

export function ProgressBar({ fraction, tone = 'primary', durationMs = 200 }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const shownFraction = useSharedValue(0);
  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: durationMs }));
  }, [durationMs, fraction, shownFraction]);
  const fillStyle = useAnimatedStyle(() => ({ width: `${shownFraction.get() * 100}%` }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 12,
    borderRadius: RADII.round,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.round },
}));
