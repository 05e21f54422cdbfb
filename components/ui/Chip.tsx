import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  /** `checkbox` for a chip that is on or off by itself. */
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export function Chip({ label, icon, isSelected, role = 'radio', onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <SpringPressable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? 'white' : 'primary'} />}
      <Text variant="row" color={isSelected ? 'white' : 'text'} style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

export function ChipGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 56,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: RADII.round,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
