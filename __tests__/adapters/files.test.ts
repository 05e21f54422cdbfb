import { createFileService } from '@/adapters/files';
import { joinUri } from '@/services/files';

import { SPECIAL_NAMES } from './support/android';
import {
  addContent,
  addFile,
  CACHE_PATH,
  device,
  readText,
  resetDevice,
} from './support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));

const files = createFileService();
const jobUri = joinUri(files.cacheDirectory, 'jobs', '1');
const outputUri = joinUri(jobUri, 'output.pdf');

beforeEach(resetDevice);

test('cacheDirectory has no trailing slash', () => {
  expect(files.cacheDirectory).toBe(`file://${CACHE_PATH}`);
});

test.each(SPECIAL_NAMES)(
  'list returns the name and URI that %s was written under',
  async (name) => {
    await files.writeBytes(joinUri(jobUri, name), Buffer.from('data'));
    expect(await files.list(jobUri)).toMatchObject([{ name, uri: joinUri(jobUri, name) }]);
  },
);

test('list returns a directory URI without a trailing slash', async () => {
  await files.writeBytes(outputUri, Buffer.from('data'));
  expect(await files.list(joinUri(files.cacheDirectory, 'jobs'))).toMatchObject([{ uri: jobUri }]);
});

test('list returns no entries for a missing directory', async () => {
  expect(await files.list(jobUri)).toEqual([]);
});

test('writeBytes replaces an existing file', async () => {
  await files.writeBytes(outputUri, Buffer.from('first'));
  await files.writeBytes(outputUri, Buffer.from('2nd'));
  expect(readText(outputUri)).toBe('2nd');
});

test('writeBase64 appends decoded chunks', async () => {
  await files.writeBase64(outputUri, btoa('ab'));
  await files.writeBase64(outputUri, btoa('cd'), { append: true });
  expect(readText(outputUri)).toBe('abcd');
});

test('readBytes returns the part of a range that exists', async () => {
  const uri = addFile(`${CACHE_PATH}/a`, 'abcdef');
  expect(Buffer.from(await files.readBytes(uri, { offset: 4, length: 9 })).toString()).toBe('ef');
});

test('readBytes closes its file handle', async () => {
  await files.readBytes(addFile(`${CACHE_PATH}/a`, 'abc'), { offset: 0, length: 1 });
  expect(device.openHandleCount).toBe(0);
});

test('getSize rejects a missing file with missingFile', async () => {
  await expect(files.getSize(outputUri)).rejects.toMatchObject({ code: 'missingFile' });
});

test('copy reads a content:// URI', async () => {
  await files.copy(addContent('a.pdf', 'data'), outputUri);
  expect(readText(outputUri)).toBe('data');
});

test('move replaces the destination and removes the source', async () => {
  const sourceUri = addFile(`${CACHE_PATH}/a`, 'new');
  const destinationUri = addFile(`${CACHE_PATH}/b`, 'old');
  await files.move(sourceUri, destinationUri);
  expect([readText(sourceUri), readText(destinationUri)]).toEqual([undefined, 'new']);
});

test.each(['copy', 'move'] as const)(
  '%s of a missing source keeps the destination',
  async (method) => {
    const destinationUri = addFile(`${CACHE_PATH}/b`, 'old');
    await expect(files[method](outputUri, destinationUri)).rejects.toMatchObject({
      code: 'missingFile',
    });
    expect(readText(destinationUri)).toBe('old');
  },
);

test('remove deletes a directory tree', async () => {
  await files.writeBytes(outputUri, Buffer.from('data'));
  await files.remove(jobUri);
  expect([await files.exists(jobUri), await files.exists(outputUri)]).toEqual([false, false]);
});

test('remove accepts a missing URI', async () => {
  await expect(files.remove(jobUri)).resolves.toBeUndefined();
});

test('writeBytes maps ENOSPC to storageFull', async () => {
  device.writeError = new Error('write failed: ENOSPC (No space left on device)');
  await expect(files.writeBytes(outputUri, Buffer.from('a'))).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('writeBytes maps an error without errno to storageFull when no space is free', async () => {
  device.writeError = new Error('directory already exists or could not be created');
  device.freeBytes = 0;
  await expect(files.writeBytes(outputUri, Buffer.from('a'))).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('writeBytes does not report another error as storageFull', async () => {
  device.writeError = new Error('write failed: EIO');
  await expect(files.writeBytes(outputUri, Buffer.from('a'))).rejects.toBe(device.writeError);
});
