import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createSystemService } from '@/adapters/system';

import { flushPromises } from './support/android';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };
const NO_ACTIVITY_ERROR = new Error('No Activity found to handle Intent');
const system = createSystemService();

function recordNetworkStates(initialState: typeof ONLINE): boolean[] {
  const states: boolean[] = [];
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  system.subscribeToNetwork((isOnline) => states.push(isOnline));
  return states;
}

function emitNetworkState(state: typeof ONLINE) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

test('openUrl rejects with noAppForLink when no app handles the URL', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(NO_ACTIVITY_ERROR);
  await expect(system.openUrl('https://example.com')).rejects.toMatchObject({
    code: 'noAppForLink',
  });
});

test('openStorePage opens the Play Store app', async () => {
  await system.openStorePage('webView');
  expect(openURL).toHaveBeenLastCalledWith('market://details?id=com.google.android.webview');
});

test('openStorePage opens the browser without the Play Store app', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(NO_ACTIVITY_ERROR);
  await system.openStorePage('app');
  expect(openURL).toHaveBeenLastCalledWith(
    'https://play.google.com/store/apps/details?id=com.formnaap.app',
  );
});

test('copyText writes the clipboard', async () => {
  await system.copyText('नाम');
  expect(setStringAsync).toHaveBeenCalledWith('नाम');
});

test('subscribeToNetwork reports the current state, then each change', async () => {
  const states = recordNetworkStates(ONLINE);
  await flushPromises();
  emitNetworkState(OFFLINE);
  expect(states).toEqual([true, false]);
});

test('subscribeToNetwork drops an initial state that arrives after a change', async () => {
  const states = recordNetworkStates(ONLINE);
  emitNetworkState(OFFLINE);
  await flushPromises();
  expect(states).toEqual([false]);
});

test('subscribeToNetwork reports a network without internet access as offline', async () => {
  const states = recordNetworkStates({ isConnected: true, isInternetReachable: false });
  await flushPromises();
  expect(states).toEqual([false]);
});
