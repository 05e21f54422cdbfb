import { PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib';

import { listContentStreams, listNames, readContent } from '../contentStreams';
import { getDict, getName, getValue } from '../../document/dictValues';
import { getIndirectDicts } from '../pdfObjects';

/** Colour spaces are not pruned: content can use one without naming it (ISO 32000-1, 8.6.5.6). */
const NAMED_CATEGORIES = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'].map(
  PDFName.of,
);

/** Undefined where content could not be decoded, and so may use any name. */
type UsedNames = Set<PDFName> | undefined;

/**
 * Reduces resource dictionaries to what their content uses. Many writers give every page one
 * dictionary that lists the images of the whole document, and a copy of one page would carry them.
 */
export class ResourcePruner {
  private readonly inheritedNamesByOwner = new Map<PDFDict, UsedNames>();

  prunePage(page: PDFDict): void {
    const streams = listContentStreams(page).map((stream) => page.context.lookup(stream));
    const appearances = getIndirectDicts(page, 'Annots').flatMap(({ dict }) =>
      listAppearanceStreams(getDict(dict, 'AP')),
    );
    this.pruneOwner(page, streams, appearances);
  }

  /** Returns the names that `owner` uses but does not define: readers seek those in its parent. */
  private pruneOwner(
    owner: PDFDict,
    streams: (PDFObject | undefined)[],
    children: PDFObject[] = [],
  ): UsedNames {
    if (this.inheritedNamesByOwner.has(owner)) return this.inheritedNamesByOwner.get(owner);
    // A form may draw itself; this entry ends the recursion.
    this.inheritedNamesByOwner.set(owner, new Set());

    const resources = getDict(owner, 'Resources');
    const names = this.findUsedNames(streams, resources, children);
    if (names && resources) {
      owner.set(PDFName.Resources, selectResources(resources, names));
      for (const name of names) if (findResources(resources, name).length > 0) names.delete(name);
    }
    this.inheritedNamesByOwner.set(owner, names);
    return names;
  }

  private findUsedNames(
    streams: (PDFObject | undefined)[],
    resources: PDFDict | undefined,
    children: PDFObject[],
  ): UsedNames {
    const content = readContent(streams);
    if (content === undefined) return undefined;

    const names = new Set<PDFName>();
    const pendingChildren = new Set(children);
    const addName = (name: PDFName) => {
      names.add(name);
      for (const resource of findResources(resources, name)) pendingChildren.add(resource);
    };
    listNames(content).forEach(addName);
    for (const child of pendingChildren) {
      const inheritedNames = this.pruneResource(child);
      if (!inheritedNames) return undefined;
      inheritedNames.forEach(addName);
    }
    return names;
  }

  /** Forms, tiling patterns, soft masks and Type 3 fonts have content of their own. */
  private pruneResource(resource: PDFObject): UsedNames {
    if (resource instanceof PDFStream) {
      const hasContent = resource.dict.has(PDFName.of('BBox'));
      return hasContent ? this.pruneOwner(resource.dict, [resource]) : new Set();
    }
    if (!(resource instanceof PDFDict)) return new Set();
    if (getName(resource, 'Subtype') === 'Type3') {
      return this.pruneOwner(resource, listValues(getDict(resource, 'CharProcs')));
    }
    const maskGroup = getValue(getDict(resource, 'SMask'), 'G');
    return maskGroup instanceof PDFStream ? this.pruneResource(maskGroup) : new Set();
  }
}

function listValues(dict: PDFDict | undefined): PDFObject[] {
  return dict?.values().flatMap((value) => dict.context.lookup(value) ?? []) ?? [];
}

/** Each appearance is a stream, or a dictionary with a stream for each state. */
function listAppearanceStreams(appearances: PDFDict | undefined): PDFObject[] {
  return listValues(appearances).flatMap((value) =>
    value instanceof PDFDict ? listValues(value) : [value],
  );
}

function findResources(resources: PDFDict | undefined, name: PDFName): PDFObject[] {
  const matches: PDFObject[] = [];
  for (const category of NAMED_CATEGORIES) {
    const entries = resources?.lookup(category);
    const resource = entries instanceof PDFDict ? entries.lookup(name) : undefined;
    if (resource) matches.push(resource);
  }
  return matches;
}

/** Returns a new dictionary, since other pages may share `resources`. */
function selectResources(resources: PDFDict, names: Set<PDFName>): PDFDict {
  const selection = resources.clone();
  for (const category of NAMED_CATEGORIES) {
    const entries = resources.lookup(category);
    if (!(entries instanceof PDFDict)) continue;
    const usedEntries = PDFDict.withContext(resources.context);
    for (const name of names) {
      const resource = entries.get(name);
      if (resource) usedEntries.set(name, resource);
    }
    selection.set(category, usedEntries);
  }
  return selection;
}
