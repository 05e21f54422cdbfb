import { describeEachVariant, test, type InputFile } from './support';
import { createTextPdfFile } from './support/inputFiles';

const LONG_NAME = 'आय_प्रमाण_पत्र_Income_certificate_2026_final_signed_copy.pdf';
const WORD_FILE = { name: 'Resume.docx', bytes: Buffer.from('PK\x03\x04') };
const EMPTY_FILE = { name: 'Admit card.pdf', bytes: Buffer.alloc(0) };

describeEachVariant(() => {
  test('shows each state of share intake', async ({ page, phone }) => {
    async function captureShare(name: string, files: InputFile[]) {
      await phone.shareWithApp(files);
      await page.getByRole('dialog').waitFor();
      await phone.captureScreen(name);
      await phone.pressBack();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    await phone.openApp();
    const photo = await phone.createSample('portrait.jpg');
    const pdf = await createTextPdfFile(LONG_NAME);
    await captureShare('1-photo', [photo]);
    await captureShare('2-pdf', [pdf]);
    await captureShare('3-mixed', [photo, WORD_FILE, pdf, EMPTY_FILE]);
    await captureShare('4-unsupported', [WORD_FILE]);
    await captureShare('5-all-unsupported', [WORD_FILE, EMPTY_FILE]);
    await captureShare('6-link', []);
  });
});
