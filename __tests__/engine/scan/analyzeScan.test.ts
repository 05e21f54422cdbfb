import { convertMmToPt } from '@/domain/geometry';
import { createRgbaImage } from '@/engine/rgbaImage';
import { analyzeScan } from '@/engine/scan/analysis/analyzeScan';
import { initNodeEngine } from '@/scripts/engine/nodeEngine';

import { createNoise } from '../support/samplePdfs';
import {
  drawBody,
  drawPortrait,
  type DrawSheet,
  PORTRAIT_RECT,
  SCAN_DPI,
  scanSheet,
} from '../support/sampleScans';

beforeAll(initNodeEngine);

const analyzeSheet = async (draw?: DrawSheet) => analyzeScan(await scanSheet(draw), SCAN_DPI);

test('analyzeScan needs no patch for plain print', async () => {
  expect((await analyzeSheet())?.patches).toEqual([]);
});

test('analyzeScan makes a portrait one patch of its size', async () => {
  const scan = await analyzeSheet((page) => {
    drawBody(page);
    drawPortrait(page);
  });
  const widthsPt = scan?.patches.map(({ rect }) => (rect.width * 72) / SCAN_DPI) ?? [];
  expect(widthsPt).toHaveLength(1);
  expect(Math.abs(widthsPt[0] - PORTRAIT_RECT.width)).toBeLessThan(convertMmToPt(8));
});

test('analyzeScan raises the floor for small print', async () => {
  const body = await analyzeSheet();
  const smallPrint = await analyzeSheet((page) => drawBody(page, 5));
  expect(body?.minMaskDpi).toBeLessThan(150);
  expect(smallPrint?.minMaskDpi).toBeGreaterThan(190);
});

test('analyzeScan declines a photograph', () => {
  const photo = createRgbaImage({ width: 1200, height: 900 });
  const noise = createNoise(photo.width * photo.height);
  noise.forEach((grain, index) => {
    const shape = Math.sin((index % photo.width) / 17) * Math.cos(index / photo.width / 23);
    photo.data.fill(110 + 80 * shape + grain / 8, index * 4, index * 4 + 3);
  });
  expect(analyzeScan(photo, SCAN_DPI)).toBeNull();
});
