import { BYTES_PER_KB } from './compressGoal';
import { JPEG_MIME, PDF_MIME, type OutputMime } from './files';

/** File systems allow 255 bytes; the remainder is for a size suffix, a counter and an extension. */
const MAX_STEM_BYTES = 200;
const FALLBACK_STEM = 'File';

const EXTENSIONS: Record<OutputMime, string> = { [JPEG_MIME]: 'jpg', [PDF_MIME]: 'pdf' };

/** One to five ASCII characters that start with a letter, so "Marks 10.5" has no extension. */
const EXTENSION = /^(.+)\.([a-z][a-z0-9]{0,4})$/i;
const FILE_TYPE_SUFFIXES = /(\s*\.(jpe?g|pdf|png|webp|hei[cf]))+$/i;
const SIZE_SUFFIX = /_\d+KB( \(\d+\))?$/;
const COUNTER_SUFFIX = / \((\d{1,3})\)$/;

const RESERVED_CHARACTERS = /["*/:<>?\\|]/g;
/** Controls, direction marks, zero-width spaces and lone surrogates. Hindi needs ZWJ and ZWNJ. */
const INVISIBLE_CHARACTERS = /(?![\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;
const LEADING_PADDING = /^[. \u200c\u200d]+/;
const TRAILING_PADDING = /[. ]+$/;

/** `extension` has no dot, and is empty when `name` has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const match = EXTENSION.exec(name);
  return match ? { stem: match[1], extension: match[2] } : { stem: name, extension: '' };
}

/** Makes `text` safe as one path segment on Android, FAT and Windows. The result can be empty. */
export function sanitizeFileStem(text: string): string {
  const visibleText = text
    .replace(/[\t\n\r]/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(RESERVED_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .replace(LEADING_PADDING, '');
  return truncateUtf8(visibleText, MAX_STEM_BYTES).replace(TRAILING_PADDING, '');
}

/** Returns a sanitized name that ends in the extension of `mime`, and in no other file type's. */
export function buildFileName(stem: string, mime: OutputMime): string {
  return `${getOutputStem(stem)}.${EXTENSIONS[mime]}`;
}

/** Returns a name such as Marksheet_48KB.pdf. It replaces a size suffix in `sourceName`. */
export function buildSizedFileName(sourceName: string, sizeBytes: number, mime: OutputMime) {
  const stem = getOutputStem(sourceName).replace(SIZE_SUFFIX, '');
  return `${stem}_${Math.ceil(sizeBytes / BYTES_PER_KB)}KB.${EXTENSIONS[mime]}`;
}

/** Returns a stem such as Photo_2027-01-31, with the local date. */
export function buildDatedStem(prefix: string, date = new Date()): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${prefix}_${date.getFullYear()}-${month}-${day}`;
}

/** Ignores case and Unicode composition, as the Downloads file system does. */
export function isSameName(first: string, second: string): boolean {
  return first.normalize('NFC').toLowerCase() === second.normalize('NFC').toLowerCase();
}

/** Returns `name`, or the first of "name (2)", "name (3)" and so on that is not taken. */
export async function getUniqueName(
  name: string,
  isTaken: (candidate: string) => boolean | Promise<boolean>,
): Promise<string> {
  const { stem, extension } = splitFileName(name);
  const baseStem = stem.replace(COUNTER_SUFFIX, '');
  let counter = Number(COUNTER_SUFFIX.exec(stem)?.[1] ?? 1);
  let candidate = name;
  while (await isTaken(candidate)) {
    counter += 1;
    candidate = `${baseStem} (${counter})${extension && `.${extension}`}`;
  }
  return candidate;
}

/**
 * As `getUniqueName`, for a title or a directory. The counter goes last, because the text after
 * the dot in "B.Ed" is not an extension.
 */
export async function getUniqueLabel(
  label: string,
  isTaken: (candidate: string) => boolean | Promise<boolean>,
): Promise<string> {
  let candidate = label;
  for (let counter = 2; await isTaken(candidate); counter++) candidate = `${label} (${counter})`;
  return candidate;
}

function getOutputStem(text: string): string {
  return sanitizeFileStem(sanitizeFileStem(text).replace(FILE_TYPE_SUFFIXES, '')) || FALLBACK_STEM;
}

function truncateUtf8(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let truncated = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxBytes) break;
    truncated += character;
  }
  return truncated;
}
