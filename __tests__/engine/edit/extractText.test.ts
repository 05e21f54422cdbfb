import { createPhotoJpeg } from '../../support/imageFixtures';
import { createLabelledPdf, PAGE_SIZE } from '../../support/pdfTools/fixtures';
import { setUpPdfJobs } from '../../support/pdfTools/setUpPdfJobs';

const { engine, writeInput } = setUpPdfJobs();

describe('extractText', () => {
  it('returns the lines and the fonts of the chosen page', async () => {
    const pdf = await createLabelledPdf('A', 2);
    pdf.getPage(1).drawText('Roll number 42', { x: 150, y: 200, size: 12 });
    const result = await engine.run('extractText', { input: await writeInput(pdf), pageIndex: 1 });
    expect(result).toEqual({
      text: 'A 2\nRoll number 42',
      fontNames: ['Helvetica'],
      imageCoverage: 0,
    });
  });

  it('measures the part of the page that images cover', async () => {
    const pdf = await createLabelledPdf('A', 1);
    const image = await pdf.embedJpg(await createPhotoJpeg({ width: 40, height: 30 }));
    pdf.getPage(0).drawImage(image, { width: PAGE_SIZE.width, height: PAGE_SIZE.height / 2 });
    const result = await engine.run('extractText', { input: await writeInput(pdf), pageIndex: 0 });
    expect(result.imageCoverage).toBeCloseTo(0.5);
  });
});
