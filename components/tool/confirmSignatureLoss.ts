import { t } from 'i18next';

import { confirmAction } from '@/components/ui/dialogs';
import type { Source } from '@/domain/files';

/** Resolves to true when no source is digitally signed, or when the user accepts losing that. */
export async function confirmSignatureLoss(sources: Source[]): Promise<boolean> {
  const signed = sources.filter((source) => source.kind === 'pdf' && source.isSigned);
  if (signed.length === 0) return true;
  return confirmAction({
    icon: 'file-certificate-outline',
    tone: 'warning',
    title: t('source.signed.title'),
    message: t('source.signed.message', { name: signed.map(({ name }) => name).join(', ') }),
    confirmLabel: t('source.signed.confirm'),
  });
}
