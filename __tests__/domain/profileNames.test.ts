import fc from 'fast-check';

import { findProfileNameError, getUniqueDirectoryName } from '@/domain/profileNames';

test.each([
  ['आशा', undefined],
  ['a'.repeat(40), undefined],
  ['a'.repeat(41), 'tooLong'],
  [' \u200b ', 'empty'],
  [' ravi  KUMAR ', 'taken'],
])('findProfileNameError for "%s" is %s', (text, expected) => {
  expect(findProfileNameError(text, ['Ravi Kumar'])).toBe(expected);
});

test.each([
  ['..', 'Profile'],
  ['../Asha', 'Asha'],
  ['A/B', 'AB'],
  ['सुनीता यादव', 'सुनीता यादव'],
])('getUniqueDirectoryName maps "%s" to "%s"', async (name, expected) => {
  expect(await getUniqueDirectoryName(name, () => false)).toBe(expected);
});

test('getUniqueDirectoryName puts the counter after a name with a dot', async () => {
  expect(await getUniqueDirectoryName('S.Devi', (name) => name === 'S.Devi')).toBe('S.Devi (2)');
});

test('getUniqueDirectoryName always returns one visible path segment', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'./\\ a\0\u200b') }), async (name) => {
      expect(await getUniqueDirectoryName(name, () => false)).toMatch(/^[^./\\ \0][^/\\\0]*$/);
    }),
  ));
