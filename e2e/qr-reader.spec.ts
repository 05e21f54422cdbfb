import { describeEachVariant, expect, test } from './support';
import { createPhotoFile } from './support/inputFiles';
import { tapButton } from './support/tapButton';

const SAMPLE_URL = 'https://example.com/admit-card?roll=0000000';

test('a link from the live camera opens only after Open', async ({ page, phone }) => {
  await phone.openApp();
  await phone.pointCameraAt(await phone.createSample('qr-code.png'));
  await tapButton(page, 'QR Reader');
  await expect(page.getByText('example.com', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => window.preview.listSentItems())).toEqual([]);
  await tapButton(page, 'Open');
  expect((await phone.receiveSent()).text).toBe(SAMPLE_URL);
});

test('a photo is read and copied while the camera is denied', async ({ page, phone }) => {
  await phone.openApp({ switches: { isCameraDenied: true } });
  await tapButton(page, 'QR Reader');
  await tapButton(page, 'Read from a photo');
  await phone.answerPickerWithSamples('qr-code.png');
  await tapButton(page, 'Copy');
  expect(await phone.readClipboard()).toBe(SAMPLE_URL);
});

describeEachVariant(() => {
  test('shows each state of QR Reader', async ({ page, phone, t }) => {
    await phone.openApp({ switches: { isCameraDenied: true } });
    await tapButton(page, t('tools.qrReader.title'));
    await phone.captureScreen('1-denied');
    await tapButton(page, t('qrReader.pickPhoto'));
    await phone.answerPicker([await createPhotoFile('photo.jpg')]);
    await expect(page.getByText(t('qrReader.notFound.title'))).toBeVisible();
    await phone.captureScreen('2-not-found');
    await phone.setSwitches({ isCameraDenied: false });
    await tapButton(page, t('qrReader.scanAgain'));
    await tapButton(page, t('qrReader.torchOn'));
    await expect(page.locator('video')).toHaveAttribute('data-torch', 'true');
    await phone.captureScreen('3-camera');
    await phone.pointCameraAt(await phone.createSample('qr-code.png'));
    await expect(page.getByText(SAMPLE_URL)).toBeVisible();
    await phone.captureScreen('4-link');
  });
});
