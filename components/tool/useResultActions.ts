import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { promptFileName } from '@/components/files/promptFileName';
import { confirmDiscard } from '@/components/ui/dialogs';
import { useExclusiveAction } from '@/components/ui/useExclusiveAction';
import type { SizeLimit } from '@/domain/compressGoal';
import { getFileKind, type ResultFile } from '@/domain/files';
import type { FileRecord } from '@/domain/records';
import { useAppNavigation, useSlotParams, useToolRoute } from '@/hooks/useAppNavigation';
import { useBackStep } from '@/hooks/useBackStep';
import { useFinishTool } from '@/hooks/useFinishTool';
import { useJobDirectory } from '@/hooks/useJobDirectory';
import { useProfiles } from '@/hooks/useProfiles';
import { useServices } from '@/hooks/useServices';
import { createSilentContext } from '@/operations/context';
import { updateSlot } from '@/operations/kits/editKit';
import { getRecordUri } from '@/operations/locations';
import { getDownloadsDirectory, saveToDownloads, saveToLibrary } from '@/operations/saveResult';
import { shareFiles, type ShareTarget } from '@/operations/shareFiles';

import { chooseTool } from './chooseTool';

export type ResultActions = ReturnType<typeof useResultActions>;

/** Rename, Save, Share and "Use in a tool" for the results of one job. */
export function useResultActions(jobResults: ResultFile[]) {
  const services = useServices();
  const navigation = useAppNavigation();
  const { toolId } = useToolRoute();
  const slotParams = useSlotParams();
  const finishTool = useEffectEvent(useFinishTool());
  const { activeProfile } = useProfiles();
  const jobDirectory = useJobDirectory();
  // Each of these is keyed by result URI. A retry resumes after the last step that succeeded.
  const [names, setNames] = useState<Record<string, string>>({});
  const [records, setRecords] = useState<Record<string, FileRecord>>({});
  const [downloadNames, setDownloadNames] = useState<Record<string, string>>({});
  const { busyAction, runExclusively } = useExclusiveAction<'save' | ShareTarget>();
  const [isHandedOver, setIsHandedOver] = useState(false);
  const isSaveCancelled = useRef(false);
  const [isInSlot, setIsInSlot] = useState(false);

  const results = jobResults.map((result) => ({
    ...result,
    name: records[result.uri]?.name ?? names[result.uri] ?? result.name,
  }));
  const downloadsDirectory = getDownloadsDirectory(activeProfile);
  const savedCount = results.filter((result) => result.uri in downloadNames).length;
  const isInLibrary = (result: ResultFile) => result.uri in records;

  // A slot holds one file, so several results are saved as usual.
  const kitSlot = results.length === 1 ? slotParams.kitSlot : undefined;

  // An effect, so that the tool renders once as saved, and cleans up, before it closes.
  useEffect(() => {
    if (isInSlot) finishTool();
  }, [isInSlot]);

  async function ensureRecord(result: ResultFile) {
    const context = createSilentContext(services, jobDirectory);
    const record =
      records[result.uri] ??
      (await saveToLibrary(result, { profile: activeProfile, sourceTool: toolId }, context));
    setRecords((current) => ({ ...current, [result.uri]: record }));
    return record;
  }

  async function saveResult(result: ResultFile) {
    const record = await ensureRecord(result);
    const uri = getRecordUri(services.files, record);
    const name = await saveToDownloads({ ...record, uri }, downloadsDirectory, services);
    setDownloadNames((current) => ({ ...current, [result.uri]: name }));
  }

  return {
    results,
    busyAction,
    /** Below Downloads: the path of a single saved result, or the directory of several. */
    downloadsPath:
      results.length === 1
        ? [...downloadsDirectory, downloadNames[results[0].uri]]
        : downloadsDirectory,
    isInLibrary,
    savedCount,
    /** Whether `save` fills a kit slot and closes the tool. The kit writes the Downloads copy. */
    isForSlot: kitSlot !== undefined,
    /** False once a record or a kit ties the results to the active profile. */
    canChangeProfile: !slotParams.kitSlot && busyAction !== 'save' && !results.some(isInLibrary),
    isSaved: isInSlot || (results.length > 0 && savedCount === results.length),
    /** Whether leaving would lose the only copy of a result. */
    hasUnsavedWork: !isHandedOver && !results.every(isInLibrary),
    async rename(result: ResultFile) {
      const name = await promptFileName(result);
      if (name) setNames((current) => ({ ...current, [result.uri]: name }));
    },
    save: () =>
      runExclusively('save', async () => {
        isSaveCancelled.current = false;
        if (kitSlot) {
          await updateSlot(kitSlot, { fileId: (await ensureRecord(results[0])).id });
          return setIsInSlot(true);
        }
        for (const result of results) {
          if (isSaveCancelled.current) return;
          if (!(result.uri in downloadNames)) await saveResult(result);
        }
      }),
    /** Stops after the current file. The next Save continues from there. */
    cancelSave() {
      isSaveCancelled.current = true;
    },
    share: (target: ShareTarget) =>
      runExclusively(target, () => shareFiles(results, target, services)),
    async openInAnotherTool(previousLimit?: SizeLimit) {
      const nextToolId = await chooseTool(results.map(getFileKind));
      if (!nextToolId) return;
      setIsHandedOver(true);
      const files = results.map(({ uri, name }) => ({ uri, name }));
      navigation.push(nextToolId, { ...slotParams, files, previousLimit });
    },
  };
}

/** Back closes the tool after a save. Otherwise it calls `onBack`, asking first if work is lost. */
export function useResultBackStep(actions: ResultActions, onBack: () => void): void {
  useBackStep(async (close) => {
    if (actions.busyAction === 'save') return;
    if (actions.isSaved) close();
    else if (!actions.hasUnsavedWork || (await confirmDiscard())) onBack();
  });
}
