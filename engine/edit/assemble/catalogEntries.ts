import { PDFDict, PDFHexString, PDFName, type PDFDocument, type PDFObject } from 'pdf-lib';

import { getDict, getName } from '../../document/dictValues';
import { getElements, readNameTree } from '../pdfObjects';
import type { DocumentPart } from './documentPart';

/** Entries that describe a whole document: its tags, XMP metadata and viewer settings. */
const WHOLE_DOCUMENT_KEYS = [
  'StructTreeRoot',
  'MarkInfo',
  'Metadata',
  'Lang',
  'ViewerPreferences',
  'OutputIntents',
].map(PDFName.of);

const ATTACHMENT_KEY_DIGIT_COUNT = 6;

/** For an output that is one document with its pages reordered or rotated. */
export function copyDocumentProperties(output: PDFDocument, part: DocumentPart): void {
  const { catalog, context } = part.source.document;
  part.copyMissingEntries(catalog, output.catalog, WHOLE_DOCUMENT_KEYS);
  const { Info } = context.trailerInfo;
  if (Info && context.lookup(Info) instanceof PDFDict)
    output.context.trailerInfo.Info = part.copy(Info);
}

/** Keeps the attached files of each document that the output has in full. */
export function writeAttachments(output: PDFDocument, parts: DocumentPart[]): void {
  const files = parts
    .filter((part) => part.isComplete)
    .flatMap((part) => {
      const tree = getDict(getDict(part.source.document.catalog, 'Names'), 'EmbeddedFiles');
      return part.copyAll([...readNameTree(tree).values()]);
    });
  if (files.length === 0) return;
  // The keys must be unique and sorted. Viewers show the name in each file's own dictionary.
  const pairs = files.flatMap((file, index) => [
    PDFHexString.fromText(String(index).padStart(ATTACHMENT_KEY_DIGIT_COUNT, '0')),
    file,
  ]);
  output.catalog.set(PDFName.of('Names'), output.context.obj({ EmbeddedFiles: { Names: pairs } }));
}

/** Keeps hidden layers hidden (ISO 32000-1, 8.11.4). */
export function writeLayers(output: PDFDocument, parts: DocumentPart[]): void {
  const groups: PDFObject[] = [];
  const hiddenGroups: PDFObject[] = [];
  const order: PDFObject[] = [];
  const usageRules: PDFObject[] = [];
  for (const part of parts) {
    const properties = getDict(part.source.document.catalog, 'OCProperties');
    const defaults = getDict(properties, 'D');
    const allGroups = getElements(properties, 'OCGs');
    groups.push(...part.copyAll(allGroups));
    hiddenGroups.push(...part.copyAll(listHiddenGroups(allGroups, defaults)));
    order.push(...part.copyAll(getElements(defaults, 'Order')));
    usageRules.push(...part.copyAll(getElements(defaults, 'AS')));
  }
  if (groups.length === 0) return;
  const properties = { OCGs: groups, D: { OFF: hiddenGroups, Order: order, AS: usageRules } };
  output.catalog.set(PDFName.of('OCProperties'), output.context.obj(properties));
}

function listHiddenGroups(groups: PDFObject[], defaults: PDFDict | undefined): PDFObject[] {
  if (getName(defaults, 'BaseState') !== 'OFF') return getElements(defaults, 'OFF');
  const visibleGroups = new Set(getElements(defaults, 'ON'));
  return groups.filter((group) => !visibleGroups.has(group));
}
