// Follows ReactNativeBlobUtilFS.java and ReactNativeBlobUtilMediaCollection.java. Paths are not
// percent-decoded, and Android's storage rules depend on the API level.
import { posix } from 'node:path';

import { Platform } from 'react-native';

import { addFile, device, readText } from './fakeFileSystem';

export const DOWNLOAD_PATH = '/storage/emulated/0/Download';

function readSource(path: string): string {
  const text = readText(path.replace('file://', ''));
  if (text === undefined) throw new Error(`No such file ('${path}')`);
  return text;
}

const hasPath = (path: string) =>
  device.files.has(path) || device.modifiedAtMsByDirectory.has(path);

export default {
  fs: {
    dirs: { LegacyDownloadDir: DOWNLOAD_PATH },
    exists: async (path: string) => Platform.Version !== 29 && hasPath(path),
    async mkdir(path: string) {
      if (hasPath(path)) throw new Error(`Folder '${path}' already exists`);
      device.modifiedAtMsByDirectory.set(path, Date.now());
    },
    async cp(sourcePath: string, path: string) {
      if (Number(Platform.Version) >= 29) throw new Error('Permission denied');
      if (!hasPath(posix.dirname(path))) throw new Error('No such file or directory');
      addFile(path, readSource(sourcePath));
    },
    scanFile: jest.fn(),
  },
  MediaCollection: {
    async copyToMediaStore(
      { name, parentFolder }: { name: string; parentFolder: string },
      _collection: string,
      sourcePath: string,
    ) {
      if (Number(Platform.Version) < 29) throw new Error('File could not be created');
      const path = `${DOWNLOAD_PATH}/${parentFolder}/${name}`;
      const contentUri = `content://media/external_primary/downloads/${device.files.size}`;
      addFile(path, readSource(sourcePath));
      device.files.set(contentUri, { bytes: Buffer.from(readSource(path)) });
      return contentUri;
    },
  },
};
