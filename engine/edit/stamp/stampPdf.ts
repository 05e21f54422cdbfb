import {
  beginText,
  concatTransformationMatrix,
  drawObject,
  endText,
  fill,
  moveText,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rotateDegrees,
  setFillingGrayscaleColor,
  setFontAndSize,
  showText,
  StandardFonts,
  translate,
} from 'pdf-lib';
import type { PDFFont, PDFImage } from 'pdf-lib';

import {
  formatPageNumber,
  getPageNumberLayout,
  PAGE_NUMBER_BACKING_OPACITY,
  type PageNumberLayout,
} from '@/domain/pageNumbers';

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
const BACKING_PADDING_EM = 0.15;

export function stampImages(params: JobParams<'stampImages'>, context: JobContext) {
  return rewritePdf(params, context, async (pdf) => {
    const imagesByUri = new Map<string, PDFImage>();
    const reportPage = createPageReporter(context, params.stamps.length);
    for (const { imageUri, pageIndex, rect, angleDegrees, opacity } of params.stamps) {
      await reportPage();
      const image =
        imagesByUri.get(imageUri) ?? (await pdf.embedPng(await context.readFile(imageUri)));
      imagesByUri.set(imageUri, image);

      const overlay = new PageOverlay(pdf.getPage(pageIndex).node);
      const { x, y, width, height } = rect;
      overlay.draw([
        overlay.setOpacity(opacity),
        translate(x + width / 2, overlay.size.height - y - height / 2),
        rotateDegrees(-angleDegrees),
        concatTransformationMatrix(width, 0, 0, height, -width / 2, -height / 2),
        drawObject(overlay.addResource('XObject', image.ref)),
      ]);
    }
    return savePdf(pdf);
  });
}

export function stampPageNumbers(params: JobParams<'stampPageNumbers'>, context: JobContext) {
  const { options } = params;
  return rewritePdf(params, context, async (pdf) => {
    const font = pdf.embedStandardFont(StandardFonts.Helvetica);
    const pages = pdf.getPages();
    const reportPage = createPageReporter(context, pages.length);
    for (const [pageIndex, page] of pages.entries()) {
      await reportPage();
      const overlay = new PageOverlay(page.node);
      const text = formatPageNumber(pageIndex, pages.length, options);
      drawLabel(overlay, text, font, getPageNumberLayout(overlay.size, options.position));
    }
    return savePdf(pdf);
  });
}

function drawLabel(overlay: PageOverlay, text: string, font: PDFFont, layout: PageNumberLayout) {
  const { rect, textAlign, fontSize } = layout;
  const width = font.widthOfTextAtSize(text, fontSize);
  const left = rect.x + (rect.width - width) * ALIGNMENT_FRACTIONS[textAlign];
  const bottom = overlay.size.height - rect.y - rect.height;
  const padding = fontSize * BACKING_PADDING_EM;
  overlay.draw([
    pushGraphicsState(),
    overlay.setOpacity(PAGE_NUMBER_BACKING_OPACITY),
    setFillingGrayscaleColor(1),
    rectangle(left - padding, bottom, width + 2 * padding, rect.height),
    fill(),
    popGraphicsState(),
    beginText(),
    setFontAndSize(overlay.addResource('Font', font.ref), fontSize),
    moveText(left, bottom + (rect.height - fontSize * DIGIT_HEIGHT_EM) / 2),
    showText(font.encodeText(text)),
    endText(),
  ]);
}
