import assert from 'node:assert/strict';

import { PDFDocument } from 'pdf-lib';

import { PDF_MIME } from '@/domain/files';
import type { SlotRule } from '@/domain/kit';

import { readImageMetadata } from './imageFixtures';

/** Checks `bytes` without the app's own check, at both 1,000 and 1,024 bytes to the KB. */
export async function assertMeetsRule(bytes: Uint8Array, rule: SlotRule): Promise<void> {
  const { minKB = 0, maxKB } = rule.limit;
  for (const bytesPerKB of [1000, 1024]) {
    const sizeKB = bytes.length / bytesPerKB;
    assert.ok(sizeKB >= minKB && sizeKB <= maxKB, `sizeKB ${sizeKB} is outside ${minKB}–${maxKB}`);
  }
  if (rule.mime === PDF_MIME) {
    // `load` rejects an encrypted file.
    assert.ok((await PDFDocument.load(new Uint8Array(bytes))).getPageCount() > 0);
    return;
  }
  const { format, isProgressive, density, width, height } = await readImageMetadata(bytes);
  assert.equal(format, 'jpeg');
  assert.equal(isProgressive, false);
  if (rule.dpi) assert.equal(density, rule.dpi);
  const { size } = rule;
  if (size.kind === 'exact') assert.deepEqual([width, height], [size.width, size.height]);
  if (size.kind === 'ratio') {
    assert.ok(
      width >= size.minWidth && height >= size.minHeight,
      `${width} x ${height} is too small`,
    );
    assert.equal(width, Math.round(height * size.aspectRatio));
  }
}
