import { validateNewPassword } from '@/domain/pdfPassword';

describe('validateNewPassword', () => {
  it.each(['abcd', 'पासवर्ड', 'x'.repeat(127)])('accepts %s', (password) => {
    expect(validateNewPassword(password, password)).toBeUndefined();
  });

  it.each(['abc', '🔑🔑'])('rejects %s as too short', (password) => {
    expect(validateNewPassword(password, password)).toEqual({
      field: 'password',
      code: 'tooShort',
    });
  });

  it('rejects a password of more than 127 bytes', () => {
    const password = 'क'.repeat(43);
    expect(validateNewPassword(password, password)).toEqual({ field: 'password', code: 'tooLong' });
  });

  it('rejects a confirmation that differs', () => {
    expect(validateNewPassword('abcd', 'abcd ')).toEqual({
      field: 'confirmation',
      code: 'mismatch',
    });
  });
});
