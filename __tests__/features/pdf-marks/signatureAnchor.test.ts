import { getSignatureAnchor, getSignatureRect } from '@/features/pdf-marks/signatureAnchor';

const PORTRAIT = { width: 400, height: 800 };
const IMAGE_SIZE = { width: 1200, height: 300 };
const RECT = { x: 50, y: 600, width: 100, height: 25 };
const ANCHOR = getSignatureAnchor(RECT, PORTRAIT);

test('getSignatureRect inverts getSignatureAnchor', () => {
  expect(getSignatureRect(ANCHOR, PORTRAIT, IMAGE_SIZE)).toEqual(RECT);
});

test('getSignatureRect scales with a page of twice the size', () => {
  expect(getSignatureRect(ANCHOR, { width: 800, height: 1600 }, IMAGE_SIZE)).toEqual({
    x: 100,
    y: 1200,
    width: 200,
    height: 50,
  });
});

test('getSignatureRect keeps the size on a landscape page', () => {
  const rect = getSignatureRect(ANCHOR, { width: 800, height: 400 }, IMAGE_SIZE);
  expect(rect).toMatchObject({ width: 100, height: 25 });
});

test('getSignatureRect keeps a taller drawing on the page', () => {
  const anchor = getSignatureAnchor({ ...RECT, y: 775 }, PORTRAIT);
  expect(getSignatureRect(anchor, PORTRAIT, { width: 500, height: 500 })).toEqual({
    x: 50,
    y: 700,
    width: 100,
    height: 100,
  });
});
