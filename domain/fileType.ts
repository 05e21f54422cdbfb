import { readAscii } from './bytes';
import type { ImageFormat } from './files';

/** PDF readers accept a header anywhere in the first 1,024 bytes. */
export const FILE_TYPE_HEAD_BYTES = 1024;

const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'mif1', 'msf1'];

/** Detects the type from the first FILE_TYPE_HEAD_BYTES of a file. */
export function detectFileType(head: Uint8Array): ImageFormat | 'pdf' | undefined {
  const text = readAscii(head, 0, FILE_TYPE_HEAD_BYTES);
  if (text.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (text.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (text.startsWith('RIFF') && text.startsWith('WEBP', 8)) return 'webp';
  if (text.startsWith('ftyp', 4) && HEIC_BRANDS.includes(text.slice(8, 12))) return 'heic';
  // A ZIP archive can store a PDF uncompressed near its start.
  if (text.includes('%PDF-') && !text.startsWith('PK\x03\x04')) return 'pdf';
  return undefined;
}
