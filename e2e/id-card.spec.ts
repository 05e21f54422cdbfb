import type { Page } from '@playwright/test';
import { t } from 'i18next';
import { PDFDocument } from 'pdf-lib';

import { readImageMetadata } from '@/__tests__/support/imageFixtures';
import { dumpObjects, readStreams } from '@/__tests__/support/pdfTools/readPdf';
import type { CardType } from '@/domain/cardTypes';

import { expect, test, type InputFile, type Phone } from './support';
import { createTextPdfFile } from './support/inputFiles';
import { drawSpecimenCard } from './support/specimenCards';
import { tapButton } from './support/tapButton';

const OCR_TIMEOUT = { timeout: 90_000 };
const MM_PER_POINT = 25.4 / 72;
/** Text on the sample card. */
const CARD_TEXT = /ABCDE1234F|SAMPLE CANDIDATE|INCOME TAX/i;

const SPECIMENS: Record<CardType, string[]> = {
  aadhaar: ['भारत सरकार', 'Government of India', '0000 0000 0000', 'मेरा आधार, मेरी पहचान'],
  pan: ['INCOME TAX DEPARTMENT', 'GOVT. OF INDIA', 'ABCDE1234F'],
  voterId: ['भारत निर्वाचन आयोग', 'मतदाता फोटो पहचान पत्र'],
  drivingLicence: ['Indian Union Driving Licence', 'DL No. XX00 00000000000', 'MCWG  LMV'],
  passport: ['भारत गणराज्य  REPUBLIC OF INDIA', 'Passport No. A0000000'],
  rationCard: ['खाद्य एवं रसद विभाग', 'राशन कार्ड'],
  abha: ['Ayushman Bharat Health Account', 'ABHA Number: 00-0000-0000-0000'],
  ayushman: ['आयुष्मान कार्ड', 'PM-JAY ID: X00000000'],
  eShram: ['Ministry of Labour & Employment', 'Universal Account Number', '0000 0000 0000'],
  vehicleRc: ['Certificate of Registration', 'Form 23A', 'Chassis No. X0000000'],
};

async function addSide(page: Page, phone: Phone, buttonLabel: string, file: InputFile) {
  await tapButton(page, buttonLabel);
  await tapButton(page, new RegExp(t('source.document.subtitle')));
  await phone.answerPicker([file]);
  await tapButton(page, t('cropper.useCrop'));
}

async function openWithSampleCard(page: Page, phone: Phone) {
  await tapButton(page, new RegExp(t('tools.idCard.title')));
  await addSide(page, phone, t('idCard.front.add'), await phone.createSample('card-front.jpg'));
  await addSide(page, phone, t('idCard.back.add'), await phone.createSample('card-back.jpg'));
}

async function saveCard(page: Page, phone: Phone, format = 'PDF') {
  await tapButton(page, t('scan.create', { format }));
  await tapButton(page, t('result.save', { count: 1 }));
  return (await phone.waitForDownloads())[0];
}

/** The drawn size of each image, from the scale matrix that precedes its Do operator. */
async function measureImagesMm(bytes: Uint8Array) {
  const content = (await readStreams(bytes)).map((stream) => stream.toString('latin1')).join('\n');
  const matches = content.matchAll(/([\d.]{3,}) 0 0 ([\d.]{3,}) \S+ \S+ cm[^/]*\/\S+ Do/g);
  return [...matches].map((match) => [match[1], match[2]].map((pt) => formatMm(Number(pt))));
}

const formatMm = (lengthPt: number) => (lengthPt * MM_PER_POINT).toFixed(1);

test('Card size gives one A4 page with both sides at 85.6 x 54 mm', async ({ page, phone }) => {
  await phone.openApp();
  await openWithSampleCard(page, phone);
  await page.getByRole('radio', { name: t('idCard.layouts.cardSize.title') }).click();
  const { bytes } = await saveCard(page, phone);

  const pageSizes = (await PDFDocument.load(bytes)).getPages().map((pdfPage) => pdfPage.getSize());
  expect(pageSizes.map(({ width, height }) => [formatMm(width), formatMm(height)])).toEqual([
    ['210.0', '297.0'],
  ]);
  expect(await measureImagesMm(bytes)).toEqual([
    ['85.6', '54.0'],
    ['85.6', '54.0'],
  ]);
});

