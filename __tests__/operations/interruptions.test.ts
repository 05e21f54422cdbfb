import { DEFAULT_PROFILE_ID, type FileRecord } from '@/domain/records';
import { deleteFile, purgeFile, renameFile, restoreFile } from '@/operations/libraryFiles';
import { maintainStorage } from '@/operations/maintainStorage';
import { activateProfile, addProfile, deleteProfile } from '@/operations/profiles';
import { saveToLibrary } from '@/operations/saveResult';
import { fileRecords } from '@/stores/fileRecords';
import { useProfileStore } from '@/stores/profiles';

import type { TestContext } from '../support/createTestServices';
import { interruptAtEachWrite } from '../support/interruptAtEachWrite';
import {
  corruptRecord,
  createPhotoResult,
  hasCompleteFile,
  listFileLocations,
  readLibrary,
  readLibraryNames,
  savePhoto,
} from '../support/libraryFixtures';

const saveOnePhoto = (context: TestContext) => savePhoto(context, 'photo.jpg');

async function saveAndDeletePhoto(context: TestContext) {
  const record = await saveOnePhoto(context);
  await deleteFile(record, context.services.files);
  return record;
}

/** Asha is active and has two files and a deleted one. One name is also in the default profile. */
async function arrangeProfile(context: TestContext) {
  const profile = await addProfile('Asha', context.services.downloads);
  await activateProfile(profile.id);
  const records = [await saveOnePhoto(context)];
  for (const name of ['photo.jpg', 'sign.jpg', 'old.jpg']) {
    records.push(await savePhoto(context, name, profile));
  }
  await deleteFile(records[3], context.services.files);
  return { profile, records };
}

/** Every record that the user can reach, in any listed profile, after Restore on each deleted one. */
async function findAllFiles(context: TestContext): Promise<FileRecord[]> {
  const records: FileRecord[] = [];
  for (const profile of useProfileStore.getState().profiles) {
    for (const record of await fileRecords.readProfile(profile.id)) {
      await restoreFile(record, context.services.files);
      expect(await hasCompleteFile(context, record)).toBe(true);
      records.push(record);
    }
  }
  return records;
}

const getIds = (records: FileRecord[]) => records.map((record) => record.id).sort();

async function expectFileFound(context: TestContext, record: FileRecord) {
  expect(getIds(await findAllFiles(context))).toEqual([record.id]);
}

test('an interrupted save leaves its complete file in its profile, or no file', async () => {
  const outcomes = new Set<string>();
  await interruptAtEachWrite({
    arrange: async (context) => ({
      profile: await addProfile('Asha', context.services.downloads),
      result: await createPhotoResult(context, 'photo.jpg'),
    }),
    act: (context, { profile, result }) =>
      saveToLibrary(result, { profile, sourceTool: 'compress' }, context),
    async verify(context, { profile, result }) {
      const [record] = await findAllFiles(context);
      outcomes.add(record?.name.split('_')[0] ?? 'none');
      expect(await listFileLocations(context)).toEqual(record ? ['library', 'thumbnails'] : []);
      if (record)
        expect(record).toMatchObject({ profileId: profile.id, sizeBytes: result.sizeBytes });
    },
  });
  expect([...outcomes]).toEqual(['none', 'Recovered', 'photo.jpg']);
});

test('an interrupted rename keeps the file', () =>
  interruptAtEachWrite({
    arrange: saveOnePhoto,
    act: (_, record) => renameFile(record, 'new.jpg'),
    verify: expectFileFound,
  }));

test('an interrupted delete leaves the file in the Library or restorable', () =>
  interruptAtEachWrite({
    arrange: saveOnePhoto,
    act: (context, record) => deleteFile(record, context.services.files),
    verify: expectFileFound,
  }));

test('an interrupted restore leaves the file in the Library or restorable', () =>
  interruptAtEachWrite({
    arrange: saveAndDeletePhoto,
    act: (context, record) => restoreFile(record, context.services.files),
    verify: expectFileFound,
  }));

test('an interrupted purge leaves the file restorable, or no trace of it', () =>
  interruptAtEachWrite({
    arrange: saveAndDeletePhoto,
    act: (context, record) => purgeFile(record, context.services.files),
    async verify(context) {
      expect(await readLibrary()).toEqual([]);
      const isRestorable = (await findAllFiles(context)).length === 1;
      expect(await listFileLocations(context)).toEqual(
        isRestorable ? ['library', 'thumbnails'] : [],
      );
    },
  }));

test('an interrupted profile deletion that moves files leaves each in exactly one profile', () =>
  interruptAtEachWrite({
    arrange: arrangeProfile,
    act: (context, { profile }) => deleteProfile(profile, 'moveToDefault', context.services.files),
    async verify(context, { records }) {
      expect(getIds(await findAllFiles(context))).toEqual(getIds(records));
    },
  }));

test('an interrupted profile deletion that deletes files can be repeated', () =>
  interruptAtEachWrite({
    arrange: arrangeProfile,
    act: (context, { profile }) => deleteProfile(profile, 'delete', context.services.files),
    async verify(context, { profile }) {
      await findAllFiles(context);
      await deleteProfile(profile, 'delete', context.services.files);
      expect(await readLibraryNames(DEFAULT_PROFILE_ID)).toEqual(['photo.jpg']);
      expect(await listFileLocations(context)).toEqual(['library', 'thumbnails']);
    },
  }));

test('an interrupted quarantine and recovery finds the file at the next start', () =>
  interruptAtEachWrite({
    async arrange(context) {
      const record = await saveOnePhoto(context);
      await corruptRecord(record);
      return record;
    },
    act: (context) => maintainStorage(context, Date.now()),
    verify: expectFileFound,
  }));
