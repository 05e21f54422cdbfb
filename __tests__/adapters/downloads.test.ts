import { createDownloadsService } from '@/adapters/downloads';
import { createFileService } from '@/adapters/files';
import { PDF_MIME } from '@/domain/files';

import { setApiLevel, setPermissionStatus, SPECIAL_NAMES } from './support/android';
import BlobUtil, { DOWNLOAD_PATH } from './support/fakeBlobUtil';
import { addFile, device, DOCUMENT_PATH, readText, resetDevice } from './support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));
jest.mock('react-native-blob-util', () => jest.requireActual('./support/fakeBlobUtil'));

const PATH = ['Form Naap', 'आशा', 'Form.pdf'];
const PUBLIC_PATH = `${DOWNLOAD_PATH}/Form Naap/आशा/Form.pdf`;

const createDownloads = () => createDownloadsService(createFileService());

function saveFile(path = PATH) {
  return createDownloads().save(addFile(`${DOCUMENT_PATH}/${path.at(-1)}`, 'data'), path, PDF_MIME);
}

beforeEach(() => {
  resetDevice();
  setPermissionStatus('granted');
});

describe.each([24, 28, 29, 30, 36])('API level %i', (apiLevel) => {
  beforeEach(() => setApiLevel(apiLevel));

  test.each(SPECIAL_NAMES)('save writes %s under that name', async (name) => {
    await saveFile(['Form Naap', 'आशा', name]);
    expect(readText(`${DOWNLOAD_PATH}/Form Naap/आशा/${name}`)).toBe('data');
  });

  test('save writes into an existing directory', async () => {
    await saveFile(['Form Naap', 'आशा', 'Other.pdf']);
    await saveFile();
    expect(readText(PUBLIC_PATH)).toBe('data');
  });

  test('exists is false before a save', async () => {
    expect(await createDownloads().exists(PATH)).toBe(false);
  });

  test('exists is true after a save and a restart', async () => {
    await saveFile();
    expect(await createDownloads().exists(PATH)).toBe(true);
  });

  test('exists is false after the user deletes the file', async () => {
    await saveFile();
    for (const key of device.files.keys()) {
      if (!key.startsWith(DOCUMENT_PATH)) device.files.delete(key);
    }
    expect(await createDownloads().exists(PATH)).toBe(false);
  });

  test('save rejects with storageFull before it creates a file', async () => {
    device.freeBytes = 2;
    await expect(saveFile()).rejects.toMatchObject({ code: 'storageFull' });
    expect(readText(PUBLIC_PATH)).toBeUndefined();
  });
});

test('exists ignores case on Android 10', async () => {
  setApiLevel(29);
  await saveFile();
  expect(await createDownloads().exists(['Form Naap', 'आशा', 'FORM.pdf'])).toBe(true);
});

test('exists finds a directory that was saved to on Android 10', async () => {
  setApiLevel(29);
  await saveFile();
  expect(await createDownloads().exists(['Form Naap', 'आशा'])).toBe(true);
});

test('save requests no permission from Android 10', async () => {
  setApiLevel(29);
  const requestPermissions = setPermissionStatus('denied');
  await saveFile();
  expect(requestPermissions).not.toHaveBeenCalled();
});

describe('Android 9', () => {
  beforeEach(() => setApiLevel(28));

  test('save reports the file to the media scanner', async () => {
    await saveFile();
    expect(BlobUtil.fs.scanFile).toHaveBeenLastCalledWith([{ path: PUBLIC_PATH, mime: PDF_MIME }]);
  });

  test('save rejects a denied permission with storagePermissionDenied', async () => {
    setPermissionStatus('never_ask_again');
    await expect(saveFile()).rejects.toMatchObject({ code: 'storagePermissionDenied' });
  });

  test('exists rejects a denied permission instead of reporting a free name', async () => {
    setPermissionStatus('denied');
    await expect(createDownloads().exists(PATH)).rejects.toMatchObject({
      code: 'storagePermissionDenied',
    });
  });
});
