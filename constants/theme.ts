const LIGHT_COLORS = {
  primary: '#4F46E5',
  primaryTint: '#EEF2FF',
  background: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  text: '#0F172A',
  secondaryText: '#5B6B82',
  border: '#E2E8F0',
  track: '#CBD5E1',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  inverse: '#0F172A',
  inverseText: '#F1F5F9',
  inversePrimary: '#A5B4FC',
  selected: '#4F46E5',
  white: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  primary: '#A5B4FC',
  primaryTint: '#1E1B4B',
  background: '#000000',
  card: '#121212',
  inset: '#1C1C1E',
  text: '#F1F5F9',
  secondaryText: '#94A3B8',
  border: '#262626',
  track: '#3F3F46',
  success: '#34D399',
  successTint: '#052E22',
  warning: '#FBBF24',
  warningTint: '#33230A',
  error: '#F87171',
  errorTint: '#3B1212',
  inverse: '#F1F5F9',
  inverseText: '#0F172A',
  inversePrimary: '#4F46E5',
  selected: '#4F46E5',
  white: '#FFFFFF',
};

export const THEMES = {
  light: { isDark: false, colors: LIGHT_COLORS },
  dark: { isDark: true, colors: DARK_COLORS },
};

export type Theme = typeof THEMES.light;

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error';

export const BRAND_GRADIENT = ['#4F46E5', '#7C3AED', '#DB2777'] as const;
export const BUTTON_GRADIENT = [BRAND_GRADIENT[0], BRAND_GRADIENT[1]] as const;

/** Solid fills behind a white glyph; the same in both themes. */
export const ACCENTS = {
  indigo: '#4F46E5',
  violet: '#7C3AED',
  pink: '#DB2777',
  cyan: '#0E7490',
  green: '#047857',
  red: '#DC2626',
  blue: '#2563EB',
  amber: '#B45309',
  orange: '#C2410C',
};

/** Translucent fills over gradients and pictures; the same in both themes. */
export const OVERLAYS = {
  scrim: 'rgba(0, 0, 0, 0.5)',
  onGradient: 'rgba(255, 255, 255, 0.15)',
  onPicture: 'rgba(15, 23, 42, 0.78)',
  viewer: '#000000',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { control: 12, button: 14, card: 16, header: 18, sheet: 24, round: 999 };
export const MIN_TOUCH_SIZE = 48;
export const DOCK = { height: 60, margin: 16 };

export const SPRINGS = {
  press: { damping: 18, stiffness: 320, mass: 0.6 },
  dock: { damping: 20, stiffness: 210, mass: 0.85 },
};
export const SCREEN_TRANSITION_MS = 260;
