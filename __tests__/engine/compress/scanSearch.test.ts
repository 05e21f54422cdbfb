import fc from 'fast-check';
import { type PDFDocument, rgb } from 'pdf-lib';

import { createPhotoJpeg } from '@/__tests__/support/imageFixtures';
import type { Rect } from '@/domain/geometry';
import { compressPdf } from '@/engine/compress/compressPdf';
import type { RgbaImage } from '@/engine/rgbaImage';
import { createNodeJobContext, initNodeEngine } from '@/scripts/engine/nodeEngine';

import { readPdf } from '../support/readPdf';
import { addFixedBytes, addLink, createNoise, createTextPdf } from '../support/samplePdfs';
import {
  BLACK,
  BODY_RECT,
  correlate,
  createScanPdf,
  drawBody,
  drawField,
  drawPortrait,
  type DrawSheet,
  FIELD_RECT,
  fillRect,
  PORTRAIT_RECT,
  readChannel,
  renderPdf,
  scanSheet,
  SHEET_SIZE,
} from '../support/sampleScans';

/** Below any floor, so the result is the smallest that the encoder will write. */
const FLOOR_KB = 1;
/** Print that correlates this well with its source reads the same. */
const MIN_CORRELATION = 0.8;
const WHITE = rgb(1, 1, 1);

let plainScan: RgbaImage;

beforeAll(async () => {
  await initNodeEngine();
  plainScan = await scanSheet();
});

async function compress(input: PDFDocument | Uint8Array, maxKB: number) {
  const bytes = input instanceof Uint8Array ? input : await input.save();
  const goal = { mode: 'target', limit: { maxKB } } as const;
  return (await compressPdf({ bytes, goal }, createNodeJobContext())).bytes;
}

const countMasks = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString('latin1').split('JBIG2Decode').length - 1;

/** Scans body text plus `draw`, and renders it at the floor. */
async function compressAtFloor(draw: DrawSheet) {
  const scan = await scanSheet((page) => {
    drawBody(page);
    draw(page);
  });
  const bytes = await compress(await createScanPdf([scan]), FLOOR_KB);
  expect(countMasks(bytes)).toBe(1);
  return { scan, result: await renderPdf(bytes) };
}

describe('content at the floor', () => {
  const drawOnBand =
    (band: ReturnType<typeof rgb>, text: ReturnType<typeof rgb>): DrawSheet =>
    (page) => {
      fillRect(page, FIELD_RECT, band);
      drawField(page, text);
    };
  const inset = ({ x, y, width, height }: Rect): Rect => ({
    x: x + 6,
    y: y + 6,
    width: width - 12,
    height: height - 12,
  });

  test.each<[string, DrawSheet, Rect]>([
    ['body text', () => undefined, BODY_RECT],
    ['text at 10% contrast', (page) => drawField(page, rgb(0.9, 0.9, 0.9)), FIELD_RECT],
    ['white text on a dark band', drawOnBand(rgb(0.1, 0.2, 0.4), WHITE), inset(FIELD_RECT)],
    ['white text on an orange band', drawOnBand(rgb(1, 0.6, 0.2), WHITE), inset(FIELD_RECT)],
    ['white text on a pale band', drawOnBand(rgb(0.6, 0.8, 0.87), WHITE), inset(FIELD_RECT)],
    [
      'yellow text on a dark band',
      drawOnBand(rgb(0.1, 0.2, 0.4), rgb(1, 0.85, 0)),
      inset(FIELD_RECT),
    ],
    ['black text on a dark tint', drawOnBand(rgb(0.45, 0.45, 0.5), BLACK), inset(FIELD_RECT)],
    ['a portrait', drawPortrait, PORTRAIT_RECT],
  ])('compressPdf keeps %s', async (_, draw, rect) => {
    const { scan, result } = await compressAtFloor(draw);
    expect(correlate(scan, result, rect)).toBeGreaterThan(MIN_CORRELATION);
  });

  test('compressPdf keeps every module of a QR-like code', async () => {
    const modulePt = 1.8;
    const modules = [...createNoise(41 * 41)].map((value, index) => ({
      isDark: value < 128,
      rect: {
        x: 400 + (index % 41) * modulePt,
        y: 280 + Math.floor(index / 41) * modulePt,
        width: modulePt,
        height: modulePt,
      },
    }));
    const { result } = await compressAtFloor((page) =>
      modules.filter(({ isDark }) => isDark).forEach(({ rect }) => fillRect(page, rect, BLACK)),
    );
    const misread = modules.filter(({ isDark, rect }) => {
      const centre = { x: rect.x + 0.75, y: rect.y + 0.75, width: 0.3, height: 0.3 };
      return readChannel(result, centre, 1)[0] < 125 !== isDark;
    });
    expect(misread).toEqual([]);
  });

  test('compressPdf keeps blue ink blue beside black print', async () => {
    const { result } = await compressAtFloor((page) => drawField(page, rgb(0.1, 0.2, 0.8)));
    const [darkestRed, darkestBlue] = [0, 2].map((channel) =>
      Math.min(...readChannel(result, FIELD_RECT, channel)),
    );
    expect(darkestBlue - darkestRed).toBeGreaterThan(80);
  });
});

