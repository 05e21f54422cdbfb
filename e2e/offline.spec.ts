import { PDFDocument } from 'pdf-lib';

import { expect, test } from './support';
import { createPhotoFile, createTextPdfFile } from './support/inputFiles';
import { openPdfTool } from './support/openPdfTool';
import { tapButton } from './support/tapButton';

const OCR_TIMEOUT = { timeout: 90_000 };

test('Compress, Merge and OCR succeed offline, without an ad', async ({ page, phone, t }) => {
  const adSlot = page.getByTestId('ad-slot');
  async function runAndSave() {
    await tapButton(page, 'Run');
    await tapButton(page, 'Save');
    await page.getByRole('button', { name: 'Done' }).waitFor();
    await expect(adSlot).toHaveCount(0);
    await tapButton(page, 'Done');
  }
  await phone.openApp();
  await expect(adSlot).toBeVisible();
  await phone.blockNetwork();
  await expect(adSlot).toHaveCount(0);

  await tapButton(page, 'Compress to KB');
  await tapButton(page, /^Gallery/);
  await phone.answerPicker([await createPhotoFile('photo.jpg')]);
  await runAndSave();

  await openPdfTool({ page, phone, t }, 'merge', [
    await createTextPdfFile('a.pdf', { pageCount: 2 }),
    await createTextPdfFile('b.pdf'),
  ]);
  await runAndSave();
  const [merged, compressed] = await phone.waitForDownloads(2);
  expect((await PDFDocument.load(merged.bytes)).getPageCount()).toBe(3);
  expect(compressed.bytes.length).toBeLessThanOrEqual(102_400);

  await page.getByRole('tab', { name: t('tabs.home') }).click();
  await tapButton(page, 'Copy Text');
  await tapButton(page, /^Gallery/);
  await phone.answerPickerWithSamples('marksheet.jpg');
  const textBox = page.getByRole('textbox', { name: 'Text', exact: true });
  await expect(textBox).toHaveValue(/Sample Candidate/, OCR_TIMEOUT);
  await expect(adSlot).toHaveCount(0);
});
