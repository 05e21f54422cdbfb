import type { Rect, Rotation, Size } from '@/domain/geometry';
import type { PageNumberOptions } from '@/domain/pageNumbers';
import type { PageText } from '@/domain/pageText';

import type { PdfInput } from './documentJobs';

/** A page of one of the job's `inputs`. `rotation` is added to the page's own. */
export interface CopiedPage {
  kind: 'copied';
  inputIndex: number;
  pageIndex: number;
  rotation: Rotation;
}

/** A new page. `size` and each `rect` are in points, before `rotation`. */
export interface ImagePage {
  kind: 'images';
  size: Size;
  /** Upright RGB or greyscale JPEGs without metadata. They are embedded byte for byte. */
  images: { uri: string; rect: Rect }[];
  rotation: Rotation;
}

export type OutputPage = CopiedPage | ImagePage;

/** A PNG drawn over a page. */
export interface ImageStamp {
  imageUri: string;
  pageIndex: number;
  /** In points of the displayed page, before the rotation about its centre. */
  rect: Rect;
  /** Clockwise. */
  angleDegrees: number;
  /** 0 to 1. */
  opacity: number;
}

export interface WrittenPdf {
  sizeBytes: number;
}

/** No output has a digital signature, and only that of `lockPdf` has a password. */
export interface EditJobs {
  /** Parses each input once, however many outputs use it. */
  assemblePdf: {
    params: { inputs: PdfInput[]; outputs: { uri: string; pages: OutputPage[] }[] };
    result: WrittenPdf[];
  };

  stampImages: {
    params: { input: PdfInput; stamps: ImageStamp[]; outputUri: string };
    result: WrittenPdf;
  };

  stampPageNumbers: {
    params: { input: PdfInput; options: PageNumberOptions; outputUri: string };
    result: WrittenPdf;
  };

  /** Encrypts with AES-256. `password` replaces any password that the input has. */
  lockPdf: {
    params: { input: PdfInput; password: string; outputUri: string };
    result: WrittenPdf;
  };

  unlockPdf: { params: { input: PdfInput; outputUri: string }; result: WrittenPdf };

  extractText: { params: { input: PdfInput; pageIndex: number }; result: PageText };
}
