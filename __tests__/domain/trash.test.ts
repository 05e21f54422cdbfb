import { getDaysLeft } from '@/domain/trash';

test.each([
  ['2027-01-10T12:00:00Z', 7],
  ['2027-01-17T11:59:59Z', 1],
  ['2027-01-17T12:00:00Z', 0],
  ['2026-01-01T00:00:00Z', 7],
])('getDaysLeft for a deletion at noon on 2027-01-10 is, at %s, %i', (now, expected) => {
  expect(getDaysLeft('2027-01-10T12:00:00Z', Date.parse(now))).toBe(expected);
});
