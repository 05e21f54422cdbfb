import type { OutgoingFile, SharingService } from '@/services/sharing';

import type { SentItem } from '../device/outbox';
import { CACHE_DIRECTORY, getFileName, readBlob } from '../device/storage';
import { getSwitches } from '../device/switches';
import { sendToOtherApp } from '../ui/SentDialog';

async function describeFile({ uri, mime }: OutgoingFile) {
  if (!uri.startsWith(`${CACHE_DIRECTORY}/`)) {
    throw new Error(`uri ${uri} is outside the cache directory, so no other app can read it`);
  }
  return { uri, mime, name: getFileName(uri), sizeBytes: (await readBlob(uri)).size };
}

async function sendFiles(target: SentItem['target'], files: OutgoingFile[]): Promise<void> {
  await sendToOtherApp({ target, files: await Promise.all(files.map(describeFile)) });
}

export const sharing: SharingService = {
  shareFiles: (files) => sendFiles('shareSheet', files),
  sendToWhatsApp: (files) =>
    sendFiles(getSwitches().isWhatsAppMissing ? 'shareSheet' : 'whatsApp', files),
  shareText: (text) => sendToOtherApp({ target: 'shareSheet', text, files: [] }),
};
