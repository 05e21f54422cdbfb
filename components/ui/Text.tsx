import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { getFontStyle, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export const MAX_FONT_SCALE = 1.6;
/** For text in a box that cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
/** Headings do not scroll, and at full scale would leave no room for a field above the keyboard. */
const HEADING = { minFontSize: 20, maxFontScale: 1.2 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const fontStyle = getFontStyle(variant, Children.toArray(props.children).join(''));
  return (
    <NativeText
      maxFontSizeMultiplier={
        fontStyle.fontSize >= HEADING.minFontSize ? HEADING.maxFontScale : MAX_FONT_SCALE
      }
      {...props}
      style={[fontStyle, { color: colors[color] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
