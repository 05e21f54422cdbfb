import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadSettings, updateSettings, useSettingsStore } from '@/stores/settings';

const getSettings = () => useSettingsStore.getState().settings;

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadSettings('hi');
});

test('loadSettings starts a first run in the device language', () => {
  expect(useSettingsStore.getState()).toMatchObject({
    isFirstRun: true,
    settings: { language: 'hi' },
  });
});

test('updateSettings stores the changes of concurrent calls', async () => {
  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ language: 'en' })]);
  await loadSettings('hi');
  expect(getSettings()).toMatchObject({ theme: 'dark', language: 'en' });
});

test('updateSettings drops only the changes of a failed write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('I/O error'));
  await Promise.allSettled([updateSettings({ theme: 'dark' }), updateSettings({ language: 'en' })]);
  expect(getSettings()).toMatchObject({ theme: 'system', language: 'en' });
});
