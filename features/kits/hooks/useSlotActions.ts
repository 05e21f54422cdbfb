import { useTranslation } from 'react-i18next';

import { pickLibraryFiles } from '@/components/files/pickLibraryFiles';
import { pickFiles } from '@/components/tool/pickFiles';
import { showErrorSnackbar, showSnackbar } from '@/components/ui/Snackbar';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import { JPEG_MIME } from '@/domain/files';
import type { FormKit, Slot } from '@/domain/kit';
import type { SlotState } from '@/domain/kitStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLibraryFiles } from '@/hooks/useLibraryFiles';
import { useServices } from '@/hooks/useServices';
import { identifyFile } from '@/operations/importSource';
import { insertSlot, removeSlot, updateSlot } from '@/operations/kits/editKit';
import { inspectRecord } from '@/operations/kits/inspectFile';
import { getRecordUri } from '@/operations/locations';

import { chooseSlotAction, type SlotAction } from '../kitDialogs';
import { createSlotParams } from '../slotParams';
import { useSlotFix } from './useSlotFix';

const ALL_KINDS = ['image', 'pdf'] as const;

export type SlotActions = ReturnType<typeof useSlotActions>;

/** What the user can do with the slots of one kit. */
export function useSlotActions(kit: FormKit) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const libraryFiles = useLibraryFiles();
  const { job: fixJob, fixSlot } = useSlotFix(kit);
  const { runExclusively } = useExclusiveAction<'slot'>();
  const getReference = (slot: Slot) => ({ kitId: kit.id, slotId: slot.id });

  /** One PDF goes to Compress, which keeps a digital signature that fits. Pages go to Scan. */
  async function makePdf(slot: Slot) {
    const params = createSlotParams(kit, slot);
    const request = { kinds: ALL_KINDS, multiple: true, title: slot.label };
    const pick = await pickFiles(request, { toolId: 'scan', ...params }, services);
    if (!pick) return;
    const { files } = pick;
    if (files.length > 1) return navigation.push('scan', { ...params, files });
    const record = libraryFiles.find(
      (other) => getRecordUri(services.files, other) === files[0].uri,
    );
    if (record) return updateSlot(getReference(slot), { fileId: record.id });
    const { type } = await identifyFile(files[0], services.files);
    navigation.push(type === 'pdf' ? 'compress' : 'scan', { ...params, files });
  }

  async function chooseLibraryFile(slot: Slot) {
    const records = await pickLibraryFiles({ kinds: ALL_KINDS, multiple: false });
    if (records) await updateSlot(getReference(slot), { fileId: records[0].id });
  }

  async function removeWithUndo(slot: Slot) {
    const index = kit.slots.indexOf(slot);
    await removeSlot(getReference(slot));
    showSnackbar({
      message: t('kits.slot.removed', { label: slot.label }),
      action: {
        label: t('common.undo'),
        onPress: () => void insertSlot(kit.id, slot, index).catch(showErrorSnackbar),
      },
    });
  }

  async function applyAction(action: SlotAction, { slot, record }: SlotState): Promise<void> {
    switch (action) {
      case 'make':
        if (slot.rule.mime !== JPEG_MIME) return makePdf(slot);
        return navigation.navigate('photo', createSlotParams(kit, slot));
      case 'choose':
        return chooseLibraryFile(slot);
      case 'edit':
        return navigation.navigate('kitSlot', getReference(slot));
      case 'clear':
        return updateSlot(getReference(slot), { fileId: undefined });
      case 'remove':
        return removeWithUndo(slot);
      case 'view':
        return record && navigation.navigate('viewer', { fileId: record.id });
      case 'recheck':
        return record && inspectRecord(record, services);
      case 'fix':
        return record && fixSlot(slot, record);
    }
  }

  return {
    fixJob,
    runAction: (action: SlotAction, state: SlotState) =>
      runExclusively('slot', () => applyAction(action, state)),
    /** Opens the slot's sheet, and runs the chosen action. */
    showActions: (state: SlotState) =>
      runExclusively('slot', async () => {
        const action = await chooseSlotAction(state);
        if (action) await applyAction(action, state);
      }),
  };
}