describe('documents', () => {
  test('compressPdf keeps the rotation, text layer and links of a scanned page', async () => {
    const pdf = await createScanPdf([plainScan], 90);
    pdf.getPage(0).drawText('Roll number', { x: 30, y: 30, opacity: 0 });
    addLink(pdf.getPage(0), 'https://example.org/');
    const { pages } = await readPdf(await compress(pdf, 15));
    const size = { width: SHEET_SIZE.height, height: SHEET_SIZE.width };
    expect(pages).toMatchObject([{ size, text: 'Roll number', urls: ['https://example.org/'] }]);
  });

  test('compressPdf writes a paper layer and a masked ink layer that pdf.js decodes', async () => {
    const { pages } = await readPdf(await compress(await createScanPdf([plainScan]), 15));
    const [paper, ink] = pages[0].images;
    expect(paper.firstPixel[0]).toBeGreaterThan(200);
    expect(ink.firstPixel[3]).toBe(0);
  });

  test('compressPdf keeps a photograph as a JPEG, and text as text, beside a scan', async () => {
    const pdf = await createScanPdf([plainScan]);
    const photo = await pdf.embedJpg(await createPhotoJpeg({ width: 1200, height: 900 }));
    pdf.addPage([432, 324]).drawImage(photo, { width: 432, height: 324 });
    pdf.addPage().drawText('Declaration');
    const bytes = await compress(pdf, 35);
    const { pages } = await readPdf(bytes);
    expect(bytes.length).toBeLessThanOrEqual(35_000);
    expect(pages.map(({ images }) => images.length)).toEqual([2, 1, 0]);
    expect(pages[2].text).toBe('Declaration');
  });

  test('compressPdf encodes rendered pages as layers', async () => {
    const pdf = await createTextPdf(2);
    addFixedBytes(pdf, 100_000);
    expect(countMasks(await compress(pdf, 10))).toBe(2);
  });
});

describe('budget', () => {
  test('compressPdf uses JPEG when the budget is ample', async () => {
    expect(countMasks(await compress(await createScanPdf([plainScan]), 200))).toBe(0);
  });

  test('compressPdf never exceeds a limit that the floor fits', async () => {
    const input = await (await createScanPdf([plainScan])).save();
    const floorKB = Math.ceil((await compress(input, FLOOR_KB)).length / 1000);
    const property = fc.asyncProperty(fc.integer({ min: floorKB, max: 70 }), async (maxKB) => {
      expect((await compress(input, maxKB)).length).toBeLessThanOrEqual(maxKB * 1000);
    });
    await fc.assert(property, { seed: 1, numRuns: 8, examples: [[floorKB]] });
  });

  test('compressPdf fits a long file whose dense pages come last', async () => {
    const denseScan = await scanSheet((page) => drawBody(page, 8, 32));
    const scans = [...Array<RgbaImage>(16).fill(plainScan), denseScan, denseScan];
    const input = await (await createScanPdf(scans)).save();
    const maxKB = Math.ceil((await compress(input, FLOOR_KB)).length / 1000) + 2;
    expect((await compress(input, maxKB)).length).toBeLessThanOrEqual(maxKB * 1000);
  });
});

test('compressPdf keeps the text layer of a scan that is just over the limit', async () => {
  const pdf = await createScanPdf([plainScan]);
  pdf.getPage(0).drawText('Roll number', { x: 30, y: 30, opacity: 0 });
  const floorBytes = (await compress(pdf, FLOOR_KB)).length;
  const { pages } = await readPdf(await compress(pdf, (floorBytes - 50) / 1024));
  expect(pages[0].text).toBe('Roll number');
});
