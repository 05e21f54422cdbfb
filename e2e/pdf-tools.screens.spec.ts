import type { ToolId } from '@/domain/records';

import { describeEachVariant, expect, test, type InputFile } from './support';
import { createTextPdfFile, lockPdfFile } from './support/inputFiles';
import { openPdfTool } from './support/openPdfTool';
import { tapButton } from './support/tapButton';

const LONG_NAME = 'Class 10 marksheet कक्षा दस का अंक पत्र final scanned copy.pdf';

describeEachVariant(() => {
  test('shows each state of the PDF tools', async ({ page, phone, t }) => {
    test.slow();
    const openTool = (toolId: ToolId, ...files: InputFile[]) =>
      openPdfTool({ page, phone, t }, toolId, files);
    const tapRadio = (name: string) => page.getByRole('radio', { name, exact: true }).click();
    const tapRun = () => tapButton(page, t('common.run'));
    const getSaveButton = (count: number) =>
      page.getByRole('button', { name: t('result.save', { count }), exact: true });
    async function discardStep() {
      await phone.pressBack();
      await tapButton(page, t('common.discard.confirm'));
    }
    async function captureWithThumbnails(name: string, thumbnailCount: number) {
      await page
        .getByTestId('sortable-grid')
        .locator('img')
        .nth(thumbnailCount - 1)
        .waitFor();
      await phone.captureScreen(name);
    }

    await phone.openApp();
    const marksheet = { ...(await phone.createSample('marksheet.pdf')), name: LONG_NAME };
    const notice = await phone.createSample('notice.pdf');
    const cardFront = await phone.createSample('card-front.jpg');
    const book = await createTextPdfFile(LONG_NAME, { pageCount: 12 });
    const onePage = await createTextPdfFile('receipt.pdf');
    await page.getByRole('tab', { name: t('tabs.pdfTools') }).click();
    await phone.captureScreen('01-tools');

    await openTool('merge', marksheet);
    await captureWithThumbnails('02-merge-one-file', 1);
    await tapButton(page, t('pdfTools.merge.add'));
    await tapButton(page, new RegExp(t('source.document.subtitle')));
    await phone.answerPicker([notice, cardFront]);
    await captureWithThumbnails('03-merge', 3);
    await page.getByText('notice.pdf').click();
    await phone.captureScreen('04-merge-menu');
    await tapButton(page, new RegExp(t('pdfTools.merge.moveUp')));
    await tapRun();
    await page.getByTestId('result-preview').waitFor();
    await phone.captureScreen('05-merge-result');
    await discardStep();
    await discardStep();

    await openTool('split', book);
    const rangeField = page.getByLabel(t('pdfTools.split.rangeLabel', { pageCount: 12 }));
    await rangeField.fill('1-3, 14');
    await tapRun();
    await phone.captureScreen('06-split-error');
    await rangeField.fill('1-3, 5, 8-');
    await phone.captureScreen('07-split-ranges');
    await tapRadio(t('pdfTools.split.modes.size'));
    await phone.captureScreen('08-split-size');
    await tapRadio(t('pdfTools.split.modes.everyPage'));
    await phone.captureScreen('09-split-every-page');
    await tapRun();
    await expect(getSaveButton(12)).toBeVisible();
    await phone.captureScreen('10-split-result');
    await discardStep();
    await tapButton(page, t('common.change'));
    await tapButton(page, new RegExp(t('source.document.subtitle')));
    await phone.answerPicker([onePage]);
    await page.getByText(t('pdfTools.split.onePage.title')).waitFor();
    await phone.captureScreen('11-split-one-page');
    await phone.pressBack();

    await openTool('organize', marksheet);
    await captureWithThumbnails('12-organize', 3);
    await tapButton(page, new RegExp(t('pdfTools.limit.title')));
    await page.getByRole('switch').click();
    await phone.captureScreen('13-limit');
    await tapButton(page, t('common.done'));
    await tapRadio(t('pdfTools.organize.modes.extract'));
    await page.getByRole('checkbox').first().click();
    await captureWithThumbnails('14-extract', 3);
    await tapRadio(t('pdfTools.organize.modes.arrange'));
    const pageCount = await page.getByTestId(/^drag-handle/).count();
    for (let count = 0; count < pageCount; count++) {
      await tapButton(page, t('pageGrid.delete', { number: 1 }));
    }
    await phone.captureScreen('15-organize-no-pages');
    await discardStep();

    await openTool('imagesToPdf', cardFront, await phone.createSample('marksheet.jpg'));
    await captureWithThumbnails('16-images-to-pdf', 2);
    await discardStep();

    await openTool('pdfToJpg', marksheet);
    await captureWithThumbnails('17-pdf-to-jpg', 3);
    await phone.pressBack();

    await openTool('lock', notice);
    await page.getByLabel(t('pdfTools.lock.password')).fill('abcd');
    await tapRun();
    await phone.captureScreen('18-lock-error');
    await page.getByLabel(t('pdfTools.lock.confirmation')).fill('abcd');
    await tapRun();
    await page.getByTestId('result-preview').waitFor();
    await phone.captureScreen('19-lock-result');
    await discardStep();
    await discardStep();

    await openTool('unlock', notice);
    await page.getByText(t('pdfTools.unlock.none.title')).waitFor();
    await phone.captureScreen('20-unlock-no-password');
    await tapButton(page, t('pdfTools.chooseAnother'));
    await tapButton(page, new RegExp(t('source.document.subtitle')));
    await phone.answerPicker([await lockPdfFile(notice, 'abcd')]);
    await page.getByLabel(t('common.password'), { exact: true }).fill('abcd');
    await tapButton(page, t('common.open'));
    await page.getByText(t('pdfTools.unlock.password.title')).waitFor();
    await phone.captureScreen('21-unlock');
  });
});
