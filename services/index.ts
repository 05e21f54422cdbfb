import type { ComponentType } from 'react';

import type { AdService } from './ads';
import type { EngineService } from './engine';
import type { EngineHostProps } from './engineHost';
import type { DownloadsService, FileService } from './files';
import type { ImageService } from './images';
import type { PickerService } from './pickers';
import type { BarcodeService, OcrService } from './recognition';
import type { IntakeService, SharingService } from './sharing';
import type { SystemService } from './system';

/** What an entry point passes to the app. */
export interface DeviceServices {
  files: FileService;
  downloads: DownloadsService;
  pickers: PickerService;
  images: ImageService;
  sharing: SharingService;
  intake: IntakeService;
  ocr: OcrService;
  barcodes: BarcodeService;
  system: SystemService;
  EngineHost: ComponentType<EngineHostProps>;
  ads?: AdService;
}

export interface Services extends DeviceServices {
  engine: EngineService;
}
