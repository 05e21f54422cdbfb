import { PDFDocument } from 'pdf-lib';

import { createView } from '@/domain/bytes';
import { MAX_INPUT_BYTES } from '@/domain/inputLimits';
import { importSource } from '@/operations/importSource';

import { createPhotoJpeg, createTransparentPng } from '../support/imageFixtures';
import { setUpTestContext } from '../support/setUpTestContext';

const getContext = setUpTestContext();
const createSmallJpeg = () => createPhotoJpeg({ width: 120, height: 80, orientation: 6 });

async function importBytes(bytes: Uint8Array, name?: string) {
  return importSource(await getContext().services.createPickedFile(bytes, name), getContext());
}

test('importSource detects the type from the bytes, not the name', async () => {
  const source = await importBytes(await createSmallJpeg(), 'फोटो.pdf');
  expect(source).toMatchObject({ kind: 'image', format: 'jpeg', name: 'फोटो.pdf' });
});

test('importSource reports the upright size of a rotated photo', async () => {
  expect(await importBytes(await createSmallJpeg())).toMatchObject({ width: 80, height: 120 });
});

test('importSource copies the exact bytes and keeps the picked file', async () => {
  const { services, jobDirectory } = getContext();
  const bytes = await createSmallJpeg();
  const file = await services.createPickedFile(bytes);
  const source = await importSource(file, getContext());

  expect(source.uri.startsWith(jobDirectory)).toBe(true);
  expect(await services.files.readBytes(source.uri)).toEqual(bytes);
  expect(await services.files.exists(file.uri)).toBe(true);
});

test('importSource names a camera photo after the date', async () => {
  const { name } = await importBytes(await createSmallJpeg());
  expect(name).toMatch(/^Photo_\d{4}-\d\d-\d\d\.jpg$/);
});

test('importSource reads the page sizes of a PDF', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage([200, 300]);
  expect(await importBytes(await pdf.save(), 'Form.pdf')).toMatchObject({
    kind: 'pdf',
    pageSizes: [{ width: 200, height: 300 }],
    isEncrypted: false,
  });
});

/** Only the header declares this size. */
async function createWidePng(height: number) {
  const png = await createTransparentPng();
  createView(png).setUint32(16, 20_000);
  createView(png).setUint32(20, height);
  return png;
}

async function createBlankPdf(pageCount: number) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) pdf.addPage();
  return pdf.save();
}

test.each([
  ['a 200 MP image', () => createWidePng(10_000)],
  ['a PDF of 1,000 pages', () => createBlankPdf(1000)],
])('importSource accepts %s', async (_title, createBytes) => {
  await expect(importBytes(await createBytes())).resolves.toBeDefined();
});

test('importSource accepts a file of 100 MB', async () => {
  jest.spyOn(getContext().services.files, 'getSize').mockResolvedValue(MAX_INPUT_BYTES);
  await expect(importBytes(await createSmallJpeg())).resolves.toBeDefined();
});

test.each([
  ['an empty file', 'emptyFile', async () => new Uint8Array()],
  ['a web page', 'unsupportedType', async () => Buffer.from('<html>Session expired</html>')],
  ['a truncated JPEG', 'corruptFile', async () => (await createSmallJpeg()).slice(0, -100)],
  ['a truncated PDF', 'corruptFile', async () => Buffer.from('%PDF-1.7\n1 0 obj')],
  ['an image one row over 200 MP', 'tooManyPixels', () => createWidePng(10_001)],
  ['a PDF of 1,001 pages', 'tooManyPages', () => createBlankPdf(1001)],
])('importSource rejects %s with %s and leaves no copy', async (_title, code, createBytes) => {
  const { services, jobDirectory } = getContext();
  await expect(importBytes(await createBytes(), 'file.jpg')).rejects.toMatchObject({ code });
  expect(await services.files.list(jobDirectory)).toEqual([]);
});

test('importSource rejects an oversized file before it copies it', async () => {
  const { files } = getContext().services;
  jest.spyOn(files, 'getSize').mockResolvedValue(MAX_INPUT_BYTES + 1);
  const copy = jest.spyOn(files, 'copy');

  await expect(importBytes(await createSmallJpeg())).rejects.toMatchObject({
    code: 'inputTooLarge',
  });
  expect(copy).not.toHaveBeenCalled();
});
