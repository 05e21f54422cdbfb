import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { JobProgress } from '@/domain/progress';
import { useTheme } from '@/hooks/useTheme';

export function ProgressCard({ progress: { stage, fraction, item } }: { progress: JobProgress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);
  const stageLabel = t(`progress.${stage}`);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={stageLabel}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.card}
    >
      <Row>
        <ActivityIndicator size="large" color={colors.primary} />
        <Column fill>
          <Text variant="title">{stageLabel}</Text>
          <Text variant="caption" color="secondaryText">
            {item && item.count > 1
              ? t(item.unit === 'page' ? 'common.pageOf' : 'common.fileOf', {
                  number: item.number,
                  total: item.count,
                })
              : t('progress.onThisPhone')}
          </Text>
        </Column>
        <Text variant="wordmark" color="primary">{`${percent}%`}</Text>
      </Row>
      <ProgressBar fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg, padding: 20 } });
