import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeContent, summarizeSource } from '@/components/files/describeFile';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { BYTES_PER_KB, getFitStatus, isOverLimit, type SizeLimit } from '@/domain/compressGoal';
import type { ResultFile, Source } from '@/domain/files';
import { formatLimit, formatSize } from '@/domain/formatSize';
import { createThemedStyles } from '@/hooks/useTheme';

/** Where the limit mark stands on the bar. The rest of the bar shows an excess. */
const LIMIT_MARK_FRACTION = 0.75;
const FILL_DURATION_MS = 600;

export function FitPill({
  sizeBytes,
  limit,
  isLarge,
}: {
  sizeBytes: number;
  limit?: SizeLimit;
  isLarge?: boolean;
}) {
  const { t } = useTranslation();
  if (!limit)
    return <Pill isLarge={isLarge} tone="success" icon="check-circle" label={t('result.ready')} />;
  const fit = getFitStatus(sizeBytes, limit.maxKB);
  return fit.status === 'fits' ? (
    <Pill isLarge={isLarge} tone="success" icon="check-circle" label={t('result.fits')} />
  ) : (
    <Pill
      isLarge={isLarge}
      tone="warning"
      icon="alert-circle"
      label={t('result.overBy', { excessKB: fit.overByKB })}
    />
  );
}

function LimitBar({ sizeBytes, limit }: { sizeBytes: number; limit: SizeLimit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOver = isOverLimit(sizeBytes, limit);
  const fraction = Math.min(1, (sizeBytes / (limit.maxKB * BYTES_PER_KB)) * LIMIT_MARK_FRACTION);
  const maximum = formatLimit(limit.maxKB);
  return (
    <Column gap="sm">
      <View>
        <ProgressBar
          fraction={fraction}
          tone={isOver ? 'warning' : 'success'}
          durationMs={FILL_DURATION_MS}
        />
        <View style={styles.mark} />
      </View>
      <Text variant="tag" centered style={styles.markLabel}>
        {limit.minKB
          ? t('result.range', { minimum: formatLimit(limit.minKB), maximum })
          : t('result.limit', { maximum })}
      </Text>
    </Column>
  );
}

function describeChange(t: TFunction, result: ResultFile, original: Source): string[] {
  const savedPercent = Math.floor((1 - result.sizeBytes / original.sizeBytes) * 100);
  const contentBefore = describeContent(t, summarizeSource(original));
  const contentAfter = describeContent(t, result);
  const sizeChange = [t('result.was', { size: formatSize(original.sizeBytes) })];
  if (savedPercent > 0) sizeChange.push(t('result.smallerBy', { percent: savedPercent }));
  return contentBefore === contentAfter
    ? [[...sizeChange, contentAfter].join(' · ')]
    : [
        sizeChange.join(' · '),
        t('result.pixelChange', { before: contentBefore, after: contentAfter }),
      ];
}

interface SizeMeterProps {
  result: ResultFile;
  original?: Source;
  limit?: SizeLimit;
}

export function SizeMeter({ result, original, limit }: SizeMeterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = original ? describeChange(t, result, original) : [describeContent(t, result)];
  return (
    <Card aria-live="polite">
      <Column>
        <Row wrap gap="xs" style={styles.summary}>
          <Text variant="meter">{formatSize(result.sizeBytes, limit?.maxKB)}</Text>
          <FitPill isLarge sizeBytes={result.sizeBytes} limit={limit} />
        </Row>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="secondaryText">
            {line}
          </Text>
        ))}
      </Column>
      {limit && <LimitBar sizeBytes={result.sizeBytes} limit={limit} />}
      {!limit && original && (
        <ProgressBar
          fraction={Math.min(1, result.sizeBytes / original.sizeBytes)}
          tone="success"
          durationMs={FILL_DURATION_MS}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { justifyContent: 'space-between' },
  mark: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    left: `${LIMIT_MARK_FRACTION * 100}%`,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  markLabel: { alignSelf: 'flex-end', width: `${(1 - LIMIT_MARK_FRACTION) * 200}%` },
}));
