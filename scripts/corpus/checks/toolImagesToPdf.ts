import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { getFitStatus } from '@/domain/compressGoal';
import type { ImageSource } from '@/domain/files';
import { listSourcePages } from '@/domain/sourcePages';
import { convertImagesToPdf } from '@/operations/pdf/pageTools';

import { assertSamePicture, createToolCheck, renderPage } from '../pdfToolCheck';

const LIMIT = { maxKB: 200 };

export default createToolCheck<ImageSource>(
  ['images'],
  async ({ file, source, context, keepResult }) => {
    if (source.format === 'heic') return 'not converted: sharp has no HEVC decoder';
    const results = [
      await convertImagesToPdf(listSourcePages(source), { pageSize: 'fitted' }, context),
      await convertImagesToPdf(
        listSourcePages(source),
        { pageSize: 'fitted', limit: LIMIT },
        context,
      ),
    ];
    for (const result of results) {
      const output = keepResult(result);
      await assertSamePicture(renderPage(output, 0), sharp(file.filePath).autoOrient());
      assert.ok(!readFileSync(output.filePath).includes('Exif\0'), 'EXIF remains');
    }
    assert.equal(getFitStatus(results[1].sizeBytes, LIMIT.maxKB).status, 'fits');
    return `${source.sizeBytes} -> ${results.map(({ sizeBytes }) => sizeBytes).join(' and ')} bytes`;
  },
);
