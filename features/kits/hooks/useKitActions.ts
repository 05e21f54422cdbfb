import { pickLibraryFiles } from '@/components/files/pickLibraryFiles';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import type { FormKit } from '@/domain/kit';
import { attachFiles, deleteKit, detachFile, updateKit } from '@/operations/kits/editKit';

import { chooseKitAction, confirmKitDeletion, promptKitNote, promptKitTitle } from '../kitDialogs';

/** Rename, delete, the note and the attachments of one kit. */
export function useKitActions(kit: FormKit, onDeleted?: () => void) {
  const { runExclusively } = useExclusiveAction<'edit'>();

  async function showOptions() {
    const action = await chooseKitAction(kit);
    if (action === 'rename') {
      const title = await promptKitTitle(kit);
      if (title) await updateKit(kit.id, () => ({ title }));
    } else if (action === 'delete' && (await confirmKitDeletion(kit))) {
      await deleteKit(kit);
      onDeleted?.();
    }
  }

  async function editNote() {
    const note = await promptKitNote(kit);
    if (note !== undefined) await updateKit(kit.id, () => ({ note }));
  }

  async function chooseAttachments() {
    const records = await pickLibraryFiles({ kinds: ['image', 'pdf'], multiple: true });
    if (records)
      await attachFiles(
        kit.id,
        records.map(({ id }) => id),
      );
  }

  return {
    showOptions: () => runExclusively('edit', showOptions),
    editNote: () => runExclusively('edit', editNote),
    attach: () => runExclusively('edit', chooseAttachments),
    detach: (fileId: string) => runExclusively('edit', () => detachFile(kit.id, fileId)),
  };
}
