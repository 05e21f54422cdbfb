import type { en } from '../en';

export const shareIntake: typeof en.shareIntake = {};
