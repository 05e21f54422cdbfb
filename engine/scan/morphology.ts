import { allocateBytes, recycleBuffers } from '../bufferPool';
import { createPlane, type Plane } from './plane';

/** The maximum over the square of side 2 × `radius` + 1, clipped at the plane's edges. */
export function dilatePlane(plane: Plane, radius: number): Plane {
  return filterSquare(plane, radius, false);
}

/** The minimum over the square of side 2 × `radius` + 1, clipped at the plane's edges. */
export function erodePlane(plane: Plane, radius: number): Plane {
  return filterSquare(plane, radius, true);
}

/** Removes dark features narrower than 2 × `radius` + 1. */
export function closePlane(plane: Plane, radius: number): Plane {
  return erodePlane(dilatePlane(plane, radius), radius);
}

/** Removes bright features narrower than 2 × `radius` + 1. */
export function openPlane(plane: Plane, radius: number): Plane {
  return dilatePlane(erodePlane(plane, radius), radius);
}

function filterSquare(plane: Plane, radius: number, isMinimum: boolean): Plane {
  const { width, height, data } = plane;
  const windowSize = 2 * radius + 1;
  // With `radius` of padding before each row and column, the window that starts at a pixel is centred.
  const stride = (width + radius + 3) & ~3;
  const padded = allocateBytes(stride * (height + windowSize) + 4);
  const words = new DataView(padded.buffer, 0, padded.length);
  if (isMinimum) padded.fill(255);
  for (let y = 0; y < height; y++) {
    padded.set(data.subarray(y * width, (y + 1) * width), (y + radius) * stride + radius);
  }
  for (const step of [1, stride]) {
    // Each pass doubles the span that a sample is the extreme of.
    for (let span = 1; span < windowSize; span *= 2) {
      keepExtremes(words, Math.min(span, windowSize - span) * step, isMinimum);
    }
  }
  const result = createPlane(plane);
  for (let y = 0; y < height; y++) {
    result.data.set(padded.subarray(y * stride, y * stride + width), y * width);
  }
  recycleBuffers(padded);
  return result;
}

/** Sets each byte to the smaller or larger of itself and the byte `distance` later, four bytes at a time. */
function keepExtremes(view: DataView, distance: number, isMinimum: boolean): void {
  const HIGH_BITS = 0x80808080 | 0;
  const inversion = isMinimum ? -1 : 0;
  for (let offset = 0, end = view.byteLength - distance - 3; offset < end; offset += 4) {
    const first = view.getInt32(offset, true);
    const second = view.getInt32(offset + distance, true);
    // In each byte, the high bit of `lowOrder` compares the low 7 bits, and `order` all 8.
    const lowOrder = ((first | HIGH_BITS) - (second & ~HIGH_BITS)) | 0;
    const order = ((first & ~second) | (~(first ^ second) & lowOrder)) & HIGH_BITS;
    const keepsFirst = Math.imul(order >>> 7, 0xff) ^ inversion;
    view.setInt32(offset, (first & keepsFirst) | (second & ~keepsFirst), true);
  }
}
