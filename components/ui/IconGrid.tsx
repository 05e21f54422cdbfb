import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import type { MenuOption } from './dialogs';
import { IconTile } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface IconGridProps<Value> {
  options: MenuOption<Value>[];
  columnCount: number;
  iconSize: number;
  onSelect(value: Value): void;
}

/** Options as labelled icon squares. A subtitle becomes the accessibility hint. */
export function IconGrid<Value>({
  options,
  columnCount,
  iconSize,
  onSelect,
}: IconGridProps<Value>) {
  return (
    <View style={styles.grid}>
      {options.map(({ value, icon, accent, tone, title, subtitle }) => (
        <SpringPressable
          key={title}
          aria-label={title}
          accessibilityHint={subtitle}
          onPress={() => onSelect(value)}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <IconTile name={icon} accent={accent} tone={tone} size={iconSize} />
          <Text variant="tag" color={tone === 'error' ? 'error' : 'text'} centered>
            {title}
          </Text>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { alignItems: 'center', gap: 6, paddingHorizontal: 2, paddingVertical: SPACING.sm },
});
