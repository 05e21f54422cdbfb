import { PDFName, PDFPageLeaf, type PDFDocument, type PDFRef } from 'pdf-lib';

import { removeSignatures } from '../../document/removeSignatures';
import { getDict, getName } from '../../document/dictValues';
import { getIndirectDicts, listAncestry } from '../pdfObjects';
import type { IndirectDict } from '../pdfObjects';

import { readBookmarks, type Bookmark } from './bookmarks';
import { DestinationResolver, type LinkTarget } from './destinations';
import { ResourcePruner } from './resourcePruner';

export interface SourceAnnotation extends IndirectDict {
  /** Set for a link. */
  target: LinkTarget;
  /** For a widget, the widget and the fields above it, root last. Empty for other annotations. */
  fields: IndirectDict[];
}

export interface SourceDocumentPage extends IndirectDict {
  annotations: SourceAnnotation[];
}

/** An input, indexed once for all the outputs that take pages from it. */
export interface SourceDocument {
  document: PDFDocument;
  pages: SourceDocumentPage[];
  /** Pages, annotations and fields: the objects that an output may hold only with their page. */
  pageBoundRefs: Set<PDFRef>;
  rootFields: IndirectDict[];
  bookmarks: Bookmark[];
  resourcePruner: ResourcePruner;
}

/** Modifies `document`, which must not be saved afterwards. */
export function indexSourceDocument(document: PDFDocument): SourceDocument {
  removeSignatures(document);
  const destinations = new DestinationResolver(document);
  const pages = document.getPages().map(({ ref, node }) => {
    setInheritedEntries(node);
    return { ref, dict: node, annotations: readAnnotations(node, destinations) };
  });

  // Some writers leave a page's widgets out of /Fields.
  const listedFields = getIndirectDicts(getDict(document.catalog, 'AcroForm'), 'Fields');
  const widgetRoots = pages.flatMap((page) =>
    page.annotations.flatMap(({ fields }) => fields.slice(-1)),
  );
  const rootFields = new Map([...listedFields, ...widgetRoots].map((field) => [field.ref, field]));

  return {
    document,
    pages,
    pageBoundRefs: new Set(pages.flatMap(listPageBoundRefs)),
    rootFields: [...rootFields.values()],
    bookmarks: readBookmarks(getDict(document.catalog, 'Outlines'), destinations),
    resourcePruner: new ResourcePruner(),
  };
}

export function listPageBoundRefs(page: SourceDocumentPage): PDFRef[] {
  const objects = page.annotations.flatMap((annotation) => [annotation, ...annotation.fields]);
  return [page.ref, ...objects.map(({ ref }) => ref)];
}

function setInheritedEntries(page: PDFPageLeaf): void {
  for (const key of PDFPageLeaf.InheritableEntries.map(PDFName.of)) {
    const value = page.getInheritableAttribute(key);
    if (value) page.set(key, value);
  }
}

function readAnnotations(page: PDFPageLeaf, destinations: DestinationResolver): SourceAnnotation[] {
  return getIndirectDicts(page, 'Annots').map((annotation) => {
    // A form button can have a destination too, but it stays when its target does not.
    const target = destinations.resolveLink(annotation.dict);
    return {
      ...annotation,
      target: getName(annotation.dict, 'Subtype') === 'Link' ? target : undefined,
      fields: getName(annotation.dict, 'Subtype') === 'Widget' ? listAncestry(annotation) : [],
    };
  });
}
