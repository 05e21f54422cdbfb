import { createCrop, FULL_CROP, getCropRegion, type Crop } from '@/domain/crop';
import type { ImageSource } from '@/domain/files';
import { fitInside, type Size } from '@/domain/geometry';
import { limitPixelCount, scalePixelSize } from '@/domain/jpegSettings';
import { getOutputSize } from '@/domain/photoOutput';
import { getAspectRatio, isInkSubject, type InkSubject, type PhotoRule } from '@/domain/photoRule';
import { scaleProgress } from '@/domain/progress';
import type { DecodedImage } from '@/services/images';

import { createJobUri, type OperationContext } from '../context';
import { withImage } from '../image/withImage';
import { cropSource, decodeCrop } from './cropSource';
import { encodePhoto, PREPARED_PROGRESS, type PhotoFile } from './encodePhoto';

/** Decoding more pixels than the result has lets the resize filter them, and rounds a crop less. */
const OVERSAMPLING = 2;
/** The clean-up tells a thin stroke from paper grain only at a resolution like this. */
const MIN_CLEAN_UP_SIDE_PX = 1200;
const MAX_CLEAN_UP_PIXEL_COUNT = 4_000_000;
const INTERMEDIATE_QUALITY = 100;

export interface PhotoRequest {
  source: ImageSource;
  rule: PhotoRule;
  /**
   * Must have the rule's aspect ratio, except with the clean-up, which adds white around another
   * shape. The default is the whole picture with the clean-up, else the largest centred crop.
   */
  crop?: Crop;
  /** Whether to whiten the paper of an ink subject. Defaults to true. */
  isCleaned?: boolean;
}

/** Crops, cleans and resizes `source`, and encodes it to meet `rule`. */
export function makePhoto(request: PhotoRequest, context: OperationContext): Promise<PhotoFile> {
  return encodePhoto(preparePhoto(request, context), request.rule, context);
}

/** The picture at the result's pixels. The caller must release it. */
export async function preparePhoto(
  { source, rule, crop: chosenCrop, isCleaned = true }: PhotoRequest,
  context: OperationContext,
): Promise<DecodedImage> {
  const inkSubject = isCleaned && isInkSubject(rule.subject) ? rule.subject : undefined;
  const crop =
    chosenCrop ?? (inkSubject ? FULL_CROP : createCrop(source, getAspectRatio(rule.size)));
  const size = getOutputSize(rule, getCropRegion(crop, source));
  const pendingImage = inkSubject
    ? decodeCleanedCrop({ source, crop }, inkSubject, size, context)
    : decodeCrop({ source, crop }, OVERSAMPLING * Math.max(size.width, size.height), context);
  return withImage(pendingImage, (image) => image.transform({ resize: size }));
}

async function decodeCleanedCrop(
  request: { source: ImageSource; crop: Crop },
  subject: InkSubject,
  outputSize: Size,
  context: OperationContext,
): Promise<DecodedImage> {
  const { engine, images } = context.services;
  const maxSize = limitPixelCount(outputSize, MAX_CLEAN_UP_PIXEL_COUNT);
  const maxSidePx = Math.max(MIN_CLEAN_UP_SIDE_PX, maxSize.width, maxSize.height);
  const cropped = await cropSource({ ...request, maxSidePx }, context);
  // The engine enlarges into blocks, so any enlarging is left to the caller's resize.
  const enlargement = Math.max(1, fitInside(cropped, maxSize).width / cropped.width);
  const size = scalePixelSize(maxSize, 1 / enlargement);
  const outputUri = createJobUri(context, 'jpg');
  await engine.run(
    'cleanInk',
    { inputUri: cropped.uri, outputUri, subject, size, quality: INTERMEDIATE_QUALITY },
    { signal: context.signal, onProgress: scaleProgress(context.onProgress, 0, PREPARED_PROGRESS) },
  );
  return images.decode({ uri: outputUri, format: 'jpeg' }, size);
}
