import { createWorker, OEM, type Worker } from 'tesseract.js';

import { AppError } from '@/domain/errors';
import type { OcrService } from '@/services/recognition';

import { ASSET_URLS, VENDOR_DIRECTORY } from '../device/offlineAssets';
import { readBlob } from '../device/storage';
import { getSwitches } from '../device/switches';

let workerPromise: Promise<Worker> | undefined;

function getWorker(): Promise<Worker> {
  workerPromise ??= createWorker(['eng', 'hin'], OEM.LSTM_ONLY, {
    workerPath: ASSET_URLS.ocrWorker,
    corePath: ASSET_URLS.ocrCore,
    langPath: VENDOR_DIRECTORY,
    workerBlobURL: false,
    cacheMethod: 'none',
    // Without a handler, tesseract.js also throws each rejection as an uncaught error.
    errorHandler: () => {},
  });
  return workerPromise;
}

export const ocr: OcrService = {
  async recognizeText(uri) {
    if (getSwitches().isOcrFailing) throw new AppError('ocrFailed', 'isOcrFailing is on');
    try {
      const worker = await getWorker();
      const { data } = await worker.recognize(await readBlob(uri));
      return data.text.trim();
    } catch (cause) {
      throw new AppError('ocrFailed', `tesseract could not read uri ${uri}`, { cause });
    }
  },
};
