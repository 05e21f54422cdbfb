import { getTargetRange } from './compressGoal';
import { buildDatedStem, buildFileName } from './fileNames';
import { JPEG_MIME } from './files';
import { fitInside, type Size } from './geometry';
import { limitPixelCount } from './jpegSettings';
import type { PhotoRule, PhotoSubject } from './photoRule';

/** Where a rule leaves the pixels open, each gets this much of the limit: about quality 80. */
const BITS_PER_PIXEL = 1.2;
/** A form shows a photo a few centimetres wide, so more pixels than this add nothing. */
const MAX_OPEN_PIXEL_COUNT = 2_000_000;
/** A crop that is enlarged by more than this looks blurred. */
const MAX_SHARP_ENLARGEMENT = 1.6;

const NAME_PREFIXES: Record<PhotoSubject, string> = {
  portrait: 'Photo',
  signature: 'Signature',
  thumb: 'Thumb',
  declaration: 'Declaration',
  other: 'Photo',
};

/** The result's pixels for a crop of `cropSize` pixels. Only a rule's own numbers enlarge it. */
export function getOutputSize({ size, limit }: PhotoRule, cropSize: Size): Size {
  if (size.kind === 'exact') return { width: size.width, height: size.height };
  const budgetPixelCount = (getTargetRange(limit).maxBytes * 8) / BITS_PER_PIXEL;
  const maxPixelCount = Math.min(MAX_OPEN_PIXEL_COUNT, budgetPixelCount);
  if (size.kind === 'any') return limitPixelCount(cropSize, maxPixelCount);

  const { aspectRatio, minWidth, minHeight } = size;
  const coveringHeight = Math.max(cropSize.height, cropSize.width / aspectRatio);
  const budgetHeight = Math.min(coveringHeight, Math.sqrt(maxPixelCount / aspectRatio));
  const height = Math.ceil(Math.max(Math.floor(budgetHeight), minHeight, minWidth / aspectRatio));
  return { width: Math.round(height * aspectRatio), height };
}

export function isVisiblyEnlarged(cropSize: Size, outputSize: Size): boolean {
  return fitInside(cropSize, outputSize).width > MAX_SHARP_ENLARGEMENT * cropSize.width;
}

export function buildPhotoName({ fileName, subject }: PhotoRule): string {
  return buildFileName(fileName || buildDatedStem(NAME_PREFIXES[subject]), JPEG_MIME);
}
