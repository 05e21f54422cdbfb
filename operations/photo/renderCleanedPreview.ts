import type { ImageSource } from '@/domain/files';
import type { Rect } from '@/domain/geometry';
import type { InkSubject } from '@/domain/photoRule';

import { createJobUri, type OperationContext } from '../context';
import { renderPreview } from '../renderPreview';

const PREVIEW_SIDE_PX = 1400;
const PREVIEW_QUALITY = 85;

export interface CleanedPreview {
  uri: string;
  /** The box around the ink, in fractions of the picture. Null when there is no ink. */
  inkRect: Rect | null;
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
  const { inkRect } = await context.services.engine.run(
    'cleanInk',
    { inputUri, outputUri, subject, size, quality: PREVIEW_QUALITY },
    { signal: context.signal },
  );
  return { uri: outputUri, inkRect };
}
