import { fileRecords } from './fileRecords';
import { formKits } from './formKits';
import { scanDrafts } from './scanDrafts';

/** Every collection that is loaded, moved and deleted with its profile. Add a new one here. */
export const PROFILE_COLLECTIONS = [fileRecords, formKits, scanDrafts];

export async function loadProfileCollections(profileId: string): Promise<void> {
  await Promise.all(PROFILE_COLLECTIONS.map((collection) => collection.load(profileId)));
}
