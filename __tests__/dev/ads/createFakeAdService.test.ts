import { createFakeAdService } from '@/dev/ads/createFakeAdService';

afterEach(() => jest.useRealTimers());

test.each(['completed', 'dismissed'] as const)('showRewarded resolves to mode %s', async (mode) => {
  await expect(createFakeAdService({ getMode: () => mode }).showRewarded()).resolves.toBe(mode);
});

test('showRewarded completes after 5 s in mode slow', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  void createFakeAdService({ getMode: () => 'slow' })
    .showRewarded()
    .then(onResult);

  await jest.advanceTimersByTimeAsync(4999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith('completed');
});

test('showRewarded rejects in mode refuses', async () => {
  const ads = createFakeAdService({ getMode: () => 'refuses' });
  await expect(ads.showRewarded()).rejects.toThrow('refuses');
});

test('loadBanner rejects when offline', async () => {
  const ads = createFakeAdService({ isOnline: () => false });
  await expect(ads.loadBanner()).rejects.toThrow('offline');
});
