import { DEFAULT_PROFILE_ID } from '@/domain/records';
import { createJobDirectoryUri, getOutgoingDirectory } from '@/operations/locations';
import { listStaleCacheUris, loadStores } from '@/operations/startup';
import { createId } from '@/services/createId';
import { joinUri } from '@/services/files';
import { fileRecords } from '@/stores/fileRecords';
import { updateSettings } from '@/stores/settings';

import { corruptRecord, savePhoto, setUpLibrary } from '../support/libraryFixtures';

const MS_PER_HOUR = 60 * 60 * 1000;

const getContext = setUpLibrary();

test('loadStores loads the other records when one is unreadable', async () => {
  const record = await savePhoto(getContext(), 'valid.jpg');
  await corruptRecord(await savePhoto(getContext(), 'invalid.jpg'));
  await loadStores('en');
  expect(fileRecords.useStore.getState().records).toEqual([record]);
});

test('loadStores loads the default profile when the active one does not exist', async () => {
  await updateSettings({ activeProfileId: createId() });
  await loadStores('en');
  expect(fileRecords.useStore.getState().profileId).toBe(DEFAULT_PROFILE_ID);
});

test('listStaleCacheUris lists the job directories of earlier runs', async () => {
  const { files } = getContext().services;
  const jobDirectory = createJobDirectoryUri(files);
  await files.writeBytes(joinUri(jobDirectory, 'a.jpg'), new Uint8Array(1));
  expect(await listStaleCacheUris(files, Date.now())).toEqual([jobDirectory]);
});

test.each([
  [23, 0],
  [25, 1],
])('listStaleCacheUris after %i h lists %i shared copies', async (hours, expectedCount) => {
  const { files } = getContext().services;
  await files.writeBytes(joinUri(getOutgoingDirectory(files), 'id', 'a.jpg'), new Uint8Array(1));
  expect(await listStaleCacheUris(files, Date.now() + hours * MS_PER_HOUR)).toHaveLength(
    expectedCount,
  );
});
