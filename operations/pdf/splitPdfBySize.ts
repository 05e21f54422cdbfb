import { getTargetRange, isOverLimit, type SizeLimit } from '@/domain/compressGoal';
import type { PdfSource, ResultFile } from '@/domain/files';
import { clamp } from '@/domain/geometry';
import type { PageRange } from '@/domain/pageRanges';

import { scaleContext, type OperationContext } from '../context';
import { splitPdf } from './pageTools';

/** Divides `range` into the fewest runs of at most `maxPageCount` pages, of nearly equal length. */
function divideRange({ firstNumber, lastNumber }: PageRange, maxPageCount: number): PageRange[] {
  const pageCount = lastNumber - firstNumber + 1;
  const partCount = Math.ceil(pageCount / maxPageCount);
  const getFirstNumber = (index: number) =>
    firstNumber + Math.ceil((index * pageCount) / partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    firstNumber: getFirstNumber(index),
    lastNumber: getFirstNumber(index + 1) - 1,
  }));
}

/**
 * Writes all pages, in order, to PDFs that each fit `limit`. A part that is over after compression,
 * or that lost its text to fit, is divided again. So only a part of one page can be either.
 */
export async function splitPdfBySize(
  source: PdfSource,
  limit: SizeLimit,
  context: OperationContext,
): Promise<ResultFile[]> {
  const { maxBytes } = getTargetRange(limit);
  const parts: { firstNumber: number; file: ResultFile }[] = [];
  let ranges: PageRange[] = [{ firstNumber: 1, lastNumber: source.pageSizes.length }];

  // The number of passes is not known, so each takes half of the progress that remains.
  for (let remainder = 1; ranges.length > 0; remainder /= 2) {
    const passContext = scaleContext(context, 1 - remainder, 1 - remainder / 2);
    const files = await splitPdf(source, { ranges, limit }, passContext);
    const nextRanges: PageRange[] = [];
    for (const [index, file] of files.entries()) {
      const isFinal =
        !isOverLimit(file.sizeBytes, limit) && !file.notices.includes('pagesRasterized');
      if (isFinal || file.pageCount === 1) {
        parts.push({ firstNumber: ranges[index].firstNumber, file });
        continue;
      }
      const fittingPageCount = Math.floor((file.pageCount * maxBytes) / file.sizeBytes);
      nextRanges.push(
        ...divideRange(ranges[index], clamp(fittingPageCount, 1, file.pageCount - 1)),
      );
      await context.services.files.remove(file.uri);
    }
    ranges = nextRanges;
  }
  return parts.sort((a, b) => a.firstNumber - b.firstNumber).map(({ file }) => file);
}
