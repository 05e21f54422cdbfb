import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '@/constants/theme';

import { registerTap } from './DoubleTapShield';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.45;

export const ROW_PRESSED_SCALE = 0.98;

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  onPress?(): void;
}

/** Reanimated skips the spring when the system asks for reduced motion. */
export function SpringPressable({
  pressedScale = 0.96,
  style,
  onPress,
  ...props
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      // Otherwise Android fades each layer separately, and a disabled button looks enabled.
      needsOffscreenAlphaCompositing={!!props.disabled}
      onPress={({ nativeEvent }) => registerTap(nativeEvent) && onPress?.()}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRINGS.press))}
      onPressOut={() => scale.set(withSpring(1, SPRINGS.press))}
      style={[style, props.disabled && { opacity: DISABLED_OPACITY }, animatedStyle]}
    />
  );
}
