import '@/locales';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { JPEG_MIME, type ResultFile } from '@/domain/files';
import { DEFAULT_PROFILE_ID, type FileRecord, type Profile } from '@/domain/records';
import { getRecordUri } from '@/operations/locations';
import { maintainStorage } from '@/operations/maintainStorage';
import { saveToLibrary } from '@/operations/saveResult';
import { loadStores } from '@/operations/startup';
import { joinUri } from '@/services/files';
import { fileRecords, selectLibraryFiles } from '@/stores/fileRecords';
import { INITIAL_PROFILE } from '@/stores/profiles';

import type { TestContext } from './createTestServices';
import { createPhotoJpeg } from './imageFixtures';
import { setUpTestContext } from './setUpTestContext';

export const PHOTO_SIZE = { width: 64, height: 48 };

/** The stores of a new installation. */
export async function resetStores(): Promise<void> {
  await AsyncStorage.clear();
  await loadStores('en');
}

/** Gives each test of the calling file new services and empty stores. */
export function setUpLibrary(): () => TestContext {
  beforeEach(resetStores);
  return setUpTestContext();
}

export async function createPhotoResult(context: TestContext, name: string): Promise<ResultFile> {
  const bytes = await createPhotoJpeg(PHOTO_SIZE);
  const { uri } = await context.services.createPickedFile(bytes);
  const content = { ...PHOTO_SIZE, pageCount: 1, sizeBytes: bytes.length };
  return { uri, name, mime: JPEG_MIME, notices: [], ...content };
}

export async function savePhoto(
  context: TestContext,
  name: string,
  profile: Profile = INITIAL_PROFILE,
) {
  const result = await createPhotoResult(context, name);
  return saveToLibrary(result, { profile, sourceTool: 'compress' }, context);
}

/** What a launch does: it reloads the stores, then runs the maintenance. */
export async function restartApp(context: TestContext, nowMs = Date.now()): Promise<void> {
  await loadStores('en');
  await maintainStorage(context, nowMs);
}

/** The stored files of a profile that are not deleted. */
export async function readLibrary(profileId = DEFAULT_PROFILE_ID): Promise<FileRecord[]> {
  return selectLibraryFiles({ records: await fileRecords.readProfile(profileId) });
}

export async function readLibraryNames(profileId?: string): Promise<string[]> {
  return (await readLibrary(profileId)).map((record) => record.name).sort();
}

export async function hasCompleteFile({ services }: TestContext, record: FileRecord) {
  const uri = getRecordUri(services.files, record);
  return (
    (await services.files.exists(uri)) && (await services.files.getSize(uri)) === record.sizeBytes
  );
}

/** The top-level directory, such as `trash`, of each file in the document directory. */
export async function listFileLocations({ services: { files } }: TestContext): Promise<string[]> {
  const countFiles = async (uri: string): Promise<number> => {
    if (/\.(jpg|pdf)$/.test(uri)) return 1;
    const counts = await Promise.all((await files.list(uri)).map((entry) => countFiles(entry.uri)));
    return counts.reduce((sum, count) => sum + count, 0);
  };
  const locations: string[] = [];
  for (const name of ['library', 'thumbnails', 'trash']) {
    locations.push(...Array(await countFiles(joinUri(files.documentDirectory, name))).fill(name));
  }
  return locations;
}

export function corruptRecord({ profileId, id }: FileRecord): Promise<void> {
  return AsyncStorage.setItem(`file:${profileId}:${id}`, '{"version":1,"data":{"na');
}
