import '@/locales';

import { render, screen } from '@testing-library/react-native';

import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { AdSlot } from '@/components/ads/AdSlot';
import { createFakeAdService, type AdMode } from '@/dev/ads/createFakeAdService';
import { getAdFreeUntil } from '@/domain/adFree';
import { ServicesContext } from '@/hooks/useServices';
import { updateSettings } from '@/stores/settings';

const getContext = setUpTestContext();

interface SlotOptions {
  mode?: AdMode;
  isOnline?: boolean;
  adFreeUntil?: string;
}

/** Returns the spy on `loadBanner`. */
async function renderSlot({ mode = 'completed', isOnline = true, adFreeUntil }: SlotOptions) {
  const { services } = getContext();
  const ads = createFakeAdService({ getMode: () => mode });
  const loadBanner = jest.spyOn(ads, 'loadBanner');
  services.system.subscribeToNetwork = (listener) => {
    listener(isOnline);
    return () => {};
  };
  await updateSettings({ adFreeUntil });
  await render(
    <ServicesContext value={{ ...services, ads }}>
      <AdSlot />
    </ServicesContext>,
  );
  return loadBanner;
}

test('AdSlot shows a labelled banner online, after adFreeUntil has passed', async () => {
  await renderSlot({ adFreeUntil: '2020-01-01T00:00:00.000Z' });
  expect(await screen.findByText('Advertisement')).toBeOnTheScreen();
});

test.each([
  ['offline', { isOnline: false }],
  ['before adFreeUntil', { adFreeUntil: getAdFreeUntil(Date.now()) }],
])('AdSlot requests no banner %s', async (_title, options) => {
  expect(await renderSlot(options)).not.toHaveBeenCalled();
});

test('AdSlot shows no label when the banner is refused', async () => {
  await renderSlot({ mode: 'refuses' });
  expect(screen.queryByText('Advertisement')).toBeNull();
});

test('AdSlot renders nothing without an AdService', async () => {
  await render(
    <ServicesContext value={getContext().services}>
      <AdSlot />
    </ServicesContext>,
  );
  expect(screen.toJSON()).toBeNull();
});
