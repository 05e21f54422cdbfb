import { PDFDocument } from 'pdf-lib';

import { AppError } from '@/domain/errors';

import { withDocument } from '../pdfium/document';
import { readImageObject } from '../pdfium/readImageObject';
import type { RgbaImage } from '../rgbaImage';

/** Decodes through PDFium, which saves the bundle a second JPEG decoder. Ignores EXIF. */
export async function decodeJpeg(jpeg: Uint8Array): Promise<RgbaImage> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  // The copy starts at offset 0 of its buffer, which embedJpg assumes.
  pdf.addPage().drawImage(await pdf.embedJpg(jpeg.slice()));
  const pdfBytes = await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
  const image = await withDocument(pdfBytes, undefined, (document) =>
    readImageObject(document, 0, 0),
  );
  if (!image) throw new AppError('corruptFile', `cannot decode a JPEG of ${jpeg.length} bytes`);
  return image;
}
