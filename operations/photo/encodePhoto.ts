import { getTargetRange } from '@/domain/compressGoal';
import type { ResultFile } from '@/domain/files';
import type { Size } from '@/domain/geometry';
import { scalePixelSize } from '@/domain/jpegSettings';
import { buildPhotoName } from '@/domain/photoOutput';
import { DEFAULT_DPI, type PhotoRule } from '@/domain/photoRule';
import type { DecodedImage } from '@/services/images';

import { scaleContext, silenceProgress, type OperationContext } from '../context';
import { encodeImageToLimit } from '../image/encodeImage';
import { withImage } from '../image/withImage';

/** The part of a job's progress that comes before the encoding. */
export const PREPARED_PROGRESS = 0.6;

/** The pixels are fixed, so a picture too detailed for its limit, such as foliage, is softened. */
const SOFTENING_SCALES = [0.8, 0.65, 0.5];

export type PhotoFile = ResultFile & Size;

/** Encodes the picture into the rule's KB range, with its DPI and name, and releases it. */
export function encodePhoto(
  pendingImage: Promise<DecodedImage>,
  rule: PhotoRule,
  context: OperationContext,
): Promise<PhotoFile> {
  const options = { limit: rule.limit, canScale: false, dpi: rule.dpi ?? DEFAULT_DPI };
  const encodeContext = scaleContext(context, PREPARED_PROGRESS, 1);
  const silentContext = silenceProgress(context);
  return withImage(pendingImage, async (image) => {
    let file = await encodeImageToLimit(image, options, encodeContext);
    for (const scale of SOFTENING_SCALES) {
      if (file.sizeBytes <= getTargetRange(rule.limit).maxBytes) break;
      file = await withImage(softenImage(image, scale), (softImage) =>
        encodeImageToLimit(softImage, options, silentContext),
      );
    }
    return { ...file, name: buildPhotoName(rule) };
  });
}

/** Keeps the pixel size, with only the detail that the image has at `scale`. */
function softenImage(image: DecodedImage, scale: number): Promise<DecodedImage> {
  const size = { width: image.width, height: image.height };
  return withImage(image.transform({ resize: scalePixelSize(size, scale) }), (smallImage) =>
    smallImage.transform({ resize: size }),
  );
}
