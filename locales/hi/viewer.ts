import type { en } from '../en';

export const viewer: typeof en.viewer = {};
