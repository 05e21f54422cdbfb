import { ImageFormat, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { AppError, throwIfAborted } from '@/domain/errors';
import type { Size } from '@/domain/geometry';

import { createJobUri, type OperationContext } from '../context';

/** Skia encodes on the JS thread, where JPEG at this quality is many times faster than PNG. */
const OPAQUE_QUALITY = 100;

/** A file in the job directory. `width` and `height` are in pixels. */
export interface DrawnImage extends Size {
  uri: string;
  format: 'png' | 'jpeg';
}

export type DrawingContext = Pick<OperationContext, 'services' | 'jobDirectory' | 'signal'>;

export interface ImageOptions extends Size {
  /** A transparent image is written as PNG, a white one as JPEG. */
  background: 'transparent' | 'white';
}

/** Runs `draw` on a new canvas, and writes the picture to the job directory. */
export async function drawImage(
  options: ImageOptions,
  draw: (canvas: SkCanvas) => void,
  context: DrawingContext,
): Promise<DrawnImage> {
  throwIfAborted(context.signal);
  const width = Math.max(1, Math.round(options.width));
  const height = Math.max(1, Math.round(options.height));
  const isOpaque = options.background === 'white';

  // A raster surface, unlike an offscreen one, has no GPU texture size limit.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new AppError('tooManyPixels', `no memory for ${width} x ${height}`);
  let bytes: Uint8Array;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(options.background));
    draw(canvas);
    const snapshot = surface.makeImageSnapshot();
    bytes = snapshot.encodeToBytes(isOpaque ? ImageFormat.JPEG : ImageFormat.PNG, OPAQUE_QUALITY);
    snapshot.dispose();
  } finally {
    surface.dispose();
  }

  const uri = createJobUri(context, isOpaque ? 'jpg' : 'png');
  await context.services.files.writeBytes(uri, bytes);
  return { uri, format: isOpaque ? 'jpeg' : 'png', width, height };
}
