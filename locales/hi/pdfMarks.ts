import type { en } from '../en';

export const pdfMarks: typeof en.pdfMarks = {};
