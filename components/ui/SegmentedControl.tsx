import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import type { ChoiceGroupProps } from './Chip';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const TRACK_PADDING = 3;

export function SegmentedControl<Value>(
  props: ChoiceGroupProps<Value> & { style?: StyleProp<ViewStyle> },
) {
  const { label, choices, value, onChange, style } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <SpringPressable
            key={String(choice.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="row" color={isSelected ? 'white' : 'secondaryText'} centered>
              {choice.label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    minHeight: 42,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - 2,
  },
  selected: { backgroundColor: colors.selected },
}));
