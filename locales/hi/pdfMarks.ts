import type { en } from '../en';

export const pdfMarks: typeof en.pdfMarks = {
  goToPage: { title: 'किस पेज पर जाएँ?', label: 'पेज नंबर' },
  numberOutOfRange: '{{minimum}} से {{maximum}} तक की कोई पूरी संख्या लिखें।',
  decrease: '{{label}} घटाएँ',
  increase: '{{label}} बढ़ाएँ',
  sign: {
    steps: {
      draw: 'चरण 1/3 · बनाएँ',
      place: 'चरण 2/3 · जगह चुनें',
      review: 'चरण 3/3 · जाँचें',
    },
    signature: 'आपके हस्ताक्षर',
    hint: 'छूकर या खींचकर जगह बदलें, दो उंगलियों से साइज़।',
    adjust: {
      left: 'बाएँ खिसकाएँ',
      up: 'ऊपर खिसकाएँ',
      down: 'नीचे खिसकाएँ',
      right: 'दाएँ खिसकाएँ',
      smaller: 'छोटा करें',
      larger: 'बड़ा करें',
    },
    changeSource: 'दूसरी PDF चुनें',
    placeHere: 'यहीं लगाएँ',
    everyPage: 'हर पेज पर लगाएँ',
    onOnePage: 'अभी सिर्फ़ पेज {{number}} पर',
    onEveryPage: 'सभी {{total}} पेज पर, इसी जगह',
    notDigital: 'यह हस्ताक्षर की तस्वीर है, डिजिटल हस्ताक्षर (DSC या eSign) नहीं।',
  },
  watermark: {
    text: 'वॉटरमार्क का टेक्स्ट',
    defaultText: 'प्रतिलिपि',
    placeholder: 'हिंदी या अंग्रेज़ी में',
    textEmpty: 'हर पेज पर लगने वाला टेक्स्ट लिखें।',
    scale: 'साइज़',
    opacity: 'गाढ़ापन',
    angle: 'झुकाव',
  },
  pageNumbers: {
    position: 'जगह',
    positions: {
      topLeft: 'ऊपर बाएँ',
      topCenter: 'ऊपर बीच में',
      topRight: 'ऊपर दाएँ',
      bottomLeft: 'नीचे बाएँ',
      bottomCenter: 'नीचे बीच में',
      bottomRight: 'नीचे दाएँ',
    },
    format: 'फ़ॉर्मैट',
    firstNumber: 'पहला नंबर',
  },
};
