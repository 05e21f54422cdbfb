import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import { setUpPdfOperations } from '@/__tests__/support/pdfTools/setUpPdfOperations';
import { AppError } from '@/domain/errors';
import { DEFAULT_PROFILE_ID } from '@/domain/records';
import { listDraftPages } from '@/domain/scanDraft';
import type { SourcePage } from '@/domain/sourcePages';
import { addProfile, deleteProfile } from '@/operations/profiles';
import {
  getScanDraftUri,
  openScanDraft,
  removeOrphanScanDrafts,
  saveScanDraft,
} from '@/operations/scanDrafts';
import { createId } from '@/services/createId';
import { scanDrafts } from '@/stores/scanDrafts';

const { getContext, importImage } = setUpPdfOperations();
const getFiles = () => getContext().services.files;

beforeEach(() => AsyncStorage.clear());

async function createPage(width: number): Promise<SourcePage> {
  const source = await importImage(await createPhotoJpeg({ width, height: 50 }));
  return { source, pageIndex: 0, rotation: 90 };
}

async function saveTwoPages(profileId = DEFAULT_PROFILE_ID) {
  const key = { id: createId(), profileId };
  const pages = [await createPage(100), await createPage(200)];
  await saveScanDraft(key, pages, getFiles());
  return { key, pages };
}

/** The width and rotation of each page, as read after a restart. */
async function restorePages(profileId = DEFAULT_PROFILE_ID) {
  await getFiles().remove(getContext().jobDirectory);
  const [draft] = await scanDrafts.readProfile(profileId);
  const sources = await openScanDraft(draft, async () => undefined, getContext());
  return listDraftPages(draft, sources).map(({ source, rotation }) => [
    source.kind === 'image' && source.width,
    rotation,
  ]);
}

const countFiles = async (...ids: string[]) =>
  (await getFiles().list(getScanDraftUri(getFiles(), ...ids))).length;

test('saveScanDraft keeps the order and rotation after the job directory is gone', async () => {
  const { key, pages } = await saveTwoPages();
  await saveScanDraft(key, [pages[1], { ...pages[0], rotation: 180 }], getFiles());
  expect(await restorePages()).toEqual([
    [200, 90],
    [100, 180],
  ]);
});

test('saveScanDraft removes the file of a deleted page', async () => {
  const { key, pages } = await saveTwoPages();
  await saveScanDraft(key, [pages[0]], getFiles());
  expect(await countFiles(key.id)).toBe(1);
});

test('saveScanDraft restores a page after the last one is deleted and undone', async () => {
  const { key, pages } = await saveTwoPages();
  await Promise.all([
    saveScanDraft(key, [], getFiles()),
    saveScanDraft(key, [pages[0]], getFiles()),
  ]);
  expect(await restorePages()).toEqual([[100, 90]]);
});

test('saveScanDraft leaves the earlier draft whole when a copy fails', async () => {
  const { key } = await saveTwoPages();
  const page = await createPage(300);
  jest.spyOn(getFiles(), 'copy').mockRejectedValueOnce(new AppError('storageFull', 'no space'));
  await expect(saveScanDraft(key, [page], getFiles())).rejects.toThrow('no space');
  expect(await restorePages()).toHaveLength(2);
});

test('saveScanDraft stores a draft under its own profile only', async () => {
  await saveTwoPages(createId());
  expect(await scanDrafts.readProfile(DEFAULT_PROFILE_ID)).toEqual([]);
});

test('openScanDraft leaves out a page whose file is missing', async () => {
  const { key, pages } = await saveTwoPages();
  await getFiles().remove(getScanDraftUri(getFiles(), key.id, pages[0].source.id));
  expect(await restorePages()).toEqual([[200, 90]]);
});

test('openScanDraft rejects instead of dropping a page when storage is full', async () => {
  await saveTwoPages();
  jest.spyOn(getFiles(), 'copy').mockRejectedValueOnce(new AppError('storageFull', 'no space'));
  await expect(restorePages()).rejects.toMatchObject({ code: 'storageFull' });
});

test('removeOrphanScanDrafts removes only a directory without a record', async () => {
  const [orphan] = [await saveTwoPages(), await saveTwoPages()];
  await scanDrafts.remove(orphan.key);
  await removeOrphanScanDrafts(getFiles());
  expect([await countFiles(orphan.key.id), await countFiles()]).toEqual([0, 1]);
});

test("deleteProfile deletes the pages of the profile's draft", async () => {
  const profile = await addProfile('Asha', getContext().services.downloads);
  await saveTwoPages(profile.id);
  await deleteProfile(profile, 'delete', getFiles());
  expect(await countFiles()).toBe(0);
});

test("deleteProfile can move the profile's draft to the default profile", async () => {
  const profile = await addProfile('Ravi', getContext().services.downloads);
  await saveTwoPages(profile.id);
  await deleteProfile(profile, 'moveToDefault', getFiles());
  expect(await restorePages()).toHaveLength(2);
});
