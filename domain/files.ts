import type { Size } from './geometry';

export const PDF_MIME = 'application/pdf';
export const JPEG_MIME = 'image/jpeg';
export type OutputMime = typeof PDF_MIME | typeof JPEG_MIME;

/** The same in every language. */
export const FORMAT_LABELS: Record<OutputMime, string> = { [PDF_MIME]: 'PDF', [JPEG_MIME]: 'JPG' };

/** A file from a picker, another app, the Library or an earlier tool, not yet validated. */
export interface PickedFile {
  uri: string;
  /** The display name. Absent for a camera photo or a scanned page. */
  name?: string;
}

interface SourceBase {
  id: string;
  /** A byte-exact copy of the picked file in the job directory. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heic';

/** `width` and `height` are in pixels, after EXIF orientation. */
export interface ImageSource extends SourceBase, Size {
  kind: 'image';
  format: ImageFormat;
}

export interface PdfSource extends SourceBase {
  kind: 'pdf';
  /** One entry per page, in points, as displayed: CropBox and /Rotate applied. */
  pageSizes: Size[];
  isSigned: boolean;
  /** True for any encrypted PDF, including one that opens without a password. */
  isEncrypted: boolean;
  /** The password that opened the file. Held in memory only. */
  password?: string;
}

export type Source = ImageSource | PdfSource;
export type SourceKind = Source['kind'];

/** A fact about a result that the user must be told. */
export type ResultNotice =
  | 'unchanged'
  | 'convertedToJpeg'
  | 'padded'
  | 'pagesRasterized'
  | 'passwordRemoved'
  | 'passwordKept'
  | 'signatureKept'
  | 'signatureRemoved';

/** The output of an operation, in the job directory until the user saves it. */
export interface ResultFile {
  uri: string;
  /** The suggested file name, with its extension. */
  name: string;
  mime: OutputMime;
  sizeBytes: number;
  pageCount: number;
  /** Pixels; JPEG only. */
  width?: number;
  height?: number;
  cardType?: string;
  /** The password that opens a locked result, for its preview. Held in memory only. */
  password?: string;
  notices: ResultNotice[];
}

export function getFileKind({ mime }: { mime: OutputMime }): SourceKind {
  return mime === PDF_MIME ? 'pdf' : 'image';
}

export function sumSizeBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}
