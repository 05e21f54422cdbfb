import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';

import { createTestContext } from '@/__tests__/support/createTestServices';
import { measureDifference } from '@/__tests__/support/photoFixtures';
import { getTargetRange } from '@/domain/compressGoal';
import { BUILT_IN_PRESETS, getPresetRule, type PresetValues } from '@/domain/sizePreset';
import { importSource } from '@/operations/importSource';
import { makePhoto } from '@/operations/photo/makePhoto';

import type { CorpusCheck } from '../corpus';

const BANK_SIGNATURE = {
  ...BUILT_IN_PRESETS.signature,
  widthPx: 140,
  heightPx: 60,
  minKB: 10,
  maxKB: 20,
};
const PRESETS = { ...BUILT_IN_PRESETS, bankSignature: BANK_SIGNATURE };

const ORIENTATION_PATTERN = /exif-orientation-\d/;
/** Of 255. Each corpus file shows its own number, so none is identical. */
const MAX_ORIENTATION_DIFFERENCE = 6;
/** Grey levels: the input's ink is below the first, and a visible mark is below the second. */
const INK_LEVEL = 170;
const VISIBLE_LEVEL = 200;
const PAPER_LEVEL = 215;
const WHITE_LEVEL = 250;
const MIN_KEPT_SHARE = 0.99;

/** Checks the rule from the result's bytes. */
async function makeCheckedPhoto(filePath: string, preset: PresetValues): Promise<Uint8Array> {
  const context = createTestContext();
  try {
    const source = await importSource({ uri: pathToFileURL(filePath).href }, context);
    assert.ok(source.kind === 'image');
    const { uri } = await makePhoto({ source, rule: getPresetRule(preset) }, context);
    const bytes = await context.services.files.readBytes(uri);

    const { width, height, density, isProgressive, channels, exif } = await sharp(bytes).metadata();
    assert.deepEqual(
      [width, height, density, isProgressive, channels, exif],
      [preset.widthPx, preset.heightPx, preset.dpi, false, 3, undefined],
    );
    const { minBytes, maxBytes } = getTargetRange(preset);
    assert.ok(bytes.length >= minBytes && bytes.length <= maxBytes, `${bytes.length} bytes`);
    return bytes;
  } finally {
    await context.services.dispose();
  }
}

async function checkOrientation(filePath: string): Promise<string> {
  const uprightPath = filePath.replace(ORIENTATION_PATTERN, 'exif-orientation-1');
  const difference = await measureDifference(
    await makeCheckedPhoto(uprightPath, PRESETS.passport),
    await makeCheckedPhoto(filePath, PRESETS.passport),
  );
  const summary = `differs from orientation 1 by ${difference.toFixed(1)} of 255`;
  assert.ok(difference <= MAX_ORIENTATION_DIFFERENCE, summary);
  return summary;
}

/** Cleans at the input's own size, and compares pixel by pixel. */
async function checkSignature(filePath: string): Promise<string> {
  const { data: input, info } = await sharp(filePath)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const preset = { ...PRESETS.signature, widthPx: info.width, heightPx: info.height, maxKB: 200 };
  const output = await sharp(await makeCheckedPhoto(filePath, preset))
    .greyscale()
    .raw()
    .toBuffer();

  const ink = output.filter((_, index) => input[index] < INK_LEVEL);
  const paper = output.filter((_, index) => input[index] > PAPER_LEVEL);
  const inkShare = ink.filter((value) => value < VISIBLE_LEVEL).length / ink.length;
  const whiteShare = paper.filter((value) => value >= WHITE_LEVEL).length / paper.length;
  const summary = `ink kept ${inkShare.toFixed(4)}, paper white ${whiteShare.toFixed(4)}`;
  assert.ok(Math.min(inkShare, whiteShare) >= MIN_KEPT_SHARE, summary);
  return summary;
}

export default {
  kinds: ['images'],
  async run({ filePath }, { outputDirectory }) {
    if (filePath.endsWith('.heic')) return 'not checked: sharp has no HEVC decoder';
    const summaries: string[] = [];
    for (const [name, preset] of Object.entries(PRESETS)) {
      const bytes = await makeCheckedPhoto(filePath, preset);
      writeFileSync(path.join(outputDirectory, `${name}.jpg`), bytes);
      summaries.push(`${name} ${bytes.length} bytes`);
    }
    const fileName = path.basename(filePath);
    if (ORIENTATION_PATTERN.test(fileName)) summaries.push(await checkOrientation(filePath));
    if (fileName.startsWith('signature')) summaries.push(await checkSignature(filePath));
    return summaries.join('; ');
  },
} satisfies CorpusCheck;
