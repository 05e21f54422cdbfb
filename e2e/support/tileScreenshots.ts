// Usage: npx tsx e2e/support/tileScreenshots.ts <spec> [pattern]
// Tiles the screenshots whose names match `pattern` into contact sheets, and prints their paths.
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { PROJECT_ROOT } from '@/scripts/engine/paths';

import { VIEWPORTS } from './config';

const COLUMN_COUNT = 4;
const TILES_PER_SHEET = 8;
const GAP_PX = 12;
const LABEL_HEIGHT_PX = 24;
const CELL_WIDTH_PX = VIEWPORTS.large.width + GAP_PX;
const CELL_HEIGHT_PX = VIEWPORTS.large.height + LABEL_HEIGHT_PX + GAP_PX;

async function writeSheet(imagePaths: string[], outputPath: string): Promise<void> {
  const layers = imagePaths.flatMap((imagePath, index) => {
    const left = GAP_PX + (index % COLUMN_COUNT) * CELL_WIDTH_PX;
    const top = GAP_PX + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT_PX;
    const label = { text: path.basename(imagePath, '.png'), font: 'sans 15', rgba: true };
    return [
      { input: { text: label }, left, top },
      { input: imagePath, left, top: top + LABEL_HEIGHT_PX },
    ];
  });
  const width = GAP_PX + COLUMN_COUNT * CELL_WIDTH_PX;
  const height = GAP_PX + Math.ceil(imagePaths.length / COLUMN_COUNT) * CELL_HEIGHT_PX;
  await sharp({ create: { width, height, channels: 3, background: '#b8bcc4' } })
    .composite(layers)
    .toFile(outputPath);
}

async function tileScreenshots(specName: string, pattern: RegExp): Promise<void> {
  const inputDirectory = path.join(PROJECT_ROOT, 'build/screenshots', specName);
  const outputDirectory = path.join(PROJECT_ROOT, 'build/contact-sheets');
  const imagePaths = (await readdir(inputDirectory))
    .filter((name) => pattern.test(name))
    .map((name) => path.join(inputDirectory, name));
  await mkdir(outputDirectory, { recursive: true });
  for (let start = 0; start < imagePaths.length; start += TILES_PER_SHEET) {
    const outputPath = path.join(outputDirectory, `${specName}-${start / TILES_PER_SHEET + 1}.png`);
    await writeSheet(imagePaths.slice(start, start + TILES_PER_SHEET), outputPath);
    console.log(outputPath);
  }
}

const [specName, pattern = ''] = process.argv.slice(2);
if (!specName) throw new Error('usage: tileScreenshots.ts <spec> [pattern]');
void tileScreenshots(specName, new RegExp(pattern));
