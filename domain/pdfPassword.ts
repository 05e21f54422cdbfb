export const MIN_PASSWORD_LENGTH = 4;

/** AES-256 PDF encryption ignores anything past this (ISO 32000-2, 7.6.4.3.3). */
export const MAX_PASSWORD_BYTES = 127;

export type NewPasswordError =
  { field: 'password'; code: 'tooShort' | 'tooLong' } | { field: 'confirmation'; code: 'mismatch' };

/** The password is used exactly as typed, spaces included. */
export function validateNewPassword(
  password: string,
  confirmation: string,
): NewPasswordError | undefined {
  if ([...password].length < MIN_PASSWORD_LENGTH) return { field: 'password', code: 'tooShort' };
  const encoder = new TextEncoder();
  const forms = [password, password.normalize('NFKC')];
  if (forms.some((form) => encoder.encode(form).length > MAX_PASSWORD_BYTES)) {
    return { field: 'password', code: 'tooLong' };
  }
  return password === confirmation ? undefined : { field: 'confirmation', code: 'mismatch' };
}
