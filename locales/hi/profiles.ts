import type { en } from '../en';

export const profiles: typeof en.profiles = {};
