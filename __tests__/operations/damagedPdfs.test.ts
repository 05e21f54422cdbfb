import { zlibSync } from 'fflate';
import { PDFName, PDFRef, type PDFPage } from 'pdf-lib';

import type { PdfSource } from '@/domain/files';
import { DEFAULT_PAGE_NUMBER_OPTIONS } from '@/domain/pageNumbers';
import { listSourcePages } from '@/domain/sourcePages';
import { compressSource } from '@/operations/compressSource';
import type { OperationContext } from '@/operations/context';
import { convertPagesToJpeg } from '@/operations/pdf/convertPagesToJpeg';
import { addPageNumbers, lockPdf } from '@/operations/pdf/editTools';
import { extractPages, mergeSources } from '@/operations/pdf/pageTools';

import { createNoise } from '../engine/support/samplePdfs';
import { createPhotoJpeg } from '../support/imageFixtures';
import { createLabelledPdf, setContent } from '../support/pdfTools/fixtures';
import { setUpPdfOperations } from '../support/pdfTools/setUpPdfOperations';

const { getContext, importPdf } = setUpPdfOperations();
const CORRUPT_FILE = { code: 'corruptFile' };
const LONG_TEXT = `BT <${Buffer.from(createNoise(1000)).toString('hex')}> Tj ET`;

type ChangePage = (page: PDFPage) => unknown;

/** A PDF of two pages, of which `changePage` changes the second. */
async function importChangedPdf(changePage: ChangePage) {
  const pdf = await createLabelledPdf('Page', 2);
  await changePage(pdf.getPage(1));
  return importPdf(pdf);
}

function setFlateBytes(page: PDFPage, bytes: Uint8Array) {
  const { context } = page.doc;
  const stream = context.stream(bytes, { Filter: 'FlateDecode' });
  page.node.set(PDFName.Contents, context.register(stream));
}

const deflateWithoutChecksum = (content: string) => zlibSync(Buffer.from(content)).fill(0, -4);

async function drawJpeg(page: PDFPage, changeJpeg: (jpeg: Uint8Array) => Uint8Array, text = '') {
  const { context } = page.doc;
  const jpeg = changeJpeg(await createPhotoJpeg({ width: 40, height: 30 }));
  const image = context.stream(jpeg, { Subtype: 'Image', Filter: 'DCTDecode' });
  page.node.setXObject(PDFName.of('Scan'), context.register(image));
  setContent(page, `/Scan Do ${text}`);
}

const eraseTables = (jpeg: Uint8Array) => jpeg.fill(0, 2, 100);
const breakContent: ChangePage = (page) =>
  setFlateBytes(page, Uint8Array.of(0x78, 0x9c, ...Array(20).fill(0xff)));

test.each<[string, ChangePage]>([
  ['content that does not inflate', breakContent],
  ['garbled content', (page) => setFlateBytes(page, deflateWithoutChecksum('q 0 jT0 ETq'))],
  ['a missing content stream', (page) => page.node.set(PDFName.Contents, PDFRef.of(900))],
  ['a parent that is itself', (page) => page.node.setParent(page.ref)],
  ['a missing scan', (page) => setContent(page, '/Scan Do')],
  ['a scan without its tables', (page) => drawJpeg(page, eraseTables, 'BT (Caption) Tj ET')],
])('mergeSources rejects a page with %s', async (_title, changePage) => {
  const source = await importChangedPdf(changePage);
  await expect(mergeSources([source], {}, getContext())).rejects.toMatchObject(CORRUPT_FILE);
});

test.each<[string, ChangePage]>([
  ['no content', (page) => page.node.delete(PDFName.Contents)],
  ['a wrong checksum', (page) => setFlateBytes(page, deflateWithoutChecksum('0 0 9 9 re f'))],
  ['a scan without its end marker', (page) => drawJpeg(page, (jpeg) => jpeg.slice(0, -2))],
  ['a damaged logo above its text', (page) => drawJpeg(page, eraseTables, LONG_TEXT)],
])('mergeSources accepts a page with %s', async (_title, changePage) => {
  const source = await importChangedPdf(changePage);
  expect(await mergeSources([source], {}, getContext())).toMatchObject({ pageCount: 2 });
});

test.each<[string, (source: PdfSource, context: OperationContext) => Promise<unknown>]>([
  [
    'compressSource',
    (pdf, context) => compressSource(pdf, { mode: 'level', level: 'low' }, context),
  ],
  ['convertPagesToJpeg', (pdf, context) => convertPagesToJpeg(listSourcePages(pdf), {}, context)],
  ['addPageNumbers', (pdf, context) => addPageNumbers(pdf, DEFAULT_PAGE_NUMBER_OPTIONS, context)],
  ['lockPdf', (pdf, context) => lockPdf(pdf, 'abcd', context)],
])('%s rejects a damaged page', async (_name, runOperation) => {
  const source = await importChangedPdf(breakContent);
  await expect(runOperation(source, getContext())).rejects.toMatchObject(CORRUPT_FILE);
});

test('compressSource rejects a damaged PDF that already fits', async () => {
  const source = await importChangedPdf(breakContent);
  const result = compressSource(source, { mode: 'target', limit: { maxKB: 50 } }, getContext());
  await expect(result).rejects.toMatchObject(CORRUPT_FILE);
});

test('extractPages saves the intact page of a damaged PDF', async () => {
  const [firstPage] = listSourcePages(await importChangedPdf(breakContent));
  expect(await extractPages([firstPage], {}, getContext())).toMatchObject({ pageCount: 1 });
});
