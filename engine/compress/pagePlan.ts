import { PDFDocument, PDFName } from 'pdf-lib';

import type { Size } from '@/domain/geometry';

import { getDict, getName, getStream } from '../document/dictValues';
import { findReachableDicts } from '../document/objectGraph';
import { savePdf } from '../document/savePdf';
import { getPageSizes, type PdfiumDocument } from '../pdfium/document';
import { getRenderSize, renderPage } from '../pdfium/render';
import { createLayersForm } from '../scan/layers/layersForm';
import { getImageEntries, type RasterEncoding, type RasterPlan } from './rasterPlan';
import { getReadingSize } from './readingSize';

const FILE_OVERHEAD_BYTES = 400;
const PAGE_OVERHEAD_BYTES = 280;

/** PDFium has no fallback for a composite font, such as a CJK one, and draws its text blank. */
export function canRenderAllFonts(pdf: PDFDocument): boolean {
  return findReachableDicts(pdf.context)
    .filter(
      (dict) => getName(dict, 'Subtype')?.startsWith('CIDFontType') && getName(dict, 'BaseFont'),
    )
    .map((font) => getDict(font, 'FontDescriptor'))
    .every((descriptor) =>
      ['FontFile', 'FontFile2', 'FontFile3'].some((key) => getStream(descriptor, key)),
    );
}

function addImagePage(pdf: PDFDocument, { width, height }: Size, encoded: RasterEncoding): void {
  const { context } = pdf;
  const { node } = pdf.addPage([width, height]);
  const image = context.register(
    'jpeg' in encoded
      ? context.stream(encoded.jpeg, getImageEntries(encoded))
      : createLayersForm(context, encoded),
  );
  const content = context.stream(
    `q ${width.toFixed(3)} 0 0 ${height.toFixed(3)} 0 0 cm /Page Do Q`,
  );
  node.set(PDFName.Resources, context.obj({ XObject: { Page: image } }));
  node.set(PDFName.Contents, context.register(content));
}

/** Builds a new PDF in which each page is one picture of the page in `document`. */
export function createPagePlan(document: PdfiumDocument): RasterPlan {
  const pageSizes = getPageSizes(document);
  return {
    rasters: pageSizes.map((sizePt, pageIndex) => ({
      currentBytes: Infinity,
      sizePt: getReadingSize(sizePt, sizePt),
      allowsLayers: true,
      getSizePx: (dpi) => getRenderSize(getReadingSize(sizePt, sizePt), dpi),
      isCached: false,
      getPixels: async (sizePx) => renderPage(document, pageIndex, sizePx),
    })),
    fixedBytes: FILE_OVERHEAD_BYTES + PAGE_OVERHEAD_BYTES * pageSizes.length,
    async buildPdf(encodedPages) {
      const pdf = await PDFDocument.create({ updateMetadata: false });
      encodedPages.forEach((encoded, pageIndex) => {
        if (!encoded) throw new Error(`pageIndex ${pageIndex} has no encoding`);
        addImagePage(pdf, pageSizes[pageIndex], encoded);
      });
      return savePdf(pdf);
    },
  };
}
