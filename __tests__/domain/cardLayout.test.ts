import { CARD_LAYOUTS, getCardPage } from '@/domain/cardLayout';
import { convertMmToPt, type Size } from '@/domain/geometry';

const CARD = { width: 1712, height: 1080 };
const PORTRAIT_CARD = { width: 1080, height: 1712 };
const SQUARE = { width: 900, height: 900 };

const toMm = (lengthPt: number) => Number((lengthPt / convertMmToPt(1)).toFixed(1));
const getSizeMm = ({ width, height }: Size) => [toMm(width), toMm(height)];

test('getCardPage gives each side 85.6 x 54 mm on A4 for cardSize', () => {
  const { size, rects } = getCardPage([CARD, CARD], 'cardSize');
  expect([size, ...rects].map(getSizeMm)).toEqual([
    [210, 297],
    [85.6, 54],
    [85.6, 54],
  ]);
});

test('getCardPage corrects a scan whose aspect ratio is 3% off', () => {
  const { rects } = getCardPage([{ width: 1712, height: 1112 }], 'cardSize');
  expect(getSizeMm(rects[0])).toEqual([85.6, 54]);
});

test('getCardPage keeps a portrait card upright at its real size', () => {
  expect(getSizeMm(getCardPage([PORTRAIT_CARD], 'cardSize').rects[0])).toEqual([54, 85.6]);
});

test('getCardPage stacks the sides with a 4 mm gap for tight', () => {
  const [front, back] = getCardPage([CARD, CARD], 'tight').rects;
  expect(toMm(back.y - front.y - front.height)).toBe(4);
});

test('getCardPage fills each half of A4 within its margins for large', () => {
  const [front, back] = getCardPage([CARD, PORTRAIT_CARD], 'large').rects;
  expect([toMm(front.width), toMm(back.y), toMm(back.height)]).toEqual([190, 158.5, 128.5]);
});

test.each(CARD_LAYOUTS)('getCardPage stretches no side for %s', (layout) => {
  const [portrait, square] = getCardPage([PORTRAIT_CARD, SQUARE], layout).rects;
  expect(portrait.width / portrait.height).toBeCloseTo(1080 / 1712);
  expect(square.width / square.height).toBeCloseTo(1);
});

test.each(CARD_LAYOUTS)('getCardPage keeps the sides apart and on the page for %s', (layout) => {
  const { size, rects } = getCardPage([PORTRAIT_CARD, CARD], layout);
  const [front, back] = rects;
  const gaps = [front.y, back.y - front.y - front.height, size.height - back.y - back.height];
  const margins = rects.flatMap(({ x, width }) => [x, size.width - x - width]);
  expect(Math.min(...gaps, ...margins)).toBeGreaterThan(0);
});
