import { getTargetRange, isOverLimit, type SizeLimit } from './compressGoal';
import { JPEG_MIME, PDF_MIME } from './files';
import type { Size } from './geometry';
import type { JpegSlotRule, SlotRule } from './kit';
import { getAspectRatio, isInkSubject, type PhotoSize } from './photoRule';

/** Covers the rounding of a 50 px side, and is too small to see. */
const ASPECT_RATIO_TOLERANCE = 0.02;

/** `width` and `height` are in pixels, after EXIF orientation. */
export interface JpegFacts extends Size {
  mime: typeof JPEG_MIME;
  sizeBytes: number;
  dpi?: number;
  /** See `isPlainJpeg`. */
  isPlain: boolean;
}

export interface PdfFacts {
  mime: typeof PDF_MIME;
  sizeBytes: number;
  needsPassword: boolean;
  isSigned: boolean;
}

/** What a file's bytes say about it. */
export type FileFacts = JpegFacts | PdfFacts;

export type SlotProblem =
  | 'wrongType'
  | 'hasPassword'
  | 'tooBig'
  /** Over the limit only where 1 KB is 1,000 bytes. */
  | 'nearLimit'
  | 'tooSmall'
  | 'wrongPixels'
  | 'wrongDpi'
  | 'unusualJpeg';

function hasAspectRatio({ width, height }: Size, aspectRatio: number): boolean {
  return Math.abs(width / height / aspectRatio - 1) <= ASPECT_RATIO_TOLERANCE;
}

function hasRequiredPixels(image: Size, size: PhotoSize): boolean {
  switch (size.kind) {
    case 'exact':
      return image.width === size.width && image.height === size.height;
    case 'ratio':
      return (
        image.width >= size.minWidth &&
        image.height >= size.minHeight &&
        hasAspectRatio(image, size.aspectRatio)
      );
    case 'any':
      return true;
  }
}

function findSizeProblem(facts: FileFacts, limit: SizeLimit): SlotProblem | undefined {
  const { minBytes, maxBytes } = getTargetRange(limit);
  if (isOverLimit(facts.sizeBytes, limit)) return 'tooBig';
  if (facts.sizeBytes < minBytes) return 'tooSmall';
  // A digital signature is worth more than the margin for a 1,000-byte KB.
  const isSigned = facts.mime === PDF_MIME && facts.isSigned;
  return facts.sizeBytes > maxBytes && !isSigned ? 'nearLimit' : undefined;
}

/** Every reason for which a portal may refuse the file. None means that it is ready. */
export function findSlotProblems(facts: FileFacts, rule: SlotRule): SlotProblem[] {
  const problems: SlotProblem[] = [];
  if (facts.mime !== rule.mime) problems.push('wrongType');
  if (facts.mime === PDF_MIME && facts.needsPassword) problems.push('hasPassword');
  const sizeProblem = findSizeProblem(facts, rule.limit);
  if (sizeProblem) problems.push(sizeProblem);
  if (facts.mime === JPEG_MIME && rule.mime === JPEG_MIME) {
    if (!hasRequiredPixels(facts, rule.size)) problems.push('wrongPixels');
    if (rule.dpi && Math.round(facts.dpi ?? 0) !== rule.dpi) problems.push('wrongDpi');
    if (!facts.isPlain) problems.push('unusualJpeg');
  }
  return problems;
}

/** Whether meeting `rule` cuts part of the picture off. The clean-up adds white around ink instead. */
export function needsCrop(image: Size, rule: JpegSlotRule): boolean {
  const aspectRatio = getAspectRatio(rule.size);
  if (aspectRatio === undefined || isInkSubject(rule.subject)) return false;
  return !hasAspectRatio(image, aspectRatio);
}
