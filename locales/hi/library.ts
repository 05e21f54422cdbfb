import type { en } from '../en';

export const library: typeof en.library = {};
