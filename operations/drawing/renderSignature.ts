import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

import { fitInside, type Size } from '@/domain/geometry';
import {
  buildStrokePath,
  getSignatureBounds,
  INK_COLORS,
  PEN_WIDTHS_DP,
  type Signature,
} from '@/domain/signature';

import { drawImage, type DrawingContext, type DrawnImage, type ImageOptions } from './drawImage';

/** A signature across a phone's pad gets about 1,200 px: 500 DPI at a width of 6 cm. */
const PIXELS_PER_DP = 4;
/** The part of each side of a given `size` that stays empty. */
const MARGIN_FRACTION = 0.05;
/** A thinner line is drawn grey. */
const MIN_PEN_WIDTH_PX = 1.5;

export interface SignatureOptions extends Pick<ImageOptions, 'background'> {
  /** The exact pixels, with the ink centred in them. Without it the image is trimmed to the ink. */
  size?: Size;
}

/** Draws a signature that has at least one stroke. */
export function renderSignature(
  signature: Signature,
  { background, size }: SignatureOptions,
  context: DrawingContext,
): Promise<DrawnImage> {
  const bounds = getSignatureBounds(signature);
  const { width, height } = size ?? {
    width: bounds.width * PIXELS_PER_DP,
    height: bounds.height * PIXELS_PER_DP,
  };
  const inkFraction = size ? 1 - 2 * MARGIN_FRACTION : 1;
  const scale = (fitInside(bounds, { width, height }).width * inkFraction) / bounds.width;

  return drawImage(
    { width, height, background },
    (canvas) => {
      const pathData = buildStrokePath(signature.strokes);
      const path = Skia.Path.MakeFromSVGString(pathData);
      if (!path) throw new Error(`path data of ${pathData.length} characters is invalid`);
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(INK_COLORS[signature.ink]));
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      paint.setStrokeWidth(Math.max(PEN_WIDTHS_DP[signature.pen], MIN_PEN_WIDTH_PX / scale));

      canvas.translate(width / 2, height / 2);
      canvas.scale(scale, scale);
      canvas.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
      canvas.drawPath(path, paint);
      path.dispose();
      paint.dispose();
    },
    context,
  );
}
