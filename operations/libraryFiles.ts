import { AppError } from '@/domain/errors';
import { getUniqueName, isSameName } from '@/domain/fileNames';
import type { FileRecord } from '@/domain/records';
import type { FileService } from '@/services/files';
import { fileRecords } from '@/stores/fileRecords';

import { getRecordUri, getThumbnailUri, getTrashUri } from './locations';
import { withStorageLock } from './storageLock';

// Invariant: the file of a record without `deletedAt` is at its `uri`. The file of a deleted
// record is in the trash directory, or at its `uri` after an interrupted delete or restore.

export function getUniqueNameAmong(name: string, records: FileRecord[]): Promise<string> {
  return getUniqueName(name, (candidate) =>
    records.some((other) => !other.deletedAt && isSameName(other.name, candidate)),
  );
}

/** Returns `name`, with a counter when another file in the profile's Library has it. */
export async function getUniqueLibraryName(
  name: string,
  { id, profileId }: Pick<FileRecord, 'id' | 'profileId'>,
): Promise<string> {
  const records = await fileRecords.getRecords(profileId);
  return getUniqueNameAmong(
    name,
    records.filter((other) => other.id !== id),
  );
}

/** Calls `change` with the current version of `record`, unless it no longer exists. */
function changeRecord(record: FileRecord, change: (current: FileRecord) => Promise<void>) {
  return withStorageLock(async () => {
    const [current] = await fileRecords.readByIds([record]);
    if (current) await change(current);
  });
}

export function renameFile(record: FileRecord, name: string): Promise<void> {
  return changeRecord(record, async (current) =>
    fileRecords.put({ ...current, name: await getUniqueLibraryName(name, current) }),
  );
}

/** Moves the file to Recently deleted. */
export function deleteFile(record: FileRecord, files: FileService): Promise<void> {
  return changeRecord(record, async (current) => {
    if (current.deletedAt) return;
    await fileRecords.put({ ...current, deletedAt: new Date().toISOString() });
    await moveToTrash(current, files);
  });
}

export function restoreFile(record: FileRecord, files: FileService): Promise<void> {
  return changeRecord(record, async (current) => {
    if (!current.deletedAt) return;
    const uri = getRecordUri(files, current);
    const trashUri = getTrashUri(files, current);
    if (await files.exists(trashUri)) await files.move(trashUri, uri);
    if (!(await files.exists(uri))) {
      throw new AppError('missingFile', `record ${current.id} has no file to restore`);
    }
    const name = await getUniqueLibraryName(current.name, current);
    await fileRecords.put({ ...current, name, deletedAt: undefined });
  });
}

/** Permanently deletes a file in Recently deleted. A file that was restored meanwhile stays. */
export function purgeFile(record: FileRecord, files: FileService): Promise<void> {
  return changeRecord(record, async (current) => {
    if (current.deletedAt) await removeFileAndRecord(current, files);
  });
}

/** Requires the storage lock. */
export async function moveToTrash(record: FileRecord, files: FileService): Promise<void> {
  const uri = getRecordUri(files, record);
  if (await files.exists(uri)) await files.move(uri, getTrashUri(files, record));
}

/** Requires the storage lock. The record goes last: a file without one would be recovered. */
export async function removeFileAndRecord(record: FileRecord, files: FileService): Promise<void> {
  await files.remove(getTrashUri(files, record));
  await files.remove(getRecordUri(files, record));
  await files.remove(getThumbnailUri(files, record));
  await fileRecords.remove(record);
}
