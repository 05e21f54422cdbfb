import { PDFDocument, PDFHexString, PDFName, type PDFPage, PDFString } from 'pdf-lib';

import { createPhotoJpeg, type PhotoOptions } from '@/__tests__/support/imageFixtures';
import { withDocument } from '@/engine/pdfium/document';
import { getPdfium } from '@/engine/pdfium/runtime';
import { saveDocument } from '@/engine/pdfium/save';
import { initNodeEngine } from '@/scripts/engine/nodeEngine';

export const PAGE_SIZE = { width: 432, height: 324 };
export const PAGE_TEXT = 'Roll number 4207';

export async function createTextPdf(pageCount = 1): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) {
    pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]).drawText(PAGE_TEXT, { x: 20, y: 20 });
  }
  return pdf;
}

/** Each page is a different 200 DPI photo, with text. */
export async function createPhotoPdf(pageCount = 1, options: PhotoOptions = {}) {
  const pdf = await createTextPdf(pageCount);
  for (const [index, page] of pdf.getPages().entries()) {
    const jpeg = await createPhotoJpeg({ width: 1200 + index, height: 900, ...options });
    page.drawImage(await pdf.embedJpg(jpeg), PAGE_SIZE);
  }
  return pdf;
}

/** Deterministic bytes that do not compress. */
export function createNoise(byteCount: number): Uint8Array {
  let seed = 1;
  return Uint8Array.from({ length: byteCount }, () => {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed >> 8;
  });
}

/** Adds bytes that no lossless or image step removes, as a large font does. */
export function addFixedBytes(pdf: PDFDocument, byteCount: number): void {
  const stream = pdf.context.register(pdf.context.stream(createNoise(byteCount)));
  pdf.catalog.set(PDFName.of('TestData'), stream);
}

export function addLink(page: PDFPage, url: string): void {
  const { context } = page.doc;
  const action = { S: 'URI', URI: PDFString.of(url) };
  const link = context.obj({ Subtype: 'Link', Rect: [0, 0, 50, 50], A: action });
  page.node.addAnnot(context.register(link));
}

export function addBookmark(page: PDFPage, title: string): void {
  const { context, catalog } = page.doc;
  const outlines = context.nextRef();
  const item = context.register(
    context.obj({ Title: PDFHexString.fromText(title), Parent: outlines, Dest: [page.ref, 'Fit'] }),
  );
  context.assign(outlines, context.obj({ First: item, Last: item, Count: 1 }));
  catalog.set(PDFName.of('Outlines'), outlines);
}

/** Adds a signature field. The signature has the structure of a real one, but does not verify. */
export function addSignatureField(pdf: PDFDocument, { isSigned }: { isSigned: boolean }): void {
  const { context, catalog } = pdf;
  const field = context.obj({ FT: 'Sig', T: PDFString.of('Signature'), Subtype: 'Widget' });
  if (isSigned) {
    const signature = context.register(
      context.obj({ Type: 'Sig', ByteRange: [0, 1, 2, 3], Contents: PDFHexString.of('3082') }),
    );
    field.set(PDFName.of('V'), signature);
    catalog.set(PDFName.of('Perms'), context.obj({ DocMDP: signature }));
  }
  catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [context.register(field)] }));
}

/** An empty `userPassword` gives a file that opens without one. */
export async function encryptSample(pdf: PDFDocument, userPassword: string): Promise<Uint8Array> {
  await initNodeEngine();
  return withDocument(await pdf.save(), undefined, (document) => {
    getPdfium().EPDF_SetEncryption(document.handle, userPassword, 'owner password', 0);
    return saveDocument(document);
  });
}
