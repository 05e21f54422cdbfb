import type { Page } from '@playwright/test';

import { expect, test, type Phone } from './support';
import { createTextPdfFile } from './support/inputFiles';
import { openPdfTool } from './support/openPdfTool';
import { tapButton } from './support/tapButton';

const TAP_INTERVAL_MS = 120;
const SETTLE_MS = 600;
const LONG_JOB = { timeout: 90_000 };

/** The second tap goes to whatever is then under the finger. Page timers keep the interval short. */
async function doubleTapButton(page: Page, name: string | RegExp) {
  const button = page.getByRole('button', { name, exact: true }).last();
  await button.click({ trial: true });
  await button.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [x + width / 2, y + height / 2];
    const tap = () =>
      document
        .elementFromPoint(clientX, clientY)
        ?.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
    setTimeout(tap, intervalMs);
    tap();
  }, TAP_INTERVAL_MS);
  await page.waitForTimeout(SETTLE_MS);
}

async function listJobFiles(phone: Phone) {
  const files = await phone.listPrivateFiles();
  return files.map(({ path }) => path).filter((path) => path.startsWith('cache/jobs/'));
}

test.beforeEach(({ phone }) => phone.openApp());

test('a double tap on a tile opens the source sheet and nothing else', async ({ page }) => {
  await doubleTapButton(page, 'Copy Text');
  await expect(page.getByRole('button', { name: /^Gallery/ })).toHaveCount(1);
});

test('a double tap in a sheet does not press the button behind it', async ({ page, phone, t }) => {
  await openPdfTool({ page, phone, t }, 'lock', [{ name: 'empty.pdf', bytes: new Uint8Array() }]);
  await doubleTapButton(page, 'OK');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('PDF to JPG of 12 pages', () => {
  test.beforeEach(async ({ page, phone, t }) => {
    const pdf = await createTextPdfFile('book.pdf', { pageCount: 12 });
    await openPdfTool({ page, phone, t }, 'pdfToJpg', [pdf]);
  });

  test('a double tap on Run does not press Cancel', async ({ page }) => {
    await doubleTapButton(page, 'Run');
    await expect(page.getByRole('button', { name: 'Save all 12' })).toBeVisible(LONG_JOB);
  });

  test('a killed engine gives a message, and Try again finishes', async ({ page, phone, t }) => {
    await tapButton(page, 'Run');
    await page.getByText(/[2-9] of 12/).waitFor();
    await phone.killEngine();
    await expect(page.getByText(t('errors.engineCrashed.title'))).toBeVisible();
    await tapButton(page, t('common.retry'));
    await expect(page.getByRole('button', { name: 'Save all 12' })).toBeVisible(LONG_JOB);
  });

  test('full storage gives a message, and no file outlives the tool', async ({
    page,
    phone,
    t,
  }) => {
    await tapButton(page, 'Run');
    await page.getByText(/[2-9] of 12/).waitFor();
    await phone.setSwitches({ isStorageFull: true });
    await expect(page.getByText(t('errors.storageFull.title'))).toBeVisible();
    expect(await listJobFiles(phone)).not.toEqual([]);
    await phone.pressBack();
    await page.getByRole('button', { name: 'Run' }).waitFor();
    await phone.pressBack();
    await expect.poll(() => listJobFiles(phone)).toEqual([]);
  });
});
