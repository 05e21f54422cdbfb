import { degrees, PDFDocument, type PDFPage, rgb } from 'pdf-lib';

import type { Rect, Size } from '@/domain/geometry';
import { withDocument } from '@/engine/pdfium/document';
import { getRenderSize, renderPage } from '@/engine/pdfium/render';
import { encodeJpeg } from '@/engine/jpeg/encodeJpeg';
import type { RgbaImage } from '@/engine/rgbaImage';

import { createNoise } from './samplePdfs';

/** A5 landscape, in points. Rectangles below are in points from the top-left corner. */
export const SHEET_SIZE = { width: 595, height: 420 };
export const SCAN_DPI = 240;
export const BODY_RECT: Rect = { x: 30, y: 30, width: 380, height: 130 };
/** Blank on a plain sheet, for a test to draw in. */
export const FIELD_RECT: Rect = { x: 30, y: 250, width: 260, height: 30 };
export const PORTRAIT_RECT: Rect = { x: 450, y: 40, width: 100, height: 128 };
export const BLACK = rgb(0.1, 0.1, 0.1);

const LINE = 'Roll number 39690830 passed with 144 marks of 200 in the first division';
const NOISE_LEVELS = 10;
const SCAN_QUALITY = 90;

export type DrawSheet = (page: PDFPage) => void;

export function drawBody(page: PDFPage, size = 11, lineCount = 8): void {
  for (let line = 1; line <= lineCount; line++) {
    const y = SHEET_SIZE.height - BODY_RECT.y - line * 1.4 * size;
    page.drawText(LINE.slice(line), { x: BODY_RECT.x, y, size, color: BLACK });
  }
}

export function drawField(page: PDFPage, color = BLACK): void {
  const y = SHEET_SIZE.height - FIELD_RECT.y - 20;
  page.drawText('Roll number 47120583 and 90654321', { x: FIELD_RECT.x + 8, y, size: 14, color });
}

export function fillRect(page: PDFPage, rect: Rect, color: ReturnType<typeof rgb>): void {
  page.drawRectangle({ ...rect, y: SHEET_SIZE.height - rect.y - rect.height, color });
}

/** Smooth shapes in middle tones, as a photograph has. */
export function drawPortrait(page: PDFPage): void {
  for (let y = 0; y < PORTRAIT_RECT.height; y++) {
    for (let x = 0; x < PORTRAIT_RECT.width; x += 2) {
      const tone = 0.45 + 0.3 * Math.sin(x / 9) * Math.cos(y / 11);
      const rect = { x: PORTRAIT_RECT.x + x, y: PORTRAIT_RECT.y + y, width: 2.5, height: 1.5 };
      fillRect(page, rect, rgb(tone + 0.15, tone, tone - 0.1));
    }
  }
}

export async function renderPdf(bytes: Uint8Array, dpi = SCAN_DPI, pageIndex = 0) {
  return withDocument(bytes, undefined, (document) =>
    renderPage(document, pageIndex, getRenderSize(SHEET_SIZE, dpi)),
  );
}

/** The sheet as a camera sees it: on cream paper, darker towards the right, with noise. */
export async function scanSheet(draw: DrawSheet = drawBody): Promise<RgbaImage> {
  const pdf = await PDFDocument.create();
  draw(pdf.addPage([SHEET_SIZE.width, SHEET_SIZE.height]));
  const image = await renderPdf(await pdf.save());
  const noise = createNoise(image.width * image.height);
  const paperTint = [0.96, 0.94, 0.86];
  for (let index = 0; index < noise.length; index++) {
    const light = 1 - (0.15 * (index % image.width)) / image.width;
    for (let channel = 0; channel < paperTint.length; channel++) {
      const value = image.data[index * 4 + channel] * paperTint[channel] * light;
      image.data[index * 4 + channel] = value + (noise[index] / 255 - 0.5) * NOISE_LEVELS;
    }
  }
  return image;
}

export async function createScanPdf(scans: RgbaImage[], rotation = 0): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  for (const [index, scan] of scans.entries()) {
    // Distinct streams, which the lossless step cannot merge.
    scan.data.fill(200 + (index % 50), 0, 4 * 64);
    const page = pdf.addPage([SHEET_SIZE.width, SHEET_SIZE.height]);
    const image = await pdf.embedJpg(await encodeJpeg(scan, { quality: SCAN_QUALITY }));
    page.drawImage(image, SHEET_SIZE);
    page.setRotation(degrees(rotation));
  }
  return pdf;
}

/** One channel of the pixels in `rect`. */
export function readChannel(image: RgbaImage, rect: Rect, channel: number): number[] {
  const scale = image.width / SHEET_SIZE.width;
  const toPx = (lengthPt: number) => Math.round(lengthPt * scale);
  const size: Size = { width: toPx(rect.width), height: toPx(rect.height) };
  return Array.from({ length: size.width * size.height }, (_, index) => {
    const y = toPx(rect.y) + Math.floor(index / size.width);
    return image.data[(y * image.width + toPx(rect.x) + (index % size.width)) * 4 + channel];
  });
}

/** The correlation of two images' green channels in `rect`: 1 for the same shapes, 0 for none. */
export function correlate(first: RgbaImage, second: RgbaImage, rect: Rect): number {
  const [a, b] = [first, second].map((image) => {
    const values = readChannel(image, rect, 1);
    const mean = values.reduce((sum, value) => sum + value) / values.length;
    return values.map((value) => value - mean);
  });
  const dot = (u: number[], v: number[]) => u.reduce((sum, value, i) => sum + value * v[i], 0);
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
}
