import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { readPdf } from '@/__tests__/support/pdfTools/readPdf';

import { dragTouch, expect, test, type OutputFile, type Phone } from './support';
import { getHandleCenter } from './support/getHandleCenter';
import { createPhotoFile, createTextPdfFile, lockPdfFile } from './support/inputFiles';
import { openPdfTool } from './support/openPdfTool';
import { tapButton } from './support/tapButton';

const LONG_JOB = { timeout: 90_000 };

function tapRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

async function runAndSave(page: Page, phone: Phone, fileCount = 1) {
  await tapButton(page, 'Run');
  await tapButton(page, /^Save( all \d+)?$/, LONG_JOB);
  await page.getByRole('button', { name: 'Done' }).waitFor(LONG_JOB);
  return phone.waitForDownloads(fileCount);
}

/** The first text of each page, which is "Page N" in a generated PDF. */
async function readPageLabels({ bytes }: OutputFile, password?: string) {
  const { pages } = await readPdf(bytes, password);
  return pages.map(({ texts }) => texts[0]?.text ?? 'image');
}

async function submitPassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Open');
}

/** Ends on the Over card: 6 pages of about 14 KB each, against 50 KB. */
async function compressUntilOver(page: Page, phone: Phone) {
  await tapButton(page, 'Compress to KB');
  await tapButton(page, /^Document/);
  await phone.answerPicker([await createTextPdfFile('dense.pdf', { pageCount: 6, isDense: true })]);
  await tapRadio(page, '50 KB');
  await tapButton(page, 'Run');
}

test.beforeEach(({ phone }) => phone.openApp());

test('Merge of two PDFs and a JPG has the sum of their pages', async ({ page, phone, t }) => {
  await openPdfTool({ page, phone, t }, 'merge', [
    await createTextPdfFile('a.pdf', { pageCount: 2 }),
    await createTextPdfFile('b.pdf', { pageCount: 3 }),
    await createPhotoFile('photo.jpg'),
  ]);
  const [saved] = await runAndSave(page, phone);
  expect(await readPageLabels(saved)).toEqual([
    ...['Page 1', 'Page 2'],
    ...['Page 1', 'Page 2', 'Page 3'],
    'image',
  ]);
});

test('Merge follows a drag, a menu move and a removal', async ({ page, phone, t }) => {
  await openPdfTool({ page, phone, t }, 'merge', [
    await createTextPdfFile('a.pdf', { pageCount: 1 }),
    await createTextPdfFile('b.pdf', { pageCount: 2 }),
    await createTextPdfFile('c.pdf', { pageCount: 3 }),
    await createPhotoFile('photo.jpg'),
  ]);
  await dragTouch(page, await getHandleCenter(page, 4), await getHandleCenter(page, 1));
  await tapButton(page, /^a\.pdf/);
  await tapButton(page, /Move down/);
  await tapButton(page, 'Remove c.pdf');
  const [saved] = await runAndSave(page, phone);
  expect(await readPageLabels(saved)).toEqual(['image', 'Page 1', 'Page 2', 'Page 1']);
});

test('Split writes one PDF for each typed range', async ({ page, phone, t }) => {
  const pdf = await createTextPdfFile('marks.pdf', { pageCount: 5 });
  await openPdfTool({ page, phone, t }, 'split', [pdf]);
  await page.getByLabel('Pages (1–5)').fill('१–२ 4-');
  const saved = await runAndSave(page, phone, 2);
  expect(await Promise.all(saved.map((file) => readPageLabels(file)))).toEqual([
    ['Page 1', 'Page 2'],
    ['Page 4', 'Page 5'],
  ]);
});

test('Split into every page shares and saves each file', async ({ page, phone, t }) => {
  const pdf = await createTextPdfFile('book.pdf', { pageCount: 20 });
  await openPdfTool({ page, phone, t }, 'split', [pdf]);
  await tapRadio(page, 'Every page');
  await tapButton(page, 'Run');
  await tapButton(page, 'Share all', LONG_JOB);
  const shared = await phone.receiveSent();
  await tapButton(page, 'Save all 20');
  await page.getByRole('button', { name: 'Done' }).waitFor(LONG_JOB);
  const expectedNames = Array.from({ length: 20 }, (_, index) => `book_p${index + 1}.pdf`);
  expect(shared.files.map(({ name }) => name)).toEqual(expectedNames);
  expect((await phone.readDownloads()).map(({ name }) => name).sort()).toEqual(
    expectedNames.sort(),
  );
});

test('Organize saves the moved, rotated and remaining pages', async ({ page, phone, t }) => {
  const pdf = await createTextPdfFile('marks.pdf', { pageCount: 3 });
  await openPdfTool({ page, phone, t }, 'organize', [pdf]);
  await tapButton(page, 'Delete page 2');
  await tapButton(page, 'Rotate page 1');
  await tapButton(page, 'Page 1');
  await tapButton(page, /Move later/);
  const [saved] = await runAndSave(page, phone);
  expect((await readPdf(saved.bytes)).pages).toMatchObject([
    { texts: [{ text: 'Page 3' }], rotation: 0 },
    { texts: [{ text: 'Page 1' }], rotation: 90 },
  ]);
});

