import { createImageService } from '@/adapters/images';
import type { DeviceServices } from '@/services';

import { createFakeAdService } from '../ads/createFakeAdService';
import { getSwitches } from '../device/switches';
import { barcodes } from './barcodes';
import { downloads } from './downloads';
import { EngineHost } from './EngineHost';
import { files } from './files';
import { intake } from './intake';
import { ocr } from './ocr';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { isOnline, system } from './system';

function getAdMode() {
  const { ads } = getSwitches();
  return ads === 'none' ? 'refuses' : ads;
}

export function createPreviewServices(): DeviceServices {
  const hasAds = getSwitches().ads !== 'none';
  return {
    files,
    downloads,
    pickers,
    images: createImageService(files),
    sharing,
    intake,
    ocr,
    barcodes,
    system,
    EngineHost,
    ads: hasAds ? createFakeAdService({ getMode: getAdMode, isOnline }) : undefined,
  };
}
