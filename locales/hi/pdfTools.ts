import type { en } from '../en';

export const pdfTools: typeof en.pdfTools = {
  subtitle: 'सब कुछ बिना इंटरनेट चलता है',
  groups: { pages: 'पेज', convert: 'फ़ॉर्मैट बदलें', mark: 'निशान लगाएँ', protect: 'सुरक्षा' },
  chooseAnother: 'दूसरी PDF चुनें',
  pagesOver: 'कुछ पेज इतने छोटे करने पर पढ़े नहीं जाएँगे। वापस जाकर सीमा बढ़ाएँ।',
  limit: { title: 'साइज़ की सीमा', none: 'कोई नहीं' },
  merge: {
    hint: 'ऊपर से नीचे के क्रम में जुड़ेंगी। क्रम बदलने के लिए खींचें या टैप करें।',
    needsMore: 'कम से कम एक और PDF या फ़ोटो चुनें।',
    add: 'और फ़ाइलें चुनें',
    remove: '{{name}} हटाएँ',
    removed: 'फ़ाइल हटा दी',
    moveUp: 'एक ऊपर करें',
    moveDown: 'एक नीचे करें',
    moveToTop: 'सबसे ऊपर करें',
    moveToBottom: 'सबसे नीचे करें',
  },
  split: {
    mode: 'कैसे बाँटें',
    modes: { ranges: 'चुने पेज', everyPage: 'हर पेज', size: 'साइज़ से' },
    rangeLabel: 'पेज नंबर (1–{{pageCount}})',
    rangeHint: 'हर हिस्से की अलग PDF बनेगी। “4-” यानी पेज 4 से आख़िर तक।',
    part_one: 'पेज {{range}}',
    part_other: 'पेज {{range}}',
    everyPageHint: 'एक-एक पेज की {{pageCount}} PDF बनेंगी।',
    sizeHint: 'पेज छोटे करके क्रम से ऐसे बाँटे जाएँगे कि हर PDF सीमा में रहे।',
    rangesOver: 'कुछ फ़ाइलें सीमा से बड़ी हैं। वापस जाकर छोटे हिस्से लिखें, या “साइज़ से” चुनें।',
    errors: {
      empty: 'जो पेज चाहिए वे लिखें, जैसे 1-3, 5।',
      malformed: '“{{rangeText}}” पेज नंबर नहीं है। ऐसे लिखें: 1-3, 5।',
      reversed: '“{{rangeText}}” उल्टा है। छोटा नंबर पहले लिखें।',
      outOfBounds: '“{{rangeText}}” इस PDF में नहीं है। इसमें पेज 1 से {{pageCount}} तक हैं।',
    },
    onePage: {
      title: 'इस PDF में एक ही पेज है',
      message: 'बाँटने को कुछ नहीं है। साइज़ घटाना हो तो “KB कम करें” खोलें।',
    },
  },
  organize: {
    mode: 'पेजों का क्या करें',
    modes: { arrange: 'क्रम बदलें', extract: 'पेज छाँटें' },
    rotateAll: 'सभी घुमाएँ',
    noPages: 'PDF में कम से कम एक पेज चाहिए',
    restore: 'सभी पेज वापस लाएँ',
  },
  imagesToPdf: {
    pageSize: 'पेज का साइज़',
    pageSizes: { a4: 'A4 पेज', fitted: 'फ़ोटो के बराबर' },
    add: 'फ़ोटो जोड़ें',
  },
  lock: {
    password: 'नया पासवर्ड',
    passwordHint: 'कम से कम {{minimum}} अक्षर या अंक',
    confirmation: 'दोबारा लिखें',
    replacesPassword: 'इस PDF के पुराने पासवर्ड की जगह नया पासवर्ड लगेगा।',
    notRecoverable: 'पासवर्ड कहीं लिख लें। ऐप इसे नहीं रखता, इसलिए भूलने पर वापस नहीं मिलेगा।',
    formsRefuse: 'कई फ़ॉर्म लॉक की हुई PDF नहीं लेते, इसलिए असली फ़ाइल भी रखें।',
    done: 'यह कॉपी लॉक हो गई है। अब यह आपके पासवर्ड से ही खुलेगी।',
    errors: {
      tooShort: 'कम से कम {{minimum}} अक्षर या अंक लिखें।',
      tooLong: 'यह पासवर्ड PDF के लिए बहुत लंबा है। छोटा पासवर्ड रखें।',
      mismatch: 'दोनों पासवर्ड एक जैसे नहीं हैं।',
    },
  },
  unlock: {
    password: {
      title: 'पासवर्ड सही है',
      message: 'बिना पासवर्ड की कॉपी के लिए “शुरू करें” दबाएँ।',
    },
    restrictions: {
      title: 'यह PDF खुलती है, पर इस पर रोक लगी है',
      message: 'कुछ फ़ॉर्म ऐसी फ़ाइल नहीं लेते। बिना रोक की कॉपी के लिए “शुरू करें” दबाएँ।',
    },
    none: {
      title: 'इस PDF पर पासवर्ड नहीं है',
      message: 'अनलॉक करने की ज़रूरत नहीं। इसे ऐसे ही इस्तेमाल कर सकते हैं।',
    },
  },
};
