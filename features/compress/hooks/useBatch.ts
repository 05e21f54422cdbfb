import { useEffect, useEffectEvent, useState } from 'react';

import { confirmSignatureLoss } from '@/components/tool/confirmSignatureLoss';
import { importWithPassword } from '@/components/tool/importFiles';
import { showError } from '@/components/ui/showError';
import type { CompressGoal } from '@/domain/compressGoal';
import { getErrorCode } from '@/domain/errors';
import type { PickedFile } from '@/domain/files';
import { useJob } from '@/hooks/useJob';
import { useJobDirectory } from '@/hooks/useJobDirectory';
import { useServices } from '@/hooks/useServices';
import { createSilentContext } from '@/operations/context';
import { compressBatch, importBatch, keepsSignature, type BatchEntry } from '@/operations/batch';
import { releaseFiles } from '@/services/pickers';

export type Batch = ReturnType<typeof useBatch>;

/** The entries of a batch, from their import to their results. `onClose` abandons the batch. */
export function useBatch(files: PickedFile[], onClose: () => void) {
  const services = useServices();
  const jobDirectory = useJobDirectory();
  const importJob = useJob<void>(jobDirectory);
  const job = useJob<void>(jobDirectory);
  const [entries, setEntries] = useState<BatchEntry[]>([]);
  /** Set from Run until the user returns to the options. */
  const [goal, setGoal] = useState<CompressGoal>();

  const startImport = useEffectEvent(() =>
    importJob.run(async (context) => {
      try {
        setEntries(await importBatch(files, context));
      } catch (error) {
        if (!context.signal.aborted) void showError(getErrorCode(error), services.system);
        onClose();
      }
    }),
  );
  useEffect(() => {
    void startImport();
    // A protected file is read again after its password is entered, so release them all last.
    return () => void releaseFiles(files, services.pickers);
  }, [files, services]);

  function updateEntry(entry: BatchEntry) {
    setEntries((current) => current.map((other) => (other.id === entry.id ? entry : other)));
  }

  async function compressEntries(selected: BatchEntry[], nextGoal: CompressGoal) {
    const sources = selected.flatMap(({ source }) => source ?? []);
    if (
      !(await confirmSignatureLoss(sources.filter((source) => !keepsSignature(source, nextGoal))))
    )
      return;
    setGoal(nextGoal);
    await job.run((context) => compressBatch(selected, nextGoal, updateEntry, context));
  }

  async function unlockEntry({ id, file }: BatchEntry) {
    const source = await importWithPassword(file, createSilentContext(services, jobDirectory));
    if (!source) return;
    updateEntry({ id, file, source });
    if (goal) await compressEntries([{ id, file, source }], goal);
  }

  return {
    entries,
    goal,
    importState: importJob.state,
    isRunning: job.state.status === 'running',
    compressEntries,
    unlockEntry,
    removeEntry(entry: BatchEntry) {
      if (entries.length === 1) onClose();
      else setEntries(entries.filter((other) => other !== entry));
    },
    /** Stops the run. Finished results stay. */
    cancel() {
      job.reset();
      setEntries((current) => current.map((entry) => ({ ...entry, fraction: undefined })));
    },
    discardResults() {
      setGoal(undefined);
      setEntries(
        entries.map((entry) =>
          entry.source ? { id: entry.id, file: entry.file, source: entry.source } : entry,
        ),
      );
    },
  };
}
