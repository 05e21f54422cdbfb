import type { en } from '../en';

export const batch: typeof en.batch = {};
