import { t } from 'i18next';

import { promptText } from '@/components/ui/promptText';
import { buildFileName, sanitizeFileStem, splitFileName } from '@/domain/fileNames';
import type { OutputMime } from '@/domain/files';

/** Resolves to the sanitized name with the extension of `mime`, or to undefined when dismissed. */
export async function promptFileName({ name, mime }: { name: string; mime: OutputMime }) {
  const stem = await promptText({
    title: t('common.rename'),
    label: t('common.fileName'),
    initialText: splitFileName(name).stem,
    submitLabel: t('common.done'),
    validate: (text) => (sanitizeFileStem(text) ? undefined : t('common.fileNameEmpty')),
  });
  return stem === undefined ? undefined : buildFileName(stem, mime);
}
