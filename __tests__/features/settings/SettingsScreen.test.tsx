import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { createFakeAdService } from '@/dev/ads/createFakeAdService';
import { AppError } from '@/domain/errors';
import type { AdService } from '@/services/ads';

const getContext = setUpTestContext();

async function openSettings(ads?: AdService) {
  const { services } = getContext();
  services.system.subscribeToNetwork = (listener) => {
    listener(true);
    return () => {};
  };
  await renderApp({ ...services, ads });
  await openScreen('settings');
  return services;
}

test('SettingsScreen says that a build without an AdService has no ads', async () => {
  await openSettings();
  expect(screen.getByText('This version of the app has no ads.')).toBeOnTheScreen();
});

test.each([
  ['dismissed', 'Watch the video to the end to turn ads off.'],
  ['refuses', 'No video is available now. Try again later.'],
] as const)('SettingsScreen explains a video in mode %s', async (mode, expectedMessage) => {
  await openSettings(createFakeAdService({ getMode: () => mode }));
  await pressButton('Watch video');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('SettingsScreen requests no second video when it is reopened during the first', async () => {
  let dismissVideo = () => {};
  const showRewarded = jest.fn(
    () =>
      new Promise<'dismissed'>((resolve) => {
        dismissVideo = () => resolve('dismissed');
      }),
  );
  await openSettings({ ...createFakeAdService(), showRewarded });
  await pressButton('Watch video');
  await pressBack();
  await openScreen('settings');
  await pressButton('Loading video…');
  await act(dismissVideo);
  expect(showRewarded).toHaveBeenCalledTimes(1);
});

test('SettingsScreen opens the store page from Rate the app', async () => {
  const { system } = await openSettings();
  const openStorePage = jest.spyOn(system, 'openStorePage');
  await userEvent.press(screen.getByRole('link', { name: /Rate the app/ }));
  expect(openStorePage).toHaveBeenCalledWith('app');
});

test('SettingsScreen shows the cause when the theme cannot be stored', async () => {
  await openSettings();
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(await screen.findByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('OfficialSourcesScreen shows the cause when no app opens a link', async () => {
  const { system } = await openSettings();
  jest.spyOn(system, 'openUrl').mockRejectedValue(new AppError('noAppForLink', 'test'));
  await pressButton(/Official sources/);
  await userEvent.press(await screen.findByRole('link', { name: /ibps\.in/ }));
  expect(await screen.findByText('No app can open this link')).toBeOnTheScreen();
});

test('SettingsScreen applies the theme to what Android draws', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await openSettings();
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
