import sharp from 'sharp';

import { createPhotoJpeg, readImageMetadata, readPixel } from '@/__tests__/support/imageFixtures';
import {
  createInkJpeg,
  createOrientedJpeg,
  measureDifference,
} from '@/__tests__/support/photoFixtures';
import { setUpTestContext } from '@/__tests__/support/setUpTestContext';
import type { ImageSource } from '@/domain/files';
import type { PhotoRule } from '@/domain/photoRule';
import { BUILT_IN_PRESETS, getPresetRule } from '@/domain/sizePreset';
import { importSource } from '@/operations/importSource';
import { makePhoto, type PhotoRequest } from '@/operations/photo/makePhoto';
import { makeStripPhoto } from '@/operations/photo/makeStripPhoto';

const getContext = setUpTestContext();

const PASSPORT_RULE = getPresetRule(BUILT_IN_PRESETS.passport);
const BANK_SIGNATURE_RULE: PhotoRule = {
  subject: 'signature',
  size: { kind: 'exact', width: 140, height: 60 },
  limit: { minKB: 10, maxKB: 20 },
  dpi: 200,
};
const SIGNATURE_MARKS =
  '<path d="M100 300L300 20L700 380" fill="none" stroke="#222" stroke-width="5"/>';

async function importImage(bytes: Uint8Array): Promise<ImageSource> {
  const file = await getContext().services.createPickedFile(bytes);
  return (await importSource(file, getContext())) as ImageSource;
}

async function makeBytes(input: Uint8Array, request: Omit<PhotoRequest, 'source'>) {
  const { uri } = await makePhoto({ ...request, source: await importImage(input) }, getContext());
  return getContext().services.files.readBytes(uri);
}

test.each(Object.entries(BUILT_IN_PRESETS))('makePhoto meets the %s preset', async (_, preset) => {
  const bytes = await makeBytes(await createPhotoJpeg(), { rule: getPresetRule(preset) });

  expect(await readImageMetadata(bytes)).toMatchObject({
    width: preset.widthPx,
    height: preset.heightPx,
    density: 300,
    isProgressive: false,
  });
  expect(bytes.length).toBeLessThanOrEqual(preset.maxKB * 1000);
});

test('makePhoto brings a 140 × 60 signature into 10 to 20 KB at its DPI', async () => {
  const bytes = await makeBytes(await createInkJpeg(SIGNATURE_MARKS), {
    rule: BANK_SIGNATURE_RULE,
  });

  expect(await readImageMetadata(bytes)).toMatchObject({ width: 140, height: 60, density: 200 });
  expect(bytes.length).toBeGreaterThanOrEqual(10 * 1024);
  expect(bytes.length).toBeLessThanOrEqual(20_000);
});

test('makePhoto keeps the paper when the clean-up is off', async () => {
  const request = { rule: BANK_SIGNATURE_RULE, isCleaned: false };
  const bytes = await makeBytes(await createInkJpeg(SIGNATURE_MARKS), request);

  expect((await readPixel(bytes, 2, 2))[1]).toBeLessThan(220);
});

test('makePhoto enlarges a source that is smaller than the rule', async () => {
  const input = await createPhotoJpeg({ width: 60, height: 50 });
  const bytes = await makeBytes(input, { rule: PASSPORT_RULE });

  expect(await readImageMetadata(bytes)).toMatchObject({ width: 413, height: 531 });
});

test('makePhoto softens a picture that is too detailed for its limit', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const create = { width: 600, height: 600, channels: 3, background: 'gray', noise } as const;
  const input = await sharp({ create }).greyscale().linear(2, -128).png().toBuffer();
  expect((await sharp(input).jpeg({ quality: 30 }).toBuffer()).length).toBeGreaterThan(51_200);
  const bytes = await makeBytes(input, { rule: getPresetRule(BUILT_IN_PRESETS.square) });

  expect(await readImageMetadata(bytes)).toMatchObject({ width: 600, height: 600 });
  expect(bytes.length).toBeLessThanOrEqual(50_000);
});

test('makePhoto drops the location', async () => {
  const input = await createPhotoJpeg({ hasLocation: true });
  const bytes = await makeBytes(input, { rule: PASSPORT_RULE });

  expect((await readImageMetadata(bytes)).exif).toBeUndefined();
});

test.each([2, 3, 4, 5, 6, 7, 8])('makePhoto crops orientation %i as 1', async (orientation) => {
  const crop = { rotation: 90, rect: { x: 0.5, y: 0.1, width: 0.42, height: 0.405 } } as const;
  const request = { rule: PASSPORT_RULE, crop };
  const expected = await makeBytes(await createOrientedJpeg(1), request);
  const actual = await makeBytes(await createOrientedJpeg(orientation), request);

  expect(await measureDifference(expected, actual)).toBeLessThan(4);
});

test.each([PASSPORT_RULE, BANK_SIGNATURE_RULE])(
  'makePhoto releases every image of a $subject',
  async (rule) => {
    await makeBytes(await createPhotoJpeg(), { rule });

    expect(getContext().services.images.counts.unreleased).toBe(0);
  },
);

test('makeStripPhoto fits a long Hindi name inside a white strip', async () => {
  const request = { source: await importImage(await createPhotoJpeg()), rule: PASSPORT_RULE };
  const strip = { name: 'श्रीमती लक्ष्मी नारायणी वेंकटेश्वरन त्रिपाठी', date: '' };
  const { uri } = await makeStripPhoto(request, strip, getContext());
  const bytes = await getContext().services.files.readBytes(uri);
  const findDarkest = async (left: number, width: number) =>
    Math.min(
      ...(await sharp(bytes)
        .extract({ left, top: 490, width, height: 40 })
        .greyscale()
        .raw()
        .toBuffer()),
    );

  expect(await findDarkest(100, 200)).toBeLessThan(60);
  expect(Math.min(await findDarkest(0, 4), await findDarkest(409, 4))).toBeGreaterThan(220);
});
