import { describeEachVariant, expect, test, type InputFile } from './support';
import {
  createPhotoFile,
  createScanPdfFile,
  createTextPdfFile,
  lockPdfFile,
} from './support/inputFiles';
import { tapButton } from './support/tapButton';

async function createMixedFiles(): Promise<InputFile[]> {
  return Promise.all([
    { name: 'damaged.pdf', bytes: new TextEncoder().encode('%PDF-1.7\n1 0 obj') },
    lockPdfFile(await createTextPdfFile('protected.pdf'), 'abcd'),
    createScanPdfFile('scan.pdf'),
    createTextPdfFile('text.pdf', { pageCount: 3 }),
    ...[1, 2, 3, 4, 5, 6].map((number) => createPhotoFile(`photo-${number}.jpg`)),
  ]);
}

test.describe('ten files, one damaged and one protected', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.openApp();
    await tapButton(page, 'Compress to KB');
    await tapButton(page, /^Document/);
    await phone.answerPicker(await createMixedFiles());
    await tapButton(page, 'Run');
  });

  test('give eight results that fit, and an error for the damaged file', async ({
    page,
    phone,
  }) => {
    await tapButton(page, 'Save all 8', { timeout: 90_000 });
    const sizes = (await phone.waitForDownloads(8)).map(({ bytes }) => bytes.length);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(100_000);
    await expect(page.getByText('This file is damaged')).toBeVisible();
  });

  test('give a ninth result after the password prompt', async ({ page, phone }) => {
    await tapButton(page, 'Open', { timeout: 90_000 });
    await page.getByLabel('Password', { exact: true }).fill('abcd');
    await tapButton(page, 'Open');
    await expect(page.getByText('9 of 10 ready')).toBeVisible();
    await tapButton(page, 'Share all');
    expect((await phone.receiveSent()).files).toHaveLength(9);
  });
});

describeEachVariant(() => {
  test('shows each state of a batch', async ({ page, phone, t }) => {
    await phone.openApp();
    await tapButton(page, t('tools.compress.title'));
    await tapButton(page, new RegExp(t('source.document.subtitle')));
    await phone.answerPicker((await createMixedFiles()).slice(0, 6));
    await page.getByText('damaged.pdf').scrollIntoViewIfNeeded();
    await phone.captureScreen('1-options');
    await tapButton(page, t('common.run'));
    await phone.captureScreen('2-running');
    await expect(page.getByText(t('batch.readyCount', { ready: 4, total: 6 }))).toBeVisible({
      timeout: 90_000,
    });
    await phone.captureScreen('3-results');
  });
});
