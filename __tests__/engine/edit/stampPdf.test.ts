import { degrees, PDFName, type PDFDocument } from 'pdf-lib';

import { getPageNumberLayout, type PageNumberOptions } from '@/domain/pageNumbers';
import type { ImageStamp } from '@/engine/protocol/editJobs';

import { createTransparentPng } from '../../support/imageFixtures';
import {
  addDigitalSignature,
  createLabelledPdf,
  setContent,
} from '../../support/pdfTools/fixtures';
import { dumpObjects, readPdf } from '../../support/pdfTools/readPdf';
import { setUpPdfJobs } from '../../support/pdfTools/setUpPdfJobs';

const { engine, readOutput, writeBytes, writeInput } = setUpPdfJobs();

const ROTATIONS = [0, 90, 180, 270, -90, 450];
const RECT = { x: 20, y: 30, width: 100, height: 50 };
const RECT_CORNERS = { topLeft: [20, 30], bottomRight: [120, 80] };

async function createCroppedPdf(rotation: number): Promise<PDFDocument> {
  const pdf = await createLabelledPdf('A', 1);
  pdf.getPage(0).setCropBox(50, 70, 300, 420);
  pdf.getPage(0).setRotation(degrees(rotation));
  return pdf;
}

async function stampImage(pdf: PDFDocument, overrides: Partial<ImageStamp>[] = [{}]) {
  const input = await writeInput(pdf);
  const imageUri = writeBytes(await createTransparentPng());
  const stamp = { imageUri, pageIndex: 0, rect: RECT, angleDegrees: 0, opacity: 1 };
  const stamps = overrides.map((override) => ({ ...stamp, ...override }));
  return readOutput((outputUri) => engine.run('stampImages', { input, stamps, outputUri }));
}

async function readFirstImage(bytes: Uint8Array) {
  return (await readPdf(bytes)).pages[0].images[0];
}

describe('stampImages', () => {
  it.each(ROTATIONS)('draws upright at rect with a CropBox and /Rotate %d', async (rotation) => {
    const bytes = await stampImage(await createCroppedPdf(rotation));
    expect(await readFirstImage(bytes)).toMatchObject(RECT_CORNERS);
  });

  it.each([
    ['exceeds its MediaBox', [-100, -100, 900, 900]],
    ['has its corners swapped', [350, 490, 50, 70]],
  ])('draws at rect on a page whose CropBox %s', async (_description, box) => {
    const pdf = await createLabelledPdf('A', 1);
    pdf.getPage(0).node.set(PDFName.CropBox, pdf.context.obj(box));
    expect(await readFirstImage(await stampImage(pdf))).toMatchObject(RECT_CORNERS);
  });

  it.each([
    ['leaves a transformation set', '2 0 0 2 9 9 cm'],
    ['never restores its state', '2 0 0 2 9 9 cm q q'],
    ['restores too often', 'Q Q 2 0 0 2 9 9 cm'],
    ['has a Q inside a string', '2 0 0 2 9 9 cm q BT (a \\) Q ) Tj ET'],
  ])('draws at rect after content that %s', async (_description, content) => {
    const pdf = await createLabelledPdf('A', 1);
    setContent(pdf.getPage(0), content);
    expect(await readFirstImage(await stampImage(pdf))).toMatchObject(RECT_CORNERS);
  });

  it('rotates clockwise about the centre of rect', async () => {
    const bytes = await stampImage(await createCroppedPdf(90), [{ angleDegrees: 90 }]);
    expect(await readFirstImage(bytes)).toMatchObject({ topLeft: [95, 5], bottomRight: [45, 105] });
  });

  it('applies the opacity', async () => {
    const bytes = await stampImage(await createLabelledPdf('A', 1), [{ opacity: 0.3 }]);
    expect((await readFirstImage(bytes)).opacity).toBe(0.3);
  });

  it('embeds one image and one soft mask for all pages', async () => {
    const stamps = [0, 1, 2].map((pageIndex) => ({ pageIndex }));
    const objects = await dumpObjects(await stampImage(await createLabelledPdf('A', 3), stamps));
    expect(objects.match(/\/SMask/g)).toHaveLength(1);
  });

  it('leaves a page that shares its content array unchanged', async () => {
    const pdf = await createLabelledPdf('A', 2);
    const contents = pdf.context.register(pdf.getPage(0).node.Contents()!);
    for (const page of pdf.getPages()) page.node.set(PDFName.Contents, contents);
    const { pages } = await readPdf(await stampImage(pdf));
    expect(pages.map(({ images }) => images.length)).toEqual([1, 0]);
  });

  it('keeps an earlier stamp when a result is stamped again', async () => {
    const input = { uri: writeBytes(await stampImage(await createLabelledPdf('A', 1))) };
    const imageUri = writeBytes(await createTransparentPng({ width: 40 }));
    const stamps = [{ imageUri, pageIndex: 0, rect: RECT, angleDegrees: 0, opacity: 0.5 }];
    const bytes = await readOutput((outputUri) =>
      engine.run('stampImages', { input, stamps, outputUri }),
    );
    expect((await readPdf(bytes)).pages[0].images.map(({ opacity }) => opacity)).toEqual([1, 0.5]);
  });

  it('leaves no digital signature', async () => {
    const pdf = await createLabelledPdf('A', 1);
    addDigitalSignature(pdf);
    expect(await dumpObjects(await stampImage(pdf))).not.toMatch(/ByteRange|DocMDP/);
  });
});

describe('stampPageNumbers', () => {
  async function numberPages(pdf: PDFDocument, overrides: Partial<PageNumberOptions>) {
    const input = await writeInput(pdf);
    const options = {
      position: 'topLeft',
      format: 'number',
      firstNumber: 1,
      ...overrides,
    } as const;
    return readPdf(
      await readOutput((outputUri) =>
        engine.run('stampPageNumbers', { input, options, outputUri }),
      ),
    );
  }

  it('prints the format from the first number', async () => {
    const pdf = await createLabelledPdf('A', 2);
    const { texts } = await numberPages(pdf, { format: 'pageOfTotal', firstNumber: 9 });
    expect(texts).toEqual(['A 1|Page 9 of 10', 'A 2|Page 10 of 10']);
  });

  it.each(ROTATIONS)('prints where the preview does, with /Rotate %d', async (rotation) => {
    const { pages } = await numberPages(await createCroppedPdf(rotation), {
      position: 'bottomRight',
    });
    const [width, height] = pages[0].size;
    const { rect } = getPageNumberLayout({ width, height }, 'bottomRight');
    const number = pages[0].texts.at(-1)!;
    expect(number.isUpright).toBe(true);
    expect(number.origin[0] + number.width).toBeCloseTo(rect.x + rect.width, 0);
    expect(number.origin[1]).toBeGreaterThan(rect.y);
    expect(number.origin[1]).toBeLessThan(rect.y + rect.height);
  });
});
