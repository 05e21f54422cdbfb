import type { z } from 'zod';
import { create } from 'zustand';

import { listKeys, readRecords, removeRecord, writeRecord } from './storage';

interface ProfileRecord {
  id: string;
  profileId: string;
}

/**
 * Records stored under `<kind>:<profileId>:<id>`. Only one profile's records are in memory, so
 * startup and search do not slow down as profiles are added. State changes after its write succeeds.
 */
export function createProfileCollection<T extends ProfileRecord>(
  kind: string,
  schema: z.ZodType<T>,
) {
  const useStore = create<{ profileId?: string; records: T[] }>(() => ({ records: [] }));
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

  return {
    useStore,
    /** Reads any profile's records without changing the state. */
    readProfile,
    async load(profileId: string): Promise<void> {
      useStore.setState({ profileId, records: await readProfile(profileId) });
    },
    async put(record: T): Promise<void> {
      await writeRecord(getKey(record), schema, record);
      replaceInState(record, [record]);
    },
    async remove(record: ProfileRecord): Promise<void> {
      await removeRecord(getKey(record));
      replaceInState(record, []);
    },
  };
}
