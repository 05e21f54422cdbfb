import type { IncomingShare, IntakeService } from '@/services/sharing';

import { takeLaunchFiles } from '../device/launchFiles';
import { createTemporaryFiles } from '../device/temporaryFiles';

const listeners = new Set<(share: Promise<IncomingShare>) => void>();

/** Shares `files` with the running app. */
export async function sendShare(files: File[]): Promise<void> {
  const share = createTemporaryFiles(files).then(
    (pickedFiles) => ({ files: pickedFiles }),
    (error: unknown) => ({ error }),
  );
  listeners.forEach((listener) => listener(share));
  await share;
}

export const intake: IntakeService = {
  subscribe(listener) {
    listeners.add(listener);
    const files = takeLaunchFiles('share');
    if (files) queueMicrotask(() => listener(Promise.resolve({ files })));
    return () => listeners.delete(listener);
  },
};
