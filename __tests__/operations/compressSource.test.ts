import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import type { CompressGoal, SizeLimit } from '@/domain/compressGoal';
import { compressSource } from '@/operations/compressSource';
import { importSource } from '@/operations/importSource';
import { joinUri } from '@/services/files';

import {
  createPhotoJpeg,
  createTransparentPng,
  drawPhoto,
  GPS_MARKER_TEXT,
  readImageMetadata,
  readPixel,
  toBytes,
} from '../support/imageFixtures';
import { setUpTestContext } from '../support/setUpTestContext';

const getContext = setUpTestContext();
const SMALL_SIZE = { width: 320, height: 240 };
const toTarget = (limit: SizeLimit): CompressGoal => ({ mode: 'target', limit });

async function compressBytes(input: Uint8Array, goal: CompressGoal) {
  const context = getContext();
  const file = await context.services.createPickedFile(input, 'Photo.jpg');
  const result = await compressSource(await importSource(file, context), goal, context);
  return { ...result, bytes: await context.services.files.readBytes(result.uri) };
}

test.each([5, 20, 50, 100])(
  'compressSource fits a photo in 85 to 100%% of %d KB',
  async (maxKB) => {
    const { bytes } = await compressBytes(await createPhotoJpeg(), toTarget({ maxKB }));
    expect(bytes.length).toBeLessThanOrEqual(maxKB * 1000);
    expect(bytes.length).toBeGreaterThanOrEqual(maxKB * 1024 * 0.85);
  },
);

test('compressSource reports the size, pixels and name of the written file', async () => {
  const { bytes, ...result } = await compressBytes(
    await createPhotoJpeg(),
    toTarget({ maxKB: 20 }),
  );
  const { width, height } = await readImageMetadata(bytes);
  const name = `Photo_${Math.ceil(bytes.length / 1024)}KB.jpg`;
  expect(result).toMatchObject({ sizeBytes: bytes.length, width, height, name, notices: [] });
});

test('compressSource decodes once and releases every image', async () => {
  await compressBytes(await createPhotoJpeg(), toTarget({ maxKB: 5 }));
  expect(getContext().services.images.counts).toEqual({ decode: 1, unreleased: 0 });
});

test('compressSource leaves only the source and the result', async () => {
  const { services, jobDirectory } = getContext();
  await compressBytes(await createPhotoJpeg(), toTarget({ maxKB: 20 }));
  expect(await services.files.list(jobDirectory)).toHaveLength(2);
  expect(await services.files.list(joinUri(services.files.cacheDirectory, 'encoded'))).toEqual([]);
});

test('compressSource keeps a JPEG that is in range byte for byte', async () => {
  const input = await createPhotoJpeg(SMALL_SIZE);
  const result = await compressBytes(input, toTarget({ maxKB: 50 }));
  expect(result).toMatchObject({ bytes: input, notices: ['unchanged'] });
});

test.each([10, 500])('compressSource removes the location at a limit of %d KB', async (maxKB) => {
  const input = await createPhotoJpeg({ ...SMALL_SIZE, hasLocation: true });
  const { bytes } = await compressBytes(input, toTarget({ maxKB }));
  expect(Buffer.from(input).includes(GPS_MARKER_TEXT)).toBe(true);
  expect(Buffer.from(bytes).includes(GPS_MARKER_TEXT)).toBe(false);
});

test('compressSource stores a rotated JPEG upright even when it fits', async () => {
  const input = await createPhotoJpeg({ ...SMALL_SIZE, orientation: 6 });
  const { bytes, width, height } = await compressBytes(input, toTarget({ maxKB: 500 }));
  const [red] = await readPixel(bytes, 230, 10);
  expect({ width, height }).toEqual({ width: 240, height: 320 });
  expect(red).toBeGreaterThan(240);
});

test.each([
  ['progressive', () => createPhotoJpeg({ ...SMALL_SIZE, isProgressive: true })],
  ['CMYK', () => toBytes(drawPhoto(SMALL_SIZE).toColourspace('cmyk').jpeg())],
])('compressSource converts a %s JPEG that fits, without enlarging it', async (_title, create) => {
  const input = await create();
  const { bytes, notices } = await compressBytes(input, toTarget({ maxKB: 500 }));
  expect(notices).toEqual(['convertedToJpeg']);
  expect(await readImageMetadata(bytes)).toMatchObject({ isProgressive: false, channels: 3 });
  expect(bytes.length).toBeLessThanOrEqual(input.length);
});

