import { Paths } from 'expo-file-system';

import { AppError } from '@/domain/errors';

const NO_SPACE_PATTERN = /ENOSPC|EDQUOT|No space left|Quota exceeded/i;

/** Free space below which a write counts as impossible, whatever the native error says. */
const MIN_FREE_BYTES = 1024 * 1024;

export function assertFreeSpace(sizeBytes: number): void {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes < sizeBytes + MIN_FREE_BYTES) {
    throw new AppError('storageFull', `sizeBytes is ${sizeBytes}, but freeBytes is ${freeBytes}`);
  }
}

/** Runs a native write. Some libraries drop the errno from their error, so free space is checked too. */
export async function mapStorageErrors<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof AppError) throw error;
    if (NO_SPACE_PATTERN.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTES) {
      throw new AppError('storageFull', 'write failed: no space left on device', { cause: error });
    }
    throw error;
  }
}
