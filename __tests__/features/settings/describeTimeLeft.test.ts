import '@/locales';

import { t } from 'i18next';

import { describeTimeLeft } from '@/features/settings/describeTimeLeft';

test.each([
  [1440, '24 h left'],
  [1439, '23 h 59 min left'],
  [59, '59 min left'],
])('describeTimeLeft formats %i minutes as "%s"', (totalMinutes, expectedText) => {
  expect(describeTimeLeft(t, totalMinutes)).toBe(expectedText);
});
