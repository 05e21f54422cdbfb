import { degrees, PDFName, PDFString, type PDFDocument } from 'pdf-lib';

import { createPhotoJpeg } from '../../support/imageFixtures';
import {
  addAnnotation,
  addBookmarks,
  addDigitalSignature,
  addMarkerImage,
  addNamedLink,
  addTextField,
  createLabelledPdf,
  setContent,
} from '../../support/pdfTools/fixtures';
import { dumpObjects, readPdf } from '../../support/pdfTools/readPdf';
import { copyPage, setUpPdfJobs } from '../../support/pdfTools/setUpPdfJobs';

const { engine, assemble, createUri, lock, readOutput, readUri, writeBytes, writeInput } =
  setUpPdfJobs();

const createBookmark = (title: string, pageIndex: number) => ({ title, pageIndex, children: [] });

/** Page n draws image n, and every page lists all the images. */
async function createSharedResourcePdf(markers: string[]): Promise<PDFDocument> {
  const pdf = await createLabelledPdf('A', markers.length);
  const images = markers.map((marker, index) => [`Im${index}`, addMarkerImage(pdf, marker)]);
  const entries = { XObject: Object.fromEntries(images), Font: {}, ExtGState: {} };
  const resources = pdf.context.register(pdf.context.obj(entries));
  pdf.getPages().forEach((page, index) => {
    page.node.set(PDFName.Resources, resources);
    setContent(page, `/Im${index} Do`);
  });
  return pdf;
}

describe('assemblePdf pages', () => {
  it('writes the pages of several inputs in the given order', async () => {
    const pdfs = [await createLabelledPdf('A', 2), await createLabelledPdf('B', 1)];
    const bytes = await assemble(pdfs, [copyPage(1), copyPage(0, 1), copyPage(0)]);
    expect((await readPdf(bytes)).texts).toEqual(['A 2', 'B 1', 'A 1']);
  });

  it('adds a rotation to that of the page', async () => {
    const pdf = await createLabelledPdf('A', 1);
    pdf.getPage(0).setRotation(degrees(-90));
    const { pages } = await readPdf(await assemble([pdf], [copyPage(0, 0, 180)]));
    expect(pages[0].rotation).toBe(90);
  });

  it('gives each copy of a repeated page its own rotation', async () => {
    const pdf = await createLabelledPdf('A', 1);
    const { pages } = await readPdf(await assemble([pdf], [copyPage(0, 0, 90), copyPage(0)]));
    expect(pages.map(({ rotation }) => rotation)).toEqual([90, 0]);
  });

  it('keeps a page size that the page tree supplies', async () => {
    const pdf = await createLabelledPdf('A', 1);
    pdf.getPage(0).node.delete(PDFName.MediaBox);
    pdf.catalog.Pages().set(PDFName.MediaBox, pdf.context.obj([0, 0, 300, 500]));
    const { pages } = await readPdf(await assemble([pdf], [copyPage(0)]));
    expect(pages[0].size).toEqual([300, 500]);
  });

  it('draws each image at its rectangle', async () => {
    const uri = writeBytes(await createPhotoJpeg({ width: 80, height: 40 }));
    const images = [20, 200].map((y) => ({ uri, rect: { x: 30, y, width: 160, height: 80 } }));
    const size = { width: 300, height: 400 };
    const { pages } = await readPdf(
      await assemble([], [{ kind: 'images', size, images, rotation: 0 }]),
    );
    expect(pages[0].images).toMatchObject([
      { topLeft: [30, 20], bottomRight: [190, 100] },
      { topLeft: [30, 200], bottomRight: [190, 280] },
    ]);
  });

  it('keeps the content of a PDF that has only an owner password', async () => {
    const locked = await lock(await writeInput(await createLabelledPdf('A', 1)), '');
    const inputs = [{ uri: writeBytes(locked) }];
    const bytes = await readOutput((uri) =>
      engine.run('assemblePdf', { inputs, outputs: [{ uri, pages: [copyPage(0)] }] }),
    );
    expect((await readPdf(bytes)).texts).toEqual(['A 1']);
  });

  it('writes several outputs from one input', async () => {
    const inputs = [await writeInput(await createLabelledPdf('A', 2))];
    const outputs = [0, 1].map((index) => ({ uri: createUri(), pages: [copyPage(index)] }));
    await engine.run('assemblePdf', { inputs, outputs });
    const parts = await Promise.all(outputs.map(({ uri }) => readPdf(readUri(uri))));
    expect(parts.map(({ texts }) => texts)).toEqual([['A 1'], ['A 2']]);
  });

  it('rejects a page index that is out of range', async () => {
    await expect(assemble([await createLabelledPdf('A', 2)], [copyPage(2)])).rejects.toThrow(
      'pageIndex 2 is out of range: pageCount is 2',
    );
  });

  it('leaves no digital signature', async () => {
    const pdf = await createLabelledPdf('A', 1);
    addDigitalSignature(pdf);
    expect(await dumpObjects(await assemble([pdf], [copyPage(0)]))).not.toMatch(/ByteRange|DocMDP/);
  });
});

