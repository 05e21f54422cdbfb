import type { en } from '../en';

export const limit: typeof en.limit = {
  title: 'फ़ाइल इससे छोटी हो',
  typeLimit: 'या सीमा लिखें',
  unit: 'इकाई',
  hasMinimum: 'फ़ॉर्म में न्यूनतम सीमा भी है',
  hasMinimumHint: 'जैसे “50 KB से 300 KB”',
  minimum: 'कम से कम (KB)',
  optional: 'साइज़ की सीमा में रखें',
  optionalHint: 'अगर फ़ॉर्म में KB की सीमा है',
  optionalPerFileHint: 'सीमा हर फ़ाइल पर लागू होगी',
  errors: {
    empty: 'साइज़ लिखें, जैसे 50।',
    notANumber: 'सिर्फ़ एक संख्या लिखें, जैसे 50 या 1.5।',
    ambiguous: 'इसके दो मतलब हो सकते हैं। दशमलव के लिए बिंदु लगाएँ, जैसे 1.5, कॉमा नहीं।',
    tooSmall: 'सीमा कम से कम 5 KB होनी चाहिए।',
    tooLarge: 'ज़्यादा से ज़्यादा 10 MB रख सकते हैं।',
    minimumTooSmall: 'न्यूनतम सीमा कम से कम 1 KB होनी चाहिए।',
    notBelowMaximum: 'न्यूनतम सीमा अधिकतम से कम होनी चाहिए।',
  },
};
