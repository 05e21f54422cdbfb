import { isPlainJpeg, readJpegHeader } from '@/domain/jpegHeader';

import { createPhotoJpeg, drawPhoto, toBytes } from '../support/imageFixtures';

const SIZE = { width: 96, height: 64 };

test.each([1, 2, 3, 4, 5, 6, 7, 8])('readJpegHeader reads orientation %d', async (orientation) => {
  const header = readJpegHeader(await createPhotoJpeg({ ...SIZE, orientation }));
  expect(header).toMatchObject({ ...SIZE, orientation });
});

test('readJpegHeader ignores EXIF whose directory is outside the segment', async () => {
  const jpeg = await createPhotoJpeg({ ...SIZE, orientation: 6 });
  const directoryOffset = Buffer.from(jpeg).indexOf('Exif') + 10;
  jpeg.fill(0x7f, directoryOffset, directoryOffset + 4);
  expect(readJpegHeader(jpeg).orientation).toBe(1);
});

test.each([
  ['colour', true, () => createPhotoJpeg(SIZE)],
  ['greyscale', true, () => toBytes(drawPhoto(SIZE).toColourspace('b-w').jpeg())],
  ['mirrored', false, () => createPhotoJpeg({ ...SIZE, orientation: 2 })],
  ['progressive', false, () => createPhotoJpeg({ ...SIZE, isProgressive: true })],
  ['CMYK', false, () => toBytes(drawPhoto(SIZE).toColourspace('cmyk').jpeg())],
])('isPlainJpeg of a %s JPEG is %s', async (_title, expected, createJpeg) => {
  expect(isPlainJpeg(readJpegHeader(await createJpeg()))).toBe(expected);
});

test.each([
  ['quantization table slot', 0xdb, 4, 9],
  ['sampling factor', 0xc0, 11, 0x71],
  ['reference to a quantization table', 0xc0, 12, 3],
  ['Huffman code count', 0xc4, 5, 200],
  ['reference to a Huffman table', 0xda, 6, 0x33],
])('readJpegHeader rejects a damaged %s', async (_title, marker, offset, value) => {
  const jpeg = await createPhotoJpeg(SIZE);
  jpeg[Buffer.from(jpeg).indexOf(Buffer.of(0xff, marker)) + offset] = value;
  expect(() => readJpegHeader(jpeg)).toThrow(expect.objectContaining({ code: 'corruptFile' }));
});
