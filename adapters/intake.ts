import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { AppError } from '@/domain/errors';
import type { FileService } from '@/services/files';
import type { IncomingShare, IntakeService } from '@/services/sharing';

import { APPLICATION_ID } from './applicationId';
import type { PickedCopies } from './pickedCopies';

// The provider's authority, after an optional `<userId>@`. Android decodes an escaped authority,
// so one that contains `%` does not match.
const CONTENT_AUTHORITY_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)\//;

/** A file:// URI, or one of this app's own providers, could name a file in private storage. */
function isExternalContentUri(uri: string): boolean {
  const authority = CONTENT_AUTHORITY_PATTERN.exec(uri)?.[1];
  return authority !== undefined && !authority.startsWith(`${APPLICATION_ID}.`);
}

/**
 * Consumes the pending SEND, SEND_MULTIPLE or VIEW intent. Returns its file URIs, which are none
 * for a text or link share, or undefined when no such intent is pending.
 *
 * getResolvedSharedPayloadsAsync is not used: it makes an HTTP request for a shared link, and
 * copies a file of any size.
 */
function takeIntentUris(intentUrl: string | null): string[] | undefined {
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  Linking.clearInitialURL();
  if (payloads.length > 0) {
    return payloads
      .filter(({ shareType }) => shareType !== 'text' && shareType !== 'url')
      .map(({ value }) => value);
  }
  return intentUrl?.startsWith('content:') ? [intentUrl] : undefined;
}

export function createIntakeService(files: FileService, copies: PickedCopies): IntakeService {
  async function readShare(uris: string[]): Promise<IncomingShare> {
    const externalUris = uris.filter(isExternalContentUri);
    if (uris.length > 0 && externalUris.length === 0) {
      return { error: new AppError('missingFile', 'no shared uri is an external content:// URI') };
    }
    try {
      return { files: await copies.copyContentUris(externalUris) };
    } catch (error) {
      return { error };
    }
  }

  /** Opening the app from Recents repeats its launch intent, after the read grant has ended. */
  async function isExpired(uris: string[]): Promise<boolean> {
    const externalUris = uris.filter(isExternalContentUri);
    for (const uri of externalUris) {
      if (await files.exists(uri)) return false;
    }
    return externalUris.length > 0;
  }

  return {
    subscribe(listener) {
      async function reportLaunchIntent() {
        const uris = takeIntentUris(Linking.getLinkingURL());
        if (uris && !(await isExpired(uris))) listener(readShare(uris));
      }

      // expo-sharing announces a later SEND or SEND_MULTIPLE as the URL <scheme>://expo-sharing.
      function reportNewIntent({ url }: { url: string }) {
        const uris = takeIntentUris(url);
        if (uris) listener(readShare(uris));
      }

      void reportLaunchIntent();
      const subscription = Linking.addEventListener('url', reportNewIntent);
      return () => subscription.remove();
    },
  };
}
