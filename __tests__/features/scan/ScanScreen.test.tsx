import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import { openScreen, pressBack, pressButton, renderApp } from '@/__tests__/support/renderApp';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { AppError } from '@/domain/errors';
import { DEFAULT_PROFILE_ID } from '@/domain/records';
import { scanDrafts } from '@/stores/scanDrafts';

const getContext = setUpTestContext();

async function readDraftNames() {
  const drafts = await scanDrafts.readProfile(DEFAULT_PROFILE_ID);
  return drafts.flatMap(({ sources }) => sources.map(({ name }) => name));
}

const waitForDraft = (names: string[]) =>
  waitFor(async () => expect(await readDraftNames()).toEqual(names));

const PAGE_NAMES = ['a.jpg', 'b.jpg', 'c.jpg'];

async function openWithPages() {
  const { services } = getContext();
  const bytes = await createPhotoJpeg({ width: 100, height: 140 });
  const files = await Promise.all(PAGE_NAMES.map((name) => services.createPickedFile(bytes, name)));
  await renderApp(services);
  await openScreen('scan', { files });
  await screen.findByText('3 pages');
  await waitForDraft(PAGE_NAMES);
  return services;
}

async function movePageOneTo(text: string) {
  const nativeEvent = { layout: { width: 360, height: 500 } };
  await fireEvent(screen.getByTestId('sortable-grid'), 'layout', { nativeEvent });
  await pressButton('Page 1');
  await pressButton(/Move to page number/);
  await userEvent.type(await screen.findByLabelText('New page number (1–3)'), text);
  await pressButton('Move');
}

async function startExport() {
  await pressButton('Next');
  await pressButton('Make PDF');
}

test('ScanScreen moves a page to a number typed in Devanagari', async () => {
  await openWithPages();
  await movePageOneTo('३');
  await waitForDraft(['b.jpg', 'c.jpg', 'a.jpg']);
});

test('ScanScreen refuses a page number past the last page', async () => {
  await openWithPages();
  await movePageOneTo('4');
  expect(await screen.findByText('Type a number from 1 to 3.')).toBeOnTheScreen();
});

test('ScanScreen keeps the draft after a failed job', async () => {
  const { files } = await openWithPages();
  jest.spyOn(files, 'writeBytes').mockRejectedValue(new AppError('storageFull', 'no space'));
  await startExport();
  await screen.findByRole('button', { name: 'Try again' });
  expect(await readDraftNames()).toEqual(PAGE_NAMES);
});

test('ScanScreen keeps the pages and the draft after a cancelled job', async () => {
  const { files } = await openWithPages();
  jest.spyOn(files, 'writeBytes').mockReturnValue(new Promise(() => {}));
  await startExport();
  await pressButton('Cancel');
  expect(await screen.findByText('All pages in one PDF')).toBeOnTheScreen();
  expect(await readDraftNames()).toEqual(PAGE_NAMES);
});

test('ScanScreen removes the draft when the user leaves with Discard', async () => {
  await openWithPages();
  await pressBack();
  await pressButton('Discard');
  await waitForDraft([]);
});

async function continueInCompress() {
  const services = await openWithPages();
  await startExport();
  await pressButton('Use in a tool');
  await pressButton(/Compress to KB/);
  await screen.findByText('Must be under');
  return services;
}

async function finishCompress() {
  await pressButton('Run');
  await screen.findByText('Fits');
  await pressButton('Save');
  await pressButton('Done');
}

test('ScanScreen removes the draft when a later tool saves its pages', async () => {
  await continueInCompress();
  await finishCompress();
  await waitForDraft([]);
});

test('ScanScreen keeps the draft when a later tool saves another file instead', async () => {
  const services = await continueInCompress();
  services.pickers.queueResult([await services.createPickedFile(await createPhotoJpeg(), 'd.jpg')]);
  await pressButton('Change');
  await pressButton(/Gallery/);
  await screen.findByText('d.jpg');
  await finishCompress();
  await screen.findByText('Unfinished scan');
  expect(await readDraftNames()).toEqual(PAGE_NAMES);
});
