/** The value below which `fraction` of the `values` that are at least `minimum` lie. */
export function findPercentile(values: Uint8Array, fraction: number, minimum = 0): number {
  const counts = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) counts[values[index]]++;
  let remainingCount = fraction * counts.subarray(minimum).reduce((sum, count) => sum + count, 0);
  let value = minimum;
  while (value < 255 && (remainingCount -= counts[value]) > 0) value++;
  return value;
}
