import { listSourcePages } from '@/domain/sourcePages';
import { convertPagesToJpeg } from '@/operations/pdf/convertPagesToJpeg';

import { createPhotoJpeg, readImageMetadata, readPixel } from '../../support/imageFixtures';
import { createLabelledPdf } from '../../support/pdfTools/fixtures';
import { setUpPdfOperations } from '../../support/pdfTools/setUpPdfOperations';

const { getContext, importImage, importPdf, readBytes } = setUpPdfOperations();

describe('convertPagesToJpeg', () => {
  it('renders the chosen pages at 200 DPI and names them by page number', async () => {
    const source = await importPdf(await createLabelledPdf('A', 3));
    const results = await convertPagesToJpeg(listSourcePages(source, [0, 2]), {}, getContext());
    expect(results.map(({ name }) => name)).toEqual(['Marks_p1.jpg', 'Marks_p3.jpg']);
    const metadata = await readImageMetadata(await readBytes(results[0]));
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1111, height: 1667 });
  });

  it('numbers the files after a given name', async () => {
    const [page] = listSourcePages(await importImage(await createPhotoJpeg()));
    const results = await convertPagesToJpeg([page, page], { name: 'Scan' }, getContext());
    expect(results.map(({ name }) => name)).toEqual(['Scan_1.jpg', 'Scan_2.jpg']);
  });

  it('rotates a page clockwise', async () => {
    const source = await importImage(await createPhotoJpeg({ width: 400, height: 200 }));
    const pages = [{ source, pageIndex: 0, rotation: 90 as const }];
    const [result] = await convertPagesToJpeg(pages, {}, getContext());
    expect(result).toMatchObject({ width: 200, height: 400 });
    expect((await readPixel(await readBytes(result), 190, 10))[0]).toBeGreaterThan(240);
  });

  it.each([0, 90] as const)('meets the limit at rotation %d', async (rotation) => {
    const source = await importImage(await createPhotoJpeg());
    const pages = [{ source, pageIndex: 0, rotation }];
    const [result] = await convertPagesToJpeg(pages, { limit: { maxKB: 30 } }, getContext());
    expect((await readBytes(result)).length).toBeLessThanOrEqual(30 * 1024);
  });

  it('drops the location of a photo', async () => {
    const source = await importImage(await createPhotoJpeg({ hasLocation: true }));
    const [result] = await convertPagesToJpeg(listSourcePages(source), {}, getContext());
    expect((await readImageMetadata(await readBytes(result))).exif).toBeUndefined();
  });
});
