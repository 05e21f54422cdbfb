import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { AppError } from '@/domain/errors';

/** Skia encodes on the JS thread, where JPEG at this quality is many times faster than PNG. */
const INTERMEDIATE_QUALITY = 100;

/** Draws a bounded PNG on white, and returns it as a JPEG. */
export function flattenOnWhite(png: Uint8Array): Uint8Array {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  if (!image) throw new AppError('corruptFile', `Skia cannot decode a PNG of ${png.length} bytes`);

  // A raster surface, unlike an offscreen one, has no GPU texture size limit.
  const surface = Skia.Surface.Make(image.width(), image.height());
  try {
    if (!surface) {
      throw new AppError('tooManyPixels', `no memory for ${image.width()} x ${image.height()}`);
    }
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    const snapshot = surface.makeImageSnapshot();
    const jpeg = snapshot.encodeToBytes(ImageFormat.JPEG, INTERMEDIATE_QUALITY);
    snapshot.dispose();
    return jpeg;
  } finally {
    surface?.dispose();
    image.dispose();
  }
}
