import sharp from 'sharp';

import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import { renderText } from '@/operations/drawing/renderText';

const getContext = setUpTestContext();

async function drawText(text: string, color = 'black') {
  const image = await renderText({ text, color, fontSizePx: 100 }, getContext());
  const bytes = await getContext().services.files.readBytes(image.uri);
  return { ...image, pixels: await sharp(bytes).raw().toBuffer() };
}

test('renderText draws the colour on a transparent background', async () => {
  const { pixels, width, height } = await drawText('I', 'red');
  const centreOffset = (Math.floor(height / 2) * width + Math.floor(width / 2)) * 4;

  expect([...pixels.subarray(centreOffset, centreOffset + 4)]).toEqual([255, 0, 0, 255]);
  expect(pixels[3]).toBe(0);
});

test('renderText joins Devanagari consonants into a conjunct', async () => {
  const conjunct = await drawText('क्ष');
  const separateLetters = await drawText('कष');

  expect(conjunct.width).toBeLessThan(0.75 * separateLetters.width);
});

test('renderText limits the width of a long text', async () => {
  const { width } = await drawText('Only for bank use '.repeat(20));

  expect(width).toBe(4096);
});
