import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseTool } from '@/components/tool/chooseTool';
import { showErrorSnackbar, showSnackbar } from '@/components/ui/Snackbar';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { getFileKind } from '@/domain/files';
import type { FileRecord } from '@/domain/records';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { deleteFile, renameFile, restoreFile } from '@/operations/libraryFiles';
import { getRecordFile, getRecordUri } from '@/operations/locations';
import { getDownloadsDirectory, saveToDownloads } from '@/operations/saveResult';
import { shareFiles } from '@/operations/shareFiles';

import { chooseFileAction, type FileAction } from './chooseFileAction';
import { describeDownloadsPath, describeFileNames } from './describeFile';
import { promptFileName } from './promptFileName';

/** These wait for the user, not for storage, so they show no spinner. */
const PROMPTING_ACTIONS: FileAction[] = ['rename', 'useInTool'];

export type FileActions = ReturnType<typeof useFileActions>;

/** What the user can do with one or several of the active profile's files. */
export function useFileActions({ onDone }: { onDone?(): void } = {}) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { activeProfile } = useProfiles();
  const { runExclusively } = useExclusiveAction();
  const [running, setRunning] = useState<{ action: FileAction; records: FileRecord[] }>();
  const { files } = services;
  const resolveUri = (record: FileRecord) => ({ ...record, uri: getRecordUri(files, record) });

  async function undoDelete(records: FileRecord[]) {
    for (const record of records) await restoreFile(record, files);
  }

  const handlers: Record<FileAction, (records: FileRecord[]) => Promise<void>> = {
    sheet: (records) => shareFiles(records.map(resolveUri), 'sheet', services),
    whatsApp: (records) => shareFiles(records.map(resolveUri), 'whatsApp', services),
    async download(records) {
      const directory = getDownloadsDirectory(activeProfile);
      const saved = [];
      for (const record of records) {
        saved.push({ name: await saveToDownloads(resolveUri(record), directory, services) });
      }
      showSnackbar({
        message: t('library.downloaded', { name: describeFileNames(t, saved) }),
        detail: describeDownloadsPath(directory),
      });
    },
    async useInTool(records) {
      const toolId = await chooseTool(records.map(getFileKind), describeFileNames(t, records));
      if (!toolId) return;
      navigation.push(toolId, { files: records.map((record) => getRecordFile(files, record)) });
    },
    async rename([record]) {
      const name = await promptFileName(record);
      if (name) await renameFile(record, name);
    },
    async delete(records) {
      for (const record of records) await deleteFile(record, files);
      showSnackbar({
        message: t('library.deleted', { name: describeFileNames(t, records) }),
        detail: t('library.downloadsCopyStays', { count: records.length }),
        action: {
          label: t('common.undo'),
          onPress: () => void undoDelete(records).catch(showErrorSnackbar),
        },
      });
    },
  };

  async function applyAction(action: FileAction, records: FileRecord[]) {
    if (!PROMPTING_ACTIONS.includes(action)) setRunning({ action, records });
    await handlers[action](records).finally(() => setRunning(undefined));
    onDone?.();
  }

  return {
    busyAction: running?.action,
    isBusyWith: (record: FileRecord) => running?.records.includes(record) ?? false,
    runAction: (action: FileAction, records: FileRecord[]) =>
      runExclusively(action, () => applyAction(action, records)),
    /** Opens the actions sheet, and runs the chosen action. */
    showActions: (records: FileRecord[]) =>
      runExclusively('choose', async () => {
        const action = await chooseFileAction(records);
        if (action) await applyAction(action, records);
      }),
    openFile: (record: FileRecord) => navigation.navigate('viewer', { fileId: record.id }),
  };
}
