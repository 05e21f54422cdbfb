import { assessPageText, type PageText } from '@/domain/pageText';

function assessText(text: string, overrides: Partial<PageText> = {}) {
  return assessPageText({ text, fontNames: ['Arial'], imageCoverage: 0, ...overrides });
}

describe('assessPageText', () => {
  it.each([
    'Roll number 4217',
    'परीक्षा में बैठने वाले छात्रों की संख्या पाँच है। ज़िला: गढ़वाल, दुःख, डॉक्टर, आँख',
    'क्\u200dष और श्रीमान्',
    'Élève âgé, déjà reçu à côté',
    '安徽省建设用地使用标准',
    '\uf0b7 A bullet from the Symbol font starts this line',
    'The form ds is the length element, and ds is small',
  ])('accepts "%s"', (text) => {
    expect(assessText(text)).toBe('sound');
  });

  it('reports a page without text', () => {
    expect(assessText(' \n')).toBe('missing');
  });

  it("reports a scan whose only text is the scanner's name", () => {
    expect(assessText('Scanned with a phone', { imageCoverage: 0.9 })).toBe('missing');
  });

  it('accepts the OCR layer of a scan', () => {
    expect(assessText('Statement of marks. '.repeat(20), { imageCoverage: 1 })).toBe('sound');
  });

  it.each(['ABCDEE+KrutiDev010', 'DevLys 010', 'Walkman-Chanakya905', 'DV-TTYogesh'])(
    'reports the legacy font %s',
    (fontName) => {
      expect(assessText('Hkkjr', { fontNames: ['Arial', fontName] })).toBe('legacyFont');
    },
  );

  it.each(['Hkkjr ds lafo/kku esa ;g fy[kk gS vkSj', 'ÖæÚUÌ ·¤è âÚU·¤æÚU'])(
    'reports "%s" as a legacy font without its name',
    (text) => {
      expect(assessText(text)).toBe('legacyFont');
    },
  );

  it('reports glyphs without a Unicode mapping', () => {
    expect(assessText('\u0003\u0011\ufffd \ue001ab')).toBe('unmapped');
  });

  it.each([
    ['a space before a vowel sign', 'भ ारत सरकार'],
    ['a space before a nasal sign', 'नही ं था'],
    ['a vowel sign in visual order', 'यह िकताब है'],
    ['two vowel signs together', 'जतूे'],
    ['a conjunct without a mapping', 'यह परीक्षा का प\ufffdन बहुत ही सरल और छोटा है'],
  ])('reports Hindi with %s', (_description, text) => {
    expect(assessText(text)).toBe('brokenHindi');
  });
});
