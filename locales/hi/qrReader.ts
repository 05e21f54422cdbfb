import type { en } from '../en';

export const qrReader: typeof en.qrReader = {
  hint: 'कैमरा कोड के सामने रखें',
  torchOn: 'टॉर्च जलाएँ',
  torchOff: 'टॉर्च बंद करें',
  pickPhoto: 'फ़ोटो से पढ़ें',
  scanAgain: 'कैमरे से स्कैन करें',
  found: 'कोड मिल गया',
  format: 'फ़ॉर्मैट: {{name}}',
  unknownFormat: 'बारकोड',
  linkAdvice: 'यह लिंक {{host}} पर जाता है। उस साइट पर भरोसा हो, तभी खोलें।',
  notFound: {
    title: 'कोई कोड नहीं मिला',
    message: 'ऐसी साफ़ फ़ोटो लें जिसमें पूरा कोड दिखे, या कैमरे से स्कैन करें।',
  },
};
