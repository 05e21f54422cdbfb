import { encodeImageToLimit, type LimitOptions } from '@/operations/image/encodeImage';
import { withImage } from '@/operations/image/withImage';

import { createPhotoJpeg, readImageMetadata } from '../../support/imageFixtures';
import { setUpTestContext } from '../../support/setUpTestContext';

const getContext = setUpTestContext();
const SIZE = { width: 1200, height: 900 };

async function encodePhoto(options: LimitOptions) {
  const context = getContext();
  const { files, images, createPickedFile } = context.services;
  const { uri } = await createPickedFile(await createPhotoJpeg(SIZE));
  const file = await withImage(images.decode({ uri, format: 'jpeg' }, SIZE), (image) =>
    encodeImageToLimit(image, options, context),
  );
  return { ...(await readImageMetadata(await files.readBytes(file.uri))), file };
}

test('encodeImageToLimit keeps fixed pixels and DPI within a range', async () => {
  const limit = { minKB: 90, maxKB: 100 };
  const { file, ...metadata } = await encodePhoto({ limit, canScale: false, dpi: 300 });
  expect(metadata).toMatchObject({ ...SIZE, density: 300 });
  expect(file.sizeBytes).toBeGreaterThanOrEqual(90 * 1024);
  expect(file.sizeBytes).toBeLessThanOrEqual(100_000);
});

test('encodeImageToLimit keeps fixed pixels when they cannot fit', async () => {
  const { file } = await encodePhoto({ limit: { maxKB: 5 }, canScale: false });
  expect(file).toMatchObject(SIZE);
  expect(file.sizeBytes).toBeGreaterThan(5 * 1024);
});

test('encodeImageToLimit keeps the printed size when it scales', async () => {
  const { width, density = 0 } = await encodePhoto({
    limit: { maxKB: 20 },
    canScale: true,
    dpi: 300,
  });
  expect(width).toBeLessThan(SIZE.width);
  expect(width / density).toBeCloseTo(SIZE.width / 300, 1);
});
