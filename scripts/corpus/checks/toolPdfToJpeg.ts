import assert from 'node:assert/strict';

import sharp from 'sharp';

import { getFitStatus } from '@/domain/compressGoal';
import { listSourcePages } from '@/domain/sourcePages';
import { convertPagesToJpeg } from '@/operations/pdf/convertPagesToJpeg';

import { assertSamePicture, createToolCheck, renderPage } from '../pdfToolCheck';

const LIMIT = { maxKB: 100 };

export default createToolCheck(['pdf', 'scans'], async ({ file, source, context, keepResult }) => {
  const pages = listSourcePages(source).slice(0, 2);
  const results = await convertPagesToJpeg(pages, { limit: LIMIT }, context);
  for (const [pageIndex, result] of results.entries()) {
    assert.equal(getFitStatus(result.sizeBytes, LIMIT.maxKB).status, 'fits');
    // By default poppler widens each thin line to a whole pixel.
    const expected = renderPage(file, pageIndex, ['-thinlinemode', 'shape']);
    await assertSamePicture(sharp(keepResult(result).filePath), expected);
  }
  return results
    .map(({ sizeBytes, width, height }) => `${width}x${height}, ${sizeBytes} bytes`)
    .join('; ');
});
