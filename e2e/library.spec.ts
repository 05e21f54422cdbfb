import type { Page } from '@playwright/test';

import { expect, pinchTouch, test, type Phone } from './support';
import { createPhotoFile, createTextPdfFile, lockPdfFile } from './support/inputFiles';
import { getTimeAgo, seedLibrary, type LibraryFile } from './support/seedLibrary';
import { tapButton } from './support/tapButton';

const getOverflowButtons = (page: Page) => page.getByRole('button', { name: /^Options for / });
const getOverflowButton = (page: Page, name: string) =>
  page.getByRole('button', { name: `Options for ${name}`, exact: true });

async function openLibrary(page: Page, phone: Phone, files: LibraryFile[]) {
  await phone.openApp();
  await seedLibrary(page, phone, files);
  await page.getByRole('tab', { name: 'Library' }).click();
}

async function applyAction(page: Page, fileName: string, action: string) {
  await getOverflowButton(page, fileName).click();
  await tapButton(page, action);
}

async function listStoredPaths(phone: Phone) {
  const paths = (await phone.listPrivateFiles()).map((file) => file.path);
  return paths.filter((path) => path.startsWith('files/'));
}

test('Undo brings a deleted file back with the same bytes', async ({ page, phone }) => {
  const photo = await createPhotoFile('photo.jpg');
  await openLibrary(page, phone, [photo]);
  await applyAction(page, 'photo.jpg', 'Delete');
  await expect(page.getByRole('status')).toContainText('The copy in Downloads stays.');
  await expect(getOverflowButtons(page)).toHaveCount(0);

  await tapButton(page, 'Undo');

  await applyAction(page, 'photo.jpg', 'WhatsApp');
  const { files } = await phone.receiveSent();
  expect(files[0].bytes.equals(photo.bytes)).toBe(true);
});

test('Restore onto a taken name adds a counter', async ({ page, phone }) => {
  const photo = await createPhotoFile('photo.jpg');
  const deleted = { ...photo, overrides: { deletedAt: getTimeAgo({ days: 4.5 }) } };
  await openLibrary(page, phone, [photo, deleted]);
  await tapButton(page, 'Recently deleted');
  await expect(page.getByText('3 days left')).toBeVisible();

  await tapButton(page, 'Restore');

  await tapButton(page, 'Back to Library');
  await expect(getOverflowButton(page, 'photo (2).jpg')).toBeVisible();
});

test('Delete now removes the file and its thumbnail from disk', async ({ page, phone }) => {
  await openLibrary(page, phone, [await createPhotoFile('photo.jpg')]);
  await applyAction(page, 'photo.jpg', 'Delete');
  await tapButton(page, 'Recently deleted');
  await tapButton(page, 'Delete now');
  await expect(page.getByText('Delete for good?')).toBeVisible();
  await tapButton(page, 'Delete now');
  await expect.poll(() => listStoredPaths(phone)).toEqual([]);
});

test('An expired file is purged after startup', async ({ page, phone }) => {
  const overrides = { deletedAt: getTimeAgo({ days: 7 }) };
  await openLibrary(page, phone, [{ ...(await createPhotoFile('photo.jpg')), overrides }]);
  await expect.poll(() => listStoredPaths(phone)).toEqual([]);
});

test('Search and the type filter narrow the list', async ({ page, phone }) => {
  const names = ['आधार कार्ड.pdf', 'Marksheet.pdf'];
  const pdfs = await Promise.all(names.map((name) => createTextPdfFile(name)));
  await openLibrary(page, phone, [...pdfs, await createPhotoFile('Aadhaar.jpg')]);
  await page.getByLabel('Search by name').fill('aadhaar');
  await expect(getOverflowButtons(page)).toHaveCount(2);
  await page.getByRole('radio', { name: 'PDF' }).click();
  await expect(getOverflowButtons(page)).toHaveAccessibleName('Options for आधार कार्ड.pdf');
});

test('A renamed file is saved to Downloads under its new name', async ({ page, phone }) => {
  await openLibrary(page, phone, [await createPhotoFile('photo.jpg')]);
  await applyAction(page, 'photo.jpg', 'Rename');
  await page.getByLabel('File name').fill('आशा/फ़ोटो');
  await tapButton(page, 'Done');
  await applyAction(page, 'आशाफ़ोटो.jpg', 'Save to Downloads');
  const [file] = await phone.waitForDownloads(1);
  expect(file.path).toBe('Form Naap/आशाफ़ोटो.jpg');
});

test('Several selected files are shared together', async ({ page, phone }) => {
  await openLibrary(page, phone, [
    await createPhotoFile('a.jpg'),
    await createTextPdfFile('b.pdf'),
  ]);
  await tapButton(page, 'Select files');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Share');
  const { files } = await phone.receiveSent();
  expect(files.map((file) => file.name).sort()).toEqual(['a.jpg', 'b.pdf']);
});

test('Use in a tool opens the file in that tool', async ({ page, phone }) => {
  await openLibrary(page, phone, [await createPhotoFile('photo.jpg')]);
  await applyAction(page, 'photo.jpg', 'Use in a tool');
  await page.getByRole('button', { name: 'Compress to KB' }).click();
  await expect(page.getByRole('button', { name: 'Run' })).toBeVisible();
});

test('The viewer pages through a locked PDF after its password', async ({ page, phone }) => {
  const pdf = await lockPdfFile(await createTextPdfFile('form.pdf', { pageCount: 3 }), 'abcd');
  await openLibrary(page, phone, [{ ...pdf, overrides: { isLocked: true, pageCount: 3 } }]);
  await page.getByRole('button', { name: /^form\.pdf/ }).click();
  await page.getByLabel('Password', { exact: true }).fill('abce');
  await tapButton(page, 'Open');
  await expect(page.getByRole('alert')).toContainText('That password is wrong');
  await page.getByLabel('Password', { exact: true }).fill('abcd');
  await tapButton(page, 'Open');
  await tapButton(page, 'Next page');
  await expect(page.getByRole('img', { name: 'Page 2 of 3' })).toBeVisible();
});

test('A pinch zooms the viewer', async ({ page, phone }) => {
  await openLibrary(page, phone, [await createPhotoFile('photo.jpg')]);
  await page.getByRole('button', { name: /^photo\.jpg/ }).click();
  const viewport = page.getByRole('img', { name: 'Page 1 of 1' });
  await viewport.hover();
  await pinchTouch(page, { x: 195, y: 400 }, 3);
  const getWidth = async () => (await viewport.locator('img').boundingBox())?.width;
  await expect.poll(getWidth).toBeGreaterThan(600);
});
