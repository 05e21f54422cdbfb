import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import sharp from 'sharp';

import { readPixel } from '@/__tests__/support/imageFixtures';
import { createOrientedJpeg, measureDifference } from '@/__tests__/support/photoFixtures';

import { dragTouch, expect, pinchTouch, test, type Phone } from './support';
import { createPhotoFile } from './support/inputFiles';
import {
  choosePreset,
  drawStrokes,
  fillCustomSize,
  openPhotoPicker,
  openPhotoTool,
} from './support/photoSteps';
import { tapButton } from './support/tapButton';

/** Returns the newest of `fileCount` downloads. */
async function saveResult(page: Page, phone: Phone, t: TFunction, fileCount = 1) {
  const earlierFiles = await phone.readDownloads();
  await tapButton(page, t('result.save', { count: 1 }), { timeout: 60_000 });
  const files = await phone.waitForDownloads(fileCount);
  return files.find((file) => earlierFiles.every(({ name }) => name !== file.name))!.bytes;
}

async function getFrameCenter(page: Page) {
  const { x, y, width, height } = (await page.getByTestId('crop-frame').boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function isRedAt(bytes: Uint8Array, x: number, y: number): Promise<boolean> {
  const [red, green] = await readPixel(bytes, x, y);
  return red > 220 && green < 40;
}

test.beforeEach(async ({ page, phone, t }) => {
  await phone.openApp();
  await openPhotoTool(page, t);
});

test('Passport turns a camera photo into 413 × 531 px within 50 KB', async ({ page, phone, t }) => {
  const options = { width: 4000, height: 3000, orientation: 6, hasLocation: true };
  await openPhotoPicker(page, t, 'camera');
  await phone.answerPicker([await createPhotoFile('camera.jpg', options)]);
  await tapButton(page, t('cropper.useCrop'));
  const bytes = await saveResult(page, phone, t);

  const metadata = await sharp(bytes).metadata();
  expect(metadata).toMatchObject({ width: 413, height: 531, density: 300, isProgressive: false });
  expect(metadata.exif).toBeUndefined();
  expect(bytes.length).toBeLessThanOrEqual(50_000);
});

test('Custom refuses a minimum of 60 KB with a maximum of 40 KB', async ({ page, t }) => {
  await choosePreset(page, t('photo.presets.custom'));
  await fillCustomSize(page, t, 'px', {
    width: '200',
    height: '230',
    minimum: '60',
    maximum: '40',
  });
  await tapButton(page, t('photo.custom.save'));

  await expect(page.getByRole('alert')).toHaveText(t('limit.errors.notBelowMaximum'));
});

test('a 140 × 60 signature is white and within 10 to 20 KB', async ({ page, phone, t }) => {
  await choosePreset(page, t('photo.presets.custom'));
  await fillCustomSize(page, t, 'px', { width: '140', height: '60', minimum: '10', maximum: '20' });
  await choosePreset(page, t('photo.subjects.signature'));
  await tapButton(page, t('photo.custom.use'));
  await openPhotoPicker(page, t, 'gallery');
  await phone.answerPickerWithSamples('signature.jpg');
  await tapButton(page, t('cropper.useCrop'));
  const bytes = await saveResult(page, phone, t);

  expect(await sharp(bytes).metadata()).toMatchObject({ width: 140, height: 60 });
  expect(bytes.length).toBeGreaterThanOrEqual(10 * 1024);
  expect(bytes.length).toBeLessThanOrEqual(20_000);
  expect(await readPixel(bytes, 138, 58)).toEqual([255, 255, 255]);
});

test('a drawn signature is saved at the preset size', async ({ page, phone, t }) => {
  await choosePreset(page, t('photo.presets.signature'));
  await tapButton(page, t('photo.draw'));
  await drawStrokes(page, t);
  await tapButton(page, t('common.done'));
  const bytes = await saveResult(page, phone, t);

  expect(await sharp(bytes).metadata()).toMatchObject({ width: 400, height: 200 });
  const [red] = (await sharp(bytes).stats()).channels;
  expect(red.min).toBeLessThan(30);
  expect(red.mean).toBeGreaterThan(235);
});

test('a pinch and a drag past the corner stop at the corner', async ({ page, phone, t }) => {
  await openPhotoPicker(page, t, 'gallery');
  await phone.answerPicker([await createPhotoFile('photo.jpg')]);
  const center = await getFrameCenter(page);
  await pinchTouch(page, center, 3);
  const start = { x: center.x - 120, y: center.y - 120 };
  for (let dragIndex = 0; dragIndex < 5; dragIndex++) {
    await dragTouch(page, start, { x: center.x + 120, y: center.y + 120 });
  }
  await tapButton(page, t('cropper.useCrop'));
  const bytes = await saveResult(page, phone, t);

  // Without a zoom the red block ends at 177 × 133. The pinch loses its start to the touch slop.
  expect([await isRedAt(bytes, 0, 0), await isRedAt(bytes, 250, 190)]).toEqual([true, true]);
});

test('a free crop follows a dragged corner', async ({ page, phone, t }) => {
  await choosePreset(page, t('photo.presets.signature'));
  await openPhotoPicker(page, t, 'gallery');
  await phone.answerPickerWithSamples('signature.jpg');
  await page.getByText(t('cropper.lockedHint')).waitFor({ timeout: 60_000 });
  await page.getByRole('checkbox', { name: t('photo.freeShape') }).click();
  const frame = page.getByTestId('crop-frame');
  const { x, y, width } = (await frame.boundingBox())!;
  await dragTouch(page, { x, y }, { x: x + 120, y });

  await expect.poll(async () => (await frame.boundingBox())!.width).toBeLessThan(width - 100);
});

test('Rotate turns the result clockwise', async ({ page, phone, t }) => {
  await openPhotoPicker(page, t, 'gallery');
  await phone.answerPicker([await createPhotoFile('photo.jpg')]);
  await tapButton(page, t('cropper.rotate'));
  await tapButton(page, t('cropper.useCrop'));
  const bytes = await saveResult(page, phone, t);

  expect([await isRedAt(bytes, 10, 10), await isRedAt(bytes, 400, 10)]).toEqual([false, true]);
});

test('all eight EXIF orientations give the same picture', async ({ page, phone, t }) => {
  test.slow();
  const results: Uint8Array[] = [];
  for (let orientation = 1; orientation <= 8; orientation++) {
    await openPhotoPicker(page, t, 'gallery');
    await phone.answerPicker([{ name: 'photo.jpg', bytes: await createOrientedJpeg(orientation) }]);
    await tapButton(page, t('cropper.useCrop'));
    results.push(await saveResult(page, phone, t, orientation));
    await tapButton(page, t('common.done'));
    await openPhotoTool(page, t);
  }

  for (const bytes of results) expect(await measureDifference(results[0], bytes)).toBeLessThan(4);
});
