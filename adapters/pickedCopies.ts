import { Directory, File } from 'expo-file-system';

import { AppError } from '@/domain/errors';
import type { PickedFile } from '@/domain/files';
import { MAX_FILE_COUNT, MAX_INPUT_BYTES } from '@/domain/inputLimits';
import { createId } from '@/services/createId';
import { type FileService, joinUri } from '@/services/files';

const MAX_COPY_AGE_MS = 24 * 60 * 60 * 1000;

/** The temporary copies that pickers and shares make: `<cache>/picked/<id>/<name>`. */
export interface PickedCopies {
  /**
   * A file that is too large or cannot be copied keeps its content:// URI, so that importing it
   * reports the cause and the other files are not lost. Rejects with `tooManyFiles`.
   */
  copyContentUris(contentUris: string[]): Promise<PickedFile[]>;
  /** Takes over files that a library wrote to its own cache directory. */
  moveCacheFiles(cacheFiles: PickedFile[]): Promise<PickedFile[]>;
  release(file: PickedFile): Promise<void>;
  /** Deletes copies that were never released, for example because the process was killed. */
  purgeExpired(): Promise<void>;
}

export function createPickedCopies(files: FileService): PickedCopies {
  const rootUri = joinUri(files.cacheDirectory, 'picked');

  async function copyContentUri(contentUri: string): Promise<PickedFile> {
    const directory = new Directory(joinUri(rootUri, createId()));
    try {
      if ((await files.getSize(contentUri)) > MAX_INPUT_BYTES) return { uri: contentUri };
      directory.create({ intermediates: true });
      // `File.name` of a content:// URI is an opaque id. A copy into a directory gets the display name.
      await new File(contentUri).copy(directory);
      const [copy] = directory.list();
      return { uri: copy.uri, name: copy.name };
    } catch {
      await files.remove(directory.uri);
      return { uri: contentUri };
    }
  }

  async function moveCacheFile(file: PickedFile): Promise<PickedFile> {
    // For an unknown media type, the image picker returns the content:// URI of the user's original.
    if (!file.uri.startsWith(`${files.cacheDirectory}/`)) return file;
    const uri = joinUri(rootUri, createId(), new File(file.uri).name);
    await files.move(file.uri, uri);
    return { ...file, uri };
  }

  return {
    async copyContentUris(contentUris) {
      if (contentUris.length > MAX_FILE_COUNT) {
        throw new AppError(
          'tooManyFiles',
          `fileCount ${contentUris.length} exceeds ${MAX_FILE_COUNT}`,
        );
      }
      const copies: PickedFile[] = [];
      for (const contentUri of contentUris) copies.push(await copyContentUri(contentUri));
      return copies;
    },

    moveCacheFiles: (cacheFiles) => Promise.all(cacheFiles.map(moveCacheFile)),

    async release({ uri }) {
      const directoryUri = uri.slice(0, uri.lastIndexOf('/'));
      if (directoryUri.startsWith(`${rootUri}/`)) await files.remove(directoryUri);
    },

    async purgeExpired() {
      for (const { uri, modifiedAtMs } of await files.list(rootUri)) {
        if (Date.now() - modifiedAtMs > MAX_COPY_AGE_MS) await files.remove(uri);
      }
    },
  };
}
