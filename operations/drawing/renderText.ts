import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { fitInside, type Rect, type Size } from '@/domain/geometry';

import { drawImage, type DrawingContext, type DrawnImage } from './drawImage';
import { FONT_FAMILIES, loadFontProvider } from './fonts';

/** Text is shaped once at this size, and scaled when it is drawn. */
const LAYOUT_FONT_SIZE = 100;
/** Wider than any line, so that none wraps. */
const LAYOUT_WIDTH = 1_000_000;
/** Room for glyphs that overhang their advance, such as the Devanagari vowel sign I. */
const SIDE_PADDING = 0.1 * LAYOUT_FONT_SIZE;
const MAX_IMAGE_WIDTH_PX = 4096;

/** One shaped line. Its size is at a font size of LAYOUT_FONT_SIZE. The caller must dispose it. */
export interface TextLine extends Size {
  /** Draws the line as large as fits in `box`, centred. */
  drawInside(canvas: SkCanvas, box: Rect): void;
  dispose(): void;
}

/** Shapes bold English or Hindi text. Line breaks become spaces. `color` is a CSS colour. */
export async function shapeText(text: string, color: string): Promise<TextLine> {
  const paragraph = Skia.ParagraphBuilder.Make({}, await loadFontProvider())
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: [...FONT_FAMILIES],
      fontSize: LAYOUT_FONT_SIZE,
    })
    .addText(text.replace(/\s+/g, ' ').trim())
    .build();
  paragraph.layout(LAYOUT_WIDTH);
  const size = {
    width: Math.max(0, paragraph.getLongestLine()) + 2 * SIDE_PADDING,
    height: paragraph.getHeight(),
  };
  return {
    ...size,
    drawInside(canvas, box) {
      const { x, y, width } = fitInside(size, box);
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(width / size.width, width / size.width);
      paragraph.paint(canvas, SIDE_PADDING, 0);
      canvas.restore();
    },
    dispose: () => paragraph.dispose(),
  };
}

export interface TextOptions {
  text: string;
  /** A CSS colour. */
  color: string;
  /** Reduced where the image would be wider than 4,096 px. */
  fontSizePx: number;
}

/** Writes one line of text as a transparent PNG of the line's own size. */
export async function renderText(
  { text, color, fontSizePx }: TextOptions,
  context: DrawingContext,
): Promise<DrawnImage> {
  const line = await shapeText(text, color);
  const scale = Math.min(fontSizePx / LAYOUT_FONT_SIZE, MAX_IMAGE_WIDTH_PX / line.width);
  const box = { x: 0, y: 0, width: line.width * scale, height: line.height * scale };
  return drawImage(
    { ...box, background: 'transparent' },
    (canvas) => line.drawInside(canvas, box),
    context,
  ).finally(() => line.dispose());
}
