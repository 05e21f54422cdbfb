import { fileRecords } from './fileRecords';

/** Every collection that is loaded, moved and deleted with its profile. Add a new one here. */
export const PROFILE_COLLECTIONS = [fileRecords];

export async function loadProfileCollections(profileId: string): Promise<void> {
  await Promise.all(PROFILE_COLLECTIONS.map((collection) => collection.load(profileId)));
}
