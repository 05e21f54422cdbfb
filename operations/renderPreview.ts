import { throwIfAborted } from '@/domain/errors';
import { PDF_MIME, type ImageFormat, type ResultFile, type Source } from '@/domain/files';
import type { Size } from '@/domain/geometry';

import { createJobUri, type OperationContext } from './context';
import { withImage } from './image/withImage';
import { renderPdfPage } from './pdf/renderPdfPage';

/** High enough that a preview adds no artefacts to the result that it shows. */
const PREVIEW_QUALITY = 90;
/** `maxSidePx` sets the size of an ordinary page; this bounds a very small one. */
const MAX_PREVIEW_DPI = 600;

export interface PreviewOptions {
  /** Ignored for an image. */
  pageIndex: number;
  maxSidePx: number;
}

export interface Preview extends Size {
  uri: string;
}

/** Writes an upright JPEG of an image or a PDF page to the job directory. */
export function renderPreview(
  file: Source | ResultFile,
  options: PreviewOptions,
  context: OperationContext,
): Promise<Preview> {
  if ('kind' in file) {
    return file.kind === 'pdf'
      ? renderPdf(file, options, context)
      : renderImage(file, options, context);
  }
  return file.mime === PDF_MIME
    ? renderPdf(file, options, context)
    : renderImage({ uri: file.uri, format: 'jpeg' }, options, context);
}

async function renderPdf(
  file: { uri: string; password?: string },
  { pageIndex, maxSidePx }: PreviewOptions,
  context: OperationContext,
): Promise<Preview> {
  const options = { pageIndex, maxSidePx, dpi: MAX_PREVIEW_DPI, quality: PREVIEW_QUALITY };
  const { uri, width, height } = await renderPdfPage(file, options, context);
  return { uri, width, height };
}

async function renderImage(
  source: { uri: string; format: ImageFormat },
  { maxSidePx }: PreviewOptions,
  context: OperationContext,
): Promise<Preview> {
  const { files, images } = context.services;
  throwIfAborted(context.signal);
  return withImage(
    images.decode(source, { width: maxSidePx, height: maxSidePx }),
    async (image) => {
      throwIfAborted(context.signal);
      const uri = createJobUri(context, 'jpg');
      await files.move(await image.encodeJpeg(PREVIEW_QUALITY), uri);
      return { uri, width: image.width, height: image.height };
    },
  );
}
