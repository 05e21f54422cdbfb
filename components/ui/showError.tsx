import { t } from 'i18next';

import type { IconName } from '@/constants/icons';
import type { ErrorCode } from '@/domain/errors';
import type { SystemService } from '@/services/system';

import { confirmAction, showDialog } from './dialogs';
import { showErrorSnackbar } from './Snackbar';

interface Remedy {
  icon: IconName;
  labelKey: 'common.openSettings' | 'common.update';
  apply(system: SystemService): Promise<void>;
}

const openSettings = (system: SystemService) => system.openAppSettings();

/** Errors that the user resolves outside the app. */
const REMEDIES: Partial<Record<ErrorCode, Remedy>> = {
  cameraPermissionDenied: {
    icon: 'camera-outline',
    labelKey: 'common.openSettings',
    apply: openSettings,
  },
  storagePermissionDenied: {
    icon: 'download-outline',
    labelKey: 'common.openSettings',
    apply: openSettings,
  },
  webViewOutdated: {
    icon: 'update',
    labelKey: 'common.update',
    apply: (system) => system.openStorePage('webView'),
  },
};

/** Explains an error in a sheet. `detail`, such as a file name, goes above the explanation. */
export async function showError(code: ErrorCode, system: SystemService, detail?: string) {
  const title = t(`errors.${code}.title`);
  const message = [detail, t(`errors.${code}.message`)].filter(Boolean).join('\n');
  const remedy = REMEDIES[code];
  if (!remedy) {
    const icon = 'alert-circle-outline';
    await showDialog({
      icon,
      tone: 'error',
      title,
      message,
      actions: [],
      dismissLabel: t('common.ok'),
    });
    return;
  }
  const isConfirmed = await confirmAction({
    icon: remedy.icon,
    title,
    message,
    confirmLabel: t(remedy.labelKey),
    dismissLabel: t('common.notNow'),
  });
  if (isConfirmed) await remedy.apply(system).catch(showErrorSnackbar);
}
