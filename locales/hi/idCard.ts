import type { en } from '../en';

export const idCard: typeof en.idCard = {};
