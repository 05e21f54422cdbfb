import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFileActions } from '@/components/files/useFileActions';
import { ChipGroup } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { FORMAT_LABELS, JPEG_MIME, PDF_MIME, type OutputMime } from '@/domain/files';
import { createNameMatcher } from '@/domain/nameSearch';
import { useLibraryFiles } from '@/hooks/useLibraryFiles';
import { useProfiles } from '@/hooks/useProfiles';

import { FileList } from '../components/FileList';
import { LibraryEmptyState } from '../components/LibraryEmptyState';
import { LibraryHeader, SelectionHeader } from '../components/LibraryHeader';
import { SelectionFooter } from '../components/SelectionFooter';
import { useSelection } from '../hooks/useSelection';

type TypeFilter = OutputMime | 'all';

function ProfileLibrary() {
  const { t } = useTranslation();
  const records = useLibraryFiles();
  const [query, setQuery] = useState('');
  const [mime, setMime] = useState<TypeFilter>('all');
  const visibleRecords = useMemo(() => {
    const matchesQuery = createNameMatcher(query);
    return records.filter(
      (record) => (mime === 'all' || record.mime === mime) && matchesQuery(record.name),
    );
  }, [records, query, mime]);
  const selection = useSelection(visibleRecords);
  const actions = useFileActions({ onDone: selection.stop });

  function showAllFiles() {
    setQuery('');
    setMime('all');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} visibleRecords={visibleRecords} />
        ) : (
          <LibraryHeader fileCount={records.length} onSelect={() => selection.select([])} />
        )
      }
      footer={
        selection.isActive && <SelectionFooter records={selection.records} actions={actions} />
      }
    >
      {records.length > 0 && (
        <Column gap="md" style={styles.filters}>
          <SearchField label={t('library.search')} query={query} onChange={setQuery} />
          <ChipGroup<TypeFilter>
            label={t('library.filter')}
            choices={[
              { value: 'all', label: t('library.all') },
              { value: PDF_MIME, label: FORMAT_LABELS[PDF_MIME], icon: 'file-pdf-box' },
              { value: JPEG_MIME, label: FORMAT_LABELS[JPEG_MIME], icon: 'image-outline' },
            ]}
            value={mime}
            onChange={setMime}
          />
        </Column>
      )}
      <FileList
        records={visibleRecords}
        selection={selection}
        actions={actions}
        emptyState={<LibraryEmptyState hasFiles={records.length > 0} onShowAll={showAllFiles} />}
      />
    </Screen>
  );
}

/** Each profile starts without the search and the filter of the previous one. */
export function LibraryScreen() {
  return <ProfileLibrary key={useProfiles().activeProfile.id} />;
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
