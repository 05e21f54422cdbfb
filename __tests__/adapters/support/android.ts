import { PermissionsAndroid, type PermissionStatus, Platform } from 'react-native';

/** File names that break when a path is encoded twice or not at all. */
export const SPECIAL_NAMES = ['आधार कार्ड.pdf', 'form #2.pdf', '100% final.pdf', 'a%20b.pdf'];

export function setApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

export function setPermissionStatus(status: PermissionStatus) {
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockImplementation(
      async (permissions) =>
        Object.fromEntries(permissions.map((permission) => [permission, status])) as Awaited<
          ReturnType<typeof PermissionsAndroid.requestMultiple>
        >,
    );
}

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
