import { concatBytes } from '@/domain/bytes';
import { detectFileType } from '@/domain/fileType';
import { readImageSize } from '@/domain/imageSize';

import { createPhotoJpeg, drawPhoto, toBytes } from '../support/imageFixtures';

const SIZE = { width: 96, height: 64 };
const TRANSPOSED_SIZE = { width: 64, height: 96 };

function encodeUint32(...values: number[]): Uint8Array {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

function createBox(type: string, ...parts: Uint8Array[]): Uint8Array {
  const payload = concatBytes(parts);
  return concatBytes([encodeUint32(payload.length + 8), Buffer.from(type), payload]);
}

/** The container of a tiled photo, without real image data. */
function createHeic(quarterTurns: number): Uint8Array {
  const properties = createBox(
    'ipco',
    createBox('ispe', encodeUint32(0, 32, 32)),
    createBox('ispe', encodeUint32(0, SIZE.width, SIZE.height)),
    createBox('irot', Uint8Array.of(quarterTurns)),
  );
  return concatBytes([
    createBox('ftyp', Buffer.from('heic'), encodeUint32(0)),
    createBox('meta', encodeUint32(0), createBox('iprp', properties)),
    createBox('mdat', new Uint8Array(100)),
  ]);
}

describe.each([
  ['jpeg', () => createPhotoJpeg({ ...SIZE, isProgressive: true })],
  ['png', () => toBytes(drawPhoto(SIZE).png())],
  ['webp', () => toBytes(drawPhoto(SIZE).webp())],
  ['heic', async () => createHeic(0)],
] as const)('%s', (format, createImage) => {
  test('detectFileType detects the format', async () => {
    expect(detectFileType(await createImage())).toBe(format);
  });

  test('readImageSize reads the size', async () => {
    expect(readImageSize(await createImage(), format)).toEqual(SIZE);
  });

  test.each([0.02, 0.5, 0.99])('readImageSize rejects the first %d of a file', async (fraction) => {
    const bytes = await createImage();
    expect(() => readImageSize(bytes.slice(0, bytes.length * fraction), format)).toThrow(
      expect.objectContaining({ code: 'corruptFile' }),
    );
  });
});

test('readImageSize applies the rotation of a HEIC photo', () => {
  expect(readImageSize(createHeic(3), 'heic')).toEqual(TRANSPOSED_SIZE);
});

test.each([
  ['\r\n%PDF-1.4', 'pdf'],
  ['PK\x03\x04 %PDF-1.4', undefined],
  ['GIF89a', undefined],
  ['\0\0\0\x18ftypmp42', undefined],
])('detectFileType of %j is %s', (head, expected) => {
  expect(detectFileType(Buffer.from(head))).toBe(expected);
});
