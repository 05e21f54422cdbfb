import type { PDFDocument } from 'pdf-lib';

import { deleteKeys, getDict, getValue } from './dictValues';
import { findReachableDicts } from './objectGraph';

/**
 * A rewrite invalidates every digital signature, and viewers then report the file as tampered
 * with. This leaves each signature field unsigned, with its appearance still on the page.
 */
export function removeSignatures(pdf: PDFDocument): void {
  for (const dict of findReachableDicts(pdf.context)) {
    if (getValue(getDict(dict, 'V'), 'ByteRange')) deleteKeys(dict, ['V', 'Lock']);
  }
  // Certification, usage rights and validation data (ISO 32000-2, 12.8.6 and 12.8.4.3).
  deleteKeys(pdf.catalog, ['Perms', 'DSS']);
  deleteKeys(getDict(pdf.catalog, 'AcroForm'), ['SigFlags']);
}
