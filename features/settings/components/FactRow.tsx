import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { SPACING, type Tone } from '@/constants/theme';

interface FactRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function FactRow({ icon, tone, title, message }: FactRowProps) {
  return (
    <Row style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Column fill>
        <Text variant="label">{title}</Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.md },
});
