import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { CompressGoal } from '@/domain/compressGoal';

import { assertSameThumbnails } from './comparePixels';
import type { CheckEnvironment, CorpusFile } from './corpus';
import {
  assertValidPdf,
  readPageSizes,
  readStructure,
  readText,
  renderThumbnails,
} from './pdfReaders';

/** Mean difference of 0 to 255. It catches a blank, inverted, rotated or recoloured page. */
const MAX_THUMBNAIL_DIFFERENCE = 12;

/** Compresses `file`, and asserts everything that holds for any goal. */
export async function checkCompression(
  file: CorpusFile,
  goal: CompressGoal,
  { engine, outputDirectory }: CheckEnvironment,
) {
  const output = { filePath: path.join(outputDirectory, 'result.pdf') };
  const startMs = performance.now();
  const result = await engine.run('compressPdf', {
    input: { uri: pathToFileURL(file.filePath).href, password: file.password },
    goal,
    outputUri: pathToFileURL(output.filePath).href,
  });
  const elapsedMs = Math.round(performance.now() - startMs);
  const { sizeBytes, notices } = result;
  const inputBytes = statSync(file.filePath).size;

  assert.equal(statSync(output.filePath).size, sizeBytes, 'sizeBytes is not the size on disk');
  assert.ok(sizeBytes <= inputBytes || file.password, `result grew to ${sizeBytes} bytes`);
  assertValidPdf(output, file);
  const pageSizes = readPageSizes(file);
  assert.equal(result.pageCount, pageSizes.length, 'pageCount differs');
  assert.deepEqual(readPageSizes(output), pageSizes);

  if (notices.includes('unchanged') || notices.includes('signatureKept')) {
    assert.ok(readFileSync(output.filePath).equals(readFileSync(file.filePath)), 'bytes differ');
  } else if (!notices.includes('pagesRasterized')) {
    assert.ok(readText(output) === readText(file), 'text differs');
    assert.deepEqual(readStructure(output), { ...readStructure(file), hasSignature: false });
    const [actual, expected] = [output, file].map((pdf) => renderThumbnails(pdf));
    assertSameThumbnails(actual, expected, MAX_THUMBNAIL_DIFFERENCE);
  }
  return { ...result, summary: `${inputBytes} -> ${sizeBytes} bytes, ${elapsedMs} ms ${notices}` };
}
