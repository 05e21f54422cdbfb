import { createInkJpeg, PAPER_SIZE } from '@/__tests__/support/photoFixtures';
import type { InkSubject } from '@/domain/photoRule';
import { cleanInk } from '@/engine/pixels/cleanInk';
import { decodeJpeg } from '@/engine/pixels/decodeJpeg';
import { initNodeEngine } from '@/scripts/engine/nodeEngine';

const WHITE = [255, 255, 255];

beforeAll(initNodeEngine);

function drawLine(color: string, width: number): string {
  return `<path d="M80 203H720" stroke="${color}" stroke-width="${width}"/>`;
}

async function cleanMarks(marks: string, subject: InkSubject = 'signature', size = PAPER_SIZE) {
  const { image, inkRect } = cleanInk(await decodeJpeg(await createInkJpeg(marks)), subject, size);
  const getPixel = (x: number, y: number) => {
    const offset = (y * image.width + x) * 4;
    return [...image.data.subarray(offset, offset + 3)];
  };
  return { image, inkRect, getPixel };
}

function listRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, index) => start + index);
}

test('cleanInk turns grainy paper and its shadow pure white', async () => {
  const { image, inkRect } = await cleanMarks('');

  expect(image.data.every((value) => value === 255)).toBe(true);
  expect(inkRect).toBeNull();
});

test.each([200, 650])('cleanInk keeps blue ink blue at x = %i', async (x) => {
  const [red, , blue] = (await cleanMarks(drawLine('#203090', 6))).getPixel(x, 203);

  expect(red).toBeLessThan(70);
  expect(blue).toBeGreaterThan(150);
});

test('cleanInk keeps a hairline unbroken and dark at 140 px', async () => {
  const size = { width: 140, height: 70 };
  const { getPixel } = await cleanMarks(drawLine('#444', 2), 'signature', size);

  expect(Math.max(...listRange(15, 125).map((x) => getPixel(x, 35)[1]))).toBeLessThan(100);
});

test('cleanInk keeps the faint tail of a stroke', async () => {
  const darkStart = '<path d="M80 203H200" stroke="#222" stroke-width="4"/>';
  const { getPixel } = await cleanMarks(drawLine('#B4AEA0', 4) + darkStart);

  expect(getPixel(400, 203)[1]).toBeLessThan(235);
});

test('cleanInk keeps the ridges and the solid core of a thumb print', async () => {
  const ridges = listRange(7, 19).map(
    (index) => `<circle cx="300" cy="200" r="${index * 8}" fill="none" stroke-width="4"/>`,
  );
  const print = `<g stroke="#403080"><circle cx="300" cy="200" r="50" fill="#403080"/>${ridges.join('')}</g>`;
  const { getPixel } = await cleanMarks(print, 'thumb');

  const isDarkAt = (radius: number) => getPixel(300 + radius, 200)[1] < 128;
  expect([0, 80, 84, 88, 92].map(isDarkAt)).toEqual([true, true, false, true, false]);
});

test('cleanInk centres a picture of another shape on white', async () => {
  const size = { width: 1600, height: 400 };
  const { getPixel } = await cleanMarks(drawLine('black', 6), 'signature', size);

  expect(getPixel(470, 203)).toEqual(WHITE);
  expect(getPixel(490, 203)[1]).toBeLessThan(40);
});

test('cleanInk reports the box around the ink', async () => {
  const { inkRect } = await cleanMarks(drawLine('black', 6));

  expect(inkRect).toMatchObject({ x: expect.closeTo(0.1, 1), width: expect.closeTo(0.8, 1) });
});
