import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { AppError } from '@/domain/errors';
import { PDF_MIME, type PickedFile, type SourceKind } from '@/domain/files';
import type { PickerService } from '@/services/pickers';

import type { PickedCopies } from './pickedCopies';
import { mapStorageErrors } from './storageErrors';
import { requestStoragePermission } from './storagePermission';

const MIME_TYPE_BY_KIND: Record<SourceKind, string> = { pdf: PDF_MIME, image: 'image/*' };

// At quality 1 and without editing, the library copies the bytes unchanged.
const UNCHANGED_IMAGE: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 1,
  allowsEditing: false,
};

// A camera photo has the UUID of the library's temporary file as its name.
const GENERATED_NAME_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\./;

function describeAsset({ uri, fileName }: ImagePicker.ImagePickerAsset): PickedFile {
  return fileName && !GENERATED_NAME_PATTERN.test(fileName) ? { uri, name: fileName } : { uri };
}

async function launchCamera(): Promise<ImagePicker.ImagePickerResult> {
  // launchCameraAsync asks for both permissions itself, but does not say which one was denied.
  const { granted, status } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('cameraPermissionDenied', `CAMERA status is ${status}`);
  await requestStoragePermission();
  try {
    return await mapStorageErrors(() => ImagePicker.launchCameraAsync(UNCHANGED_IMAGE));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('cameraUnavailable', 'launchCameraAsync failed', { cause: error });
  }
}

function launchGallery(multiple: boolean): Promise<ImagePicker.ImagePickerResult> {
  return mapStorageErrors(() =>
    ImagePicker.launchImageLibraryAsync({ ...UNCHANGED_IMAGE, allowsMultipleSelection: multiple }),
  );
}

async function launchDocumentPicker(mimeTypes: string[], multiple: boolean): Promise<File[]> {
  if (multiple) return (await File.pickFileAsync({ mimeTypes, multipleFiles: true })).result ?? [];
  const { result } = await File.pickFileAsync({ mimeTypes });
  return result ? [result] : [];
}

async function launchScanner(maxPageCount: number): Promise<string[]> {
  try {
    const response = await DocumentScanner.scanDocument({ maxNumDocuments: maxPageCount });
    return response.scannedImages ?? [];
  } catch (error) {
    throw new AppError('scannerUnavailable', 'scanDocument failed', { cause: error });
  }
}

export function createPickerService(copies: PickedCopies): PickerService {
  let isImagePickerOpen = false;

  /**
   * If Android destroys the activity but not the process, the library never settles that launch,
   * and answers every later one as cancelled without opening anything.
   */
  async function runImagePicker(launch: () => Promise<ImagePicker.ImagePickerResult>) {
    if (isImagePickerOpen) throw new AppError('restartRequired', 'an earlier launch is pending');
    isImagePickerOpen = true;
    return moveAssets(await launch().finally(() => (isImagePickerOpen = false)));
  }

  function moveAssets({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
    return copies.moveCacheFiles((assets ?? []).map(describeAsset));
  }

  return {
    takePhoto: () => runImagePicker(launchCamera),

    pickPhotos: ({ multiple }) => runImagePicker(() => launchGallery(multiple)),

    async pickDocuments({ kinds, multiple }) {
      const mimeTypes = kinds.map((kind) => MIME_TYPE_BY_KIND[kind]);
      const documents = await launchDocumentPicker(mimeTypes, multiple);
      return copies.copyContentUris(documents.map(({ uri }) => uri));
    },

    async scanPages({ maxPageCount }) {
      const pageUris = await launchScanner(maxPageCount);
      return copies.moveCacheFiles(pageUris.map((uri) => ({ uri })));
    },

    async getPendingPhotos() {
      const result = await mapStorageErrors(() => ImagePicker.getPendingResultAsync());
      return result && 'assets' in result ? moveAssets(result) : [];
    },

    releaseFile: copies.release,
  };
}
