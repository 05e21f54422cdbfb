import { imageSize } from 'image-size';

import { createView, readAscii } from './bytes';
import { AppError } from './errors';
import type { ImageFormat } from './files';
import { rotateSize, type Size } from './geometry';
import { getUprightSize, readJpegHeader } from './jpegHeader';

const PNG_SIGNATURE_BYTES = 8;
/** The length, type and checksum fields. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const RIFF_HEADER_BYTES = 8;
const BOX_HEADER_BYTES = 8;
/** The version and flags of an ISO base media "full box". */
const FULL_BOX_PREFIX_BYTES = 4;

const SIZE_READERS: Record<ImageFormat, (bytes: Uint8Array) => Size> = {
  jpeg: (bytes) => getUprightSize(readJpegHeader(bytes)),
  png: readPngSize,
  webp: readWebpSize,
  heic: readHeicSize,
};

/**
 * Returns the upright pixel size of a whole image file. Throws `corruptFile` for a truncated one,
 * which Android would decode without an error and with its lower part blank.
 */
export function readImageSize(bytes: Uint8Array, format: ImageFormat): Size {
  try {
    const { width, height } = SIZE_READERS[format](bytes);
    if (!(width > 0 && height > 0)) throw new RangeError(`size is ${width} x ${height}`);
    return { width, height };
  } catch (cause) {
    throw new AppError('corruptFile', `${format} of ${bytes.length} bytes is invalid`, { cause });
  }
}

function readPngSize(bytes: Uint8Array): Size {
  const view = createView(bytes);
  let offset = PNG_SIGNATURE_BYTES;
  // getUint32 throws a RangeError when the file ends before its last chunk.
  while (readAscii(bytes, offset + 4, 4) !== 'IEND') {
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return imageSize(bytes);
}

function readWebpSize(bytes: Uint8Array): Size {
  const declaredBytes = RIFF_HEADER_BYTES + createView(bytes).getUint32(4, true);
  if (declaredBytes > bytes.length) throw new RangeError(`RIFF declares ${declaredBytes} bytes`);
  return imageSize(bytes);
}

/** image-size ignores the `irot` property, which every portrait HEIC photo has. */
function readHeicSize(bytes: Uint8Array): Size {
  const [meta] = findBoxes(bytes, 'meta');
  const [itemProperties] = findBoxes(meta.subarray(FULL_BOX_PREFIX_BYTES), 'iprp');
  const [properties] = findBoxes(itemProperties, 'ipco');
  if (findBoxes(bytes, 'mdat').length === 0) throw new RangeError('mdat box is incomplete');

  // The other sizes belong to tiles, thumbnails and depth maps.
  const [largestSize] = findBoxes(properties, 'ispe')
    .map(createView)
    .map((view) => ({ width: view.getUint32(4), height: view.getUint32(8) }))
    .sort((first, second) => second.width * second.height - first.width * first.height);
  const isTransposed = findBoxes(properties, 'irot').some(
    ([quarterTurns]) => quarterTurns % 2 === 1,
  );
  return rotateSize(largestSize, isTransposed ? 90 : 0);
}

/** Returns the payloads of the complete boxes of `type` (ISO/IEC 14496-12, section 4.2). */
function findBoxes(container: Uint8Array, type: string): Uint8Array[] {
  const view = createView(container);
  const payloads: Uint8Array[] = [];
  for (let offset = 0; offset + BOX_HEADER_BYTES <= container.length;) {
    // Size 0 runs to the end. Size 1 is followed by a 64-bit size, whose high half is 0 here.
    const declaredBytes = view.getUint32(offset) || container.length - offset;
    const boxBytes = declaredBytes === 1 ? view.getUint32(offset + 12) : declaredBytes;
    if (boxBytes < BOX_HEADER_BYTES || offset + boxBytes > container.length) break;
    if (readAscii(container, offset + 4, 4) === type) {
      payloads.push(container.subarray(offset + BOX_HEADER_BYTES, offset + boxBytes));
    }
    offset += boxBytes;
  }
  return payloads;
}
