import {
  concatTransformationMatrix,
  drawObject,
  JpegEmbedder,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFPageLeaf,
  popGraphicsState,
  pushGraphicsState,
} from 'pdf-lib';
import type { PDFContext, PDFRef } from 'pdf-lib';

import { addRotation } from '@/domain/geometry';

import type { CopiedPage, ImagePage, OutputPage } from '../../protocol/editJobs';
import { getPageRotation } from '../pageGeometry';
import { writeBookmarks } from './bookmarks';
import { copyDocumentProperties, writeAttachments, writeLayers } from './catalogEntries';
import { DocumentPart } from './documentPart';
import { writeForm } from './forms';
import type { SourceDocument } from './sourceDocument';

export interface AssemblyIo {
  readFile(uri: string): Promise<Uint8Array>;
  /** Awaited before each page. */
  onPage(): Promise<void>;
}

/** Builds a document that holds only objects that `pages` use. */
export async function assembleDocument(
  sources: SourceDocument[],
  pages: OutputPage[],
  io: AssemblyIo,
): Promise<PDFDocument> {
  const output = await PDFDocument.create({ updateMetadata: false });
  const { context, catalog } = output;
  const copiedPages = pages.filter((page) => page.kind === 'copied');
  const partsByPage = createParts(sources, copiedPages, context);

  const treeRef = catalog.get(PDFName.of('Pages')) as PDFRef;
  for (const page of pages) {
    await io.onPage();
    const { ref, dict } =
      page.kind === 'copied'
        ? partsByPage.get(page)!.copyPage(page.pageIndex)
        : await createImagePage(page, context, io);
    dict.set(PDFName.Rotate, PDFNumber.of(addRotation(getPageRotation(dict), page.rotation)));
    dict.setParent(treeRef);
    catalog.Pages().pushLeafNode(ref);
  }

  const parts = [...new Set(partsByPage.values())];
  writeBookmarks(output, parts);
  writeForm(output, parts);
  writeLayers(output, parts);
  writeAttachments(output, parts);
  if (parts.length === 1 && parts[0].isComplete) copyDocumentProperties(output, parts[0]);
  return output;
}

/** A repeated page goes into a further part, since an annotation belongs to one page. */
function createParts(
  sources: SourceDocument[],
  pages: CopiedPage[],
  output: PDFContext,
): Map<CopiedPage, DocumentPart> {
  const groups: { inputIndex: number; pagesByIndex: Map<number, CopiedPage> }[] = [];
  for (const page of pages) {
    const { inputIndex, pageIndex } = page;
    assertPageIndex(pageIndex, sources[inputIndex].pages.length);
    const group = groups.find(
      (other) => other.inputIndex === inputIndex && !other.pagesByIndex.has(pageIndex),
    );
    if (group) group.pagesByIndex.set(pageIndex, page);
    else groups.push({ inputIndex, pagesByIndex: new Map([[pageIndex, page]]) });
  }
  return new Map(
    groups.flatMap(({ inputIndex, pagesByIndex }) => {
      const part = new DocumentPart(sources[inputIndex], [...pagesByIndex.keys()], output);
      return [...pagesByIndex.values()].map((page) => [page, part] as const);
    }),
  );
}

function assertPageIndex(pageIndex: number, pageCount: number): void {
  if (pageIndex < 0 || pageIndex >= pageCount) {
    throw new RangeError(`pageIndex ${pageIndex} is out of range: pageCount is ${pageCount}`);
  }
}

async function createImagePage({ size, images }: ImagePage, output: PDFContext, io: AssemblyIo) {
  const xObjects: Record<string, PDFRef> = {};
  const operators = [];
  for (const [index, { uri, rect }] of images.entries()) {
    const name = `Image${index}`;
    // JpegEmbedder ignores byteOffset, so it needs a buffer of its own.
    const embedder = await JpegEmbedder.for(new Uint8Array(await io.readFile(uri)));
    xObjects[name] = await embedder.embedIntoContext(output);
    const bottom = size.height - rect.y - rect.height;
    operators.push(
      pushGraphicsState(),
      concatTransformationMatrix(rect.width, 0, 0, rect.height, rect.x, bottom),
      drawObject(name),
      popGraphicsState(),
    );
  }
  const entries = output.obj({
    Type: 'Page',
    MediaBox: [0, 0, size.width, size.height],
    Resources: { XObject: xObjects },
    Contents: output.register(output.stream(operators.join('\n'))),
  });
  const dict = PDFPageLeaf.fromMapWithContext(entries.asMap(), output);
  return { ref: output.register(dict), dict };
}
