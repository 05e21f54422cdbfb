import AsyncStorage from '@react-native-async-storage/async-storage';

import { saveToDownloads, saveToLibrary } from '@/operations/saveResult';
import { INITIAL_PROFILE } from '@/stores/profiles';

import {
  createPhotoResult,
  listFileLocations,
  readLibraryNames,
  savePhoto,
  setUpLibrary,
} from '../support/libraryFixtures';

const getContext = setUpLibrary();

test('saveToLibrary gives concurrent saves of one name different names', async () => {
  await Promise.all([savePhoto(getContext(), 'photo.jpg'), savePhoto(getContext(), 'photo.jpg')]);
  expect(await readLibraryNames()).toEqual(['photo (2).jpg', 'photo.jpg']);
});

test('saveToLibrary writes no thumbnail for a locked result', async () => {
  const result = { ...(await createPhotoResult(getContext(), 'a.jpg')), password: 'abcd' };
  await saveToLibrary(result, { profile: INITIAL_PROFILE, sourceTool: 'lock' }, getContext());
  expect(await listFileLocations(getContext())).toEqual(['library']);
});

test('saveToLibrary succeeds when the thumbnail cannot be rendered', async () => {
  jest.spyOn(getContext().services.images, 'decode').mockRejectedValue(new Error('out of memory'));
  await savePhoto(getContext(), 'photo.jpg');
  expect(await readLibraryNames()).toEqual(['photo.jpg']);
});

test('saveToLibrary leaves no file when the record cannot be written', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(savePhoto(getContext(), 'photo.jpg')).rejects.toMatchObject({ code: 'storageFull' });
  expect(await listFileLocations(getContext())).toEqual([]);
});

test('saveToDownloads adds a counter instead of overwriting', async () => {
  const result = await createPhotoResult(getContext(), 'photo.jpg');
  const save = () => saveToDownloads(result, ['Form Naap'], getContext().services);
  expect([await save(), await save()]).toEqual(['photo.jpg', 'photo (2).jpg']);
});
