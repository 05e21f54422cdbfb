import type { en } from '../en';

export const home: typeof en.home = {
  privacyPromise: 'आपकी फ़ाइलें इसी फ़ोन में रहती हैं',
  profileChip: 'प्रोफ़ाइल: {{name}}',
  settings: 'सेटिंग',
  compressHint: 'PDF या फ़ोटो, तय सीमा में',
  pdfTools: 'PDF टूल',
  recentFiles: 'हाल की फ़ाइलें',
  seeAll: 'सभी देखें',
  empty: 'अभी कोई फ़ाइल नहीं — किसी टूल से शुरू करें',
  startKit: { title: 'परीक्षा का फ़ॉर्म भरना है?', subtitle: 'सारी फ़ाइलें एक किट में तैयार करें' },
};
