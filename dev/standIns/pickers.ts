import { AppError } from '@/domain/errors';
import type { PickedFile } from '@/domain/files';
import type { PickerService } from '@/services/pickers';

import { takeLaunchFiles } from '../device/launchFiles';
import { getSwitches } from '../device/switches';
import { createTemporaryFiles, releaseTemporaryFile } from '../device/temporaryFiles';
import { chooseFiles } from '../ui/PickerDialog';

const omitNames = (files: PickedFile[]) => files.map(({ uri }) => ({ uri }));

export const pickers: PickerService = {
  async takePhoto() {
    const { isCameraDenied, isCameraUnavailable } = getSwitches();
    if (isCameraDenied) throw new AppError('cameraPermissionDenied', 'isCameraDenied is on');
    if (isCameraUnavailable) throw new AppError('cameraUnavailable', 'isCameraUnavailable is on');
    const files = await chooseFiles({ title: 'Camera', kinds: ['image'], multiple: false });
    return omitNames(await createTemporaryFiles(files));
  },
  async pickPhotos({ multiple }) {
    return createTemporaryFiles(
      await chooseFiles({ title: 'Gallery', kinds: ['image'], multiple }),
    );
  },
  async pickDocuments({ kinds, multiple }) {
    return createTemporaryFiles(await chooseFiles({ title: 'Files', kinds, multiple }));
  },
  async scanPages({ maxPageCount }) {
    if (getSwitches().isScannerUnavailable) {
      throw new AppError('scannerUnavailable', 'isScannerUnavailable is on');
    }
    const multiple = maxPageCount > 1;
    const files = await chooseFiles({ title: 'Scanner', kinds: ['image'], multiple });
    return omitNames(await createTemporaryFiles(files.slice(0, maxPageCount)));
  },
  getPendingPhotos: async () => omitNames(takeLaunchFiles('pendingPhotos') ?? []),
  releaseFile: releaseTemporaryFile,
};
