import { deleteFile } from '@/operations/libraryFiles';
import { getRecordUri } from '@/operations/locations';
import { activateProfile, addProfile, deleteProfile, renameProfile } from '@/operations/profiles';
import { getDownloadsDirectory, saveToDownloads } from '@/operations/saveResult';
import { loadStores } from '@/operations/startup';
import { fileRecords } from '@/stores/fileRecords';
import { INITIAL_PROFILE, useProfileStore } from '@/stores/profiles';
import { useSettingsStore } from '@/stores/settings';

import {
  hasCompleteFile,
  listFileLocations,
  readLibrary,
  readLibraryNames,
  savePhoto,
  setUpLibrary,
} from '../support/libraryFixtures';

const getContext = setUpLibrary();
const getServices = () => getContext().services;
const addNamedProfile = (name: string) => addProfile(name, getServices().downloads);
const getProfiles = () => useProfileStore.getState().profiles;

async function addWithDownload(name: string) {
  const profile = await addNamedProfile(name);
  const record = await savePhoto(getContext(), 'photo.jpg', profile);
  const uri = getRecordUri(getServices().files, record);
  await saveToDownloads({ ...record, uri }, getDownloadsDirectory(profile), getServices());
  return { profile, record };
}

test('addProfile gives names that strip to the same text separate directories', async () => {
  const profiles = await Promise.all(['A/B', 'ab', 'A:B'].map(addNamedProfile));
  expect(profiles.map((profile) => profile.directoryName)).toEqual(['AB', 'ab (2)', 'AB (3)']);
});

test('addProfile does not reuse the existing directory of a deleted profile', async () => {
  const { profile } = await addWithDownload('Asha');
  await deleteProfile(profile, 'delete', getServices().files);
  expect((await addNamedProfile('Asha')).directoryName).toBe('Asha (2)');
});

test('addProfile does not reuse the existing directory of a renamed profile', async () => {
  const { profile } = await addWithDownload('Asha');
  await renameProfile(profile, 'Asha Devi', getServices().downloads);
  await addNamedProfile('Asha');
  expect(getProfiles().map((other) => other.directoryName)).toEqual([
    undefined,
    'Asha Devi',
    'Asha (2)',
  ]);
});

test('renameProfile keeps the directory when the name strips to the same text', async () => {
  const { profile } = await addWithDownload('Asha');
  await renameProfile(profile, 'Asha.', getServices().downloads);
  expect(getProfiles()[1]).toMatchObject({ name: 'Asha.', directoryName: 'Asha' });
});

test('renameProfile gives the default profile no directory', async () => {
  await renameProfile(INITIAL_PROFILE, 'Ravi', getServices().downloads);
  await loadStores('en');
  expect(getProfiles()).toEqual([{ ...INITIAL_PROFILE, name: 'Ravi' }]);
});

test('activateProfile loads only the files of that profile', async () => {
  await savePhoto(getContext(), 'mine.jpg');
  const { profile, record } = await addWithDownload('Asha');
  await activateProfile(profile.id);
  expect(fileRecords.useStore.getState().records).toEqual([record]);
});

test('deleteProfile rejects the default profile', async () => {
  await expect(deleteProfile(INITIAL_PROFILE, 'delete', getServices().files)).rejects.toThrow(
    'default',
  );
});

test('deleteProfile activates the default profile in place of the deleted one', async () => {
  const profile = await addNamedProfile('Asha');
  await activateProfile(profile.id);
  await deleteProfile(profile, 'delete', getServices().files);
  expect(useSettingsStore.getState().settings.activeProfileId).toBe(INITIAL_PROFILE.id);
});

test('deleteProfile moves a file with its id and its bytes', async () => {
  const { profile, record } = await addWithDownload('Asha');
  await deleteProfile(profile, 'moveToDefault', getServices().files);
  const [moved] = await readLibrary();
  expect(moved.id).toBe(record.id);
  expect(await hasCompleteFile(getContext(), moved)).toBe(true);
});

test('deleteProfile adds a counter to a moved name that is taken', async () => {
  await savePhoto(getContext(), 'photo.jpg');
  const { profile } = await addWithDownload('Asha');
  await deleteProfile(profile, 'moveToDefault', getServices().files);
  expect(await readLibraryNames()).toEqual(['photo (2).jpg', 'photo.jpg']);
});

test('deleteProfile removes Library and Recently deleted files from disk', async () => {
  const { profile } = await addWithDownload('Asha');
  await deleteFile(await savePhoto(getContext(), 'old.jpg', profile), getServices().files);
  await deleteProfile(profile, 'delete', getServices().files);
  expect(await listFileLocations(getContext())).toEqual([]);
});

test('deleteProfile keeps the copies in Downloads', async () => {
  const { profile } = await addWithDownload('Asha');
  await deleteProfile(profile, 'delete', getServices().files);
  expect(await getServices().downloads.exists(['Form Naap', 'Asha', 'photo.jpg'])).toBe(true);
});

test('deleteProfile keeps the bytes of a file that an interrupted move put in the default profile', async () => {
  const { profile, record } = await addWithDownload('Asha');
  await fileRecords.put({ ...record, profileId: INITIAL_PROFILE.id });
  await deleteProfile(profile, 'delete', getServices().files);
  expect(await hasCompleteFile(getContext(), record)).toBe(true);
});
