import { useTranslation } from 'react-i18next';

import { confirmSignatureLoss } from '@/components/tool/confirmSignatureLoss';
import { importFiles } from '@/components/tool/importFiles';
import { showError } from '@/components/ui/showError';
import { showSnackbar } from '@/components/ui/Snackbar';
import { getSourcePageSize } from '@/domain/crop';
import { getErrorCode, throwIfAborted } from '@/domain/errors';
import { JPEG_MIME, type PickedFile, type ResultFile } from '@/domain/files';
import type { FormKit, Slot } from '@/domain/kit';
import type { FileRecord, ToolId } from '@/domain/records';
import { isInTargetRange } from '@/domain/sizeSearch';
import { needsCrop } from '@/domain/slotCheck';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useJob } from '@/hooks/useJob';
import { useJobDirectory } from '@/hooks/useJobDirectory';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import type { OperationContext } from '@/operations/context';
import { updateSlot } from '@/operations/kits/editKit';
import { convertToImage, fitToRule } from '@/operations/kits/fitToRule';
import { getRecordFile } from '@/operations/locations';
import { saveToLibrary } from '@/operations/saveResult';

import { chooseOverLimitAction } from '../kitDialogs';
import { createSlotParams } from '../slotParams';

type FixOutcome =
  | { kind: 'fixed' | 'overLimit'; result: ResultFile }
  | { kind: 'needsTool'; toolId: ToolId; file: PickedFile };

/** Replaces a slot's file with a new one that passes. The old file stays in the Library. */
export function useSlotFix(kit: FormKit) {
  const { t } = useTranslation();
  const { files, system } = useServices();
  const navigation = useAppNavigation();
  const { activeProfile } = useProfiles();
  const job = useJob<FixOutcome | undefined>(useJobDirectory());

  /** Resolves to undefined when the user dismisses a question. */
  async function runFix(
    slot: Slot,
    record: FileRecord,
    context: OperationContext,
  ): Promise<FixOutcome | undefined> {
    const { rule } = slot;
    const file = getRecordFile(files, record);
    if (rule.mime === JPEG_MIME && record.pageCount > 1) {
      return { kind: 'needsTool', toolId: 'pdfToJpg', file };
    }
    const [source] = await importFiles([file], { kinds: ['image', 'pdf'] }, context);
    if (!source || !(await confirmSignatureLoss([source]))) return undefined;
    if (rule.mime === JPEG_MIME && needsCrop(getSourcePageSize(source, 0), rule)) {
      const { uri, name } = await convertToImage(source, context);
      return { kind: 'needsTool', toolId: 'photo', file: { uri, name } };
    }
    const result = await fitToRule(source, rule, context);
    if (!isInTargetRange(result.sizeBytes, rule.limit)) return { kind: 'overLimit', result };

    throwIfAborted(context.signal);
    const sourceTool = rule.mime === JPEG_MIME ? 'photo' : 'compress';
    const { id } = await saveToLibrary(result, { profile: activeProfile, sourceTool }, context);
    await updateSlot({ kitId: kit.id, slotId: slot.id }, { fileId: id });
    return { kind: 'fixed', result };
  }

  function openTool(toolId: ToolId, slot: Slot, file: PickedFile) {
    navigation.push(toolId, { ...createSlotParams(kit, slot), files: [file] });
  }

  async function fixSlot(slot: Slot, record: FileRecord) {
    const outcome = await job.run((context) =>
      runFix(slot, record, context).catch((error: unknown) => {
        if (!context.signal.aborted) void showError(getErrorCode(error), system);
        return undefined;
      }),
    );
    if (outcome?.kind === 'needsTool') return openTool(outcome.toolId, slot, outcome.file);
    if (outcome?.kind === 'fixed') {
      const notices = outcome.result.notices.map((notice) => t(`result.notices.${notice}`));
      const message = t('kits.slot.fixed', { label: slot.label });
      showSnackbar({ message, detail: notices.join(' ') || undefined });
    } else if (outcome?.kind === 'overLimit') {
      const action = await chooseOverLimitAction(outcome.result, slot.rule.limit);
      if (action === 'removePages') openTool('organize', slot, getRecordFile(files, record));
      if (action === 'edit') navigation.navigate('kitSlot', { kitId: kit.id, slotId: slot.id });
    }
  }

  return { job, fixSlot };
}
