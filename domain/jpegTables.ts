import { AppError } from './errors';
import { getPayload, MARKER, type JpegSegment } from './jpegSegments';

const TABLE_SLOT_COUNT = 4;
const MAX_SAMPLING_FACTOR = 4;
const MAX_COMPONENT_COUNT = 4;
const SAMPLE_BITS = 8;
const COEFFICIENT_COUNT = 64;
const MAX_CODE_BITS = 16;
const MAX_DC_SYMBOL = 15;
const FRAME_PREFIX_BYTES = 6;
/** The component count, the spectral range and the approximation bits. */
const SCAN_FIXED_BYTES = 4;

/** A table's class and slot, as its first byte holds them. Decoders supply these four if absent. */
const DEFAULT_HUFFMAN_IDS = [0x00, 0x01, 0x10, 0x11];
const AC_CLASS = 0x10;

function assertValidPart(condition: boolean, subject: string): void {
  if (!condition) throw new AppError('corruptFile', `JPEG has an invalid ${subject}`);
}

/** ITU-T T.81, B.2.4.1. */
function listQuantizationIds(payload: Uint8Array): number[] {
  const ids: number[] = [];
  for (let offset = 0; offset < payload.length;) {
    const id = payload[offset] & 0x0f;
    offset += 1 + COEFFICIENT_COUNT * (payload[offset] >> 4 ? 2 : 1);
    assertValidPart(id < TABLE_SLOT_COUNT && offset <= payload.length, 'quantization table');
    ids.push(id);
  }
  return ids;
}

/** ITU-T T.81, B.2.4.2. */
function listHuffmanIds(payload: Uint8Array): number[] {
  const ids: number[] = [];
  for (let offset = 0; offset < payload.length;) {
    const id = payload[offset];
    const symbolsOffset = offset + 1 + MAX_CODE_BITS;
    const codeCounts = payload.subarray(offset + 1, symbolsOffset);
    offset = codeCounts.reduce((sum, count) => sum + count, symbolsOffset);
    assertValidPart(
      (id & ~AC_CLASS) < TABLE_SLOT_COUNT && offset <= payload.length,
      'Huffman table',
    );
    // Kraft's inequality. It is strict, because the code of all ones is reserved.
    const codeSpace = codeCounts.reduce((sum, count, index) => sum + count / 2 ** (index + 1), 0);
    const symbols = payload.subarray(symbolsOffset, offset);
    const hasValidSymbols = id >= AC_CLASS || symbols.every((symbol) => symbol <= MAX_DC_SYMBOL);
    assertValidPart(codeSpace < 1 && hasValidSymbols, 'Huffman code');
    ids.push(id);
  }
  return ids;
}

/** ITU-T T.81, B.2.2. */
function listComponentIds(payload: Uint8Array, quantizationIds: number[]): number[] {
  const count = payload[FRAME_PREFIX_BYTES - 1];
  const hasValidLength = payload.length === FRAME_PREFIX_BYTES + 3 * count;
  assertValidPart(
    payload[0] === SAMPLE_BITS && count <= MAX_COMPONENT_COUNT && hasValidLength,
    'frame',
  );
  return Array.from({ length: count }, (_, index) => {
    const [id, sampling, quantizationId] = payload.subarray(FRAME_PREFIX_BYTES + 3 * index);
    const factors = [sampling >> 4, sampling & 0x0f];
    const isSampled = factors.every((factor) => factor >= 1 && factor <= MAX_SAMPLING_FACTOR);
    assertValidPart(isSampled && quantizationIds.includes(quantizationId), 'frame component');
    return id;
  });
}

/** ITU-T T.81, B.2.3. */
function assertValidScan(scan: JpegSegment, componentIds: number[], huffmanIds: number[]): void {
  const [, , lengthHigh, lengthLow, count] = scan.bytes;
  const headerBytes = lengthHigh * 256 + lengthLow - 2;
  assertValidPart(count > 0 && headerBytes === SCAN_FIXED_BYTES + 2 * count, 'scan');
  for (let index = 0; index < count; index++) {
    const [id, slots] = getPayload(scan).subarray(1 + 2 * index);
    const tableIds = [slots >> 4, AC_CLASS | (slots & 0x0f)];
    const hasTables = tableIds.every((tableId) => huffmanIds.includes(tableId));
    assertValidPart(componentIds.includes(id) && hasTables, 'scan component');
  }
}

/**
 * Throws `corruptFile` for damage to the tables, at which a decoder stops. A JPEG that needs no
 * change is copied without a decode, and would otherwise become a blank page or a broken upload.
 */
export function assertValidTables(segments: JpegSegment[], frame: JpegSegment): void {
  // Other codings are never copied, so the decoder reports their damage.
  if (frame.marker !== MARKER.baselineFrame) return;
  const listSegments = (marker: number) => segments.filter((segment) => segment.marker === marker);
  const listPayloads = (marker: number) => listSegments(marker).map(getPayload);
  const quantizationIds = listPayloads(MARKER.quantizationTables).flatMap(listQuantizationIds);
  const huffmanIds = listPayloads(MARKER.huffmanTables).flatMap(listHuffmanIds);
  const componentIds = listComponentIds(getPayload(frame), quantizationIds);
  for (const scan of listSegments(MARKER.startOfScan)) {
    assertValidScan(scan, componentIds, [...DEFAULT_HUFFMAN_IDS, ...huffmanIds]);
  }
}
