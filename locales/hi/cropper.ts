import type { en } from '../en';

export const cropper: typeof en.cropper = {
  useCrop: 'यही हिस्सा लें',
  rotate: 'घुमाएँ',
  lockedHint: 'ज़ूम करके और खिसकाकर फ़्रेम में लाएँ',
  freeHint: 'कोने खींचकर ज़रूरी हिस्सा चुनें',
  previewFailed: 'यह फ़ोटो खुल नहीं पाई। वापस जाकर दूसरी चुनें।',
  showButtons: 'बटन से सेट करें',
  hideButtons: 'बटन छिपाएँ',
  move: { left: 'बाएँ खिसकाएँ', up: 'ऊपर खिसकाएँ', down: 'नीचे खिसकाएँ', right: 'दाएँ खिसकाएँ' },
  zoomIn: 'बड़ा करें',
  zoomOut: 'छोटा करें',
  topLeftCorner: 'ऊपर का बायाँ कोना चुना है। कोना बदलें',
  bottomRightCorner: 'नीचे का दायाँ कोना चुना है। कोना बदलें',
};
