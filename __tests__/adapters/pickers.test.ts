import * as ImagePicker from 'expo-image-picker';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { createFileService } from '@/adapters/files';
import { createPickedCopies } from '@/adapters/pickedCopies';
import { createPickerService } from '@/adapters/pickers';

import { setApiLevel, setPermissionStatus } from './support/android';
import {
  addContent,
  addFile,
  CACHE_PATH,
  device,
  File,
  listCachePaths,
  readText,
  resetDevice,
} from './support/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));
jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const GENERATED_NAME = '3f2b8c1e-9a4d-4e6f-8b7a-1c2d3e4f5a6b.jpg';
const imagePicker = jest.mocked(ImagePicker);
const scanDocument = jest.mocked(DocumentScanner.scanDocument);
const pickers = createPickerService(createPickedCopies(createFileService()));

function createImageResult(fileName: string): ImagePicker.ImagePickerResult {
  const uri = addFile(`${CACHE_PATH}/ImagePicker/${GENERATED_NAME}`, 'photo');
  return { canceled: false, assets: [{ uri, fileName, width: 4, height: 3 }] };
}

function setCameraPermission(granted: boolean) {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

beforeEach(() => {
  resetDevice();
  setApiLevel(34);
  setCameraPermission(true);
});

test('takePhoto returns a photo without a name', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(createImageResult(GENERATED_NAME));
  const [photo] = await pickers.takePhoto();
  expect([photo.name, readText(photo.uri)]).toEqual([undefined, 'photo']);
});

test('takePhoto returns no files when cancelled', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.takePhoto()).toEqual([]);
});

test('takePhoto rejects a denied camera permission', async () => {
  setCameraPermission(false);
  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'cameraPermissionDenied' });
});

test('takePhoto rejects a denied storage permission on Android 9', async () => {
  setApiLevel(28);
  setPermissionStatus('denied');
  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'storagePermissionDenied' });
});

test('takePhoto rejects with cameraUnavailable when no camera app exists', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(new Error('Failed to resolve activity'));
  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'cameraUnavailable' });
});

test('takePhoto rejects with storageFull when the photo cannot be written', async () => {
  device.freeBytes = 0;
  imagePicker.launchCameraAsync.mockRejectedValue(new Error('Failed to write a file'));
  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'storageFull' });
});

test('pickPhotos returns the display name', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createImageResult('फ़ोटो 1.heic'));
  expect(await pickers.pickPhotos({ multiple: false })).toMatchObject([{ name: 'फ़ोटो 1.heic' }]);
});

test('pickPhotos requests unchanged bytes', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await pickers.pickPhotos({ multiple: true });
  expect(imagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, allowsEditing: false, allowsMultipleSelection: true }),
  );
});

test('releaseFile leaves no copy of a picked photo', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(createImageResult('a.jpg'));
  const [photo] = await pickers.pickPhotos({ multiple: false });
  await pickers.releaseFile(photo);
  expect(listCachePaths()).toEqual([]);
});

test('pickDocuments returns one document under its display name', async () => {
  File.pickFileAsync.mockResolvedValue({ result: new File(addContent('अंकपत्र.pdf', 'data')) });
  const picked = await pickers.pickDocuments({ kinds: ['pdf'], multiple: false });
  expect(picked).toMatchObject([{ name: 'अंकपत्र.pdf' }]);
});

test('pickDocuments requests the MIME type of each kind', async () => {
  File.pickFileAsync.mockResolvedValue({ result: [] });
  await pickers.pickDocuments({ kinds: ['pdf', 'image'], multiple: true });
  expect(File.pickFileAsync).toHaveBeenLastCalledWith({
    mimeTypes: ['application/pdf', 'image/*'],
    multipleFiles: true,
  });
});

test.each([false, true])(
  'pickDocuments returns no files when cancelled (multiple: %s)',
  async (multiple) => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
    expect(await pickers.pickDocuments({ kinds: ['pdf'], multiple })).toEqual([]);
  },
);

test('scanPages returns the pages in order', async () => {
  const scannedImages = ['1', '2'].map((text) =>
    addFile(`${CACHE_PATH}/scanner/${text}.jpg`, text),
  );
  scanDocument.mockResolvedValue({ scannedImages });
  const pages = await pickers.scanPages({ maxPageCount: 2 });
  expect(pages.map(({ uri }) => readText(uri))).toEqual(['1', '2']);
});

test('scanPages returns no files when cancelled', async () => {
  scanDocument.mockResolvedValue({});
  expect(await pickers.scanPages({ maxPageCount: 1 })).toEqual([]);
});

test('scanPages rejects with scannerUnavailable without Play services', async () => {
  scanDocument.mockRejectedValue(new Error('document scan error'));
  await expect(pickers.scanPages({ maxPageCount: 1 })).rejects.toMatchObject({
    code: 'scannerUnavailable',
  });
});

test('getPendingPhotos returns the photo of a destroyed activity', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(createImageResult(GENERATED_NAME));
  const [photo] = await pickers.getPendingPhotos();
  expect(readText(photo.uri)).toBe('photo');
});

test('getPendingPhotos returns no files on an ordinary start', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(null);
  expect(await pickers.getPendingPhotos()).toEqual([]);
});

test('takePhoto rejects with restartRequired after a launch that never settled', async () => {
  const interruptedPickers = createPickerService(createPickedCopies(createFileService()));
  imagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  void interruptedPickers.pickPhotos({ multiple: false });
  await expect(interruptedPickers.takePhoto()).rejects.toMatchObject({ code: 'restartRequired' });
});
