import { screen, userEvent } from '@testing-library/react-native';

import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';

const CARD_SIZE = { width: 856, height: 540 };
const SQUARE_SIZE = { width: 600, height: 600 };

const getContext = setUpTestContext();

/** Resolves when the next step shows `expectedText`. */
async function scanSide(buttonName: string, expectedText: string, size = CARD_SIZE) {
  const { services } = getContext();
  services.pickers.queueResult([await services.createPickedFile(await createPhotoJpeg(size))]);
  await pressButton(buttonName);
  await pressButton(/Finds the edges/);
  return screen.findByText(expectedText);
}

async function openIdCard(recognizedText: Promise<string>) {
  const { services } = getContext();
  jest.spyOn(services.ocr, 'recognizeText').mockReturnValue(recognizedText);
  await renderApp(services);
  await openScreen('idCard');
}

async function openLayout(recognizedText: Promise<string>) {
  await openIdCard(recognizedText);
  await scanSide('Add the front', 'Retake');
  await scanSide('Add the back', 'Card size');
}

test('IdCardScreen asks for a crop when the scanner returns no card shape', async () => {
  await openIdCard(Promise.resolve(''));
  expect(await scanSide('Add the front', 'Crop the front', SQUARE_SIZE)).toBeOnTheScreen();
});

test('IdCardScreen saves under the fallback name while OCR has not answered', async () => {
  await openLayout(new Promise(() => {}));
  await pressButton('Make PDF');
  await pressButton('Save');
  expect(await screen.findByText(/Downloads.*ID_card_[\d-]+\.pdf/)).toBeOnTheScreen();
});

test("IdCardScreen names the file after the user's own label", async () => {
  await openLayout(Promise.resolve('INCOME TAX DEPARTMENT'));
  await pressButton(/PAN card/);
  await pressButton('Type another name');
  await userEvent.type(await screen.findByLabelText('Card type'), 'कॉलेज ID');
  await pressButton('Done');
  await pressButton('Make PDF');
  expect(await screen.findByText('कॉलेज ID.pdf')).toBeOnTheScreen();
});

test('IdCardScreen keeps a side when its retake is abandoned', async () => {
  await openLayout(Promise.resolve(''));
  await pressBack();
  await scanSide('Retake', 'Crop the back', SQUARE_SIZE);
  await pressBack();
  expect(await screen.findAllByRole('button', { name: 'Retake' })).toHaveLength(2);
});

test('IdCardScreen takes two route files as the front and the back', async () => {
  const { services } = getContext();
  const file = await services.createPickedFile(await createPhotoJpeg(CARD_SIZE));
  await renderApp(services);
  await openScreen('idCard', { files: [file, file] });
  await pressButton('Use this crop');
  expect(await screen.findByText('Crop the back')).toBeOnTheScreen();
});
