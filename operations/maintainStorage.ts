import { throwIfAborted } from '@/domain/errors';
import { getDaysLeft } from '@/domain/trash';
import type { DownloadsService, FileService } from '@/services/files';
import type { ProfileRecord } from '@/stores/createProfileCollection';
import { fileRecords } from '@/stores/fileRecords';
import { PROFILE_COLLECTIONS } from '@/stores/profileCollections';

import type { OperationContext } from './context';
import { moveToTrash, removeFileAndRecord } from './libraryFiles';
import { getTrashUri } from './locations';
import { completeInterruptedMoves, recoverProfile } from './profiles';
import { recoverFiles } from './recoverFiles';
import { removeOrphanScanDrafts } from './scanDrafts';
import { withStorageLock } from './storageLock';

/** Records read under one hold of the lock, which bounds how long a user's action waits. */
const RECORD_BATCH_SIZE = 50;

/** Recreates each profile that has records but whose own was quarantined. */
async function recoverProfiles(downloads: DownloadsService): Promise<void> {
  const entries = await Promise.all(PROFILE_COLLECTIONS.map((collection) => collection.listIds()));
  for (const profileId of new Set(entries.flat().map((entry) => entry.profileId))) {
    await recoverProfile(profileId, downloads);
  }
}

/** Purges the expired files among `ids`, and completes their interrupted deletes and purges. */
async function sweepDeletedFiles(ids: ProfileRecord[], files: FileService, nowMs: number) {
  for (const record of await fileRecords.readByIds(ids)) {
    if (!record.deletedAt) continue;
    await moveToTrash(record, files);
    const isExpired = getDaysLeft(record.deletedAt, nowMs) === 0;
    if (isExpired || !(await files.exists(getTrashUri(files, record)))) {
      await removeFileAndRecord(record, files);
    }
  }
}

/**
 * Purges every profile's expired files, and repairs what an interrupted operation or an
 * unreadable record left. Every step can be interrupted and repeated.
 */
export async function maintainStorage(context: OperationContext, nowMs: number): Promise<void> {
  const { files, downloads } = context.services;
  await withStorageLock(completeInterruptedMoves);
  const ids = await fileRecords.listIds();
  for (let start = 0; start < ids.length; start += RECORD_BATCH_SIZE) {
    throwIfAborted(context.signal);
    const batch = ids.slice(start, start + RECORD_BATCH_SIZE);
    await withStorageLock(() => sweepDeletedFiles(batch, files, nowMs));
  }
  await withStorageLock(() => recoverProfiles(downloads));
  await withStorageLock(() => removeOrphanScanDrafts(files));
  await recoverFiles(context);
}
