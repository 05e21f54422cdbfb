import { PDFArray, PDFDict, PDFName, PDFNumber, PDFRef } from 'pdf-lib';
import type { PDFDocument, PDFObject } from 'pdf-lib';

import { getDict, getName, getValue } from '../../document/dictValues';
import { decodeText, readNameTree } from '../pdfObjects';

/** The page that a link or a bookmark leads to. Undefined for a URL, or a destination not found. */
export type LinkTarget = PDFRef | undefined;

/**
 * Replaces named destinations with explicit ones (ISO 32000-1, 12.3.2). Names belong to their
 * document, and two merged documents often use the same ones.
 */
export class DestinationResolver {
  private readonly destinationsByName: Map<string, PDFObject>;

  constructor(private readonly document: PDFDocument) {
    const { catalog } = document;
    this.destinationsByName = readNameTree(getDict(getDict(catalog, 'Names'), 'Dests'));
    for (const [name, value] of getDict(catalog, 'Dests')?.entries() ?? []) {
      this.destinationsByName.set(name.decodeText(), value);
    }
  }

  /** Rewrites the destination of an annotation or a bookmark in place. */
  resolveLink(link: PDFDict): LinkTarget {
    const action = getDict(link, 'A');
    if (link.has(PDFName.of('Dest'))) return this.resolveEntry(link, 'Dest');
    if (action && getName(action, 'S') === 'GoTo') return this.resolveEntry(action, 'D');
    return undefined;
  }

  private resolveEntry(owner: PDFDict, key: string): LinkTarget {
    const name = decodeText(getValue(owner, key));
    const value =
      name === undefined
        ? getValue(owner, key)
        : owner.context.lookup(this.destinationsByName.get(name));
    const destination = value instanceof PDFDict ? getValue(value, 'D') : value;
    if (!(destination instanceof PDFArray)) return undefined;

    const [page, ...view] = destination.asArray();
    // The standard allows a page index only in a remote destination, but viewers accept it here.
    const pageRef =
      page instanceof PDFNumber ? this.document.getPages()[page.asNumber()]?.ref : page;
    if (!(pageRef instanceof PDFRef)) return undefined;
    owner.set(PDFName.of(key), owner.context.obj([pageRef, ...view]));
    return pageRef;
  }
}
