import { useEffect, useEffectEvent, useState } from 'react';

import type { Size } from '@/domain/geometry';
import { acquirePreview, getPreviewKey, type PreviewRequest } from '@/operations/previewCache';

import { useServices } from './useServices';

export type PreviewFile = PreviewRequest['file'];

export type PreviewState =
  { status: 'loading' } | { status: 'failed' } | ({ status: 'ready'; uri: string } & Size);

/** Renders one page of `file` to a temporary JPEG, which is deleted when it is no longer shown. */
export function usePreview(file: PreviewFile, pageIndex: number, maxSidePx: number): PreviewState {
  const services = useServices();
  const [rendered, setRendered] = useState<{ key: string; state: PreviewState }>();
  const key = getPreviewKey({ file, pageIndex, maxSidePx });
  const acquire = useEffectEvent(() => acquirePreview({ file, pageIndex, maxSidePx }, services));

  useEffect(() => {
    const { preview, release } = acquire();
    let isCurrent = true;
    preview.then(
      (image) => isCurrent && setRendered({ key, state: { status: 'ready', ...image } }),
      () => isCurrent && setRendered({ key, state: { status: 'failed' } }),
    );
    return () => {
      isCurrent = false;
      setRendered(undefined);
      release();
    };
  }, [key]);

  return rendered?.key === key ? rendered.state : { status: 'loading' };
}
