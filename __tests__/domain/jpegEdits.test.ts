import sharp from 'sharp';

import { concatBytes } from '@/domain/bytes';
import { padJpeg, setJpegDpi, stripJpegMetadata } from '@/domain/jpegEdits';
import { readJpegHeader } from '@/domain/jpegHeader';

import { createPhotoJpeg, drawPhoto, readImageMetadata, toBytes } from '../support/imageFixtures';

const SIZE = { width: 96, height: 64 };
const decodePixels = (jpeg: Uint8Array) => sharp(Buffer.from(jpeg)).raw().toBuffer();

function insertSegment(jpeg: Uint8Array, marker: number, text: string): Uint8Array {
  const header = Uint8Array.of(0xff, marker, 0, text.length + 2);
  return concatBytes([jpeg.subarray(0, 2), header, Buffer.from(text, 'latin1'), jpeg.subarray(2)]);
}

test.each([
  ['XMP', 0xe1, 'http://ns.adobe.com/xap/1.0/\0GPSLatitude'],
  ['MPF', 0xe2, 'MPF\0\xff\xd8\xff\xd9'],
  ['C2PA', 0xeb, 'JP\0GPSLatitude'],
  ['IPTC', 0xed, 'Photoshop 3.0\0City'],
  ['a comment', 0xfe, 'Home'],
])('stripJpegMetadata removes %s', async (_title, marker, text) => {
  const jpeg = await createPhotoJpeg(SIZE);
  expect(stripJpegMetadata(insertSegment(jpeg, marker, text))).toEqual(jpeg);
});

test('stripJpegMetadata removes an image that follows the first', async () => {
  const jpeg = await createPhotoJpeg(SIZE);
  const trailer = await createPhotoJpeg({ ...SIZE, hasLocation: true });
  expect(stripJpegMetadata(concatBytes([jpeg, trailer]))).toEqual(jpeg);
});

test('stripJpegMetadata removes EXIF and keeps its DPI', async () => {
  const jpeg = await toBytes(drawPhoto(SIZE).withMetadata({ density: 200 }).jpeg());
  const { exif, density } = await readImageMetadata(stripJpegMetadata(jpeg));
  expect({ exif, density }).toEqual({ exif: undefined, density: 200 });
});

test('stripJpegMetadata keeps the colours of an image with a profile', async () => {
  const jpeg = await toBytes(drawPhoto(SIZE).withIccProfile('p3').jpeg());
  expect(await decodePixels(stripJpegMetadata(jpeg))).toEqual(await decodePixels(jpeg));
});

test('setJpegDpi replaces an earlier density', async () => {
  const jpeg = setJpegDpi(setJpegDpi(await createPhotoJpeg(SIZE), 72), 300);
  expect((await readImageMetadata(jpeg)).density).toBe(300);
  expect(readJpegHeader(jpeg).dpi).toBe(300);
});

test.each([4, 60_001, 200_003])('padJpeg adds %d bytes and keeps the pixels', async (byteCount) => {
  const jpeg = await createPhotoJpeg(SIZE);
  const padded = padJpeg(jpeg, byteCount);
  expect(padded.length).toBe(jpeg.length + byteCount);
  expect(await decodePixels(padded)).toEqual(await decodePixels(jpeg));
});
