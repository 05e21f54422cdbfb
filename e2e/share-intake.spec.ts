import type { Page } from '@playwright/test';

import { expect, test, type Phone } from './support';
import { createPhotoFile, createTextPdfFile } from './support/inputFiles';
import { tapButton } from './support/tapButton';

const NOTES_FILE = { name: 'notes.pdf', bytes: Buffer.from('plain text with a PDF name') };
const SMALL_PHOTO = { width: 400, height: 300 };

function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name });
}

async function listTemporaryCopies(phone: Phone) {
  return (await phone.listPrivateFiles()).filter(({ path }) => path.startsWith('cache/picked/'));
}

test('a share that starts a new installation opens after the first run', async ({
  page,
  phone,
  t,
}) => {
  await phone.openApp({ isFirstRun: true });
  const pdf = await createTextPdfFile('अंकपत्र.pdf');
  await phone.restartAppWith('share', [pdf]);
  await tapButton(page, t('settings.firstRun.start'));
  await getSheetButton(page, t('tools.compress.title')).click();
  await tapButton(page, t('common.run'));
  await tapButton(page, t('result.save', { count: 1 }));
  const [saved] = await phone.waitForDownloads(1);
  expect(saved.name).toContain('अंकपत्र');
  expect(saved.bytes.equals(pdf.bytes)).toBe(true);
});

test('a mixed share names the unsupported file and opens the others', async ({
  page,
  phone,
  t,
}) => {
  await phone.openApp();
  await phone.shareWithApp([
    await createPhotoFile('a.jpg', SMALL_PHOTO),
    NOTES_FILE,
    await createTextPdfFile('b.pdf'),
  ]);
  await expect(page.getByText(`notes.pdf: ${t('errors.unsupportedType.title')}`)).toBeVisible();
  await getSheetButton(page, t('tools.compress.title')).click();
  await expect(page.getByText('a.jpg')).toBeVisible();
  await expect(page.getByText('b.pdf')).toBeVisible();
});

test('a dismissed share leaves no temporary copy', async ({ page, phone, t }) => {
  await phone.openApp();
  await phone.shareWithApp([await createTextPdfFile('form.pdf')]);
  await expect(getSheetButton(page, t('tools.compress.title'))).toBeVisible();
  expect(await listTemporaryCopies(phone)).toHaveLength(1);
  await phone.pressBack();
  await expect.poll(() => listTemporaryCopies(phone)).toEqual([]);
});

test('an unsaved result and its open sheet return after Done in the shared file’s tool', async ({
  page,
  phone,
  t,
}) => {
  const saveButton = page.getByRole('button', {
    name: t('result.save', { count: 1 }),
    exact: true,
  });
  async function compressShare(name: string) {
    await phone.shareWithApp([await createPhotoFile(name, SMALL_PHOTO)]);
    await getSheetButton(page, t('tools.compress.title')).click();
    await tapButton(page, t('common.run'));
  }
  await phone.openApp();
  await compressShare('first.jpg');
  await page.getByRole('button', { name: t('result.tapToRename') }).click();
  await page.getByLabel(t('common.fileName')).fill('typed name');

  await compressShare('second.jpg');
  await saveButton.click();
  await tapButton(page, t('common.done'));

  await expect(page.getByLabel(t('common.fileName'))).toHaveValue('typed name');
  await page.getByLabel(t('common.fileName')).press('Enter');
  await saveButton.click();
  const names = (await phone.waitForDownloads(2)).map(({ name }) => name);
  expect(names).toEqual([expect.stringContaining('second'), 'typed name.jpg']);
});
