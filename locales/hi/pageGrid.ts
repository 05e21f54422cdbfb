import type { en } from '../en';

export const pageGrid: typeof en.pageGrid = {};
