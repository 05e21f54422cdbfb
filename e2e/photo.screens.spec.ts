import { describeEachVariant, expect, test } from './support';
import {
  choosePreset,
  drawStrokes,
  fillCustomSize,
  openPhotoPicker,
  openPhotoTool,
} from './support/photoSteps';
import { tapButton } from './support/tapButton';

describeEachVariant(() => {
  test('shows each state of Photo & Signature', async ({ page, phone, t }) => {
    const toggleOption = (name: string) => page.getByRole('checkbox', { name }).click();
    async function captureResult(name: string) {
      await page.getByTestId('result-preview').waitFor();
      await phone.captureScreen(name);
      await phone.pressBack();
      await tapButton(page, t('common.discard.confirm'));
    }

    await phone.openApp();
    await openPhotoTool(page, t);
    await phone.captureScreen('01-sizes');
    await openPhotoPicker(page, t, 'camera');
    await phone.answerPickerWithSamples('portrait.jpg');
    await page.getByTestId('crop-frame').waitFor();
    await phone.captureScreen('02-crop');
    await toggleOption(t('photo.strip.title'));
    await page.getByLabel(t('photo.strip.name'), { exact: true }).fill('लक्ष्मी त्रिपाठी Lakshmi');
    await phone.captureScreen('03-strip');
    await tapButton(page, t('common.done'));
    await tapButton(page, t('cropper.showButtons'));
    await phone.captureScreen('04-crop-buttons');
    await tapButton(page, t('cropper.useCrop'));
    await captureResult('05-result');

    await choosePreset(page, t('photo.presets.custom'));
    await fillCustomSize(page, t, 'px', { width: '20', minimum: '60', maximum: '40' });
    await tapButton(page, t('photo.custom.use'));
    await phone.captureScreen('06-custom-errors');
    await fillCustomSize(page, t, 'cm', { width: '3.5', height: '4.5', minimum: '20' });
    await phone.captureScreen('07-custom');
    await tapButton(page, t('photo.custom.save'));
    await page.getByLabel(t('photo.custom.label')).last().fill('State police constable photo');
    await tapButton(page, t('photo.custom.save'));
    await page.getByTestId('crop-frame').waitFor();
    await phone.pressBack();
    await choosePreset(page, t('photo.presets.signature'));
    await phone.captureScreen('08-saved-size');

    await openPhotoPicker(page, t, 'gallery');
    await phone.answerPickerWithSamples('signature.jpg');
    await expect(page.getByText(t('cropper.lockedHint'))).toBeVisible({ timeout: 60_000 });
    await phone.captureScreen('09-cleaned');
    await toggleOption(t('photo.freeShape'));
    await phone.captureScreen('10-free-crop');
    await tapButton(page, t('cropper.useCrop'));
    await captureResult('11-signature-result');
    await page.getByTestId('crop-frame').waitFor();
    await phone.pressBack();

    await tapButton(page, t('photo.draw'));
    await phone.captureScreen('12-pad');
    await drawStrokes(page, t);
    await page.getByRole('radio', { name: t('signaturePad.inks.blue') }).click();
    await phone.captureScreen('13-drawn');
  });
});
