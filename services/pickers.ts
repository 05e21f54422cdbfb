import type { PickedFile, SourceKind } from '@/domain/files';

/** Each picker resolves to files that FileService can read, or to none when the user cancels. */
export interface PickerService {
  /** Rejects with `cameraPermissionDenied`, `storagePermissionDenied` or `cameraUnavailable`. */
  takePhoto(): Promise<PickedFile[]>;
  /** Both this and `takePhoto` reject with `restartRequired` after an interrupted launch. */
  pickPhotos(options: { multiple: boolean }): Promise<PickedFile[]>;
  pickDocuments(options: {
    kinds: readonly SourceKind[];
    multiple: boolean;
  }): Promise<PickedFile[]>;
  /** One cropped JPEG per page. Rejects with `scannerUnavailable`. */
  scanPages(options: { maxPageCount: number }): Promise<PickedFile[]>;
  /** Photos that arrived after Android destroyed the activity while a picker was open. */
  getPendingPhotos(): Promise<PickedFile[]>;
  /** Deletes the temporary copy that a picker or a share made. Any other file is left alone. */
  releaseFile(file: PickedFile): Promise<void>;
}

/** Never rejects: a copy that cannot be deleted now expires later. */
export async function releaseFiles(files: PickedFile[], pickers: PickerService): Promise<void> {
  await Promise.allSettled(files.map((file) => pickers.releaseFile(file)));
}
