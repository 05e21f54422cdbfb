import { t } from 'i18next';

import { confirmSignatureLoss } from '@/components/tool/confirmSignatureLoss';
import { showDialog } from '@/components/ui/dialogs';
import type { CompressGoal } from '@/domain/compressGoal';
import type { ResultFile, Source } from '@/domain/files';
import { createSignedResult, isSignedAndFitting } from '@/domain/signedPdf';
import type { Operation } from '@/hooks/useJob';
import { compressSource } from '@/operations/compressSource';

/** Asks what a digital signature requires. Resolves to undefined when the user cancels. */
export async function chooseOperation(
  source: Source,
  goal: CompressGoal,
): Promise<Operation<ResultFile> | undefined> {
  const compress: Operation<ResultFile> = (context) => compressSource(source, goal, context);
  if (!isSignedAndFitting(source, goal)) {
    return (await confirmSignatureLoss([source])) ? compress : undefined;
  }
  const keepOriginal = async () => createSignedResult(source);
  if (!source.password) return keepOriginal;
  return showDialog({
    icon: 'file-certificate-outline',
    title: t('compress.signedAndProtected.title'),
    message: t('compress.signedAndProtected.message'),
    actions: [
      { label: t('compress.signedAndProtected.keep'), value: keepOriginal },
      { label: t('compress.signedAndProtected.copy'), value: compress, variant: 'secondary' },
    ],
  });
}
