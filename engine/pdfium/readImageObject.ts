import { createRgbaImage, type RgbaImage, viewPixels } from '../rgbaImage';
import { type PdfiumDocument, withPage } from './document';
import { getPdfium, viewHeap } from './runtime';

/** By FPDFBitmap_GetFormat: gray, BGR, BGRx, BGRA. */
const BYTES_PER_PIXEL: Record<number, number> = { 1: 1, 2: 3, 3: 4, 4: 4 };

const OPAQUE = 255 << 24;

function copyRow(source: Uint8Array, bytesPerPixel: number, target: Int32Array): void {
  if (bytesPerPixel === 1) {
    for (let x = 0; x < target.length; x++) target[x] = (source[x] * 0x010101) | OPAQUE;
    return;
  }
  // A big-endian word that ends at a pixel's red is its RGB in little-endian order.
  const view = new DataView(source.buffer, source.byteOffset, source.length);
  target[0] = (source[0] << 16) | (source[1] << 8) | source[2] | OPAQUE;
  for (let x = 1, offset = bytesPerPixel - 1; x < target.length; x++, offset += bytesPerPixel) {
    target[x] = view.getInt32(offset) | OPAQUE;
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
