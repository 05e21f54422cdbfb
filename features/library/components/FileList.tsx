import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { AdSlot } from '@/components/ads/AdSlot';
import { describeAge, isToday } from '@/components/files/describeAge';
import { FileRow } from '@/components/files/FileRow';
import { SavedFileRow } from '@/components/files/SavedFileRow';
import { SelectionMark } from '@/components/files/SelectionMark';
import type { FileActions } from '@/components/files/useFileActions';
import { useBottomClearance } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { FileRecord } from '@/domain/records';
import { useNow } from '@/hooks/useNow';

import type { Selection } from '../hooks/useSelection';

interface FileListProps {
  records: FileRecord[];
  selection: Selection;
  actions: FileActions;
  emptyState: ReactElement;
}

export function FileList({ records, selection, actions, emptyState }: FileListProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const bottomClearance = useBottomClearance();
  const sections = [
    { key: 'today', data: records.filter((record) => isToday(record.createdAt, nowMs)) } as const,
    {
      key: 'earlier',
      data: records.filter((record) => !isToday(record.createdAt, nowMs)),
    } as const,
  ].filter((section) => section.data.length > 0);

  function renderRow(record: FileRecord) {
    if (!selection.isActive) {
      const onLongPress = () => selection.select([record]);
      return (
        <SavedFileRow record={record} nowMs={nowMs} actions={actions} onLongPress={onLongPress} />
      );
    }
    const isSelected = selection.isSelected(record);
    return (
      <FileRow
        record={record}
        detail={describeAge(t, record.createdAt, nowMs)}
        role="checkbox"
        aria-checked={isSelected}
        accessory={<SelectionMark isSelected={isSelected} />}
        onPress={() => selection.toggle(record)}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      renderItem={({ item }) => renderRow(item)}
      renderSectionHeader={({ section }) => (
        <Text variant="tag" color="secondaryText" role="heading" style={styles.heading}>
          {t(`library.${section.key}`)}
        </Text>
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={AdSlot}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.list,
        { paddingBottom: (selection.isActive ? 0 : bottomClearance) + SPACING.lg },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  heading: { marginTop: SPACING.md, marginBottom: 2 },
});
