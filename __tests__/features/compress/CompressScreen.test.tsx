import { screen, userEvent } from '@testing-library/react-native';

import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { AppError } from '@/domain/errors';
import { fileRecords } from '@/stores/fileRecords';

const getContext = setUpTestContext();

async function openWithPhoto() {
  const { services } = getContext();
  const file = await services.createPickedFile(await createPhotoJpeg(), 'photo.jpg');
  await renderApp(services);
  await openScreen('compress', { files: [file], limit: { maxKB: 50 } });
  await screen.findByText('Must be under');
  return services;
}

async function openWithResult() {
  const services = await openWithPhoto();
  await pressButton('Run');
  await screen.findByText('Fits');
  return services;
}

test('CompressScreen shows the cause when a typed limit is below 5 KB', async () => {
  await openWithPhoto();
  await userEvent.type(screen.getByLabelText('Or type a limit'), '4');
  await pressButton('Run');
  expect(await screen.findByText('The limit must be at least 5 KB.')).toBeOnTheScreen();
});

test('CompressScreen asks before Back discards an unsaved result', async () => {
  await openWithResult();
  await pressBack();
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('CompressScreen keeps the typed limit after a discarded result', async () => {
  await openWithPhoto();
  await userEvent.type(screen.getByLabelText('Or type a limit'), '75');
  await pressButton('Run');
  await screen.findByText('Fits');
  await pressBack();
  await pressButton('Discard');
  expect(await screen.findByLabelText('Or type a limit')).toHaveDisplayValue('75');
});

test('CompressScreen writes one Library record when Save is retried after a Downloads failure', async () => {
  const services = await openWithResult();
  jest.spyOn(services.downloads, 'save').mockRejectedValueOnce(new AppError('storageFull', 'test'));
  await pressButton('Save');
  await pressButton('OK');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Done' });
  expect(fileRecords.useStore.getState().records).toHaveLength(1);
});

test('CompressScreen opens the app settings from a denied camera permission', async () => {
  const { services } = getContext();
  const openAppSettings = jest.spyOn(services.system, 'openAppSettings');
  services.pickers.queueResult(new AppError('cameraPermissionDenied', 'test'));
  await renderApp(services);
  await openScreen('compress');
  await pressButton(/Camera/);
  await pressButton('Open settings');
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('CompressScreen asks before a tap outside the sheet discards a typed name', async () => {
  await openWithResult();
  await pressButton(/Tap to rename/);
  await userEvent.type(screen.getByLabelText('File name'), 'x');
  await pressButton('Close');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
