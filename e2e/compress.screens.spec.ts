import { describeEachVariant, expect, test } from './support';
import { createTextPdfFile, lockPdfFile } from './support/inputFiles';
import { tapButton } from './support/tapButton';

const LONG_NAME = 'Class 10 marksheet कक्षा दस का अंक पत्र final scanned copy.pdf';

describeEachVariant(() => {
  test('shows each state of Compress to KB', async ({ page, phone, t }) => {
    const tapKey = (label: string) => tapButton(page, new RegExp(label), { timeout: 90_000 });
    await phone.openApp({ switches: { isCameraDenied: true } });
    await phone.captureScreen('01-home-empty');
    await tapKey(t('tools.compress.title'));
    await phone.captureScreen('02-source');
    await tapKey(t('source.camera.subtitle'));
    await phone.captureScreen('03-permission');
    await tapKey(t('common.notNow'));
    await phone.captureScreen('04-no-source');

    await tapKey(t('source.chooseFiles'));
    await tapKey(t('source.document.subtitle'));
    const pdf = await createTextPdfFile('e-card.pdf', { pageCount: 12, isDense: true });
    await phone.answerPicker([await lockPdfFile(pdf, 'abcd')]);
    const passwordField = page.getByLabel(t('common.password'), { exact: true });
    await passwordField.fill('abce');
    await tapButton(page, t('common.open'));
    await expect(page.getByText(t('errors.invalidPassword.message'))).toBeVisible();
    await phone.captureScreen('05-password');
    await passwordField.fill('abcd');
    await tapButton(page, t('common.open'));
    await page.getByLabel(t('limit.typeLimit')).fill('2');
    await tapKey(t('common.run'));
    await phone.captureScreen('06-invalid-limit');
    await page.getByRole('radio', { name: '20 KB' }).click();
    await tapKey(t('common.run'));
    await expect(page.getByText(t('result.over.title'))).toBeVisible({ timeout: 90_000 });
    await phone.captureScreen('07-over');
    await tapKey(t('result.over.changeLimit'));

    await tapButton(page, t('common.change'));
    await tapKey(t('source.document.subtitle'));
    await phone.answerPicker([{ ...(await phone.createSample('marksheet.pdf')), name: LONG_NAME }]);
    await page.getByText(LONG_NAME).waitFor();
    await page.getByRole('radio', { name: t('compress.modes.level') }).click();
    await phone.captureScreen('08-levels');
    await page.getByRole('radio', { name: t('compress.modes.target') }).click();
    await page.getByRole('radio', { name: '200 KB' }).click();
    await phone.captureScreen('09-options');
    await tapKey(t('common.run'));
    await phone.captureScreen('10-progress');
    await expect(page.getByText(t('result.before'), { exact: true })).toBeVisible({
      timeout: 90_000,
    });
    await phone.captureScreen('11-fits');
    await tapKey(t('result.openPreview'));
    await page.getByRole('dialog').getByRole('img').first().waitFor();
    await phone.captureScreen('12-full-screen');
    await phone.pressBack();
    await phone.pressBack();
    await phone.captureScreen('13-discard');
    await tapKey(t('common.discard.dismiss'));
    await tapButton(page, t('result.save', { count: 1 }));
    await phone.waitForDownloads();
    await phone.captureScreen('14-saved');
    await tapKey(t('common.done'));
    await phone.captureScreen('15-home');
  });
});
