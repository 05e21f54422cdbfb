import { createPlane, type Plane } from './plane';

/** The maximum over the square of side 2 × `radius` + 1, clipped at the plane's edges. */
export function dilatePlane(plane: Plane, radius: number): Plane {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(plane, radius), radius);
}

/** The minimum over the square of side 2 × `radius` + 1, clipped at the plane's edges. */
export function erodePlane(plane: Plane, radius: number): Plane {
  return invertPlane(dilatePlane(invertPlane(plane), radius));
}

/** Removes dark features narrower than 2 × `radius` + 1. */
export function closePlane(plane: Plane, radius: number): Plane {
  return erodePlane(dilatePlane(plane, radius), radius);
}

/** Removes bright features narrower than 2 × `radius` + 1. */
export function openPlane(plane: Plane, radius: number): Plane {
  return dilatePlane(erodePlane(plane, radius), radius);
}

function invertPlane(plane: Plane): Plane {
  const inverse = createPlane(plane);
  for (let index = 0; index < plane.data.length; index++) {
    inverse.data[index] = 255 - plane.data[index];
  }
  return inverse;
}

/** Branch-free, because noise makes a comparison of neighbouring samples unpredictable. */
function getMaximum(first: number, second: number): number {
  const difference = first - second;
  return first - (difference & (difference >> 31));
}

// The van Herk algorithm: a window is the suffix of one segment plus the prefix of the next,
// so the cost does not depend on the radius.
function dilateRowsAndTranspose({ width, height, data }: Plane, radius: number): Plane {
  const result = createPlane({ width: height, height: width });
  const output = result.data;
  const windowSize = 2 * radius + 1;
  const paddedWidth = Math.ceil((width + 2 * radius) / windowSize) * windowSize;
  const row = new Uint8Array(paddedWidth);
  const prefixMaxima = new Uint8Array(paddedWidth);
  const suffixMaxima = new Uint8Array(paddedWidth);
  for (let y = 0; y < height; y++) {
    row.set(data.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < paddedWidth; start += windowSize) {
      let prefix = 0;
      let suffix = 0;
      for (let forward = start, back = start + windowSize - 1; back >= start; forward++, back--) {
        prefixMaxima[forward] = prefix = getMaximum(prefix, row[forward]);
        suffixMaxima[back] = suffix = getMaximum(suffix, row[back]);
      }
    }
    for (let x = 0; x < width; x++) {
      output[x * height + y] = getMaximum(suffixMaxima[x], prefixMaxima[x + windowSize - 1]);
    }
  }
  return result;
}
