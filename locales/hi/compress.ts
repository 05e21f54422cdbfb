import type { en } from '../en';

export const compress: typeof en.compress = {
  mode: 'कैसे कम करें',
  modes: {
    target: 'तय KB',
    level: 'स्तर',
  },
  levelTitle: 'कितना कम करें',
  levels: {
    low: {
      title: 'थोड़ा',
      subtitle: 'सबसे अच्छी क्वालिटी, बड़ी फ़ाइल',
    },
    medium: {
      title: 'मध्यम',
      subtitle: 'साफ़ और काफ़ी छोटी',
    },
    high: {
      title: 'ज़्यादा',
      subtitle: 'सबसे छोटी, फिर भी पढ़ने लायक',
    },
  },
  signedAndProtected: {
    title: 'यह PDF पहले से सीमा में है',
    message:
      'इस पर पासवर्ड और डिजिटल हस्ताक्षर दोनों हैं। पासवर्ड हटाने पर हस्ताक्षर भी हट जाएँगे। ज़्यादातर फ़ॉर्म पासवर्ड वाली फ़ाइल नहीं लेते।',
    keep: 'असली फ़ाइल ही रखें',
    copy: 'दोनों हटाकर कॉपी बनाएँ',
  },
};
