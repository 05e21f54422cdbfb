import AsyncStorage from '@react-native-async-storage/async-storage';
import { PDFDocument } from 'pdf-lib';

import { PDF_MIME } from '@/domain/files';
import { DEFAULT_PROFILE_ID } from '@/domain/records';
import { deleteFile } from '@/operations/libraryFiles';
import { buildRecordPath, getRecordUri } from '@/operations/locations';
import { maintainStorage } from '@/operations/maintainStorage';
import { activateProfile, addProfile } from '@/operations/profiles';
import { createId } from '@/services/createId';
import { fileRecords } from '@/stores/fileRecords';
import { useProfileStore } from '@/stores/profiles';

import {
  corruptRecord,
  listFileLocations,
  PHOTO_SIZE,
  readLibrary,
  readLibraryNames,
  restartApp,
  savePhoto,
  setUpLibrary,
} from '../support/libraryFixtures';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const getContext = setUpLibrary();
const getFiles = () => getContext().services.files;

async function saveForAsha() {
  const profile = await addProfile('Asha', getContext().services.downloads);
  return savePhoto(getContext(), 'photo.jpg', profile);
}

async function writeOrphanPdf(): Promise<string> {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.addPage();
  const path = buildRecordPath({ id: createId(), profileId: DEFAULT_PROFILE_ID, mime: PDF_MIME });
  const uri = getRecordUri(getFiles(), { uri: path });
  await getFiles().writeBytes(uri, await pdf.save());
  return uri;
}

test('maintainStorage purges an expired file of an inactive profile', async () => {
  await deleteFile(await saveForAsha(), getFiles());
  await restartApp(getContext(), Date.now() + 7 * MS_PER_DAY);
  expect(await listFileLocations(getContext())).toEqual([]);
  expect(await fileRecords.listIds()).toEqual([]);
});

test('maintainStorage keeps a deleted file until its seventh day ends', async () => {
  await deleteFile(await saveForAsha(), getFiles());
  await restartApp(getContext(), Date.now() + 6.99 * MS_PER_DAY);
  expect(await listFileLocations(getContext())).toEqual(['thumbnails', 'trash']);
});

test('maintainStorage recovers the file of a quarantined record into its profile', async () => {
  const record = await saveForAsha();
  await corruptRecord(record);
  await restartApp(getContext());
  const { id, uri, sizeBytes } = record;
  expect(await readLibrary(record.profileId)).toMatchObject([
    { id, uri, sizeBytes, ...PHOTO_SIZE },
  ]);
});

test('maintainStorage recovers a deleted file as deleted', async () => {
  const record = await saveForAsha();
  await deleteFile(record, getFiles());
  await corruptRecord(record);
  await restartApp(getContext());
  expect(await fileRecords.readByIds([record])).toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('maintainStorage reads the page count of a recovered PDF', async () => {
  await writeOrphanPdf();
  await restartApp(getContext());
  expect(await readLibrary()).toMatchObject([{ mime: PDF_MIME, pageCount: 2 }]);
});

test('maintainStorage marks a recovered PDF that needs a password as locked', async () => {
  const uri = await writeOrphanPdf();
  const params = { input: { uri }, password: 'abcd', outputUri: uri };
  await getContext().services.engine.run('lockPdf', params);
  await restartApp(getContext());
  expect(await readLibrary()).toMatchObject([{ isLocked: true }]);
});

test('maintainStorage recreates an active profile whose record is quarantined', async () => {
  const record = await saveForAsha();
  await activateProfile(record.profileId);
  await AsyncStorage.setItem(`profile:${record.profileId}`, 'not JSON');
  await restartApp(getContext());
  expect(useProfileStore.getState().profiles[1].id).toBe(record.profileId);
  expect(fileRecords.useStore.getState().records).toEqual([record]);
});

test('maintainStorage keeps the files of each profile apart after every record is lost', async () => {
  const { profileId } = await saveForAsha();
  await savePhoto(getContext(), 'mine.jpg');
  await AsyncStorage.clear();
  await restartApp(getContext());
  expect(useProfileStore.getState().profiles[1].id).toBe(profileId);
  expect([(await readLibrary()).length, (await readLibrary(profileId)).length]).toEqual([1, 1]);
});

test('maintainStorage does not recover a file that is saved while it runs', async () => {
  await Promise.all([
    maintainStorage(getContext(), Date.now()),
    savePhoto(getContext(), 'photo.jpg'),
  ]);
  expect(await readLibraryNames()).toEqual(['photo.jpg']);
});
