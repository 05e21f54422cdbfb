import type { ImageSource } from '@/domain/files';
import type { InkSubject } from '@/domain/photoRule';

import { createJobUri, type OperationContext } from '../context';
import { renderPreview } from '../renderPreview';

const PREVIEW_SIDE_PX = 1400;
const PREVIEW_QUALITY = 85;

export interface CleanedPreview {
  uri: string;
  hasInk: boolean;
}

/** Writes the whole picture after the clean-up, for the cropper to show. */
export async function renderCleanedPreview(
  source: ImageSource,
  subject: InkSubject,
  context: OperationContext,
): Promise<CleanedPreview> {
  const options = { pageIndex: 0, maxSidePx: PREVIEW_SIDE_PX };
  const { uri: inputUri, ...size } = await renderPreview(source, options, context);
  const outputUri = createJobUri(context, 'jpg');
  const { hasInk } = await context.services.engine.run(
    'cleanInk',
    { inputUri, outputUri, subject, size, quality: PREVIEW_QUALITY },
    { signal: context.signal },
  );
  return { uri: outputUri, hasInk };
}
