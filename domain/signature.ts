import type { Rect } from './geometry';

export const INK_COLORS = { black: '#000000', blue: '#1535A8' };
export const PEN_WIDTHS_DP = { thin: 2, medium: 3.5, thick: 5.5 };

export type Ink = keyof typeof INK_COLORS;
export type Pen = keyof typeof PEN_WIDTHS_DP;

/** The touch positions from one press to its release, in dp. */
export type Stroke = { x: number; y: number }[];

/** `ink` and `pen` apply to every stroke. */
export interface Signature {
  strokes: Stroke[];
  ink: Ink;
  pen: Pen;
}

export const EMPTY_SIGNATURE: Signature = { strokes: [], ink: 'black', pen: 'medium' };

/**
 * SVG path data for `strokes`. Each touch position is the control point of a quadratic curve
 * between midpoints, which removes the corners. A tap is a line of length 0, which a round cap
 * draws as a dot.
 */
export function buildStrokePath(strokes: Stroke[]): string {
  'worklet';
  // Skia rejects empty path data.
  let path = 'M0 0';
  for (const stroke of strokes) {
    for (let index = 0; index < stroke.length; index++) {
      const { x, y } = stroke[index];
      const next = stroke[index + 1];
      if (index === 0) path += `M${x} ${y}`;
      path += next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`;
    }
  }
  return path;
}

/** The box around the ink, with a margin of half a pen width. Needs at least one stroke. */
export function getSignatureBounds({ strokes, pen }: Signature): Rect {
  const points = strokes.flat();
  if (points.length === 0) throw new RangeError('strokes has no points');
  const margin = PEN_WIDTHS_DP[pen];
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return {
    x,
    y,
    width: Math.max(...xValues) + margin - x,
    height: Math.max(...yValues) + margin - y,
  };
}
