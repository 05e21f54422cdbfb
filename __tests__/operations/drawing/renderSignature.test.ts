import sharp from 'sharp';

import { readPixel } from '@/__tests__/support/imageFixtures';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { EMPTY_SIGNATURE, type Signature } from '@/domain/signature';
import { renderSignature, type SignatureOptions } from '@/operations/drawing/renderSignature';

const getContext = setUpTestContext();

const DIAGONAL = [100, 150, 200].map((x) => ({ x, y: x / 2 }));

async function drawSignature(changes: Partial<Signature>, options: SignatureOptions) {
  const image = await renderSignature({ ...EMPTY_SIGNATURE, ...changes }, options, getContext());
  return { ...image, bytes: await getContext().services.files.readBytes(image.uri) };
}

test('renderSignature trims the image to the ink', async () => {
  const image = await drawSignature({ strokes: [DIAGONAL] }, { background: 'transparent' });

  expect(image).toMatchObject({ format: 'png', width: 428, height: 228 });
});

test('renderSignature leaves the background transparent', async () => {
  const { bytes } = await drawSignature({ strokes: [DIAGONAL] }, { background: 'transparent' });

  expect((await sharp(bytes).stats()).channels[3]).toMatchObject({ min: 0, max: 255 });
});

test('renderSignature draws a tap as a dot of the chosen ink', async () => {
  const { bytes, width, height } = await drawSignature(
    { strokes: [[{ x: 40, y: 40 }]], ink: 'blue' },
    { background: 'transparent' },
  );

  expect(await readPixel(bytes, width / 2, height / 2)).toEqual([0x15, 0x35, 0xa8]);
});

test('renderSignature centres the ink on white in a given size', async () => {
  const size = { width: 400, height: 100 };
  const { bytes } = await drawSignature({ strokes: [DIAGONAL] }, { background: 'white', size });

  expect(await readPixel(bytes, 0, 0)).toEqual([255, 255, 255]);
  expect(Math.max(...(await readPixel(bytes, 200, 50)))).toBeLessThan(30);
});
