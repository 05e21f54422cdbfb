import type { ResultFile, Source } from '@/domain/files';
import type { Services } from '@/services';

import { createSilentContext } from './context';
import { createJobDirectoryUri } from './locations';
import { renderPreview } from './renderPreview';

export interface PreviewRequest {
  file: Source | ResultFile;
  pageIndex: number;
  maxSidePx: number;
}

interface CacheEntry {
  preview: ReturnType<typeof renderPreview>;
  referenceCount: number;
  dispose(): void;
}

const entries = new Map<string, CacheEntry>();

export function getPreviewKey({ file, pageIndex, maxSidePx }: PreviewRequest): string {
  return `${file.uri}#${pageIndex}@${maxSidePx}`;
}

function createEntry({ file, ...options }: PreviewRequest, services: Services): CacheEntry {
  const controller = new AbortController();
  const jobDirectory = createJobDirectoryUri(services.files);
  const context = createSilentContext(services, jobDirectory, controller.signal);
  const preview = renderPreview(file, options, context);
  return {
    preview,
    referenceCount: 0,
    dispose() {
      controller.abort();
      // Startup deletes any directory that this removal leaves.
      preview.finally(() => services.files.remove(jobDirectory)).catch(() => undefined);
    },
  };
}

/** Renders a page once for all its holders. The last `release` cancels the render or deletes it. */
export function acquirePreview(request: PreviewRequest, services: Services) {
  const key = getPreviewKey(request);
  const entry = entries.get(key) ?? createEntry(request, services);
  entries.set(key, entry);
  entry.referenceCount++;
  return {
    preview: entry.preview,
    release() {
      // Deferred, so that a component that replaces the holder in the same commit reuses the render.
      void Promise.resolve().then(() => {
        if (--entry.referenceCount > 0) return;
        entries.delete(key);
        entry.dispose();
      });
    },
  };
}
