import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { GPS_MARKER_TEXT } from '@/__tests__/support/imageFixtures';

import { expect, test, type InputFile, type Phone } from './support';
import { createPhotoFile, createTextPdfFile, lockPdfFile } from './support/inputFiles';
import { tapButton } from './support/tapButton';

async function openCompress(page: Page, phone: Phone, file: InputFile) {
  await tapButton(page, 'Compress to KB');
  await tapButton(page, /^Document/);
  await phone.answerPicker([file]);
}

async function runWithLimit(page: Page, limit: string) {
  await page.getByRole('radio', { name: limit, exact: true }).click();
  await tapButton(page, 'Run');
}

test.describe('in English', () => {
  test.beforeEach(({ phone }) => phone.openApp());

  test('a 180 KB JPG fits a 50 KB target', async ({ page, phone }) => {
    const photo = await createPhotoFile('photo.jpg', { width: 975, height: 705 });
    expect(photo.bytes.length).toBeGreaterThan(180 * 1024);
    await openCompress(page, phone, photo);
    await runWithLimit(page, '50 KB');
    await expect(page.getByText('Fits', { exact: true })).toBeVisible();
    await tapButton(page, 'Save');
    const [saved] = await phone.waitForDownloads();
    expect(saved.path).toMatch(/^Form Naap\/photo_\d+KB\.jpg$/);
    expect(saved.bytes.length).toBeLessThanOrEqual(51_200);
  });

  test('a dense 5 MB text PDF is over a 20 KB target by the KB shown', async ({ page, phone }) => {
    const pdf = await createTextPdfFile('dense.pdf', { pageCount: 400, isDense: true });
    expect(pdf.bytes.length).toBeGreaterThan(5 * 1024 * 1024);
    await openCompress(page, phone, pdf);
    await runWithLimit(page, '20 KB');
    await tapButton(page, 'Save anyway', { timeout: 90_000 });
    const [saved] = await phone.waitForDownloads();
    const excessKB = Math.ceil((saved.bytes.length - 20 * 1024) / 1024);
    await expect(page.getByText(`Over by ${excessKB} KB`)).toBeVisible();
  });

  test('a scanned PDF lands between a typed minimum and maximum', async ({ page, phone }) => {
    await openCompress(page, phone, await phone.createSample('marksheet.pdf'));
    await page.getByLabel('Or type a limit').fill('३०० kb');
    await page.getByRole('switch', { name: /minimum/ }).click();
    await page.getByLabel('At least (KB)').fill('280');
    await tapButton(page, 'Run');
    await tapButton(page, 'Save', { timeout: 90_000 });
    const [saved] = await phone.waitForDownloads();
    expect(saved.bytes.length).toBeGreaterThanOrEqual(280 * 1024);
    expect(saved.bytes.length).toBeLessThanOrEqual(300 * 1000);
  });

  test('a rotated camera photo is saved upright without its location', async ({ page, phone }) => {
    const options = { width: 1200, height: 800, orientation: 6, hasLocation: true };
    await openCompress(page, phone, await createPhotoFile('photo.jpg', options));
    await page.getByRole('radio', { name: 'Level' }).click();
    await tapButton(page, 'Run');
    await tapButton(page, 'Save');
    const [saved] = await phone.waitForDownloads();
    expect(await sharp(saved.bytes).metadata()).toMatchObject({ width: 800, height: 1200 });
    expect(saved.bytes.includes(GPS_MARKER_TEXT)).toBe(false);
  });

  test('a protected PDF is saved without a password, and the result says so', async ({
    page,
    phone,
  }) => {
    await openCompress(page, phone, await lockPdfFile(await createTextPdfFile('card.pdf'), 'abcd'));
    await page.getByLabel('Password', { exact: true }).fill('abcd');
    await tapButton(page, 'Open');
    await tapButton(page, 'Run');
    await expect(page.getByText('This copy has no password.')).toBeVisible();
    await tapButton(page, 'Save');
    const [saved] = await phone.waitForDownloads();
    expect((await PDFDocument.load(saved.bytes)).isEncrypted).toBe(false);
  });

  test('a second file with the same Hindi name is saved with " (2)"', async ({ page, phone }) => {
    const photo = await createPhotoFile('photo.jpg');
    for (let saveCount = 0; saveCount < 2; saveCount++) {
      await openCompress(page, phone, photo);
      await tapButton(page, 'Run');
      await tapButton(page, /Tap to rename/);
      await page.getByLabel('File name').fill('अंक/पत्र?');
      await tapButton(page, 'Done');
      await tapButton(page, 'Save');
      await tapButton(page, 'Done');
    }
    const names = (await phone.readDownloads()).map((file) => file.name);
    expect(names.sort()).toEqual(['अंकपत्र (2).jpg', 'अंकपत्र.jpg']);
  });

  test('Save succeeds after storage is freed', async ({ page, phone }) => {
    await openCompress(page, phone, await createPhotoFile('photo.jpg'));
    await tapButton(page, 'Run');
    await expect(page.getByText('Before', { exact: true })).toBeVisible();
    await phone.setSwitches({ isStorageFull: true });
    await tapButton(page, 'Save');
    await expect(page.getByText('Your phone’s storage is full')).toBeVisible();
    await phone.setSwitches({ isStorageFull: false });
    await tapButton(page, 'OK');
    await tapButton(page, 'Save');
    expect(await phone.waitForDownloads()).toHaveLength(1);
  });

  test('WhatsApp receives the result under its name', async ({ page, phone }) => {
    await openCompress(page, phone, await createPhotoFile('photo.jpg'));
    await runWithLimit(page, '20 KB');
    await tapButton(page, 'WhatsApp');
    const { files } = await phone.receiveSent();
    expect(files[0].name).toMatch(/^photo_\d+KB\.jpg$/);
    expect(files[0].bytes.length).toBeLessThanOrEqual(20_000);
  });

  test('a truncated file gets a message that names the cause', async ({ page, phone }) => {
    const { name, bytes } = await createPhotoFile('photo.jpg');
    await openCompress(page, phone, { name, bytes: bytes.slice(0, bytes.length / 2) });
    await expect(page.getByText('This file is damaged')).toBeVisible();
  });

  test('closing the tool leaves no temporary file', async ({ page, phone }) => {
    await openCompress(page, phone, await createPhotoFile('photo.jpg'));
    await tapButton(page, 'Run');
    await tapButton(page, 'Save');
    await tapButton(page, 'Done');
    const listCachePaths = async () =>
      (await phone.listPrivateFiles())
        .map(({ path }) => path)
        .filter((path) => path.startsWith('cache/'));
    await expect.poll(listCachePaths).toEqual([]);
  });

  test('a photo taken while Android destroyed the app reopens the tool', async ({
    page,
    phone,
  }) => {
    await tapButton(page, 'Compress to KB');
    await tapButton(page, /^Camera/);
    await phone.restartAppWith('pendingPhotos', [await createPhotoFile('photo.jpg')]);
    await expect(page.getByText('1200 × 900')).toBeVisible();
  });
});

test.describe('in Hindi', () => {
  test.use({ language: 'hi' });

  test('Home has no English label', async ({ page, phone }) => {
    await phone.openApp({ switches: { ads: 'none' } });
    await expect(page.getByText('KB कम करें')).toBeVisible();
    const labels = await page.locator('#root').ariaSnapshot();
    const quotedText = [...labels.matchAll(/"([^"]*)"|text: (.*)/g)]
      .map((match) => match[1] ?? match[2])
      .join(' ');
    expect(quotedText.replace(/\b(KB|PDF|QR)\b/g, '')).not.toMatch(/[A-Za-z]/);
  });
});
