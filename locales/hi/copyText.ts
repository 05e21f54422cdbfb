import type { en } from '../en';

export const copyText: typeof en.copyText = {
  read: 'टेक्स्ट पढ़ें',
  text: 'टेक्स्ट',
  checkText: 'इस्तेमाल से पहले नाम और नंबर जाँच लें। सुधारने के लिए टेक्स्ट पर टैप करें।',
  noText: 'कोई टेक्स्ट नहीं मिला',
  chooseAnother: 'दूसरी फ़ाइल चुनें',
};
