import * as fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { AppError } from '@/domain/errors';
import { joinUri, type DownloadsService, type FileService } from '@/services/files';

export interface TestDownloadsService extends DownloadsService {
  /** The file system path that stands for the public Downloads directory. */
  directoryPath: string;
}

/** Real files below `rootPath`, over file:// URIs. */
export function createTestFileService(rootPath: string): FileService {
  const rootUri = pathToFileURL(rootPath).href;
  const writeBytes: FileService['writeBytes'] = async (uri, bytes, options) =>
    fs.writeFile(await prepareDestination(uri), bytes, { flag: options?.append ? 'a' : 'w' });

  return {
    cacheDirectory: joinUri(rootUri, 'cache'),
    documentDirectory: joinUri(rootUri, 'documents'),
    exists: (uri) => pathExists(fileURLToPath(uri)),
    getSize: async (uri) => (await fs.stat(await getExistingPath(uri))).size,
    async readBytes(uri, range) {
      const bytes = new Uint8Array(await fs.readFile(await getExistingPath(uri)));
      return range ? bytes.slice(range.offset, range.offset + range.length) : bytes;
    },
    writeBytes,
    writeBase64: (uri, base64, options) => writeBytes(uri, Buffer.from(base64, 'base64'), options),
    copy: async (sourceUri, destinationUri) =>
      fs.copyFile(await getExistingPath(sourceUri), await prepareDestination(destinationUri)),
    move: async (sourceUri, destinationUri) =>
      fs.rename(await getExistingPath(sourceUri), await prepareDestination(destinationUri)),
    remove: (uri) => fs.rm(fileURLToPath(uri), { recursive: true, force: true }),
    async list(directoryUri) {
      const directoryPath = fileURLToPath(directoryUri);
      const names = (await pathExists(directoryPath)) ? await fs.readdir(directoryPath) : [];
      return Promise.all(
        names.map(async (name) => ({
          uri: joinUri(directoryUri, name),
          name,
          modifiedAtMs: (await fs.stat(path.join(directoryPath, name))).mtimeMs,
        })),
      );
    },
  };
}

export function createTestDownloadsService(
  directoryPath: string,
  files: FileService,
): TestDownloadsService {
  const getUri = (segments: string[]) => joinUri(pathToFileURL(directoryPath).href, ...segments);
  return {
    directoryPath,
    exists: (segments) => files.exists(getUri(segments)),
    save: (sourceUri, segments) => files.copy(sourceUri, getUri(segments)),
  };
}

function pathExists(filePath: string): Promise<boolean> {
  return fs.access(filePath).then(
    () => true,
    () => false,
  );
}

async function getExistingPath(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  if (!(await pathExists(filePath))) throw new AppError('missingFile', `${uri} does not exist`);
  return filePath;
}

async function prepareDestination(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}
