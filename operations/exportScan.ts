import type { SizeLimit } from '@/domain/compressGoal';
import { buildDatedStem } from '@/domain/fileNames';
import { PDF_MIME, type OutputMime, type ResultFile } from '@/domain/files';
import type { SourcePage } from '@/domain/sourcePages';

import type { OperationContext } from './context';
import { assemblePages } from './pdf/assemblePages';
import { convertPagesToJpeg } from './pdf/convertPagesToJpeg';

/** Writes one PDF, or one JPG for each page. `limit` applies to each file. */
export async function exportScan(
  pages: SourcePage[],
  { mime, limit }: { mime: OutputMime; limit?: SizeLimit },
  context: OperationContext,
): Promise<ResultFile[]> {
  const name = buildDatedStem('Scan');
  return mime === PDF_MIME
    ? [
        await assemblePages(
          pages,
          { name, limit, imagePageSize: 'fitted', reducesPhotos: true },
          context,
        ),
      ]
    : convertPagesToJpeg(pages, { name, limit }, context);
}
