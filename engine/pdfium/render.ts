import { AppError } from '@/domain/errors';
import { POINTS_PER_INCH, type Size } from '@/domain/geometry';

import { RGBA_CHANNEL_COUNT, type RgbaImage } from '../rgbaImage';
import { type PdfiumDocument, withPage } from './document';
import { getPdfium, viewHeap } from './runtime';

const FPDF_ANNOT = 0x01;
/** Makes PDFium write RGBA in place of BGRA. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

/** Bounds the memory of one render (4 bytes a pixel), whatever the page's declared size. */
export const MAX_RENDER_PIXEL_COUNT = 16_000_000;

/** The pixel size of `sizePt` at `dpi`, reduced to `maxSidePx` and MAX_RENDER_PIXEL_COUNT. */
export function getRenderSize(sizePt: Size, dpi: number, maxSidePx = Infinity): Size {
  const scale = Math.min(
    dpi / POINTS_PER_INCH,
    maxSidePx / Math.max(sizePt.width, sizePt.height),
    Math.sqrt(MAX_RENDER_PIXEL_COUNT / (sizePt.width * sizePt.height)),
  );
  return {
    width: Math.max(1, Math.round(sizePt.width * scale)),
    height: Math.max(1, Math.round(sizePt.height * scale)),
  };
}

/** Draws a page on white, stretched to `sizePx`, with its annotations and form values. */
export function renderPage(document: PdfiumDocument, pageIndex: number, sizePx: Size): RgbaImage {
  const api = getPdfium();
  const { width, height } = sizePx;
  const { formHandle } = document;
  const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;

  return withPage(document, pageIndex, (page) => {
    const bitmap = api.FPDFBitmap_Create(width, height, 0);
    if (!bitmap) throw new AppError('engineCrashed', `cannot allocate ${width} x ${height} pixels`);
    api.FORM_OnAfterLoadPage(page, formHandle);
    try {
      api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
      api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
      api.FPDF_FFLDraw(formHandle, bitmap, page, 0, 0, width, height, 0, flags);
      const byteCount = width * height * RGBA_CHANNEL_COUNT;
      const pixels = viewHeap(api.FPDFBitmap_GetBuffer(bitmap), byteCount).slice();
      return { width, height, data: new Uint8ClampedArray(pixels.buffer) };
    } finally {
      api.FORM_OnBeforeClosePage(page, formHandle);
      api.FPDFBitmap_Destroy(bitmap);
    }
  });
}
