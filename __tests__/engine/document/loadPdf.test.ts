import { PDFName } from 'pdf-lib';

import { loadPdf } from '@/engine/document/loadPdf';
import { initNodeEngine } from '@/scripts/engine/nodeEngine';

import { createTextPdf } from '../support/samplePdfs';

beforeAll(initNodeEngine);

function replaceText(bytes: Uint8Array, pattern: RegExp, replacement: string): Uint8Array {
  const text = Buffer.from(bytes).toString('latin1').replace(pattern, replacement);
  return new Uint8Array(Buffer.from(text, 'latin1'));
}

test('loadPdf repairs a wrong cross-reference offset', async () => {
  const bytes = await (await createTextPdf(2)).save({ useObjectStreams: false });
  const pdf = await loadPdf(replaceText(bytes, /startxref\s+\d+/, 'startxref\n7'));
  expect(pdf.getPageCount()).toBe(2);
});

test('loadPdf decodes a lower-case escape in a name', async () => {
  const original = await createTextPdf();
  original.catalog.set(PDFName.of('Test'), PDFName.of('Café'));
  const bytes = await original.save({ useObjectStreams: false });
  const pdf = await loadPdf(replaceText(bytes, /Caf#E9/, 'Caf#e9'));
  expect(pdf.catalog.get(PDFName.of('Test'))).toBe(PDFName.of('Café'));
});
