import { PermissionsAndroid, Platform } from 'react-native';

import { AppError } from '@/domain/errors';

export const ANDROID_10_API_LEVEL = 29;

export function getApiLevel(): number {
  return Number(Platform.Version);
}

/** Prompts on Android 7 to 9 only. Later versions need no permission for the app's own files. */
export async function requestStoragePermission(): Promise<void> {
  if (getApiLevel() >= ANDROID_10_API_LEVEL) return;
  const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PermissionsAndroid.PERMISSIONS;
  const statuses = await PermissionsAndroid.requestMultiple([
    READ_EXTERNAL_STORAGE,
    WRITE_EXTERNAL_STORAGE,
  ]);
  const status = statuses[WRITE_EXTERNAL_STORAGE];
  if (status !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new AppError('storagePermissionDenied', `WRITE_EXTERNAL_STORAGE status is ${status}`);
  }
}
