function hasKeywordAt(bytes: Uint8Array, offset: number, keyword: string): boolean {
  for (let index = 0; index < keyword.length; index++) {
    if (bytes[offset + index] !== keyword.charCodeAt(index)) return false;
  }
  return true;
}

/**
 * A complete PDF has `startxref` after its last object (ISO 32000-1, 7.5.5). PDFium would open
 * many truncated files, and draw their missing content as blank.
 */
export function isTruncatedPdf(bytes: Uint8Array): boolean {
  for (let offset = bytes.length - 1; offset >= 0; offset--) {
    if (hasKeywordAt(bytes, offset, 'startxref')) return false;
    if (hasKeywordAt(bytes, offset, 'endobj')) return true;
  }
  return true;
}
