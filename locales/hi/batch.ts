import type { en } from '../en';

export const batch: typeof en.batch = {
  remove: 'सूची से हटाएँ',
  waiting: 'कतार में',
  unnamedFile: 'फ़ाइल',
  readyCount: '{{total}} में से {{ready}} तैयार',
  eachUnder: 'हर फ़ाइल {{maximum}} से कम',
};