test('the detected type names the file, and no recognised text is kept', async ({
  page,
  phone,
}) => {
  const logs: string[] = [];
  page.on('console', (message) => logs.push(message.text()));
  await phone.openApp();
  await openWithSampleCard(page, phone);
  await expect(page.getByText(t('idCard.types.pan'))).toBeVisible(OCR_TIMEOUT);
  const file = await saveCard(page, phone);

  expect(file.name).toBe('PAN_card.pdf');
  const storage = await page.evaluate(() => Object.values(localStorage).join('\n'));
  expect(storage).toContain('"cardType":"PAN card"');
  const privateFiles = await phone.listPrivateFiles();
  const contents = await Promise.all(
    privateFiles
      .filter(({ path }) => path.startsWith('files/'))
      .map(({ uri }) => phone.readBytes(uri)),
  );
  const keptText = [storage, ...logs, await dumpObjects(file.bytes), ...contents].join('\n');
  expect(keptText.match(CARD_TEXT)?.[0]).toBeUndefined();
});

test('OCR detects a specimen of each card type', async ({ page, phone }) => {
  test.slow();
  await phone.openApp();
  await tapButton(page, new RegExp(t('tools.idCard.title')));
  let buttonLabel: string = t('idCard.front.add');
  for (const type of Object.keys(SPECIMENS) as CardType[]) {
    await addSide(page, phone, buttonLabel, await drawSpecimenCard(page, SPECIMENS[type]));
    await tapButton(page, t('idCard.frontOnly'));
    await expect(page.getByText(t('idCard.type.detecting'))).toBeHidden(OCR_TIMEOUT);
    await expect(page.getByText(t(`idCard.types.${type}`), { exact: true })).toBeVisible();
    await phone.pressBack();
    buttonLabel = t('idCard.retake');
  }
});

test('OCR finds no type on a page that is not a card', async ({ page, phone }) => {
  await phone.openApp();
  await tapButton(page, new RegExp(t('tools.idCard.title')));
  await addSide(page, phone, t('idCard.front.add'), await phone.createSample('marksheet.jpg'));
  await tapButton(page, t('idCard.frontOnly'));
  await expect(page.getByText(t('idCard.type.notFound'))).toBeVisible(OCR_TIMEOUT);
  expect((await saveCard(page, phone)).name).toMatch(/^ID_card_\d{4}-\d\d-\d\d\.pdf$/);
});

test('a JPG within a limit saves under a chosen type when OCR fails', async ({ page, phone }) => {
  await phone.openApp({ switches: { isOcrFailing: true } });
  await openWithSampleCard(page, phone);
  await page.getByText(t('idCard.type.notFound')).click();
  await page.getByRole('radio', { name: t('idCard.types.voterId') }).click();
  await page.getByRole('radio', { name: 'JPG' }).click();
  await page.getByText(t('limit.optional'), { exact: true }).click();
  await page.getByRole('radio', { name: '50 KB' }).click();
  const file = await saveCard(page, phone, 'JPG');

  await expect(page.getByText(t('result.fits'), { exact: true })).toBeVisible();
  expect(file.name).toBe('Voter_ID.jpg');
  expect(file.bytes.length).toBeLessThanOrEqual(50 * 1024);
  expect((await readImageMetadata(file.bytes)).format).toBe('jpeg');
});

test('both sides can be cropped from the pages of one PDF', async ({ page, phone }) => {
  await phone.openApp();
  await tapButton(page, new RegExp(t('tools.idCard.title')));
  const pdf = await createTextPdfFile('card.pdf', { pageCount: 2 });
  await addSide(page, phone, t('idCard.front.add'), pdf);
  await tapButton(page, t('idCard.backInSameFile'));
  await tapButton(page, t('common.nextPage'));
  await page.getByRole('radio', { name: t('idCard.shapes.tall') }).click();
  await tapButton(page, t('cropper.useCrop'));

  expect(await measureImagesMm((await saveCard(page, phone)).bytes)).toEqual([
    ['85.6', '54.0'],
    ['54.0', '85.6'],
  ]);
});
