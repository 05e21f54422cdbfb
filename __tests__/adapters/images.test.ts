import { ImageManipulator } from 'expo-image-manipulator';

import { createImageService } from '@/adapters/images';
import { flattenOnWhite } from '@/adapters/imagesFlatten';
import type { ImageFormat } from '@/domain/files';

import { setUpTestContext } from '../support/setUpTestContext';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('@/adapters/imagesFlatten', () => ({ flattenOnWhite: jest.fn() }));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const PNG_BYTES = Uint8Array.of(0x89, 0xae, 0x42, 0x60, 0x82);

const getContext = setUpTestContext();
const manipulate = ImageManipulator.manipulate as jest.Mock;
const image = { width: 4000, height: 3000, saveAsync: jest.fn(), release: jest.fn() };
const manipulatorContext = {
  rotate: jest.fn(),
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  manipulate.mockReturnValue(manipulatorContext);
  manipulatorContext.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockImplementation(({ format }) =>
    getContext().services.createPickedFile(format === 'png' ? PNG_BYTES : JPEG_BYTES),
  );
  jest.mocked(flattenOnWhite).mockReturnValue(Uint8Array.of(3));
});

async function decodeImage(format: ImageFormat = 'jpeg') {
  const { files, createPickedFile } = getContext().services;
  const { uri } = await createPickedFile(Uint8Array.of(1));
  return createImageService(files).decode({ uri, format }, { width: 999.6, height: 800 });
}

test('decode passes whole-pixel bounds to the decoder', async () => {
  await decodeImage();
  expect(manipulate).toHaveBeenCalledWith(expect.any(String), { maxWidth: 1000, maxHeight: 800 });
});

test.each([
  ['jpeg', 'corruptFile'],
  ['heic', 'heicUnsupported'],
] as const)('decode of an unreadable %s rejects with %s', async (format, code) => {
  manipulatorContext.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(decodeImage(format)).rejects.toMatchObject({ code });
  expect(manipulatorContext.release).toHaveBeenCalled();
});

test('decode flattens a PNG and removes the intermediate files', async () => {
  const { files } = getContext().services;
  await decodeImage('png');
  expect(flattenOnWhite).toHaveBeenCalledWith(PNG_BYTES);
  expect(await files.exists((await image.saveAsync.mock.results[0].value).uri)).toBe(false);
  expect(await files.exists(manipulate.mock.calls[1][0])).toBe(false);
});

test('encodeJpeg gives each quality whether the platform truncates or rounds', async () => {
  const decoded = await decodeImage();
  for (let quality = 30; quality <= 100; quality++) {
    await decoded.encodeJpeg(quality);
    const percent = image.saveAsync.mock.lastCall[0].compress * 100;
    expect([Math.trunc(percent), Math.round(percent)]).toEqual([quality, quality]);
  }
});

test('encodeJpeg rejects with storageFull when the file cannot be created', async () => {
  image.saveAsync.mockRejectedValue(new Error('open failed: ENOSPC (No space left on device)'));
  await expect((await decodeImage()).encodeJpeg(80)).rejects.toMatchObject({ code: 'storageFull' });
});

test.each([0, 3])(
  'encodeJpeg rejects with storageFull when %d bytes are written',
  async (length) => {
    image.saveAsync.mockResolvedValue(
      await getContext().services.createPickedFile(JPEG_BYTES.slice(0, length)),
    );
    await expect((await decodeImage()).encodeJpeg(80)).rejects.toMatchObject({
      code: 'storageFull',
    });
  },
);

test('transform clamps a crop to the rotated image', async () => {
  const crop = { x: -10, y: 3500.4, width: 5000, height: 900 };
  await (await decodeImage()).transform({ rotation: 90, crop });
  expect(manipulatorContext.crop.mock.calls).toEqual([
    [{ originX: 0, originY: 3500, width: 3000, height: 500 }],
  ]);
});

test('transform halves repeatedly, then resizes to both exact dimensions', async () => {
  await (await decodeImage()).transform({ resize: { width: 413, height: 531 } });
  expect(manipulatorContext.resize.mock.calls.flat()).toEqual([
    { width: 2000, height: 1500 },
    { width: 1000, height: 750 },
    { width: 500, height: 531 },
    { width: 413, height: 531 },
  ]);
});
