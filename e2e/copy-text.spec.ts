import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { describeEachVariant, expect, test } from './support';
import { createTextPdfFile } from './support/inputFiles';
import { tapButton } from './support/tapButton';

const OCR_TIMEOUT = { timeout: 90_000 };

const getTextBox = (page: Page, name = 'Text') => page.getByRole('textbox', { name, exact: true });

test.describe('in English', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.openApp();
    await tapButton(page, 'Copy Text');
    await tapButton(page, /^Document/);
  });

  test('a photo gives its English and Hindi words', async ({ page, phone }) => {
    await phone.answerPickerWithSamples('marksheet.jpg');
    await expect(getTextBox(page)).toHaveValue(/Sample Candidate[^]*अंक पत्र/, OCR_TIMEOUT);
  });

  test('a chosen PDF page gives its own text, without OCR', async ({ page, phone }) => {
    await phone.setSwitches({ isOcrFailing: true });
    await phone.answerPicker([await createTextPdfFile('text.pdf', { pageCount: 3 })]);
    await page.getByRole('checkbox', { name: 'Page 2' }).click();
    await tapButton(page, 'Read the text');
    await expect(getTextBox(page)).toHaveValue('Page 2');
  });

  test('Copy takes the edited text', async ({ page, phone }) => {
    await phone.answerPicker([await createTextPdfFile('text.pdf')]);
    await getTextBox(page).fill('पेज 1');
    await tapButton(page, 'Copy');
    expect(await phone.readClipboard()).toBe('पेज 1');
  });
});

describeEachVariant(() => {
  test('shows each state of Copy Text', async ({ page, phone, t }) => {
    const pickDocument = () => tapButton(page, new RegExp(t('source.document.subtitle')));
    const blank = sharp({ create: { width: 400, height: 400, channels: 3, background: 'white' } });
    await phone.openApp();
    await tapButton(page, t('tools.copyText.title'));
    await pickDocument();
    await phone.answerPicker([{ name: 'blank.png', bytes: await blank.png().toBuffer() }]);
    await expect(page.getByText(t('copyText.noText'))).toBeVisible(OCR_TIMEOUT);
    await phone.captureScreen('1-no-text');
    await tapButton(page, t('copyText.chooseAnother'));
    await pickDocument();
    await phone.answerPickerWithSamples('notice.pdf');
    await page.getByRole('checkbox').first().click();
    await phone.captureScreen('2-pages');
    await tapButton(page, t('copyText.read'));
    await tapButton(page, t('common.copy'));
    await phone.captureScreen('3-text');
  });
});
