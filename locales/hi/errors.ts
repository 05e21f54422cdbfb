import type { en } from '../en';

export const errors: typeof en.errors = {
  passwordRequired: {
    title: 'इस PDF का पासवर्ड चाहिए',
    message: 'खोलने के लिए पासवर्ड लिखें।',
  },
  invalidPassword: {
    title: 'पासवर्ड गलत है',
    message: 'यह पासवर्ड गलत है। छोटे-बड़े अक्षर देखकर फिर लिखें।',
  },
  emptyFile: {
    title: 'यह फ़ाइल खाली है',
    message: 'इसमें कुछ नहीं है। इसे दोबारा डाउनलोड करें या दूसरी फ़ाइल चुनें।',
  },
  corruptFile: {
    title: 'यह फ़ाइल खराब है',
    message: 'शायद यह पूरी डाउनलोड नहीं हुई। इसे दोबारा लाएँ या दूसरी फ़ाइल चुनें।',
  },
  missingFile: {
    title: 'यह फ़ाइल नहीं मिली',
    message: 'शायद यह हटा दी गई है या कहीं और रखी गई है। इसे फिर से चुनें।',
  },
  unsupportedType: {
    title: 'यह PDF या फ़ोटो नहीं है',
    message: 'PDF चुनें, या JPG, PNG, WebP या HEIC फ़ोटो।',
  },
  imageRequired: {
    title: 'इस टूल में फ़ोटो चाहिए',
    message: 'यह फ़ाइल PDF है। पहले “PDF से JPG” से इसकी फ़ोटो बनाएँ।',
  },
  pdfRequired: {
    title: 'इस टूल में PDF चाहिए',
    message: 'यह फ़ाइल फ़ोटो है। पहले “फ़ोटो से PDF” से इसकी PDF बनाएँ।',
  },
  heicUnsupported: {
    title: 'यह फ़ोन HEIC फ़ोटो नहीं खोल सकता',
    message: 'फ़ोटो JPG में मँगाएँ, या इसी फ़ोन से दोबारा खींचें।',
  },
  inputTooLarge: {
    title: 'यह फ़ाइल बहुत बड़ी है',
    message: '100 MB तक की फ़ाइल चुनें।',
  },
  inputsTooLarge: {
    title: 'ये PDF मिलाकर बहुत बड़ी हैं',
    message: 'सब मिलाकर 100 MB तक हो सकती हैं। कुछ हटाएँ, या पहले उन्हें छोटा करें।',
  },
  tooManyPages: {
    title: 'पेज बहुत ज़्यादा हैं',
    message: 'यहाँ एक PDF में 1,000 पेज तक हो सकते हैं।',
  },
  tooManyPixels: {
    title: 'यह फ़ोटो बहुत बड़ी है',
    message: '200 मेगापिक्सेल तक की फ़ोटो चुनें।',
  },
  tooManyFiles: {
    title: 'फ़ाइलें बहुत ज़्यादा हैं',
    message: 'एक बार में 100 फ़ाइलें तक चुनें।',
  },
  storageFull: {
    title: 'फ़ोन की स्टोरेज भर गई है',
    message: 'थोड़ी जगह खाली करके फिर कोशिश करें। कुछ भी मिटा नहीं है।',
  },
  cameraPermissionDenied: {
    title: 'कैमरे की अनुमति दें',
    message:
      'आपकी और कागज़ों की फ़ोटो लेने और कोड पढ़ने के लिए कैमरा चाहिए। फ़ोटो इसी फ़ोन में रहती हैं। सेटिंग में कैमरे की अनुमति दें।',
  },
  storagePermissionDenied: {
    title: 'स्टोरेज की अनुमति दें',
    message:
      'इस फ़ोन में कैमरे की फ़ोटो रखने या Downloads में सेव करने के लिए स्टोरेज की अनुमति चाहिए। सेटिंग में अनुमति देकर फिर कोशिश करें।',
  },
  cameraUnavailable: {
    title: 'कैमरा चालू नहीं हुआ',
    message: 'कैमरा चला रहे दूसरे ऐप बंद करें, या गैलरी से फ़ोटो चुनें।',
  },
  restartRequired: {
    title: 'ऐप दोबारा खोलना होगा',
    message: 'कैमरा या गैलरी फिर से चलाने के लिए ऐप को हाल के ऐप्स से बंद करके दोबारा खोलें। तब तक दस्तावेज़ चुनें।',
  },
  scannerUnavailable: {
    title: 'इस फ़ोन में स्कैनर नहीं है, इसलिए कैमरा खुला',
    message: 'इसकी जगह कैमरे से फ़ोटो लें।',
  },
  barcodeScannerUnavailable: {
    title: 'इस फ़ोन पर कोड नहीं पढ़े जा सकते',
    message: 'Google Play सेवाएँ अपडेट करके फिर कोशिश करें।',
  },
  ocrFailed: {
    title: 'टेक्स्ट पढ़ा नहीं जा सका',
    message: 'अच्छी रोशनी में ली गई साफ़ फ़ोटो से फिर कोशिश करें।',
  },
  noAppForLink: {
    title: 'यह लिंक खोलने वाला कोई ऐप नहीं है',
    message: 'कोई ब्राउज़र इंस्टॉल करके फिर कोशिश करें।',
  },
  engineTimeout: {
    title: 'इसमें बहुत समय लग रहा है',
    message: 'काम रोक दिया गया। फिर कोशिश करें, या कम पेज वाली फ़ाइल लें।',
  },
  engineCrashed: {
    title: 'काम बीच में रुक गया',
    message: 'शायद फ़ोन की मेमोरी कम पड़ गई। दूसरे ऐप बंद करके फिर कोशिश करें।',
  },
  webViewOutdated: {
    title: 'एक अपडेट ज़रूरी है',
    message: 'PDF पर काम करने के लिए Play Store से Android System WebView अपडेट करें।',
  },
  cancelled: {
    title: 'रद्द किया गया',
    message: 'कुछ नहीं बदला।',
  },
  unexpected: {
    title: 'कुछ गड़बड़ हो गई',
    message: 'आपकी फ़ाइलें सुरक्षित हैं। फिर से कोशिश करें।',
  },
};
