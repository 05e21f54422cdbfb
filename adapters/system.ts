import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { AppError } from '@/domain/errors';
import type { SystemService } from '@/services/system';

import { APPLICATION_ID } from './applicationId';

const STORE_ID_BY_TARGET = { app: APPLICATION_ID, webView: 'com.google.android.webview' };

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    throw new AppError('noAppForLink', 'no activity handles url', { cause: error });
  }
}

function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return Boolean(isConnected && isInternetReachable);
}

export function createSystemService(): SystemService {
  return {
    openUrl,

    openAppSettings: () => Linking.openSettings(),

    openStorePage(target) {
      const id = STORE_ID_BY_TARGET[target];
      return openUrl(`market://details?id=${id}`).catch(() =>
        openUrl(`https://play.google.com/store/apps/details?id=${id}`),
      );
    },

    async copyText(text) {
      await setStringAsync(text);
    },

    subscribeToNetwork(listener) {
      let isInitialStateNeeded = true;
      const subscription = addNetworkStateListener((state) => {
        isInitialStateNeeded = false;
        listener(isOnline(state));
      });
      void getNetworkStateAsync().then((state) => {
        if (isInitialStateNeeded) listener(isOnline(state));
      });
      return () => {
        isInitialStateNeeded = false;
        subscription.remove();
      };
    },
  };
}
