import { screen, userEvent } from '@testing-library/react-native';

import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import type { PhotoRule } from '@/domain/photoRule';

const getContext = setUpTestContext();

const SLOT_RULE: PhotoRule = {
  subject: 'portrait',
  size: { kind: 'exact', width: 200, height: 230 },
  limit: { minKB: 20, maxKB: 50 },
  fileName: 'photo.jpg',
};

async function saveBankPreset() {
  await openScreen('photo');
  await userEvent.press(await screen.findByRole('radio', { name: /Custom/ }));
  await userEvent.paste(screen.getByLabelText('Width (px)'), '200');
  await userEvent.paste(screen.getByLabelText('Height (px)'), '230');
  await userEvent.paste(screen.getByLabelText('Maximum KB'), '50');
  await pressButton('Save size');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Bank');
  await pressButton('Save size');
  await screen.findByRole('radio', { name: /Bank/ });
}

beforeEach(() => renderApp(getContext().services));

test('a photoRule replaces the presets and sets the result', async () => {
  const file = await getContext().services.createPickedFile(await createPhotoJpeg());
  await openScreen('photo', { photoRule: SLOT_RULE, files: [file] });
  await screen.findByText('Use this crop');
  expect(screen.queryByRole('radio')).toBeNull();
  await pressButton('Use this crop');

  expect(await screen.findByText('photo.jpg')).toBeOnTheScreen();
  expect(screen.getByText('200 × 230')).toBeOnTheScreen();
});

test('a saved size is offered when the tool opens again', async () => {
  await saveBankPreset();
  await pressBack();
  await openScreen('photo');

  expect(await screen.findByText('200 × 230 px · Under 50 KB')).toBeOnTheScreen();
});

test('deleting the selected size selects Passport', async () => {
  await saveBankPreset();
  await pressButton('Delete Bank');

  expect(await screen.findByRole('radio', { name: /Passport/, checked: true })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Bank/ })).toBeNull();
});
