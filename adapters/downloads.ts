import { File } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

import { type DownloadsService, type FileService, joinUri } from '@/services/files';

import { assertFreeSpace, mapStorageErrors } from './storageErrors';
import { ANDROID_10_API_LEVEL, getApiLevel, requestStoragePermission } from './storagePermission';

/** react-native-blob-util does not percent-decode a file:// URI. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function getPublicPath(path: string[]): string {
  return [BlobUtil.fs.dirs.LegacyDownloadDir, ...path].join('/');
}

/** Resolves to the content:// URI of the new entry. MediaStore never overwrites a file. */
function copyToMediaStore(sourceUri: string, path: string[], mimeType: string): Promise<string> {
  return BlobUtil.MediaCollection.copyToMediaStore(
    { name: path[path.length - 1], parentFolder: path.slice(0, -1).join('/'), mimeType },
    'Download',
    convertUriToPath(sourceUri),
  );
}

/** Android 7 to 9: direct file access, behind the storage permission. */
function createLegacyDownloads(): DownloadsService {
  return {
    async exists(path) {
      // Without the permission every path reads as absent, and `save` would overwrite a file.
      await requestStoragePermission();
      return BlobUtil.fs.exists(getPublicPath(path));
    },

    async save(sourceUri, path, mime) {
      await requestStoragePermission();
      const directoryPath = getPublicPath(path.slice(0, -1));
      if (!(await BlobUtil.fs.exists(directoryPath))) await BlobUtil.fs.mkdir(directoryPath);
      await BlobUtil.fs.cp(convertUriToPath(sourceUri), getPublicPath(path));
      await BlobUtil.fs.scanFile([{ path: getPublicPath(path), mime }]);
    },
  };
}

/**
 * Android 10 refuses access by path, and the library cannot query MediaStore. So each save writes
 * an index file that holds the content:// URI, and `exists` checks that this URI still opens.
 */
function createAndroid10Downloads(files: FileService): DownloadsService {
  function getIndexFile(path: string[]): File {
    // Shared storage is case-insensitive; private storage is not.
    const segments = path.map((segment) => segment.toLowerCase());
    return new File(joinUri(files.documentDirectory, 'downloads-index', ...segments));
  }

  return {
    async exists(path) {
      const indexFile = getIndexFile(path);
      // A directory cannot be checked, so one that was ever saved to counts as existing.
      if (!indexFile.exists) return files.exists(indexFile.uri);
      const contentUri = await indexFile.text();
      return contentUri !== '' && files.exists(contentUri);
    },

    async save(sourceUri, path, mime) {
      const contentUri = await copyToMediaStore(sourceUri, path, mime);
      await files.writeBytes(getIndexFile(path).uri, new TextEncoder().encode(contentUri));
    },
  };
}

/** Android 11 and later: MediaStore writes, and a path can be checked without a permission. */
function createMediaStoreDownloads(): DownloadsService {
  return {
    exists: (path) => BlobUtil.fs.exists(getPublicPath(path)),

    async save(sourceUri, path, mime) {
      await copyToMediaStore(sourceUri, path, mime);
    },
  };
}

function createDownloadsForApiLevel(files: FileService): DownloadsService {
  if (getApiLevel() < ANDROID_10_API_LEVEL) return createLegacyDownloads();
  if (getApiLevel() === ANDROID_10_API_LEVEL) return createAndroid10Downloads(files);
  return createMediaStoreDownloads();
}

export function createDownloadsService(files: FileService): DownloadsService {
  const downloads = createDownloadsForApiLevel(files);
  return {
    exists: downloads.exists,

    async save(sourceUri, path, mime) {
      // A failed write leaves a truncated file in Downloads, so both causes are ruled out first.
      assertFreeSpace(await files.getSize(sourceUri));
      await mapStorageErrors(() => downloads.save(sourceUri, path, mime));
    },
  };
}
