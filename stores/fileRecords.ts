import { fileRecordSchema, type FileRecord } from '@/domain/records';

import { createProfileCollection } from './createProfileCollection';

export const fileRecords = createProfileCollection('file', fileRecordSchema);

/** The files that are not deleted, newest first. */
export function selectLibraryFiles({ records }: { records: FileRecord[] }): FileRecord[] {
  return records
    .filter((record) => !record.deletedAt)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}
