import './installCrypto';

import type { DeviceServices } from '@/services';

import { createBarcodeService } from './barcodes';
import { createDownloadsService } from './downloads';
import { EngineHost } from './EngineHost';
import { createFileService } from './files';
import { createImageService } from './images';
import { createIntakeService } from './intake';
import { createOcrService } from './ocr';
import { createPickedCopies } from './pickedCopies';
import { createPickerService } from './pickers';
import { createSharingService } from './sharing';
import { createSystemService } from './system';

export function createPhoneServices(): DeviceServices {
  const files = createFileService();
  const pickedCopies = createPickedCopies(files);
  void pickedCopies.purgeExpired();
  return {
    files,
    downloads: createDownloadsService(files),
    pickers: createPickerService(pickedCopies),
    images: createImageService(files),
    sharing: createSharingService(),
    intake: createIntakeService(files, pickedCopies),
    ocr: createOcrService(),
    barcodes: createBarcodeService(),
    system: createSystemService(),
    EngineHost,
  };
}
