import { getDocument, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Size } from '@/domain/geometry';

export interface ImageFacts extends Size {
  /** The channels of the top-left pixel: RGB, or RGBA for an image with a mask. */
  firstPixel: number[];
}

async function readImages(page: PDFPageProxy): Promise<ImageFacts[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const ids: string[] = argsArray
    .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
    .map(([id]) => id);
  return Promise.all(
    ids.map(async (id) => {
      const store = id.startsWith('g_') ? page.commonObjs : page.objs;
      const { width, height, data } = await new Promise<Size & { data: Uint8Array }>((resolve) =>
        store.get(id, resolve),
      );
      return { width, height, firstPixel: [...data.subarray(0, data.length / (width * height))] };
    }),
  );
}

async function readPage(page: PDFPageProxy) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const annotations = await page.getAnnotations();
  return {
    size: { width: Math.round(width), height: Math.round(height) },
    text: items.map((item) => ('str' in item ? item.str : '')).join(''),
    urls: annotations.flatMap(({ url }) => url ?? []),
    fieldValues: annotations.flatMap(({ fieldValue }) => fieldValue || []),
    images: await readImages(page),
  };
}

/** Reads a PDF with pdf.js, which shares no code with the engine. It rejects a protected PDF. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocument({ data: bytes.slice(), verbosity: 0, stopAtErrors: true }).promise;
  try {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await readPage(await pdf.getPage(pageNumber)));
    }
    const bookmarks = ((await pdf.getOutline()) ?? []).map(({ title }) => title);
    return { pages, bookmarks };
  } finally {
    await pdf.destroy();
  }
}
