import { PDFDocument, PDFName, PDFObjectCopier, PDFRawStream } from 'pdf-lib';

import { POINTS_PER_INCH } from '@/domain/geometry';

import { deleteKeys } from '../document/dictValues';
import { withDocument } from '../pdfium/document';
import { readImageObject } from '../pdfium/readImageObject';
import { getRenderSize, MAX_RENDER_PIXEL_COUNT, renderPage } from '../pdfium/render';
import type { RgbaImage } from '../rgbaImage';
import type { PdfImage } from './pdfImages';

/** A PDF whose only page shows the image alone. PDFium then handles every filter and colour space. */
async function createImagePdf({ stream }: PdfImage): Promise<Uint8Array> {
  const dict = stream.dict.clone();
  deleteKeys(dict, ['SMask', 'Mask', 'OC', 'Alternates']);

  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  const copiedDict = PDFObjectCopier.for(dict.context, context).copy(dict);
  const { node } = pdf.addPage([1, 1]);
  node.setXObject(
    PDFName.of('Image'),
    context.register(PDFRawStream.of(copiedDict, stream.contents)),
  );
  node.addContentStream(context.register(context.stream('/Image Do')));
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}

/**
 * The image in sRGB without its mask, at its own size or reduced to MAX_RENDER_PIXEL_COUNT.
 * Null if it cannot be decoded.
 */
export async function decodePdfImage(image: PdfImage): Promise<RgbaImage | null> {
  const { sizePx } = image;
  return withDocument(await createImagePdf(image), undefined, (document) => {
    if (sizePx.width * sizePx.height <= MAX_RENDER_PIXEL_COUNT) {
      return readImageObject(document, 0, 0);
    }
    const pixels = renderPage(document, 0, getRenderSize(sizePx, POINTS_PER_INCH));
    // A render reports no failure: it leaves the page white.
    return pixels.data.every((value) => value === 255) ? null : pixels;
  });
}
