import { decodePDFRawStream, PDFDocument, PDFRawStream } from 'pdf-lib';
import { getDocument, OPS, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { BookmarkFixture } from './fixtures';

type Point = [x: number, y: number];
type Destination = string | unknown[] | null;
type OutlineItem = { title: string; dest: Destination; items: OutlineItem[] };

/** Reads a PDF with pdf.js. Positions are in whole points from the displayed top-left corner. */
export async function readPdf(bytes: Uint8Array, password?: string) {
  const options = { data: new Uint8Array(bytes), password, verbosity: VerbosityLevel.ERRORS };
  const pdf = await getDocument(options).promise;
  try {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      pages.push(await readPage(pdf, await pdf.getPage(pageNumber)));
    }
    const { info } = await pdf.getMetadata();
    const attachments: Record<string, { filename: string }> | null = await pdf.getAttachments();
    const layers = (await pdf.getOptionalContentConfig()).getGroups() ?? {};
    return {
      pages,
      texts: pages.map((page) => page.texts.map(({ text }) => text).join('|')),
      bookmarks: await readBookmarks(pdf, (await pdf.getOutline()) ?? []),
      title: (info as { Title?: string }).Title,
      attachmentNames: Object.values(attachments ?? {}).map(({ filename }) => filename),
      layers: Object.values<{ name: string; visible: boolean }>(layers).map(
        ({ name, visible }) => ({ name, visible }),
      ),
    };
  } finally {
    await pdf.destroy();
  }
}

async function readPage(pdf: PDFDocumentProxy, page: PDFPageProxy) {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const texts = (await page.getTextContent()).items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const matrix = Util.transform(transform, item.transform);
    const isUpright = matrix[0] > 0 && matrix[3] < 0;
    return { text: item.str, origin: mapPoint([0, 0], matrix), width: item.width, isUpright };
  });
  const annotations = await page.getAnnotations();
  const links = annotations.filter(({ subtype }) => subtype === 'Link');
  const fields = annotations.filter(({ subtype }) => subtype === 'Widget');
  return {
    size: [Math.round(width), Math.round(height)],
    rotation: page.rotate,
    texts,
    images: await readImages(page, transform),
    links: await Promise.all(links.map(({ url, dest }) => url ?? findPageIndex(pdf, dest))),
    fields: Object.fromEntries(fields.map(({ fieldName, fieldValue }) => [fieldName, fieldValue])),
  };
}

async function readImages(page: PDFPageProxy, viewportMatrix: number[]) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images: { topLeft: Point; bottomRight: Point; opacity: number }[] = [];
  let state = { matrix: viewportMatrix, opacity: 1 };
  const savedStates: (typeof state)[] = [];
  for (const [index, operator] of fnArray.entries()) {
    const args = argsArray[index];
    const { matrix, opacity } = state;
    if (operator === OPS.save) savedStates.push(state);
    if (operator === OPS.restore) state = savedStates.pop() ?? state;
    if (operator === OPS.transform) state = { matrix: Util.transform(matrix, args), opacity };
    if (operator === OPS.setGState) {
      state = { matrix, opacity: Object.fromEntries(args[0]).ca ?? opacity };
    }
    if (operator === OPS.paintImageXObject) {
      const [topLeft, bottomRight] = [mapPoint([0, 1], matrix), mapPoint([1, 0], matrix)];
      images.push({ topLeft, bottomRight, opacity });
    }
  }
  return images;
}

function mapPoint(point: Point, matrix: number[]): Point {
  // Adding 0 turns -0 into 0.
  return Util.applyTransform(point, matrix).map((value) => Math.round(value) + 0) as Point;
}

async function findPageIndex(pdf: PDFDocumentProxy, destination: Destination): Promise<number> {
  const explicit =
    typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
  return pdf.getPageIndex(explicit?.[0]);
}

function readBookmarks(pdf: PDFDocumentProxy, items: OutlineItem[]): Promise<BookmarkFixture[]> {
  return Promise.all(
    items.map(async ({ title, dest, items: children }) => ({
      title,
      pageIndex: await findPageIndex(pdf, dest),
      children: await readBookmarks(pdf, children),
    })),
  );
}

/** The contents of every stream in the file, referenced or not, with Flate undone. */
export async function readStreams(bytes: Uint8Array): Promise<Buffer[]> {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  return context.enumerateIndirectObjects().flatMap(([, object]) => {
    if (!(object instanceof PDFRawStream)) return [];
    const isFlate = object.dict.toString().includes('/FlateDecode');
    return [Buffer.from(isFlate ? decodePDFRawStream(object).decode() : object.contents)];
  });
}

/** Every object in the file, referenced or not, as searchable text. */
export async function dumpObjects(bytes: Uint8Array): Promise<string> {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  const streams = (await readStreams(bytes)).map((stream) => stream.toString('latin1'));
  return [...context.enumerateIndirectObjects().map(([, object]) => object), ...streams].join('\n');
}
