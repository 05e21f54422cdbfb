import { t } from 'i18next';

import { IconGrid } from '@/components/ui/IconGrid';
import { Sheet } from '@/components/ui/Sheet';
import { showSheet } from '@/components/ui/showSheet';
import { sumSizeBytes } from '@/domain/files';
import { formatSize } from '@/domain/formatSize';
import type { FileRecord } from '@/domain/records';

import { describeFile, describeFileNames } from './describeFile';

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
  const totalBytes = sumSizeBytes(records);
  const subtitle = isSingle ? describeFile(t, records[0]) : formatSize(totalBytes);
  const options = FILE_ACTIONS.filter(({ action }) => isSingle || action !== 'rename').map(
    ({ action, icon, tone, label }) => ({ value: action, icon, tone, title: t(label) }),
  );
  return showSheet((close) => (
    <Sheet title={describeFileNames(t, records)} subtitle={subtitle} onDismiss={close}>
      <IconGrid options={options} columnCount={3} iconSize={52} onSelect={close} />
    </Sheet>
  ));
}
