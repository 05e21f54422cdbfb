import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getRecordUri } from '@/operations/locations';

import { readLibraryNames, savePhoto, setUpLibrary } from '../../support/libraryFixtures';
import { pressButton, renderApp } from '../../support/renderApp';

const getContext = setUpLibrary();

async function openLibrary(...names: string[]) {
  const records = [];
  for (const name of names) records.push(await savePhoto(getContext(), name));
  await renderApp(getContext().services);
  await pressButton('See all');
  return records;
}

const expectLibrary = (names: string[]) =>
  waitFor(async () => expect(await readLibraryNames()).toEqual(names));

async function selectAll() {
  await pressButton('Select files');
  await pressButton('Select all');
}

test('Delete skips a selected file that the search hides', async () => {
  await openLibrary('photo.jpg', 'sign.jpg');
  await selectAll();
  await userEvent.type(screen.getByLabelText('Search by name'), 'sign');
  await pressButton('Delete');
  await screen.findByText('Deleted sign.jpg');
  await expectLibrary(['photo.jpg']);
});

test('Undo restores every file of a deleted selection', async () => {
  await openLibrary('photo.jpg', 'sign.jpg');
  await selectAll();
  await pressButton('Delete');
  await screen.findByText('Deleted 2 files');
  await pressButton('Undo');
  await expectLibrary(['photo.jpg', 'sign.jpg']);
});

test('Delete in the viewer returns to the Library', async () => {
  await openLibrary('photo.jpg');
  await pressButton(/^photo\.jpg/);
  await pressButton('More options');
  await pressButton('Delete');
  expect(await screen.findByText('No files yet')).toBeVisible();
});

test('Undo stays after a delete in the viewer', async () => {
  await openLibrary('photo.jpg');
  await pressButton(/^photo\.jpg/);
  await pressButton('More options');
  await pressButton('Delete');
  await screen.findByText('No files yet');
  await pressButton('Undo');
  await expectLibrary(['photo.jpg']);
});

test('Undo does not follow the user into the viewer', async () => {
  await openLibrary('photo.jpg', 'sign.jpg');
  await pressButton('Options for sign.jpg');
  await pressButton('Delete');
  await screen.findByText('Deleted sign.jpg');
  await pressButton(/^photo\.jpg/);
  await screen.findByRole('button', { name: 'More options' });
  expect(screen.queryByText('Deleted sign.jpg')).toBeNull();
});

test('Share explains that a file is missing from disk', async () => {
  const { files } = getContext().services;
  const [record] = await openLibrary('photo.jpg');
  await files.remove(getRecordUri(files, record));
  await pressButton('Options for photo.jpg');
  await pressButton('Share');
  expect(await screen.findByText('This file can’t be found')).toBeOnTheScreen();
});
