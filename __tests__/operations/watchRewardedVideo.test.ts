import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAdService, type AdMode } from '@/dev/ads/createFakeAdService';
import { REWARDED_TIMEOUT_MS, watchRewardedVideo } from '@/operations/watchRewardedVideo';
import type { AdService } from '@/services/ads';
import { loadSettings, useSettingsStore } from '@/stores/settings';

const createAds = (mode: AdMode) => createFakeAdService({ getMode: () => mode });

async function watchToEnd(ads: AdService) {
  const outcome = watchRewardedVideo(ads);
  await jest.runAllTimersAsync();
  await loadSettings('en');
  return { outcome: await outcome, adFreeUntil: useSettingsStore.getState().settings.adFreeUntil };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadSettings('en');
  jest.useFakeTimers({ now: Date.parse('2027-01-01T10:00:00Z') });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['completed', '2027-01-02T10:00:00.000Z'],
  ['slow', '2027-01-02T10:00:05.000Z'],
] as const)(
  'watchRewardedVideo stores 24 h from the end of a %s video',
  async (mode, adFreeUntil) => {
    expect(await watchToEnd(createAds(mode))).toEqual({ outcome: 'completed', adFreeUntil });
  },
);

test.each([
  ['dismissed', createAds('dismissed')],
  ['refused', createAds('refuses')],
  ['offline', createFakeAdService({ isOnline: () => false })],
])('watchRewardedVideo grants nothing when the outcome is %s', async (outcome, ads) => {
  expect(await watchToEnd(ads)).toEqual({ outcome, adFreeUntil: undefined });
});

test('watchRewardedVideo grants nothing for a video that completes after the timeout', async () => {
  const ads: AdService = {
    ...createAds('completed'),
    showRewarded: () =>
      new Promise((resolve) => setTimeout(() => resolve('completed'), REWARDED_TIMEOUT_MS + 1)),
  };
  expect(await watchToEnd(ads)).toEqual({ outcome: 'timeout', adFreeUntil: undefined });
});
