import type { Language } from '@/domain/records';
import type { FileService } from '@/services/files';
import { loadProfileCollections } from '@/stores/profileCollections';
import { findProfile, loadProfiles, useProfileStore } from '@/stores/profiles';
import { loadSettings, useSettingsStore } from '@/stores/settings';

import { getJobsDirectory, getOutgoingDirectory } from './locations';

const OUTGOING_COPY_LIFETIME_MS = 24 * 60 * 60 * 1000;

export async function loadStores(deviceLanguage: Language): Promise<void> {
  await Promise.all([loadSettings(deviceLanguage), loadProfiles()]);
  const { activeProfileId } = useSettingsStore.getState().settings;
  await loadProfileCollections(
    findProfile(useProfileStore.getState().profiles, activeProfileId).id,
  );
}

/** Job directories of earlier runs, and expired copies for other apps. List before a tool opens. */
export async function listStaleCacheUris(files: FileService, nowMs: number): Promise<string[]> {
  const jobs = await files.list(getJobsDirectory(files));
  const outgoing = await files.list(getOutgoingDirectory(files));
  const expired = outgoing.filter(
    (entry) => nowMs - entry.modifiedAtMs > OUTGOING_COPY_LIFETIME_MS,
  );
  return [...jobs, ...expired].map((entry) => entry.uri);
}
