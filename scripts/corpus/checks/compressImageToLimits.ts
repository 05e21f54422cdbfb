import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import sharp from 'sharp';

import { createTestContext, type TestContext } from '@/__tests__/support/createTestServices';
import { getMeanDifference } from '@/__tests__/support/imageFixtures';
import { BYTES_PER_KB, getTargetRange } from '@/domain/compressGoal';
import type { Source } from '@/domain/files';
import { compressSource } from '@/operations/compressSource';
import { importSource } from '@/operations/importSource';

import type { CorpusCheck } from '../corpus';

const LIMITS_KB = [20, 50, 100];
const MIN_BUDGET_USE = 0.85;
const TOP_QUALITY = 95;
const MAX_ENCODE_COUNT = 8;
const THUMBNAIL_SIDE_PX = 32;
/** Of 255. A rotated, mirrored or inverted result differs by several times this. */
const MAX_MEAN_DIFFERENCE = 4;

/** Converts to sRGB first, because averaging CMYK values gives other colours. */
async function createThumbnail(filePath: string): Promise<Buffer> {
  const { data, info } = await sharp(filePath)
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info })
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'fill' })
    .toBuffer();
}

async function measureDifference(inputPath: string, outputPath: string): Promise<number> {
  const [expected, actual] = await Promise.all([inputPath, outputPath].map(createThumbnail));
  return getMeanDifference(expected, actual);
}

async function checkLimit(source: Source, maxKB: number, outputPath: string, context: TestContext) {
  const { counts, encodedQualities } = context.services.images;
  counts.decode = 0;
  encodedQualities.length = 0;
  const result = await compressSource(source, { mode: 'target', limit: { maxKB } }, context);
  copyFileSync(fileURLToPath(result.uri), outputPath);

  const { sizeBytes, width, height, notices } = result;
  const summary = `${maxKB} KB: ${sizeBytes} bytes, ${width}x${height}, ${encodedQualities.length} encodes`;
  assert.ok(sizeBytes <= getTargetRange({ maxKB }).maxBytes, `over the limit: ${summary}`);
  assert.ok(
    sizeBytes >= MIN_BUDGET_USE * maxKB * BYTES_PER_KB ||
      encodedQualities.includes(TOP_QUALITY) ||
      notices.includes('unchanged'),
    `under 85% of the limit: ${summary}`,
  );
  assert.ok(counts.decode <= 1, `${counts.decode} decodes: ${summary}`);
  assert.ok(encodedQualities.length <= MAX_ENCODE_COUNT, `too many encodes: ${summary}`);

  const { format, isProgressive, space, exif, xmp, iptc } = await sharp(outputPath).metadata();
  assert.ok(format === 'jpeg' && !isProgressive && space !== 'cmyk', `not baseline: ${summary}`);
  assert.ok(!exif && !xmp && !iptc, `metadata remains: ${summary}`);
  const difference = await measureDifference(fileURLToPath(source.uri), outputPath);
  assert.ok(difference <= MAX_MEAN_DIFFERENCE, `differs by ${difference} of 255: ${summary}`);
  return summary;
}

export default {
  kinds: ['images'],
  async run(file, { outputDirectory }) {
    const context = createTestContext();
    try {
      const source = await importSource({ uri: pathToFileURL(file.filePath).href }, context);
      if (source.kind === 'image' && source.format === 'heic') {
        return `imported at ${source.width}x${source.height}; not compressed: sharp has no HEVC decoder`;
      }
      const summaries: string[] = [];
      for (const maxKB of LIMITS_KB) {
        const outputPath = path.join(outputDirectory, `${maxKB}KB.jpg`);
        summaries.push(await checkLimit(source, maxKB, outputPath, context));
      }
      return summaries.join('; ');
    } finally {
      await context.services.dispose();
    }
  },
} satisfies CorpusCheck;
