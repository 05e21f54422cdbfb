import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet } from '@/components/ui/showSheet';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatSize } from '@/domain/formatSize';
import type { FileRecord } from '@/domain/records';

import { describeFile, nameFiles } from './describeFile';

const FILE_ACTIONS = [
  { action: 'sheet', icon: 'share-variant-outline', tone: 'primary', label: 'common.share' },
  { action: 'whatsApp', icon: 'whatsapp', tone: 'success', label: 'common.whatsApp' },
  { action: 'download', icon: 'tray-arrow-down', tone: 'primary', label: 'library.download' },
  { action: 'useInTool', icon: 'wrench-outline', tone: 'primary', label: 'common.useInTool' },
  { action: 'rename', icon: 'pencil-outline', tone: 'primary', label: 'common.rename' },
  { action: 'delete', icon: 'trash-can-outline', tone: 'error', label: 'common.delete' },
] as const;

export type FileAction = (typeof FILE_ACTIONS)[number]['action'];

/** Offers the actions that apply to all of `records`. Resolves to undefined when dismissed. */
export function chooseFileAction(records: FileRecord[]): Promise<FileAction | undefined> {
  const isSingle = records.length === 1;
  const totalBytes = records.reduce((sum, record) => sum + record.sizeBytes, 0);
  const subtitle = isSingle ? describeFile(t, records[0]) : formatSize(totalBytes);
  const actions = FILE_ACTIONS.filter(({ action }) => isSingle || action !== 'rename');
  return showSheet((close) => (
    <Sheet title={nameFiles(t, records)} subtitle={subtitle} onDismiss={close}>
      <View style={styles.grid}>
        {actions.map(({ action, icon, tone, label }) => (
          <SpringPressable
            key={action}
            aria-label={t(label)}
            onPress={() => close(action)}
            style={styles.cell}
          >
            <IconTile name={icon} tone={tone} size={52} />
            <Text variant="tag" color={tone === 'error' ? 'error' : 'text'} centered>
              {t(label)}
            </Text>
          </SpringPressable>
        ))}
      </View>
    </Sheet>
  ));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: {
    width: '33.33%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
