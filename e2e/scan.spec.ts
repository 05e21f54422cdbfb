import type { Page } from '@playwright/test';
import { t } from 'i18next';
import { PDFDocument } from 'pdf-lib';

import { GPS_MARKER_TEXT, readImageMetadata } from '@/__tests__/support/imageFixtures';
import { readPdf } from '@/__tests__/support/pdfTools/readPdf';

import { dragTouch, expect, test, type InputFile, type Phone } from './support';
import { getHandleCenter } from './support/getHandleCenter';
import { createPhotoFile, createTextPdfFile, lockPdfFile } from './support/inputFiles';
import { tapButton } from './support/tapButton';

const getTile = (page: Page, number: number) =>
  page.getByRole('button', { name: t('pageGrid.page', { number }), exact: true });

async function openScan(page: Page, phone: Phone, switches = {}) {
  await phone.openApp({ switches });
  await tapButton(page, new RegExp(t('tools.scan.title')));
}

async function importDocuments(page: Page, phone: Phone, files: InputFile[]) {
  await tapButton(page, new RegExp(`${t('scan.start.import')}|${t('scan.addPages')}`));
  await tapButton(page, new RegExp(t('source.document.subtitle')));
  await phone.answerPicker(files);
}

async function openWithPdf(page: Page, phone: Phone, pageCount: number) {
  await openScan(page, phone);
  await importDocuments(page, phone, [await createTextPdfFile('notes.pdf', { pageCount })]);
  await page.getByText(t('common.pageCount', { count: pageCount }), { exact: true }).waitFor();
}

async function savePdf(page: Page, phone: Phone) {
  await tapButton(page, t('scan.next'));
  await tapButton(page, t('scan.create', { format: 'PDF' }));
  await tapButton(page, t('result.save', { count: 1 }));
  return (await phone.waitForDownloads())[0].bytes;
}

const countDraftFiles = async (phone: Phone) =>
  (await phone.listPrivateFiles()).filter(({ path }) => path.includes('scanDrafts/')).length;

const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('the saved PDF follows each edit of the grid, and keeps its text', async ({ page, phone }) => {
  await openWithPdf(page, phone, 4);
  await dragTouch(page, await getHandleCenter(page, 1), await getHandleCenter(page, 2));
  await tapButton(page, t('pageGrid.delete', { number: 3 }));
  await tapButton(page, t('common.undo'));
  await getTile(page, 4).click();
  await tapButton(page, new RegExp(t('pageGrid.moveEarlier')));
  await tapButton(page, t('pageGrid.delete', { number: 4 }));
  await tapButton(page, t('pageGrid.rotate', { number: 1 }));

  const pdf = await readPdf(await savePdf(page, phone));
  expect(pdf.texts).toEqual(['Page 2', 'Page 1', 'Page 4']);
  expect(pdf.pages.map(({ rotation }) => rotation)).toEqual([90, 0, 0]);
});

test('a page held at the bottom edge scrolls the grid to the end', async ({ page, phone }) => {
  await openWithPdf(page, phone, 16);
  await getTile(page, 2).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(300, 740, { steps: 8 });
  await expect(getTile(page, 16)).toBeInViewport();
  await expect(getTile(page, 15)).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();

  expect((await readPdf(await savePdf(page, phone))).texts.at(-1)).toBe('Page 2');
});

test('a 600-page PDF holds only the thumbnails near the viewport', async ({ page, phone }) => {
  await openWithPdf(page, phone, 600);
  const grid = page.getByTestId('sortable-grid');
  for (const pageNumber of [200, 400, 600]) {
    await grid.evaluate((element, fraction) => {
      element.scrollTop = element.scrollHeight * fraction - element.clientHeight / 2;
    }, pageNumber / 600);
    await getTile(page, pageNumber).locator('img').waitFor();
  }

  expect(await grid.locator('img').count()).toBeLessThanOrEqual(12);
  const countThumbnailFiles = async () =>
    (await phone.listPrivateFiles()).filter(({ path }) => path.endsWith('.jpg')).length;
  await expect.poll(countThumbnailFiles).toBeLessThanOrEqual(12);
});

