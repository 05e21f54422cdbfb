import { describeEachVariant, test } from './support';
import { createTextPdfFile } from './support/inputFiles';
import { openPdfTool } from './support/openPdfTool';
import { drawStrokes } from './support/photoSteps';
import { tapButton } from './support/tapButton';

const LONG_NAME = 'Class 10 marksheet कक्षा दस का अंक पत्र final scanned copy.pdf';
const KEYBOARD_HEIGHT = 260;

describeEachVariant(() => {
  test('shows each state of Sign, Watermark and Page numbers', async ({ page, phone, t }) => {
    const app = { page, phone, t };
    const tapRun = () => tapButton(page, t('common.run'));
    async function capturePreview(name: string) {
      await page.getByTestId('page-preview').locator('img').waitFor();
      await phone.captureScreen(`marks-${name}`);
    }

    await phone.openApp();
    const marksheet = { ...(await phone.createSample('marksheet.pdf')), name: LONG_NAME };
    const notice = await phone.createSample('notice.pdf');

    await openPdfTool(app, 'watermark', [marksheet]);
    await page.getByTestId('stamp').waitFor();
    await capturePreview('01-watermark');
    await page.getByLabel(t('pdfMarks.watermark.text')).fill('केवल छात्रवृत्ति के लिए 2027');
    await tapButton(page, t('pdfMarks.decrease', { label: t('pdfMarks.watermark.angle') }));
    await capturePreview('02-watermark-hindi');
    await page.getByLabel(t('pdfMarks.watermark.text')).fill('');
    await tapRun();
    await capturePreview('03-watermark-empty');
    const viewport = page.viewportSize()!;
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await phone.captureScreen('marks-03-watermark-keyboard');
    await page.setViewportSize(viewport);
    await phone.pressBack();

    await openPdfTool(app, 'pageNumbers', [await createTextPdfFile(LONG_NAME, { pageCount: 120 })]);
    await capturePreview('04-numbers');
    await page.getByRole('radio', { name: t('pdfMarks.pageNumbers.positions.topRight') }).click();
    await page.getByRole('radio', { name: 'Page 1 of 120' }).click();
    await capturePreview('05-numbers-top-right');
    await page.getByLabel(t('pdfMarks.pageNumbers.firstNumber')).fill('1.5');
    await tapRun();
    await capturePreview('06-numbers-error');
    await phone.pressBack();

    await openPdfTool(app, 'sign', [notice]);
    await drawStrokes(page, t);
    await page.getByRole('radio', { name: t('signaturePad.inks.blue') }).click();
    await phone.captureScreen('marks-07-sign-draw');
    await tapButton(page, t('common.done'));
    await capturePreview('08-sign-place');
    await tapButton(page, t('pdfMarks.sign.placeHere'));
    await capturePreview('09-sign-review');
    await tapRun();
    await page.getByTestId('result-preview').waitFor();
    await phone.captureScreen('marks-10-sign-result');
  });
});
