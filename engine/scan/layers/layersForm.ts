import type { PDFContext, PDFRawStream, PDFRef } from 'pdf-lib';

import type { EncodedLayer, ScanLayers } from './encodeLayers';

const COORDINATE_DECIMALS = 5;

/**
 * A form XObject that paints the layers in the unit square, as an image XObject does. It can take
 * an image's object number, and every content stream that draws the image stays as it is.
 */
export function createLayersForm(context: PDFContext, layers: ScanLayers): PDFRawStream {
  const registerImage = ({ width, height, bytes }: EncodedLayer, entries: object) =>
    context.register(
      context.stream(bytes, { Subtype: 'Image', Width: width, Height: height, ...entries }),
    );
  const registerJpeg = (layer: EncodedLayer, mask?: PDFRef) =>
    registerImage(layer, {
      Filter: 'DCTDecode',
      ColorSpace: 'DeviceRGB',
      BitsPerComponent: 8,
      Interpolate: true,
      Mask: mask,
    });

  const mask = registerImage(layers.mask, { Filter: 'JBIG2Decode', ImageMask: true });
  const images: Record<string, PDFRef> = {
    B: registerJpeg(layers.paper),
    F: registerJpeg(layers.ink, mask),
  };
  const patchOperations = layers.patches.map((patch, index) => {
    images[`P${index}`] = registerJpeg(patch);
    const { x, y, width, height } = patch.bounds;
    const matrix = [width, 0, 0, height, x, 1 - y - height];
    const operands = matrix.map((value) => Number(value.toFixed(COORDINATE_DECIMALS)));
    return `q ${operands.join(' ')} cm/P${index} Do Q`;
  });
  return context.stream(['/B Do', ...patchOperations, '/F Do'].join('\n'), {
    Subtype: 'Form',
    BBox: [0, 0, 1, 1],
    Resources: { XObject: images },
  });
}
