import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of the parent. */
  fill?: boolean;
}

/** A horizontal run of vertically centred children. */
export function Row({ gap = 'md', fill, wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.row, { gap: SPACING[gap] }, fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

export function Column({ gap, fill, style, ...props }: LayoutProps) {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, fill && styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
