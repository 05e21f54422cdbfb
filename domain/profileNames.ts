import { getUniqueLabel, isSameName, sanitizeFileStem } from './fileNames';
import { profileSchema } from './records';

const FALLBACK_DIRECTORY_NAME = 'Profile';
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

export type ProfileNameError = 'empty' | 'tooLong' | 'taken';

export function normalizeProfileName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function findProfileNameError(
  text: string,
  otherNames: string[],
): ProfileNameError | undefined {
  const name = normalizeProfileName(text);
  if (!VISIBLE_CHARACTER.test(name)) return 'empty';
  if (!profileSchema.shape.name.safeParse(name).success) return 'tooLong';
  return otherNames.some((other) => isSameName(other, name)) ? 'taken' : undefined;
}

/** Returns one safe path segment for `profileName`, with a counter when it is taken. */
export function getUniqueDirectoryName(
  profileName: string,
  isTaken: (candidate: string) => boolean | Promise<boolean>,
): Promise<string> {
  return getUniqueLabel(sanitizeFileStem(profileName) || FALLBACK_DIRECTORY_NAME, isTaken);
}

/** The letter on a profile's avatar. */
export function getInitial(name: string): string {
  return [...name][0].toUpperCase();
}
