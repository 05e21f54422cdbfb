import { t } from 'i18next';

import { getUniqueLabel, isSameName } from '@/domain/fileNames';
import { getUniqueDirectoryName, normalizeProfileName } from '@/domain/profileNames';
import { DEFAULT_PROFILE_ID, type Profile } from '@/domain/records';
import { createId } from '@/services/createId';
import type { DownloadsService, FileService } from '@/services/files';
import { fileRecords, selectLibraryFiles } from '@/stores/fileRecords';
import { loadProfileCollections, PROFILE_COLLECTIONS } from '@/stores/profileCollections';
import { putProfile, removeProfile, useProfileStore } from '@/stores/profiles';
import { updateSettings, useSettingsStore } from '@/stores/settings';

import { getUniqueNameAmong, removeFileAndRecord } from './libraryFiles';
import { DOWNLOADS_DIRECTORY_NAME } from './locations';
import { removeOrphanScanDrafts } from './scanDrafts';
import { withStorageLock } from './storageLock';

/** What happens to the files and other records of a deleted profile. */
export type FileDisposition = 'moveToDefault' | 'delete';

/** An existing directory may hold the files of a renamed or deleted profile, so it counts as taken. */
function chooseDirectoryName(name: string, downloads: DownloadsService, ownName?: string) {
  const { profiles } = useProfileStore.getState();
  return getUniqueDirectoryName(name, (candidate) => {
    if (ownName && isSameName(ownName, candidate)) return false;
    return (
      profiles.some(({ directoryName = '' }) => isSameName(directoryName, candidate)) ||
      downloads.exists([DOWNLOADS_DIRECTORY_NAME, candidate])
    );
  });
}

async function createProfile(id: string, text: string, downloads: DownloadsService) {
  const name = normalizeProfileName(text);
  const profile: Profile = {
    id,
    name,
    createdAt: new Date().toISOString(),
    isDefault: false,
    directoryName: await chooseDirectoryName(name, downloads),
  };
  await putProfile(profile);
  return profile;
}

export function addProfile(name: string, downloads: DownloadsService): Promise<Profile> {
  return withStorageLock(() => createProfile(createId(), name, downloads));
}

/** Recreates the profile with `profileId` unless it exists. Requires the storage lock. */
export async function recoverProfile(profileId: string, downloads: DownloadsService) {
  const { profiles } = useProfileStore.getState();
  if (profiles.some((profile) => profile.id === profileId)) return;
  const name = await getUniqueLabel(t('profiles.recoveredName'), (candidate) =>
    profiles.some((profile) => isSameName(profile.name, candidate)),
  );
  await createProfile(profileId, name, downloads);
  if (useSettingsStore.getState().settings.activeProfileId === profileId) {
    await loadProfileCollections(profileId);
  }
}

/** Later saves go to a directory with the new name. Earlier copies in Downloads do not move. */
export function renameProfile(profile: Profile, text: string, downloads: DownloadsService) {
  return withStorageLock(async () => {
    const name = normalizeProfileName(text);
    if (name === profile.name) return;
    const directoryName = profile.isDefault
      ? undefined
      : await chooseDirectoryName(name, downloads, profile.directoryName);
    await putProfile({ ...profile, name, directoryName });
  });
}

async function switchToProfile(profileId: string): Promise<void> {
  await updateSettings({ activeProfileId: profileId });
  await loadProfileCollections(profileId);
}

export function activateProfile(profileId: string): Promise<void> {
  return withStorageLock(() => switchToProfile(profileId));
}

export async function countProfileFiles(profileId: string): Promise<number> {
  return selectLibraryFiles({ records: await fileRecords.getRecords(profileId) }).length;
}

/** Removes the original of a record that an interrupted move left in two profiles. Requires the lock. */
export async function completeInterruptedMoves(): Promise<void> {
  for (const collection of PROFILE_COLLECTIONS) {
    const entries = await collection.listIds();
    const defaultIds = new Set(
      entries.filter((entry) => entry.profileId === DEFAULT_PROFILE_ID).map((entry) => entry.id),
    );
    for (const entry of entries) {
      if (entry.profileId !== DEFAULT_PROFILE_ID && defaultIds.has(entry.id)) {
        await collection.remove(entry);
      }
    }
  }
}

async function moveProfileRecords(profileId: string): Promise<void> {
  // File records go first and one by one, because their names must stay unique.
  const targetRecords = await fileRecords.readProfile(DEFAULT_PROFILE_ID);
  for (const record of await fileRecords.readProfile(profileId)) {
    const moved = { ...record, name: await getUniqueNameAmong(record.name, targetRecords) };
    await fileRecords.move(moved, DEFAULT_PROFILE_ID);
    targetRecords.push(moved);
  }
  for (const collection of PROFILE_COLLECTIONS) {
    await collection.moveAll(profileId, DEFAULT_PROFILE_ID);
  }
}

async function removeProfileRecords(profileId: string, files: FileService): Promise<void> {
  for (const record of await fileRecords.readProfile(profileId)) {
    // Marked first, so that an interruption leaves no Library row without its file.
    await fileRecords.put({ ...record, deletedAt: new Date().toISOString() });
    await removeFileAndRecord(record, files);
  }
  for (const collection of PROFILE_COLLECTIONS) await collection.removeAll(profileId);
  await removeOrphanScanDrafts(files);
}

/** The profile's own record goes last, so an interrupted deletion can be repeated. */
export function deleteProfile(profile: Profile, disposition: FileDisposition, files: FileService) {
  return withStorageLock(async () => {
    if (profile.isDefault) throw new Error(`profile ${profile.id} is the default profile`);
    if (useSettingsStore.getState().settings.activeProfileId === profile.id) {
      await switchToProfile(DEFAULT_PROFILE_ID);
    }
    await completeInterruptedMoves();
    if (disposition === 'moveToDefault') await moveProfileRecords(profile.id);
    else await removeProfileRecords(profile.id, files);
    await removeProfile(profile.id);
  });
}
