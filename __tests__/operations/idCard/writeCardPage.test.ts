import {
  createPhotoJpeg,
  GPS_MARKER_TEXT,
  readImageMetadata,
  readPixel,
} from '@/__tests__/support/imageFixtures';
import { setUpPdfOperations } from '@/__tests__/support/pdfTools/setUpPdfOperations';
import { JPEG_MIME, PDF_MIME } from '@/domain/files';
import { writeCardPage, type CardPageOptions } from '@/operations/idCard/writeCardPage';

const { getContext, importImage, readBytes } = setUpPdfOperations();
const MIMES = [PDF_MIME, JPEG_MIME] as const;

async function writeCard(options: CardPageOptions) {
  const side = await importImage(
    await createPhotoJpeg({ width: 856, height: 540, hasLocation: true }),
  );
  return Buffer.from(await readBytes(await writeCardPage([side, side], options, getContext())));
}

test.each(MIMES)('writeCardPage fits %s in a range', async (mime) => {
  const bytes = await writeCard({ layout: 'tight', mime, limit: { minKB: 50, maxKB: 100 } });
  expect(bytes.length).toBeGreaterThanOrEqual(50 * 1024);
  expect(bytes.length).toBeLessThanOrEqual(100 * 1024);
});

test.each(MIMES)('writeCardPage leaves the location out of %s', async (mime) => {
  expect((await writeCard({ layout: 'tight', mime })).includes(GPS_MARKER_TEXT)).toBe(false);
});

test('writeCardPage gives a JPG the density that prints it as A4', async () => {
  const bytes = await writeCard({ layout: 'cardSize', mime: JPEG_MIME, limit: { maxKB: 100 } });
  const { width, density = 0 } = await readImageMetadata(bytes);
  expect(Math.abs((width / density) * 25.4 - 210)).toBeLessThan(1);
});

test('writeCardPage draws a JPG with white between the sides', async () => {
  const bytes = await writeCard({ layout: 'tight', mime: JPEG_MIME });
  const { width, height } = await readImageMetadata(bytes);
  const readAt = (fraction: number) => readPixel(bytes, width >> 1, Math.round(height * fraction));
  const pixels = await Promise.all([0.25, 0.5, 0.75].map(readAt));
  expect(pixels.map((pixel) => Math.min(...pixel) > 250)).toEqual([false, true, false]);
});