describe('assemblePdf without some pages', () => {
  it('makes a part as small as its own page', async () => {
    const pdf = await createSharedResourcePdf(Array(10).fill('x'.repeat(20_000)));
    expect((await assemble([pdf], [copyPage(3)])).length).toBeLessThan(22_000);
  });

  it('keeps only the used images of a shared resource dictionary', async () => {
    const pdf = await createSharedResourcePdf(['KEPT', 'DELETED']);
    const objects = await dumpObjects(await assemble([pdf], [copyPage(0)]));
    expect(objects).not.toContain('DELETED');
    expect(objects).toContain('KEPT');
  });

  it.each([
    ['shares the resources of its page', true],
    ['has no resources of its own', false],
  ])('keeps only the used images of a form that %s', async (_description, hasResources) => {
    const pdf = await createSharedResourcePdf(['KEPT', 'DELETED']);
    const page = pdf.getPage(0);
    const Resources = hasResources ? page.node.get(PDFName.Resources) : undefined;
    const form = pdf.context.stream('/Im0 Do', { Subtype: 'Form', BBox: [0, 0, 1, 1], Resources });
    page.node.setXObject(PDFName.of('Form'), pdf.context.register(form));
    setContent(page, '/Form Do');

    const bytes = await assemble([pdf], [copyPage(0)]);
    expect((await readPdf(bytes)).pages[0].images).toHaveLength(1);
    expect(await dumpObjects(bytes)).not.toContain('DELETED');
  });

  it('keeps every resource of a page whose content it cannot decode', async () => {
    const pdf = await createSharedResourcePdf(['FIRST', 'SECOND']);
    const content = pdf.context.stream('?', { Filter: 'UnknownDecode' });
    pdf.getPage(0).node.set(PDFName.Contents, pdf.context.register(content));
    expect(await dumpObjects(await assemble([pdf], [copyPage(0)]))).toContain('SECOND');
  });

  it('drops a deleted page that a link and a bookmark lead to', async () => {
    const pdf = await createSharedResourcePdf(['KEPT', 'DELETED']);
    addNamedLink(pdf, 1);
    addBookmarks(pdf, [createBookmark('Second', 1)]);
    const bytes = await assemble([pdf], [copyPage(0)]);
    expect(await dumpObjects(bytes)).not.toContain('DELETED');
    expect(await readPdf(bytes)).toMatchObject({ bookmarks: [], pages: [{ links: [] }] });
  });

  it('drops a comment on a deleted page that a kept comment replies to', async () => {
    const pdf = await createLabelledPdf('A', 2);
    const comment = pdf.context.obj({ Subtype: 'Text', Contents: PDFString.of('DELETED') });
    const IRT = addAnnotation(pdf.getPage(1), comment);
    addAnnotation(pdf.getPage(0), pdf.context.obj({ Subtype: 'Text', IRT }));
    expect(await dumpObjects(await assemble([pdf], [copyPage(0)]))).not.toContain('DELETED');
  });

  it('drops the field of a deleted page that shares its parent with a kept field', async () => {
    const pdf = await createLabelledPdf('A', 2);
    addTextField(pdf.getPage(0), 'applicant.name', 'Kept');
    addTextField(pdf.getPage(1), 'applicant.income', 'Deleted');
    const bytes = await assemble([pdf], [copyPage(0)]);
    expect((await readPdf(bytes)).pages[0].fields).toEqual({ 'applicant.name': 'Kept' });
    expect((await dumpObjects(bytes)).match(/^\/V /gm)).toHaveLength(1);
  });

  it('promotes the bookmarks below that of a deleted page', async () => {
    const pdf = await createLabelledPdf('A', 2);
    addBookmarks(pdf, [{ title: 'Chapter', pageIndex: 0, children: [createBookmark('Part', 1)] }]);
    const { bookmarks } = await readPdf(await assemble([pdf], [copyPage(1)]));
    expect(bookmarks).toEqual([createBookmark('Part', 0)]);
  });
});

