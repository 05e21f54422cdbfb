import type { SizeLimit } from '@/domain/compressGoal';
import { buildFileName } from '@/domain/fileNames';
import { JPEG_MIME, type ImageSource, type PdfSource, type ResultFile } from '@/domain/files';
import type { Rotation } from '@/domain/geometry';
import { listPageSources, type SourcePage } from '@/domain/sourcePages';

import { startItem, type OperationContext } from '../context';
import { compressImage } from '../image/compressImage';
import type { JpegFile } from '../image/encodeImage';
import { withImage } from '../image/withImage';
import {
  encodePageImage,
  MAX_PAGE_IMAGE_BYTES,
  MAX_PAGE_SIDE_PX,
  PAGE_BOUNDS_PX,
  PAGE_QUALITY,
  prepareImage,
} from './prepareImage';
import { renderPdfPage } from './renderPdfPage';
import { buildSuffixedName, getPdfInput, listLossNotices } from './results';

const RENDER_DPI = 200;

export interface JpegPageOptions {
  /** For each JPG. */
  limit?: SizeLimit;
  /** Names the files by their position: Scan_1.jpg. Without it, by their source: Marks_p3.jpg. */
  name?: string;
}

/** Writes one JPG for each page, with one page decoded at a time. */
export async function convertPagesToJpeg(
  pages: SourcePage[],
  { limit, name }: JpegPageOptions,
  context: OperationContext,
): Promise<ResultFile[]> {
  await verifyPdfPages(pages, context);
  const results: ResultFile[] = [];
  for (const [index, page] of pages.entries()) {
    const { source, pageIndex, rotation } = page;
    const pageContext = startItem(context, {
      unit: 'page',
      number: index + 1,
      count: pages.length,
    });
    const image =
      source.kind === 'pdf' ? await renderPageAsSource(source, pageIndex, context) : source;
    try {
      const file = await exportImage(image, rotation, limit, pageContext);
      const fileName = name ? buildNumberedName(name, index, pages.length) : buildPageName(page);
      const paddingNotices = file.notices.filter((notice) => notice === 'padded');
      const notices = [...listLossNotices([source]), ...paddingNotices];
      results.push({ ...file, name: fileName, notices });
    } finally {
      if (image !== source) await context.services.files.remove(image.uri);
    }
  }
  return results;
}

async function verifyPdfPages(pages: SourcePage[], { services, signal }: OperationContext) {
  for (const source of listPageSources(pages)) {
    if (source.kind !== 'pdf') continue;
    const pageIndexes = pages
      .filter((page) => page.source.id === source.id)
      .map((page) => page.pageIndex);
    await services.engine.run(
      'verifyPages',
      { input: getPdfInput(source), pageIndexes },
      { signal },
    );
  }
}

function buildNumberedName(name: string, index: number, count: number): string {
  if (count === 1) return buildFileName(name, JPEG_MIME);
  return buildSuffixedName(name, String(index + 1), JPEG_MIME);
}

function buildPageName({ source, pageIndex }: SourcePage): string {
  return source.kind === 'pdf' && source.pageSizes.length > 1
    ? buildSuffixedName(source.name, `p${pageIndex + 1}`, JPEG_MIME)
    : buildFileName(source.name, JPEG_MIME);
}

async function renderPageAsSource(
  source: PdfSource,
  pageIndex: number,
  context: OperationContext,
): Promise<ImageSource> {
  const options = {
    pageIndex,
    dpi: RENDER_DPI,
    maxSidePx: MAX_PAGE_SIDE_PX,
    quality: PAGE_QUALITY,
  };
  const page = await renderPdfPage(source, options, context);
  return { ...page, kind: 'image', format: 'jpeg', id: source.id, name: source.name };
}

function exportImage(
  source: ImageSource,
  rotation: Rotation,
  limit: SizeLimit | undefined,
  context: OperationContext,
): Promise<JpegFile> {
  if (rotation === 0) {
    const bounds = { maxBytes: MAX_PAGE_IMAGE_BYTES, maxUnchangedSidePx: Infinity };
    return limit
      ? compressImage(source, { mode: 'target', limit }, context)
      : prepareImage(source, bounds, context);
  }
  const decodedImage = context.services.images.decode(source, PAGE_BOUNDS_PX);
  const rotatedImage = withImage(decodedImage, (image) => image.transform({ rotation }));
  return withImage(rotatedImage, (image) => encodePageImage(image, { limit }, context));
}
