import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { FileRecord } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';

import type { Selection } from '../hooks/useSelection';

export function LibraryHeader({ fileCount, onSelect }: { fileCount: number; onSelect(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profiles, activeProfile, getProfileName } = useProfiles();
  const countText = t('common.fileCount', { count: fileCount });
  return (
    <Header
      isTab
      title={t('tabs.library')}
      subtitle={profiles.length > 1 ? `${getProfileName(activeProfile)} · ${countText}` : countText}
      actions={
        <>
          {fileCount > 0 && (
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label={t('library.select')}
              overlay="onGradient"
              onPress={onSelect}
            />
          )}
          <IconButton
            icon="trash-can-outline"
            label={t('library.trash.title')}
            overlay="onGradient"
            onPress={() => navigation.navigate('recentlyDeleted')}
          />
        </>
      }
    />
  );
}

interface SelectionHeaderProps {
  selection: Selection;
  visibleRecords: FileRecord[];
}

export function SelectionHeader({ selection, visibleRecords }: SelectionHeaderProps) {
  const { t } = useTranslation();
  const selectedCount = selection.records.length;
  const isAllSelected = selectedCount > 0 && selectedCount === visibleRecords.length;
  return (
    <Header
      isTab
      title={
        selectedCount > 0
          ? t('library.selectedCount', { count: selectedCount })
          : t('library.select')
      }
      actions={
        <>
          <IconButton
            icon={isAllSelected ? 'checkbox-multiple-blank-outline' : 'check-all'}
            label={t(isAllSelected ? 'library.selectNone' : 'library.selectAll')}
            overlay="onGradient"
            onPress={() => selection.select(isAllSelected ? [] : visibleRecords)}
          />
          <IconButton
            icon="close"
            label={t('library.stopSelecting')}
            overlay="onGradient"
            onPress={selection.stop}
          />
        </>
      }
    />
  );
}
