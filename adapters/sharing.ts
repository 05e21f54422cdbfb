import Share, { Social } from 'react-native-share';

import { PDF_MIME } from '@/domain/files';
import type { OutgoingFile, SharingService } from '@/services/sharing';

const ANY_MIME = '*/*';

/** In order of preference. app.json lists both packages under `manifestQueries`. */
const WHATSAPP_TARGETS = [
  { packageName: 'com.whatsapp', social: Social.Whatsapp },
  { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
] as const;

function getUris(files: OutgoingFile[]): string[] {
  return files.map(({ uri }) => uri);
}

async function shareFiles(files: OutgoingFile[]): Promise<void> {
  // `urls` always sends SEND_MULTIPLE, which fewer apps receive than SEND.
  const attachment =
    files.length === 1 ? { url: files[0].uri, type: files[0].mime } : { urls: getUris(files) };
  await Share.open({ ...attachment, failOnCancel: false });
}

async function sendToWhatsApp(files: OutgoingFile[]): Promise<void> {
  // WhatsApp recompresses what arrives as image/*. The library widens any other type to */* when
  // a JPG is attached, so */* is the only way to offer a JPG as a document.
  const type = files.every(({ mime }) => mime === PDF_MIME) ? PDF_MIME : ANY_MIME;
  for (const { packageName, social } of WHATSAPP_TARGETS) {
    // shareSingle opens the Play Store when the package is absent.
    const { isInstalled } = await Share.isPackageInstalled(packageName);
    if (isInstalled) {
      await Share.shareSingle({ social, urls: getUris(files), type });
      return;
    }
  }
  await shareFiles(files);
}

async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

export function createSharingService(): SharingService {
  return { shareFiles, sendToWhatsApp, shareText };
}
