import { AppError } from '@/domain/errors';
import { joinUri, type DownloadsService } from '@/services/files';

import {
  DOWNLOADS_DIRECTORY,
  getFileName,
  readBlob,
  throwIfStorageFull,
  writeBlob,
} from '../device/storage';
import { getSwitches } from '../device/switches';
import { files } from './files';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Emits `save` after each new file. */
export const downloadEvents = new EventTarget();

/** Saves a device file on this computer. A browser download bypasses the service worker. */
export async function downloadFile(uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(uri));
  link.download = getFileName(uri);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

async function exists(path: string[]): Promise<boolean> {
  return files.exists(joinUri(DOWNLOADS_DIRECTORY, ...path));
}

export const downloads: DownloadsService = {
  exists,
  async save(sourceUri, path, mime) {
    if (getSwitches().isStorageDenied) {
      throw new AppError('storagePermissionDenied', 'isStorageDenied is on');
    }
    throwIfStorageFull();
    if (await exists(path)) throw new Error(`path ${path.join('/')} already exists in Downloads`);
    const uri = joinUri(DOWNLOADS_DIRECTORY, ...path);
    await writeBlob(uri, new Blob([await readBlob(sourceUri)], { type: mime }));
    downloadEvents.dispatchEvent(new Event('save'));
    await downloadFile(uri);
  },
};
