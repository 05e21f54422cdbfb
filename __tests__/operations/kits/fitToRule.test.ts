import sharp from 'sharp';

import { KIT_TEMPLATES } from '@/constants/kitTemplates';
import { JPEG_MIME, PDF_MIME, type Source } from '@/domain/files';
import type { SlotRule } from '@/domain/kit';
import { isInkSubject } from '@/domain/photoRule';
import { findSlotProblems } from '@/domain/slotCheck';
import { fitToRule } from '@/operations/kits/fitToRule';
import { readFileFacts } from '@/operations/kits/inspectFile';
import { lockPdf } from '@/operations/pdf/editTools';

import { assertMeetsRule } from '../../support/assertMeetsRule';
import { createPhotoJpeg, toBytes } from '../../support/imageFixtures';
import { createLabelledPdf } from '../../support/pdfTools/fixtures';
import { setUpPdfOperations } from '../../support/pdfTools/setUpPdfOperations';

const { getContext, importImage, importPdf, importResult, readBytes } = setUpPdfOperations();

const INK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
  <rect width="1600" height="1200" fill="#cfcabe"/>
  <path d="M300 700 C450 300 600 900 750 550 S1050 800 1300 500" fill="none" stroke="#15152a" stroke-width="12"/>
</svg>`;
const PDF_RULE: SlotRule = { mime: PDF_MIME, limit: { minKB: 50, maxKB: 300 }, fileName: 'marks' };

const TEMPLATE_SLOTS = KIT_TEMPLATES.flatMap(({ id, slots }) =>
  slots.map((slot) => ({ id, ...slot })),
);

let photoBytes: Uint8Array;
let inkBytes: Uint8Array;

beforeAll(async () => {
  photoBytes = await createPhotoJpeg({ width: 1200, height: 1600, quality: 95 });
  inkBytes = await toBytes(sharp(Buffer.from(INK_SVG)).jpeg());
});

async function expectPassingFile(source: Source, rule: SlotRule) {
  const result = await fitToRule(source, rule, getContext());
  await assertMeetsRule(await readBytes(result), rule);
  expect(findSlotProblems(await readFileFacts(result.uri, getContext().services), rule)).toEqual(
    [],
  );
  return result;
}

test.each(TEMPLATE_SLOTS)('fitToRule makes a passing $label for $id', async ({ rule }) => {
  const isInk = rule.mime === JPEG_MIME && isInkSubject(rule.subject);
  await expectPassingFile(await importImage(isInk ? inkBytes : photoBytes), rule);
});

test('fitToRule makes a passing JPEG from a PDF', async () => {
  const source = await importPdf(await createLabelledPdf('A', 1));
  await expectPassingFile(source, TEMPLATE_SLOTS[0].rule);
});

test('fitToRule raises a small PDF to the minimum and keeps its pages', async () => {
  const source = await importPdf(await createLabelledPdf('A', 3));
  expect((await expectPassingFile(source, PDF_RULE)).pageCount).toBe(3);
});

test('fitToRule removes a password and says so', async () => {
  const source = await importPdf(await createLabelledPdf('A', 1));
  const locked = await importResult(await lockPdf(source, 'abcd', getContext()));
  expect((await expectPassingFile(locked, PDF_RULE)).notices).toContain('passwordRemoved');
});
