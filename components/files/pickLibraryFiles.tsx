import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet, type CloseSheet } from '@/components/ui/showSheet';
import { getFileKind, type SourceKind } from '@/domain/files';
import type { FileRecord } from '@/domain/records';
import { useLibraryFiles } from '@/hooks/useLibraryFiles';

import { FileRow } from './FileRow';
import { SelectionMark } from './SelectionMark';

export interface PickOptions {
  kinds: readonly SourceKind[];
  multiple: boolean;
}

function LibraryPickerSheet({
  kinds,
  multiple,
  close,
}: PickOptions & { close: CloseSheet<FileRecord[]> }) {
  const { t } = useTranslation();
  const records = useLibraryFiles().filter((record) => kinds.includes(getFileKind(record)));
  const [selected, setSelected] = useState<FileRecord[]>([]);

  function renderRow(record: FileRecord) {
    if (!multiple) return <FileRow record={record} onPress={() => close([record])} />;
    const isSelected = selected.includes(record);
    const others = selected.filter((other) => other !== record);
    return (
      <FileRow
        record={record}
        role="checkbox"
        aria-checked={isSelected}
        accessory={<SelectionMark isSelected={isSelected} />}
        onPress={() => setSelected(isSelected ? others : [...others, record])}
      />
    );
  }

  return (
    <Sheet
      title={t('source.library.title')}
      onDismiss={close}
      isScrollable={false}
      footer={
        multiple &&
        records.length > 0 && (
          <Button
            label={t('source.useSelected', { count: selected.length })}
            disabled={selected.length === 0}
            onPress={() => close(selected)}
          />
        )
      }
    >
      <FlatList
        data={records}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="bookshelf" title={t('source.libraryEmpty')}>
            <Button variant="secondary" label={t('source.chooseAnother')} onPress={close} />
          </EmptyState>
        }
      />
    </Sheet>
  );
}

/** Resolves to the chosen files in the order of selection, or to undefined when dismissed. */
export function pickLibraryFiles(options: PickOptions): Promise<FileRecord[] | undefined> {
  return showSheet((close) => <LibraryPickerSheet {...options} close={close} />);
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 20 } });
