import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, OVERLAYS, RADII, type ColorName } from '@/constants/theme';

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
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, color, overlay, style, ...props }: IconButtonProps) {
  return (
    <SpringPressable
      {...props}
      aria-label={label}
      style={[styles.button, overlay && { backgroundColor: OVERLAYS[overlay] }, style]}
    >
      <Icon name={icon} size={24} color={color ?? (overlay ? 'white' : 'secondaryText')} />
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
