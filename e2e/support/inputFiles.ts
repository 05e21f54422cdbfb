import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { PageSizes, PDFDocument } from 'pdf-lib';

import { createPhotoJpeg, type PhotoOptions } from '@/__tests__/support/imageFixtures';
import { createNodeEngine } from '@/scripts/engine/nodeEngine';

import type { InputFile } from './Phone';

const DENSE_LINE_COUNT = 120;
const DENSE_BYTES_PER_LINE = 84;
/** A4 at 200 DPI. */
const SCAN_SIZE_PX = { width: 1654, height: 2339 };

export async function createPhotoFile(name: string, options?: PhotoOptions): Promise<InputFile> {
  return { name, bytes: await createPhotoJpeg(options) };
}

/** Each page reads "Page N". `isDense` adds about 14 KB of incompressible text to each. */
export async function createTextPdfFile(
  name: string,
  { pageCount = 1, isDense = false } = {},
): Promise<InputFile> {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText(`Page ${pageNumber}`, { x: 40, y: 780, size: 36 });
    if (!isDense) continue;
    const lines = Array.from({ length: DENSE_LINE_COUNT }, () =>
      randomBytes(DENSE_BYTES_PER_LINE).toString('base64'),
    );
    page.drawText(lines.join('\n'), { x: 40, y: 750, size: 6, lineHeight: 6 });
  }
  return { name, bytes: await pdf.save() };
}

/** Each page is one full-page JPEG. */
export async function createScanPdfFile(name: string, { pageCount = 1 } = {}): Promise<InputFile> {
  const pdf = await PDFDocument.create();
  const jpeg = await createPhotoJpeg(SCAN_SIZE_PX);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawImage(await pdf.embedJpg(jpeg), page.getSize());
  }
  return { name, bytes: await pdf.save() };
}

export async function lockPdfFile(
  { name, bytes }: InputFile,
  password: string,
): Promise<InputFile> {
  const directory = await mkdtemp(path.join(tmpdir(), 'form-naap-'));
  const inputUrl = pathToFileURL(path.join(directory, 'input.pdf'));
  const outputUrl = pathToFileURL(path.join(directory, 'locked.pdf'));
  try {
    await writeFile(inputUrl, bytes);
    const params = { input: { uri: inputUrl.href }, password, outputUri: outputUrl.href };
    await createNodeEngine().run('lockPdf', params);
    return { name, bytes: await readFile(outputUrl) };
  } finally {
    await rm(directory, { recursive: true });
  }
}
