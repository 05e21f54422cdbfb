import fc from 'fast-check';
import { PDFDocument, PDFName } from 'pdf-lib';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { encodeJbig2 } from '@/engine/scan/jbig2/encodeJbig2';
import { optimizePatterns } from '@/engine/scan/jbig2/optimizePatterns';
import { type Bitmap, computePatterns, createBitmap } from '@/engine/scan/jbig2/contextPatterns';

import { createNoise } from '../../support/samplePdfs';

/** Decodes with pdf.js, which shares no code with the encoder. Returns 1 for each black pixel. */
async function decodeJbig2(bytes: Uint8Array, { width, height }: Bitmap): Promise<number[]> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage();
  const format = { Filter: 'JBIG2Decode', ColorSpace: 'DeviceGray', BitsPerComponent: 1 };
  const image = context.stream(bytes, {
    Subtype: 'Image',
    Width: width,
    Height: height,
    ...format,
  });
  node.setXObject(PDFName.of('Image'), context.register(image));
  node.addContentStream(context.register(context.stream('/Image Do')));

  const document = await getDocument({ data: await pdf.save(), verbosity: 0 }).promise;
  const page = await document.getPage(1);
  const { fnArray, argsArray } = await page.getOperatorList();
  const [id] = argsArray[fnArray.indexOf(OPS.paintImageXObject)];
  const { data } = await new Promise<{ data: Uint8Array }>((resolve) => page.objs.get(id, resolve));
  await document.destroy();
  return listPixels({ width, height }, (x, y) =>
    data[y * Math.ceil(width / 8) + (x >> 3)] & (0x80 >> (x & 7)) ? 0 : 1,
  );
}

function listPixels(
  size: { width: number; height: number },
  get: (x: number, y: number) => number,
) {
  return Array.from({ length: size.width * size.height }, (_, index) =>
    get(index % size.width, Math.floor(index / size.width)),
  );
}

const readBits = (bitmap: Bitmap) =>
  listPixels(bitmap, (x, y) => bitmap.bits[y * bitmap.stride + x]);

/** Random squares of side `grainPx`, each black with a probability of `density` in 256. */
function drawBitmap(width: number, height: number, density: number, grainPx: number, seed = 0) {
  const bitmap = createBitmap({ width, height });
  const noise = createNoise(width * height + seed).subarray(seed);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sample = noise[Math.floor(y / grainPx) * width + Math.floor(x / grainPx)];
      bitmap.bits[y * bitmap.stride + x] = Number(sample < density);
    }
  }
  return bitmap;
}

test('encodeJbig2 keeps random masks bit for bit', async () => {
  const side = fc.integer({ min: 1, max: 300 });
  const density = fc.constantFrom(0, 1, 10, 128, 250, 256);
  const bitmaps = fc
    .tuple(side, side, density, fc.integer({ min: 1, max: 9 }), fc.nat(1000))
    .map((parameters) => drawBitmap(...parameters));
  const property = fc.asyncProperty(bitmaps, async (bitmap) => {
    const decoded = await decodeJbig2(encodeJbig2(computePatterns(bitmap)), bitmap);
    expect(decoded.join('')).toBe(readBits(bitmap).join(''));
  });
  await fc.assert(property, { seed: 1, numRuns: 80 });
});

describe('optimizePatterns', () => {
  const bitmap = drawBitmap(200, 200, 60, 5, 999);
  const noise = createNoise(bitmap.bits.length);
  const indices = listPixels(bitmap, (x, y) => y * bitmap.stride + x).filter(
    (index) => noise[index] < 7,
  );
  for (const index of indices) bitmap.bits[index] ^= 1;

  function encodeOptimized(bitsPerFlip: number): Uint8Array {
    const patternMap = computePatterns(bitmap);
    const biases = indices.map((index) => (bitmap.bits[index] ? bitsPerFlip : -bitsPerFlip));
    optimizePatterns(
      patternMap,
      { indices: Int32Array.from(indices), biases: Float32Array.from(biases) },
      3,
    );
    return encodeJbig2(patternMap);
  }

  test('optimizePatterns halves the size of a mask whose noise is ambiguous', () => {
    expect(encodeOptimized(0).length).toBeLessThan(encodeJbig2(computePatterns(bitmap)).length / 2);
  });

  test('optimizePatterns changes only ambiguous pixels', async () => {
    const decoded = await decodeJbig2(encodeOptimized(0), bitmap);
    const changed = listPixels(bitmap, (x, y) => y * bitmap.stride + x).filter(
      (index, position) => decoded[position] !== bitmap.bits[index],
    );
    expect(indices).toEqual(expect.arrayContaining(changed));
  });

  test('optimizePatterns keeps pixels whose bias outweighs their bits', () => {
    expect(encodeOptimized(1000)).toEqual(encodeJbig2(computePatterns(bitmap)));
  });
});
