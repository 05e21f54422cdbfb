import type { en } from '../en';

export const ads: typeof en.ads = {};