describe('assemblePdf document structure', () => {
  const twoPagesOfEach = [copyPage(0), copyPage(1), copyPage(0, 1), copyPage(1, 1)];
  const createPair = () => Promise.all(['A', 'B'].map((label) => createLabelledPdf(label, 2)));

  it('keeps the nested bookmarks of each input', async () => {
    const pdfs = await createPair();
    addBookmarks(pdfs[0], [{ title: 'अध्याय', pageIndex: 0, children: [createBookmark('1.1', 1)] }]);
    addBookmarks(pdfs[1], [createBookmark('Annex', 1)]);
    expect((await readPdf(await assemble(pdfs, twoPagesOfEach))).bookmarks).toEqual([
      { title: 'अध्याय', pageIndex: 0, children: [createBookmark('1.1', 1)] },
      createBookmark('Annex', 3),
    ]);
  });

  it('keeps links apart when two inputs use one destination name', async () => {
    const pdfs = await createPair();
    for (const pdf of pdfs) addNamedLink(pdf, 1);
    const { pages } = await readPdf(await assemble(pdfs, twoPagesOfEach));
    expect(pages.map(({ links }) => links)).toEqual([[1], [], [3], []]);
  });

  it('moves a link with its reordered target', async () => {
    const pdf = await createLabelledPdf('A', 3);
    addNamedLink(pdf, 2);
    const { pages } = await readPdf(
      await assemble(
        [pdf],
        [2, 1, 0].map((index) => copyPage(index)),
      ),
    );
    expect(pages[2].links).toEqual([0]);
  });

  it('keeps a link whose destination was already missing, since it may have a border', async () => {
    const pdf = await createLabelledPdf('A', 1);
    addAnnotation(pdf.getPage(0), pdf.context.obj({ Subtype: 'Link', Dest: PDFString.of('none') }));
    expect(await dumpObjects(await assemble([pdf], [copyPage(0)]))).toContain('/Link');
  });

  it('keeps the values of two forms with the same field names', async () => {
    const pdfs = await createPair();
    addTextField(pdfs[0].getPage(0), 'name', 'First');
    addTextField(pdfs[1].getPage(0), 'name', 'Second');
    addTextField(pdfs[1].getPage(1), 'name_2', 'Third');
    const { pages } = await readPdf(await assemble(pdfs, twoPagesOfEach));
    expect(pages.map(({ fields }) => fields)).toEqual([
      { name: 'First' },
      {},
      { name_3: 'Second' },
      { name_2: 'Third' },
    ]);
  });

  it('keeps the attachments of each input', async () => {
    const pdfs = await createPair();
    await pdfs[0].attach(Uint8Array.of(1), 'a.xml');
    await pdfs[1].attach(Uint8Array.of(2), 'b.xml');
    const { attachmentNames } = await readPdf(await assemble(pdfs, twoPagesOfEach));
    expect(attachmentNames).toEqual(['a.xml', 'b.xml']);
  });

  it('keeps a hidden layer hidden', async () => {
    const pdf = await createLabelledPdf('A', 1);
    const layer = pdf.context.register(pdf.context.obj({ Type: 'OCG', Name: PDFString.of('Key') }));
    const properties = pdf.context.obj({ OCGs: [layer], D: { BaseState: 'OFF' } });
    pdf.catalog.set(PDFName.of('OCProperties'), properties);
    const { layers } = await readPdf(await assemble([pdf], [copyPage(0)]));
    expect(layers).toEqual([{ name: 'Key', visible: false }]);
  });

  it('keeps the title of a document that is only reordered', async () => {
    const pdf = await createLabelledPdf('A', 2);
    pdf.setTitle('Marks');
    expect((await readPdf(await assemble([pdf], [copyPage(1), copyPage(0)]))).title).toBe('Marks');
  });
});
