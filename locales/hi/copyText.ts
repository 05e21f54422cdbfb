import type { en } from '../en';

export const copyText: typeof en.copyText = {};
