import { useEffect, useEffectEvent, useState } from 'react';

import { useJob } from '@/hooks/useJob';
import type { DrawingContext, DrawnImage } from '@/operations/drawing/drawImage';
import { renderText } from '@/operations/drawing/renderText';

const TEXT_COLOR = '#334155';
/** Sharp at the width of an A4 page, yet small enough for a PDF with a KB limit. */
const FONT_SIZE_PX = 160;
const DEBOUNCE_MS = 200;

/** The preview and the PDF both use this image. */
export function renderWatermark(text: string, context: DrawingContext): Promise<DrawnImage> {
  return renderText({ text, color: TEXT_COLOR, fontSizePx: FONT_SIZE_PX }, context);
}

/** Renders `text` after a pause in typing. The previous image stays until the next is ready. */
export function useWatermarkImage(text: string, jobDirectory: string) {
  const job = useJob<DrawnImage>(jobDirectory);
  const [image, setImage] = useState<DrawnImage>();

  const updateImage = useEffectEvent(async () => {
    job.reset();
    if (text === '') return setImage(undefined);
    const rendered = await job.run((context) => renderWatermark(text, context));
    if (rendered) setImage(rendered);
  });
  useEffect(() => {
    const timeout = setTimeout(() => updateImage(), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  const hasFailed = job.state.status === 'failed';
  return { image: hasFailed ? undefined : image, hasFailed };
}
