import { compressPdf } from '../compress/compressPdf';
import type { JobHandlers } from '../jobContext';
import { getPageSize, getPageSizes, isDocumentSigned, withDocument } from '../pdfium/document';
import { getRenderSize, renderPage } from '../pdfium/render';
import type { DocumentJobs, RenderedPage } from '../protocol/documentJobs';
import { assertContentsDecode } from './assertContentsDecode';
import { getCachedDocument } from './documentCache';
import { loadPdf } from './loadPdf';

export const documentHandlers: JobHandlers<keyof DocumentJobs> = {
  async inspectPdf({ input }, context) {
    return withDocument(await context.readFile(input.uri), input.password, (document) => ({
      pageSizes: getPageSizes(document),
      isSigned: isDocumentSigned(document),
      isEncrypted: document.isEncrypted,
    }));
  },

  async verifyPages({ input, pageIndexes }, context) {
    const pdf = await loadPdf(await context.readFile(input.uri), input.password);
    assertContentsDecode(pdf, pageIndexes);
    return null;
  },

  async renderPages({ input, pages, dpi, maxSidePx, quality }, context) {
    const document = await getCachedDocument(input, context);
    const renderedPages: RenderedPage[] = [];
    for (const [index, { pageIndex, outputUri }] of pages.entries()) {
      context.reportProgress({
        stage: 'processing',
        fraction: index / pages.length,
        item: { unit: 'page', number: index + 1, count: pages.length },
      });
      await context.yieldControl();
      const sizePx = getRenderSize(getPageSize(document, pageIndex), dpi, maxSidePx);
      const jpeg = await context.encodeFastJpeg(renderPage(document, pageIndex, sizePx), quality);
      await context.writeFile(outputUri, jpeg);
      renderedPages.push({ ...sizePx, sizeBytes: jpeg.length });
    }
    return renderedPages;
  },

  async compressPdf({ input, goal, outputUri }, context) {
    context.reportProgress({ stage: 'reading', fraction: 0 });
    const inputBytes = await context.readFile(input.uri);
    const { bytes, pageCount, notices } = await compressPdf(
      { bytes: inputBytes, password: input.password, goal },
      context,
    );
    context.reportProgress({ stage: 'writing', fraction: 1 });
    await context.writeFile(outputUri, bytes);
    return { sizeBytes: bytes.length, pageCount, notices };
  },
};
