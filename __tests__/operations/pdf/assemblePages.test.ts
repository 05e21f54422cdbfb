import type { ImageSource } from '@/domain/files';
import { MAX_INPUT_BYTES } from '@/domain/inputLimits';
import { listSourcePages } from '@/domain/sourcePages';
import { assemblePages, type AssembleOptions } from '@/operations/pdf/assemblePages';

import {
  createPhotoJpeg,
  createTransparentPng,
  drawPhoto,
  GPS_MARKER_TEXT,
  readImageMetadata,
  readPixel,
  toBytes,
} from '../../support/imageFixtures';
import { createLabelledPdf } from '../../support/pdfTools/fixtures';
import { readStreams } from '../../support/pdfTools/readPdf';
import { setUpPdfOperations } from '../../support/pdfTools/setUpPdfOperations';

const { getContext, importImage, importPdf, readBytes, readResult } = setUpPdfOperations();

const SIZE = { width: 400, height: 200 };

/** Assembles two PDFs of two pages, each of which declares `sizeBytes`. */
async function assemblePdfsOfSize(sizeBytes: number) {
  const pdf = await createLabelledPdf('A', 2);
  const sources = [await importPdf(pdf), await importPdf(pdf)];
  const pages = sources.flatMap((source) => listSourcePages({ ...source, sizeBytes }));
  return assemblePages(pages, { name: 'Merged' }, getContext());
}

function assembleImages(images: ImageSource[], options: Partial<AssembleOptions> = {}) {
  const pages = images.flatMap((image) => listSourcePages(image));
  return assemblePages(pages, { name: 'Scan', ...options }, getContext());
}

/** The JPEG that a PDF of this one image holds. */
async function embedImage(bytes: Uint8Array): Promise<Buffer> {
  const streams = await readStreams(
    await readBytes(await assembleImages([await importImage(bytes)])),
  );
  return streams.find((stream) => stream.readUInt16BE(0) === 0xffd8)!;
}

const isRed = ([red, green, blue]: number[]) => red > 180 && green < 90 && blue < 90;

describe('assemblePages images', () => {
  it('turns a photo upright by its EXIF orientation', async () => {
    const jpeg = await embedImage(await createPhotoJpeg({ ...SIZE, orientation: 6 }));
    expect(await readImageMetadata(jpeg)).toMatchObject({ width: 200, height: 400 });
    expect(isRed(await readPixel(jpeg, 190, 10))).toBe(true);
  });

  it('converts a CMYK photo to RGB', async () => {
    const jpeg = await embedImage(await toBytes(drawPhoto(SIZE).toColourspace('cmyk').jpeg()));
    expect((await readImageMetadata(jpeg)).channels).toBe(3);
    expect(isRed(await readPixel(jpeg, 10, 10))).toBe(true);
  });

  it('puts white behind transparency', async () => {
    const jpeg = await embedImage(await createTransparentPng(SIZE));
    expect(Math.min(...(await readPixel(jpeg, 390, 190)))).toBeGreaterThan(250);
  });

  it.each([false, true])('drops the location, with isProgressive %s', async (isProgressive) => {
    const photo = await createPhotoJpeg({ ...SIZE, hasLocation: true, isProgressive });
    expect(Buffer.from(photo).includes(GPS_MARKER_TEXT)).toBe(true);
    expect((await readImageMetadata(await embedImage(photo))).exif).toBeUndefined();
  });

  it('embeds an upright JPEG without re-encoding it', async () => {
    const photo = await createPhotoJpeg(SIZE);
    expect((await embedImage(photo)).equals(photo)).toBe(true);
  });

  it('centres an image on an A4 page of its orientation', async () => {
    const result = await assembleImages([await importImage(await createPhotoJpeg(SIZE))]);
    expect((await readResult(result)).pages).toMatchObject([
      { size: [842, 595], images: [{ topLeft: [0, 87], bottomRight: [842, 508] }] },
    ]);
  });

  it('fills a fitted page with its image', async () => {
    const image = await importImage(await createPhotoJpeg(SIZE));
    const result = await assembleImages([image], { imagePageSize: 'fitted' });
    expect((await readResult(result)).pages).toMatchObject([
      { size: [842, 421], images: [{ topLeft: [0, 0], bottomRight: [842, 421] }] },
    ]);
  });

  it('rotates the page of a rotated image', async () => {
    const source = await importImage(await createPhotoJpeg(SIZE));
    const pages = [{ source, pageIndex: 0, rotation: 90 as const }];
    const result = await assemblePages(pages, { name: 'Scan' }, getContext());
    expect((await readResult(result)).pages).toMatchObject([{ size: [595, 842], rotation: 90 }]);
  });

  it('releases each image before it decodes the next', async () => {
    const { images } = getContext().services;
    const source = await importImage(await createTransparentPng(SIZE));
    const decode = images.decode;
    const unreleasedCounts: number[] = [];
    images.decode = (...args) => {
      unreleasedCounts.push(images.counts.unreleased);
      return decode(...args);
    };
    await assembleImages([source, source, source]);
    expect(unreleasedCounts).toEqual([0, 0, 0]);
  });
});

describe('assemblePages', () => {
  it('meets a size limit', async () => {
    const image = await importImage(await createPhotoJpeg());
    const result = await assembleImages([image, image], { limit: { maxKB: 100 } });
    expect(image.sizeBytes).toBeGreaterThan(100 * 1024);
    expect(result.sizeBytes).toBeLessThanOrEqual(100 * 1024);
    expect(await readBytes(result)).toHaveLength(result.sizeBytes);
  });

  it('does not call a new PDF unchanged when it already fits', async () => {
    const image = await importImage(await createPhotoJpeg(SIZE));
    expect((await assembleImages([image], { limit: { maxKB: 500 } })).notices).toEqual([]);
  });

  it('rejects more than 1,000 pages', async () => {
    const [page] = listSourcePages(await importPdf(await createLabelledPdf('A', 1)));
    const result = assemblePages(Array(1001).fill(page), { name: 'Scan' }, getContext());
    await expect(result).rejects.toMatchObject({ code: 'tooManyPages' });
  });

  it('accepts PDFs that add up to 100 MB', async () => {
    await expect(assemblePdfsOfSize(MAX_INPUT_BYTES / 2)).resolves.toMatchObject({ pageCount: 4 });
  });

  it('rejects PDFs that add up to more than 100 MB', async () => {
    const result = assemblePdfsOfSize(MAX_INPUT_BYTES / 2 + 1);
    await expect(result).rejects.toMatchObject({ code: 'inputsTooLarge' });
  });

  it('reports progress that never falls', async () => {
    const image = await importImage(await createPhotoJpeg(SIZE));
    const pdf = await importPdf(await createLabelledPdf('A', 2));
    const pages = [image, pdf, image].flatMap((source) => listSourcePages(source));
    await assemblePages(pages, { name: 'Scan' }, getContext());
    const fractions = getContext().progressEvents.map(({ fraction }) => fraction);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBeGreaterThan(0.8);
  });

  it('leaves no file after a cancel', async () => {
    const context = getContext();
    const image = await importImage(await createPhotoJpeg(SIZE));
    const pages = [image, image].flatMap((source) => listSourcePages(source));
    const onProgress = ({ fraction }: { fraction: number }) => fraction > 0 && context.abort();
    const result = assemblePages(pages, { name: 'Scan' }, { ...context, onProgress });
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    const entries = await context.services.files.list(context.jobDirectory);
    expect(entries.map(({ uri }) => uri)).toEqual([image.uri]);
  });
});
