import { join } from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = join(__dirname, '../assets');
const LAUNCHER_SIZE_PX = 1024;
const LOGO_SIZE_PX = 192;

// Coordinates are those of an adaptive icon: a 108 dp canvas of which the central 72 dp are visible.
const CANVAS_VIEW_BOX = '0 0 108 108';
const VISIBLE_VIEW_BOX = '18 18 72 72';

const LIGHT_GRADIENT = ['#4F46E5', '#7C3AED', '#DB2777'];
const DARK_GRADIENT = ['#6366F1', '#8B5CF6', '#EC4899'];

const RULER_TICKS = [0, 1, 2, 3, 4, 5, 6]
  .map((index) => `M37 ${40.5 + index * 4.75}h${index % 2 === 0 ? 7 : 4}`)
  .join('');

/** A form with a folded corner, a ruler on its left edge and a check mark. Details are cut out. */
const MARK = `
  <mask id="details">
    <rect width="108" height="108" fill="#fff"/>
    <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
      <path d="${RULER_TICKS}" stroke-width="1.7"/>
      <path d="M50.5 58.5l5 5 9.5-11.5" stroke-width="4"/>
      <path d="M59 30v10a4 4 0 0 0 4 4h10" stroke-width="1.7"/>
    </g>
  </mask>
  <path d="M42 32h17.9L71 43.1V71a5 5 0 0 1-5 5H42a5 5 0 0 1-5-5V37a5 5 0 0 1 5-5z"
    fill="#fff" mask="url(#details)"/>`;

function drawGradient(colors: string[], shapeAttributes: string): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="brand" gradientUnits="userSpaceOnUse" x1="18" y1="18" x2="90" y2="90">
      ${stops.join('')}
    </linearGradient>
    <rect ${shapeAttributes} fill="url(#brand)"/>`;
}

function drawTile(colors: string[]): string {
  return drawGradient(colors, 'x="18" y="18" width="72" height="72" rx="18"') + MARK;
}

async function writePng(name: string, viewBox: string, body: string, sizePx = LAUNCHER_SIZE_PX) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${sizePx}" height="${sizePx}">${body}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(join(OUTPUT_DIRECTORY, name));
}

async function buildIcons() {
  const background = drawGradient(LIGHT_GRADIENT, 'width="108" height="108"');
  await writePng('icon.png', VISIBLE_VIEW_BOX, background + MARK);
  await writePng('adaptive-background.png', CANVAS_VIEW_BOX, background);
  await writePng('adaptive-foreground.png', CANVAS_VIEW_BOX, MARK);
  await writePng('adaptive-monochrome.png', CANVAS_VIEW_BOX, MARK);
  await writePng('splash-light.png', VISIBLE_VIEW_BOX, drawTile(LIGHT_GRADIENT));
  await writePng('splash-dark.png', VISIBLE_VIEW_BOX, drawTile(DARK_GRADIENT));
  await writePng('logo.png', VISIBLE_VIEW_BOX, drawTile(LIGHT_GRADIENT), LOGO_SIZE_PX);
}

void buildIcons();
