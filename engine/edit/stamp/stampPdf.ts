import {
  beginText,
  concatTransformationMatrix,
  drawObject,
  endText,
  moveText,
  rotateDegrees,
  setFontAndSize,
  setGraphicsState,
  showText,
  StandardFonts,
  translate,
} from 'pdf-lib';
import type { PDFDocument, PDFImage } from 'pdf-lib';

import { formatPageNumber, getPageNumberLayout } from '@/domain/pageNumbers';

import { savePdf } from '../../document/savePdf';
import type { JobContext } from '../../jobContext';
import type { JobParams } from '../../protocol';
import { createPageReporter } from '../pageProgress';
import { rewritePdf } from '../rewritePdf';
import { PageOverlay } from './pageOverlay';

/** The part of a line's spare width that is to the left of its text. */
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Helvetica's digits are this tall. */
const DIGIT_HEIGHT_EM = 0.7;

export function stampImages(params: JobParams<'stampImages'>, context: JobContext) {
  return rewritePdf(params, context, async (pdf) => {
    const imagesByUri = new Map<string, PDFImage>();
    const reportPage = createPageReporter(context, params.stamps.length);
    for (const { imageUri, pageIndex, rect, angleDegrees, opacity } of params.stamps) {
      await reportPage();
      const image = imagesByUri.get(imageUri) ?? (await embedPng(pdf, imageUri, context));
      imagesByUri.set(imageUri, image);

      const overlay = new PageOverlay(pdf.getPage(pageIndex).node);
      const { x, y, width, height } = rect;
      overlay.draw([
        setGraphicsState(overlay.addResource('ExtGState', pdf.context.obj({ ca: opacity }))),
        translate(x + width / 2, overlay.size.height - y - height / 2),
        rotateDegrees(-angleDegrees),
        concatTransformationMatrix(width, 0, 0, height, -width / 2, -height / 2),
        drawObject(overlay.addResource('XObject', image.ref)),
      ]);
    }
    return savePdf(pdf);
  });
}

async function embedPng(pdf: PDFDocument, uri: string, context: JobContext): Promise<PDFImage> {
  return pdf.embedPng(await context.readFile(uri));
}

export function stampPageNumbers(params: JobParams<'stampPageNumbers'>, context: JobContext) {
  return rewritePdf(params, context, async (pdf) => {
    const font = pdf.embedStandardFont(StandardFonts.Helvetica);
    const pages = pdf.getPages();
    const reportPage = createPageReporter(context, pages.length);
    for (const [pageIndex, page] of pages.entries()) {
      await reportPage();
      const overlay = new PageOverlay(page.node);
      const text = formatPageNumber(pageIndex, pages.length, params.options);
      const layout = getPageNumberLayout(overlay.size, params.options.position);
      const { rect, textAlign, fontSize } = layout;
      const spareWidth = rect.width - font.widthOfTextAtSize(text, fontSize);
      const baseline = rect.y + (rect.height + fontSize * DIGIT_HEIGHT_EM) / 2;
      overlay.draw([
        beginText(),
        setFontAndSize(overlay.addResource('Font', font.ref), fontSize),
        moveText(
          rect.x + spareWidth * ALIGNMENT_FRACTIONS[textAlign],
          overlay.size.height - baseline,
        ),
        showText(font.encodeText(text)),
        endText(),
      ]);
    }
    return savePdf(pdf);
  });
}
