import fc from 'fast-check';

import { dilatePlane, erodePlane } from '@/engine/scan/morphology';

const WIDTH = 13;
const HEIGHT = 9;

test.each([
  ['dilatePlane', dilatePlane, Math.max],
  ['erodePlane', erodePlane, Math.min],
])('%s equals the extreme of each clipped window', (_name, filterPlane, getExtreme) => {
  const samples = fc.uint8Array({ minLength: WIDTH * HEIGHT, maxLength: WIDTH * HEIGHT });
  const property = fc.property(samples, fc.nat(15), (data, radius) => {
    const isInWindow = (first: number, second: number) =>
      Math.abs((first % WIDTH) - (second % WIDTH)) <= radius &&
      Math.abs(Math.floor(first / WIDTH) - Math.floor(second / WIDTH)) <= radius;
    const expected = data.map((_, centre) =>
      getExtreme(...data.filter((__, index) => isInWindow(centre, index))),
    );
    expect(filterPlane({ width: WIDTH, height: HEIGHT, data }, radius).data).toEqual(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 30 });
});