test('Organize extracts the last of 600 pages with few tiles mounted', async ({
  page,
  phone,
  t,
}) => {
  const pdf = await createTextPdfFile('book.pdf', { pageCount: 600 });
  await openPdfTool({ page, phone, t }, 'organize', [pdf]);
  await tapRadio(page, 'Extract pages');
  await page.getByTestId('sortable-grid').evaluate((grid) => (grid.scrollTop = grid.scrollHeight));
  await page.getByRole('checkbox', { name: 'Page 600' }).click();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(20);
  const [saved] = await runAndSave(page, phone);
  expect(await readPageLabels(saved)).toEqual(['Page 600']);
});

test('Over, then Remove pages, ends with a PDF that fits', async ({ page, phone }) => {
  await compressUntilOver(page, phone);
  await tapButton(page, /Remove some pages/, LONG_JOB);
  await tapButton(page, 'Delete page 2');
  await tapButton(page, 'Run');
  // Five pages are still over. The card then returns to the same edits.
  await page.getByRole('button', { name: 'Delete page 2' }).waitFor({ state: 'detached' });
  await tapButton(page, /Remove some pages/, LONG_JOB);
  await tapButton(page, 'Delete page 2');
  await tapButton(page, 'Delete page 2');
  const [saved] = await runAndSave(page, phone);
  await expect(page.getByText('Limit 50 KB').last()).toBeVisible();
  expect(await readPageLabels(saved)).toEqual(['Page 1', 'Page 5', 'Page 6']);
  expect(saved.bytes.length).toBeLessThanOrEqual(50 * 1024);
});

test('Over, then Split, ends with PDFs that each fit', async ({ page, phone }) => {
  await compressUntilOver(page, phone);
  await tapButton(page, /Split into smaller files/, LONG_JOB);
  await page.getByRole('radio', { name: 'By size' }).waitFor();
  const saved = await runAndSave(page, phone, 2);
  expect(saved.map(({ name }) => name)).toEqual(['dense_p1-3.pdf', 'dense_p4-6.pdf']);
  expect(Math.max(...saved.map(({ bytes }) => bytes.length))).toBeLessThanOrEqual(50 * 1024);
});

test('Images to PDF adds a later photo and fits a limit', async ({ page, phone, t }) => {
  const photo = await createPhotoFile('photo.jpg');
  await openPdfTool({ page, phone, t }, 'imagesToPdf', [photo]);
  await tapButton(page, 'Add photos');
  await tapButton(page, /^Gallery/);
  await phone.answerPicker([photo]);
  await tapButton(page, /Size limit/);
  await page.getByRole('switch', { name: /Fit a size limit/ }).click();
  await tapRadio(page, '100 KB');
  await tapButton(page, 'Done');
  const [saved] = await runAndSave(page, phone);
  expect((await readPdf(saved.bytes)).pages).toMatchObject([
    { size: [842, 595] },
    { size: [842, 595] },
  ]);
  expect(saved.bytes.length).toBeLessThanOrEqual(100 * 1024);
});

test('PDF to JPG writes only the selected pages', async ({ page, phone, t }) => {
  const pdf = await createTextPdfFile('marks.pdf', { pageCount: 3 });
  await openPdfTool({ page, phone, t }, 'pdfToJpg', [pdf]);
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  const saved = await runAndSave(page, phone, 2);
  expect(saved.map(({ name }) => name)).toEqual(['marks_p1.jpg', 'marks_p3.jpg']);
  expect(await sharp(saved[0].bytes).metadata()).toMatchObject({ format: 'jpeg', height: 2339 });
});

test('Unlock rejects "abce" and saves an open copy with "abcd"', async ({ page, phone, t }) => {
  const pdf = await lockPdfFile(await createTextPdfFile('card.pdf'), 'abcd');
  await openPdfTool({ page, phone, t }, 'unlock', [pdf]);
  await submitPassword(page, 'abce');
  await expect(page.getByText(t('errors.invalidPassword.message'))).toBeVisible();
  expect(await phone.readDownloads()).toEqual([]);
  await submitPassword(page, 'abcd');
  const [saved] = await runAndSave(page, phone);
  expect((await PDFDocument.load(saved.bytes)).isEncrypted).toBe(false);
  expect(await readPageLabels(saved)).toEqual(['Page 1']);
});

test('an unsaved Merge result goes into Lock and needs its password', async ({
  page,
  phone,
  t,
}) => {
  const pdf = await createTextPdfFile('a.pdf');
  await openPdfTool({ page, phone, t }, 'merge', [pdf, pdf]);
  await tapButton(page, 'Run');
  await tapButton(page, /Use in a tool/);
  await tapButton(page, 'Lock');
  await page.getByLabel('New password').fill('abcd');
  await page.getByLabel('Type it again').fill('abcd');
  const [saved] = await runAndSave(page, phone);
  await expect(readPdf(saved.bytes)).rejects.toThrow('No password given');
  expect(await readPageLabels(saved, 'abcd')).toEqual(['Page 1', 'Page 1']);
});
