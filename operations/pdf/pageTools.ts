import type { SizeLimit } from '@/domain/compressGoal';
import { PDF_MIME } from '@/domain/files';
import type { ImageSource, PdfSource, ResultFile, Source } from '@/domain/files';
import { formatPageRange, listPageIndexes, type PageRange } from '@/domain/pageRanges';
import { listSourcePages, type ImagePageSize, type SourcePage } from '@/domain/sourcePages';
import type { CopiedPage } from '@/engine/protocol/editJobs';

import { createJobUri, type OperationContext } from '../context';
import { assemblePages } from './assemblePages';
import { buildResultName, getPdfInput, listLossNotices } from './results';

export function mergeSources(
  sources: Source[],
  { limit }: { limit?: SizeLimit },
  context: OperationContext,
): Promise<ResultFile> {
  const pages = sources.flatMap((source) => listSourcePages(source));
  return assemblePages(pages, { name: buildResultName(sources[0], 'merged'), limit }, context);
}

export function convertImagesToPdf(
  images: ImageSource[],
  { pageSize, limit }: { pageSize: ImagePageSize; limit?: SizeLimit },
  context: OperationContext,
): Promise<ResultFile> {
  const pages = images.flatMap((image) => listSourcePages(image));
  return assemblePages(pages, { name: images[0].name, imagePageSize: pageSize, limit }, context);
}

/** `pages` are the pages that remain, in their new order. */
export function organizePages(pages: SourcePage[], context: OperationContext): Promise<ResultFile> {
  return assemblePages(pages, { name: buildResultName(pages[0].source, 'organized') }, context);
}

export function extractPages(pages: SourcePage[], context: OperationContext): Promise<ResultFile> {
  return assemblePages(pages, { name: buildResultName(pages[0].source, 'extracted') }, context);
}

/** Writes one PDF for each range. */
export async function splitPdf(
  source: PdfSource,
  ranges: PageRange[],
  context: OperationContext,
): Promise<ResultFile[]> {
  const { services, signal, onProgress } = context;
  const outputs = ranges.map((range) => ({
    uri: createJobUri(context, 'pdf'),
    pages: listPageIndexes(range).map((pageIndex): CopiedPage => ({
      kind: 'copied',
      inputIndex: 0,
      pageIndex,
      rotation: 0,
    })),
  }));
  const params = { inputs: [getPdfInput(source)], outputs };
  const writtenPdfs = await services.engine.run('assemblePdf', params, { signal, onProgress });
  return outputs.map(({ uri, pages }, index) => ({
    uri,
    name: buildResultName(source, `p${formatPageRange(ranges[index])}`),
    mime: PDF_MIME,
    sizeBytes: writtenPdfs[index].sizeBytes,
    pageCount: pages.length,
    notices: listLossNotices([source]),
  }));
}
