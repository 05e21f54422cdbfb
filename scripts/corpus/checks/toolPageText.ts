import assert from 'node:assert/strict';

import { readPageText } from '@/operations/pdf/readPageText';

import { readText } from '../pdfReaders';
import { createToolCheck } from '../pdfToolCheck';

const MIN_WORD_RECALL = 0.8;
const WORD = /[A-Za-z]{4,}/g;
const DEVANAGARI_WORD = /[\u0900-\u097f]+/g;

/** The words of a page that is surely prose, not a caption. */
const MIN_PROSE_WORD_COUNT = 100;

export default createToolCheck(['pdf', 'scans'], async ({ file, source, context }) => {
  const expectedTexts = readText(file).split('\f');
  let ocrPageCount = 0;
  for (const pageIndex of source.pageSizes.keys()) {
    const text = await readPageText(source, pageIndex, context);
    const expectedWords = expectedTexts[pageIndex].match(WORD) ?? [];
    if (text === undefined) {
      assert.ok(expectedWords.length < MIN_PROSE_WORD_COUNT, `pageIndex ${pageIndex} needs no OCR`);
      ocrPageCount += 1;
      continue;
    }
    // Every Hindi text layer in the corpus has a wrong glyph mapping.
    assert.equal(text.match(DEVANAGARI_WORD), null, `pageIndex ${pageIndex} needs OCR`);
    const foundCount = expectedWords.filter((word) => text.includes(word)).length;
    const summary = `pageIndex ${pageIndex} has ${foundCount} of ${expectedWords.length} words`;
    assert.ok(foundCount >= MIN_WORD_RECALL * expectedWords.length, summary);
  }
  return `${ocrPageCount} of ${source.pageSizes.length} pages need OCR`;
});
