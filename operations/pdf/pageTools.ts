import type { SizeLimit } from '@/domain/compressGoal';
import { PDF_MIME } from '@/domain/files';
import type { PdfSource, ResultFile, Source } from '@/domain/files';
import { formatPageRange, listPageIndexes, type PageRange } from '@/domain/pageRanges';
import { listSourcePages, type ImagePageSize, type SourcePage } from '@/domain/sourcePages';
import type { CopiedPage } from '@/engine/protocol/editJobs';

import { createJobUri, scaleContext, startItem, type OperationContext } from '../context';
import { assemblePages, ASSEMBLY_PROGRESS, fitToLimit } from './assemblePages';
import { buildResultName, getPdfInput, listLossNotices } from './results';

interface LimitOption {
  limit?: SizeLimit;
}

export function mergeSources(
  sources: Source[],
  { limit }: LimitOption,
  context: OperationContext,
): Promise<ResultFile> {
  const pages = sources.flatMap((source) => listSourcePages(source));
  return assemblePages(pages, { name: buildResultName(sources[0], 'merged'), limit }, context);
}

export function convertImagesToPdf(
  pages: SourcePage[],
  { pageSize, limit }: LimitOption & { pageSize: ImagePageSize },
  context: OperationContext,
): Promise<ResultFile> {
  const { name } = pages[0].source;
  return assemblePages(pages, { name, imagePageSize: pageSize, limit }, context);
}

/** `pages` are the pages that remain, in their new order. */
export function organizePages(
  pages: SourcePage[],
  { limit }: LimitOption,
  context: OperationContext,
): Promise<ResultFile> {
  const name = buildResultName(pages[0].source, 'organized');
  return assemblePages(pages, { name, limit }, context);
}

export function extractPages(
  pages: SourcePage[],
  { limit }: LimitOption,
  context: OperationContext,
): Promise<ResultFile> {
  const name = buildResultName(pages[0].source, 'extracted');
  return assemblePages(pages, { name, limit }, context);
}

/** Writes one PDF for each range. `limit` applies to each. */
export async function splitPdf(
  source: PdfSource,
  { ranges, limit }: LimitOption & { ranges: PageRange[] },
  context: OperationContext,
): Promise<ResultFile[]> {
  if (!limit) return writeParts(source, ranges, context);
  const parts = await writeParts(source, ranges, scaleContext(context, 0, ASSEMBLY_PROGRESS));
  const compressContext = scaleContext(context, ASSEMBLY_PROGRESS, 1);
  const results: ResultFile[] = [];
  for (const [index, part] of parts.entries()) {
    const item = { unit: 'file', number: index + 1, count: parts.length } as const;
    results.push(await fitToLimit(part, limit, startItem(compressContext, item)));
  }
  return results;
}

async function writeParts(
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
