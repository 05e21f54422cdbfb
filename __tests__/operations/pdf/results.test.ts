import { PDF_MIME } from '@/domain/files';
import { buildSuffixedName } from '@/operations/pdf/results';

it('buildSuffixedName keeps the suffix of a name that is truncated', () => {
  expect(buildSuffixedName('क'.repeat(90), 'p3', PDF_MIME)).toBe(`${'क'.repeat(66)}_p3.pdf`);
});
