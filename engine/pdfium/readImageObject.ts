import { createRgbaImage, type RgbaImage, viewPixels } from '../rgbaImage';
import { type PdfiumDocument, withPage } from './document';
import { getPdfium, viewHeap } from './runtime';

/** By FPDFBitmap_GetFormat: gray, BGR, BGRx, BGRA. */
const BYTES_PER_PIXEL: Record<number, number> = { 1: 1, 2: 3, 3: 4, 4: 4 };

function copyRow(source: Uint8Array, bytesPerPixel: number, target: Int32Array): void {
  const greenOffset = bytesPerPixel === 1 ? 0 : 1;
  for (let x = 0, offset = 0; x < target.length; x++, offset += bytesPerPixel) {
    const red = source[offset + 2 * greenOffset];
    target[x] = red | (source[offset + greenOffset] << 8) | (source[offset] << 16) | (255 << 24);
  }
}

function copyBitmap(bitmap: number): RgbaImage {
  const api = getPdfium();
  const width = api.FPDFBitmap_GetWidth(bitmap);
  const height = api.FPDFBitmap_GetHeight(bitmap);
  const stride = api.FPDFBitmap_GetStride(bitmap);
  const bytesPerPixel = BYTES_PER_PIXEL[api.FPDFBitmap_GetFormat(bitmap)];
  const source = viewHeap(api.FPDFBitmap_GetBuffer(bitmap), stride * height);

  const image = createRgbaImage({ width, height });
  const target = viewPixels(image);
  for (let y = 0; y < height; y++) {
    const sourceRow = source.subarray(y * stride, (y + 1) * stride);
    copyRow(sourceRow, bytesPerPixel, target.subarray(y * width, (y + 1) * width));
  }
  return image;
}

/** The pixels of an image object at their own size, without its mask; null if decoding fails. */
export function readImageObject(
  document: PdfiumDocument,
  pageIndex: number,
  objectIndex: number,
): RgbaImage | null {
  const api = getPdfium();
  return withPage(document, pageIndex, (page) => {
    const bitmap = api.FPDFImageObj_GetBitmap(api.FPDFPage_GetObject(page, objectIndex));
    if (!bitmap) return null;
    try {
      return copyBitmap(bitmap);
    } finally {
      api.FPDFBitmap_Destroy(bitmap);
    }
  });
}
