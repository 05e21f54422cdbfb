import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '@/domain/errors';
import type { DirectoryEntry, FileService } from '@/services/files';

import { mapStorageErrors } from './storageErrors';

function getUri(entry: File | Directory): string {
  return entry.uri.replace(/\/$/, '');
}

function findEntry(uri: string): File | Directory | undefined {
  return [new File(uri), new Directory(uri)].find((entry) => entry.exists);
}

/**
 * Without this check a missing file has size 0, and a copy or move deletes the existing
 * destination before it finds that the source is missing.
 */
function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) throw new AppError('missingFile', `no file exists at uri ${uri}`);
  return file;
}

function writeFile(uri: string, write: (file: File) => Promise<void>): Promise<void> {
  return mapStorageErrors(() => {
    const file = new File(uri);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return write(file);
  });
}

async function readRange(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function describeEntry(entry: File | Directory): DirectoryEntry {
  return {
    uri: getUri(entry),
    name: entry.name,
    modifiedAtMs: entry.info().modificationTime ?? 0,
  };
}

/** `exists`, `getSize`, `readBytes` and the source of `copy` also accept a content:// URI. */
export function createFileService(): FileService {
  return {
    cacheDirectory: getUri(Paths.cache),
    documentDirectory: getUri(Paths.document),

    async exists(uri) {
      return findEntry(uri) !== undefined;
    },

    async getSize(uri) {
      return getExistingFile(uri).size ?? 0;
    },

    async readBytes(uri, range) {
      const file = getExistingFile(uri);
      return range ? readRange(file, range.offset, range.length) : file.bytes();
    },

    writeBytes(uri, bytes, { append } = { append: false }) {
      return writeFile(uri, (file) => file.write(bytes, { append }));
    },

    writeBase64(uri, base64, { append } = { append: false }) {
      return writeFile(uri, (file) => file.write(base64, { encoding: 'base64', append }));
    },

    async copy(sourceUri, destinationUri) {
      const source = getExistingFile(sourceUri);
      await writeFile(destinationUri, (file) => source.copy(file, { overwrite: true }));
    },

    async move(sourceUri, destinationUri) {
      const source = getExistingFile(sourceUri);
      await writeFile(destinationUri, (file) => source.move(file, { overwrite: true }));
    },

    async remove(uri) {
      findEntry(uri)?.delete();
    },

    async list(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map(describeEntry) : [];
    },
  };
}
