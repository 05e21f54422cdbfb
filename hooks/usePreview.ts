import { useEffect, useEffectEvent, useState } from 'react';

import type { ResultFile, Source } from '@/domain/files';
import type { Size } from '@/domain/geometry';
import type { OperationContext } from '@/operations/context';
import { createJobDirectoryUri } from '@/operations/locations';
import { renderPreview } from '@/operations/renderPreview';

import { useServices } from './useServices';

export type PreviewFile = Source | ResultFile;

export type PreviewState =
  { status: 'loading' } | { status: 'failed' } | ({ status: 'ready'; uri: string } & Size);

/** Renders one page of `file` to a temporary JPEG, which is deleted when it is no longer shown. */
export function usePreview(file: PreviewFile, pageIndex: number, maxSidePx: number): PreviewState {
  const services = useServices();
  const [rendered, setRendered] = useState<{ key: string; state: PreviewState }>();
  const key = `${file.uri}#${pageIndex}@${maxSidePx}`;
  const renderPage = useEffectEvent((context: OperationContext) =>
    renderPreview(file, { pageIndex, maxSidePx }, context),
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const jobDirectory = createJobDirectoryUri(services.files);
    const rendering = renderPage({ services, jobDirectory, signal, onProgress: () => undefined })
      .then((preview): PreviewState => ({ status: 'ready', ...preview }))
      .catch((): PreviewState => ({ status: 'failed' }))
      .then((state) => {
        if (!signal.aborted) setRendered({ key, state });
      });
    return () => {
      controller.abort();
      setRendered(undefined);
      rendering.then(() => services.files.remove(jobDirectory)).catch(() => undefined);
    };
  }, [key, services]);

  return rendered?.key === key ? rendered.state : { status: 'loading' };
}
