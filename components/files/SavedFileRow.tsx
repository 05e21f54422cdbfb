import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import type { FileRecord } from '@/domain/records';

import { describeAge } from './describeAge';
import { FileRow } from './FileRow';
import type { FileActions } from './useFileActions';

interface SavedFileRowProps {
  record: FileRecord;
  nowMs: number;
  actions: FileActions;
  onLongPress?(): void;
}

/** A row that opens the viewer, with the file's age and its overflow button. */
export function SavedFileRow({ record, nowMs, actions, onLongPress }: SavedFileRowProps) {
  const { t } = useTranslation();
  return (
    <FileRow
      record={record}
      detail={describeAge(t, record.createdAt, nowMs)}
      onPress={() => actions.openFile(record)}
      onLongPress={onLongPress}
      trailing={
        <IconButton
          icon="dots-vertical"
          label={t('library.optionsFor', { name: record.name })}
          isBusy={actions.isBusyWith(record)}
          onPress={() => actions.showActions([record])}
          style={styles.overflow}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  overflow: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
