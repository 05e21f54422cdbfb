import type { en } from '../en';

export const tools: typeof en.tools = {
  compress: {
    title: 'KB कम करें',
    subtitle: 'फ़ाइल को फ़ॉर्म की सीमा में लाएँ',
  },
  photo: {
    title: 'फ़ोटो और हस्ताक्षर',
    subtitle: 'सही पिक्सेल और KB में',
  },
  idCard: {
    title: 'पहचान पत्र',
    subtitle: 'दोनों तरफ़ एक पेज पर',
  },
  scan: {
    title: 'स्कैन',
    subtitle: 'कागज़ से PDF या JPG',
  },
  merge: {
    title: 'फ़ाइलें जोड़ें',
    subtitle: 'कई से एक PDF',
  },
  split: {
    title: 'PDF बाँटें',
    subtitle: 'पेज या हिस्सों में',
  },
  organize: {
    title: 'पेजों का क्रम',
    subtitle: 'बदलें, घुमाएँ, हटाएँ',
  },
  pageNumbers: {
    title: 'पेज नंबर',
    subtitle: 'हर पेज पर नंबर',
  },
  imagesToPdf: {
    title: 'फ़ोटो से PDF',
    subtitle: 'हर फ़ोटो एक पेज',
  },
  pdfToJpg: {
    title: 'PDF से JPG',
    subtitle: 'पेज की फ़ोटो',
  },
  sign: {
    title: 'हस्ताक्षर करें',
    subtitle: 'बनाएँ और लगाएँ',
  },
  watermark: {
    title: 'वॉटरमार्क',
    subtitle: 'अपना टेक्स्ट लगाएँ',
  },
  lock: {
    title: 'लॉक करें',
    subtitle: 'पासवर्ड लगाएँ',
  },
  unlock: {
    title: 'अनलॉक करें',
    subtitle: 'पासवर्ड हटाएँ',
  },
  qrReader: {
    title: 'QR पढ़ें',
    subtitle: 'QR कोड और बारकोड',
  },
  copyText: {
    title: 'टेक्स्ट कॉपी',
    subtitle: 'फ़ोटो या PDF से',
  },
};
