import {
  createGradient,
  fillBackground,
  fillPath,
  strokePath,
  type Context,
  type Picture,
} from './drawing';

const HAIR_COLOR = '#1f1715';
const SKIN_SHADOW_COLOR = '#a86f4c';
const INK_COLOR = '#1d2f8f';

export const portrait: Picture = {
  width: 300,
  height: 400,
  draw(context) {
    fillBackground(context, this, '#e9f0f6', '#b7c9da');
    fillPath(
      context,
      HAIR_COLOR,
      'M150 62C96 62 78 108 80 166c1 44-10 82-4 118h148c6-36-5-74-4-118C222 108 204 62 150 62',
    );
    fillPath(context, SKIN_SHADOW_COLOR, 'M126 220h48l4 56 20 14-48 60-48-60 20-14z');
    const shirt = createGradient(context, this, '#1a9a92', '#0b5560');
    fillPath(
      context,
      shirt,
      'M14 400c2-62 14-96 58-110l46-14q32 62 64 0l46 14c44 14 56 48 58 110z',
    );
    strokePath(context, '#f2c46b', 4, 'M118 277q32 62 64 0M150 309v91');
    const skin = createGradient(context, this, '#e6b48e', '#b87c55');
    fillPath(
      context,
      skin,
      'M96 150c0-42 22-62 54-62s54 20 54 62c10 0 8 32-3 34-6 34-28 58-51 58s-45-24-51-58c-11-2-13-34-3-34',
    );
    fillPath(
      context,
      HAIR_COLOR,
      'M92 158C86 100 116 78 150 78s64 22 58 80c-12-16-40-26-52-54-14 28-50 36-64 54',
    );
    for (const centerX of [127, 173]) {
      strokePath(context, HAIR_COLOR, 2.6, `M${centerX - 13} 151q13-8 26 0`);
      fillPath(context, '#fbf7f2', `M${centerX - 11} 165q11-11 22 0-11 8-22 0`);
      strokePath(context, '#33201a', 9, `M${centerX} 164h.1`);
      strokePath(context, '#ffffff', 2, `M${centerX + 1.5} 162.5h.1`);
      strokePath(context, HAIR_COLOR, 1.6, `M${centerX - 11} 165q11-11 22 0`);
    }
    strokePath(context, SKIN_SHADOW_COLOR, 2, 'M146 172l-5 20q9 7 18 0');
    fillPath(context, '#a84a48', 'M132 210q11-5 18-2 7-3 18 2-18 17-36 0');
    strokePath(context, '#7a2f30', 1.2, 'M132 210q18 6 36 0');
    strokePath(context, '#f2c46b', 6, 'M96 187h.1M204 187h.1');
  },
};

/** Spans about 260 × 90 units from the origin. */
export function drawSignature(context: Context): void {
  strokePath(
    context,
    INK_COLOR,
    2.4,
    'M6 76C22 48 38 6 46 6c6 0 2 44 8 66M16 50c16-6 34-8 50-6 8-2 12-8 10-10-6 2 12 22 0 30-8 4-6-8 8-10 16-4 26-40 20-44-8 0-10 40-10 54 6-22 20-26 18-6 0 10 10 2 16-8 4-8 14-8 12-4-10-2-14 18-4 16 6-2 8-14 8-14-2 18 8 18 22 2',
  );
  strokePath(
    context,
    INK_COLOR,
    2,
    'M176 22c0 20 2 40 6 42 6-8 14-44 22-50m-6 42c14-2 16-16 8-12s-4 22 10 14c6-4 6-14 8-14s8-2 6 6 8 10 24-6',
  );
  strokePath(context, INK_COLOR, 1.2, 'M30 88c70-12 140-14 216-10');
}

export const signature: Picture = {
  width: 400,
  height: 300,
  draw(context) {
    fillBackground(context, this, '#d4d2cb', '#92918e');
    context.translate(68, 112);
    context.rotate(-0.04);
    drawSignature(context);
  },
};
