import type { en } from '../en';

export const viewer: typeof en.viewer = {
  locked: 'यह PDF लॉक है',
  typePassword: 'पासवर्ड लिखें',
};
