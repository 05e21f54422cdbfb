import { describeEachVariant, expect, test } from './support';
import { tapButton } from './support/tapButton';

const JOB_TIMEOUT = { timeout: 90_000 };

describeEachVariant(() => {
  test('shows each state of a kit', async ({ page, phone, t }) => {
    test.slow();
    const tapRow = (title: string) => tapButton(page, new RegExp(`^${title}`));
    const tapSlot = (label: string) => tapRow(`${label}.*KB`);
    const photo = t('kits.slotLabels.photo');
    const thumb = t('kits.slotLabels.leftThumb');
    const certificate = t('kits.slotLabels.certificate');
    async function chooseLibraryPhoto(label: string) {
      await tapSlot(label);
      await tapRow(t('kits.slot.choose'));
      await tapRow('photo.jpg');
    }

    await phone.openApp();
    await page.getByRole('tab', { name: t('tabs.kits') }).click();
    await phone.captureScreen('01-no-kits');
    await tapButton(page, t('kits.empty.action'));
    await phone.captureScreen('02-templates');
    await tapRow(t('kits.templates.ibps'));
    await phone.captureScreen('03-new-kit');

    await tapButton(page, t('kits.slot.addFor', { label: photo }));
    await tapRow(t('source.gallery.title'));
    await phone.answerPickerWithSamples('portrait.jpg');
    await tapButton(page, t('cropper.useCrop'));
    await expect(page.getByText(t('kits.addResult'))).toBeVisible(JOB_TIMEOUT);
    await phone.captureScreen('04-result');
    await tapButton(page, t('kits.addResult'));
    await chooseLibraryPhoto(t('kits.slotLabels.signature'));
    await chooseLibraryPhoto(thumb);
    await chooseLibraryPhoto(certificate);
    await phone.captureScreen('05-problems');
    await tapSlot(t('kits.slotLabels.signature'));
    await phone.captureScreen('06-slot-sheet');
    await tapRow(t('kits.slot.edit'));
    await phone.captureScreen('07-rule');
    await page.getByRole('radio', { name: t('kits.editor.sizeKinds.ratio') }).click();
    await tapButton(page, t('kits.save'));
    await page.getByText(t('kits.editor.fileNameHint')).scrollIntoViewIfNeeded();
    await phone.captureScreen('08-rule-error');
    await phone.pressBack();
    await tapButton(page, t('common.discard.confirm'));

    await tapButton(page, new RegExp(t('kits.slot.fixFor', { label: certificate })));
    await expect(page.getByText(t('kits.slot.fixed', { label: certificate }))).toBeVisible(
      JOB_TIMEOUT,
    );
    await phone.captureScreen('09-fixed');
    await tapButton(page, t('kits.attach'));
    await page.getByRole('checkbox').first().click();
    await tapButton(page, t('source.useSelected', { count: 1 }));
    await tapRow(t('kits.note'));
    await page.getByRole('textbox').fill('Last date is 28 January. फ़ीस ₹850 ऑनलाइन भरनी है।');
    await phone.captureScreen('10-note');
    await tapButton(page, t('kits.save'));
    await tapButton(page, t('kits.saveFiles', { count: 3 }));
    await phone.waitForDownloads(3);
    await page.getByText(t('kits.attach')).scrollIntoViewIfNeeded();
    await phone.captureScreen('11-saved');
    await tapButton(page, t('common.share'));
    await phone.captureScreen('12-share');
    await tapRow(t('kits.share.sheet'));
    await phone.receiveSent();

    await phone.pressBack();
    await tapButton(page, t('kits.new'));
    await tapRow(t('kits.blank.title'));
    await page
      .getByRole('textbox')
      .fill('Uttar Pradesh Police Constable Recruitment, second stage');
    await tapButton(page, t('kits.create'));
    await phone.captureScreen('13-empty-kit');
    await tapButton(page, t('kits.options'));
    await tapRow(t('kits.delete.action'));
    await phone.captureScreen('14-delete');
    await tapButton(page, t('common.cancel'));
    await phone.pressBack();
    await phone.captureScreen('15-kits');
  });
});
