import assert from 'node:assert/strict';

import { importSource } from '@/operations/importSource';
import { mergeSources } from '@/operations/pdf/pageTools';

import { assertSameThumbnails } from '../comparePixels';
import { readStructure, readText, renderThumbnails } from '../pdfReaders';
import { createToolCheck, readBookmarks } from '../pdfToolCheck';

// A file merged with its own copy has a conflict in every field and destination name.
export default createToolCheck(['pdf', 'scans'], async ({ file, source, context, keepResult }) => {
  const copy = await importSource(source, context, source.password);
  const result = await mergeSources([source, copy], {}, context);
  const output = keepResult(result);

  assert.ok(readText(output) === readText(file).repeat(2), 'text differs');
  const thumbnails = renderThumbnails(file);
  assertSameThumbnails(renderThumbnails(output), [...thumbnails, ...thumbnails]);

  const bookmarks = readBookmarks(file);
  const shiftedBookmarks = bookmarks.map(({ title, pageNumber }) => ({
    title,
    pageNumber: pageNumber + source.pageSizes.length,
  }));
  assert.deepEqual(readBookmarks(output), [...bookmarks, ...shiftedBookmarks]);

  const [before, after] = [file, output].map(readStructure);
  assert.equal(after.linkCount, before.linkCount * 2, 'linkCount differs');
  if (before.formValues) assertDoubledFields(before.formValues, after.formValues ?? []);
  return `${result.sizeBytes} bytes, ${bookmarks.length * 2} bookmarks, ${after.linkCount} links`;
});

/** Each field is a name and a value. */
function assertDoubledFields(fields: unknown[][], mergedFields: unknown[][]): void {
  const listValues = (list: unknown[][]) => list.map(([, value]) => value);
  const countNames = (list: unknown[][]) => new Set(list.map(([name]) => name)).size;
  assert.deepEqual(listValues(mergedFields), listValues([...fields, ...fields]));
  assert.equal(countNames(mergedFields), countNames(fields) * 2, 'field names collide');
}
