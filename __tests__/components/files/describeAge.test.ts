import '@/locales';

import { t } from 'i18next';

import { describeAge } from '@/components/files/describeAge';

const NOW_MS = Date.parse('2027-01-11T15:00');

test.each([
  ['2027-01-11T15:01', 'just now'],
  ['2027-01-11T14:58', '2 min ago'],
  ['2027-01-11T00:00', '15 h ago'],
  ['2027-01-10T23:59', '10 Jan'],
  ['2026-12-31T10:00', '31 Dec 2026'],
])('describeAge describes the local time %s as "%s"', (localTime, expected) => {
  expect(describeAge(t, new Date(localTime).toISOString(), NOW_MS)).toBe(expected);
});
