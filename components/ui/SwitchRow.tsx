import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;
const TOGGLE_DURATION_MS = 150;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: RADII.round, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.selected },
  thumb: { width: 22, height: 22, borderRadius: RADII.round, backgroundColor: colors.white },
}));