test('compressSource converts a transparent PNG to a JPEG on white', async () => {
  const { bytes, notices } = await compressBytes(
    await createTransparentPng(),
    toTarget({ maxKB: 50 }),
  );
  expect(notices).toEqual(['convertedToJpeg']);
  expect(await readPixel(bytes, 150, 80)).toEqual([255, 255, 255]);
});

test('compressSource keeps the pixels and DPI of a scan that is slightly over', async () => {
  const input = await toBytes(drawPhoto().withMetadata({ density: 200 }).jpeg({ quality: 70 }));
  const { bytes } = await compressBytes(input, toTarget({ maxKB: (input.length / 1024) * 0.9 }));
  expect(await readImageMetadata(bytes)).toMatchObject({ width: 1200, height: 900, density: 200 });
});

test('compressSource raises the quality to reach a minimum', async () => {
  const input = await createPhotoJpeg({ ...SMALL_SIZE, quality: 80 });
  const minKB = (input.length / 1024) * 1.5;
  const { bytes, notices } = await compressBytes(input, toTarget({ minKB, maxKB: 200 }));
  expect(bytes.length).toBeGreaterThanOrEqual(minKB * 1024);
  expect(notices).toEqual([]);
});

test('compressSource pads when quality 100 is below the minimum', async () => {
  const input = await createPhotoJpeg({ width: 64, height: 64 });
  const result = await compressBytes(input, toTarget({ minKB: 100, maxKB: 200 }));
  expect(result).toMatchObject({ sizeBytes: 100 * 1024 + 256, width: 64, notices: ['padded'] });
});

test('compressSource limits the high level to 1.2 MP at quality 50', async () => {
  const input = await createPhotoJpeg({ width: 2000, height: 1500 });
  const result = await compressBytes(input, { mode: 'level', level: 'high' });
  expect(result).toMatchObject({ width: 1264, height: 948 });
  expect(getContext().services.images.encodedQualities).toEqual([50]);
});

test('compressSource keeps the input when a level would enlarge it', async () => {
  const input = await createPhotoJpeg({ ...SMALL_SIZE, quality: 20 });
  const result = await compressBytes(input, { mode: 'level', level: 'low' });
  expect(result).toMatchObject({ bytes: input, notices: ['unchanged'] });
});

test.each([5, 20, 50])('compressSource fits black and white noise in %d KB', async (maxKB) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 400 } as const;
  const image = sharp({
    create: { width: 800, height: 600, channels: 3, background: 'white', noise },
  });
  const { sizeBytes } = await compressBytes(
    await toBytes(image.extractChannel(0).png()),
    toTarget({ maxKB }),
  );
  expect(sizeBytes).toBeLessThanOrEqual(maxKB * 1000);
});

test('compressSource fits a scanned PDF and names it as a PDF', async () => {
  const pdf = await PDFDocument.create();
  pdf
    .addPage([400, 300])
    .drawImage(await pdf.embedJpg(await createPhotoJpeg()), { width: 400, height: 300 });
  const { bytes, ...result } = await compressBytes(await pdf.save(), toTarget({ maxKB: 50 }));
  expect(bytes.length).toBeLessThanOrEqual(50_000);
  expect(result).toMatchObject({
    sizeBytes: bytes.length,
    pageCount: 1,
    name: expect.stringMatching(/^Photo_\d+KB\.pdf$/),
  });
});

test('compressSource reports progress that rises to 1', async () => {
  await compressBytes(await createPhotoJpeg(), toTarget({ maxKB: 20 }));
  const fractions = getContext().progressEvents.map(({ fraction }) => fraction);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

test('compressSource stops, releases its image and writes nothing when cancelled', async () => {
  const context = getContext();
  context.onProgress = ({ stage }) => stage === 'compressing' && context.abort();

  await expect(
    compressBytes(await createPhotoJpeg(), toTarget({ maxKB: 20 })),
  ).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(context.services.images.counts.unreleased).toBe(0);
  expect(await context.services.files.list(context.jobDirectory)).toHaveLength(1);
});
