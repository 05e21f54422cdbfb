import type { en } from '../en';

export const shareIntake: typeof en.shareIntake = {
  receiving: 'शेयर की गई फ़ाइलें आ रही हैं…',
  origin: '{{size}} · दूसरे ऐप से',
  skipped_one: '1 फ़ाइल नहीं ली गई',
  skipped_other: '{{count}} फ़ाइलें नहीं ली गईं',
  allRejected: 'ये फ़ाइलें नहीं खुल सकतीं',
  more: 'और {{number}} अन्य',
  noFile: {
    title: 'कोई फ़ाइल नहीं मिली',
    message: 'टेक्स्ट और लिंक यहाँ नहीं खुलते। पहले PDF या फ़ोटो डाउनलोड करें, फिर शेयर करें।',
  },
};
