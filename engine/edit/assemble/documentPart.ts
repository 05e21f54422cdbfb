import {
  PDFArray,
  PDFCatalog,
  PDFDict,
  PDFName,
  PDFNull,
  PDFPageLeaf,
  PDFPageTree,
  PDFRawStream,
  PDFRef,
} from 'pdf-lib';
import type { PDFContext, PDFObject } from 'pdf-lib';

import type { LinkTarget } from './destinations';
import { listPageBoundRefs, type SourceDocument } from './sourceDocument';

const KIDS = PDFName.of('Kids');

/** Replaced in the output (/Parent, /Annots), or tied to other pages (article beads, parts). */
const OMITTED_PAGE_KEYS = new Set(['Parent', 'Annots', 'B', 'DPart'].map(PDFName.of));

/** An authoring tool's private data, which can hold the whole document. */
const PIECE_INFO = PDFName.of('PieceInfo');

/**
 * The pages that one output takes from one input. It copies objects to the output, each once, and
 * turns every reference to another page, or to its annotations and fields, into null. So nothing
 * of a page that was left out can reach the output.
 */
export class DocumentPart {
  /** True if the part has every page of its source. */
  readonly isComplete: boolean;
  private readonly includedRefs: Set<PDFRef>;
  private readonly outputRefs = new Map<PDFRef, PDFRef>();
  private readonly pendingObjects: [PDFRef, PDFObject][] = [];

  constructor(
    readonly source: SourceDocument,
    pageIndexes: number[],
    private readonly output: PDFContext,
  ) {
    const pages = pageIndexes.map((pageIndex) => source.pages[pageIndex]);
    this.isComplete = pages.length === source.pages.length;
    this.includedRefs = new Set(pages.flatMap(listPageBoundRefs));
    for (const page of pages) {
      this.outputRefs.set(page.ref, output.nextRef());
      if (!this.isComplete) source.resourcePruner.prunePage(page.dict);
    }
  }

  includes(ref: PDFRef): boolean {
    return this.includedRefs.has(ref);
  }

  hasTarget(target: LinkTarget): boolean {
    return target === undefined || this.includes(target);
  }

  /** The caller sets the page's /Parent. */
  copyPage(pageIndex: number): { ref: PDFRef; dict: PDFPageLeaf } {
    const page = this.source.pages[pageIndex];
    const dict = PDFPageLeaf.fromMapWithContext(new Map(), this.output);
    for (const [key, value] of page.dict.entries()) {
      if (!OMITTED_PAGE_KEYS.has(key) && key !== PIECE_INFO) dict.set(key, this.copy(value));
    }
    const annotationRefs = page.annotations
      .filter(({ target }) => this.hasTarget(target))
      .map(({ ref }) => this.copy(ref));
    if (annotationRefs.length > 0) dict.set(PDFName.Annots, this.output.obj(annotationRefs));

    const ref = this.copy(page.ref) as PDFRef;
    this.output.assign(ref, dict);
    return { ref, dict };
  }

  /** Copies `object` and all that it refers to. */
  copy(object: PDFObject): PDFObject {
    const copy = this.copyDirect(object);
    // A queue, since a chain of references can be longer than the call stack.
    for (let next = this.pendingObjects.pop(); next; next = this.pendingObjects.pop()) {
      this.output.assign(next[0], this.copyDirect(next[1]));
    }
    return copy;
  }

  /** Copies the objects that the part includes. */
  copyAll(objects: PDFObject[]): PDFObject[] {
    return objects.map((object) => this.copy(object)).filter((copy) => copy !== PDFNull);
  }

  /** Copies those of the entries at `keys` that `destination` lacks. */
  copyMissingEntries(source: PDFDict | undefined, destination: PDFDict, keys: PDFName[]): void {
    for (const key of keys) {
      const value = source?.get(key);
      if (value && !destination.has(key)) destination.set(key, this.copy(value));
    }
  }

  private copyDirect(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) return this.reserveRef(object);
    if (object instanceof PDFDict) return this.copyDict(object);
    if (object instanceof PDFArray) return this.copyElements(object.asArray());
    if (object instanceof PDFRawStream) {
      return PDFRawStream.of(this.copyDict(object.dict), object.contents);
    }
    return object;
  }

  private copyDict(dict: PDFDict): PDFDict {
    const copy = PDFDict.withContext(this.output);
    for (const [key, value] of dict.entries()) {
      if (key === PIECE_INFO) continue;
      const kids = key === KIDS ? dict.lookup(KIDS) : undefined;
      const valueCopy =
        kids instanceof PDFArray
          ? this.copyElements(kids.asArray().filter((kid) => !this.isExcluded(kid)))
          : this.copyDirect(value);
      if (valueCopy !== PDFNull) copy.set(key, valueCopy);
    }
    return copy;
  }

  private copyElements(elements: PDFObject[]): PDFArray {
    const copy = PDFArray.withContext(this.output);
    for (const element of elements) copy.push(this.copyDirect(element));
    return copy;
  }

  private isExcluded(object: PDFObject): boolean {
    return (
      object instanceof PDFRef && this.source.pageBoundRefs.has(object) && !this.includes(object)
    );
  }

  private reserveRef(ref: PDFRef): PDFObject {
    const knownRef = this.outputRefs.get(ref);
    if (knownRef) return knownRef;

    const object = this.source.document.context.lookup(ref);
    const isDocumentStructure =
      object instanceof PDFCatalog ||
      object instanceof PDFPageTree ||
      object instanceof PDFPageLeaf;
    if (!object || isDocumentStructure || this.isExcluded(ref)) return PDFNull;

    const outputRef = this.output.nextRef();
    this.outputRefs.set(ref, outputRef);
    this.pendingObjects.push([outputRef, object]);
    return outputRef;
  }
}
