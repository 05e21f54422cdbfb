import { PDFDocument, PDFName } from 'pdf-lib';

import { findReachableDicts } from '@/engine/document/objectGraph';
import { initNodeEngine } from '@/scripts/engine/nodeEngine';

import { compressSample } from '../support/compressSample';
import { readPdf } from '../support/readPdf';
import {
  addSignatureField,
  createPhotoPdf,
  createTextPdf,
  encryptSample,
  PAGE_TEXT,
} from '../support/samplePdfs';

beforeAll(initNodeEngine);

async function createSignedPdf() {
  const pdf = await createPhotoPdf();
  addSignatureField(pdf, { isSigned: true });
  return pdf;
}

test('compressPdf keeps a signed file that fits only at 1,024 bytes per KB', async () => {
  const input = await (await createSignedPdf()).save();
  const { bytes, notices } = await compressSample(input, { maxKB: input.length / 1024 });
  expect(Buffer.from(bytes).equals(input)).toBe(true);
  expect(notices).toEqual(['signatureKept']);
});

test('compressPdf pads a signed file that is under the minimum', async () => {
  const { notices } = await compressSample(await createSignedPdf(), { minKB: 900, maxKB: 1000 });
  expect(notices).toEqual(['padded', 'signatureRemoved']);
});

test('compressPdf leaves no signature in a rewritten file', async () => {
  const { bytes, notices } = await compressSample(await createSignedPdf(), { maxKB: 50 });
  const dicts = findReachableDicts((await PDFDocument.load(bytes)).context);
  expect(notices).toEqual(['signatureRemoved']);
  expect(dicts.filter((dict) => dict.has(PDFName.of('ByteRange')))).toEqual([]);
});

test('compressPdf removes the password even from a file that fits', async () => {
  const password = 'गुप्त 123';
  const input = await encryptSample(await createTextPdf(), password);
  const { bytes, notices } = await compressSample(input, { maxKB: 100 }, { password });
  expect(notices).toEqual(['passwordRemoved']);
  expect((await readPdf(bytes)).pages[0].text).toBe(PAGE_TEXT);
});

test('compressPdf rewrites a signed file that needs a password', async () => {
  const input = await encryptSample(await createSignedPdf(), 'abcd');
  const { notices } = await compressSample(input, { maxKB: 1000 }, { password: 'abcd' });
  expect(notices).toEqual(['passwordRemoved', 'signatureRemoved']);
});

test('compressPdf compresses a file that has only an owner password', async () => {
  const { bytes } = await compressSample(await encryptSample(await createPhotoPdf(), ''), {
    maxKB: 50,
  });
  expect(bytes.length).toBeLessThanOrEqual(50_000);
  expect((await readPdf(bytes)).pages[0].text).toBe(PAGE_TEXT);
});
