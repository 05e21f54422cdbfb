import { t } from 'i18next';

import { promptText } from '@/components/ui/promptText';
import { showError } from '@/components/ui/showError';
import { AppError, getErrorCode, throwIfAborted } from '@/domain/errors';
import type { PickedFile, Source, SourceKind } from '@/domain/files';
import { MAX_FILE_COUNT } from '@/domain/inputLimits';
import { silenceProgress, type OperationContext } from '@/operations/context';
import { importSource } from '@/operations/importSource';
import { releaseFiles } from '@/services/pickers';

/** Asks for the password until it opens `file`. Resolves to undefined when the user dismisses. */
export async function importWithPassword(file: PickedFile, context: OperationContext) {
  let source: Source | undefined;
  const password = await promptText({
    title: t('errors.passwordRequired.title'),
    subtitle: file.name,
    label: t('common.password'),
    hint: t('source.passwordHint'),
    submitLabel: t('common.open'),
    isPassword: true,
    async validate(text) {
      try {
        source = await importSource(file, context, text);
        return undefined;
      } catch (error) {
        return t(`errors.${getErrorCode(error)}.message`);
      }
    },
  });
  return password === undefined ? undefined : source;
}

async function importFile(
  file: PickedFile,
  kinds: readonly SourceKind[],
  context: OperationContext,
) {
  const source = await importSource(file, context).catch((error: unknown) => {
    if (getErrorCode(error) !== 'passwordRequired') throw error;
    if (kinds.includes('pdf')) return importWithPassword(file, context);
    throw new AppError('imageRequired', 'kinds does not include pdf');
  });
  if (source && !kinds.includes(source.kind)) {
    const code = source.kind === 'pdf' ? 'imageRequired' : 'pdfRequired';
    throw new AppError(code, `kinds does not include ${source.kind}`);
  }
  return source;
}

/**
 * Imports `files` in order, with a prompt for each password and a message for each failure.
 * Resolves to the sources that opened. `existingCount` files already count toward the job's limit.
 */
export async function importFiles(
  files: PickedFile[],
  { kinds, existingCount = 0 }: { kinds: readonly SourceKind[]; existingCount?: number },
  context: OperationContext,
): Promise<Source[]> {
  const { pickers, system } = context.services;
  const sources: Source[] = [];
  try {
    if (existingCount + files.length > MAX_FILE_COUNT) {
      await showError('tooManyFiles', system);
      return sources;
    }
    for (const [index, file] of files.entries()) {
      const item = { unit: 'file', number: index + 1, count: files.length } as const;
      context.onProgress({ stage: 'reading', fraction: index / files.length, item });
      try {
        const source = await importFile(file, kinds, silenceProgress(context));
        if (source) sources.push(source);
      } catch (error) {
        throwIfAborted(context.signal);
        await showError(getErrorCode(error), system, file.name);
      }
    }
    return sources;
  } finally {
    await releaseFiles(files, pickers);
  }
}
