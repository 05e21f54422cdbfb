import type { en } from '../en';

export const kits: typeof en.kits = {};
