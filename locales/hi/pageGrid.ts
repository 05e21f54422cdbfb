import type { en } from '../en';

export const pageGrid: typeof en.pageGrid = {
  hint: 'पेज दबाकर खींचें, या विकल्पों के लिए टैप करें।',
  page: 'पेज {{number}}',
  rotate: 'पेज {{number}} घुमाएँ',
  delete: 'पेज {{number}} हटाएँ',
  deleted: 'पेज {{number}} हटाया गया',
  moveEarlier: 'एक पेज पहले करें',
  moveLater: 'एक पेज बाद करें',
  moveTo: 'किसी और नंबर पर ले जाएँ',
  move: 'ले जाएँ',
  position: 'नया पेज नंबर (1–{{total}})',
  positionInvalid: '1 से {{total}} तक का नंबर लिखें।',
  selected: '{{total}} में से {{selected}} चुने',
  selectAll: 'सभी चुनें',
  selectNone: 'कोई नहीं',
};
