import type { en } from '../en';

export const scan: typeof en.scan = {};
