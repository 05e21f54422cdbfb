import { DEFAULT_PAGE_NUMBER_OPTIONS } from '@/domain/pageNumbers';
import {
  addPageNumbers,
  addWatermark,
  lockPdf,
  signPdf,
  unlockPdf,
} from '@/operations/pdf/editTools';
import { readPageText } from '@/operations/pdf/readPageText';

import { createTransparentPng } from '../../support/imageFixtures';
import { addDigitalSignature, createLabelledPdf } from '../../support/pdfTools/fixtures';
import { setUpPdfOperations } from '../../support/pdfTools/setUpPdfOperations';

const { getContext, importPdf, importResult, readResult } = setUpPdfOperations();

const IMAGE_SIZE = { width: 200, height: 100 };

async function writePng(): Promise<string> {
  return (await getContext().services.createPickedFile(await createTransparentPng(IMAGE_SIZE))).uri;
}

it('signPdf draws on the chosen page only', async () => {
  const source = await importPdf(await createLabelledPdf('A', 2));
  const placements = [{ pageIndex: 1, rect: { x: 10, y: 20, width: 80, height: 40 } }];
  const result = await signPdf(source, { imageUri: await writePng(), placements }, getContext());
  expect((await readResult(result)).pages.map(({ images }) => images)).toEqual([
    [],
    [{ topLeft: [10, 20], bottomRight: [90, 60], opacity: 1 }],
  ]);
});

it('addWatermark sizes the image for each page', async () => {
  const pdf = await createLabelledPdf('A', 1);
  pdf.addPage([800, 1200]);
  const image = { uri: await writePng(), ...IMAGE_SIZE };
  const options = { image, scale: 1, opacity: 0.25, angleDegrees: 0 };
  const result = await addWatermark(await importPdf(pdf), options, getContext());
  expect((await readResult(result)).pages.map(({ images }) => images)).toEqual([
    [{ topLeft: [12, 206], bottomRight: [388, 394], opacity: 0.25 }],
    [{ topLeft: [24, 412], bottomRight: [776, 788], opacity: 0.25 }],
  ]);
});

it('addPageNumbers reports a removed digital signature', async () => {
  const pdf = await createLabelledPdf('A', 1);
  addDigitalSignature(pdf);
  const result = await addPageNumbers(
    await importPdf(pdf),
    DEFAULT_PAGE_NUMBER_OPTIONS,
    getContext(),
  );
  expect(result).toMatchObject({ name: 'Marks_numbered.pdf', notices: ['signatureRemoved'] });
});

describe('with a locked PDF', () => {
  async function importLockedPdf() {
    const source = await importPdf(await createLabelledPdf('A', 1));
    return importResult(await lockPdf(source, 'abcd', getContext()));
  }

  it('unlockPdf writes a result that needs no password', async () => {
    const result = await unlockPdf(await importLockedPdf(), getContext());
    expect(result).toMatchObject({ name: 'Marks_unlocked.pdf', notices: ['passwordRemoved'] });
    expect((await readResult(result)).texts).toEqual(['A 1']);
  });

  it('lockPdf does not report a replaced password as removed', async () => {
    const result = await lockPdf(await importLockedPdf(), 'wxyz', getContext());
    expect(result).toMatchObject({ name: 'Marks_locked.pdf', password: 'wxyz', notices: [] });
  });
});

describe('readPageText', () => {
  it('returns sound text', async () => {
    const source = await importPdf(await createLabelledPdf('A', 2));
    expect(await readPageText(source, 1, getContext())).toBe('A 2');
  });

  it('returns undefined for text in a legacy Hindi encoding', async () => {
    const source = await importPdf(await createLabelledPdf('Hkkjr ds lafo/kku esa gS', 1));
    expect(await readPageText(source, 0, getContext())).toBeUndefined();
  });
});
