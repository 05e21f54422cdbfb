import type { en } from '../en';

export const cropper: typeof en.cropper = {};
