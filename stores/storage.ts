import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { AppError } from '@/domain/errors';

const FORMAT_VERSION = 1;
const QUARANTINE_PREFIX = 'quarantine:';
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL/i;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

function parseRecord<T>(json: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
  } catch {
    return undefined;
  }
}

async function setItem(key: string, json: string): Promise<void> {
  try {
    await AsyncStorage.setItem(key, json);
  } catch (error) {
    if (!DISK_FULL_PATTERN.test(String(error))) throw error;
    throw new AppError('storageFull', `no space to write key ${key}`, { cause: error });
  }
}

/** Moves an invalid value to its own key, so that no later write replaces it. */
async function quarantineRecord(key: string, json: string): Promise<void> {
  await setItem(`${QUARANTINE_PREFIX}${Date.now()}:${key}`, json);
  await AsyncStorage.removeItem(key);
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns the valid records at `keys`, and quarantines the invalid ones. */
export async function readRecords<T>(keys: string[], schema: z.ZodType<T>): Promise<T[]> {
  if (keys.length === 0) return [];
  const records: T[] = [];
  for (const [key, json] of await AsyncStorage.multiGet(keys)) {
    if (json === null) continue;
    const record = parseRecord(json, schema);
    if (record === undefined) await quarantineRecord(key, json);
    else records.push(record);
  }
  return records;
}

export async function writeRecord<T>(key: string, schema: z.ZodType<T>, record: T): Promise<void> {
  await setItem(key, JSON.stringify({ version: FORMAT_VERSION, data: schema.parse(record) }));
}

export function removeRecord(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
