import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { readPdf } from '@/__tests__/support/pdfTools/readPdf';
import { BYTES_PER_KB } from '@/domain/compressGoal';

import { expect, test, type InputFile } from './support';
import { createPhotoFile, createTextPdfFile } from './support/inputFiles';
import { drawStrokes } from './support/photoSteps';
import { tapButton } from './support/tapButton';

const JOB_TIMEOUT = { timeout: 90_000 };

function tapRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

test.describe.configure({ timeout: 360_000 });

test('an applicant fills a bank exam kit in Hindi from the first run', async ({ page, phone }) => {
  async function cropAndAdd() {
    await tapButton(page, 'यही हिस्सा लें');
    await tapButton(page, 'किट में जोड़ें', JOB_TIMEOUT);
  }
  async function photographSlot(slotLabel: string, picture: InputFile) {
    await tapButton(page, `${slotLabel} जोड़ें`);
    await tapButton(page, /^कैमरा/);
    await phone.answerPicker([picture]);
    await cropAndAdd();
  }
  await phone.openApp({ isFirstRun: true });
  const ink = await phone.createSample('signature.jpg');
  await tapRadio(page, /हिन्दी/);
  await tapButton(page, 'शुरू करें');
  await phone.captureScreen('applicant-1-home');
  await tapButton(page, /^परीक्षा का फ़ॉर्म भरना है/);
  await tapButton(page, /^IBPS/);

  await photographSlot('फ़ोटो', await phone.createSample('portrait.jpg'));
  await tapButton(page, 'हस्ताक्षर जोड़ें');
  await tapButton(page, 'फ़ोटो लें या चुनें');
  await tapButton(page, /^गैलरी/);
  await phone.answerPicker([ink]);
  await cropAndAdd();
  await photographSlot('बायाँ अंगूठा', ink);
  await photographSlot('हाथ से लिखी घोषणा', ink);
  await tapButton(page, 'प्रमाण पत्र जोड़ें');
  await tapButton(page, /^दस्तावेज़/);
  await phone.answerPickerWithSamples('marksheet.pdf');
  await tapButton(page, 'किट में जोड़ें', JOB_TIMEOUT);
  await tapButton(page, '5 फ़ाइलें सेव करें');

  const [certificate, ...images] = await phone.waitForDownloads(5);
  await phone.captureScreen('applicant-2-saved');
  expect(certificate.path).toMatch(/^Form Naap\/IBPS बैंक परीक्षा .+\/certificate\.pdf$/);
  expect(certificate.bytes.length).toBeLessThanOrEqual(500 * BYTES_PER_KB);
  expect((await readPdf(certificate.bytes)).pages).toHaveLength(2);
  const expectedImages = [
    { name: 'declaration.jpg', width: 800, height: 400, minKB: 50, maxKB: 100 },
    { name: 'photo.jpg', width: 200, height: 230, minKB: 20, maxKB: 50 },
    { name: 'signature.jpg', width: 140, height: 60, minKB: 10, maxKB: 20 },
    { name: 'thumb.jpg', width: 240, height: 240, minKB: 20, maxKB: 50 },
  ];
  for (const [index, { name, width, height, minKB, maxKB }] of expectedImages.entries()) {
    const { name: savedName, bytes } = images[index];
    expect(savedName).toBe(name);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width, height });
    expect(bytes.length).toBeGreaterThanOrEqual(minKB * BYTES_PER_KB);
    expect(bytes.length).toBeLessThanOrEqual(maxKB * BYTES_PER_KB);
  }
});

