import assert from 'node:assert/strict';

import { listSourcePages } from '@/domain/sourcePages';
import { organizePages } from '@/operations/pdf/pageTools';

import { readPageSizes, readStructure } from '../pdfReaders';
import { assertSamePicture, createToolCheck, readBookmarks, renderPage } from '../pdfToolCheck';

// Reverses the pages and turns each by 90 degrees.
export default createToolCheck(['pdf', 'scans'], async ({ file, source, context, keepResult }) => {
  const pages = listSourcePages(source).map((page) => ({ ...page, rotation: 90 as const }));
  const result = await organizePages(pages.reverse(), {}, context);
  const output = keepResult(result);

  const turnedSizes = readPageSizes(file).map((size) => size.split('x').reverse().join('x'));
  assert.deepEqual(readPageSizes(output), turnedSizes.reverse());
  await assertSamePicture(renderPage(output, pages.length - 1), renderPage(file, 0).rotate(90));

  const bookmarks = readBookmarks(file).map(({ title, pageNumber }) => ({
    title,
    pageNumber: pages.length + 1 - pageNumber,
  }));
  assert.deepEqual(readBookmarks(output), bookmarks);

  const [before, after] = [file, output].map(readStructure);
  assert.equal(after.linkCount, before.linkCount, 'linkCount differs');
  if (before.formValues)
    assert.deepEqual((after.formValues ?? []).sort(), before.formValues.sort());
  return `${source.sizeBytes} -> ${result.sizeBytes} bytes`;
});
