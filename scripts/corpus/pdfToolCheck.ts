import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import sharp, { type Sharp } from 'sharp';

import { createTestContext, type TestContext } from '@/__tests__/support/createTestServices';
import { PDF_MIME, type PdfSource, type ResultFile, type Source } from '@/domain/files';
import { importSource } from '@/operations/importSource';

import { assertSamePixels } from './comparePixels';
import type { CorpusCheck, CorpusFile } from './corpus';
import { assertValidPdf, readPlainPdf, type PdfFile } from './pdfReaders';

export const RENDER_SIDE_PX = 600;
const THUMBNAIL_SIDE_PX = 24;

/** Of 255. PDFium and poppler differ by up to 7 on dense text, which they draw at other weights. */
const MAX_MEAN_DIFFERENCE = 8;

export interface ToolRun<Input extends Source> {
  file: CorpusFile;
  source: Input;
  context: TestContext;
  /** Copies `result` to the check's output directory. A PDF must be valid and unsigned. */
  keepResult(result: ResultFile): PdfFile;
}

/** A check that imports each file as the app does, and runs operations on it. */
export function createToolCheck<Input extends Source = PdfSource>(
  kinds: string[],
  checkTool: (run: ToolRun<Input>) => Promise<string>,
): CorpusCheck {
  return {
    kinds,
    async run(file, { outputDirectory }) {
      const context = createTestContext();
      try {
        const picked = {
          uri: pathToFileURL(file.filePath).href,
          name: path.basename(file.filePath),
        };
        const source = (await importSource(picked, context, file.password)) as Input;
        const keepResult = (result: ResultFile) => {
          const filePath = path.join(outputDirectory, result.name);
          const output = { filePath, password: result.password };
          copyFileSync(fileURLToPath(result.uri), filePath);
          assert.equal(statSync(filePath).size, result.sizeBytes, 'sizeBytes differs');
          if (result.mime === PDF_MIME) {
            assertValidPdf(output, file);
            assert.ok(!readPlainPdf(output).includes('/ByteRange'), 'a digital signature remains');
          }
          return output;
        };
        return await checkTool({ file, source, context, keepResult });
      } finally {
        await context.services.dispose();
      }
    },
  };
}

/** The displayed page, by poppler, with RENDER_SIDE_PX on its long side. */
export function renderPage(
  { filePath, password = '' }: PdfFile,
  pageIndex: number,
  flags: string[] = [],
): Sharp {
  const pageNumber = String(pageIndex + 1);
  const options = ['-upw', password, '-f', pageNumber, '-l', pageNumber, '-cropbox', '-png'];
  const args = [...options, ...flags, '-scale-to', String(RENDER_SIDE_PX), filePath];
  return sharp(execFileSync('pdftoppm', args, { maxBuffer: 2 ** 26, stdio: 'pipe' }));
}

/** Each bookmark, by poppler: qpdf finds no page for the named destinations of pdfTeX. */
export function readBookmarks({ filePath, password = '' }: PdfFile) {
  const args = ['-upw', password, '-nodrm', '-xml', '-stdout', '-i', '-l', '1', filePath];
  const xml = execFileSync('pdftohtml', args, { stdio: 'pipe' }).toString();
  return [...xml.matchAll(/<item page="(\d+)">(.*)<\/item>/g)].map(([, page, title]) => ({
    title,
    pageNumber: Number(page),
  }));
}

export async function assertSamePicture(actual: Sharp, expected: Sharp): Promise<void> {
  const [actualPixels, expectedPixels] = await Promise.all(
    [actual, expected].map(async (image) => {
      const png = await image
        .flatten({ background: 'white' })
        .toColourspace('srgb')
        .png()
        .toBuffer();
      return sharp(png)
        .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'fill' })
        .raw()
        .toBuffer();
    }),
  );
  assertSamePixels(actualPixels, expectedPixels, MAX_MEAN_DIFFERENCE);
}
