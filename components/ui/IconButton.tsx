import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, OVERLAYS, RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** A translucent fill under a white glyph, for the header or for a picture. */
  overlay?: 'onGradient' | 'onPicture';
  disabled?: boolean;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  color,
  overlay,
  isBusy,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  const foreground = color ?? (overlay ? 'white' : 'secondaryText');
  return (
    <SpringPressable
      {...props}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, overlay && { backgroundColor: OVERLAYS[overlay] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={24} color={foreground} />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
