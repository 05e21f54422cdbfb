import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';

import { THEMES, type Theme, type ThemeColors } from '@/constants/theme';
import { useSettingsStore } from '@/stores/settings';

export function useTheme(): Theme {
  const preference = useSettingsStore((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? THEMES.dark : THEMES.light;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<T extends Record<string, ViewStyle | TextStyle>>(
  getStyles: (colors: ThemeColors) => T,
): () => T {
  const lightStyles = StyleSheet.create(getStyles(THEMES.light.colors));
  const darkStyles = StyleSheet.create(getStyles(THEMES.dark.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
