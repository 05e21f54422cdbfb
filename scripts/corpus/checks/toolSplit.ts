import assert from 'node:assert/strict';

import { listSinglePageRanges } from '@/domain/pageRanges';
import { splitPdf } from '@/operations/pdf/pageTools';

import { assertSameThumbnails } from '../comparePixels';
import { readStructure, readText, renderThumbnails } from '../pdfReaders';
import { createToolCheck } from '../pdfToolCheck';

/** In a shorter file, the fonts that all pages share can be most of its size. */
const MIN_PAGE_COUNT_FOR_SIZE_CHECK = 10;

export default createToolCheck(['pdf', 'scans'], async ({ file, source, context, keepResult }) => {
  const ranges = listSinglePageRanges(source.pageSizes.length);
  const results = await splitPdf(source, { ranges }, context);
  const outputs = results.map(keepResult);

  assert.ok(outputs.map(readText).join('') === readText(file), 'text differs');
  // A link to a page of another part is dropped, and its border with it.
  const flags = readStructure(file).linkCount > 0 ? ['-hide-annotations'] : [];
  const thumbnails = outputs.flatMap((output) => renderThumbnails(output, flags));
  assertSameThumbnails(thumbnails, renderThumbnails(file, flags));

  const meanBytes = results.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) / results.length;
  const summary = `${results.length} parts of ${Math.round(meanBytes)} bytes from ${source.sizeBytes}`;
  if (results.length >= MIN_PAGE_COUNT_FOR_SIZE_CHECK) {
    assert.ok(meanBytes < source.sizeBytes / 2, `parts are too large: ${summary}`);
  }
  return summary;
});
