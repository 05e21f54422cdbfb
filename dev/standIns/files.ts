import type { DirectoryEntry, FileService } from '@/services/files';

import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  findBlob,
  getFileName,
  getModifiedAtMs,
  listFiles,
  readBlob,
  removeDirectory,
  removeFile,
  throwIfStorageFull,
  writeBlob,
} from '../device/storage';

async function writeBytes(uri: string, bytes: Uint8Array, options?: { append: boolean }) {
  throwIfStorageFull();
  const existingBlob = options?.append ? await findBlob(uri) : undefined;
  await writeBlob(uri, new Blob([existingBlob ?? '', bytes.slice()]));
}

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** A child directory reports the time of its newest file. */
async function listChildren(directoryUri: string): Promise<DirectoryEntry[]> {
  const children = new Map<string, DirectoryEntry>();
  for (const file of await listFiles(directoryUri)) {
    const [segment] = file.uri.slice(directoryUri.length + 1).split('/');
    const uri = `${directoryUri}/${segment}`;
    const modifiedAtMs = Math.max(
      await getModifiedAtMs(file.uri),
      children.get(uri)?.modifiedAtMs ?? 0,
    );
    children.set(uri, { uri, name: getFileName(uri), modifiedAtMs });
  }
  return [...children.values()];
}

export const files: FileService = {
  cacheDirectory: CACHE_DIRECTORY,
  documentDirectory: DOCUMENT_DIRECTORY,
  exists: async (uri) => (await findBlob(uri)) !== undefined || (await listFiles(uri)).length > 0,
  getSize: async (uri) => (await readBlob(uri)).size,
  async readBytes(uri, range) {
    const blob = await readBlob(uri);
    const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return new Uint8Array(await part.arrayBuffer());
  },
  writeBytes,
  writeBase64: async (uri, base64, options) => writeBytes(uri, decodeBase64(base64), options),
  async copy(sourceUri, destinationUri) {
    throwIfStorageFull();
    await writeBlob(destinationUri, await readBlob(sourceUri));
  },
  // A rename needs no free space, so it succeeds on full storage.
  async move(sourceUri, destinationUri) {
    await writeBlob(destinationUri, await readBlob(sourceUri));
    if (sourceUri !== destinationUri) await removeFile(sourceUri);
  },
  async remove(uri) {
    const isFile = (await findBlob(uri)) !== undefined;
    await (isFile ? removeFile(uri) : removeDirectory(uri));
  },
  list: listChildren,
};
