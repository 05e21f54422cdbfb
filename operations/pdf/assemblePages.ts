import type { SizeLimit } from '@/domain/compressGoal';
import { AppError } from '@/domain/errors';
import { buildFileName } from '@/domain/fileNames';
import { PDF_MIME, sumSizeBytes, type ResultFile } from '@/domain/files';
import { MAX_INPUT_BYTES, MAX_PAGE_COUNT } from '@/domain/inputLimits';
import { isInTargetRange } from '@/domain/sizeSearch';
import {
  getImagePageLayout,
  listPageSources,
  type ImagePageSize,
  type SourcePage,
} from '@/domain/sourcePages';
import type { PdfInput } from '@/engine/protocol/documentJobs';
import type { OutputPage } from '@/engine/protocol/editJobs';

import { createJobUri, scaleContext, startItem, type OperationContext } from '../context';
import { MAX_PAGE_IMAGE_BYTES, MAX_PAGE_SIDE_PX, prepareImage } from './prepareImage';
import { getPdfInput, listLossNotices } from './results';

/** Keeps a PDF of many photos within the engine's memory, and within the input limit of a tool. */
const MAX_TOTAL_IMAGE_BYTES = 60 * 1024 * 1024;

/** The part of a job that preparing its images takes, when every page is an image. */
const IMAGE_PROGRESS = 0.8;

/** The part of a job with a size limit that is done when compression starts. */
export const ASSEMBLY_PROGRESS = 0.3;

export interface WriteOptions {
  /** With or without its extension. */
  name: string;
  limit?: SizeLimit;
}

export interface AssembleOptions extends WriteOptions {
  /** The default is `a4`. */
  imagePageSize?: ImagePageSize;
  /** Reduces a photo that exceeds A4 at 300 DPI even when there is no `limit`. */
  reducesPhotos?: boolean;
}

/** The engine holds every input PDF in memory at once, however few of its pages are used. */
function assertWithinLimits(pages: SourcePage[]): void {
  if (pages.length > MAX_PAGE_COUNT) {
    throw new AppError('tooManyPages', `pageCount ${pages.length} exceeds ${MAX_PAGE_COUNT}`);
  }
  const totalBytes = sumSizeBytes(listPageSources(pages).filter(({ kind }) => kind === 'pdf'));
  if (totalBytes > MAX_INPUT_BYTES) {
    throw new AppError('inputsTooLarge', `totalBytes ${totalBytes} exceeds ${MAX_INPUT_BYTES}`);
  }
}

/** Writes `pages` as one PDF. PDF pages stay as they are; images are decoded one at a time. */
export async function assemblePages(
  pages: SourcePage[],
  options: AssembleOptions,
  context: OperationContext,
): Promise<ResultFile> {
  assertWithinLimits(pages);
  const imageCount = pages.filter(({ source }) => source.kind === 'image').length;
  const imageBounds = {
    maxBytes: Math.min(MAX_PAGE_IMAGE_BYTES, MAX_TOTAL_IMAGE_BYTES / imageCount),
    // The device reduces a large photo much faster than the engine's compression would.
    maxUnchangedSidePx: options.limit || options.reducesPhotos ? MAX_PAGE_SIDE_PX : Infinity,
  };
  const preparedFraction =
    (imageCount / pages.length) * (options.limit ? ASSEMBLY_PROGRESS : IMAGE_PROGRESS);
  const prepareContext = scaleContext(context, 0, preparedFraction);

  const inputs: PdfInput[] = [];
  const outputPages: OutputPage[] = [];
  const imageUris: string[] = [];
  try {
    for (const [index, { source, pageIndex, rotation }] of pages.entries()) {
      if (source.kind === 'pdf') {
        if (!inputs.some(({ uri }) => uri === source.uri)) inputs.push(getPdfInput(source));
        const inputIndex = inputs.findIndex(({ uri }) => uri === source.uri);
        outputPages.push({ kind: 'copied', inputIndex, pageIndex, rotation });
        continue;
      }
      const item = { unit: 'page', number: index + 1, count: pages.length } as const;
      const image = await prepareImage(source, imageBounds, startItem(prepareContext, item));
      imageUris.push(image.uri);
      const { size, rect } = getImagePageLayout(image, options.imagePageSize ?? 'a4');
      outputPages.push({ kind: 'images', size, images: [{ uri: image.uri, rect }], rotation });
    }

    const writeContext = scaleContext(context, preparedFraction, 1);
    const result = await writePdf({ inputs, pages: outputPages }, options, writeContext);
    const lossNotices = listLossNotices(pages.map(({ source }) => source));
    return { ...result, notices: [...lossNotices, ...result.notices] };
  } finally {
    await Promise.all(imageUris.map((uri) => context.services.files.remove(uri)));
  }
}

/** Writes pages that are already laid out, and compresses the file if there is a limit. */
export async function writePdf(
  { inputs, pages }: { inputs: PdfInput[]; pages: OutputPage[] },
  { name, limit }: WriteOptions,
  context: OperationContext,
): Promise<ResultFile> {
  const uri = createJobUri(context, 'pdf');
  const { signal, onProgress } = scaleContext(context, 0, limit ? ASSEMBLY_PROGRESS : 1);
  const [{ sizeBytes }] = await context.services.engine.run(
    'assemblePdf',
    { inputs, outputs: [{ uri, pages }] },
    { signal, onProgress },
  );
  const file: ResultFile = {
    uri,
    name: buildFileName(name, PDF_MIME),
    mime: PDF_MIME,
    sizeBytes,
    pageCount: pages.length,
    notices: [],
  };
  return limit ? fitToLimit(file, limit, scaleContext(context, ASSEMBLY_PROGRESS, 1)) : file;
}

/** Replaces a PDF that was just assembled with its compressed copy. */
export async function fitToLimit(
  file: ResultFile,
  limit: SizeLimit,
  context: OperationContext,
): Promise<ResultFile> {
  if (isInTargetRange(file.sizeBytes, limit)) return file;
  const { services, signal, onProgress } = context;
  try {
    const outputUri = createJobUri(context, 'pdf');
    const { sizeBytes, notices } = await services.engine.run(
      'compressPdf',
      { input: { uri: file.uri }, goal: { mode: 'target', limit }, outputUri },
      { signal, onProgress },
    );
    const newNotices = notices.filter((notice) => notice !== 'unchanged');
    return { ...file, uri: outputUri, sizeBytes, notices: [...file.notices, ...newNotices] };
  } finally {
    await services.files.remove(file.uri);
  }
}
