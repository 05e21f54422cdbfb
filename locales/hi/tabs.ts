import type { en } from '../en';

export const tabs: typeof en.tabs = {
  home: 'होम',
  pdfTools: 'टूल',
  library: 'लाइब्रेरी',
  kits: 'किट',
};
