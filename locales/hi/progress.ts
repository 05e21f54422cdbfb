import type { en } from '../en';

export const progress: typeof en.progress = {
  reading: 'फ़ाइल खुल रही है…',
  compressing: 'साइज़ कम हो रहा है…',
  processing: 'काम चल रहा है…',
  recognizing: 'टेक्स्ट पढ़ा जा रहा है…',
  writing: 'बस हो ही गया…',
  onThisPhone: 'सब कुछ इसी फ़ोन पर',
};
