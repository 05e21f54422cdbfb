import { fileRecordSchema, type FileRecord } from '@/domain/records';
import { getDaysLeft } from '@/domain/trash';

import { createProfileCollection } from './createProfileCollection';

export const fileRecords = createProfileCollection('file', fileRecordSchema);

/** The files that are not deleted, newest first. */
export function selectLibraryFiles({ records }: { records: FileRecord[] }): FileRecord[] {
  return records
    .filter((record) => !record.deletedAt)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export interface DeletedFile {
  record: FileRecord;
  daysLeft: number;
}

/** The deleted files that have not expired, most recently deleted first. */
export function selectDeletedFiles(records: FileRecord[], nowMs: number): DeletedFile[] {
  return records
    .flatMap((record) => (record.deletedAt ? [{ record, deletedAt: record.deletedAt }] : []))
    .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt))
    .map(({ record, deletedAt }) => ({ record, daysLeft: getDaysLeft(deletedAt, nowMs) }))
    .filter(({ daysLeft }) => daysLeft > 0);
}
