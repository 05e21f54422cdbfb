import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen, useBottomClearance } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { TRASH_RETENTION_DAYS } from '@/domain/trash';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { DeletedFileCard } from '../components/DeletedFileCard';
import { useTrash } from '../hooks/useTrash';

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paddingBottom = useBottomClearance() + SPACING.lg;
  const { deletedFiles, restore, purge } = useTrash();
  const hasFiles = deletedFiles.length > 0;
  const retention = t('library.trash.retention', { days: TRASH_RETENTION_DAYS });
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('library.trash.title')}
          subtitle={t('common.fileCount', { count: deletedFiles.length })}
          actions={
            hasFiles && (
              <IconButton
                icon="delete-sweep-outline"
                label={t('library.trash.purgeAll')}
                overlay="onGradient"
                onPress={() => purge(deletedFiles.map(({ record }) => record))}
              />
            )
          }
        />
      }
    >
      <FlatList
        data={deletedFiles}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <DeletedFileCard
            {...item}
            onRestore={() => restore(item.record)}
            onPurge={() => purge([item.record])}
          />
        )}
        ListHeaderComponent={hasFiles ? <Notice message={retention} /> : undefined}
        ListEmptyComponent={
          <EmptyState icon="trash-can-outline" title={t('library.trash.empty')} message={retention}>
            <Button
              variant="secondary"
              label={t('library.trash.backToLibrary')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
