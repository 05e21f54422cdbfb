import { PDFDocument, PDFName, type PDFRawStream, PDFString } from 'pdf-lib';

import {
  createPhotoJpeg,
  drawPhoto,
  GPS_MARKER_TEXT,
  toBytes,
} from '@/__tests__/support/imageFixtures';
import { COMPRESS_LEVELS, type CompressGoal } from '@/domain/compressGoal';
import { initNodeEngine } from '@/scripts/engine/nodeEngine';

import { compressSample } from '../support/compressSample';
import { readPdf } from '../support/readPdf';
import {
  addBookmark,
  addFixedBytes,
  addLink,
  createNoise,
  createPhotoPdf,
  createTextPdf,
  PAGE_SIZE,
  PAGE_TEXT,
} from '../support/samplePdfs';

beforeAll(initNodeEngine);

async function readFirstImage(bytes: Uint8Array) {
  return (await readPdf(bytes)).pages[0].images[0];
}

function expectColor(actual: number[], expected: number[]) {
  const differences = expected.map((value, index) => Math.abs(value - actual[index]));
  expect(Math.max(...differences)).toBeLessThan(12);
}

describe('size rules', () => {
  test('compressPdf returns an input that is in range byte for byte', async () => {
    const bytes = await (await createTextPdf()).save();
    expect(await compressSample(bytes, { maxKB: 20 })).toEqual({
      bytes,
      pageCount: 1,
      notices: ['unchanged'],
    });
  });

  test.each([
    [1, 20],
    [1, 100],
    [5, 200],
  ])('compressPdf fits %i photo pages in %i KB and uses 85%% of it', async (pageCount, maxKB) => {
    const { bytes, notices } = await compressSample(await createPhotoPdf(pageCount), { maxKB });
    expect(bytes.length).toBeLessThanOrEqual(maxKB * 1000);
    expect(bytes.length).toBeGreaterThanOrEqual(maxKB * 1024 * 0.85);
    expect(notices).toEqual([]);
  });

  test('compressPdf stops at 72 DPI when the limit cannot be reached', async () => {
    const { bytes } = await compressSample(await createPhotoPdf(3), { maxKB: 5 });
    expect(await readFirstImage(bytes)).toMatchObject(PAGE_SIZE);
  });

  test('compressPdf never returns more bytes than its input', async () => {
    const once = await compressSample(await createTextPdf(), { mode: 'level', level: 'high' });
    const twice = await compressSample(once.bytes, { mode: 'level', level: 'low' });
    expect(twice).toMatchObject({ bytes: once.bytes, notices: ['unchanged'] });
  });

  test('compressPdf reaches a minimum with quality when the input is larger', async () => {
    const { bytes, notices } = await compressSample(await createPhotoPdf(), {
      minKB: 90,
      maxKB: 100,
    });
    expect(bytes.length).toBeGreaterThanOrEqual(90 * 1024);
    expect(notices).toEqual([]);
  });

  test.each([1, 50, 100])('compressPdf pads a small file to a minimum of %i KB', async (minKB) => {
    const { bytes, notices } = await compressSample(await createTextPdf(), { minKB, maxKB: 100 });
    expect(bytes.length).toBe(Math.min(minKB * 1024 + 256, 100 * 1024));
    expect(notices).toEqual(['padded']);
    expect((await readPdf(bytes)).pages[0].text).toBe(PAGE_TEXT);
  });

  test('compressPdf gives each level its resolution', async () => {
    const input = await (await createPhotoPdf()).save();
    const widths = [];
    for (const level of COMPRESS_LEVELS) {
      const { bytes } = await compressSample(input, { mode: 'level', level });
      widths.push((await readFirstImage(bytes)).width);
    }
    expect(widths).toEqual([1200, 900, 600]);
  });
});

