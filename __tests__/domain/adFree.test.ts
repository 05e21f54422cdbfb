import { getAdFreeMinutes, getAdFreeUntil } from '@/domain/adFree';

const UNTIL = '2027-01-02T10:00:00.000Z';

test('getAdFreeUntil is 24 h after nowMs', () => {
  expect(getAdFreeUntil(Date.parse('2027-01-01T10:00:00Z'))).toBe(UNTIL);
});

test.each([
  ['24 h before', -86_400_000, 1440],
  ['1 ms before', -1, 1],
  ['at', 0, 0],
  ['1 h after', 3_600_000, 0],
])('getAdFreeMinutes %s adFreeUntil', (_title, offsetMs, expectedMinutes) => {
  expect(getAdFreeMinutes(UNTIL, Date.parse(UNTIL) + offsetMs)).toBe(expectedMinutes);
});

test('getAdFreeMinutes is 0 without adFreeUntil', () => {
  expect(getAdFreeMinutes(undefined, Date.parse(UNTIL))).toBe(0);
});
