import { AppError } from '@/domain/errors';
import type { SystemService } from '@/services/system';

import { getSwitches, useSwitches } from '../device/switches';
import { sendToOtherApp } from '../ui/SentDialog';

export function isOnline(): boolean {
  return navigator.onLine && !getSwitches().isOffline;
}

async function openLink(target: 'browser' | 'playStore', text: string): Promise<void> {
  if (getSwitches().isBrowserMissing) throw new AppError('noAppForLink', 'isBrowserMissing is on');
  await sendToOtherApp({ target, text, files: [] });
}

export const system: SystemService = {
  openUrl: (url) => openLink('browser', url),
  openStorePage: (listing) => openLink('playStore', listing),
  openAppSettings: () => sendToOtherApp({ target: 'appSettings', files: [] }),
  copyText: (text) => navigator.clipboard.writeText(text),
  subscribeToNetwork(listener) {
    const reportState = () => listener(isOnline());
    const unsubscribeFromSwitches = useSwitches.subscribe((switches, previousSwitches) => {
      if (switches.isOffline !== previousSwitches.isOffline) reportState();
    });
    addEventListener('online', reportState);
    addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribeFromSwitches();
      removeEventListener('online', reportState);
      removeEventListener('offline', reportState);
    };
  },
};
