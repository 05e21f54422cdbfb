import { readFile, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';
import { degrees, PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { readPdf } from '@/__tests__/support/pdfTools/readPdf';
import { createNodeEngine } from '@/scripts/engine/nodeEngine';

import { dragTouch, expect, pinchTouch, test, type InputFile, type Phone } from './support';
import { openPdfTool } from './support/openPdfTool';
import { drawStrokes } from './support/photoSteps';
import { tapButton } from './support/tapButton';

const ROTATIONS = [0, 90, 180, 270];
const RENDER_OPTIONS = { dpi: 150, maxSidePx: 2000, quality: 95 };
/** Compared with the blue channel, which is above this in the indigo outline and callout. */
const INK_THRESHOLD = 200;
/** A fraction of the page's side: about 2 dp in the smallest preview. */
const POSITION_TOLERANCE = 0.012;

type Ink = Awaited<ReturnType<typeof measureInk>>;

// A page number is about 4 dp high in the preview.
test.use({ deviceScaleFactor: 3 });
test.beforeEach(({ phone }) => phone.openApp());

/** One blank page for each rotation, with a CropBox that is off the MediaBox's origin and centre. */
async function createRotatedPdfFile(): Promise<InputFile> {
  const pdf = await PDFDocument.create();
  for (const rotation of ROTATIONS) {
    const page = pdf.addPage([800, 1000]);
    page.setCropBox(170, 60, 500, 700);
    page.setRotation(degrees(rotation));
  }
  return { name: 'rotated.pdf', bytes: await pdf.save() };
}

/** The ink's bounds as fractions of the image. `upperCenterX` detects a mirrored or rotated stamp. */
async function measureInk(image: Buffer) {
  const { data, info } = await sharp(image)
    .extractChannel('blue')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const points = [...data.keys()]
    .filter((index) => data[index] < INK_THRESHOLD)
    .map((index) => ({
      x: (index % info.width) / info.width,
      y: Math.floor(index / info.width) / info.height,
    }));
  if (points.length === 0) return undefined;
  const xValues = points.map(({ x }) => x).sort((first, second) => first - second);
  const upperHalf = points.slice(0, points.length / 2);
  return {
    left: xValues[0],
    right: xValues[xValues.length - 1],
    top: points[0].y,
    bottom: points[points.length - 1].y,
    upperCenterX: upperHalf.reduce((sum, { x }) => sum + x, 0) / upperHalf.length,
  };
}

/** Pages through the preview, which must be on page 1. */
async function measurePreviewPages(page: Page): Promise<Ink[]> {
  const preview = page.getByTestId('page-preview');
  const inks: Ink[] = [];
  for (const pageIndex of ROTATIONS.keys()) {
    if (pageIndex > 0) await tapButton(page, 'Next page');
    await preview.locator('img').waitFor();
    inks.push(await measureInk(await preview.screenshot()));
  }
  return inks;
}

async function measureSavedPages(bytes: Buffer): Promise<Ink[]> {
  const getOutputUrl = (name: string) => pathToFileURL(test.info().outputPath(name));
  const pdfUrl = getOutputUrl('saved.pdf');
  await writeFile(pdfUrl, bytes);
  const pages = ROTATIONS.map((_, pageIndex) => ({
    pageIndex,
    outputUri: getOutputUrl(`page-${pageIndex}.jpg`).href,
  }));
  await createNodeEngine().run('renderPages', {
    input: { uri: pdfUrl.href },
    pages,
    ...RENDER_OPTIONS,
  });
  return Promise.all(
    pages.map(async ({ outputUri }) => measureInk(await readFile(new URL(outputUri)))),
  );
}

function expectSameInk(saved: Ink[], previewed: Ink[]) {
  for (const pageIndex of ROTATIONS.keys()) {
    for (const key of ['left', 'right', 'top', 'bottom', 'upperCenterX'] as const) {
      const difference = (saved[pageIndex]?.[key] ?? NaN) - (previewed[pageIndex]?.[key] ?? NaN);
      expect(Math.abs(difference), `${key} of pageIndex ${pageIndex}`).toBeLessThan(
        POSITION_TOLERANCE,
      );
    }
  }
}

async function runAndSave(page: Page, phone: Phone): Promise<Buffer> {
  await tapButton(page, 'Run');
  await tapButton(page, 'Save');
  const [file] = await phone.waitForDownloads();
  return file.bytes;
}

async function measureBox(page: Page, testId: string) {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`testId ${testId} is not visible`);
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

test.describe('Sign', () => {
  test.beforeEach(async ({ page, phone, t }) => {
    await openPdfTool({ page, phone, t }, 'sign', [await createRotatedPdfFile()]);
    await drawStrokes(page, t);
    await tapButton(page, 'Done');
    await page.getByTestId('stamp').locator('img').waitFor();
  });

  test('signs only the chosen page, where it was tapped', async ({ page, phone }) => {
    await tapButton(page, 'Next page');
    const { x, y, width, height } = await measureBox(page, 'page-preview');
    await page.touchscreen.tap(x + 0.3 * width, y + 0.2 * height);
    await tapButton(page, 'Place here');

    const inks = await measureSavedPages(await runAndSave(page, phone));
    expect(inks.map(Boolean)).toEqual([false, true, false, false]);
    const { left, right, top, bottom } = inks[1]!;
    expect(Math.abs((left + right) / 2 - 0.3)).toBeLessThan(POSITION_TOLERANCE);
    expect(Math.abs((top + bottom) / 2 - 0.2)).toBeLessThan(POSITION_TOLERANCE);
  });

  test('a drag, a pinch and the handle land as previewed on every page', async ({
    page,
    phone,
  }) => {
    const initial = await measureBox(page, 'stamp');
    const target = { x: initial.center.x - 130, y: initial.center.y - 220 };
    await dragTouch(page, initial.center, target);
    const dragged = await measureBox(page, 'stamp');
    expect(Math.hypot(dragged.center.x - target.x, dragged.center.y - target.y)).toBeLessThan(25);

    // The recognizer ignores the first 45 px of a pinch.
    await pinchTouch(page, dragged.center, 2.5);
    const pinched = await measureBox(page, 'stamp');
    expect(pinched.width).toBeGreaterThan(1.4 * dragged.width);

    const handle = { x: pinched.x + pinched.width, y: pinched.y + pinched.height };
    await dragTouch(page, handle, { x: handle.x + 40, y: handle.y + 15 });
    const resized = await measureBox(page, 'stamp');
    expect(resized.width).toBeGreaterThan(pinched.width + 30);
    expect(resized.x).toBeCloseTo(pinched.x, 0);

    await tapButton(page, 'Place here');
    await page.getByRole('switch', { name: /Sign every page/ }).click();
    const previewed = await measurePreviewPages(page);
    expectSameInk(await measureSavedPages(await runAndSave(page, phone)), previewed);
  });
});

test('a Hindi watermark lands as previewed on every page', async ({ page, phone, t }) => {
  await openPdfTool({ page, phone, t }, 'watermark', [await createRotatedPdfFile()]);
  await page.getByLabel('Watermark text').fill('');
  await page.getByTestId('stamp').waitFor({ state: 'detached' });
  await page.getByLabel('Watermark text').fill('केवल छात्रवृत्ति के लिए');
  await page.getByTestId('stamp').locator('img').waitFor();
  await tapButton(page, 'Size: more');
  await tapButton(page, 'Angle: less');
  const slider = await measureBox(page, 'slider-Opacity');
  await dragTouch(page, slider.center, { ...slider.center, x: slider.x + slider.width });
  await expect(page.getByText('100%')).toBeVisible();

  const previewed = await measurePreviewPages(page);
  expectSameInk(await measureSavedPages(await runAndSave(page, phone)), previewed);
});

test('page numbers from a Devanagari first number land as previewed', async ({
  page,
  phone,
  t,
}) => {
  await openPdfTool({ page, phone, t }, 'pageNumbers', [await createRotatedPdfFile()]);
  await page.getByLabel('First number').fill('१२');
  await page.getByRole('radio', { name: 'Top right' }).click();
  await page.getByRole('radio', { name: 'Page 12 of 15' }).click();

  const previewed = await measurePreviewPages(page);
  const bytes = await runAndSave(page, phone);
  expectSameInk(await measureSavedPages(bytes), previewed);
  expect((await readPdf(bytes)).texts).toEqual(
    [12, 13, 14, 15].map((number) => `Page ${number} of 15`),
  );
});
