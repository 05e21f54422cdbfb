import type { en } from '../en';

export const qrReader: typeof en.qrReader = {};
