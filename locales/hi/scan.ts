import type { en } from '../en';

export const scan: typeof en.scan = {
  start: {
    title: 'कागज़ से PDF या JPG बनाएँ',
    message: 'हर पेज को अच्छी रोशनी में सीधा रखें। क्रम और दिशा बाद में बदल सकते हैं।',
    scan: 'पेज स्कैन करें',
    import: 'फ़ोटो या PDF चुनें',
  },
  addPages: 'पेज जोड़ें',
  next: 'आगे',
  crop: 'पेज क्रॉप करें',
  editPages: 'जोड़ें, हटाएँ या क्रम बदलें',
  format: 'फ़ॉर्मैट',
  pdfHint_one: 'एक PDF',
  pdfHint_other: 'सभी पेज एक PDF में',
  jpgHint_one: 'एक JPG',
  jpgHint_other: 'हर पेज की अलग JPG',
  create: '{{format}} बनाएँ',
  leave: {
    title: 'यह स्कैन बाद में पूरा करेंगे?',
    message: 'पेज रख लेंगे तो बाद में होम से जारी रख सकेंगे।',
    keep: 'बाद के लिए रखें',
  },
  draft: {
    title: 'अधूरा स्कैन',
    waiting_one: '{{count}} पेज अभी सेव नहीं हुआ',
    waiting_other: '{{count}} पेज अभी सेव नहीं हुए',
    continue: 'जारी रखें',
    discardTitle: 'यह स्कैन हटा दें?',
    unopened_one: '{{count}} पेज नहीं खुला',
    unopened_other: '{{count}} पेज नहीं खुले',
    unopenedHint: 'जारी रखने पर स्कैन में सिर्फ़ वही पेज रहेंगे जो खुल गए।',
    saveFailed: 'ऐप बंद हुआ तो ये पेज नहीं बचेंगे। जगह खाली करें या अभी सेव करें।',
  },
};
