import { randomBytes } from 'node:crypto';

import { splitPdfBySize } from '@/operations/pdf/splitPdfBySize';

import { createLabelledPdf } from '../../support/pdfTools/fixtures';
import { setUpPdfOperations } from '../../support/pdfTools/setUpPdfOperations';

const { getContext, importPdf, readResult } = setUpPdfOperations();

const LIMIT = { maxKB: 10 };

/** Each page holds about its entry of `pageSizesKB` in incompressible text. */
async function importDensePdf(pageSizesKB: number[], fontSize = 5) {
  const pdf = await createLabelledPdf('A', pageSizesKB.length);
  pageSizesKB.forEach((sizeKB, pageIndex) => {
    const lines = Array.from({ length: sizeKB * 9 }, () => randomBytes(84).toString('base64'));
    pdf
      .getPage(pageIndex)
      .drawText(lines.join('\n'), { x: 5, y: 590, size: fontSize, lineHeight: fontSize });
  });
  return importPdf(pdf);
}

test('splitPdfBySize writes parts that each fit when page sizes are uneven', async () => {
  const source = await importDensePdf([6, 6, 1, 1, 1, 1, 6, 1]);
  const results = await splitPdfBySize(source, LIMIT, getContext());
  expect(Math.max(...results.map(({ sizeBytes }) => sizeBytes))).toBeLessThanOrEqual(10 * 1024);
});

test('splitPdfBySize keeps every page once, in order', async () => {
  const results = await splitPdfBySize(await importDensePdf([6, 6, 1, 1]), LIMIT, getContext());
  const parts = await Promise.all(results.map(readResult));
  const labels = parts.flatMap(({ pages }) => pages.map(({ texts }) => texts[0].text));
  expect(labels).toEqual(['A 1', 'A 2', 'A 3', 'A 4']);
});

test('splitPdfBySize divides a part instead of rasterizing its text', async () => {
  // Text this small takes fewer bytes as a picture, so both pages together fit only that way.
  const source = await importDensePdf([12, 12], 1);
  const results = await splitPdfBySize(source, { maxKB: 20 }, getContext());
  expect(results).toMatchObject([{ notices: [] }, { notices: [] }]);
});

test('splitPdfBySize writes one file when the whole PDF fits', async () => {
  const results = await splitPdfBySize(await importDensePdf([1, 1, 1]), LIMIT, getContext());
  expect(results).toMatchObject([{ pageCount: 3 }]);
});

test('splitPdfBySize returns a page that cannot fit as a file of its own', async () => {
  const results = await splitPdfBySize(await importDensePdf([1, 12]), LIMIT, getContext());
  expect(results.map(({ name }) => name)).toEqual(['Marks_p1.pdf', 'Marks_p2.pdf']);
});