describe('the lossless step', () => {
  test('compressPdf drops unreferenced objects', async () => {
    const pdf = await createTextPdf();
    pdf.context.register(pdf.context.stream(createNoise(50_000)));
    expect((await compressSample(pdf, { maxKB: 20 })).bytes.length).toBeLessThan(2000);
  });

  test('compressPdf merges duplicate images before it lowers their quality', async () => {
    const pdf = await createTextPdf(3);
    const jpeg = await createPhotoJpeg();
    for (const page of pdf.getPages()) page.drawImage(await pdf.embedJpg(jpeg), PAGE_SIZE);
    const { bytes } = await compressSample(pdf, { maxKB: (jpeg.length * 1.5) / 1024 });
    expect(Buffer.from(bytes).includes(Buffer.from(jpeg.subarray(-5000)))).toBe(true);
  });

  test('compressPdf removes the location from a JPEG that it does not re-encode', async () => {
    const pdf = await createPhotoPdf(1, { hasLocation: true });
    pdf.context.register(pdf.context.stream(createNoise(900_000)));
    const input = await pdf.save();
    const { bytes } = await compressSample(input, { maxKB: 800 });
    expect(Buffer.from(input).includes(GPS_MARKER_TEXT)).toBe(true);
    expect(Buffer.from(bytes).includes(GPS_MARKER_TEXT)).toBe(false);
  });
});

describe('images in place', () => {
  const HIGH: CompressGoal = { mode: 'level', level: 'high' };

  test('compressPdf keeps text, links, bookmarks and form values', async () => {
    const pdf = await createPhotoPdf();
    const page = pdf.getPage(0);
    addLink(page, 'https://example.com/');
    addBookmark(page, 'अंकपत्र');
    const field = pdf.getForm().createTextField('name');
    field.setText('Asha');
    field.addToPage(page);
    expect(await readPdf((await compressSample(pdf, { maxKB: 30 })).bytes)).toMatchObject({
      bookmarks: ['अंकपत्र'],
      pages: [{ text: PAGE_TEXT, urls: ['https://example.com/'], fieldValues: ['Asha'] }],
    });
  });

  test('compressPdf keeps the colour and orientation of an image', async () => {
    const { bytes } = await compressSample(await createPhotoPdf(), { maxKB: 30 });
    expectColor((await readFirstImage(bytes)).firstPixel, [255, 0, 0]);
  });

  test('compressPdf applies the Decode array of an image once', async () => {
    const pdf = await createTextPdf();
    const entries = { Subtype: 'Image', Width: 1200, Height: 900, BitsPerComponent: 8 };
    const image = pdf.context.stream(await createPhotoJpeg(), {
      ...entries,
      Filter: 'DCTDecode',
      ColorSpace: 'DeviceRGB',
      Decode: [1, 0, 1, 0, 1, 0],
    });
    const { node } = pdf.getPage(0);
    node.setXObject(PDFName.of('Photo'), pdf.context.register(image));
    node.addContentStream(pdf.context.register(pdf.context.stream('432 0 0 324 0 0 cm /Photo Do')));
    expectColor(
      (await readFirstImage((await compressSample(pdf, HIGH)).bytes)).firstPixel,
      [0, 255, 255],
    );
  });

  test('compressPdf keeps the soft mask of an image', async () => {
    const pdf = await createTextPdf();
    const png = await toBytes(drawPhoto().ensureAlpha(0.5).png());
    pdf.getPage(0).drawImage(await pdf.embedPng(png), PAGE_SIZE);
    const { bytes, notices } = await compressSample(pdf, { maxKB: 50 });
    expect(notices).toEqual([]);
    expectColor((await readFirstImage(bytes)).firstPixel, [255, 0, 0, 128]);
  });

  test('compressPdf measures an image inside a form XObject at its displayed size', async () => {
    const pdf = await createTextPdf();
    const [form] = await pdf.embedPdf(await (await createPhotoPdf()).save());
    pdf.getPage(0).drawPage(form, { xScale: 0.5, yScale: 0.5 });
    expect(await readFirstImage((await compressSample(pdf, HIGH)).bytes)).toMatchObject({
      width: 300,
    });
  });

  test('compressPdf treats a page of one point per pixel as paper', async () => {
    const pdf = await PDFDocument.create();
    const size = { width: 2400, height: 1800 };
    pdf
      .addPage([size.width, size.height])
      .drawImage(await pdf.embedJpg(await createPhotoJpeg(size)), size);
    expect(await readFirstImage((await compressSample(pdf, HIGH)).bytes)).toMatchObject({
      width: 1400,
    });
  });

  test('compressPdf keeps an image that would grow', async () => {
    const pdf = await createPhotoPdf(1, { quality: 10 });
    const { bytes } = await compressSample(pdf, { mode: 'level', level: 'low' });
    const jpeg = await createPhotoJpeg({ quality: 10 });
    expect(Buffer.from(bytes).includes(Buffer.from(jpeg.subarray(-2000)))).toBe(true);
  });

  test('compressPdf reduces an image above the render limit', async () => {
    const pdf = await createPhotoPdf(1, { width: 4800, height: 3600, quality: 40 });
    const image = await readFirstImage((await compressSample(pdf, HIGH)).bytes);
    expect(image.width).toBe(600);
    expectColor(image.firstPixel, [255, 0, 0]);
  });
});

