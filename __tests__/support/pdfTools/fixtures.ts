import { PDFDocument, PDFHexString, PDFName, PDFString, StandardFonts } from 'pdf-lib';
import type { PDFDict, PDFPage, PDFRef } from 'pdf-lib';

export const PAGE_SIZE = { width: 400, height: 600 };

/** Page n shows the text `<label> n`. */
export async function createLabelledPdf(label: string, pageCount: number): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = pdf.addPage([PAGE_SIZE.width, PAGE_SIZE.height]);
    page.drawText(`${label} ${pageNumber}`, { x: 150, y: 300, size: 12, font });
  }
  return pdf;
}

export function setContent(page: PDFPage, content: string): void {
  const { context } = page.doc;
  page.node.set(PDFName.Contents, context.register(context.flateStream(content)));
}

/** A grey image of one row, whose pixels are the uncompressed bytes of `marker`. */
export function addMarkerImage(pdf: PDFDocument, marker: string): PDFRef {
  const entries = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  return pdf.context.register(
    pdf.context.stream(marker, { ...entries, Width: marker.length, Height: 1 }),
  );
}

export function addAnnotation(page: PDFPage, entries: PDFDict): PDFRef {
  const { context } = page.doc;
  entries.set(PDFName.of('Rect'), context.obj([10, 10, 90, 40]));
  const ref = context.register(entries);
  page.node.addAnnot(ref);
  return ref;
}

/** Links page 1 to the page at `pageIndex`, through the named destination `target`. */
export function addNamedLink(pdf: PDFDocument, pageIndex: number): void {
  const name = PDFString.of('target');
  const names = { Dests: { Names: [name, [pdf.getPage(pageIndex).ref, 'Fit']] } };
  pdf.catalog.set(PDFName.of('Names'), pdf.context.obj(names));
  addAnnotation(pdf.getPage(0), pdf.context.obj({ Subtype: 'Link', A: { S: 'GoTo', D: name } }));
}

export interface BookmarkFixture {
  title: string;
  pageIndex: number;
  children: BookmarkFixture[];
}

export function addBookmarks(pdf: PDFDocument, bookmarks: BookmarkFixture[]): void {
  const { context } = pdf;
  const addLevel = (items: BookmarkFixture[], parentRef: PDFRef) => {
    const refs = items.map(() => context.nextRef());
    items.forEach(({ title, pageIndex, children }, index) => {
      const item = context.obj({
        Title: PDFHexString.fromText(title),
        Dest: [pdf.getPage(pageIndex).ref, 'Fit'],
        Parent: parentRef,
        Next: refs[index + 1],
        ...addLevel(children, refs[index]),
      });
      context.assign(refs[index], item);
    });
    return { First: refs[0], Last: refs.at(-1) };
  };
  const rootRef = context.nextRef();
  context.assign(rootRef, context.obj(addLevel(bookmarks, rootRef)));
  pdf.catalog.set(PDFName.of('Outlines'), rootRef);
}

export function addTextField(page: PDFPage, name: string, value: string): void {
  const field = page.doc.getForm().createTextField(name);
  field.setText(value);
  field.addToPage(page);
}

/** A signed, certifying signature field on page 1. Its cryptographic content is a placeholder. */
export function addDigitalSignature(pdf: PDFDocument): void {
  const { context, catalog } = pdf;
  const value = context.register(
    context.obj({ Type: 'Sig', ByteRange: [0, 1, 2, 3], Contents: PDFHexString.of('3082') }),
  );
  const widget = context.obj({ Subtype: 'Widget', FT: 'Sig', T: PDFString.of('Signer'), V: value });
  const form = { Fields: [addAnnotation(pdf.getPage(0), widget)], SigFlags: 3 };
  catalog.set(PDFName.of('AcroForm'), context.obj(form));
  catalog.set(PDFName.of('Perms'), context.obj({ DocMDP: value }));
}
