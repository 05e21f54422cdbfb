import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { BUTTON_GRADIENT, MIN_TOUCH_SIZE, RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from './Text';

const VARIANTS = {
  primary: { foreground: 'white', background: 'selected' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'error', background: 'errorTint' },
  text: { foreground: 'primary', background: undefined },
} satisfies Record<string, { foreground: ColorName; background?: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Takes the free width of a Row. */
  fill?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, trailingIcon, disabled, isBusy, fill } = props;
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const isPrimary = variant === 'primary';
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.text,
        isPrimary && styles.primary,
        fill && styles.fill,
      ]}
    >
      {isPrimary && <Gradient colors={BUTTON_GRADIENT} style={StyleSheet.absoluteFill} />}
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isPrimary ? 'title' : 'label'}
        color={foreground}
        centered
        maxFontSizeMultiplier={fill ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={foreground} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  primary: { minHeight: 52 },
  text: { paddingHorizontal: SPACING.xs },
  fill: { flex: 1, alignSelf: 'stretch' },
  label: { flexShrink: 1 },
});
