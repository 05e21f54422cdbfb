import { create } from 'zustand';

import { DEFAULT_PROFILE_ID, profileSchema, type Profile } from '@/domain/records';

import { listKeys, readRecords, removeRecord, writeRecord } from './storage';

const KEY_PREFIX = 'profile:';

/** The default profile until the user renames it. The UI translates this name. */
export const INITIAL_PROFILE: Profile = {
  id: DEFAULT_PROFILE_ID,
  name: 'Me',
  createdAt: new Date(0).toISOString(),
  isDefault: true,
};

/** Oldest first, which puts the default profile at index 0. */
export const useProfileStore = create<{ profiles: Profile[] }>(() => ({
  profiles: [INITIAL_PROFILE],
}));

function setProfiles(profiles: Profile[]): void {
  const profilesById = new Map(profiles.map((profile) => [profile.id, profile]));
  useProfileStore.setState({
    profiles: [...profilesById.values()].sort(
      (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
    ),
  });
}

export async function loadProfiles(): Promise<void> {
  setProfiles([INITIAL_PROFILE, ...(await readRecords(await listKeys(KEY_PREFIX), profileSchema))]);
}

export async function putProfile(profile: Profile): Promise<void> {
  await writeRecord(KEY_PREFIX + profile.id, profileSchema, profile);
  setProfiles([...useProfileStore.getState().profiles, profile]);
}

export async function removeProfile(profileId: string): Promise<void> {
  await removeRecord(KEY_PREFIX + profileId);
  setProfiles(useProfileStore.getState().profiles.filter((profile) => profile.id !== profileId));
}

/** Returns the default profile when `profileId` names none. */
export function findProfile(profiles: Profile[], profileId: string): Profile {
  return profiles.find((profile) => profile.id === profileId) ?? profiles[0];
}
