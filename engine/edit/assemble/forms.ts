import { PDFBool, PDFDict, PDFHexString, PDFName } from 'pdf-lib';
import type { PDFDocument, PDFObject } from 'pdf-lib';

import { getDict, getValue } from '../../document/dictValues';
import { decodeText, getElements, getIndirectDicts } from '../pdfObjects';
import type { DocumentPart } from './documentPart';

/** Defaults that fields inherit from their form (ISO 32000-1, 12.7.2). */
const INHERITED_KEYS = ['DA', 'Q'].map(PDFName.of);

/**
 * Joins the parts' forms into one. Fields of one name share one value, so a field whose name an
 * earlier part uses is renamed. XFA data is dropped: it describes the source's pages.
 */
export function writeForm(output: PDFDocument, parts: DocumentPart[]): void {
  const { context } = output;
  const fields: PDFObject[] = [];
  const calculationOrder: PDFObject[] = [];
  const fonts = context.obj({});
  const usedNames = new Set<string>();
  let needsAppearances = false;

  for (const part of parts) {
    const roots = part.source.rootFields.filter(({ ref }) => part.isComplete || part.includes(ref));
    if (roots.length === 0) continue;
    const form = getDict(part.source.document.catalog, 'AcroForm');
    const fieldRefs = part.copyAll(roots.map(({ ref }) => ref));
    const fieldDicts = fieldRefs.map((ref) => context.lookup(ref, PDFDict));
    for (const field of fieldDicts) part.copyMissingEntries(form, field, INHERITED_KEYS);
    renameFields(listNamedFields(fieldDicts), usedNames);

    const formFonts = getDict(getDict(form, 'DR'), 'Font');
    part.copyMissingEntries(formFonts, fonts, formFonts?.keys() ?? []);
    fields.push(...fieldRefs);
    calculationOrder.push(...part.copyAll(getElements(form, 'CO')));
    needsAppearances ||= getValue(form, 'NeedAppearances') === PDFBool.True;
  }

  if (fields.length === 0) return;
  const form = context.obj({
    Fields: fields,
    CO: calculationOrder,
    DR: { Font: fonts },
    NeedAppearances: needsAppearances,
  });
  output.catalog.set(PDFName.of('AcroForm'), context.register(form));
}

/** The topmost fields that have a name. A field without one passes its level on to its kids. */
function listNamedFields(roots: PDFDict[]): { field: PDFDict; name: string }[] {
  const namedFields = [];
  const candidates = new Set(roots);
  for (const field of candidates) {
    const name = decodeText(getValue(field, 'T'));
    if (name !== undefined) namedFields.push({ field, name });
    else for (const kid of getIndirectDicts(field, 'Kids')) candidates.add(kid.dict);
  }
  return namedFields;
}

function renameFields(fields: { field: PDFDict; name: string }[], usedNames: Set<string>): void {
  const ownNames = new Set(fields.map(({ name }) => name));
  const conflicts = [...ownNames].filter((name) => usedNames.has(name));
  for (const name of ownNames) usedNames.add(name);
  const newNames = new Map(conflicts.map((name) => [name, reserveUniqueName(name, usedNames)]));
  for (const { field, name } of fields) {
    const newName = newNames.get(name);
    if (newName) field.set(PDFName.of('T'), PDFHexString.fromText(newName));
  }
}

function reserveUniqueName(name: string, usedNames: Set<string>): string {
  let number = 2;
  while (usedNames.has(`${name}_${number}`)) number += 1;
  usedNames.add(`${name}_${number}`);
  return `${name}_${number}`;
}
