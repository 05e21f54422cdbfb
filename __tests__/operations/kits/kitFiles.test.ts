import { DEFAULT_PROFILE_ID } from '@/domain/records';
import { attachFiles, createKit, deleteKit, updateKit } from '@/operations/kits/editKit';
import { deleteFile, purgeFile, renameFile, restoreFile } from '@/operations/libraryFiles';
import { getRecordUri } from '@/operations/locations';
import { activateProfile, addProfile, deleteProfile } from '@/operations/profiles';
import { formKits } from '@/stores/formKits';

import { createPhotoJpeg } from '../../support/imageFixtures';
import { createKitWithSlots, readKitStatus } from '../../support/kitFixtures';
import {
  readLibraryNames,
  restartApp,
  savePhoto,
  setUpLibrary,
} from '../../support/libraryFixtures';

const getContext = setUpLibrary();
const getKits = () => formKits.useStore.getState().records;
const readSlotState = async () => (await readKitStatus(getContext().services)).slotStates[0];

async function createFilledKit() {
  const record = await savePhoto(getContext(), 'Me.jpg');
  const kitId = await createKitWithSlots([{ record }]);
  return { record, kitId, files: getContext().services.files };
}

async function createFilledKitInNewProfile() {
  const profile = await addProfile('Asha', getContext().services.downloads);
  await activateProfile(profile.id);
  await createKitWithSlots(
    [{ record: await savePhoto(getContext(), 'Me.jpg', profile) }],
    profile.id,
  );
  return profile;
}

test('a slot stays ready after a restart', async () => {
  await createFilledKit();
  await restartApp(getContext());
  expect(await readSlotState()).toMatchObject({ status: 'ready' });
});

test('a slot keeps a renamed file', async () => {
  const { record } = await createFilledKit();
  await renameFile(record, 'New.jpg');
  expect(await readSlotState()).toMatchObject({ status: 'ready', record: { name: 'New.jpg' } });
});

test('a slot is empty while its file is deleted, and ready after the restore', async () => {
  const { record, files } = await createFilledKit();
  await deleteFile(record, files);
  expect(await readSlotState()).toMatchObject({ status: 'empty' });
  await restoreFile(record, files);
  expect(await readSlotState()).toMatchObject({ status: 'ready' });
});

test('a purged file is exported neither from its slot nor as an attachment', async () => {
  const { record, kitId, files } = await createFilledKit();
  await attachFiles(kitId, [record.id]);
  await deleteFile(record, files);
  await purgeFile(record, files);
  expect((await readKitStatus(getContext().services)).exports).toEqual([]);
});

test('a slot is checked from the bytes, not from the record', async () => {
  const { record, files } = await createFilledKit();
  await files.writeBytes(
    getRecordUri(files, record),
    await createPhotoJpeg({ isProgressive: true }),
  );
  expect(await readSlotState()).toMatchObject({ problems: ['tooBig', 'unusualJpeg'] });
});

test('a slot whose file is missing is unreadable', async () => {
  const { record, files } = await createFilledKit();
  await files.remove(getRecordUri(files, record));
  expect(await readSlotState()).toMatchObject({ status: 'unreadable', errorCode: 'missingFile' });
});

test('deleteKit keeps the files', async () => {
  await createFilledKit();
  await deleteKit(getKits()[0]);
  expect(getKits()).toEqual([]);
  expect(await readLibraryNames()).toEqual(['Me.jpg']);
});

test('createKit numbers a repeated title', async () => {
  await createKit(DEFAULT_PROFILE_ID, 'Exam');
  expect((await createKit(DEFAULT_PROFILE_ID, 'Exam')).title).toBe('Exam (2)');
});

test('createKit puts the counter after a title with a dot', async () => {
  await createKit(DEFAULT_PROFILE_ID, 'B.Ed');
  expect((await createKit(DEFAULT_PROFILE_ID, 'B.Ed')).title).toBe('B.Ed (2)');
});

test('updateKit keeps both of two concurrent changes', async () => {
  const { id } = await createKit(DEFAULT_PROFILE_ID, 'Exam');
  await Promise.all([
    updateKit(id, () => ({ note: 'Fee' })),
    updateKit(id, () => ({ title: 'Bank' })),
  ]);
  expect(getKits()).toMatchObject([{ note: 'Fee', title: 'Bank' }]);
});

test('a profile does not see the kits of another', async () => {
  await createFilledKitInNewProfile();
  await activateProfile(DEFAULT_PROFILE_ID);
  expect(getKits()).toEqual([]);
});

test('a kit stays ready when its profile is moved to the default one', async () => {
  await deleteProfile(
    await createFilledKitInNewProfile(),
    'moveToDefault',
    getContext().services.files,
  );
  expect(await readSlotState()).toMatchObject({ status: 'ready' });
});

test('a kit is deleted with its profile', async () => {
  await deleteProfile(await createFilledKitInNewProfile(), 'delete', getContext().services.files);
  expect(await formKits.listIds()).toEqual([]);
});
