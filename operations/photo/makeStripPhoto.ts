import { Skia } from '@shopify/react-native-skia';

import { AppError } from '@/domain/errors';
import { getStripLayout, getStripLines, type PhotoStrip } from '@/domain/photoStrip';
import type { DecodedImage } from '@/services/images';

import type { OperationContext } from '../context';
import { drawImage, type DrawnImage } from '../drawing/drawImage';
import { shapeText } from '../drawing/renderText';
import { encodeJpeg } from '../image/encodeImage';
import { withImage } from '../image/withImage';
import { encodePhoto, type PhotoFile } from './encodePhoto';
import { preparePhoto, type PhotoRequest } from './makePhoto';

/** `makePhoto`, with a name and a date in black on white across the bottom. */
export async function makeStripPhoto(
  request: PhotoRequest,
  strip: PhotoStrip,
  context: OperationContext,
): Promise<PhotoFile> {
  const drawn = await withImage(preparePhoto(request, context), (image) =>
    drawStrip(image, strip, context),
  );
  return encodePhoto(context.services.images.decode(drawn, drawn), request.rule, context);
}

async function drawStrip(
  image: DecodedImage,
  strip: PhotoStrip,
  context: OperationContext,
): Promise<DrawnImage> {
  const { bytes, width, height } = await encodeJpeg(image, { quality: 100 }, context);
  const lines = await Promise.all(getStripLines(strip).map((text) => shapeText(text, 'black')));
  const { box, lineBoxes } = getStripLayout(image, lines.length);
  const photo = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  try {
    if (!photo) throw new AppError('tooManyPixels', `Skia cannot decode ${width} x ${height}`);
    return await drawImage(
      { width, height, background: 'white' },
      (canvas) => {
        const visibleRect = Skia.XYWHRect(0, 0, width, box.y);
        canvas.drawImageRect(photo, visibleRect, visibleRect, Skia.Paint());
        lines.forEach((line, index) => line.drawInside(canvas, lineBoxes[index]));
      },
      context,
    );
  } finally {
    photo?.dispose();
    lines.forEach((line) => line.dispose());
  }
}
