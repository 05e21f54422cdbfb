import { del, delMany, get, keys, set } from 'idb-keyval';

import { AppError } from '@/domain/errors';

import { getSwitches } from './switches';

/** A file's URI is its IndexedDB key, and public/serviceWorker.js answers requests for it. */
export const DEVICE_ROOT = `${location.origin}/device`;
export const APP_DIRECTORY = `${DEVICE_ROOT}/app`;
export const CACHE_DIRECTORY = `${APP_DIRECTORY}/cache`;
export const DOCUMENT_DIRECTORY = `${APP_DIRECTORY}/files`;
export const DOWNLOADS_DIRECTORY = `${DEVICE_ROOT}/Download`;

interface StoredFile {
  blob: Blob;
  modifiedAtMs: number;
}

export interface DeviceFile {
  uri: string;
  /** Decoded, and relative to the listed directory. */
  path: string;
}

/** The image manipulator returns its temporary files as object URLs. */
const isObjectUrl = (uri: string) => uri.startsWith('blob:');

/** Resolves once device URIs can be requested like any other URL. */
export async function mountStorage(): Promise<void> {
  // Creates the object store before the service worker first opens the database.
  await get(DEVICE_ROOT);
  await navigator.serviceWorker.register('/serviceWorker.js');
  const registration = await navigator.serviceWorker.ready;
  if (navigator.serviceWorker.controller) return;
  await new Promise((resolve) => {
    navigator.serviceWorker.addEventListener('controllerchange', resolve, { once: true });
    registration.active?.postMessage('claim');
  });
}

export function isFileUri(text: string): boolean {
  return isObjectUrl(text) || text.startsWith(`${DEVICE_ROOT}/`);
}

export async function findBlob(uri: string): Promise<Blob | undefined> {
  if (!isObjectUrl(uri)) return (await get<StoredFile>(uri))?.blob;
  return fetch(uri).then(
    (response) => response.blob(),
    () => undefined,
  );
}

export async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new AppError('missingFile', `uri ${uri} does not exist`);
  return blob;
}

export async function getModifiedAtMs(uri: string): Promise<number> {
  return (await get<StoredFile>(uri))?.modifiedAtMs ?? 0;
}

export function throwIfStorageFull(): void {
  if (getSwitches().isStorageFull) throw new AppError('storageFull', 'isStorageFull is on');
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  if (!uri.startsWith(`${DEVICE_ROOT}/`)) throw new Error(`uri ${uri} is outside ${DEVICE_ROOT}`);
  await set(uri, { blob, modifiedAtMs: Date.now() } satisfies StoredFile);
}

export async function removeFile(uri: string): Promise<void> {
  if (isObjectUrl(uri)) URL.revokeObjectURL(uri);
  else await del(uri);
}

/** Every file below `directoryUri`, at any depth. Directories exist only through their files. */
export async function listFiles(directoryUri: string): Promise<DeviceFile[]> {
  const prefix = `${directoryUri}/`;
  return (await keys<string>())
    .filter((uri) => uri.startsWith(prefix))
    .map((uri) => ({ uri, path: decodeURIComponent(uri.slice(prefix.length)) }));
}

export async function removeDirectory(directoryUri: string): Promise<void> {
  await delMany((await listFiles(directoryUri)).map((file) => file.uri));
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}