test('scanned pages save as JPGs within a limit, without location', async ({ page, phone }) => {
  await openScan(page, phone);
  await tapButton(page, t('scan.start.scan'));
  const photo = await createPhotoFile('page.jpg', { hasLocation: true });
  await phone.answerPicker([photo, photo]);
  await tapButton(page, t('pageGrid.rotate', { number: 2 }));
  await tapButton(page, t('scan.next'));
  await page.getByRole('radio', { name: 'JPG' }).click();
  await page.getByText(t('limit.optional'), { exact: true }).click();
  await page.getByRole('radio', { name: '50 KB' }).click();
  await tapButton(page, t('scan.create', { format: 'JPG' }));
  await tapButton(page, t('result.save', { count: 2 }));

  const files = await phone.waitForDownloads(2);
  const sizes = await Promise.all(files.map(({ bytes }) => readImageMetadata(bytes)));
  expect(sizes.map(({ width, height }) => width > height)).toEqual([true, false]);
  for (const { bytes } of files) {
    expect(bytes.length).toBeLessThanOrEqual(50 * 1024);
    expect(bytes.includes(GPS_MARKER_TEXT)).toBe(false);
  }
});

test('without the scanner, a camera photo goes through the crop', async ({ page, phone }) => {
  await openScan(page, phone, { isScannerUnavailable: true });
  await tapButton(page, t('scan.start.scan'));
  await phone.answerPicker([await createPhotoFile('page.jpg', { width: 1200, height: 900 })]);
  await tapButton(page, t('cropper.rotate'));
  await tapButton(page, t('cropper.useCrop'));

  const [pdfPage] = (await PDFDocument.load(await savePdf(page, phone))).getPages();
  expect(pdfPage.getWidth() / pdfPage.getHeight()).toBeCloseTo(900 / 1200);
});

test('a scan survives a restart without its password, until it is saved', async ({
  page,
  phone,
}) => {
  const enterPassword = async () => {
    await page.getByLabel(t('common.password'), { exact: true }).fill('ASHA2001');
    await tapButton(page, t('common.open'));
  };
  await openScan(page, phone);
  const lockedPdf = await lockPdfFile(await createTextPdfFile('locked.pdf'), 'ASHA2001');
  await importDocuments(page, phone, [await createPhotoFile('page.jpg'), lockedPdf]);
  await enterPassword();
  await tapButton(page, t('pageGrid.rotate', { number: 2 }));
  await expect.poll(() => readStorage(page)).toMatch(/rotation\W+90/);
  expect(await readStorage(page)).not.toContain('ASHA2001');

  await phone.restartApp();
  await tapButton(page, new RegExp(t('scan.draft.title')));
  await tapButton(page, t('scan.draft.continue'));
  await enterPassword();
  const pdf = await readPdf(await savePdf(page, phone));

  expect(pdf.texts).toEqual(['', 'Page 1']);
  expect(pdf.pages[1].rotation).toBe(90);
  await expect.poll(() => countDraftFiles(phone)).toBe(0);
  expect(await readStorage(page)).not.toContain('scanDraft');
});

test('a photo taken while Android closed the app joins the unfinished scan', async ({
  page,
  phone,
}) => {
  await openWithPdf(page, phone, 2);
  await expect.poll(() => readStorage(page)).toContain('scanDraft');
  await phone.restartAppWith('pendingPhotos', [await createPhotoFile('page.jpg')]);
  await getTile(page, 1).waitFor();
  await tapButton(page, t('scan.draft.continue'));
  await getTile(page, 3).waitFor();

  expect((await readPdf(await savePdf(page, phone))).texts).toEqual(['Page 1', 'Page 2', '']);
  await expect.poll(() => countDraftFiles(phone)).toBe(0);
});
