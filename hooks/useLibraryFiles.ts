import { useMemo } from 'react';

import type { FileRecord } from '@/domain/records';
import { fileRecords, selectLibraryFiles } from '@/stores/fileRecords';

/** The active profile's files that are not deleted, newest first. */
export function useLibraryFiles(): FileRecord[] {
  const records = fileRecords.useStore((state) => state.records);
  return useMemo(() => selectLibraryFiles({ records }), [records]);
}
