import type { CompressGoal } from '@/domain/compressGoal';
import { AppError, getErrorCode, throwIfAborted, type ErrorCode } from '@/domain/errors';
import type { PdfSource, PickedFile, ResultFile, Source } from '@/domain/files';
import { MAX_FILE_COUNT } from '@/domain/inputLimits';
import { createSignedResult, isSignedAndFitting } from '@/domain/signedPdf';
import { createId } from '@/services/createId';

import { compressSource } from './compressSource';
import { silenceProgress, type OperationContext } from './context';
import { importSource } from './importSource';

/** One file of a batch. It has no `source` when its import failed with `errorCode`. */
export interface BatchEntry {
  id: string;
  file: PickedFile;
  source?: Source;
  /** 0 to 1 while the file is being compressed. */
  fraction?: number;
  result?: ResultFile;
  errorCode?: ErrorCode;
}

/** Imports each file without a prompt. A failure, a missing password included, stays in its entry. */
export async function importBatch(
  files: PickedFile[],
  context: OperationContext,
): Promise<BatchEntry[]> {
  if (files.length > MAX_FILE_COUNT) {
    throw new AppError('tooManyFiles', `fileCount ${files.length} exceeds ${MAX_FILE_COUNT}`);
  }
  const entries: BatchEntry[] = [];
  for (const [index, file] of files.entries()) {
    const item = { unit: 'file', number: index + 1, count: files.length } as const;
    context.onProgress({ stage: 'reading', fraction: index / files.length, item });
    const outcome = await importSource(file, silenceProgress(context)).then(
      (source) => ({ source }),
      (error: unknown) => ({ errorCode: getErrorCode(error) }),
    );
    throwIfAborted(context.signal);
    entries.push({ id: createId(), file, ...outcome });
  }
  return entries;
}

/** Whether a batch leaves `source` byte for byte. With a password, forms would refuse it. */
export function keepsSignature(source: Source, goal: CompressGoal): source is PdfSource {
  return isSignedAndFitting(source, goal) && !source.password;
}

/** Compresses each entry that has a source, reporting every change. One failure stops no other. */
export async function compressBatch(
  entries: BatchEntry[],
  goal: CompressGoal,
  onEntryChange: (entry: BatchEntry) => void,
  context: OperationContext,
): Promise<void> {
  for (const { id, file, source } of entries) {
    if (!source) continue;
    const entry = { id, file, source };
    const onProgress = ({ fraction }: { fraction: number }) => {
      if (!context.signal.aborted) onEntryChange({ ...entry, fraction });
    };
    onProgress({ fraction: 0 });
    const outcome = keepsSignature(source, goal)
      ? { result: createSignedResult(source) }
      : await compressSource(source, goal, { ...context, onProgress }).then(
          (result) => ({ result }),
          (error: unknown) => ({ errorCode: getErrorCode(error) }),
        );
    throwIfAborted(context.signal);
    onEntryChange({ ...entry, ...outcome });
  }
}
