import { getPdfium } from '@/engine/pdfium/runtime';

import { createPhotoJpeg } from '../../support/imageFixtures';
import { createLabelledPdf, PAGE_SIZE } from '../../support/pdfTools/fixtures';
import { setUpPdfJobs } from '../../support/pdfTools/setUpPdfJobs';

const { engine, createUri, writeInput } = setUpPdfJobs();

const PAGE_COUNT = 600;
/** The decoded photos of all pages take 216 MB. */
const MAX_HEAP_BYTES = 48 * 1024 * 1024;

it('renderPages holds no memory for the finished thumbnails of a 600-page PDF', async () => {
  const pdf = await createLabelledPdf('A', PAGE_COUNT);
  const photo = await createPhotoJpeg({ width: 300, height: 400, quality: 30 });
  for (const page of pdf.getPages()) page.drawImage(await pdf.embedJpg(photo), PAGE_SIZE);
  const input = await writeInput(pdf);

  const outputUri = createUri();
  for (let pageIndex = 0; pageIndex < PAGE_COUNT; pageIndex += 1) {
    const pages = [{ pageIndex, outputUri }];
    await engine.run('renderPages', { input, pages, dpi: 72, maxSidePx: 64, quality: 70 });
  }
  expect(getPdfium().pdfium.HEAPU8.length).toBeLessThan(MAX_HEAP_BYTES);
});
