import type { en } from '../en';

export const pdfTools: typeof en.pdfTools = {};
