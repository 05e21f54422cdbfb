import {
  getGoalLimit,
  getPaddingBytes,
  getTargetRange,
  type CompressGoal,
  type SizeLimit,
} from '@/domain/compressGoal';
import { throwIfAborted } from '@/domain/errors';
import type { ImageSource, ResultNotice } from '@/domain/files';
import { stripJpegMetadata } from '@/domain/jpegEdits';
import { isPlainJpeg, readJpegHeader } from '@/domain/jpegHeader';
import {
  capLimitAtInput,
  getDecodeSize,
  JPEG_LEVELS,
  limitPixelCount,
} from '@/domain/jpegSettings';
import { isInTargetRange } from '@/domain/sizeSearch';

import { scaleContext, type OperationContext } from '../context';
import { encodeJpeg, searchJpeg, writeJpeg, type JpegData, type JpegFile } from './encodeImage';
import { withImage } from './withImage';

/** Twice the largest limit. A larger input is always re-encoded, so it is not read into memory. */
const MAX_REUSABLE_BYTES = 20 * 1024 * 1024;
/** Cameras and editors write 72 or 96 DPI for an image that has no printed size. */
const MAX_SCREEN_DPI = 96;
const DECODE_PROGRESS = 0.3;

interface Original {
  /** The input without its metadata, if it can be a result without conversion. */
  jpeg?: JpegData;
  dpi?: number;
}

/** Compresses with at most one decode. The result is an upright baseline JPEG with no location. */
export async function compressImage(
  source: ImageSource,
  goal: CompressGoal,
  context: OperationContext,
): Promise<JpegFile> {
  throwIfAborted(context.signal);
  context.onProgress({ stage: 'reading', fraction: 0 });
  const { jpeg: original, dpi = 0 } = await readOriginal(source, context);
  const minBytes = goal.mode === 'target' ? getTargetRange(goal.limit).minBytes : 0;
  const writeOriginal = (jpeg: JpegData) => {
    const paddingBytes = getPaddingBytes(jpeg.sizeBytes, getGoalLimit(goal));
    return writeResult({ ...jpeg, paddingBytes }, ['unchanged'], context);
  };

  if (original && goal.mode === 'target' && isReusable(source, original, goal.limit)) {
    return writeOriginal(original);
  }
  const encoded = await encodeSource(source, goal, dpi, context);
  if (original && original.sizeBytes >= minBytes && original.sizeBytes <= encoded.sizeBytes) {
    return writeOriginal(original);
  }
  // A JPEG that was already in range was encoded only because it is rotated, progressive or CMYK.
  const wasInRange = goal.mode === 'target' && isInTargetRange(source.sizeBytes, goal.limit);
  const isConverted = source.format !== 'jpeg' || wasInRange;
  return writeResult(encoded, isConverted ? ['convertedToJpeg'] : [], context);
}

async function readOriginal(source: ImageSource, context: OperationContext): Promise<Original> {
  if (source.format !== 'jpeg' || source.sizeBytes > MAX_REUSABLE_BYTES) return {};
  const input = await context.services.files.readBytes(source.uri);
  const header = readJpegHeader(input);
  if (!isPlainJpeg(header)) return { dpi: header.dpi };

  const bytes = stripJpegMetadata(input);
  const { width, height, dpi } = header;
  return { jpeg: { bytes, sizeBytes: bytes.length, width, height }, dpi };
}

/** An input in range stays reusable when the loss of its metadata takes it below the minimum. */
function isReusable(source: ImageSource, original: JpegData, limit: SizeLimit): boolean {
  return isInTargetRange(source.sizeBytes, limit) || isInTargetRange(original.sizeBytes, limit);
}

function encodeSource(
  source: ImageSource,
  goal: CompressGoal,
  sourceDpi: number,
  context: OperationContext,
): Promise<JpegData> {
  const { width, height } =
    goal.mode === 'target'
      ? getDecodeSize(source, goal.limit)
      : limitPixelCount(source, JPEG_LEVELS[goal.level].maxPixelCount);
  // Square bounds hold even where the decoder applies an orientation that the header did not show.
  const maxSidePx = Math.max(width, height);
  const bounds = { width: maxSidePx, height: maxSidePx };
  const encodeContext = scaleContext(context, DECODE_PROGRESS, 1);

  return withImage(context.services.images.decode(source, bounds), (image) => {
    // Some portals check the DPI of a scan. It means nothing on a camera photo.
    const dpi = sourceDpi > MAX_SCREEN_DPI && image.width === source.width ? sourceDpi : undefined;
    if (goal.mode === 'level') {
      encodeContext.onProgress({ stage: 'compressing', fraction: 0 });
      return encodeJpeg(image, { quality: JPEG_LEVELS[goal.level].quality, dpi }, encodeContext);
    }
    const limit =
      source.format === 'jpeg' ? capLimitAtInput(goal.limit, image, source.sizeBytes) : goal.limit;
    return searchJpeg(image, { limit, canScale: true, dpi }, encodeContext);
  });
}

async function writeResult(jpeg: JpegData, notices: ResultNotice[], context: OperationContext) {
  const file = await writeJpeg(jpeg, context);
  context.onProgress({ stage: 'writing', fraction: 1 });
  return { ...file, notices: [...notices, ...file.notices] };
}
