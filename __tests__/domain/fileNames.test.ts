import {
  buildDatedStem,
  buildFileName,
  buildSizedFileName,
  getUniqueName,
  sanitizeFileStem,
  splitFileName,
} from '@/domain/fileNames';
import { JPEG_MIME, PDF_MIME } from '@/domain/files';

test.each([
  ['Marks.2026.PDF', 'Marks.2026', 'PDF'],
  ['Marks 10.5', 'Marks 10.5', ''],
  ['अंकपत्र', 'अंकपत्र', ''],
])('splitFileName splits %j', (name, stem, extension) => {
  expect(splitFileName(name)).toEqual({ stem, extension });
});

test.each([
  ['a/b\\c:d*e?f"g<h>i|j', 'abcdefghij'],
  ['../../secret', 'secret'],
  [' . name . ', 'name'],
  ['two\nlines', 'two lines'],
  ['photo\u202efdp\u0000\ud83d', 'photofdp'],
  ['???', ''],
])('sanitizeFileStem turns %j into %j', (text, expected) => {
  expect(sanitizeFileStem(text)).toBe(expected);
});

test.each(['आधार कार्ड', 'क्\u200dष क्\u200cष', "Asha's 100% #1 😀"])(
  'sanitizeFileStem keeps %j',
  (text) => {
    expect(sanitizeFileStem(text)).toBe(text);
  },
);

test('sanitizeFileStem truncates to 200 UTF-8 bytes on a character boundary', () => {
  expect(sanitizeFileStem('क'.repeat(100))).toBe('क'.repeat(66));
});

test.each([
  ['Photo', 'Photo.jpg'],
  ['Photo.JPEG', 'Photo.jpg'],
  ['Photo.png.jpg ', 'Photo.jpg'],
  ['B.Com', 'B.Com.jpg'],
  ['?', 'File.jpg'],
])('buildFileName turns %j into %j', (stem, expected) => {
  expect(buildFileName(stem, JPEG_MIME)).toBe(expected);
});

test.each(['Marksheet.pdf', 'Marksheet_196KB.pdf', 'Marksheet_196KB (2).pdf'])(
  'buildSizedFileName gives %j one size suffix',
  (name) => {
    expect(buildSizedFileName(name, 49_000, PDF_MIME)).toBe('Marksheet_48KB.pdf');
  },
);

test('buildDatedStem uses the local date', () => {
  expect(buildDatedStem('Photo', new Date(2027, 0, 5, 0, 30))).toBe('Photo_2027-01-05');
});

test.each([
  ['New.pdf', 'New.pdf'],
  ['Form.pdf', 'Form (3).pdf'],
  ['Form (2).pdf', 'Form (3).pdf'],
  ['Form (2026).pdf', 'Form (2026) (2).pdf'],
  ['Asha', 'Asha (2)'],
])('getUniqueName turns %j into %j', async (name, expected) => {
  const takenNames = ['Form.pdf', 'Form (2).pdf', 'Form (2026).pdf', 'Asha'];
  expect(await getUniqueName(name, async (other) => takenNames.includes(other))).toBe(expected);
});
