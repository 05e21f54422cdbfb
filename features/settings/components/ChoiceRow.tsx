import { StyleSheet } from 'react-native';

import type { ChoiceGroupProps } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

export function ChoiceRow<Value>({ icon, ...props }: ChoiceGroupProps<Value> & { icon: IconName }) {
  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Icon name={icon} color="primary" />
        <Text variant="row">{props.label}</Text>
      </Row>
      <SegmentedControl {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