test('an operator serves three customers from shared files', async ({ page, phone }) => {
  async function addCustomer(name: string) {
    await tapButton(page, /^Saving for/);
    await tapButton(page, 'Add a profile');
    await page.getByLabel('Person’s name').fill(name);
    await tapButton(page, 'Add');
    await expect(page.getByText(`Saving for ${name}`).last()).toBeVisible();
  }
  await phone.openApp();

  // The first result goes back by WhatsApp, and its tool stays open.
  await phone.shareWithApp([await phone.createSample('portrait.jpg')]);
  await addCustomer('Asha');
  await phone.captureScreen('operator-1-share');
  await tapButton(page, /^Photo & Signature/);
  await tapButton(page, 'Use this crop');
  await tapButton(page, 'Save', JOB_TIMEOUT);
  await phone.waitForDownloads(1);
  await tapButton(page, 'WhatsApp');
  const [sentPhoto] = (await phone.receiveSent()).files;

  // The second customer's result is not yet saved when the third one's files arrive.
  await phone.shareWithApp([await createPhotoFile('income.jpg', { width: 1600, height: 1200 })]);
  await addCustomer('रवि');
  await tapButton(page, /^Compress to KB/);
  await tapRadio(page, '50 KB');
  await tapButton(page, 'Run');
  await expect(page.getByText('Fits')).toBeVisible(JOB_TIMEOUT);
  await phone.captureScreen('operator-2-result');

  await phone.shareWithApp([
    await createTextPdfFile('form.pdf', { pageCount: 2 }),
    await createTextPdfFile('receipt.pdf'),
  ]);
  await expect(page.getByText(/from another app/)).toBeVisible();
  await addCustomer('Gurpreet');
  await tapButton(page, /^Merge/);
  await tapButton(page, 'Run');
  await tapButton(page, 'Save', JOB_TIMEOUT);
  await tapButton(page, 'Done');

  await tapButton(page, /^Saving for रवि/);
  await phone.captureScreen('operator-3-profiles');
  await tapRadio(page, /रवि/);
  await tapButton(page, 'Save');
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Profile: रवि' })).toBeVisible();

  const downloads = await phone.waitForDownloads(3);
  const [[photo], [compressed], [merged]] = ['Asha', 'रवि', 'Gurpreet'].map((name) =>
    downloads.filter(({ path }) => path.startsWith(`Form Naap/${name}/`)),
  );
  expect(await sharp(photo.bytes).metadata()).toMatchObject({ width: 413, height: 531 });
  expect(photo.bytes.equals(sentPhoto.bytes)).toBe(true);
  expect((await readPdf(merged.bytes)).pages).toHaveLength(3);
  expect(compressed.name).toMatch(/^income/);
  expect(compressed.bytes.length).toBeLessThanOrEqual(50 * BYTES_PER_KB);
});

test('scan, merge, sign, compress and lock make one saved file', async ({ page, phone, t }) => {
  async function continueInTool(toolName: string | RegExp) {
    await tapButton(page, 'Use in a tool', JOB_TIMEOUT);
    await phone.captureScreen('chain-1-tools');
    await tapButton(page, toolName);
  }
  await phone.openApp();
  await tapButton(page, 'Scan');
  await tapButton(page, 'Scan pages');
  await phone.answerPickerWithSamples('marksheet.jpg');
  await tapButton(page, 'Next');
  await tapButton(page, 'Make PDF');

  await continueInTool('Merge');
  await tapButton(page, 'Add files');
  await tapButton(page, /^Document/);
  await phone.answerPicker([await createTextPdfFile('form.pdf', { pageCount: 2 })]);
  await expect(page.getByText(/^2 files · 3 pages/)).toBeVisible();
  await tapButton(page, 'Run');

  await continueInTool('Sign');
  await drawStrokes(page, t);
  await tapButton(page, 'Done');
  await tapButton(page, 'Place here');
  await page.getByRole('switch', { name: /Sign every page/ }).click();
  await tapButton(page, 'Run');

  await continueInTool(/^Compress to KB/);
  await tapRadio(page, '100 KB');
  await tapButton(page, 'Run');

  await continueInTool('Lock');
  await page.getByLabel('New password').fill('abcd');
  await page.getByLabel('Type it again').fill('abcd');
  await tapButton(page, 'Run');
  await tapButton(page, 'Save', JOB_TIMEOUT);
  await tapButton(page, 'Done');

  const [{ bytes }] = await phone.waitForDownloads(1);
  await phone.captureScreen('chain-2-home');
  expect(bytes.length).toBeLessThanOrEqual(100 * BYTES_PER_KB);
  await expect(readPdf(bytes)).rejects.toThrow('No password given');
  const { pages } = await readPdf(bytes, 'abcd');
  expect(pages.map(({ texts }) => texts[0]?.text)).toEqual([undefined, 'Page 1', 'Page 2']);
  const stampCounts = pages.slice(1).map(({ images }) => images.length);
  expect(stampCounts).toEqual([1, 1]);
  await expect(page.getByText('Recent files')).toBeVisible();
  await expect(page.getByText('Unfinished scan')).toBeHidden();
});
