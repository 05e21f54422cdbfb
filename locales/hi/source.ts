import type { en } from '../en';

export const source: typeof en.source = {
  chooseFile: 'फ़ाइल चुनें',
  chooseFiles: 'फ़ाइलें चुनें',
  camera: {
    title: 'कैमरा',
    subtitle: 'अभी फ़ोटो खींचें',
  },
  gallery: {
    title: 'गैलरी',
    subtitle: 'फ़ोन में रखी फ़ोटो',
  },
  document: {
    title: 'दस्तावेज़',
    subtitle: 'डाउनलोड या दूसरे फ़ोल्डर से',
  },
  scanner: {
    title: 'स्कैनर',
    subtitle: 'कागज़ के किनारे खुद पहचानता है',
  },
  library: {
    title: 'लाइब्रेरी',
    subtitle: 'इस ऐप में सेव की गई फ़ाइलें',
  },
  libraryEmpty: 'इस टूल के लायक कोई फ़ाइल अभी सेव नहीं है',
  chooseAnother: 'कहीं और से चुनें',
  useSelected_one: '{{count}} फ़ाइल लें',
  useSelected_other: '{{count}} फ़ाइलें लें',
  start: {
    any: 'PDF या फ़ोटो से शुरू करें',
    pdf: 'PDF से शुरू करें',
    image: 'फ़ोटो से शुरू करें',
  },
  originalUnchanged: 'आपको नई कॉपी मिलेगी। असली फ़ाइल जैसी है वैसी ही रहेगी।',
  passwordHint: 'ई-आधार के लिए नाम के पहले चार अक्षर (अंग्रेज़ी के बड़े अक्षरों में) और फिर जन्म का साल लिखें।',
  signed: {
    title: 'इस PDF पर डिजिटल हस्ताक्षर हैं',
    message:
      '{{name}} की नई कॉपी में डिजिटल हस्ताक्षर मान्य नहीं रहेंगे। कुछ फ़ॉर्म इसकी जाँच करते हैं। असली फ़ाइल वैसी ही रहेगी।',
    confirm: 'फिर भी कॉपी बनाएँ',
  },
};
