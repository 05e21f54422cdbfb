import { BackHandler } from 'react-native';

import { navigationRef } from '@/app/navigationRef';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

/** react-native-web's BackHandler drops its listeners, so the preview keeps them. */
export function installBackHandler(): void {
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** Follows Android's order. Returns false where Android would leave the app. */
export function pressBack(): boolean {
  const systemDialog = document.querySelector<HTMLDialogElement>('dialog.system[open]');
  if (systemDialog) {
    systemDialog.close();
    return true;
  }
  if (document.querySelector('[aria-modal="true"]')) {
    // react-native-web calls the top Modal's onRequestClose on Escape.
    document.dispatchEvent(new KeyboardEvent('keydown', { key: 'Escape' }));
    return true;
  }
  const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
  if ([...listeners].reverse().some((listener) => listener(event))) return true;
  if (!navigationRef.isReady() || !navigationRef.canGoBack()) return false;
  navigationRef.goBack();
  return true;
}
