import type { en } from '../en';

export const signaturePad: typeof en.signaturePad = {
  label: 'हस्ताक्षर पैड',
  placeholder: 'यहाँ उंगली से हस्ताक्षर करें',
  undo: 'लकीर हटाएँ',
  clear: 'सब मिटाएँ',
  ink: 'स्याही',
  inks: { black: 'काली', blue: 'नीली' },
  pen: 'पेन',
  pens: { thin: 'पतला', medium: 'मध्यम', thick: 'मोटा' },
};
