import { listSinglePageRanges } from '@/domain/pageRanges';
import { listSourcePages } from '@/domain/sourcePages';
import { lockPdf } from '@/operations/pdf/editTools';
import {
  convertImagesToPdf,
  extractPages,
  mergeSources,
  organizePages,
  splitPdf,
} from '@/operations/pdf/pageTools';

import { createPhotoJpeg } from '../../support/imageFixtures';
import { addDigitalSignature, createLabelledPdf } from '../../support/pdfTools/fixtures';
import { setUpPdfOperations } from '../../support/pdfTools/setUpPdfOperations';

const { getContext, importImage, importPdf, importResult, readResult } = setUpPdfOperations();

describe('mergeSources', () => {
  it('has the pages of two PDFs and a JPG, in order', async () => {
    const sources = [
      await importPdf(await createLabelledPdf('A', 2)),
      await importImage(await createPhotoJpeg()),
      await importPdf(await createLabelledPdf('B', 1)),
    ];
    const result = await mergeSources(sources, {}, getContext());
    expect(result).toMatchObject({ name: 'Marks_merged.pdf', pageCount: 4, notices: [] });
    expect((await readResult(result)).texts).toEqual(['A 1', 'A 2', '', 'B 1']);
  });

  it('reports the loss of a password and of a digital signature', async () => {
    const pdf = await createLabelledPdf('A', 1);
    addDigitalSignature(pdf);
    const signed = await importPdf(pdf);
    const locked = await importResult(await lockPdf(signed, 'abcd', getContext()));
    const { notices } = await mergeSources([locked, signed], {}, getContext());
    expect(notices).toEqual(['passwordRemoved', 'signatureRemoved']);
  });
});

it('splitPdf writes one named PDF for each range', async () => {
  const source = await importPdf(await createLabelledPdf('A', 4));
  const ranges = [
    { firstNumber: 1, lastNumber: 2 },
    { firstNumber: 4, lastNumber: 4 },
  ];
  const results = await splitPdf(source, { ranges }, getContext());
  expect(results.map(({ name }) => name)).toEqual(['Marks_p1-2.pdf', 'Marks_p4.pdf']);
  expect(await Promise.all(results.map(readResult))).toMatchObject([
    { texts: ['A 1', 'A 2'] },
    { texts: ['A 4'] },
  ]);
});

it('splitPdf meets a size limit in each part', async () => {
  const [page] = listSourcePages(await importImage(await createPhotoJpeg()));
  const source = await importResult(
    await convertImagesToPdf([page, page], { pageSize: 'a4' }, getContext()),
  );
  const options = { ranges: listSinglePageRanges(2), limit: { maxKB: 60 } };
  const results = await splitPdf(source, options, getContext());
  expect(results.map(({ sizeBytes }) => sizeBytes <= 60 * 1024)).toEqual([true, true]);
});

it.each([
  ['Marks_organized.pdf', organizePages],
  ['Marks_extracted.pdf', extractPages],
])('writes the chosen pages in their order to %s', async (name, writePages) => {
  const source = await importPdf(await createLabelledPdf('A', 3));
  const result = await writePages(listSourcePages(source, [2, 0]), {}, getContext());
  expect(result.name).toBe(name);
  expect((await readResult(result)).texts).toEqual(['A 3', 'A 1']);
});

it('convertImagesToPdf names the PDF after its first image', async () => {
  const [page] = listSourcePages(await importImage(await createPhotoJpeg()));
  const result = await convertImagesToPdf([page, page], { pageSize: 'a4' }, getContext());
  expect(result).toMatchObject({ name: 'Photo.pdf', pageCount: 2 });
});
