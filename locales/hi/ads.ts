import type { en } from '../en';

export const ads: typeof en.ads = {
  label: 'विज्ञापन',
  title: 'विज्ञापन',
  none: { title: 'कोई विज्ञापन नहीं', message: 'ऐप के इस वर्ज़न में विज्ञापन नहीं आते।' },
  offer: {
    title: '24 घंटे के लिए विज्ञापन बंद करें',
    message: 'बस एक छोटा वीडियो देखें। यह मुफ़्त है।',
    watch: 'वीडियो देखें',
    loading: 'वीडियो आ रहा है…',
  },
  adFree: {
    title: 'विज्ञापन बंद हैं',
    hoursLeft: '{{hours}} घं. बाकी',
    minutesLeft: '{{minutes}} मिनट बाकी',
    hoursAndMinutesLeft: '{{hours}} घं. {{minutes}} मिनट बाकी',
  },
  outcome: {
    completed: 'धन्यवाद। विज्ञापन 24 घंटे के लिए बंद हैं।',
    dismissed: 'विज्ञापन बंद करने के लिए वीडियो पूरा देखें।',
    refused: 'अभी कोई वीडियो नहीं है। बाद में कोशिश करें।',
    timeout: 'वीडियो में बहुत देर लगी। बाद में कोशिश करें।',
    offline: 'वीडियो देखने के लिए इंटरनेट चालू करें।',
  },
};
