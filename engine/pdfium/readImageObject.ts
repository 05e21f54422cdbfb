import { createRgbaImage, RGBA_CHANNEL_COUNT, type RgbaImage } from '../rgbaImage';
import { type PdfiumDocument, withPage } from './document';
import { getPdfium, viewHeap } from './runtime';

/** By FPDFBitmap_GetFormat: gray, BGR, BGRx, BGRA. */
const BYTES_PER_PIXEL: Record<number, number> = { 1: 1, 2: 3, 3: 4, 4: 4 };

function copyBitmap(bitmap: number): RgbaImage {
  const api = getPdfium();
  const width = api.FPDFBitmap_GetWidth(bitmap);
  const height = api.FPDFBitmap_GetHeight(bitmap);
  const stride = api.FPDFBitmap_GetStride(bitmap);
  const bytesPerPixel = BYTES_PER_PIXEL[api.FPDFBitmap_GetFormat(bitmap)];
  const [redOffset, greenOffset] = bytesPerPixel === 1 ? [0, 0] : [2, 1];
  const source = viewHeap(api.FPDFBitmap_GetBuffer(bitmap), stride * height);

  const image = createRgbaImage({ width, height });
  const target = new Uint8Array(image.data.buffer);
  let targetOffset = 0;
  for (let y = 0; y < height; y++) {
    const rowEnd = y * stride + width * bytesPerPixel;
    for (let offset = y * stride; offset < rowEnd; offset += bytesPerPixel) {
      target[targetOffset] = source[offset + redOffset];
      target[targetOffset + 1] = source[offset + greenOffset];
      target[targetOffset + 2] = source[offset];
      target[targetOffset + 3] = 255;
      targetOffset += RGBA_CHANNEL_COUNT;
    }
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
