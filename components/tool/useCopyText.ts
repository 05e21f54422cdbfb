import { useTranslation } from 'react-i18next';

import { showErrorSnackbar, showSnackbar } from '@/components/ui/Snackbar';
import { useServices } from '@/hooks/useServices';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useServices();
  return (text) =>
    system
      .copyText(text)
      .then(() => showSnackbar({ message: t('common.copied') }), showErrorSnackbar);
}
