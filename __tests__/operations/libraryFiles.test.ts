import { deleteFile, purgeFile, renameFile, restoreFile } from '@/operations/libraryFiles';
import { getTrashUri } from '@/operations/locations';
import { fileRecords } from '@/stores/fileRecords';

import {
  listFileLocations,
  readLibraryNames,
  savePhoto,
  setUpLibrary,
} from '../support/libraryFixtures';

const getContext = setUpLibrary();
const getFiles = () => getContext().services.files;

async function saveAndDelete(name: string) {
  const record = await savePhoto(getContext(), name);
  await deleteFile(record, getFiles());
  return record;
}

test('renameFile adds a counter to a name that is taken in another case', async () => {
  await savePhoto(getContext(), 'Photo.jpg');
  await renameFile(await savePhoto(getContext(), 'other.jpg'), 'photo.jpg');
  expect(await readLibraryNames()).toEqual(['Photo.jpg', 'photo (2).jpg']);
});

test('renameFile changes the case of the same name without a counter', async () => {
  await renameFile(await savePhoto(getContext(), 'photo.jpg'), 'PHOTO.jpg');
  expect(await readLibraryNames()).toEqual(['PHOTO.jpg']);
});

test('deleteFile moves the file to the trash directory', async () => {
  await saveAndDelete('photo.jpg');
  expect(await listFileLocations(getContext())).toEqual(['thumbnails', 'trash']);
});

test('restoreFile adds a counter when the name was taken meanwhile', async () => {
  const record = await saveAndDelete('photo.jpg');
  await savePhoto(getContext(), 'photo.jpg');
  await restoreFile(record, getFiles());
  expect(await readLibraryNames()).toEqual(['photo (2).jpg', 'photo.jpg']);
});

test('restoreFile rejects with missingFile when the file is gone', async () => {
  const record = await saveAndDelete('photo.jpg');
  await getFiles().remove(getTrashUri(getFiles(), record));
  await expect(restoreFile(record, getFiles())).rejects.toMatchObject({ code: 'missingFile' });
});

test('restoreFile does not recreate the record of a purged file', async () => {
  const record = await saveAndDelete('photo.jpg');
  await purgeFile(record, getFiles());
  await restoreFile(record, getFiles());
  expect(await fileRecords.listIds()).toEqual([]);
});

test('purgeFile keeps a file that was restored meanwhile', async () => {
  const record = await saveAndDelete('photo.jpg');
  await Promise.all([restoreFile(record, getFiles()), purgeFile(record, getFiles())]);
  expect(await readLibraryNames()).toEqual(['photo.jpg']);
});
