import { createNameMatcher } from '@/domain/nameSearch';

test.each([
  ['', 'photo.jpg'],
  ['SHEET', 'Marksheet_class_10.pdf'],
  ['10 mark', 'Marksheet_class_10.pdf'],
  ['१०', 'Marksheet_class_10.pdf'],
  ['(2)', 'photo (2).jpg'],
  ['फोटो', 'फ़ोटो.jpg'],
  ['asha', 'आशा का फ़ॉर्म.pdf'],
  ['aadhar card', 'आधार कार्ड.pdf'],
  ['marksheet', 'मार्कशीट.pdf'],
  ['sunita', 'सुनीता यादव'],
  ['फ़ोटो', 'Photo_2027.jpg'],
  ['आधार', 'Aadhaar.pdf'],
])('createNameMatcher for "%s" matches "%s"', (query, name) => {
  expect(createNameMatcher(query)(name)).toBe(true);
});

test.each([
  ['mark 12', 'Marksheet_class_10.pdf'],
  ['asha', 'मार्कशीट.pdf'],
  ['foto', 'sign.jpg'],
  ['*', 'photo.jpg'],
])('createNameMatcher for "%s" does not match "%s"', (query, name) => {
  expect(createNameMatcher(query)(name)).toBe(false);
});
