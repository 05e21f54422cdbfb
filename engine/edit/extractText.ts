import type { PageText } from '@/domain/pageText';

import type { JobContext } from '../jobContext';
import { withDocument, withPage } from '../pdfium/document';
import { getPdfium, readNumbers, viewHeap, withBuffer, WORD_BYTES } from '../pdfium/runtime';
import type { JobParams } from '../protocol';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const UTF16_UNIT_BYTES = 2;

/** The limit on the length of a PDF name, and its terminator. */
const MAX_FONT_NAME_BYTES = 128;

/** PDFium puts one of these in place of a hyphen that ends a line. */
const LINE_END_HYPHEN = /[\u0002\ufffe]/g;

export async function extractText(
  { input, pageIndex }: JobParams<'extractText'>,
  context: JobContext,
): Promise<PageText> {
  return withDocument(await context.readFile(input.uri), input.password, (document) =>
    withPage(document, pageIndex, readPageText),
  );
}

function readPageText(pageHandle: number): PageText {
  const api = getPdfium();
  const textPage = api.FPDFText_LoadPage(pageHandle);
  try {
    const characterCount = Math.max(0, api.FPDFText_CountChars(textPage));
    return {
      text: readText(textPage, characterCount),
      fontNames: readFontNames(textPage, characterCount),
      imageCoverage: measureImageCoverage(pageHandle),
    };
  } finally {
    api.FPDFText_ClosePage(textPage);
  }
}

function readText(textPage: number, characterCount: number): string {
  const text = withBuffer((characterCount + 1) * UTF16_UNIT_BYTES, (pointer) => {
    const unitCount = getPdfium().FPDFText_GetText(textPage, 0, characterCount, pointer);
    const byteCount = Math.max(0, unitCount - 1) * UTF16_UNIT_BYTES;
    return new TextDecoder('utf-16le').decode(viewHeap(pointer, byteCount));
  });
  return text.replace(/\r\n?/g, '\n').replace(LINE_END_HYPHEN, '-').trim();
}

function readFontNames(textPage: number, characterCount: number): string[] {
  const api = getPdfium();
  const fontNames = new Set<string>();
  withBuffer(MAX_FONT_NAME_BYTES, (pointer) => {
    for (let index = 0; index < characterCount; index += 1) {
      const byteCount = api.FPDFText_GetFontInfo(textPage, index, pointer, MAX_FONT_NAME_BYTES, 0);
      if (byteCount > 1 && byteCount <= MAX_FONT_NAME_BYTES) {
        fontNames.add(String.fromCharCode(...viewHeap(pointer, byteCount - 1)));
      }
    }
  });
  return [...fontNames];
}

/** A form counts as an image, since some scanners wrap theirs in one. */
function measureImageCoverage(pageHandle: number): number {
  const api = getPdfium();
  let imageArea = 0;
  for (let index = 0; index < api.FPDFPage_CountObjects(pageHandle); index += 1) {
    const object = api.FPDFPage_GetObject(pageHandle, index);
    const type = api.FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_IMAGE || type === FPDF_PAGEOBJ_FORM) imageArea += measureArea(object);
  }
  const pageArea = api.FPDF_GetPageWidthF(pageHandle) * api.FPDF_GetPageHeightF(pageHandle);
  return Math.min(1, imageArea / pageArea);
}

function measureArea(object: number): number {
  const bounds = readNumbers('float', 4, (pointer) => {
    const [left, bottom, right, top] = [0, 1, 2, 3].map((index) => pointer + index * WORD_BYTES);
    return getPdfium().FPDFPageObj_GetBounds(object, left, bottom, right, top);
  });
  return bounds ? (bounds[2] - bounds[0]) * (bounds[3] - bounds[1]) : 0;
}
