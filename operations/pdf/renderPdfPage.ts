import type { JobParams } from '@/engine/protocol';

import { createJobUri, type OperationContext } from '../context';

type RenderParams = JobParams<'renderPages'>;

/** Writes one page as a JPEG in the job directory. */
export async function renderPdfPage(
  { uri, password }: RenderParams['input'],
  { pageIndex, ...settings }: Omit<RenderParams, 'input' | 'pages'> & { pageIndex: number },
  context: OperationContext,
) {
  const outputUri = createJobUri(context, 'jpg');
  const [page] = await context.services.engine.run(
    'renderPages',
    { ...settings, input: { uri, password }, pages: [{ pageIndex, outputUri }] },
    { signal: context.signal },
  );
  return { ...page, uri: outputUri };
}
