import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeRule } from '@/components/tool/describeRule';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import type { PhotoRule } from '@/domain/photoRule';

export function RulePills({ rule }: { rule: PhotoRule }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="sm" style={styles.row}>
      {[...describeRule(t, rule), 'JPG'].map((label) => (
        <Pill key={label} label={label} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
