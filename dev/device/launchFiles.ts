import type { PickedFile } from '@/domain/files';

import { createTemporaryFiles } from './temporaryFiles';

/** Android hands files to a new process as a share, or as the result of an interrupted camera. */
export type LaunchKind = 'share' | 'pendingPhotos';

const getStorageKey = (kind: LaunchKind) => `preview.launch.${kind}`;

/** Keeps `files` for the next start of the app. */
export async function stageLaunchFiles(kind: LaunchKind, files: File[]): Promise<void> {
  sessionStorage.setItem(getStorageKey(kind), JSON.stringify(await createTemporaryFiles(files)));
}

/** Returns the staged files once. */
export function takeLaunchFiles(kind: LaunchKind): PickedFile[] | undefined {
  const json = sessionStorage.getItem(getStorageKey(kind));
  sessionStorage.removeItem(getStorageKey(kind));
  return json === null ? undefined : JSON.parse(json);
}
