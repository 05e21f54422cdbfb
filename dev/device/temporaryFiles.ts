import type { PickedFile } from '@/domain/files';
import { createId } from '@/services/createId';
import { joinUri } from '@/services/files';

import { CACHE_DIRECTORY, removeFile, throwIfStorageFull, writeBlob } from './storage';

const PICKED_DIRECTORY = `${CACHE_DIRECTORY}/picked`;

/** Copies `files` into the app's cache, as Android's pickers and share intake do. */
export async function createTemporaryFiles(files: File[]): Promise<Required<PickedFile>[]> {
  return Promise.all(
    files.map(async (file) => {
      throwIfStorageFull();
      const uri = joinUri(PICKED_DIRECTORY, createId());
      // A File from an input refers to the original on disk, so its bytes are read first.
      await writeBlob(uri, new Blob([await file.arrayBuffer()]));
      return { uri, name: file.name };
    }),
  );
}

export async function releaseTemporaryFile({ uri }: PickedFile): Promise<void> {
  if (uri.startsWith(`${PICKED_DIRECTORY}/`)) await removeFile(uri);
}
