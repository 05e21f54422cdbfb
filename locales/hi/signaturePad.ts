import type { en } from '../en';

export const signaturePad: typeof en.signaturePad = {};
