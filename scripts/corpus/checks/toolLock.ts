import assert from 'node:assert/strict';

import type { PdfSource } from '@/domain/files';
import { importSource } from '@/operations/importSource';
import { lockPdf, unlockPdf } from '@/operations/pdf/editTools';

import { assertSameThumbnails } from '../comparePixels';
import {
  assertValidPdf,
  readPlainPdf,
  readStructure,
  readText,
  renderThumbnails,
} from '../pdfReaders';
import { createToolCheck } from '../pdfToolCheck';

const PASSWORD = 'पासवर्ड 1';

/** Of 255. Decryption rounds numbers to 32 bits, which can shift a scan's thumbnail by a pixel. */
const MAX_UNLOCKED_SCAN_DIFFERENCE = 12;

export default createToolCheck(['pdf', 'scans'], async ({ file, source, context, keepResult }) => {
  const locked = await lockPdf(source, PASSWORD, context);
  const lockedSource = (await importSource(locked, context, PASSWORD)) as PdfSource;
  const unlocked = await unlockPdf(lockedSource, context);
  const outputs = [locked, unlocked].map(keepResult);

  assert.throws(() => assertValidPdf({ ...outputs[0], password: 'wrong' }), /invalid password/);
  const thumbnails = renderThumbnails(file);
  assertSameThumbnails(renderThumbnails(outputs[0]), thumbnails);
  const hasImages = readPlainPdf(file).includes('/Subtype /Image');
  const maxDifference = hasImages ? MAX_UNLOCKED_SCAN_DIFFERENCE : undefined;
  assertSameThumbnails(renderThumbnails(outputs[1]), thumbnails, maxDifference);
  const [text, structure] = [readText(file), readStructure(file)];
  for (const output of outputs) {
    assert.ok(readText(output) === text, 'text differs');
    assert.deepEqual(readStructure(output), { ...structure, hasSignature: false });
  }
  return `${source.sizeBytes} -> ${locked.sizeBytes} -> ${unlocked.sizeBytes} bytes`;
});
