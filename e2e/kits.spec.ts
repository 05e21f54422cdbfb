import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { assertMeetsRule } from '@/__tests__/support/assertMeetsRule';
import { JPEG_MIME, PDF_MIME } from '@/domain/files';
import type { SlotRule } from '@/domain/kit';

import { expect, test, type InputFile, type Phone } from './support';
import { createTextPdfFile } from './support/inputFiles';
import { tapButton } from './support/tapButton';

const JOB_TIMEOUT = { timeout: 90_000 };

const createJpegRule = (width: number, height: number, minKB: number, maxKB: number): SlotRule => ({
  mime: JPEG_MIME,
  subject: 'other',
  size: { kind: 'exact', width, height },
  limit: { minKB, maxKB },
  dpi: 200,
  fileName: 'unused',
});

/** Written out here, so that a wrong number in the template fails the spec. */
const IBPS_RULES: Record<string, SlotRule> = {
  'certificate.pdf': { mime: PDF_MIME, limit: { maxKB: 500 }, fileName: 'unused' },
  'declaration.jpg': createJpegRule(800, 400, 50, 100),
  'photo.jpg': createJpegRule(200, 230, 20, 50),
  'signature.jpg': createJpegRule(140, 60, 10, 20),
  'thumb.jpg': createJpegRule(240, 240, 20, 50),
};

async function startKit(page: Page, templateName: RegExp) {
  await page.getByRole('tab', { name: 'Kits' }).click();
  await tapButton(page, 'New kit');
  await tapButton(page, templateName);
}

async function finishPhoto(page: Page) {
  await tapButton(page, 'Use this crop');
  await tapButton(page, 'Add to kit', JOB_TIMEOUT);
}

async function takePhoto(page: Page, phone: Phone, picture: InputFile) {
  await tapButton(page, /^Camera/);
  await phone.answerPicker([picture]);
  await finishPhoto(page);
}

test('the IBPS kit is filled without typing, and each exported file meets its rule', async ({
  page,
  phone,
}) => {
  test.slow();
  await phone.openApp();
  const ink = await phone.createSample('signature.jpg');
  await startKit(page, /^IBPS/);

  await tapButton(page, 'Add Photo');
  await takePhoto(page, phone, await phone.createSample('portrait.jpg'));
  await tapButton(page, 'Add Signature');
  await tapButton(page, 'Take or choose a photo');
  await takePhoto(page, phone, ink);
  await tapButton(page, 'Add Left thumb');
  await takePhoto(page, phone, ink);
  await tapButton(page, 'Add Handwritten declaration');
  await takePhoto(page, phone, ink);
  await tapButton(page, 'Add Certificate');
  await tapButton(page, /^Scanner/);
  await phone.answerPickerWithSamples('marksheet.jpg', 'portrait.jpg');
  await tapButton(page, 'Next');
  await tapButton(page, 'Add to kit', JOB_TIMEOUT);

  await expect(page.getByText('Ready to upload').last()).toBeVisible();
  await phone.captureScreen('complete');
  await tapButton(page, 'Save 5 files');
  const downloads = await phone.waitForDownloads(5);
  expect(downloads.map(({ name }) => name).sort()).toEqual(Object.keys(IBPS_RULES));
  await tapButton(page, 'Share');
  await tapButton(page, /^One ZIP file/);
  const zipEntries = unzipSync((await phone.receiveSent()).files[0].bytes);
  for (const { name, path, bytes } of downloads) {
    expect(path).toMatch(/Form Naap\/IBPS bank exam \d{4}-\d\d-\d\d \d\d\.\d\d\/\w+\.\w+$/);
    await assertMeetsRule(bytes, IBPS_RULES[name]);
    expect(bytes.equals(zipEntries[name])).toBe(true);
  }
});

test('a photo taken while Android restarts the app still reaches its slot', async ({
  page,
  phone,
}) => {
  await phone.openApp();
  const portrait = await phone.createSample('portrait.jpg');
  await startKit(page, /^IBPS/);
  await tapButton(page, 'Add Photo');
  await tapButton(page, /^Camera/);
  await phone.restartAppWith('pendingPhotos', [portrait]);
  await finishPhoto(page);
  await tapButton(page, 'Save 1 file');
  const [{ bytes }] = await phone.waitForDownloads(1);
  await assertMeetsRule(bytes, IBPS_RULES['photo.jpg']);
});

test('a PDF that is over its limit reaches the slot after pages are removed', async ({
  page,
  phone,
}) => {
  await phone.openApp();
  await startKit(page, /^Another form/);
  await page.getByRole('textbox').fill('College');
  await tapButton(page, 'Create');
  await tapButton(page, 'Add an upload');
  await page.getByLabel('What is it?').fill('Marks');
  await page.getByRole('radio', { name: 'PDF' }).click();
  await page.getByRole('radio', { name: '50 KB' }).click();
  await tapButton(page, 'Save');

  await tapButton(page, 'Add Marks');
  await tapButton(page, /^Document/);
  await phone.answerPicker([await createTextPdfFile('dense.pdf', { pageCount: 6, isDense: true })]);
  await tapButton(page, /Remove some pages/, JOB_TIMEOUT);
  for (let count = 0; count < 3; count++) await tapButton(page, 'Delete page 2');
  await tapButton(page, 'Run');
  await tapButton(page, 'Add to kit', JOB_TIMEOUT);

  await tapButton(page, 'Save 1 file');
  const [{ name, bytes }] = await phone.waitForDownloads(1);
  expect(name).toBe('marks.pdf');
  await assertMeetsRule(bytes, { mime: PDF_MIME, limit: { maxKB: 50 }, fileName: 'marks' });
});
