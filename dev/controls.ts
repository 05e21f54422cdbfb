import { joinUri } from '@/services/files';

import { pressBack } from './device/backButton';
import { stageLaunchFiles } from './device/launchFiles';
import { cacheOfflineAssets } from './device/offlineAssets';
import { useOutbox } from './device/outbox';
import {
  APP_DIRECTORY,
  DOWNLOADS_DIRECTORY,
  listFiles,
  removeFile,
  writeBlob,
} from './device/storage';
import { setSwitches } from './device/switches';
import { createSampleFile } from './samples';
import { killEngine } from './standIns/EngineHost';
import { sendShare } from './standIns/intake';

/** What the dev panel can do, for Playwright to call as `window.preview`. */
export const controls = {
  setSwitches,
  pressBack,
  killEngine,
  sendShare,
  stageLaunchFiles,
  cacheOfflineAssets,
  removeFile,
  createSampleFile,
  listDownloads: () => listFiles(DOWNLOADS_DIRECTORY),
  listPrivateFiles: () => listFiles(APP_DIRECTORY),
  writePrivateFile: (path: string, bytes: BlobPart) =>
    writeBlob(joinUri(APP_DIRECTORY, ...path.split('/')), new Blob([bytes])),
  listSentItems: () => useOutbox.getState().items,
};

declare global {
  interface Window {
    preview: typeof controls;
    /** Set by the e2e fixture, which caches the offline assets only for a spec that needs them. */
    skipsOfflineAssets?: boolean;
  }
}
