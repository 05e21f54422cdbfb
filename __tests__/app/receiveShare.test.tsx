import { act, screen } from '@testing-library/react-native';

import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { AppError } from '@/domain/errors';
import type { IncomingShare } from '@/services/sharing';

const getContext = setUpTestContext();

async function createPhoto(name: string) {
  return getContext().services.createPickedFile(
    await createPhotoJpeg({ width: 800, height: 600 }),
    name,
  );
}

function createTextFile(name: string) {
  return getContext().services.createPickedFile(Buffer.from('text'), name);
}

async function sendShare(share: IncomingShare | Promise<IncomingShare>) {
  await act(() => getContext().services.intake.receiveShare(share));
}

async function openShareInCompress(name: string) {
  await sendShare({ files: [await createPhoto(name)] });
  await screen.findByText(/from another app/);
  await pressButton(/Compress to KB/);
  await screen.findByText('Must be under');
}

beforeEach(() => renderApp(getContext().services));

test('receiveShare offers photo tools for JPEG bytes with a PDF name', async () => {
  await sendShare({ files: [await createPhoto('photo.pdf')] });
  expect(await screen.findByRole('button', { name: /Images to PDF/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Watermark/ })).toBeNull();
});

test('receiveShare explains an unsupported file', async () => {
  await sendShare({ files: [await createTextFile('notes.txt')] });
  expect(await screen.findByText('This is not a PDF or a photo')).toBeOnTheScreen();
});

test('receiveShare lists three rejected files and counts the others', async () => {
  await sendShare({ files: await Promise.all(['a', 'b', 'c', 'd', 'e'].map(createTextFile)) });
  expect(
    await screen.findByText(/^a: .* b: .* c: This is not a PDF or a photo and 2 more$/),
  ).toBeOnTheScreen();
});

test('receiveShare explains a text or link share', async () => {
  await sendShare({ files: [] });
  expect(await screen.findByText('No file was shared')).toBeOnTheScreen();
});

test('receiveShare shows the cause of a failed copy', async () => {
  await sendShare({ error: new AppError('storageFull', 'test') });
  expect(await screen.findByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('receiveShare shows progress until a slow copy ends', async () => {
  let finishCopy = () => {};
  await sendShare(
    new Promise((resolve) => {
      finishCopy = () => resolve({ files: [] });
    }),
  );
  await screen.findByText('Getting the shared files…');
  await act(finishCopy);
  expect(screen.queryByText('Getting the shared files…')).toBeNull();
});

test('receiveShare releases only the rejected file while its sheet is open', async () => {
  const textFile = await createTextFile('notes.txt');
  await sendShare({ files: [textFile, await createPhoto('photo.jpg')] });
  await screen.findByText('1 file is left out');
  expect(getContext().services.pickers.releasedFiles).toEqual([textFile]);
});

test('receiveShare hides an open sheet until the tool closes', async () => {
  await openScreen('compress');
  await screen.findByText('Take a photo now');
  await openShareInCompress('photo.jpg');
  expect(screen.queryByText('Take a photo now')).toBeNull();
  await pressBack();
  expect(await screen.findByText('Take a photo now')).toBeOnTheScreen();
});

test('receiveShare lets a running job finish below the tool', async () => {
  const { images } = getContext().services;
  await openScreen('compress', { files: [await createPhoto('first.jpg')], limit: { maxKB: 20 } });
  await screen.findByText('Must be under');
  let resumeJob = () => {};
  const pause = new Promise<void>((resolve) => {
    resumeJob = resolve;
  });
  const decode = images.decode.bind(images);
  jest.spyOn(images, 'decode').mockImplementation((...args) => pause.then(() => decode(...args)));
  await pressButton('Run');
  await screen.findByRole('button', { name: 'Cancel' });

  await openShareInCompress('second.jpg');
  resumeJob();
  await pressBack();
  expect(await screen.findByText('Fits')).toBeOnTheScreen();
});
