import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function Pill({ label, tone = 'primary', icon, isLarge }: PillProps) {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.pill, isLarge && styles.large, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {icon && <Icon name={icon} size={isLarge ? 20 : 14} color={tone} />}
      <Text variant={isLarge ? 'label' : 'tag'} color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 28, paddingHorizontal: 10, borderRadius: RADII.round },
  large: { minHeight: 36, paddingHorizontal: SPACING.md },
});