describe('pages as pictures', () => {
  test('compressPdf renders the pages when other bytes keep the file over the limit', async () => {
    const pdf = await createTextPdf(2);
    addFixedBytes(pdf, 100_000);
    const { bytes, notices } = await compressSample(pdf, { maxKB: 20 });
    const page = { size: PAGE_SIZE, text: '', images: expect.arrayContaining([expect.anything()]) };
    expect(bytes.length).toBeLessThanOrEqual(20_000);
    expect(notices).toEqual(['pagesRasterized']);
    expect((await readPdf(bytes)).pages).toMatchObject([page, page]);
  });

  test('compressPdf keeps text when rendered pages would not fit either', async () => {
    const pdf = await createTextPdf(10);
    addFixedBytes(pdf, 100_000);
    const { bytes, notices } = await compressSample(pdf, { maxKB: 5 });
    expect(notices).not.toContain('pagesRasterized');
    expect((await readPdf(bytes)).pages[9].text).toBe(PAGE_TEXT);
  });

  test('compressPdf does not render a file with a CJK font that is not embedded', async () => {
    const pdf = await createTextPdf();
    addFixedBytes(pdf, 100_000);
    const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('GB1') };
    const descendant = { Subtype: 'CIDFontType0', BaseFont: 'STSong-Light', CIDSystemInfo };
    const font = pdf.context.obj({ Subtype: 'Type0', DescendantFonts: [descendant] });
    pdf.getPage(0).node.setFontDictionary(PDFName.of('Song'), pdf.context.register(font));
    expect((await compressSample(pdf, { maxKB: 20 })).notices).not.toContain('pagesRasterized');
  });
});

describe('failures and progress', () => {
  test('compressPdf rejects a file whose page content is damaged', async () => {
    const pdf = await PDFDocument.load(await (await createPhotoPdf()).save());
    const contents = pdf.getPage(0).node.normalizedEntries().Contents;
    (contents?.lookup(1) as PDFRawStream).contents.fill(0xff, 2);
    await expect(compressSample(pdf, { maxKB: 50 })).rejects.toMatchObject({ code: 'corruptFile' });
  });

  test('compressPdf stops after a cancel', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const job = compressSample(await createPhotoPdf(2), { maxKB: 50 }, options);
    await expect(job).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('compressPdf reports progress that never decreases', async () => {
    const fractions: number[] = [];
    await compressSample(
      await createPhotoPdf(3),
      { maxKB: 90 },
      { onProgress: ({ fraction }) => fractions.push(fraction) },
    );
    expect(fractions.length).toBeGreaterThanOrEqual(3);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });
});
