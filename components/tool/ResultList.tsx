import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { describeFile } from '@/components/files/describeFile';
import { PageThumbnail } from '@/components/files/Thumbnail';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { isOverLimit, type SizeLimit } from '@/domain/compressGoal';
import { sumSizeBytes } from '@/domain/files';
import { formatSize } from '@/domain/formatSize';

import { showFullScreenPreview } from './showFullScreenPreview';
import { FitPill } from './SizeMeter';
import type { ResultActions } from './useResultActions';

interface ResultListProps {
  actions: ResultActions;
  limit?: SizeLimit;
  /** Shown between the summary and the rows. */
  children: ReactElement;
}

/** The results of a job that wrote several files. */
export function ResultList({ actions, limit, children }: ResultListProps) {
  const { t } = useTranslation();
  const { results } = actions;
  const totalBytes = sumSizeBytes(results);
  const largestBytes = Math.max(...results.map((result) => result.sizeBytes));
  return (
    <FlatList
      data={results}
      keyExtractor={(result) => result.uri}
      windowSize={3}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <Card>
            <Row wrap>
              <Column style={styles.summary}>
                <Text variant="wordmark">{t('common.fileCount', { count: results.length })}</Text>
                <Text variant="caption" color="secondaryText">
                  {t('result.totalSize', { size: formatSize(totalBytes) })}
                </Text>
              </Column>
              <FitPill isLarge sizeBytes={largestBytes} limit={limit} />
            </Row>
          </Card>
          {children}
        </Column>
      }
      renderItem={({ item: result }) => (
        <ListRow
          isFileName
          title={result.name}
          subtitle={describeFile(t, result)}
          leading={<PageThumbnail file={result} />}
          accessory={
            limit &&
            isOverLimit(result.sizeBytes, limit) && (
              <FitPill sizeBytes={result.sizeBytes} limit={limit} />
            )
          }
          trailing={
            !actions.isInLibrary(result) && (
              <IconButton
                icon="pencil-outline"
                label={t('common.rename')}
                onPress={() => actions.rename(result)}
              />
            )
          }
          onPress={() => showFullScreenPreview({ result })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  header: { marginBottom: SPACING.sm },
  summary: { flexGrow: 1 },
});
