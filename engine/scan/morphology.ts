import { createPlane, type Plane } from './plane';

/** The minimum of samples is the maximum of their complements: XOR with 0xff before and after. */
const COMPLEMENT = 0xff;

/** The maximum over the square of side 2 × `radius` + 1, clipped at the plane's edges. */
export function dilatePlane(plane: Plane, radius: number): Plane {
  return filterSquare(plane, radius, 0);
}

/** The minimum over the square of side 2 × `radius` + 1, clipped at the plane's edges. */
export function erodePlane(plane: Plane, radius: number): Plane {
  return filterSquare(plane, radius, COMPLEMENT);
}

/** Removes dark features narrower than 2 × `radius` + 1. */
export function closePlane(plane: Plane, radius: number): Plane {
  return erodePlane(dilatePlane(plane, radius), radius);
}

/** Removes bright features narrower than 2 × `radius` + 1. */
export function openPlane(plane: Plane, radius: number): Plane {
  return dilatePlane(erodePlane(plane, radius), radius);
}

function filterSquare(plane: Plane, radius: number, xorMask: number): Plane {
  const { width, height } = plane;
  const windowSize = 2 * radius + 1;
  // With `radius` zeros before each row and column, the window that starts at a pixel is centred.
  const stride = roundUpToWord(width + radius);
  const padded = new Uint8Array(stride * (height + 2 * radius + 1));
  const view = new DataView(padded.buffer);
  const rowStart = (y: number) => (y + radius) * stride + radius;
  const input = xorSamples(plane.data, xorMask);
  for (let y = 0; y < height; y++)
    padded.set(input.subarray(y * width, (y + 1) * width), rowStart(y));

  for (const step of [1, stride]) {
    // Each pass doubles the span that a sample is the maximum of.
    for (let span = 1; span < windowSize; span *= 2) {
      keepMaxima(view, Math.min(span, windowSize - span) * step);
    }
  }
  const result = createPlane(plane);
  for (let y = 0; y < height; y++)
    result.data.set(padded.subarray(y * stride, y * stride + width), y * width);
  return { ...result, data: xorSamples(result.data, xorMask) };
}

function roundUpToWord(byteCount: number): number {
  return (byteCount + 3) & ~3;
}

function xorSamples(samples: Uint8Array, mask: number): Uint8Array {
  if (mask === 0) return samples;
  const result = new Uint8Array(roundUpToWord(samples.length));
  result.set(samples);
  const words = new Int32Array(result.buffer);
  for (let index = 0; index < words.length; index++) words[index] ^= mask * 0x01010101;
  return result.subarray(0, samples.length);
}

/** Sets each byte to the larger of itself and the byte `distance` later, four bytes at a time. */
function keepMaxima(view: DataView, distance: number): void {
  const HIGH_BITS = 0x80808080 | 0;
  for (let offset = 0, end = view.byteLength - distance - 3; offset < end; offset += 4) {
    const first = view.getInt32(offset, true);
    const second = view.getInt32(offset + distance, true);
    // In each byte, the high bit of `lowOrder` compares the low 7 bits, and `order` all 8.
    const lowOrder = ((first | HIGH_BITS) - (second & ~HIGH_BITS)) | 0;
    const order = ((first & ~second) | (~(first ^ second) & lowOrder)) & HIGH_BITS;
    const isFirstLarger = Math.imul(order >>> 7, 0xff);
    view.setInt32(offset, (first & isFirstLarger) | (second & ~isFirstLarger), true);
  }
}
