import type { z } from 'zod';
import { create } from 'zustand';

import { listKeys, readRecords, removeRecord, writeRecord } from './storage';

export interface ProfileRecord {
  id: string;
  profileId: string;
}

interface CollectionState<T> {
  profileId?: string;
  records: T[];
  isLoading: boolean;
}

/**
 * Records stored under `<kind>:<profileId>:<id>`. Only one profile's records are in memory, so
 * startup and search do not slow down as profiles are added. State changes after its write succeeds.
 */
export function createProfileCollection<T extends ProfileRecord>(
  kind: string,
  schema: z.ZodType<T>,
) {
  const useStore = create<CollectionState<T>>(() => ({ records: [], isLoading: false }));
  const getKey = (record: ProfileRecord) => `${kind}:${record.profileId}:${record.id}`;

  function replaceInState(target: ProfileRecord, replacements: T[]) {
    const { profileId, records } = useStore.getState();
    if (target.profileId !== profileId) return;
    useStore.setState({
      records: [...replacements, ...records.filter((record) => record.id !== target.id)],
    });
  }

  async function readProfile(profileId: string): Promise<T[]> {
    return readRecords(await listKeys(`${kind}:${profileId}:`), schema);
  }

  async function put(record: T): Promise<void> {
    await writeRecord(getKey(record), schema, record);
    replaceInState(record, [record]);
  }

  async function remove(record: ProfileRecord): Promise<void> {
    await removeRecord(getKey(record));
    replaceInState(record, []);
  }

  /** Writes `record` under `profileId` before it removes the original, so a crash leaves both. */
  async function move(record: T, profileId: string): Promise<void> {
    await put({ ...record, profileId });
    await remove(record);
  }

  return {
    useStore,
    /** Reads any profile's records without changing the state. */
    readProfile,
    put,
    remove,
    move,
    /** Any profile's records: from memory when that profile is loaded, otherwise from storage. */
    async getRecords(profileId: string): Promise<T[]> {
      const state = useStore.getState();
      return state.profileId === profileId ? state.records : readProfile(profileId);
    },
    /** The ids of every profile's records, from their keys alone. */
    async listIds(): Promise<ProfileRecord[]> {
      return (await listKeys(`${kind}:`)).map((key) => {
        const [, profileId, id] = key.split(':');
        return { profileId, id };
      });
    },
    readByIds: (ids: ProfileRecord[]): Promise<T[]> => readRecords(ids.map(getKey), schema),
    async load(profileId: string): Promise<void> {
      useStore.setState({ profileId: undefined, records: [], isLoading: true });
      try {
        useStore.setState({ profileId, records: await readProfile(profileId) });
      } finally {
        useStore.setState({ isLoading: false });
      }
    },
    async moveAll(sourceProfileId: string, targetProfileId: string): Promise<void> {
      for (const record of await readProfile(sourceProfileId)) await move(record, targetProfileId);
    },
    async removeAll(profileId: string): Promise<void> {
      for (const record of await readProfile(profileId)) await remove(record);
    },
  };
}
