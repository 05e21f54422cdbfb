import { useTranslation } from 'react-i18next';

import { describeFileNames } from '@/components/files/describeFile';
import { confirmAction } from '@/components/ui/dialogs';
import { dismissSnackbar, showSnackbar } from '@/components/ui/Snackbar';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import type { FileRecord } from '@/domain/records';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { purgeFile, restoreFile } from '@/operations/libraryFiles';
import { fileRecords, selectDeletedFiles } from '@/stores/fileRecords';

/** The active profile's Recently deleted files, and their actions. */
export function useTrash() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { runExclusively } = useExclusiveAction();
  const records = fileRecords.useStore((state) => state.records);
  return {
    deletedFiles: selectDeletedFiles(records, useNow()),
    restore: (record: FileRecord) =>
      runExclusively('restore', async () => {
        await restoreFile(record, files);
        showSnackbar({ message: t('library.trash.restored') });
      }),
    purge: (targets: FileRecord[]) =>
      runExclusively('purge', async () => {
        const isConfirmed = await confirmAction({
          icon: 'delete-forever-outline',
          tone: 'error',
          title: t('library.trash.purgeTitle'),
          message: t('library.trash.purgeMessage', { name: describeFileNames(t, targets) }),
          confirmLabel: t('library.trash.purge'),
        });
        if (!isConfirmed) return;
        // An Undo that is still showing could no longer restore these files.
        dismissSnackbar();
        for (const record of targets) await purgeFile(record, files);
      }),
  };
}
