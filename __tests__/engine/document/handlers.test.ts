import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { degrees, rgb } from 'pdf-lib';

import { createTestEngine } from '@/__tests__/support/createTestEngine';
import { readImageMetadata, readPixel } from '@/__tests__/support/imageFixtures';
import { MAX_PAGE_COUNT } from '@/domain/inputLimits';
import { getRenderSize, MAX_RENDER_PIXEL_COUNT } from '@/engine/pdfium/render';

import { addSignatureField, createTextPdf, encryptSample, PAGE_SIZE } from '../support/samplePdfs';

const engine = createTestEngine();
const directory = mkdtempSync(path.join(tmpdir(), 'engine-'));
let fileCount = 0;

afterAll(() => rmSync(directory, { recursive: true }));

const createUrl = () => pathToFileURL(path.join(directory, `फ़ाइल #${fileCount++}`));

function writeInput(bytes: Uint8Array): string {
  const url = createUrl();
  writeFileSync(url, bytes);
  return url.href;
}

function inspectBytes(bytes: Uint8Array, password?: string) {
  return engine.run('inspectPdf', { input: { uri: writeInput(bytes), password } });
}

async function renderFirstPage(uri: string, { maxSidePx = 4000, password = '' } = {}) {
  const outputUrl = createUrl();
  const pages = [{ pageIndex: 0, outputUri: outputUrl.href }];
  const params = { input: { uri, password }, pages, dpi: 144, maxSidePx, quality: 90 };
  const [page] = await engine.run('renderPages', params);
  return { page, jpeg: readFileSync(outputUrl) };
}

describe('inspectPdf', () => {
  test('inspectPdf applies CropBox and Rotate to page sizes', async () => {
    const pdf = await createTextPdf(2);
    pdf.getPage(1).setCropBox(10, 10, 200, 100);
    pdf.getPage(1).setRotation(degrees(90));
    const { pageSizes } = await inspectBytes(await pdf.save());
    expect(pageSizes).toEqual([PAGE_SIZE, { width: 100, height: 200 }]);
  });

  test.each([true, false])(
    'inspectPdf reports isSigned %s for a signature field',
    async (isSigned) => {
      const pdf = await createTextPdf();
      addSignatureField(pdf, { isSigned });
      expect(await inspectBytes(await pdf.save())).toMatchObject({ isSigned });
    },
  );

  test.each([
    [undefined, 'passwordRequired'],
    ['abce', 'invalidPassword'],
  ])('inspectPdf rejects password %s with %s', async (password, code) => {
    const bytes = await encryptSample(await createTextPdf(), 'abcd');
    await expect(inspectBytes(bytes, password)).rejects.toMatchObject({ code });
  });

  test('inspectPdf opens a file that has only an owner password', async () => {
    const bytes = await encryptSample(await createTextPdf(), '');
    expect(await inspectBytes(bytes)).toMatchObject({ isEncrypted: true });
  });

  test.each([0, 0.3, 0.9])(
    'inspectPdf rejects a file cut to %f of its length',
    async (fraction) => {
      const bytes = await (await createTextPdf(3)).save({ useObjectStreams: false });
      const truncated = bytes.subarray(0, bytes.length * fraction);
      await expect(inspectBytes(truncated)).rejects.toMatchObject({ code: 'corruptFile' });
    },
  );

  test('inspectPdf accepts junk after the end of the file', async () => {
    const bytes = Buffer.concat([await (await createTextPdf()).save(), Buffer.alloc(5000)]);
    expect((await inspectBytes(bytes)).pageSizes).toHaveLength(1);
  });

  test('inspectPdf rejects more pages than the input limit', async () => {
    const bytes = await (await createTextPdf(MAX_PAGE_COUNT + 1)).save();
    await expect(inspectBytes(bytes)).rejects.toMatchObject({ code: 'tooManyPages' });
  });
});

describe('renderPages', () => {
  test('renderPages writes a baseline JPEG at the requested resolution', async () => {
    const { page, jpeg } = await renderFirstPage(writeInput(await (await createTextPdf()).save()));
    expect(page).toEqual({ width: 864, height: 648, sizeBytes: jpeg.length });
    expect(await readImageMetadata(jpeg)).toMatchObject({ width: 864, isProgressive: false });
  });

  test('renderPages limits the longer side to maxSidePx', async () => {
    const uri = writeInput(await (await createTextPdf()).save());
    expect((await renderFirstPage(uri, { maxSidePx: 100 })).page).toMatchObject({
      width: 100,
      height: 75,
    });
  });

  test('renderPages draws form fields in their own colour', async () => {
    const pdf = await createTextPdf();
    const bounds = { x: 0, y: PAGE_SIZE.height - 50, width: 50, height: 50 };
    const field = pdf.getForm().createTextField('name');
    field.addToPage(pdf.getPage(0), { ...bounds, backgroundColor: rgb(1, 0, 0) });
    const { jpeg } = await renderFirstPage(writeInput(await pdf.save()));
    const [red, , blue] = await readPixel(jpeg, 50, 50);
    expect(red - blue).toBeGreaterThan(240);
  });

  test('renderPages reads a file once for consecutive jobs', async () => {
    const uri = writeInput(await (await createTextPdf()).save());
    const first = await renderFirstPage(uri);
    rmSync(new URL(uri));
    expect((await renderFirstPage(uri)).page).toEqual(first.page);
  });

  test('renderPages does not reuse an open file for another password', async () => {
    const uri = writeInput(await encryptSample(await createTextPdf(), 'abcd'));
    await renderFirstPage(uri, { password: 'abcd' });
    await expect(renderFirstPage(uri)).rejects.toMatchObject({ code: 'passwordRequired' });
  });

  test('getRenderSize caps the pixels of a very large page', () => {
    const { width, height } = getRenderSize({ width: 14_400, height: 14_400 }, 300);
    expect(width * height).toBe(MAX_RENDER_PIXEL_COUNT);
  });
});
