import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A tinted banner. Without it the notice is a line of secondary text. */
  tone?: Tone;
  icon?: IconName;
}

export function Notice({ message, title, tone, icon }: NoticeProps) {
  const { colors } = useTheme();
  const color = tone ?? 'secondaryText';
  return (
    <Row
      gap="sm"
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={tone ? [styles.banner, { backgroundColor: colors[`${tone}Tint`] }] : styles.plain}
    >
      <Icon name={icon ?? TONE_ICONS[tone ?? 'primary']} size={tone ? 22 : 18} color={color} />
      <Column fill>
        {title && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone ? 'text' : 'secondaryText'}>
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADII.button },
  plain: { alignItems: 'flex-start', paddingHorizontal: SPACING.xs },
});
