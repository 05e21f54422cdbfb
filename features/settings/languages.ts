import type { Language } from '@/domain/records';

/** Each name is in its own language, so that it is readable whatever the current one is. */
export const LANGUAGES: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];
