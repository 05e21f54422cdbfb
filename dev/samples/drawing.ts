import type { Size } from '@/domain/geometry';

export type Context = CanvasRenderingContext2D;

/** A drawing in its own coordinates, which renders at any scale. */
export interface Picture extends Size {
  draw(context: Context): void;
}

const GRAIN_TILE_PX = 509;
const GRAIN_ALPHA = 14;
const JPEG_QUALITY = 0.92;

export function renderPicture(
  picture: Picture,
  widthPx: number,
  canvas: HTMLCanvasElement,
): Context {
  const scale = widthPx / picture.width;
  canvas.width = widthPx;
  canvas.height = Math.round(picture.height * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.save();
  context.scale(scale, scale);
  picture.draw(context);
  context.restore();
  return context;
}

/** Adds sensor noise, without which a drawing compresses far better than a photo. */
function addGrain(context: Context): void {
  const grain = new ImageData(GRAIN_TILE_PX, GRAIN_TILE_PX);
  for (let offset = 0; offset < grain.data.length; offset += 4) {
    grain.data.fill(Math.random() * 255, offset, offset + 3);
    grain.data[offset + 3] = GRAIN_ALPHA;
  }
  const tile = new OffscreenCanvas(GRAIN_TILE_PX, GRAIN_TILE_PX);
  tile.getContext('2d')!.putImageData(grain, 0, 0);
  context.fillStyle = context.createPattern(tile, 'repeat')!;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

export function photographPicture(picture: Picture, widthPx: number): Promise<Blob> {
  const context = renderPicture(picture, widthPx, document.createElement('canvas'));
  addGrain(context);
  return new Promise((resolve) =>
    context.canvas.toBlob((blob) => resolve(blob!), 'image/jpeg', JPEG_QUALITY),
  );
}

/** `path` is SVG path data. */
export function fillPath(context: Context, style: string | CanvasGradient, path: string): void {
  context.fillStyle = style;
  context.fill(new Path2D(path));
}

export function strokePath(context: Context, color: string, width: number, path: string): void {
  Object.assign(context, {
    strokeStyle: color,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(new Path2D(path));
}

export function createGradient(
  context: Context,
  { width, height }: Size,
  from: string,
  to: string,
) {
  const gradient = context.createLinearGradient(0, 0, width, height);
  gradient.addColorStop(0, from);
  gradient.addColorStop(1, to);
  return gradient;
}

export function fillBackground(context: Context, size: Size, from: string, to: string): void {
  context.fillStyle = createGradient(context, size, from, to);
  context.fillRect(0, 0, size.width, size.height);
}

interface TextStyle {
  size: number;
  color?: string;
  isBold?: boolean;
  align?: CanvasTextAlign;
}

/** The Hindi face is the one that the app loads. */
export function drawText(
  context: Context,
  text: string,
  x: number,
  y: number,
  style: TextStyle,
): void {
  const { size, color = '#1c1c22', isBold = false, align = 'left' } = style;
  context.font = `${isBold ? 700 : 400} ${size}px Arial, devanagari500, sans-serif`;
  context.fillStyle = color;
  context.textAlign = align;
  context.fillText(text, x, y);
}
