import { throwIfAborted } from '@/domain/errors';
import type { Source } from '@/domain/files';
import type { SourcePage } from '@/domain/sourcePages';
import type { Barcode } from '@/services/recognition';

import type { OperationContext } from './context';
import { readPageText } from './pdf/readPageText';
import { renderPreview, type PreviewOptions } from './renderPreview';

/** About 240 DPI on A4, at which the vowel signs of small Hindi print stay distinct. */
const OCR_SIDE_PX = 2800;
/** Tried in order: a dense code needs the pixels, and a blurred one reads better with fewer. */
const BARCODE_SIDES_PX = [2400, 1000];

/** Passes an upright JPEG of a page to `read`, then deletes it. */
async function readRenderedPage<Result>(
  source: Source,
  options: PreviewOptions,
  read: (uri: string) => Promise<Result>,
  context: OperationContext,
): Promise<Result> {
  const { uri } = await renderPreview(source, options, context);
  try {
    return await read(uri);
  } finally {
    await context.services.files.remove(uri);
  }
}

async function readText({ source, pageIndex }: SourcePage, context: OperationContext) {
  const ownText =
    source.kind === 'pdf' ? await readPageText(source, pageIndex, context) : undefined;
  const recognize = (uri: string) => context.services.ocr.recognizeText(uri);
  return (
    ownText ?? readRenderedPage(source, { pageIndex, maxSidePx: OCR_SIDE_PX }, recognize, context)
  );
}

/** The text of `pages`, separated by blank lines: a PDF's own text where it is sound, else OCR. */
export async function readPagesText(
  pages: SourcePage[],
  context: OperationContext,
): Promise<string> {
  const texts: string[] = [];
  for (const [index, page] of pages.entries()) {
    throwIfAborted(context.signal);
    const item = { unit: 'page', number: index + 1, count: pages.length } as const;
    context.onProgress({ stage: 'recognizing', fraction: index / pages.length, item });
    texts.push((await readText(page, context)).trim());
  }
  return texts.filter(Boolean).join('\n\n');
}

/** Every code in a picture. Empty when it has none. */
export async function readBarcodes(source: Source, context: OperationContext): Promise<Barcode[]> {
  const scan = (uri: string) => context.services.barcodes.scanImage(uri);
  for (const maxSidePx of BARCODE_SIDES_PX) {
    const barcodes = await readRenderedPage(source, { pageIndex: 0, maxSidePx }, scan, context);
    if (barcodes.length > 0) return barcodes;
  }
  return [];
}
