import { createFileService } from '@/adapters/files';
import { createPickedCopies } from '@/adapters/pickedCopies';
import { MAX_FILE_COUNT, MAX_INPUT_BYTES } from '@/domain/inputLimits';

import { SPECIAL_NAMES } from './support/android';
import {
  addContent,
  addFile,
  CACHE_PATH,
  device,
  DOCUMENT_PATH,
  listCachePaths,
  readText,
  resetDevice,
} from './support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));

const HOUR_MS = 60 * 60 * 1000;
const copies = createPickedCopies(createFileService());

beforeEach(resetDevice);

test.each(SPECIAL_NAMES)('copyContentUris keeps the display name %s', async (name) => {
  const [copy] = await copies.copyContentUris([addContent(name, 'data')]);
  expect([copy.name, readText(copy.uri)]).toEqual([name, 'data']);
});

test('copyContentUris keeps two files with the same name', async () => {
  const picked = await copies.copyContentUris([addContent('a.pdf', '1'), addContent('a.pdf', '2')]);
  expect(picked.map(({ uri }) => readText(uri))).toEqual(['1', '2']);
});

test('copyContentUris does not copy a file above the input limit', async () => {
  const uri = addContent('huge.pdf', 'data', MAX_INPUT_BYTES + 1);
  expect(await copies.copyContentUris([uri])).toEqual([{ uri }]);
  expect(listCachePaths()).toEqual([]);
});

test('copyContentUris keeps the other files when one cannot be copied', async () => {
  const uri = addContent('12/01/2027.pdf', '1');
  const picked = await copies.copyContentUris([uri, addContent('b.pdf', '2')]);
  expect(picked).toMatchObject([{ uri }, { name: 'b.pdf' }]);
});

test('copyContentUris rejects more files than a job takes', async () => {
  const uris = Array.from({ length: MAX_FILE_COUNT + 1 }, () => addContent('a.pdf', 'data'));
  await expect(copies.copyContentUris(uris)).rejects.toMatchObject({ code: 'tooManyFiles' });
});

test("moveCacheFiles does not move the user's original", async () => {
  const uri = addContent('a.jpg', 'data');
  await copies.moveCacheFiles([{ uri }]);
  expect(readText(uri)).toBe('data');
});

test('release deletes only the given copy', async () => {
  const picked = await copies.copyContentUris([addContent('a.pdf', '1'), addContent('b.pdf', '2')]);
  await copies.release(picked[0]);
  expect(picked.map(({ uri }) => readText(uri))).toEqual([undefined, '2']);
});

test.each([
  ['a Library file', () => addFile(`${DOCUMENT_PATH}/library/1.pdf`, 'data')],
  ['the result of another tool', () => addFile(`${CACHE_PATH}/jobs/1/result.pdf`, 'data')],
  ["the user's original", () => addContent('a.pdf', 'data')],
])('release keeps %s', async (_title, createFile) => {
  const uri = createFile();
  await copies.release({ uri });
  expect(readText(uri)).toBe('data');
});

test('purgeExpired deletes only copies older than 24 h', async () => {
  addFile(`${CACHE_PATH}/picked/old/a.pdf`, 'data');
  addFile(`${CACHE_PATH}/picked/new/a.pdf`, 'data');
  device.modifiedAtMsByDirectory.set(`${CACHE_PATH}/picked/old`, Date.now() - 25 * HOUR_MS);
  await copies.purgeExpired();
  expect(listCachePaths()).toEqual([`${CACHE_PATH}/picked/new/a.pdf`]);
});
